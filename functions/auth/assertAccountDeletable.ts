import { AppError } from '@garaa/domain/common/errors';
import { companySchema } from '@garaa/domain/companies/company';
import type { User } from '@garaa/domain/users/user';
import { firestore } from '../core/admin';
import { requireDocument } from '../core/documents';

/** A company's owner must first transfer it or close its vacancies. */
export async function assertAccountDeletable({ id, companyId }: User): Promise<void> {
  if (!companyId) return;
  const company = await requireDocument(firestore.doc(`companies/${companyId}`), companySchema);
  if (company.ownerId !== id) return;
  const openVacancies = await firestore
    .collection('vacancies')
    .where('companyId', '==', companyId)
    .where('status', '==', 'open')
    .limit(1)
    .get();
  if (!openVacancies.empty) {
    throw new AppError(
      'company_ownership_held',
      `userId=${id} owns companyId=${companyId}, which has open vacancies`,
    );
  }
}
