import { AppError } from '@garaa/domain/common/errors';
import { MAX_CLUB_COUNT, saveClubContract } from '@garaa/domain/network/club';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { writeInBatches } from '../core/documents';
import { posts } from '../feed/references';
import { clubs } from './references';

export const saveClub = defineCallable(
  saveClubContract,
  { roles: ['editor'] },
  async ({ clubId, ...fields }) => {
    const reference = clubs.doc(clubId);
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists) {
        transaction.update(reference, fields);
        return;
      }
      const { count } = (await transaction.get(clubs.count())).data();
      if (count >= MAX_CLUB_COUNT) {
        throw new AppError('club_limit_reached', `Club count=${count} max=${MAX_CLUB_COUNT}`);
      }
      transaction.create(reference, { ...fields, memberCount: 0 });
    });

    // Compared post by post, so that saving again completes an interrupted rename.
    await writeInBatches(posts.where('clubId', '==', clubId), (batch, post) => {
      if (post.get('clubName') !== fields.name) batch.update(post.ref, { clubName: fields.name });
    });
    return null;
  },
);
