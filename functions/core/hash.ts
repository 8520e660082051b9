import { createHash } from 'node:crypto';

/** A fixed-length document id for a value that must not appear in a path, such as an address. */
export function hashToId(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}
