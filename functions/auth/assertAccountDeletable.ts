import { AppError } from '@garaa/domain/common/errors';
import type { User } from '@garaa/domain/users/user';
import { requireCompany } from '../companies/membership';
import { queryByCompany } from '../companies/references';

/** A company's owner must first transfer it or close its vacancies. */
export async function assertAccountDeletable({ id, companyId }: User): Promise<void> {
  if (!companyId) return;
  const company = await requireCompany(companyId);
  if (company.ownerId !== id) return;
  const openVacancies = await queryByCompany('vacancies', companyId)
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
