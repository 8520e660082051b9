import { z } from 'zod';
import { mergeRoundedVowels } from './fold';

/**
 * From strictest to loosest: a word prefix or another case of the word; also a whole word with
 * one typo; also a word prefix with one typo. Each level includes the levels before it.
 */
export const matchLevelSchema = z.enum(['exact', 'typo', 'prefixTypo']);
export type MatchLevel = z.infer<typeof matchLevelSchema>;
export const MATCH_LEVELS = matchLevelSchema.options;

/** A folded word, with the form in which its rounded vowels are merged. */
export interface Term {
  key: string;
  mergedKey: string;
}

export function createTerm(key: string): Term {
  return { key, mergedKey: mergeRoundedVowels(key) };
}

const MIN_STEM_LENGTH = 3;
const MIN_TYPO_WORD_LENGTH = 3;
const MIN_TYPO_PREFIX_LENGTH = 4;

// Folded endings: genitive, accusative, dative, ablative, instrumental, comitative and plural.
const SUFFIXES = 'in i ni n gin ig d t ad ed ud id nd as es us ar er ur tai tei tui'.split(' ');

// Suffixes drop a final or unstable vowel: байгууллага → байгууллагын, төсөл → төслийн.
const FINAL_VOWEL = /^(.{5,})[aeiu]$/;
const UNSTABLE_VOWEL = /([aeiu][^aeiu]+)[aeiu]([^aeiu])$/;

/** The letter that a Latin digraph becomes once its second character is typed. */
const DIGRAPH_COMPLETIONS: Record<string, string> = { c: 'č', s: 'š', t: 'c', k: 'h', u: 'v' };

function listStems(mergedKey: string): string[] {
  const stems = SUFFIXES.filter((suffix) => mergedKey.endsWith(suffix))
    .map((suffix) => mergedKey.slice(0, -suffix.length))
    .filter((stem) => stem.length >= MIN_STEM_LENGTH);
  return [
    mergedKey,
    mergedKey.replace(FINAL_VOWEL, '$1'),
    mergedKey.replace(UNSTABLE_VOWEL, '$1$2'),
    ...stems,
  ];
}

/** ө stands for either vowel, but `o` against `u` is another word: хоол, хууль. */
function haveCompatibleVowels(left: string, right: string, length: number): boolean {
  for (let index = 0; index < length; index += 1) {
    const pair = left.charAt(index) + right.charAt(index);
    if (pair === 'ou' || pair === 'uo') return false;
  }
  return true;
}

/** Whether one substitution, insertion, deletion or transposition makes `query` agree with `word`. */
function isWithinOneEdit(query: string, word: string, isPrefix: boolean): boolean {
  let index = 0;
  while (index < query.length && query[index] === word[index]) index += 1;
  const agreesFrom = (queryOffset: number, wordOffset: number): boolean => {
    const queryRest = query.slice(index + queryOffset);
    const wordRest = word.slice(index + wordOffset);
    return isPrefix ? wordRest.startsWith(queryRest) : wordRest === queryRest;
  };
  const isTransposed = query[index] === word[index + 1] && query[index + 1] === word[index];
  return (
    agreesFrom(1, 1) || agreesFrom(1, 0) || agreesFrom(0, 1) || (isTransposed && agreesFrom(2, 2))
  );
}

function createExactMatcher({ key, mergedKey }: Term): (term: Term) => boolean {
  const stems = listStems(mergedKey);
  const commonStart = mergedKey.slice(0, 2);
  return (term) => {
    if (!term.mergedKey.startsWith(commonStart)) return false;
    if (term.mergedKey.startsWith(mergedKey))
      return haveCompatibleVowels(key, term.key, key.length);
    if (!stems.some((stem) => term.mergedKey.startsWith(stem.slice(0, -1)))) return false;
    const sharedStem = listStems(term.mergedKey).find((stem) => stems.includes(stem));
    return sharedStem !== undefined && haveCompatibleVowels(key, term.key, sharedStem.length - 1);
  };
}

function createTypoMatcher({ mergedKey }: Term, isPrefix: boolean): (term: Term) => boolean {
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
    return allowsTypo && isWithinOneEdit(mergedKey, word, isPrefix);
  };
}

/** A predicate for the terms that the folded query word `queryKey` matches at `level`. */
export function createWordMatcher(queryKey: string, level: MatchLevel): (term: Term) => boolean {
  const queryTerm = createTerm(queryKey);
  const matchesExactly = createExactMatcher(queryTerm);
  if (level === 'exact') return matchesExactly;
  const matchesWithTypo = createTypoMatcher(queryTerm, level === 'prefixTypo');
  return (term) => matchesWithTypo(term) || matchesExactly(term);
}
