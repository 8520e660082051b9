import { createHmac } from 'node:crypto';
import { signInCodeSecret } from './parameters';

/** A hex HMAC of `value`: a copy of the database is not enough to compute it or test a guess. */
export function hashWithSecret(purpose: string, value: string): string {
  return createHmac('sha256', signInCodeSecret.value()).update(`${purpose}:${value}`).digest('hex');
}
