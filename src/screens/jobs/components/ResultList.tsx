import { listActiveFilters, type VacancyFilters } from '@garaa/domain/jobs/filters';
import type { SortName } from '@garaa/domain/jobs/sortVacancies';
import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Column } from '../../../components/Column';
import { VacancyCard } from '../../../components/jobs/VacancyCard';
import { PaginatedList } from '../../../components/PaginatedList';
import { useHeaderCollapse } from '../../../components/useHeaderCollapse';
import { spacing } from '../../../theme/metrics';
import { CreateAlertButton } from './CreateAlertButton';
import { LocationBanner } from './LocationBanner';
import { NoResults } from './NoResults';
import type { ResultProps } from './resultProps';

interface ResultListProps extends ResultProps {
  sortName: SortName;
  onFiltersChange: (filters: VacancyFilters) => void;
  onScrolledChange: (isScrolled: boolean) => void;
}

export function ResultList({
  search,
  filters,
  sortName,
  controls,
  cardProps,
  onFiltersChange,
  onScrolledChange,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<VacancySummary>>(null);
  const { vacancies = [], matchLevel = 'exact' } = search.data ?? {};

  const { isCollapsed, onScroll } = useHeaderCollapse();

  useEffect(() => onScrolledChange(isCollapsed), [isCollapsed, onScrolledChange]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, sortName]);

  return (
    <PaginatedList
      ref={listRef}
      query={search}
      items={vacancies}
      keyExtractor={({ id }) => id}
      renderItem={(vacancy) => <VacancyCard vacancy={vacancy} {...cardProps} />}
      onScroll={onScroll}
      header={
        <>
          {/* The controls' touch targets already include part of the gap around them. */}
          <Column gap="none" style={{ marginVertical: -spacing.xs }}>
            {controls}
          </Column>
          {sortName === 'nearest' && <LocationBanner />}
          {matchLevel !== 'exact' && vacancies.length > 0 && (
            <Banner icon="spellcheck" message={t('jobs.search.similarSpelling')} />
          )}
        </>
      }
      empty={<NoResults filters={filters} onChange={onFiltersChange} />}
      footer={
        search.data &&
        listActiveFilters(filters).length > 0 && (
          <CreateAlertButton
            filters={filters}
            label={t('jobs.search.noMatches.createAlert')}
            variant="secondary"
          />
        )
      }
    />
  );
}
