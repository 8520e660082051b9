import { idSchema, timestampSchema } from '@garaa/domain/common/fields';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { hashWithSecret } from '../auth/hashWithSecret';
import { firestore } from '../core/admin';
import { queryByCompany } from './references';

export const storedInvitationSchema = z.object({ companyId: idSchema, expiresAt: timestampSchema });

/** The id is a keyed hash: a copy of the database alone does not yield a usable code. */
export function getInvitationReference(code: string): DocumentReference {
  return firestore.doc(`invitations/${hashWithSecret('invitation', code)}`);
}

/** Reads and then writes, so the caller's own writes come after it. */
export async function deleteInvitations(
  companyId: string,
  transaction: Transaction,
): Promise<void> {
  const { docs } = await transaction.get(queryByCompany('invitations', companyId));
  for (const invitation of docs) transaction.delete(invitation.ref);
}
