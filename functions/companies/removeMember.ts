import { AppError } from '@garaa/domain/common/errors';
import { removeMemberContract } from '@garaa/domain/companies/team';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findUser, getUserReference } from '../users/users';
import { detachMember } from './detachMember';
import { requireOwnership } from './membership';
import { NOTIFYING_RATE_LIMIT, notifyMember } from './notifyMember';

export const removeMember = defineCallable(
  removeMemberContract,
  { roles: ['employer'], rateLimit: NOTIFYING_RATE_LIMIT },
  async ({ userId }, user) => {
    const company = await firestore.runTransaction(async (transaction) => {
      const ownedCompany = await requireOwnership(user, transaction);
      if (userId === user.id) {
        throw new AppError('owner_cannot_leave', `userId=${userId} owns the company`);
      }
      if ((await findUser(userId, transaction))?.companyId !== ownedCompany.id) {
        throw new AppError('member_unavailable', `userId=${userId} is not a member`);
      }
      await detachMember(ownedCompany, userId, transaction);
      transaction.update(getUserReference(userId), { companyId: null });
      return ownedCompany;
    });
    await notifyMember({ kind: 'team_removed', recipientId: userId, company, link: 'console' });
    return null;
  },
);
