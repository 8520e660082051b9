import type { User } from '@garaa/domain/users/user';
import {
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PageCursor } from '../../api/core/pages';
import { fetchVisibleUser, searchPeople } from '../../api/profile/people';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { updatePagedItems, usePagedQuery, type PagedData } from '../core/usePagedQuery';
import { useRefetchOnFocus } from '../core/useRefetchOnFocus';
import { useBlockedUserIds } from './blocks';
import { REVOCABLE_QUERY_OPTIONS } from './revocableQuery';

const SEARCH_KEY = ['people', 'search'];

export function getProfileKey(userId: string): string[] {
  return ['people', 'profile', userId];
}

export interface PeopleSearch {
  query: UseInfiniteQueryResult<User[]>;
  /** The results without the signed-in user and those whom they have blocked. */
  people: User[];
}

/** Each `text` is a server query, so the caller debounces it. */
export function usePeopleSearchQuery(text: string): PeopleSearch {
  const { firebase } = useServices();
  const user = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  const query = usePagedQuery({
    ...REVOCABLE_QUERY_OPTIONS,
    queryKey: [...SEARCH_KEY, text.trim()],
    fetchPage: (cursor: PageCursor | null) => searchPeople(firebase, text, cursor),
  });
  useRefetchOnFocus(query.refetch);
  const people = (query.data ?? []).filter(({ id }) => id !== user.id && !blockedUserIds.has(id));
  return { query, people };
}

/** Null for a hidden profile, which then also leaves the search results that are on screen. */
export function useVisibleUserQuery(userId: string): UseQueryResult<User | null> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    ...REVOCABLE_QUERY_OPTIONS,
    queryKey: getProfileKey(userId),
    async queryFn() {
      const user = await fetchVisibleUser(firebase, userId);
      if (user) return user;
      queryClient.setQueriesData<PagedData<User>>({ queryKey: SEARCH_KEY }, (data) =>
        updatePagedItems(data, (users) => users.filter(({ id }) => id !== userId)),
      );
      return null;
    },
  });
}
