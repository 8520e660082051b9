import { commentSchema, type Comment } from '@garaa/domain/feed/comment';
import { toUserSummary, type User } from '@garaa/domain/users/user';
import {
  collection,
  deleteDoc,
  doc,
  runTransaction,
  serverTimestamp,
  type CollectionReference,
} from 'firebase/firestore';
import type { FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';
import { getPostsReference } from './posts';

function getCommentsReference(firebase: FirebaseHandles, postId: string): CollectionReference {
  return collection(getPostsReference(firebase), postId, 'comments');
}

export function fetchCommentsPage(
  firebase: FirebaseHandles,
  postId: string,
  cursor: PageCursor | null,
): Promise<Page<Comment>> {
  const source = getCommentsReference(firebase, postId);
  return fetchPage(source, commentSchema, { orderField: 'createdAt', cursor });
}

/** Does nothing if the comment exists, so a retry makes one comment. */
export function createComment(
  firebase: FirebaseHandles,
  author: User,
  { postId, id, text }: { postId: string; id: string; text: string },
): Promise<void> {
  const reference = doc(getCommentsReference(firebase, postId), id);
  return runTransaction(firebase.firestore, async (transaction) => {
    if ((await transaction.get(reference)).exists()) return;
    transaction.set(reference, {
      authorId: author.id,
      author: toUserSummary(author),
      text,
      createdAt: serverTimestamp(),
    });
  });
}

export function deleteComment(
  firebase: FirebaseHandles,
  postId: string,
  commentId: string,
): Promise<void> {
  return deleteDoc(doc(getCommentsReference(firebase, postId), commentId));
}
