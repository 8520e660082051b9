import { scheduleReview, type ReviewCard, type ReviewGrade } from '@garaa/domain/learning/review';
import { useState } from 'react';
import { showErrorToast } from '../../../components/toast';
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
  const saveReview = useSaveReviewMutation();
  const [forgottenCards, setForgottenCards] = useState<ReviewCard[]>([]);
  const [reviewedIds, setReviewedIds] = useState<string[]>([]);
  const [answeredCount, setAnsweredCount] = useState(0);
  const pendingCards = dueCards.filter(({ id }) => !reviewedIds.includes(id));
  const isRepeat = pendingCards.length === 0;
  const card = pendingCards[0] ?? forgottenCards[0];

  /** A card whose grade was not saved is still due, so it is asked again. */
  function revertAnswer(cardId: string, error: unknown): void {
    showErrorToast(error);
    setReviewedIds((ids) => ids.filter((id) => id !== cardId));
    setForgottenCards((cards) => cards.filter(({ id }) => id !== cardId));
    setAnsweredCount((count) => count - 1);
  }

  function gradeCard(grade: ReviewGrade): void {
    if (!card) return;
    if (!isRepeat) {
      const schedule = scheduleReview(card.schedule, grade, Date.now());
      saveReview.mutateAsync({ ...card, schedule }).catch((error) => revertAnswer(card.id, error));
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
