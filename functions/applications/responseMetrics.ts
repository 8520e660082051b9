import { applicationSchema } from '@garaa/domain/applications/application';
import {
  calculateResponseMetrics,
  METRICS_SAMPLE_SIZE,
} from '@garaa/domain/applications/responseMetrics';
import { getCompanyReference } from '../companies/references';
import { storeAggregate } from '../core/counters';
import { parseDocument } from '../core/documents';
import { getApplicationCollection } from './applications';

export async function refreshResponseMetrics(companyId: string): Promise<void> {
  const { docs, readTime } = await getApplicationCollection()
    .where('companyId', '==', companyId)
    .orderBy('createdAt', 'desc')
    .limit(METRICS_SAMPLE_SIZE)
    .get();
  const applications = docs.map((snapshot) => parseDocument(snapshot, applicationSchema));
  await storeAggregate(getCompanyReference(companyId), 'responseMetrics', {
    value: calculateResponseMetrics(applications),
    readTime,
  });
}
