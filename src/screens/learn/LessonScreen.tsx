import type { Lesson } from '@garaa/domain/learning/course';
import { canOpenLesson } from '@garaa/domain/learning/studiedCourse';
import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/core/errors';
import { EmptyState } from '../../components/EmptyState';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsEditor } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { combineQueries } from '../../queries/learning/combineQueries';
import { useLessonQuery } from '../../queries/learning/courses';
import { useStudiedCoursesQuery } from '../../queries/learning/studiedCourses';
import { LockedLesson } from './components/LockedLesson';
import { LessonSession } from './player/LessonSession';

/** Decides by live access, so a grant or a revocation changes an open lesson at once. */
export function LessonScreen({ route }: RouteProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const isEditor = useIsEditor();
  const lessonQuery = useLessonQuery(route.params.lessonId);
  const coursesQuery = useStudiedCoursesQuery();
  const lesson = lessonQuery.data;

  if (getErrorCode(lessonQuery.error) === 'forbidden') return <UnavailableLesson />;
  if (!lesson || !coursesQuery.data) {
    const query = combineQueries([lessonQuery, coursesQuery], undefined);
    return <PendingScreen title={t('learning.lesson.title')} query={query} />;
  }
  const course = coursesQuery.data.find(({ id }) => id === lesson.courseId);
  if (!course || !(isEditor || course.lessonIds.includes(lesson.id))) return <UnavailableLesson />;
  if (!canOpenLesson(course, lesson.id)) return <LockedLesson course={course} lesson={lesson} />;
  if (lesson.kind === 'test') return <TestRedirect lesson={lesson} />;
  return <LessonSession key={lesson.id} course={course} lesson={lesson} />;
}

function UnavailableLesson(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('learning.lesson.title')}>
      <ScrollContent>
        <EmptyState
          icon="file-search-outline"
          title={t('learning.lesson.unavailableTitle')}
          message={t('learning.lesson.unavailableMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}

function TestRedirect({ lesson: { id, title } }: { lesson: Lesson }): ReactElement {
  const navigation = useNavigation();
  // A grant can arrive while the request screen covers this one, which `replace` would close.
  useFocusEffect(
    useCallback(() => {
      navigation.dispatch(StackActions.replace('TestIntro', { lessonId: id }));
    }, [id, navigation]),
  );
  return <Screen title={title} />;
}
