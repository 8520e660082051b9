import { z } from 'zod';
import { extractCodeDigits } from '../auth/signIn';
import type { CallableContract } from '../common/callable';

/** Digits only, since they are the same on a Cyrillic and a Latin keyboard. */
export const INVITATION_CODE_LENGTH = 12;
export const INVITATION_LIFETIME_DAYS = 3;

const MAX_PASTED_LENGTH = 1000;
const FORMATTED_CODE = /\b\d{4}-\d{4}-\d{4}\b/;

/** `123456789012` as `1234-5678-9012`. */
export function formatInvitationCode(code: string): string {
  return code.replace(/(\d{4})(?=\d)/g, '$1-');
}

/** The digits of a typed code, or of the code within a pasted invitation message. */
function extractInvitationCode(text: string): string {
  return extractCodeDigits(FORMATTED_CODE.exec(text)?.[0] ?? text);
}

export const invitationCodeSchema = z
  .string()
  .max(MAX_PASTED_LENGTH, { abort: true })
  .overwrite(extractInvitationCode)
  .refine((code) => code.length === INVITATION_CODE_LENGTH, 'invitation_malformed');

const invitationSchema = z.object({ code: z.string(), expiresAt: z.number() });
export type Invitation = z.infer<typeof invitationSchema>;

export const createInvitationContract = {
  name: 'createInvitation',
  input: z.null(),
  output: invitationSchema,
} satisfies CallableContract;

export const revokeInvitationsContract = {
  name: 'revokeInvitations',
  input: z.null(),
  output: z.null(),
} satisfies CallableContract;

export const acceptInvitationContract = {
  name: 'acceptInvitation',
  input: z.object({ code: invitationCodeSchema }),
  output: z.object({ companyName: z.string() }),
} satisfies CallableContract;
