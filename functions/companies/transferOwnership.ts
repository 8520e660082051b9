import { transferOwnershipContract } from '@garaa/domain/companies/team';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { deleteInvitations } from './invitations';
import { requireActiveMember, requireOwnership } from './membership';
import { NOTIFYING_RATE_LIMIT, notifyMember } from './notifyMember';
import { getCompanyReference } from './references';

export const transferOwnership = defineCallable(
  transferOwnershipContract,
  { roles: ['employer'], rateLimit: NOTIFYING_RATE_LIMIT },
  async ({ userId }, user) => {
    const company = await firestore.runTransaction(async (transaction) => {
      const ownedCompany = await requireOwnership(user, transaction);
      await requireActiveMember(ownedCompany.id, userId, transaction);
      // A former owner who is later removed must not return with a code of their own.
      await deleteInvitations(ownedCompany.id, transaction);
      transaction.update(getCompanyReference(ownedCompany.id), { ownerId: userId });
      return ownedCompany;
    });
    await notifyMember({
      kind: 'ownership_transferred',
      recipientId: userId,
      company,
      link: 'console/team',
    });
    return null;
  },
);
