import { deleteClubContract } from '@garaa/domain/network/club';
import { defineCallable } from '../core/callable';
import { deleteDocuments } from '../core/documents';
import { posts } from '../feed/references';
import { buildMembershipsQuery, clubs } from './references';

export const deleteClub = defineCallable(
  deleteClubContract,
  { roles: ['editor'] },
  async ({ clubId }) => {
    // Without the club document, the rules refuse new members and posts.
    await clubs.doc(clubId).delete();
    await deleteDocuments(buildMembershipsQuery(clubId));
    await deleteDocuments(posts.where('clubId', '==', clubId));
    return null;
  },
);
