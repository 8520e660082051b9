import { isFreeLesson, type Lesson } from '@garaa/domain/learning/course';
import { canOpenLesson, type StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { useIsEditor } from '../../../context/CurrentUserContext';
import { formatLessonSummary, LESSON_KIND_ICONS } from '../appearance';

interface LessonRowProps {
  course: StudiedCourse;
  lesson: Lesson;
  action?: ReactNode;
}

export function LessonRow({ course, lesson, action }: LessonRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useIsEditor();
  const isLocked = !canOpenLesson(course, lesson.id);
  const isCompleted = course.completedIds.includes(lesson.id);
  const hasFreeTag = isEditor ? isFreeLesson(lesson) : !course.isUnlocked && !isLocked;
  const labelParts = [
    lesson.title,
    isCompleted && t('learning.course.completed'),
    hasFreeTag && t('learning.course.free'),
    isLocked && t('learning.course.locked'),
    !lesson.isPublished && t('learning.course.draft'),
  ];

  function getTile(): Pick<ListRowProps, 'icon' | 'tone'> {
    if (isCompleted) return { icon: 'check', tone: 'green' };
    if (!isEditor && lesson.id === course.nextLessonId) return { icon: 'play', tone: 'filled' };
    return { icon: LESSON_KIND_ICONS[lesson.kind], tone: isLocked ? 'neutral' : 'blue' };
  }

  function renderMark(): ReactElement | undefined {
    if (!lesson.isPublished) return <Tag tone="amber" label={t('learning.course.draft')} />;
    if (hasFreeTag) return <Tag tone="green" label={t('learning.course.free')} />;
    return isLocked ? <Icon name="lock-outline" /> : undefined;
  }

  return (
    <ListRow
      {...getTile()}
      title={lesson.title}
      subtitle={formatLessonSummary(lesson, course.category)}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      trailing={renderMark()}
      action={action}
      onPress={() =>
        navigation.navigate(lesson.kind === 'test' && !isLocked ? 'TestIntro' : 'Lesson', {
          lessonId: lesson.id,
        })
      }
    />
  );
}
