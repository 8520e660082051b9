import { firestore } from '../core/admin';
import { deleteInvitations } from './invitations';
import { findCompany, listMembers } from './membership';
import { getCompanyReference } from './references';

/** Revokes a suspended owner's codes, and passes the company to the oldest active account. */
export function replaceSuspendedOwner(companyId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const company = await findCompany(companyId, transaction);
    if (!company) return;
    const members = await listMembers(companyId, transaction);
    if (!members.find(({ id }) => id === company.ownerId)?.isSuspended) return;
    await deleteInvitations(companyId, transaction);
    const successor = members.find(({ isSuspended }) => !isSuspended);
    if (successor) transaction.update(getCompanyReference(companyId), { ownerId: successor.id });
  });
}
