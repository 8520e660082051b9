import type { Area } from '../core/area';
import { createReport } from './createReport';
import { deleteReports } from './deleteReports';
import { liftSuspension } from './liftSuspension';
import { reports, suspensions } from './references';
import { resolveReport } from './resolveReport';

export const moderationArea: Area = {
  callables: [createReport, resolveReport, liftSuspension],

  // The reports that the user sent stay in the queue; they store no reporter's name.
  async deleteUserData({ userId }) {
    await deleteReports(reports.where('content.authorId', '==', userId));
    await suspensions.doc(userId).delete();
  },
};
