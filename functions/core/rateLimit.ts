import { AppError, type ErrorCode } from '@garaa/domain/common/errors';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { firestore } from './admin';
import { hashToId } from './hash';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
  /** Defaults to `rate_limited`. */
  errorCode?: ErrorCode;
}

/** Counts one use of `key` in the current fixed window, and throws once it is over the limit. */
export async function enforceRateLimit(
  key: string,
  { maxCount, windowMs, errorCode = 'rate_limited' }: RateLimit,
): Promise<void> {
  const windowIndex = Math.floor(Date.now() / windowMs);
  const reference = firestore.doc(`rateLimits/${hashToId(`${key}:${windowIndex}`)}`);
  // The read follows the increment, so concurrent callers cannot all pass; no lock is needed.
  await reference.set(
    {
      count: FieldValue.increment(1),
      expiresAt: Timestamp.fromMillis((windowIndex + 1) * windowMs),
    },
    { merge: true },
  );
  const count = Number((await reference.get()).get('count'));
  if (count > maxCount) {
    throw new AppError(errorCode, `Rate limit exceeded: maxCount=${maxCount} windowMs=${windowMs}`);
  }
}
