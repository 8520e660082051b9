import type { Lesson } from '@garaa/domain/learning/course';
import type { StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { formatLessonSummary } from '../appearance';
import { CourseCover } from './CourseCover';
import { UnlockButton } from './UnlockButton';

interface LockedLessonProps {
  course: StudiedCourse;
  lesson: Lesson;
}

export function LockedLesson({ course, lesson }: LockedLessonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lessonId = course.nextLessonId;
  return (
    <Screen
      title={lesson.title}
      subtitle={formatLessonSummary(lesson, course.category)}
      footer={<UnlockButton courseId={course.id} />}
    >
      <ScrollContent>
        <CourseCover course={course} />
        <EmptyState
          icon="lock-outline"
          tone="amber"
          title={t('learning.unlock.lockedTitle')}
          message={t('learning.unlock.lockedMessage')}
        />
        {lessonId !== null && (
          <Button
            variant="text"
            icon="play"
            label={t('learning.unlock.openFreeLesson')}
            onPress={() => navigation.dispatch(StackActions.replace('Lesson', { lessonId }))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
