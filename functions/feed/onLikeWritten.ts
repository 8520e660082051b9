import { onDocumentWritten } from 'firebase-functions/firestore';
import { TRIGGER_OPTIONS } from '../core/admin';
import { storeCount } from '../core/counters';
import { buildLikesQuery, posts } from './references';

export function recountLikes(postId: string): Promise<void> {
  return storeCount(posts.doc(postId), 'likeCount', buildLikesQuery(postId));
}

export const onLikeWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'users/{userId}/postLikes/{postId}' },
  ({ params }) => recountLikes(params.postId),
);
