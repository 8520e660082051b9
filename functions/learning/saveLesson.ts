import { AppError } from '@garaa/domain/common/errors';
import { saveLessonContract } from '@garaa/domain/learning/editing';
import {
  countLessonItems,
  getLessonAudioKey,
  lessonContentSchema,
} from '@garaa/domain/learning/lessonContent';
import { isOwnMediaKey } from '@garaa/domain/media/media';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findDocument } from '../core/documents';
import { deleteMedia, findMedia } from '../media/mediaStorage';
import { getLessonContentReference } from './references';
import { saveLessonMetadata } from './saveLessonMetadata';

export async function assertOwnAudio(audioKey: string, userId: string): Promise<void> {
  if (!isOwnMediaKey(audioKey, userId, 'audio') || !(await findMedia(audioKey))) {
    throw new AppError('audio_missing', `audioKey is not a clip uploaded by userId=${userId}`);
  }
}

export const saveLesson = defineCallable(
  saveLessonContract,
  { roles: ['editor'] },
  async ({ body, ...metadata }, user) => {
    const reference = getLessonContentReference(metadata.id);
    const audioKey = getLessonAudioKey(body);
    const previousAudioKey = await firestore.runTransaction(async (transaction) => {
      const storedAudioKey = getLessonAudioKey(
        await findDocument(reference, lessonContentSchema, transaction),
      );
      if (audioKey && audioKey !== storedAudioKey) await assertOwnAudio(audioKey, user.id);
      const itemCount = countLessonItems(body);
      await saveLessonMetadata(transaction, { ...metadata, kind: body.kind, itemCount });
      transaction.set(reference, body);
      return storedAudioKey;
    });
    if (previousAudioKey && previousAudioKey !== audioKey) await deleteMedia(previousAudioKey);
    return null;
  },
);
