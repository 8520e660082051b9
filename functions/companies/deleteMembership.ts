import { firestore } from '../core/admin';
import type { DeletedAccount } from '../core/area';
import { detachMember } from './detachMember';
import { findCompany } from './membership';
import { refreshVacancyCopies } from './refreshVacancyCopies';

/** Passes a deleted account's ownership and contacts on, or leaves its company without a member. */
export async function deleteMembership({ userId, companyId }: DeletedAccount): Promise<void> {
  if (!companyId) return;
  await firestore.runTransaction(async (transaction) => {
    const company = await findCompany(companyId, transaction);
    if (company) await detachMember(company, userId, transaction);
  });
  await refreshVacancyCopies(companyId);
}
