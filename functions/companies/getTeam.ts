import { getTeamContract, memberSchema } from '@garaa/domain/companies/team';
import { defineCallable } from '../core/callable';
import { findDocuments } from '../core/documents';
import { requireCompanyMember } from '../users/users';
import { storedInvitationSchema } from './invitations';
import { listMembers, requireCompany } from './membership';
import { queryByCompany } from './references';

/** A callable, because the rules hide a colleague whose profile is private. */
export const getTeam = defineCallable(
  getTeamContract,
  { roles: ['employer'] },
  async ({ companyId }, user) => {
    requireCompanyMember(user, companyId);
    const [{ ownerId }, members, invitations] = await Promise.all([
      requireCompany(companyId),
      listMembers(companyId),
      findDocuments(queryByCompany('invitations', companyId), storedInvitationSchema),
    ]);
    return {
      ownerId,
      members: [
        ...members.filter(({ id }) => id === ownerId),
        ...members.filter(({ id }) => id !== ownerId),
      ].map((member) => memberSchema.parse(member)),
      pendingInvitationCount: invitations.filter(({ expiresAt }) => expiresAt > Date.now()).length,
    };
  },
);
