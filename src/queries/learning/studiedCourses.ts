import { AppError } from '@garaa/domain/common/errors';
import { toStudiedCourse, type StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import type { QueryState } from '../../components/queryState';
import { useIsEditor } from '../../context/CurrentUserContext';
import { useEntitledCourseIdsQuery } from './access';
import { combineQueries } from './combineQueries';
import { useCoursesQuery } from './courses';
import { useLastOpenedLesson, useLessonProgressQuery } from './progress';

/** Every course with the user's access and progress. Listeners keep all three current. */
export function useStudiedCoursesQuery(): QueryState<StudiedCourse[]> {
  const isEditor = useIsEditor();
  const coursesQuery = useCoursesQuery();
  const entitlementsQuery = useEntitledCourseIdsQuery();
  const progressQuery = useLessonProgressQuery();
  const lastOpened = useLastOpenedLesson().value ?? null;
  const entitledIds = entitlementsQuery.data;
  const completions = progressQuery.data;
  const courses =
    entitledIds &&
    completions &&
    coursesQuery.data?.map((course) =>
      toStudiedCourse(course, isEditor || entitledIds.includes(course.id), completions, lastOpened),
    );
  return combineQueries([coursesQuery, entitlementsQuery, progressQuery], courses);
}

/** Fails with `not_found` for a course that is absent or, except for an editor, unpublished. */
export function useStudiedCourseQuery(courseId: string): QueryState<StudiedCourse> {
  const query = useStudiedCoursesQuery();
  const course = query.data?.find(({ id }) => id === courseId);
  const isMissing = !!query.data && !course;
  const error = isMissing ? new AppError('not_found', `No courseId=${courseId}`) : query.error;
  return { ...query, data: course, error };
}
