import type { Query } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import type { Area } from '../core/area';
import { deleteDocuments, writeInBatches } from '../core/documents';
import { answerConnection } from './answerConnection';
import { blockUser } from './blockUser';
import { getCvReference } from './cvs';
import { recordProfileCvView } from './recordProfileCvView';
import { removeConnection } from './removeConnection';
import { requestConnection } from './requestConnection';
import { unblockUser } from './unblockUser';

const connections = firestore.collection('connections');

function buildBlockedByQuery(userId: string): Query {
  return firestore.collectionGroup('blocks').where('blockedId', '==', userId);
}

export const profileArea: Area = {
  callables: [
    requestConnection,
    answerConnection,
    removeConnection,
    blockUser,
    unblockUser,
    recordProfileCvView,
  ],

  listSummaryCopies: (userId) => [
    { query: connections.where('requesterId', '==', userId), field: 'requester' },
    { query: connections.where('addresseeId', '==', userId), field: 'addressee' },
    { query: buildBlockedByQuery(userId).where('hasSummary', '==', true), field: 'blocked' },
  ],

  async deleteUserData({ userId }) {
    await firestore.recursiveDelete(getCvReference(userId));
    await deleteDocuments(connections.where('memberIds', 'array-contains', userId));
    await deleteDocuments(buildBlockedByQuery(userId));
    await writeInBatches(
      firestore.collectionGroup('views').where('viewerId', '==', userId),
      (batch, view) => batch.update(view.ref, { viewerId: null }),
    );
  },
};
