import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@garaa/domain/auth/signIn';
import { HOUR_MS, MINUTE_MS } from '@garaa/domain/common/dates';
import { AppError, type ErrorCode } from '@garaa/domain/common/errors';
import { timestampSchema } from '@garaa/domain/common/fields';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomInt, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { firestore } from '../core/admin';
import { findDocument } from '../core/documents';
import { hashToId } from '../core/hash';
import { enforceRateLimit } from '../core/rateLimit';
import { hashWithSecret } from './hashWithSecret';
import { sendCodeMail, type CodePurpose } from './sendCodeMail';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILURES_PER_HOUR = 10;
const ADDRESS_RATE_LIMIT = { maxCount: 6, windowMs: HOUR_MS };

const emailCodeSchema = z.object({
  codeHash: z.string(),
  codeExpiresAt: timestampSchema,
  attemptCount: z.number(),
  /** The times of recent wrong attempts, kept across codes. */
  failureTimes: z.array(z.number()).default([]),
  /** The request that used the code. Only its retries are accepted. */
  usedByRequestId: z.string().nullable().default(null),
});

function getCodeReference(email: string): DocumentReference {
  return firestore.doc(`emailCodes/${hashToId(email)}`);
}

function hashCode(purpose: CodePurpose, email: string, code: string): string {
  return hashWithSecret(purpose, `${email}:${code}`);
}

/** Mails a new code to `email`; it replaces the previous one. */
export async function issueEmailCode(purpose: CodePurpose, email: string): Promise<void> {
  await enforceRateLimit(`emailCode:${email}`, ADDRESS_RATE_LIMIT);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeExpiresAtMs = Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await getCodeReference(email).set(
    {
      codeHash: hashCode(purpose, email, code),
      codeExpiresAt: Timestamp.fromMillis(codeExpiresAtMs),
      attemptCount: 0,
      usedByRequestId: null,
      expiresAt: Timestamp.fromMillis(codeExpiresAtMs + HOUR_MS),
    },
    { merge: true },
  );
  await sendCodeMail(purpose, email, code);
}

/**
 * Uses up the code if it is right; otherwise records the failure and throws its cause. With a
 * `requestId`, that request can be repeated until the code expires.
 */
export async function consumeEmailCode(
  purpose: CodePurpose,
  email: string,
  code: string,
  requestId: string | null = null,
): Promise<void> {
  const reference = getCodeReference(email);
  // The refusal is returned and not thrown, because throwing would roll the attempt count back.
  const refusal = await firestore.runTransaction<ErrorCode | null>(async (transaction) => {
    const stored = await findDocument(reference, emailCodeSchema, transaction);
    if (!stored) return 'code_expired';
    if (stored.usedByRequestId !== null && stored.usedByRequestId !== requestId)
      return 'code_expired';
    const nowMs = Date.now();
    const failureTimes = stored.failureTimes.filter((timeMs) => timeMs > nowMs - HOUR_MS);
    if (failureTimes.length >= MAX_FAILURES_PER_HOUR) return 'sign_in_locked';
    if (stored.codeExpiresAt <= nowMs || stored.attemptCount >= MAX_ATTEMPTS_PER_CODE)
      return 'code_expired';
    if (
      timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(hashCode(purpose, email, code)))
    ) {
      if (requestId === null) transaction.delete(reference);
      else transaction.update(reference, { usedByRequestId: requestId, failureTimes: [] });
      return null;
    }
    transaction.update(reference, {
      attemptCount: stored.attemptCount + 1,
      failureTimes: [...failureTimes, nowMs],
    });
    return 'code_incorrect';
  });
  if (refusal) throw new AppError(refusal, `Code refused: purpose=${purpose} cause=${refusal}`);
}
