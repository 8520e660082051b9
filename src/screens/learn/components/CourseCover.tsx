import type { Course } from '@garaa/domain/learning/course';
import type { ReactElement } from 'react';
import { GradientCard } from '../../../components/GradientCard';
import { getCourseAppearance } from '../appearance';
import { CourseIdentity } from './CourseIdentity';

export function CourseCover({ course }: { course: Course }): ReactElement {
  return (
    <GradientCard gradient={getCourseAppearance(course).gradient}>
      <CourseIdentity course={course} />
    </GradientCard>
  );
}
