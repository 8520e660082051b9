import type { Course } from '@garaa/domain/learning/course';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { formatCourseSize, getCourseAppearance } from '../appearance';

/** The course's mark, title and size, for a gradient. */
export function CourseIdentity({ course }: { course: Course }): ReactElement {
  return (
    <Row gap="md">
      <IconTile {...getCourseAppearance(course)} tone="onGradient" size={56} />
      <Column flex gap="xxs">
        <AppText role="heading" variant="title" color="onPrimary" numberOfLines={2}>
          {course.title}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {course.level} · {formatCourseSize(course)}
        </AppText>
      </Column>
    </Row>
  );
}
