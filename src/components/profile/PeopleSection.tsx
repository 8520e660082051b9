import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getUserSubtitle } from '../../i18n/profileText';
import { usePeopleSearchQuery } from '../../queries/profile/people';
import { EmptyState } from '../EmptyState';
import { ListGroup } from '../ListGroup';
import { PaginatedList } from '../PaginatedList';
import { SectionHeader } from '../SectionHeader';
import { ConnectionsRow } from './ConnectionsRow';
import { PersonRow } from './PersonRow';

/** The Network tab's people: the matches of a debounced `searchText`, or else the newest students. */
export function PeopleSection({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const { query, people } = usePeopleSearchQuery(searchText);
  const isSearching = searchText.trim() !== '';

  const header = !isSearching && (
    <>
      <ListGroup>
        <ConnectionsRow />
      </ListGroup>
      <SectionHeader title={t('profile.people.newest')} />
    </>
  );
  const loadMoreAction = { label: t('profile.people.loadMore'), onPress: query.fetchNextPage };

  return (
    <PaginatedList
      isGrouped
      query={query}
      items={people}
      header={header}
      keyExtractor={({ id }) => id}
      renderItem={(user) => (
        <PersonRow person={user} subtitle={user.headline ?? getUserSubtitle(user)} />
      )}
      empty={
        <EmptyState
          icon={isSearching ? 'account-search-outline' : 'account-group-outline'}
          title={t(isSearching ? 'profile.people.noMatchesTitle' : 'profile.people.emptyTitle')}
          message={t(isSearching ? 'profile.people.noMatches' : 'profile.people.empty')}
          action={query.hasNextPage ? loadMoreAction : undefined}
          isCompact={!isSearching}
        />
      }
    />
  );
}
