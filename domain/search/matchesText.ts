import { foldQuery, foldText, mergeRoundedVowels } from './fold';

/** Whether each word of `query` starts a word of `text`. For short lists; an empty query matches. */
export function matchesText(query: string, text: string): boolean {
  const textKeys = foldText(text).map(mergeRoundedVowels);
  return foldQuery(query)
    .map(mergeRoundedVowels)
    .every((queryKey) => textKeys.some((textKey) => textKey.startsWith(queryKey)));
}
