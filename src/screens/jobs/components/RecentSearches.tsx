import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useRecentSearches } from '../../../queries/jobs/useRecentSearches';

export function RecentSearches({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { queries, clearQueries } = useRecentSearches();
  if (queries.length === 0) return null;
  return (
    <ChipRow>
      {queries.map((query) => (
        <Chip
          key={query}
          icon="history"
          label={query}
          accessibilityLabel={`${t('jobs.search.recent')}: ${query}`}
          onPress={() => onSelect(query)}
        />
      ))}
      <Button
        variant="text"
        size="small"
        label={t('common.clear')}
        accessibilityLabel={t('jobs.search.clearRecent')}
        onPress={clearQueries}
      />
    </ChipRow>
  );
}
