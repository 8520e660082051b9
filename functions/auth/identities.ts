import { DAY_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { firestore } from '../core/admin';
import { createOnce, findDocument, findDocuments, requireDocument } from '../core/documents';
import { hashToId } from '../core/hash';

// The map from address to user id lives here and not in Firebase Authentication, where a user
// could delete their own record and so escape a suspension.
const identities = firestore.collection('signInIdentities');
const identitySchema = z.object({ userId: z.string(), email: z.string() });

/** How long an address is kept without onboarding, which rewrites the document with no expiry. */
const UNUSED_IDENTITY_RETENTION_MS = 30 * DAY_MS;

export function getIdentityReference(email: string): DocumentReference {
  return identities.doc(hashToId(email));
}

export async function findUserIdByEmail(email: string): Promise<string | null> {
  return (await findDocument(getIdentityReference(email), identitySchema))?.userId ?? null;
}

/** The user id of a verified address, assigned on its first sign-in. */
export async function assignUserId(email: string): Promise<string> {
  const reference = getIdentityReference(email);
  const expiresAt = Timestamp.fromMillis(Date.now() + UNUSED_IDENTITY_RETENTION_MS);
  await createOnce(reference, { userId: randomUUID(), email, expiresAt });
  return (await requireDocument(reference, identitySchema)).userId;
}

export async function requireVerifiedEmail(userId: string): Promise<string> {
  const [identity] = await findDocuments(
    identities.where('userId', '==', userId).limit(1),
    identitySchema,
  );
  if (!identity) throw new AppError('unauthenticated', `No verified address for userId=${userId}`);
  return identity.email;
}
