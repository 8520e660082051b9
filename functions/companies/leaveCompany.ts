import { AppError } from '@garaa/domain/common/errors';
import type { Company } from '@garaa/domain/companies/company';
import { leaveCompanyContract } from '@garaa/domain/companies/team';
import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { getUserReference } from '../users/users';
import { detachMember } from './detachMember';
import { requireOwnCompany } from './membership';
import { queryByCompany } from './references';

/** An owner may leave only a company that has no other member and no open vacancy. */
async function assertOwnerCanLeave(company: Company, transaction: Transaction): Promise<void> {
  if (company.memberCount > 1) {
    throw new AppError('owner_cannot_leave', `companyId=${company.id} has other members`);
  }
  const openVacancies = await transaction.get(
    queryByCompany('vacancies', company.id).where('status', '==', 'open').limit(1),
  );
  if (!openVacancies.empty) {
    throw new AppError('company_has_open_vacancies', `companyId=${company.id} has open vacancies`);
  }
}

export const leaveCompany = defineCallable(
  leaveCompanyContract,
  { roles: ['employer'] },
  (_input, user) =>
    firestore.runTransaction(async (transaction) => {
      const company = await requireOwnCompany(user, transaction);
      if (company.ownerId === user.id) await assertOwnerCanLeave(company, transaction);
      await detachMember(company, user.id, transaction);
      transaction.update(getUserReference(user.id), { companyId: null });
      return null;
    }),
);
