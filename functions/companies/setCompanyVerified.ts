import { AppError } from '@garaa/domain/common/errors';
import { setCompanyVerifiedContract } from '@garaa/domain/companies/companyInput';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { requireCompany } from './membership';
import { NOTIFYING_RATE_LIMIT, notifyMember } from './notifyMember';
import { getCompanyReference } from './references';
import { refreshVacancyCopies } from './refreshVacancyCopies';

export const setCompanyVerified = defineCallable(
  setCompanyVerifiedContract,
  { roles: ['editor'], rateLimit: NOTIFYING_RATE_LIMIT },
  async ({ companyId, name, isVerified }) => {
    const previous = await firestore.runTransaction(async (transaction) => {
      const company = await requireCompany(companyId, transaction);
      if (isVerified && company.name !== name) {
        throw new AppError('company_name_changed', `companyId=${companyId} has another name now`);
      }
      transaction.update(getCompanyReference(companyId), { isVerified });
      return company;
    });
    await refreshVacancyCopies(companyId);
    if (isVerified && !previous.isVerified) {
      await notifyMember({
        kind: 'company_verified',
        recipientId: previous.ownerId,
        company: previous,
        link: `companies/${companyId}`,
      });
    }
    return null;
  },
);
