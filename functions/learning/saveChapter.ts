import { saveChapterContract } from '@garaa/domain/learning/editing';
import { getNextPosition, upsertItems } from '@garaa/domain/learning/outline';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { changeOutline } from './outlineStorage';

/** A new chapter is appended, and students see it once it has a published lesson. */
export const saveChapter = defineCallable(
  saveChapterContract,
  { roles: ['editor'] },
  async ({ id, courseId, title }) => {
    await firestore.runTransaction((transaction) =>
      changeOutline(transaction, courseId, ({ course, chapters, lessons }) => {
        const chapter = chapters.find((candidate) => candidate.id === id) ?? {
          id,
          courseId,
          position: getNextPosition(chapters),
          isPublished: true,
          isVisible: false,
        };
        return {
          course: { ...course, isEdited: true },
          chapters: upsertItems(chapters, [{ ...chapter, title }]),
          lessons,
        };
      }),
    );
    return null;
  },
);
