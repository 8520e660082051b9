import { applicationSchema, MAX_ATTEMPT_COUNT } from '@garaa/domain/applications/application';
import type { Stage } from '@garaa/domain/applications/stages';
import { collection, limit, query, where } from 'firebase/firestore';
import { parseDocument } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import { watchSnapshots, type Watch } from '../core/watch';

export interface ApplicationSubject {
  companyId: string;
  vacancyId: string;
  userId: string;
}

/** The stage of the latest attempt. The filters satisfy the applicant's and the company's rule. */
export function watchApplicationStage(
  { firestore }: FirebaseHandles,
  { companyId, vacancyId, userId }: ApplicationSubject,
): Watch<Stage | null> {
  const attempts = query(
    collection(firestore, 'applications'),
    where('companyId', '==', companyId),
    where('userId', '==', userId),
    where('vacancyId', '==', vacancyId),
    limit(MAX_ATTEMPT_COUNT),
  );
  // Results are ordered by id, which ends in the attempt number.
  return watchSnapshots(attempts, ({ docs }) => {
    const latest = docs.at(-1);
    return latest ? parseDocument(latest, applicationSchema).stage : null;
  });
}
