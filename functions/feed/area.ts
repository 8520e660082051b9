import type { Query } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import type { Area } from '../core/area';
import { deleteDocuments } from '../core/documents';
import { posts } from './references';

function listAuthoredQueries(userId: string): Query[] {
  return [posts, firestore.collectionGroup('comments')].map((source) =>
    source.where('authorId', '==', userId),
  );
}

export const feedArea: Area = {
  callables: [],

  listSummaryCopies: (userId) =>
    listAuthoredQueries(userId).map((query) => ({ query, field: 'author' })),

  async deleteUserData({ userId }) {
    for (const query of listAuthoredQueries(userId)) await deleteDocuments(query);
  },
};
