import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/fields';
import type { CheckQuestion } from './checkQuestion';
import type { Course } from './course';

/** `users/{userId}/lessonProgress/{lessonId}`. */
export const lessonProgressSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  completedAt: timestampSchema,
  /** The percentage of correct answers, or null if nothing was scored. */
  score: z.number().nullable(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

type CourseLessons = Pick<Course, 'lessonIds' | 'freeLessonIds'>;

export interface CourseProgress {
  completedCount: number;
  lessonCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export function calculateCourseProgress(
  { lessonIds }: CourseLessons,
  completedIds: readonly string[],
): CourseProgress {
  const lessonCount = lessonIds.length;
  const completedCount = lessonIds.filter((id) => completedIds.includes(id)).length;
  return { completedCount, lessonCount, fraction: completedCount / Math.max(lessonCount, 1) };
}

export function listOpenLessonIds(course: CourseLessons, isUnlocked: boolean): string[] {
  return isUnlocked ? course.lessonIds : course.freeLessonIds;
}

/** The first open, uncompleted lesson from `lastLessonId` on, wrapping around to the start. */
export function findNextLessonId(
  course: CourseLessons,
  isUnlocked: boolean,
  completedIds: readonly string[],
  lastLessonId: string | null,
): string | null {
  const startIndex = Math.max(course.lessonIds.indexOf(lastLessonId ?? ''), 0);
  const openIds = listOpenLessonIds(course, isUnlocked);
  const candidateIds = [...course.lessonIds.slice(startIndex), ...course.lessonIds];
  return candidateIds.find((id) => openIds.includes(id) && !completedIds.includes(id)) ?? null;
}

/** The chosen text by question index. */
export type CheckAnswers = Record<number, string>;

export function countCorrectAnswers(questions: CheckQuestion[], answers: CheckAnswers): number {
  return questions.filter(({ answer }, index) => answers[index] === answer).length;
}

export function isCheckFinished(questions: CheckQuestion[], answers: CheckAnswers): boolean {
  return questions.every((_, index) => index in answers);
}

/** Null until every question is answered. */
export function calculateCheckScore(
  questions: CheckQuestion[],
  answers: CheckAnswers,
): number | null {
  if (!isCheckFinished(questions, answers)) return null;
  return Math.round((100 * countCorrectAnswers(questions, answers)) / questions.length);
}
