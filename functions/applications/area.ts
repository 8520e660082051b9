import { applicationSchema } from '@garaa/domain/applications/application';
import type { Query } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import type { Area } from '../core/area';
import { forEachPage, parseDocument } from '../core/documents';
import { refreshApplicantCounts } from './applicantCounts';
import { getApplicationCollection, getCoverNoteReference } from './applications';
import { changeStage } from './changeStage';
import { closeVacancy } from './closeVacancy';
import { openApplication } from './openApplication';
import { withdrawApplication } from './withdrawApplication';

function buildUserQuery(userId: string): Query {
  return getApplicationCollection().where('userId', '==', userId);
}

export const applicationsArea: Area = {
  callables: [openApplication, changeStage, withdrawApplication, closeVacancy],
  listSummaryCopies: (userId) => [{ query: buildUserQuery(userId), field: 'applicant' }],
  deleteUserData: ({ userId }) =>
    forEachPage(buildUserQuery(userId), async (snapshots) => {
      for (const snapshot of snapshots) {
        const application = parseDocument(snapshot, applicationSchema);
        const coverNoteReference = getCoverNoteReference(application.id);
        await firestore.batch().delete(snapshot.ref).delete(coverNoteReference).commit();
        await refreshApplicantCounts(application, [application.stage]);
      }
    }),
};
