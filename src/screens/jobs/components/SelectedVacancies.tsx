import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { VacancyCard } from '../../../components/jobs/VacancyCard';
import { Tag } from '../../../components/Tag';
import { createStyles } from '../../../theme/createStyles';
import { sizes, spacing } from '../../../theme/metrics';
import type { ResultProps } from './resultProps';

interface SelectedVacanciesProps extends Pick<ResultProps, 'cardProps'> {
  vacancies: VacancySummary[];
}

/** The card of the selected pin, or a swipeable row of the vacancies that share one address. */
export function SelectedVacancies({ vacancies, cardProps }: SelectedVacanciesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSeveral = vacancies.length > 1;
  // With several cards, the edge of the next one shows that the row scrolls.
  const cardWidth = useWindowDimensions().width - 2 * sizes.gutter - (hasSeveral ? spacing.xl : 0);
  return (
    <View style={styles.overlay}>
      {hasSeveral && (
        <View style={styles.count}>
          <Tag
            tone="blue"
            icon="map-marker"
            label={t('jobs.search.map.selectionCount', { count: vacancies.length })}
          />
        </View>
      )}
      <FlatList
        horizontal
        data={vacancies}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={{ width: cardWidth }}>
            <VacancyCard vacancy={item} {...cardProps} />
          </View>
        )}
        snapToInterval={cardWidth + spacing.sm}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.md,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  count: { paddingHorizontal: sizes.gutter, pointerEvents: 'none' },
  cards: { alignItems: 'flex-end', gap: spacing.sm, paddingHorizontal: sizes.gutter },
}));
