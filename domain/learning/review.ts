import { createEmptyCard, fsrs, Rating, State, type Card, type Grade } from 'ts-fsrs';
import { z } from 'zod';
import { idSchema } from '../common/fields';
import { vocabularyWordSchema, type VocabularyWord } from './vocabulary';

/** The most words that one review shows. */
export const MAX_DUE_CARD_COUNT = 50;

export const REVIEW_GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type ReviewGrade = (typeof REVIEW_GRADES)[number];

const RATINGS: Record<ReviewGrade, Grade> = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
};

// The review is daily, so there are no learning steps of minutes: every interval is whole days.
const scheduler = fsrs({ enable_short_term: false });

const reviewScheduleSchema = z.object({
  dueAt: z.number(),
  reviewedAt: z.number().nullable(),
  intervalDays: z.number(),
  stability: z.number(),
  difficulty: z.number(),
  reviewCount: z.number(),
  lapseCount: z.number(),
});
export type ReviewSchedule = z.infer<typeof reviewScheduleSchema>;

/** `users/{userId}/reviewCards/{id}`. It holds a copy of its word, so a review reads no lesson. */
export const reviewCardSchema = vocabularyWordSchema.extend({
  id: z.string(),
  lessonId: idSchema,
  schedule: reviewScheduleSchema,
});
export type ReviewCard = z.infer<typeof reviewCardSchema>;

function toSchedule(card: Card): ReviewSchedule {
  return {
    dueAt: card.due.getTime(),
    reviewedAt: card.last_review?.getTime() ?? null,
    intervalDays: card.scheduled_days,
    stability: card.stability,
    difficulty: card.difficulty,
    reviewCount: card.reps,
    lapseCount: card.lapses,
  };
}

/** A card that is due at once. Its id follows the word, so reordering a lesson keeps its cards. */
export function createReviewCard(
  lessonId: string,
  word: VocabularyWord,
  nowMs: number,
): ReviewCard {
  const id = `${lessonId}_${encodeURIComponent(word.word.toLowerCase())}`;
  return { ...word, id, lessonId, schedule: toSchedule(createEmptyCard(nowMs)) };
}

export function scheduleReview(
  schedule: ReviewSchedule,
  grade: ReviewGrade,
  nowMs: number,
): ReviewSchedule {
  const card = {
    ...createEmptyCard(schedule.dueAt),
    last_review: schedule.reviewedAt,
    state: schedule.reviewedAt === null ? State.New : State.Review,
    scheduled_days: schedule.intervalDays,
    stability: schedule.stability,
    difficulty: schedule.difficulty,
    reps: schedule.reviewCount,
    lapses: schedule.lapseCount,
  };
  // FSRS refuses a review before the previous one, which a phone with a wrong clock would send.
  const reviewedAt = Math.max(nowMs, schedule.reviewedAt ?? nowMs);
  return toSchedule(scheduler.next(card, reviewedAt, RATINGS[grade]).card);
}
