import type { Post, ViewedPost } from '@garaa/domain/feed/post';
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  limit,
  query,
  setDoc,
  where,
  type CollectionReference,
} from 'firebase/firestore';
import { fetchSnapshots } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';

function getLikesReference(firebase: FirebaseHandles): CollectionReference {
  return collection(firebase.firestore, 'users', requireUserId(firebase), 'postLikes');
}

/** Which of at most 30 posts the user has liked, in one query. */
export async function fetchLikedPostIds(
  firebase: FirebaseHandles,
  postIds: string[],
): Promise<Set<string>> {
  if (postIds.length === 0) return new Set();
  const snapshots = await fetchSnapshots(
    query(getLikesReference(firebase), where(documentId(), 'in', postIds), limit(postIds.length)),
  );
  return new Set(snapshots.map(({ id }) => id));
}

export function toViewedPost(post: Post, likedPostIds: ReadonlySet<string>): ViewedPost {
  const isLiked = likedPostIds.has(post.id);
  // The trigger counts a like shortly after it is stored.
  return { ...post, isLiked, likeCount: Math.max(post.likeCount, Number(isLiked)) };
}

export function setPostLiked(
  firebase: FirebaseHandles,
  postId: string,
  isLiked: boolean,
): Promise<void> {
  const reference = doc(getLikesReference(firebase), postId);
  return isLiked ? setDoc(reference, { postId }) : deleteDoc(reference);
}
