import type { Lesson } from '@garaa/domain/learning/course';
import { canOpenLesson, type StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ProgressRing } from '../../../components/ProgressRing';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useLessonQuery } from '../../../queries/learning/courses';
import { getCourseAppearance, LESSON_KIND_ICONS } from '../appearance';

interface LessonCompletedProps {
  course: StudiedCourse;
  lesson: Lesson;
  score: number | null;
}

export function LessonCompleted({ course, lesson, score }: LessonCompletedProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { completedCount, lessonCount } = course.progress;
  const nextLessonId = course.lessonIds[course.lessonIds.indexOf(lesson.id) + 1];

  function describeResult(): string {
    if (score !== null) return t('learning.lesson.score', { score });
    if (lesson.kind !== 'vocabulary') return t('learning.lesson.praise');
    return t('learning.lesson.wordsAdded', { count: lesson.itemCount });
  }

  function openCourse(): void {
    navigation.dispatch(StackActions.popTo('Course', { courseId: course.id }));
  }

  function openNextLesson(): void {
    navigation.dispatch(StackActions.replace('Lesson', { lessonId: nextLessonId }));
  }

  return (
    <Screen
      title={lesson.title}
      backIcon="close"
      footer={
        <Button
          flex
          label={t(nextLessonId ? 'learning.lesson.next' : 'learning.lesson.backToCourse')}
          onPress={nextLessonId ? openNextLesson : openCourse}
        />
      }
    >
      <ScrollContent>
        <Column align="center" justify="center" gap="xl" paddingY="lg" style={{ flexGrow: 1 }}>
          {score === null ? (
            <IconTile icon="check-bold" tone="green" size={128} isRound />
          ) : (
            <ProgressRing
              progress={score / 100}
              color="green"
              accessibilityLabel={describeResult()}
            >
              <AppText variant="display" maxFontSizeMultiplier={1.1}>{`${score}%`}</AppText>
            </ProgressRing>
          )}
          <Column align="center" aria-live="polite">
            <AppText role="heading" variant="display" align="center">
              {t('learning.lesson.completedTitle')}
            </AppText>
            <AppText color="secondary" align="center">
              {describeResult()}
            </AppText>
          </Column>
        </Column>
        <ListGroup>
          <ListRow
            leading={<IconTile {...getCourseAppearance(course)} />}
            title={course.title}
            subtitle={t('learning.course.progress', { completedCount, lessonCount })}
            onPress={openCourse}
          />
          {!!nextLessonId && (
            <NextLessonRow course={course} lessonId={nextLessonId} onPress={openNextLesson} />
          )}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

interface NextLessonRowProps {
  course: StudiedCourse;
  lessonId: string;
  onPress: () => void;
}

function NextLessonRow({ course, lessonId, onPress }: NextLessonRowProps): ReactElement {
  const { t } = useTranslation();
  const { data: lesson } = useLessonQuery(lessonId);
  const isLocked = !canOpenLesson(course, lessonId);
  return (
    <ListRow
      icon={isLocked ? 'lock-outline' : LESSON_KIND_ICONS[lesson?.kind ?? 'grammar']}
      tone={isLocked ? 'neutral' : 'blue'}
      title={lesson?.title ?? t('learning.lesson.title')}
      subtitle={t('learning.lesson.next')}
      onPress={onPress}
    />
  );
}
