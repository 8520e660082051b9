import { companySchema } from '@garaa/domain/companies/company';
import { firestore } from '../core/admin';
import type { DeletedAccount } from '../core/area';
import { findDocument } from '../core/documents';
import { detachMember } from './detachMember';
import { getCompanyReference } from './references';
import { refreshVacancyCopies } from './refreshVacancyCopies';

/** Passes a deleted account's ownership and contacts on, or leaves its company without a member. */
export async function deleteMembership({ userId, companyId }: DeletedAccount): Promise<void> {
  if (!companyId) return;
  await firestore.runTransaction(async (transaction) => {
    const company = await findDocument(getCompanyReference(companyId), companySchema, transaction);
    if (company) await detachMember(company, userId, transaction);
  });
  await refreshVacancyCopies(companyId);
}
