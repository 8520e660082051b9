import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { MAX_SAVED_VACANCY_COUNT } from '@garaa/domain/jobs/savedVacancy';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchSavedVacancyIds, setVacancySaved } from '../../api/jobs/savedVacancies';
import { useServices } from '../../context/ServicesContext';
import { useToggleMutation } from '../core/useToggleMutation';

const SAVED_IDS_KEY = ['savedVacancyIds'];

/** Most recently saved first. */
export function useSavedVacancyIdsQuery(): UseQueryResult<string[]> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: SAVED_IDS_KEY,
    queryFn: () => fetchSavedVacancyIds(firebase),
    // Every card observes this query, and a card that scrolls into view must not refetch it.
    staleTime: HOUR_MS,
  });
}

export function useSaveVacancyToggle(): (vacancyId: string, isSaved: boolean) => void {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useToggleMutation({
    getKey: (vacancyId: string) => `save:${vacancyId}`,
    updateCache: (vacancyId, isSaved) =>
      queryClient.setQueryData<string[]>(SAVED_IDS_KEY, (savedIds) => {
        const otherIds = savedIds?.filter((id) => id !== vacancyId);
        return otherIds && isSaved ? [vacancyId, ...otherIds] : otherIds;
      }),
    async write(vacancyId, isSaved) {
      const savedIds = queryClient.getQueryData<string[]>(SAVED_IDS_KEY);
      const savedCount = savedIds?.length ?? 0;
      if (isSaved && savedCount > MAX_SAVED_VACANCY_COUNT)
        throw new AppError('saved_limit_reached', `savedCount=${savedCount} exceeds the maximum`);
      await setVacancySaved(firebase, vacancyId, isSaved);
      // Without the ids, `updateCache` had no list in which to mark the heart.
      if (!savedIds) void queryClient.refetchQueries({ queryKey: SAVED_IDS_KEY });
    },
  });
}
