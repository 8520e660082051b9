/**
 * Whether at most `maxEditCount` substitutions, insertions, deletions or transpositions turn
 * `query` into `word` or, with `isPrefix`, into a prefix of it.
 */
export function isWithinEdits(
  query: string,
  word: string,
  maxEditCount: number,
  isPrefix: boolean,
): boolean {
  if (maxEditCount === 0) return isPrefix ? word.startsWith(query) : word === query;
  if (!isPrefix && Math.abs(query.length - word.length) > maxEditCount) return false;

  let index = 0;
  while (index < query.length && query[index] === word[index]) index += 1;
  if (index === query.length) return true;

  const agreesAfter = (queryOffset: number, wordOffset: number): boolean =>
    isWithinEdits(
      query.slice(index + queryOffset),
      word.slice(index + wordOffset),
      maxEditCount - 1,
      isPrefix,
    );
  const isTransposed = query[index] === word[index + 1] && query[index + 1] === word[index];
  return (
    agreesAfter(1, 1) ||
    agreesAfter(1, 0) ||
    agreesAfter(0, 1) ||
    (isTransposed && agreesAfter(2, 2))
  );
}
