import { getStageHistory } from '@garaa/domain/applications/application';
import { requireApplication } from '../../functions/applications/applications';
import { firestore } from '../../functions/core/admin';

/** The stages of an application's timeline, in order. */
export async function readStages(applicationId: string) {
  return getStageHistory(await requireApplication(applicationId)).map(({ stage }) => stage);
}

export async function readNotificationKinds(userId: string) {
  const { docs } = await firestore.collection(`users/${userId}/notifications`).get();
  return docs.map((snapshot) => snapshot.get('kind')).sort();
}

export async function countCvViews(userId: string) {
  return (await firestore.collection(`cvs/${userId}/views`).get()).size;
}

export async function readApplicantCounts({ companyId, id }: { companyId: string; id: string }) {
  return (await firestore.doc(`companies/${companyId}/applicantCounts/${id}`).get()).data();
}
