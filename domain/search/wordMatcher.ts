import { z } from 'zod';
import { isWithinEdits } from './editDistance';
import { mergeRoundedVowels } from './fold';
import { createStemFinder } from './stems';

/**
 * From strictest to loosest: a word prefix or another case of the word; also a whole word with
 * one typo; also a word prefix with one typo; also a long word two edits away, as one typo inside
 * a long vowel or a digraph leaves it. Each level includes the levels before it.
 */
export const matchLevelSchema = z.enum(['exact', 'typo', 'prefixTypo', 'twoEdits']);
export type MatchLevel = z.infer<typeof matchLevelSchema>;
export const MATCH_LEVELS = matchLevelSchema.options;

/** A folded word, with the form in which its rounded vowels are merged. */
export interface Term {
  key: string;
  mergedKey: string;
}

type TermMatcher = (term: Term) => boolean;

export function createTerm(key: string): Term {
  return { key, mergedKey: mergeRoundedVowels(key) };
}

/** An exact match shares this many first letters of its merged key with the query word. */
export const EXACT_START_LENGTH = 2;

const MIN_TYPO_WORD_LENGTH = 3;
const MIN_TYPO_PREFIX_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 6;

/** The letter that a Latin digraph becomes once its second character is typed. */
const DIGRAPH_COMPLETIONS: Record<string, string> = { c: 'č', s: 'š', t: 'c', k: 'h', u: 'v' };

/** ө stands for either vowel, but `o` against `u` is another word: хоол, хууль. */
function haveCompatibleVowels(left: string, right: string, length: number): boolean {
  for (let index = 0; index < length; index += 1) {
    const pair = left.charAt(index) + right.charAt(index);
    if (pair === 'ou' || pair === 'uo') return false;
  }
  return true;
}

function createExactMatcher({ key, mergedKey }: Term): TermMatcher {
  const findSharedStem = createStemFinder(mergedKey);
  const commonStart = mergedKey.slice(0, EXACT_START_LENGTH);
  return (term) => {
    if (!term.mergedKey.startsWith(commonStart)) return false;
    const sharedStart = term.mergedKey.startsWith(mergedKey)
      ? mergedKey
      : findSharedStem(term.mergedKey);
    return sharedStart !== undefined && haveCompatibleVowels(key, term.key, sharedStart.length);
  };
}

function createTypoMatcher({ mergedKey }: Term, isPrefix: boolean): TermMatcher {
  const completion = DIGRAPH_COMPLETIONS[mergedKey.slice(-1)];
  const completedKey = completion ? mergedKey.slice(0, -1) + completion : mergedKey;
  // A typo in a short word or a number is as likely to be another word.
  const minLength = isPrefix ? MIN_TYPO_PREFIX_LENGTH : MIN_TYPO_WORD_LENGTH;
  const allowsTypo = mergedKey.length >= minLength && !/\d/.test(mergedKey);
  // One edit leaves one of these intact, which rules out most terms without a comparison.
  const middleIndex = Math.floor(mergedKey.length / 2);
  const head = mergedKey.slice(0, middleIndex);
  const tail = mergedKey.slice(middleIndex + 1);
  return ({ mergedKey: word }) => {
    if (!word.startsWith(head) && !word.includes(tail)) return false;
    if (word.startsWith(completedKey) || word.startsWith(mergedKey)) return true;
    return allowsTypo && isWithinEdits(mergedKey, word, 1, isPrefix);
  };
}

function createTwoEditMatcher({ mergedKey }: Term): TermMatcher {
  if (mergedKey.length < MIN_TWO_EDIT_LENGTH || /\d/.test(mergedKey)) return () => false;
  // Both edits come from one typo, so one end of the word is intact.
  const head = mergedKey.slice(0, 2);
  const tail = mergedKey.slice(-3);
  return ({ mergedKey: word }) =>
    (word.startsWith(head) || word.endsWith(tail)) && isWithinEdits(mergedKey, word, 2, false);
}

/** A predicate for the terms that the folded query word `queryKey` matches at `level`. */
export function createWordMatcher(queryKey: string, level: MatchLevel): TermMatcher {
  const queryTerm = createTerm(queryKey);
  const matchesExactly = createExactMatcher(queryTerm);
  if (level === 'exact') return matchesExactly;
  const matchesWithTypo = createTypoMatcher(queryTerm, level !== 'typo');
  if (level !== 'twoEdits') return (term) => matchesWithTypo(term) || matchesExactly(term);
  const matchesWithTwoEdits = createTwoEditMatcher(queryTerm);
  return (term) => matchesWithTypo(term) || matchesExactly(term) || matchesWithTwoEdits(term);
}
