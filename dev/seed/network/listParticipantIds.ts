import { PEOPLE } from '../users/people';

// The main student's likes and clubs are named one by one, and the new accounts have none.
const EXCLUDED_IDS = ['anu', 'maral', 'ganbat'];

/** `namedIds`, padded with other seeded people. Each counted like or member needs a document. */
export function listParticipantIds(namedIds: readonly string[], totalCount: number): string[] {
  const otherIds = Object.keys(PEOPLE).filter((id) => !EXCLUDED_IDS.includes(id));
  return [...new Set([...namedIds, ...otherIds])].slice(0, totalCount);
}
