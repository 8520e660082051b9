import { countFacets } from '@garaa/domain/jobs/facets';
import { EMPTY_FILTERS, listActiveFilters, type FilterName } from '@garaa/domain/jobs/filters';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useFilterContext } from '../../../queries/jobs/useVacancySearch';
import { useVacancyIndexQuery } from '../../../queries/jobs/vacancyIndex';
import { createStyles } from '../../../theme/createStyles';
import { CreateAlertButton } from './CreateAlertButton';
import { LocationPane, SalaryPane, SchedulePane, TypePane } from './FilterPanes';
import type { FilterProps } from './filterProps';

const HEIGHT_PERCENT = 84;
const PANE_NAMES = ['type', 'location', 'salary', 'schedule'] as const;
type PaneName = (typeof PANE_NAMES)[number];

const PANE_FILTERS: Record<PaneName, FilterName[]> = {
  type: ['types'],
  location: ['city', 'districts'],
  salary: ['minSalary'],
  schedule: ['shifts', 'fitsFreeTime'],
};

/** Each change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({
  filters,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const [paneName, setPaneName] = useState<PaneName>('type');
  const { data: index } = useVacancyIndexQuery();
  const context = useFilterContext();
  const counts = useMemo(
    () => index && countFacets(index, filters, context),
    [context, filters, index],
  );
  const activeFilters = listActiveFilters(filters);
  const paneProps = { filters, onChange, counts };

  function editAvailability(): void {
    onClose();
    navigation.navigate('Availability');
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      heightPercent={HEIGHT_PERCENT}
      title={t('jobs.search.filters.title')}
      headerAction={{
        label: t('common.clear'),
        onPress: () => onChange({ ...EMPTY_FILTERS, query: filters.query }),
      }}
      footer={
        <>
          <CreateAlertButton
            flex
            filters={filters}
            label={t('jobs.search.filters.createAlert')}
            variant="secondary"
          />
          <Button
            flex
            label={
              counts
                ? t('jobs.search.filters.showResults', { count: counts.totalCount })
                : t('common.done')
            }
            onPress={onClose}
          />
        </>
      }
    >
      <Row flex gap="none" align="stretch">
        <View role="tablist" style={styles.tabs}>
          {PANE_NAMES.map((name) => {
            const isSelected = name === paneName;
            const label = t(`jobs.search.filters.panes.${name}`);
            return (
              <Touchable
                key={name}
                role="tab"
                accessibilityLabel={label}
                aria-selected={isSelected}
                onPress={() => setPaneName(name)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <AppText variant="label" color={isSelected ? 'primary' : 'text'}>
                  {label}
                </AppText>
                <View
                  style={[
                    styles.dot,
                    PANE_FILTERS[name].some((filter) => activeFilters.includes(filter)) &&
                      styles.activeDot,
                  ]}
                />
              </Touchable>
            );
          })}
        </View>
        <ScrollView key={paneName} style={styles.pane} contentContainerStyle={styles.options}>
          {paneName === 'type' && <TypePane {...paneProps} />}
          {paneName === 'location' && <LocationPane {...paneProps} />}
          {paneName === 'salary' && <SalaryPane {...paneProps} />}
          {paneName === 'schedule' && (
            <SchedulePane
              {...paneProps}
              hasAvailability={context.availability !== null}
              onEditAvailability={role === 'student' ? editAvailability : undefined}
            />
          )}
        </ScrollView>
      </Row>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tabs: { backgroundColor: colors.muted },
  tab: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.transparent,
  },
  selectedTab: { borderLeftColor: colors.primary, backgroundColor: colors.card },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  activeDot: { backgroundColor: colors.primary },
  pane: { flex: 1 },
  options: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
