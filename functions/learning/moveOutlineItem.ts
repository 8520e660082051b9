import { moveOutlineItemContract, type OutlineItem } from '@garaa/domain/learning/editing';
import {
  listChapterLessons,
  requireItem,
  swapWithNeighbor,
  upsertItems,
  type CourseOutline,
  type MoveDirection,
} from '@garaa/domain/learning/outline';
import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { changeOutline, listCourses } from './outlineStorage';
import { getCourseReference } from './references';

async function moveCourse(
  transaction: Transaction,
  courseId: string,
  direction: MoveDirection,
): Promise<void> {
  const courses = await listCourses(transaction);
  const { category } = requireItem(courses, courseId);
  const siblings = courses.filter((course) => course.category === category);
  for (const { id, position } of swapWithNeighbor(siblings, courseId, direction)) {
    transaction.update(getCourseReference(id), { position });
  }
}

function moveWithinCourse(
  outline: CourseOutline,
  { itemType, itemId }: OutlineItem,
  direction: MoveDirection,
): CourseOutline {
  const { chapters, lessons } = outline;
  const course = { ...outline.course, isEdited: true };
  if (itemType === 'chapter') {
    const movedChapters = swapWithNeighbor(chapters, itemId, direction);
    return { course, chapters: upsertItems(chapters, movedChapters), lessons };
  }
  const siblings = listChapterLessons(lessons, requireItem(lessons, itemId).chapterId);
  const movedLessons = swapWithNeighbor(siblings, itemId, direction);
  return { course, chapters, lessons: upsertItems(lessons, movedLessons) };
}

export const moveOutlineItem = defineCallable(
  moveOutlineItemContract,
  { roles: ['editor'] },
  async ({ direction, ...item }) => {
    await firestore.runTransaction((transaction) =>
      item.itemType === 'course'
        ? moveCourse(transaction, item.courseId, direction)
        : changeOutline(transaction, item.courseId, (outline) =>
            moveWithinCourse(outline, item, direction),
          ),
    );
    return null;
  },
);
