import { publishOutlineItemContract } from '@garaa/domain/learning/editing';
import { requireItem, upsertItems } from '@garaa/domain/learning/outline';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { changeOutline } from './outlineStorage';

export const publishOutlineItem = defineCallable(
  publishOutlineItemContract,
  { roles: ['editor'] },
  async ({ courseId, itemType, itemId, isPublished }) => {
    function setPublished<Item extends { id: string }>(items: Item[]): Item[] {
      return upsertItems(items, [{ ...requireItem(items, itemId), isPublished }]);
    }

    await firestore.runTransaction((transaction) =>
      changeOutline(transaction, courseId, ({ course, chapters, lessons }) => ({
        course: itemType === 'course' ? { ...course, isPublished } : course,
        chapters: itemType === 'chapter' ? setPublished(chapters) : chapters,
        lessons: itemType === 'lesson' ? setPublished(lessons) : lessons,
      })),
    );
    return null;
  },
);
