import type { MediaSize } from '@garaa/domain/media/media';
import type { DocumentReference, Precondition, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { firestore } from '../core/admin';
import { createOnce, findDocument, forEachPage } from '../core/documents';

// Half of Firestore's document limit.
const CHUNK_BYTES = 512 * 1024;

const storedMediaSchema = z.object({
  contentType: z.string(),
  byteCounts: z.object({ full: z.number(), thumbnail: z.number().optional() }),
});
type StoredMedia = z.infer<typeof storedMediaSchema>;

export interface EncodedMedia {
  contentType: string;
  variants: { full: Buffer; thumbnail?: Buffer };
}

function getMediaReference(key: string): DocumentReference {
  return firestore.doc(`media/${key}`);
}

function getChunkReference(key: string, size: string, chunkIndex: number): DocumentReference {
  return getMediaReference(key).collection('chunks').doc(`${size}-${chunkIndex}`);
}

export function findMedia(key: string): Promise<StoredMedia | null> {
  return findDocument(getMediaReference(key), storedMediaSchema);
}

/**
 * Stores the media and its chunks in one commit, unless the key exists. `ownerId` is the user with
 * whose account it is deleted, or null for media that belongs to a company or a course. Media with an
 * `attachDeadline` is deleted if it is unattached at that time.
 */
export async function storeMedia(
  key: string,
  ownerId: string | null,
  { contentType, variants }: EncodedMedia,
  attachDeadline: Timestamp | null = null,
): Promise<void> {
  const batch = firestore.batch();
  const byteCounts: Record<string, number> = {};
  for (const [size, bytes] of Object.entries(variants)) {
    byteCounts[size] = bytes.length;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      batch.set(getChunkReference(key, size, offset / CHUNK_BYTES), {
        bytes: bytes.subarray(offset, offset + CHUNK_BYTES),
      });
    }
  }
  await createOnce(
    getMediaReference(key),
    { ownerId, contentType, byteCounts, attachDeadline },
    batch,
  );
}

export async function setAttachDeadline(
  key: string,
  attachDeadline: Timestamp | null,
): Promise<void> {
  await getMediaReference(key).update({ attachDeadline });
}

/** Reads the bytes from `start` to `end` inclusive, fetching only the chunks that hold them. */
export async function readMediaBytes(
  key: string,
  size: MediaSize,
  start: number,
  end: number,
): Promise<Buffer> {
  const firstIndex = Math.floor(start / CHUNK_BYTES);
  const chunkCount = Math.floor(end / CHUNK_BYTES) - firstIndex + 1;
  const chunks = await firestore.getAll(
    ...Array.from({ length: chunkCount }, (_, index) =>
      getChunkReference(key, size, firstIndex + index),
    ),
  );
  const bytes = Buffer.concat(chunks.map((chunk): Buffer => chunk.get('bytes')));
  const offset = firstIndex * CHUNK_BYTES;
  return bytes.subarray(start - offset, end - offset + 1);
}

export async function deleteMedia(key: string, precondition?: Precondition): Promise<void> {
  const reference = getMediaReference(key);
  const batch = firestore.batch().delete(reference, precondition);
  for (const chunk of await reference.collection('chunks').listDocuments()) batch.delete(chunk);
  await batch.commit();
}

export function deleteUserMedia(userId: string): Promise<void> {
  return forEachPage(firestore.collection('media').where('ownerId', '==', userId), (snapshots) =>
    Promise.all(snapshots.map((snapshot) => deleteMedia(snapshot.id))),
  );
}
