import type { ReviewCard } from '@garaa/domain/learning/review';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchDueCards, saveReviewSchedule } from '../../api/learning/reviewCards';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';

export const DUE_CARDS_KEY = ['reviewCards', 'due'];

export function useDueCardsQuery(): UseQueryResult<ReviewCard[]> {
  const { firebase } = useServices();
  return useQuery({ queryKey: DUE_CARDS_KEY, queryFn: () => fetchDueCards(firebase) });
}

/** One review holds at most `MAX_DUE_CARD_COUNT` cards, so more may be due when it closes. */
export function useDueCardsRefetchOnUnmount(): void {
  const queryClient = useQueryClient();
  useEffect(
    () => () => void queryClient.invalidateQueries({ queryKey: DUE_CARDS_KEY }),
    [queryClient],
  );
}

/** Takes the card with its new schedule. It leaves the due list at once, and returns on failure. */
export function useSaveReviewMutation(): AppMutation<ReviewCard, void> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useAppMutation({
    async mutationFn({ id, schedule }: ReviewCard) {
      void queryClient.cancelQueries({ queryKey: DUE_CARDS_KEY }, { revert: false });
      queryClient.setQueryData<ReviewCard[]>(DUE_CARDS_KEY, (cards) =>
        cards?.filter((card) => card.id !== id),
      );
      try {
        await saveReviewSchedule(firebase, id, schedule);
      } catch (error) {
        void queryClient.invalidateQueries({ queryKey: DUE_CARDS_KEY });
        throw error;
      }
    },
  });
}
