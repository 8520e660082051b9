import { postSchema } from '@garaa/domain/feed/post';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { TRIGGER_OPTIONS } from '../core/admin';
import { deleteDocuments } from '../core/documents';
import { deleteUnusedPhoto } from '../media/unusedPhotos';
import { buildLikesQuery, getCommentsReference } from './references';

export const onPostDeleted = onDocumentDeleted(
  { ...TRIGGER_OPTIONS, document: 'posts/{postId}' },
  async ({ data, params: { postId } }) => {
    const photoKey = postSchema.shape.photoKey.parse(data?.get('photoKey'));
    await deleteDocuments(buildLikesQuery(postId));
    await deleteDocuments(getCommentsReference(postId));
    if (photoKey) await deleteUnusedPhoto(photoKey);
  },
);
