import type { Lesson } from '@garaa/domain/learning/course';
import type { StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Screen, type ScreenProps } from '../../../components/Screen';
import { useIsEditor } from '../../../context/CurrentUserContext';
import { joinFacts } from '../../../i18n/joinFacts';
import { getKindLabel } from '../appearance';

/** What every player knows about the open lesson. */
export interface PlayerSession {
  course: StudiedCourse;
  lesson: Lesson;
  isCompleting: boolean;
  onComplete: (score: number | null) => void;
}

interface LessonFrameProps extends Pick<ScreenProps, 'toolbar' | 'footer' | 'children'> {
  session: PlayerSession;
}

export function LessonFrame({ session, ...screenProps }: LessonFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useIsEditor();
  const { course, lesson } = session;
  const isCompleted = course.completedIds.includes(lesson.id);
  const subtitleParts = [
    course.title,
    getKindLabel(lesson.kind, course.category),
    isCompleted && t('learning.course.completed'),
  ];
  return (
    <Screen
      {...screenProps}
      title={lesson.title}
      subtitle={joinFacts(...subtitleParts)}
      backIcon="close"
      actions={
        isEditor ? (
          <IconButton
            icon="pencil-outline"
            variant="outlined"
            accessibilityLabel={t('learning.editor.lesson.edit')}
            onPress={() => navigation.navigate('EditLesson', { lessonId: lesson.id })}
          />
        ) : (
          isCompleted && <IconTile icon="check" tone="green" size={28} isRound />
        )
      }
    />
  );
}

interface CompleteButtonProps {
  session: PlayerSession;
  score: number | null;
}

export function CompleteButton({ session, score }: CompleteButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      flex
      icon="check"
      label={t('learning.lesson.complete')}
      isLoading={session.isCompleting}
      onPress={() => session.onComplete(score)}
    />
  );
}
