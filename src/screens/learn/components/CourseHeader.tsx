import type { StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '../../../components/GradientHeader';
import { ProgressBar } from '../../../components/ProgressBar';
import { Tag } from '../../../components/Tag';
import { useIsEditor } from '../../../context/CurrentUserContext';
import { useCoursesQuery } from '../../../queries/learning/courses';
import { getCourseAppearance } from '../appearance';
import { OutlineMenu } from '../editor/OutlineMenu';
import { CourseIdentity } from './CourseIdentity';

export function CourseHeader({ course }: { course: StudiedCourse }): ReactElement {
  const { t } = useTranslation();
  const isEditor = useIsEditor();
  const { completedCount, lessonCount, fraction } = course.progress;
  const progressTag = completedCount > 0 && (
    <Tag tone="onGradient" icon="check" label={`${completedCount} / ${lessonCount}`} />
  );
  return (
    <GradientHeader
      gradient={getCourseAppearance(course).gradient}
      actions={isEditor ? <CourseMenu course={course} /> : progressTag}
    >
      <CourseIdentity course={course} />
      <ProgressBar
        progress={fraction}
        accessibilityLabel={t('learning.course.progressLabel')}
        isOnGradient
      />
    </GradientHeader>
  );
}

function CourseMenu({ course }: { course: StudiedCourse }): ReactElement {
  const navigation = useNavigation();
  const { data: courses = [] } = useCoursesQuery();
  const siblings = courses.filter(({ category }) => category === course.category);
  return (
    <OutlineMenu
      itemType="course"
      item={{ ...course, courseId: course.id }}
      index={siblings.findIndex(({ id }) => id === course.id)}
      siblingCount={siblings.length}
      onEdit={() => navigation.navigate('CourseForm', { courseId: course.id })}
    />
  );
}
