import { AppError } from '@garaa/domain/common/errors';
import { upsertLesson, type LessonMetadata } from '@garaa/domain/learning/outline';
import type { Transaction } from 'firebase-admin/firestore';
import { changeOutline } from './outlineStorage';

/**
 * Records an editor's change to a lesson, or appends a new lesson to its chapter. It reads and then
 * writes, so the transaction's other reads must come before it and its other writes after it.
 */
export function saveLessonMetadata(
  transaction: Transaction,
  metadata: LessonMetadata,
): Promise<void> {
  return changeOutline(transaction, metadata.courseId, (outline) => {
    const storedKind = outline.lessons.find(({ id }) => id === metadata.id)?.kind ?? metadata.kind;
    if (storedKind !== metadata.kind) {
      throw new AppError('invalid_input', `Cannot change kind=${storedKind} to ${metadata.kind}`);
    }
    return upsertLesson(outline, metadata, true);
  });
}
