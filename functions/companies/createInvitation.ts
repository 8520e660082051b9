import { DAY_MS } from '@garaa/domain/common/dates';
import {
  createInvitationContract,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_DAYS,
} from '@garaa/domain/companies/invitation';
import { Timestamp } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { getInvitationReference } from './invitations';
import { assertTeamHasRoom, requireOwnership } from './membership';

export const createInvitation = defineCallable(
  createInvitationContract,
  { roles: ['employer'], rateLimit: { maxCount: 30, windowMs: DAY_MS } },
  (_input, user) =>
    firestore.runTransaction(async (transaction) => {
      const company = await requireOwnership(user, transaction);
      assertTeamHasRoom(company);
      const code = Array.from({ length: INVITATION_CODE_LENGTH }, () => randomInt(10)).join('');
      const expiresAt = Date.now() + INVITATION_LIFETIME_DAYS * DAY_MS;
      transaction.create(getInvitationReference(code), {
        companyId: company.id,
        expiresAt: Timestamp.fromMillis(expiresAt),
      });
      return { code, expiresAt };
    }),
);
