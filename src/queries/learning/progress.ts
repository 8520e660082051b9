import type { Lesson } from '@garaa/domain/learning/course';
import type { LessonContent } from '@garaa/domain/learning/lessonContent';
import type { LessonProgress } from '@garaa/domain/learning/progress';
import type { LessonVisit } from '@garaa/domain/learning/studiedCourse';
import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { saveLessonProgress, watchLessonProgress } from '../../api/learning/progress';
import { saveReviewCards } from '../../api/learning/reviewCards';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { useLiveQuery } from '../core/useLiveQuery';
import { useStoredValue, type StoredValue } from '../core/useStoredValue';
import { DUE_CARDS_KEY } from './review';

const lessonVisitSchema = z.object({ lessonId: z.string(), visitedAt: z.number() });

export function useLessonProgressQuery(): UseQueryResult<LessonProgress[]> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: ['lessonProgress'],
    createWatch: () => watchLessonProgress(firebase),
  });
}

export function useLastOpenedLesson(): StoredValue<LessonVisit> {
  return useStoredValue('lastOpenedLesson', lessonVisitSchema);
}

export function useStoredPageIndex(lessonId: string): StoredValue<number> {
  return useStoredValue(`lessonPage:${lessonId}`, z.int().min(0));
}

/** Takes the score; null keeps an earlier one. A vocabulary lesson's words join the review. */
export function useCompleteLessonMutation(
  lesson: Lesson,
  body: LessonContent,
): AppMutation<number | null, void> {
  const { firebase } = useServices();
  const previousScore = useLessonProgressQuery().data?.find(({ id }) => id === lesson.id)?.score;
  return useAppMutation({
    async mutationFn(score: number | null) {
      if (body.kind === 'vocabulary')
        await saveReviewCards(firebase, lesson.id, body.content.words);
      await saveLessonProgress(firebase, lesson, score ?? previousScore ?? null);
    },
    invalidates: [DUE_CARDS_KEY],
  });
}
