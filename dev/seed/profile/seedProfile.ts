import { DAY_MS, HOUR_MS } from '@garaa/domain/common/dates';
import { companySummarySchema } from '@garaa/domain/companies/company';
import type { Connection } from '@garaa/domain/profile/connection';
import { getCvViewId } from '@garaa/domain/profile/cvView';
import { Timestamp } from 'firebase-admin/firestore';
import { getCompanyReference } from '../../../functions/companies/references';
import { firestore } from '../../../functions/core/admin';
import { requireDocument } from '../../../functions/core/documents';
import { getConnectionReference } from '../../../functions/profile/connections';
import { getCvReference } from '../../../functions/profile/cvs';
import { getBlockReference } from '../../../functions/users/users';
import { getPersonSummary, type PersonId } from '../users/people';
import { CVS } from './cvs';

type SeedConnection = [
  requesterId: PersonId,
  addresseeId: PersonId,
  status: Connection['status'],
  ageMs: number,
];

const CONNECTIONS: SeedConnection[] = [
  ['anu', 'temuulen', 'accepted', 3 * DAY_MS],
  ['nomin', 'anu', 'accepted', 8 * DAY_MS],
  ['anu', 'enkhjin', 'accepted', 15 * DAY_MS],
  ['zolboo', 'anu', 'accepted', 21 * DAY_MS],
  ['ulzii', 'anu', 'accepted', 34 * DAY_MS],
  ['anu', 'munkherdene', 'accepted', 40 * DAY_MS],
  ['khulan', 'anu', 'pending', 30 * HOUR_MS],
  ['anu', 'tsetsegmaa', 'pending', 4 * DAY_MS],
  ['temuulen', 'nomin', 'accepted', 12 * DAY_MS],
  ['bilguun', 'temuulen', 'accepted', 60 * DAY_MS],
  ['saraa', 'bilguun', 'accepted', 90 * DAY_MS],
];

const CV_VIEWS: [cvId: PersonId, companyId: string, viewerId: string, ageMs: number][] = [
  ['anu', 'tal-soft', 'bilguun', 5 * HOUR_MS],
  ['anu', 'khangai-logistics', 'khangai-logistics-owner', 100 * HOUR_MS],
  ['anu', 'ugluu-coffee', 'saraa', 5 * DAY_MS],
  ['temuulen', 'tal-soft', 'bilguun', 2 * DAY_MS],
];

function getPastTimestamp(ageMs: number): Timestamp {
  return Timestamp.fromMillis(Date.now() - ageMs);
}

export async function seedProfile(): Promise<void> {
  const batch = firestore.batch();

  for (const [userId, entries] of Object.entries(CVS)) {
    const collection = getCvReference(userId).collection('entries');
    entries.forEach((entry, index) => batch.set(collection.doc(`seed-${index}`), entry));
  }

  for (const [requesterId, addresseeId, status, ageMs] of CONNECTIONS) {
    batch.set(getConnectionReference(requesterId, addresseeId), {
      memberIds: [requesterId, addresseeId],
      requesterId,
      addresseeId,
      requester: getPersonSummary(requesterId),
      addressee: getPersonSummary(addresseeId),
      status,
      updatedAt: getPastTimestamp(ageMs),
    });
  }

  for (const [cvId, companyId, viewerId, ageMs] of CV_VIEWS) {
    const companyReference = getCompanyReference(companyId);
    const company = await requireDocument(companyReference, companySummarySchema);
    const viewedAt = getPastTimestamp(ageMs);
    const viewId = getCvViewId(companyId, viewedAt.toMillis());
    const reference = getCvReference(cvId).collection('views').doc(viewId);
    batch.set(reference, { companyId, company, viewerId, viewedAt });
  }

  batch.set(getBlockReference('anu', 'batbayar'), {
    blockedId: 'batbayar',
    blocked: getPersonSummary('batbayar'),
    hasSummary: true,
    createdAt: getPastTimestamp(9 * DAY_MS),
  });
  await batch.commit();
}
