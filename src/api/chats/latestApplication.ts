import {
  applicationSchema,
  MAX_ATTEMPT_COUNT,
  type Application,
} from '@garaa/domain/applications/application';
import { collection, limit, query, where } from 'firebase/firestore';
import { parseDocument } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import { watchSnapshots, type Watch } from '../core/watch';

export interface ApplicationSubject {
  companyId: string;
  vacancyId: string;
  userId: string;
}

export type ApplicationStatus = Pick<Application, 'id' | 'stage'>;

/** The latest attempt. The filters satisfy the applicant's and the company's rule. */
export function watchLatestApplication(
  { firestore }: FirebaseHandles,
  { companyId, vacancyId, userId }: ApplicationSubject,
): Watch<ApplicationStatus | null> {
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
    return latest ? { id: latest.id, stage: parseDocument(latest, applicationSchema).stage } : null;
  });
}
