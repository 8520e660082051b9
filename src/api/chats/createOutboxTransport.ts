import { getPhotoAspectRatio } from '@garaa/domain/chats/message';
import type { OutboxEntry, OutboxTransport } from '@garaa/domain/chats/outboxEntry';
import { AppError } from '@garaa/domain/common/errors';
import { buildMediaKey } from '@garaa/domain/media/media';
import type { AppServices } from '../../services/types';
import { getErrorCode, isTransientError } from '../core/errors';
import { requireUserId } from '../core/firebase';
import { startConversation } from './conversations';
import { isMessageStored, writeMessage } from './messages';

export type TransportServices = Pick<AppServices, 'firebase' | 'mediaStore' | 'crashReporter'>;
type ProgressHandler = (fraction: number) => void;

export function createOutboxTransport(
  senderId: string,
  { firebase, mediaStore, crashReporter }: TransportServices,
): OutboxTransport {
  async function writeEntry(
    { id, peer, vacancyId, text, photo }: OutboxEntry,
    shouldStartConversation: boolean,
    onProgress: ProgressHandler,
  ): Promise<void> {
    if (requireUserId(firebase) !== senderId) {
      throw new AppError('unauthenticated', `senderId=${senderId} has signed out`);
    }
    try {
      if (shouldStartConversation) await startConversation(firebase, peer.id, vacancyId);
      const photoKey =
        photo && (await mediaStore.upload(photo, buildMediaKey(senderId, 'chat', id), onProgress));
      const photoAspectRatio = photo && getPhotoAspectRatio(photo);
      await writeMessage(firebase, peer.id, { id, senderId, text, photoKey, photoAspectRatio });
    } catch (error) {
      // A refusal may follow an attempt that was stored but whose acknowledgement was lost.
      if (isTransientError(error) || !(await isMessageStored(firebase, peer.id, id))) throw error;
    }
  }

  /** A text goes straight to Firestore. A photo is not uploaded until the server agrees to it. */
  async function deliverEntry(entry: OutboxEntry, onProgress: ProgressHandler): Promise<void> {
    if (entry.vacancyId !== null || entry.photo !== null)
      return writeEntry(entry, true, onProgress);
    try {
      await writeEntry(entry, false, onProgress);
    } catch (error) {
      if (getErrorCode(error) !== 'forbidden') throw error;
      // Either this is the first message, or the callable names the reason for the refusal.
      await writeEntry(entry, true, onProgress);
    }
  }

  return {
    async send(entry, onProgress) {
      try {
        await deliverEntry(entry, onProgress);
        return { status: 'sent' };
      } catch (error) {
        if (isTransientError(error)) return { status: 'interrupted' };
        const errorCode = getErrorCode(error);
        if (errorCode === 'unexpected') crashReporter.reportError(error);
        return { status: 'failed', errorCode };
      }
    },
  };
}
