import { foldQuery, foldText, mergeRoundedVowels } from './fold';
import { createStemFinder } from './stems';

/** Whether each word of `query` starts a word of `text`. For short lists; an empty query matches. */
export function matchesText(query: string, text: string): boolean {
  const textKeys = foldText(text).map(mergeRoundedVowels);
  return foldQuery(query)
    .map(mergeRoundedVowels)
    .every((queryKey) => textKeys.some((textKey) => textKey.startsWith(queryKey)));
}

/** As `matchesText`, and a word also matches with another case suffix: шатар finds Шатрын. */
export function matchesInflectedText(query: string, text: string): boolean {
  const textKeys = foldText(text).map(mergeRoundedVowels);
  return foldQuery(query)
    .map(mergeRoundedVowels)
    .every((queryKey) => {
      const findStem = createStemFinder(queryKey);
      return textKeys.some((textKey) => textKey.startsWith(queryKey) || findStem(textKey));
    });
}
