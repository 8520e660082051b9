import { revokeInvitationsContract } from '@garaa/domain/companies/invitation';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { deleteInvitations } from './invitations';
import { requireOwnership } from './membership';

export const revokeInvitations = defineCallable(
  revokeInvitationsContract,
  { roles: ['employer'] },
  (_input, user) =>
    firestore.runTransaction(async (transaction) => {
      const company = await requireOwnership(user, transaction);
      await deleteInvitations(company.id, transaction);
      return null;
    }),
);
