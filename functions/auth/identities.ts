import { DAY_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { firestore } from '../core/admin';
import { findDocument, findDocuments } from '../core/documents';
import { hashToId } from '../core/hash';
import { hashWithSecret } from './hashWithSecret';

// The map from address to user id lives here and not in Firebase Authentication, where a user
// could delete their own record and so escape a suspension.
const identities = firestore.collection('signInIdentities');
const identitySchema = z.object({ userId: z.string(), email: z.string() });

/** How long an address is kept without onboarding, which rewrites the document with no expiry. */
const UNUSED_IDENTITY_RETENTION_MS = 30 * DAY_MS;

export function getIdentityReference(email: string): DocumentReference {
  return identities.doc(hashToId(email));
}

/** Outlives a suspended account's deletion, so its id is a keyed hash that discloses no address. */
export function getSuspendedAddressReference(email: string): DocumentReference {
  return firestore.doc(`suspendedAddresses/${hashWithSecret('suspendedAddress', email)}`);
}

export async function findUserIdByEmail(email: string): Promise<string | null> {
  return (await findDocument(getIdentityReference(email), identitySchema))?.userId ?? null;
}

/** The user id of a verified address, assigned on its first sign-in. */
export function assignUserId(email: string): Promise<string> {
  const reference = getIdentityReference(email);
  return firestore.runTransaction(async (transaction) => {
    const identity = await findDocument(reference, identitySchema, transaction);
    if (identity) return identity.userId;
    if ((await transaction.get(getSuspendedAddressReference(email))).exists) {
      throw new AppError('suspended', 'The address belonged to a suspended account');
    }
    const userId = randomUUID();
    const expiresAt = Timestamp.fromMillis(Date.now() + UNUSED_IDENTITY_RETENTION_MS);
    transaction.create(reference, { userId, email, expiresAt });
    return userId;
  });
}

export async function requireVerifiedEmail(userId: string): Promise<string> {
  const [identity] = await findDocuments(
    identities.where('userId', '==', userId).limit(1),
    identitySchema,
  );
  if (!identity) throw new AppError('unauthenticated', `No verified address for userId=${userId}`);
  return identity.email;
}
