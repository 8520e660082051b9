import type { CvEntry } from '@garaa/domain/profile/cv';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { deleteCvEntry, fetchCvEntries, saveCvEntry } from '../../api/profile/cv';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { useNewId } from '../core/useNewId';
import { REVOCABLE_QUERY_OPTIONS } from './revocableQuery';

type CvEntryFields = Omit<CvEntry, 'id'>;

export function getCvKey(userId: string): string[] {
  return ['cv', userId];
}

/** Only the user's own CV is kept for offline use. */
export function useCvEntriesQuery(userId: string): UseQueryResult<CvEntry[]> {
  const { firebase } = useServices();
  const isOwnCv = useCurrentUser().id === userId;
  return useQuery({
    queryKey: getCvKey(userId),
    queryFn: () => fetchCvEntries(firebase, userId),
    ...(!isOwnCv && REVOCABLE_QUERY_OPTIONS),
  });
}

/** Without `entryId` it adds an entry, whose id is chosen once so that a retry adds no second. */
export function useSaveCvEntryMutation(entryId?: string): AppMutation<CvEntryFields, void> {
  const newEntryId = useNewId();
  const id = entryId ?? newEntryId;
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const cvKey = getCvKey(useCurrentUser().id);
  return useAppMutation({
    mutationFn: (fields: CvEntryFields) => saveCvEntry(firebase, { id, ...fields }),
    onSuccess: (_result, fields) =>
      queryClient.setQueryData<CvEntry[]>(cvKey, (entries) =>
        entries?.filter((entry) => entry.id !== id).concat({ id, ...fields }),
      ),
    invalidates: [cvKey],
  });
}

export function useDeleteCvEntryMutation(): AppMutation<string, void> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const cvKey = getCvKey(useCurrentUser().id);
  return useAppMutation({
    mutationFn: (entryId: string) => deleteCvEntry(firebase, entryId),
    onSuccess: (_result, entryId) =>
      queryClient.setQueryData<CvEntry[]>(cvKey, (entries) =>
        entries?.filter(({ id }) => id !== entryId),
      ),
    invalidates: [cvKey],
  });
}
