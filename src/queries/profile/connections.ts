import {
  getConnectionState,
  type Connection,
  type ConnectionState,
  type Person,
} from '@garaa/domain/profile/connection';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { PageCursor } from '../../api/core/pages';
import {
  changeConnection,
  fetchConnectedPeople,
  fetchConnectionCount,
  watchConnection,
  watchPendingConnections,
  type ConnectionAction,
} from '../../api/profile/connections';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { useLiveQuery } from '../core/useLiveQuery';
import { usePagedQuery } from '../core/usePagedQuery';
import { REVOCABLE_QUERY_OPTIONS } from './revocableQuery';

export const ACCEPTED_CONNECTIONS_KEY = ['connections', 'accepted'];

export interface ConnectionRequests {
  incoming: Connection[];
  outgoing: Connection[];
}

/** The people with an accepted connection, most recent first. */
export function useConnectionsQuery(): UseInfiniteQueryResult<Person[]> {
  const { firebase } = useServices();
  return usePagedQuery({
    queryKey: [...ACCEPTED_CONNECTIONS_KEY, 'list'],
    fetchPage: (cursor: PageCursor | null) => fetchConnectedPeople(firebase, cursor),
    staleTime: 0,
  });
}

export function useConnectionCountQuery(): UseQueryResult<number> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...ACCEPTED_CONNECTIONS_KEY, 'count'],
    queryFn: () => fetchConnectionCount(firebase),
    staleTime: 0,
  });
}

export function useConnectionRequestsQuery(): UseQueryResult<ConnectionRequests> {
  const { firebase } = useServices();
  const user = useCurrentUser();
  return useLiveQuery({
    queryKey: ['connections', 'pending'],
    createWatch: () => watchPendingConnections(firebase),
    select: (connections) => ({
      incoming: connections.filter(({ addresseeId }) => addresseeId === user.id),
      outgoing: connections.filter(({ requesterId }) => requesterId === user.id),
    }),
  });
}

export function useConnectionStateQuery(otherUserId: string): UseQueryResult<ConnectionState> {
  const { firebase } = useServices();
  const user = useCurrentUser();
  return useLiveQuery({
    ...REVOCABLE_QUERY_OPTIONS,
    queryKey: ['connections', 'pair', otherUserId],
    createWatch: () => watchConnection(firebase, otherUserId),
    select: (connection) => getConnectionState(connection, user.id, Date.now()),
  });
}

export function useChangeConnectionMutation(
  otherUserId: string,
): AppMutation<ConnectionAction, null> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: (action: ConnectionAction) => changeConnection(firebase, otherUserId, action),
    invalidates: [ACCEPTED_CONNECTIONS_KEY],
  });
}
