import { scheduleReview, type ReviewCard, type ReviewGrade } from '@garaa/domain/learning/review';
import { useState } from 'react';
import { useIsOnline } from '../../../queries/core/useIsOnline';
import { useSaveReviewMutation } from '../../../queries/learning/review';

interface ReviewSession {
  /** Undefined when nothing is left. */
  card: ReviewCard | undefined;
  /** The card was forgotten earlier in this session, and is already rescheduled. */
  isRepeat: boolean;
  reviewedCount: number;
  answeredCount: number;
  stepCount: number;
  gradeCard: (grade: ReviewGrade) => void;
}

/** Shows the due cards, and then each forgotten one again until it is remembered. */
export function useReviewSession(dueCards: ReviewCard[]): ReviewSession {
  const isOnline = useIsOnline();
  const saveReview = useSaveReviewMutation();
  const [forgottenCards, setForgottenCards] = useState<ReviewCard[]>([]);
  const [reviewedIds, setReviewedIds] = useState<string[]>([]);
  const [answeredCount, setAnsweredCount] = useState(0);
  const pendingCards = dueCards.filter(({ id }) => !reviewedIds.includes(id));
  const isRepeat = pendingCards.length === 0;
  const card = pendingCards[0] ?? forgottenCards[0];

  function gradeCard(grade: ReviewGrade): void {
    if (!card) return;
    if (!isRepeat) {
      saveReview.mutate({ ...card, schedule: scheduleReview(card.schedule, grade, Date.now()) });
      // The mutation has refused the write with its toast, so the card stays.
      if (!isOnline) return;
      setReviewedIds([...reviewedIds, card.id]);
    }
    const otherCards = forgottenCards.filter(({ id }) => id !== card.id);
    setForgottenCards(grade === 'again' ? [...otherCards, card] : otherCards);
    setAnsweredCount(answeredCount + 1);
  }

  return {
    card,
    isRepeat,
    reviewedCount: reviewedIds.length,
    answeredCount,
    stepCount: answeredCount + pendingCards.length + forgottenCards.length,
    gradeCard,
  };
}
