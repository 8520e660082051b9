const MIN_STEM_LENGTH = 3;

// Folded case endings: genitive, accusative, dative, ablative, instrumental and comitative.
const SUFFIXES = 'in i ni n ig d t ad ed ud id nd as es us ar er ur tai tei tui'.split(' ');

// A suffix drops a final or unstable vowel: байгууллага → байгууллагын, төсөл → төслийн.
const FINAL_VOWEL = /^(.{5,})[aeiu]$/;
const UNSTABLE_VOWEL = /([aeiu][^aeiu]+)[aeiu]([^aeiu])$/;

/** What remains of `word` if it ends in a suffix. */
function stripSuffixes(word: string): string[] {
  return SUFFIXES.filter((suffix) => word.endsWith(suffix))
    .map((suffix) => word.slice(0, -suffix.length))
    .filter((stem) => stem.length >= MIN_STEM_LENGTH);
}

/** The forms that `word` takes before a suffix. */
function listBaseForms(word: string): string[] {
  return [word, word.replace(FINAL_VOWEL, '$1'), word.replace(UNSTABLE_VOWEL, '$1$2')];
}

/**
 * A function that returns the stem which a word shares with `query`, if one of the two is the
 * other with a case suffix or both carry one. Both are keys with merged rounded vowels.
 */
export function createStemFinder(query: string): (word: string) => string | undefined {
  const strippedStems = stripSuffixes(query);
  const stems = [...listBaseForms(query), ...strippedStems];
  const stemStarts = stems.map((stem) => stem.slice(0, -1));
  return (word) => {
    if (!stemStarts.some((start) => word.startsWith(start))) return undefined;
    return (
      stripSuffixes(word).find((stem) => stems.includes(stem)) ??
      listBaseForms(word).find((stem) => strippedStems.includes(stem))
    );
  };
}
