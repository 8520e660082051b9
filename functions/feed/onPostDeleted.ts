import { postSchema } from '@garaa/domain/feed/post';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { TRIGGER_OPTIONS } from '../core/admin';
import { deleteDocuments } from '../core/documents';
import { deleteMedia } from '../media/mediaStorage';
import { buildLikesQuery, getCommentsReference, posts } from './references';

/** Two posts share a photo when a draft is edited and sent again after an unacknowledged commit. */
async function deleteUnusedPhoto(photoKey: string): Promise<void> {
  const otherPosts = await posts.where('photoKey', '==', photoKey).limit(1).get();
  if (otherPosts.empty) await deleteMedia(photoKey);
}

export const onPostDeleted = onDocumentDeleted(
  { ...TRIGGER_OPTIONS, document: 'posts/{postId}' },
  async ({ data, params: { postId } }) => {
    const photoKey = postSchema.shape.photoKey.parse(data?.get('photoKey'));
    await deleteDocuments(buildLikesQuery(postId));
    await deleteDocuments(getCommentsReference(postId));
    if (photoKey) await deleteUnusedPhoto(photoKey);
  },
);
