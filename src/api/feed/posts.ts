import { AppError } from '@garaa/domain/common/errors';
import type { FeedItem } from '@garaa/domain/feed/feedItem';
import { postSchema, type Post, type ViewedPost } from '@garaa/domain/feed/post';
import { toUserSummary, type User } from '@garaa/domain/users/user';
import {
  collection,
  deleteDoc,
  doc,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type CollectionReference,
  type Transaction,
} from 'firebase/firestore';
import { fetchDocument } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';
import { getClubsReference, getMembershipsReference } from '../network/clubs';
import { fetchLikedPostIds, toViewedPost } from './likes';

export type NewPost = Pick<Post, 'id' | 'text' | 'clubId' | 'photoKey' | 'photoAspectRatio'>;

export function getPostsReference({ firestore }: FirebaseHandles): CollectionReference {
  return collection(firestore, 'posts');
}

export async function fetchPost(firebase: FirebaseHandles, postId: string): Promise<ViewedPost> {
  const [post, likedPostIds] = await Promise.all([
    fetchDocument(doc(getPostsReference(firebase), postId), postSchema),
    fetchLikedPostIds(firebase, [postId]),
  ]);
  return toViewedPost(post, likedPostIds);
}

export async function fetchClubPostsPage(
  firebase: FirebaseHandles,
  clubId: string,
  cursor: PageCursor | null,
): Promise<Page<FeedItem>> {
  const source = query(getPostsReference(firebase), where('clubId', '==', clubId));
  const page = await fetchPage(source, postSchema, { orderField: 'createdAt', cursor });
  const likedPostIds = await fetchLikedPostIds(
    firebase,
    page.items.map(({ id }) => id),
  );
  return {
    ...page,
    items: page.items.map((post) => ({ kind: 'post', post: toViewedPost(post, likedPostIds) })),
  };
}

async function readJoinedClubName(
  firebase: FirebaseHandles,
  transaction: Transaction,
  clubId: string,
): Promise<string> {
  const [club, membership] = await Promise.all([
    transaction.get(doc(getClubsReference(firebase), clubId)),
    transaction.get(doc(getMembershipsReference(firebase), clubId)),
  ]);
  if (!club.exists() || !membership.exists()) {
    throw new AppError('club_not_joined', `The user is not a member of clubId=${clubId}`);
  }
  return club.get('name');
}

/** Does nothing if the post exists, so a retry makes one post. */
export function createPost(
  firebase: FirebaseHandles,
  author: User,
  { id, ...fields }: NewPost,
): Promise<void> {
  const reference = doc(getPostsReference(firebase), id);
  return runTransaction(firebase.firestore, async (transaction) => {
    if ((await transaction.get(reference)).exists()) return;
    const { clubId } = fields;
    const clubName = clubId && (await readJoinedClubName(firebase, transaction, clubId));
    transaction.set(reference, {
      ...fields,
      clubName,
      authorId: author.id,
      author: toUserSummary(author),
      likeCount: 0,
      commentCount: 0,
      createdAt: serverTimestamp(),
    });
  });
}

export function deletePost(firebase: FirebaseHandles, postId: string): Promise<void> {
  return deleteDoc(doc(getPostsReference(firebase), postId));
}
