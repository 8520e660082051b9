import { applicationSchema } from '@garaa/domain/applications/application';
import {
  calculateResponseMetrics,
  METRICS_SAMPLE_SIZE,
} from '@garaa/domain/applications/responseMetrics';
import { Timestamp } from 'firebase-admin/firestore';
import { getCompanyReference } from '../companies/references';
import { firestore } from '../core/admin';
import { parseDocument } from '../core/documents';
import { getApplicationCollection } from './applications';

/** Stores the metrics unless ones from a later read are stored, so that concurrent runs agree. */
export async function refreshResponseMetrics(companyId: string): Promise<void> {
  const { docs, readTime } = await getApplicationCollection()
    .where('companyId', '==', companyId)
    .orderBy('createdAt', 'desc')
    .limit(METRICS_SAMPLE_SIZE)
    .get();
  const applications = docs.map((snapshot) => parseDocument(snapshot, applicationSchema));
  await firestore.runTransaction(async (transaction) => {
    const company = await transaction.get(getCompanyReference(companyId));
    const storedReadTime: unknown = company.get('responseMetricsReadAt');
    const isStale = storedReadTime instanceof Timestamp && storedReadTime >= readTime;
    if (!company.exists || isStale) return;
    transaction.update(company.ref, {
      responseMetrics: calculateResponseMetrics(applications),
      responseMetricsReadAt: readTime,
    });
  });
}
