import type { Application } from '@garaa/domain/applications/application';
import type { Stage } from '@garaa/domain/applications/stages';
import { FieldValue } from 'firebase-admin/firestore';
import { getCompanyReference } from '../companies/references';
import { storeCount } from '../core/counters';
import { getApplicationCollection } from './applications';

export async function refreshApplicantCounts(
  { companyId, vacancyId }: Pick<Application, 'companyId' | 'vacancyId'>,
  stages: readonly Stage[],
): Promise<void> {
  const reference = getCompanyReference(companyId).collection('applicantCounts').doc(vacancyId);
  await reference.set({ updatedAt: FieldValue.serverTimestamp() }, { merge: true });
  const applications = getApplicationCollection().where('vacancyId', '==', vacancyId);
  // In sequence, since the transactions would contend for the one document.
  for (const stage of stages) {
    await storeCount(reference, stage, applications.where('stage', '==', stage));
  }
}
