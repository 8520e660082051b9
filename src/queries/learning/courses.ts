import type { Course, Lesson } from '@garaa/domain/learning/course';
import type { LessonContent } from '@garaa/domain/learning/lessonContent';
import { sortByPosition } from '@garaa/domain/learning/outline';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchChapters,
  fetchLesson,
  fetchLessonContent,
  watchCourses,
  type ChapterWithLessons,
} from '../../api/learning/courses';
import { useIsEditor } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useLiveQuery } from '../core/useLiveQuery';

/** The prefix of every query that a change to a chapter or lesson makes stale. */
export const LESSONS_KEY = ['lessons'];
export const LESSON_CONTENT_KEY = [...LESSONS_KEY, 'content'];

/** Queries under this prefix leave the cache when the user loses access to the lesson. */
export function getLessonContentKey(lessonId: string): QueryKey {
  return [...LESSON_CONTENT_KEY, lessonId];
}

export function useCoursesQuery(): UseQueryResult<Course[]> {
  const { firebase } = useServices();
  const isEditor = useIsEditor();
  return useLiveQuery<Course[]>({
    queryKey: ['courses', { isEditor }],
    createWatch: () => watchCourses(firebase, isEditor),
    select: sortByPosition,
  });
}

export function useChaptersQuery(courseId: string): UseQueryResult<ChapterWithLessons[]> {
  const { firebase } = useServices();
  const isEditor = useIsEditor();
  return useQuery({
    queryKey: [...LESSONS_KEY, 'chapters', courseId, { isEditor }],
    queryFn: () => fetchChapters(firebase, courseId, isEditor),
  });
}

export function useLessonQuery(lessonId: string): UseQueryResult<Lesson> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...LESSONS_KEY, 'metadata', lessonId],
    queryFn: () => fetchLesson(firebase, lessonId),
    staleTime: 0,
  });
}

export function useLessonContentQuery(lessonId: string): UseQueryResult<LessonContent> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: getLessonContentKey(lessonId),
    queryFn: () => fetchLessonContent(firebase, lessonId),
    staleTime: 0,
  });
}
