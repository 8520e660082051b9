import { foldQuery, foldText, mergeRoundedVowels } from './fold';

const MAX_NAME_KEY_LENGTH = 12;
const MAX_NAME_KEY_COUNT = 150;

/** Every folded word prefix of `name`, stored for a Firestore `array-contains` query. */
export function buildNameSearchKeys(name: string): string[] {
  const prefixes = foldText(name).flatMap((key) => {
    const letters = Array.from(mergeRoundedVowels(key)).slice(0, MAX_NAME_KEY_LENGTH);
    return letters.map((_, index) => letters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)].slice(0, MAX_NAME_KEY_COUNT);
}

/**
 * The `array-contains` value for `query`: its longest word, or null when it has none.
 * Firestore takes one such value, so filter the results with `matchesText` for the other words.
 */
export function getNameQueryKey(query: string): string | null {
  const [longestKey] = foldQuery(query).sort((left, right) => right.length - left.length);
  if (longestKey === undefined) return null;
  return Array.from(mergeRoundedVowels(longestKey)).slice(0, MAX_NAME_KEY_LENGTH).join('');
}
