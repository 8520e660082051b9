import { suggestFilterRemoval } from '@garaa/domain/jobs/facets';
import { EMPTY_FILTERS, listActiveFilters, removeFilter } from '@garaa/domain/jobs/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { formatFilter } from '../../../i18n/filterText';
import { useFilterContext } from '../../../queries/jobs/useVacancySearch';
import { useVacancyIndexQuery } from '../../../queries/jobs/vacancyIndex';
import { useCreateAlert } from './CreateAlertButton';
import type { FilterProps } from './filterProps';

/** Offers the one filter whose removal brings results. */
export function NoResults({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { data: index } = useVacancyIndexQuery();
  const context = useFilterContext();
  const { createAlert } = useCreateAlert(filters);

  if (listActiveFilters(filters).length === 0) {
    return (
      <EmptyState
        icon="briefcase-outline"
        title={t('jobs.search.emptyTitle')}
        message={t('jobs.search.emptyMessage')}
        action={{ label: t('jobs.alerts.create'), onPress: createAlert }}
      />
    );
  }

  const removal = index && suggestFilterRemoval(index, filters, context);
  const help = removal
    ? {
        message: t('jobs.search.noMatches.removalMessage', {
          filter: formatFilter(filters, removal.name),
          count: removal.resultCount,
        }),
        action: {
          label: t('jobs.search.noMatches.remove'),
          onPress: () => onChange(removeFilter(filters, removal.name)),
        },
      }
    : {
        message: t('jobs.search.noMatches.message'),
        action: { label: t('jobs.search.noMatches.clear'), onPress: () => onChange(EMPTY_FILTERS) },
      };
  return (
    <EmptyState
      isCompact
      icon="briefcase-search-outline"
      title={t('jobs.search.noMatches.title')}
      {...help}
    />
  );
}
