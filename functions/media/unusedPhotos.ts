import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import { parseMediaKey } from '@garaa/domain/media/media';
import { Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { firestore } from '../core/admin';
import { forEachPage } from '../core/documents';
import { deleteMedia, setAttachDeadline } from './mediaStorage';

const ATTACHMENT_BY_PURPOSE = {
  avatar: { query: firestore.collection('users'), field: 'avatarKey' },
  logo: { query: firestore.collection('companies'), field: 'logoKey' },
  post: { query: firestore.collection('posts'), field: 'photoKey' },
  chat: { query: firestore.collectionGroup('messages'), field: 'photoKey' },
};

async function isPhotoAttached(key: string): Promise<boolean> {
  const purpose = parseMediaKey(key)?.purpose;
  if (!purpose || purpose === 'audio') throw new Error(`Not a photo key: purpose=${purpose}`);
  const { query, field } = ATTACHMENT_BY_PURPOSE[purpose];
  return !(await query.where(field, '==', key).limit(1).get()).empty;
}

/** Keeps a photo that is attached: two documents can share a key, and an event can arrive late. */
export async function deleteUnusedPhoto(key: string): Promise<void> {
  if (!(await isPhotoAttached(key))) await deleteMedia(key);
}

async function settleUpload({ id, updateTime }: QueryDocumentSnapshot): Promise<void> {
  if (await isPhotoAttached(id)) await setAttachDeadline(id, null);
  // The precondition fails if a repeated upload has just extended the deadline.
  else await deleteMedia(id, { lastUpdateTime: updateTime });
}

/** Deletes the photos that are unattached at their `attachDeadline`, and clears it on the rest. */
export function deleteAbandonedUploads(nowMs: number): Promise<void> {
  return forEachPage(
    firestore.collection('media').where('attachDeadline', '<=', Timestamp.fromMillis(nowMs)),
    (snapshots) => Promise.all(snapshots.map(settleUpload)),
  );
}

export const deleteAbandonedUploadsDaily = onSchedule(
  { schedule: 'every 24 hours', region: FUNCTIONS_REGION, timeoutSeconds: 540 },
  () => deleteAbandonedUploads(Date.now()),
);
