import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompaniesQuery } from '../../queries/companies/companies';
import { EmptyState } from '../EmptyState';
import { PaginatedList } from '../PaginatedList';
import { CompanyCard } from './CompanyCard';

/** The Network tab's employers: the matches of a debounced `searchText`, or else all of them. */
export function CompanyList({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const query = useCompaniesQuery(searchText);
  const emptyKind = searchText.trim() === '' ? 'empty' : 'noMatches';
  const loadMoreAction = { label: t('companies.list.loadMore'), onPress: query.fetchNextPage };

  return (
    <PaginatedList
      query={query}
      items={query.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={(company) => <CompanyCard company={company} />}
      empty={
        <EmptyState
          icon={emptyKind === 'empty' ? 'domain' : 'magnify'}
          title={t(`companies.list.${emptyKind}.title`)}
          message={t(`companies.list.${emptyKind}.message`)}
          action={query.hasNextPage ? loadMoreAction : undefined}
        />
      }
    />
  );
}
