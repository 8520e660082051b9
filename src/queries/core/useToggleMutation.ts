import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { showErrorToast } from '../../components/toast';
import { refreshQueries } from './refreshQueries';
import { useAppMutation } from './useAppMutation';
import { useStableCallback } from './useStableCallback';

export interface ToggleOptions<Target> {
  /** Identifies the toggle across screens: `like:${postId}`. */
  getKey: (target: Target) => string;
  /** Sets the state in the query cache; called at once, and again to revert. */
  updateCache: (target: Target, isOn: boolean) => void;
  write: (target: Target, isOn: boolean) => Promise<unknown>;
  /** Refetched once the last intent has been written. */
  invalidates?: readonly QueryKey[];
}

/** The latest intent of each toggle that has a request in flight. */
const intentsByClient = new WeakMap<QueryClient, Map<string, boolean>>();

/** An optimistic on/off write with one request in flight and only the latest intent waiting. */
export function useToggleMutation<Target>({
  getKey,
  updateCache,
  write,
  invalidates = [],
}: ToggleOptions<Target>): (target: Target, isOn: boolean) => void {
  const queryClient = useQueryClient();
  const { mutateAsync } = useAppMutation({
    mutationFn: ({ target, isOn }: { target: Target; isOn: boolean }) => write(target, isOn),
  });

  async function setToggle(target: Target, isOn: boolean): Promise<void> {
    const intents = intentsByClient.get(queryClient) ?? new Map<string, boolean>();
    intentsByClient.set(queryClient, intents);
    const key = getKey(target);
    const isInFlight = intents.has(key);
    intents.set(key, isOn);
    updateCache(target, isOn);
    if (isInFlight) return;

    let isStoredOn = !isOn;
    try {
      while (intents.get(key) !== isStoredOn) {
        await mutateAsync({ target, isOn: !isStoredOn });
        isStoredOn = !isStoredOn;
      }
    } catch (error) {
      showErrorToast(error);
    }
    intents.delete(key);
    // Reverts a failure, and repairs a refetch that overwrote the optimistic state meanwhile.
    updateCache(target, isStoredOn);
    for (const queryKey of invalidates) void refreshQueries(queryClient, queryKey);
  }

  return useStableCallback((target: Target, isOn: boolean) => void setToggle(target, isOn));
}
