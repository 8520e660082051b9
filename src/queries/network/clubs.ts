import {
  applyMembership,
  deleteClubContract,
  saveClubContract,
  type ViewedClub,
} from '@garaa/domain/network/club';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchClubs, setClubJoined } from '../../api/network/clubs';
import type { QueryState } from '../../components/queryState';
import { useServices } from '../../context/ServicesContext';
import { useCallableMutation, type CallableMutation } from '../core/useCallableMutation';
import { useToggleMutation } from '../core/useToggleMutation';
import { FEED_KEY } from '../feed/postCache';

const CLUBS_KEY = ['clubs'] as const;

export function useClubsQuery(): UseQueryResult<ViewedClub[]> {
  const { firebase } = useServices();
  return useQuery({ queryKey: CLUBS_KEY, queryFn: () => fetchClubs(firebase) });
}

/** One club of the list, which keeps the two in step. Null if there is no such club. */
export function useClubQuery(clubId: string): QueryState<ViewedClub | null> {
  const { data: clubs, error, fetchStatus, refetch } = useClubsQuery();
  const club = clubs?.find(({ id }) => id === clubId);
  // A cached list may be older than the club.
  const isListCurrent = clubs !== undefined && fetchStatus === 'idle' && !error;
  const data = club ?? (isListCurrent ? null : undefined);
  return { data, error, fetchStatus, refetch };
}

export function useSetClubJoined(): (clubId: string, isJoined: boolean) => void {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useToggleMutation<string>({
    getKey: (clubId) => `club:${clubId}`,
    updateCache: (clubId, isJoined) =>
      queryClient.setQueryData<ViewedClub[]>(CLUBS_KEY, (clubs) =>
        clubs?.map((club) => (club.id === clubId ? applyMembership(club, isJoined) : club)),
      ),
    write: (clubId, isJoined) => setClubJoined(firebase, clubId, isJoined),
    invalidates: [FEED_KEY],
  });
}

export function useSaveClubMutation(): CallableMutation<typeof saveClubContract> {
  return useCallableMutation(saveClubContract, [CLUBS_KEY, FEED_KEY]);
}

export function useDeleteClubMutation(): CallableMutation<typeof deleteClubContract> {
  return useCallableMutation(deleteClubContract, [CLUBS_KEY, FEED_KEY]);
}
