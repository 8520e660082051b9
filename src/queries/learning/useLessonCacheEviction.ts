import { listOpenLessonIds } from '@garaa/domain/learning/progress';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsEditor } from '../../context/CurrentUserContext';
import { useEntitledCourseIdsQuery } from './access';
import { LESSON_CONTENT_KEY, useCoursesQuery } from './courses';

/** Removes each cached lesson that is no longer open to the user: revoked, locked or unpublished. */
export function useLessonCacheEviction(): void {
  const queryClient = useQueryClient();
  const isEditor = useIsEditor();
  const { data: courses } = useCoursesQuery();
  const { data: entitledIds } = useEntitledCourseIdsQuery();

  useEffect(() => {
    if (isEditor || !courses || !entitledIds) return;
    const openIds = new Set<unknown>(
      courses.flatMap((course) => listOpenLessonIds(course, entitledIds.includes(course.id))),
    );
    queryClient.removeQueries({
      queryKey: LESSON_CONTENT_KEY,
      predicate: ({ queryKey, state }) =>
        state.data !== undefined && !openIds.has(queryKey[LESSON_CONTENT_KEY.length]),
    });
  }, [courses, entitledIds, isEditor, queryClient]);
}
