import type { Area } from '../core/area';
import { deleteDocuments } from '../core/documents';
import { createReport } from './createReport';
import { liftSuspension } from './liftSuspension';
import { reports, suspensions } from './references';
import { resolveReport } from './resolveReport';

export const moderationArea: Area = {
  callables: [createReport, resolveReport, liftSuspension],

  // The reports that the user sent stay in the queue; they store no reporter's name.
  async deleteUserData({ userId }) {
    await deleteDocuments(reports.where('content.authorId', '==', userId));
    await suspensions.doc(userId).delete();
  },
};
