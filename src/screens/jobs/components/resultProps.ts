import type { VacancyFilters } from '@garaa/domain/jobs/filters';
import type { SearchResult } from '@garaa/domain/jobs/searchVacancies';
import type { ReactNode } from 'react';
import type { VacancyCardProps } from '../../../components/jobs/VacancyCard';
import type { QueryState } from '../../../components/queryState';

/** What the list and the map of results have in common. */
export interface ResultProps {
  search: QueryState<SearchResult>;
  filters: VacancyFilters;
  /** The chips and the toolbar above the results. */
  controls: ReactNode;
  cardProps: Omit<VacancyCardProps, 'vacancy'>;
}
