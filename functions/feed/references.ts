import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';

export const posts = firestore.collection('posts');

export function getCommentsReference(postId: string): CollectionReference {
  return posts.doc(postId).collection('comments');
}

export function buildLikesQuery(postId: string): Query {
  return firestore.collectionGroup('postLikes').where('postId', '==', postId);
}
