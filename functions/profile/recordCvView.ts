import { companySummarySchema } from '@garaa/domain/companies/company';
import { getCvViewId } from '@garaa/domain/profile/cvView';
import { Timestamp } from 'firebase-admin/firestore';
import { getCompanyReference } from '../companies/references';
import { createOnce, requireDocument } from '../core/documents';
import { pushService } from '../notifications/pushService';
import { getCvReference } from './cvs';

interface NewCvView {
  /** The id of the CV's owner. */
  cvId: string;
  companyId: string;
  viewerId: string;
  shouldNotify: boolean;
}

/** Records the company's first view of the CV in an Ulaanbaatar day. Checks no access. */
export async function recordCvView({
  cvId,
  companyId,
  viewerId,
  shouldNotify,
}: NewCvView): Promise<void> {
  const company = await requireDocument(getCompanyReference(companyId), companySummarySchema);
  const viewedAt = Timestamp.now();
  const reference = getCvReference(cvId)
    .collection('views')
    .doc(getCvViewId(companyId, viewedAt.toMillis()));
  const isFirstView = await createOnce(reference, { companyId, company, viewerId, viewedAt });
  if (!isFirstView || !shouldNotify) return;
  await pushService.send({
    id: `cv_viewed_${reference.id}`,
    recipientId: cvId,
    kind: 'cv_viewed',
    actorId: null,
    actorName: company.name,
    subject: '',
    link: 'cv/views',
  });
}
