import { z } from 'zod';

/** A document id that is safe to use as one path segment. */
export const idSchema = z.string().regex(/^[\w-]{1,200}$/);

const firestoreTimestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1000 + Math.floor(nanoseconds / 1e6));

/** Epoch milliseconds, parsed from a number or from the Timestamp of either Firestore SDK. */
export const timestampSchema = z.union([z.number(), firestoreTimestampSchema]);

/** A calendar day in Ulaanbaatar, as `yyyy-MM-dd`. */
export const daySchema = z.iso.date();

const ZERO_WIDTH_SPACES = /[\u200B\uFEFF]/g;

/** Composes Unicode, unifies line breaks, and drops zero-width spaces and outer whitespace. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(ZERO_WIDTH_SPACES, '').replace(/\r\n?/g, '\n').trim();
}

/** Multi-line text. Lengths are UTF-16 units, as in the security rules. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).min(minLength).max(maxLength);
}

/** Single-line text: each run of whitespace becomes one space. */
export function createLineSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeText(text).replace(/\s+/g, ' '))
    .min(minLength)
    .max(maxLength);
}
