import { saveCourseContract } from '@garaa/domain/learning/editing';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { createOutline, findOutline, writeOutline } from './outlineStorage';

/** A new course is a draft. */
export const saveCourse = defineCallable(
  saveCourseContract,
  { roles: ['editor'] },
  async ({ id, ...details }) => {
    await firestore.runTransaction(async (transaction) => {
      const stored = await findOutline(id, transaction);
      const outline = stored ?? (await createOutline(transaction, id, details));
      const course = { ...outline.course, ...details, isEdited: true };
      writeOutline(transaction, stored, { ...outline, course });
    });
    return null;
  },
);
