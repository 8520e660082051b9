import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { acceptInvitationContract } from '@garaa/domain/companies/invitation';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findDocument } from '../core/documents';
import { getUserReference } from '../users/users';
import { getInvitationReference, storedInvitationSchema } from './invitations';
import { assertNoCompany, assertTeamHasRoom, reloadUser, requireCompany } from './membership';
import { notifyMember } from './notifyMember';
import { getCompanyReference } from './references';

export const acceptInvitation = defineCallable(
  acceptInvitationContract,
  { roles: ['employer'], rateLimit: { maxCount: 10, windowMs: HOUR_MS } },
  async ({ code }, user) => {
    const reference = getInvitationReference(code);
    const joinedCompany = await firestore.runTransaction(async (transaction) => {
      assertNoCompany(await reloadUser(user, transaction));
      const invitation = await findDocument(reference, storedInvitationSchema, transaction);
      if (!invitation || invitation.expiresAt <= Date.now()) {
        throw new AppError('invitation_invalid', 'The code is unknown, used, revoked or expired');
      }
      const company = await requireCompany(invitation.companyId, transaction);
      assertTeamHasRoom(company);
      transaction.delete(reference);
      transaction.update(getUserReference(user.id), { companyId: company.id });
      transaction.update(getCompanyReference(company.id), { memberCount: company.memberCount + 1 });
      return company;
    });
    await notifyMember({
      kind: 'team_joined',
      recipientId: joinedCompany.ownerId,
      company: joinedCompany,
      link: 'console/team',
      actor: user,
    });
    return { companyName: joinedCompany.name };
  },
);
