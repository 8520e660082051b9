import { z } from 'zod';

// Includes the direction marks that surround a number copied from the phone's contacts.
const SEPARATORS = /[\s\-–‐().\u202A-\u202E]/g;
const MOBILE_NUMBER = /^(?:\+976|00976|976)?([1-9]\d{7})$/;

/** A typed Mongolian number as `+976XXXXXXXX`; a blank field is null. */
export const phoneInputSchema = z.string().transform((text, context) => {
  const compactText = text.normalize('NFKC').replace(SEPARATORS, '');
  if (compactText === '') return null;
  const digits = MOBILE_NUMBER.exec(compactText)?.[1];
  if (digits) return `+976${digits}`;
  context.addIssue({ code: 'custom', message: 'phone_invalid' });
  return z.NEVER;
});

/** `+97699112233` as `+976 9911 2233`. */
export function formatPhone(phone: string): string {
  return `${phone.slice(0, 4)} ${phone.slice(4, 8)} ${phone.slice(8)}`;
}
