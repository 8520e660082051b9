import type { StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useLessonQuery } from '../../../queries/learning/courses';
import { formatCourseSize } from '../appearance';

interface ContinueCardProps {
  course: StudiedCourse;
  lessonId: string;
}

export function ContinueCard({ course, lessonId }: ContinueCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lessonTitle = useLessonQuery(lessonId).data?.title ?? t('learning.lesson.next');
  const { completedCount, lessonCount, fraction } = course.progress;
  const isStarted = course.studiedAt !== null;
  const startKey = course.isUnlocked ? 'start' : 'startFree';
  const label = t(`learning.home.${isStarted ? 'continue' : startKey}`, { course: course.title });
  return (
    <Touchable
      accessibilityLabel={`${label}: ${lessonTitle}`}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    >
      <GradientCard>
        <Row gap="md">
          <Column flex gap="sm">
            <Column gap="xs">
              <AppText variant="caption" color="onPrimary" numberOfLines={2}>
                {label}
              </AppText>
              <AppText variant="heading" color="onPrimary" numberOfLines={3}>
                {lessonTitle}
              </AppText>
            </Column>
            <ProgressBar
              progress={fraction}
              accessibilityLabel={t('learning.course.progressLabel')}
              isOnGradient
            />
            <AppText variant="caption" color="onPrimary">
              {completedCount > 0
                ? t('learning.course.progress', { completedCount, lessonCount })
                : formatCourseSize(course)}
            </AppText>
          </Column>
          <Icon name="play-circle" size={60} color="onPrimary" />
        </Row>
      </GradientCard>
    </Touchable>
  );
}
