import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { idSchema, normalizeText } from '../common/fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .overwrite((text) => normalizeText(text).toLowerCase())
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine((email) => z.regexes.email.test(email), 'email_invalid');

/** Keeps the digits of a typed or pasted code: `123 456` is `123456`. */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .max(100)
  .overwrite(extractCodeDigits)
  .refine((code) => code.length === SIGN_IN_CODE_LENGTH, 'code_malformed');

export const requestSignInCodeContract = {
  name: 'requestSignInCode',
  input: z.object({ email: emailSchema }),
  output: z.null(),
} satisfies CallableContract;

export const verifySignInCodeContract = {
  name: 'verifySignInCode',
  input: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    /** The same in each retry, so that a code whose reply was lost is accepted again. */
    requestId: idSchema.nullable().default(null),
  }),
  output: z.object({ token: z.string() }),
} satisfies CallableContract;
