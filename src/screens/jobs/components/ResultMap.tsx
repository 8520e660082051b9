import type { Coordinates } from '@garaa/domain/common/geo';
import { CITIES, DISTRICTS } from '@garaa/domain/common/locations';
import type { VacancyFilters } from '@garaa/domain/jobs/filters';
import { getCoordinates, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '../../../components/Column';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton } from '../../../components/Skeleton';
import { Tag } from '../../../components/Tag';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { useTabBarInset } from '../../../components/useTabBarInset';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useServices } from '../../../context/ServicesContext';
import { useDevicePosition } from '../../../queries/jobs/useDevicePosition';
import type { MapPin, VacancyMapProps } from '../../../services/componentTypes';
import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/metrics';
import type { ResultProps } from './resultProps';
import { SelectedVacancies } from './SelectedVacancies';

const CITY_ZOOM = 11.5;
const SKELETON_HEIGHT = 360;

function toPins(vacancies: VacancySummary[]): MapPin[] {
  return vacancies.flatMap((vacancy) => {
    const coordinates = getCoordinates(vacancy);
    return coordinates ? { id: vacancy.id, ...coordinates } : [];
  });
}

/** The centre of the last district or the city that the user chose, if any. */
function getFilterCenter({ city, districts }: VacancyFilters): Coordinates | null {
  const district = districts.at(-1);
  return district ? DISTRICTS[district] : city && CITIES[city];
}

export function ResultMap({
  search,
  controls,
  onShowList,
  ...mapProps
}: ResultProps & { onShowList: () => void }): ReactElement {
  const { t } = useTranslation();
  const { VacancyMap } = useServices();
  useAndroidBack(useIsFocused(), onShowList);
  return (
    <Column flex gap="none">
      <Column gap="none" paddingX="lg" style={{ paddingTop: spacing.sm }}>
        {controls}
      </Column>
      {VacancyMap ? (
        <QueryContent query={search} skeleton={<Skeleton height={SKELETON_HEIGHT} />}>
          {({ vacancies }) => (
            <VacancyPinMap VacancyMap={VacancyMap} vacancies={vacancies} {...mapProps} />
          )}
        </QueryContent>
      ) : (
        <ScrollContent>
          <EmptyState
            icon="map-marker-off-outline"
            tone="amber"
            title={t('jobs.search.map.unavailableTitle')}
            message={t('jobs.search.map.unavailableMessage')}
            action={{ label: t('jobs.search.map.backToList'), onPress: onShowList }}
          />
        </ScrollContent>
      )}
    </Column>
  );
}

interface VacancyPinMapProps extends Pick<ResultProps, 'filters' | 'cardProps'> {
  VacancyMap: ComponentType<VacancyMapProps>;
  vacancies: VacancySummary[];
}

function VacancyPinMap({
  VacancyMap,
  vacancies,
  filters,
  cardProps,
}: VacancyPinMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { city } = useCurrentUser();
  const { coordinates } = useDevicePosition();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const pins = useMemo(() => toPins(vacancies), [vacancies]);
  const selectedVacancies = vacancies.filter(({ id }) => selectedIds.has(id));
  const withoutPinCount = vacancies.length - pins.length;

  // The map ends above the tab bar, which would otherwise cover its required attribution.
  return (
    <View style={[styles.frame, { marginBottom: useTabBarInset() + spacing.sm }]}>
      <VacancyMap
        accessibilityLabel={t('jobs.search.map.label')}
        center={getFilterCenter(filters) ?? coordinates ?? CITIES[city]}
        zoom={CITY_ZOOM}
        pins={pins}
        selectedPinId={selectedVacancies[0]?.id}
        userPosition={coordinates}
        onPinsPress={(pinIds) => setSelectedIds(new Set(pinIds))}
        onMapPress={() => setSelectedIds(new Set())}
      />
      <View style={styles.notice}>
        {vacancies.length === 0 && <Tag tone="amber" label={t('jobs.search.noMatches.title')} />}
        {withoutPinCount > 0 && (
          <Tag label={t('jobs.search.map.withoutPinCount', { count: withoutPinCount })} />
        )}
      </View>
      {selectedVacancies.length > 0 && (
        <SelectedVacancies
          key={selectedVacancies[0]?.id}
          vacancies={selectedVacancies}
          cardProps={cardProps}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  notice: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    maxWidth: '75%',
    pointerEvents: 'none',
  },
}));
