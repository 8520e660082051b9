import type { ViewedEvent } from '@garaa/domain/network/event';
import {
  cancelEventContract,
  saveEventContract,
  setEventRegistrationContract,
} from '@garaa/domain/network/eventContracts';
import {
  useIsFetching,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchEvent, fetchEvents } from '../../api/network/events';
import { useServices } from '../../context/ServicesContext';
import { useCallableMutation, type CallableMutation } from '../core/useCallableMutation';

export const EVENTS_KEY = ['events'] as const;
const EVENT_LIST_KEY = [...EVENTS_KEY, 'list'] as const;

export function useEventsQuery(): UseQueryResult<ViewedEvent[]> {
  const { firebase } = useServices();
  return useQuery({ queryKey: EVENT_LIST_KEY, queryFn: () => fetchEvents(firebase) });
}

/** Starts from the event's copy in the list, and always refetches for the current seat count. */
export function useEventQuery(eventId: string): UseQueryResult<ViewedEvent> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...EVENTS_KEY, 'detail', eventId],
    queryFn: () => fetchEvent(firebase, eventId),
    initialData: () =>
      queryClient.getQueryData<ViewedEvent[]>(EVENT_LIST_KEY)?.find(({ id }) => id === eventId),
    staleTime: 0,
  });
}

/** `isPending` lasts until the refetch, so the button never shows the state from before. */
export function useRegistrationMutation(): CallableMutation<typeof setEventRegistrationContract> {
  const mutation = useCallableMutation(setEventRegistrationContract, [EVENTS_KEY]);
  const isRefetching = useIsFetching({ queryKey: EVENTS_KEY }) > 0;
  const hasRun = mutation.variables !== undefined;
  return { ...mutation, isPending: mutation.isPending || (hasRun && isRefetching) };
}

export function useSaveEventMutation(): CallableMutation<typeof saveEventContract> {
  return useCallableMutation(saveEventContract, [EVENTS_KEY]);
}

export function useCancelEventMutation(): CallableMutation<typeof cancelEventContract> {
  return useCallableMutation(cancelEventContract, [EVENTS_KEY]);
}
