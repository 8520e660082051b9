/**
 * `namedIds`, padded to `totalCount` with ids that have no account. Each counted like or
 * membership needs a document, or the first recount would lower the count.
 */
export function listParticipantIds(namedIds: readonly string[], totalCount: number): string[] {
  return Array.from(
    { length: totalCount },
    (_, index) => namedIds[index] ?? `participant-${index}`,
  );
}
