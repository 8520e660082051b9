// Folds Mongolian, typed in any script or keyboard layout, to one search key per word.

// prettier-ignore
const LATIN_BY_LETTER: Record<string, string> = {
  а: 'a', б: 'b', в: 'w', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'j', з: 'z', и: 'i', й: 'i', к: 'k',
  л: 'l', м: 'm', н: 'n', о: 'o', ө: 'ö', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ү: 'u', ф: 'f',
  х: 'h', ц: 'c', ч: 'ch', ш: 'sh', щ: 'sh', ъ: '', ы: 'i', ь: 'i', э: 'e', ю: 'yu', я: 'ya',
  // Legacy code pages and look-alikes of ө and ү.
  є: 'ö', ѳ: 'ö', ɵ: 'ö', θ: 'ö', ї: 'u', ұ: 'u', ü: 'u',
  é: 'e', x: 'h', q: 'k',
};

// Letters at the same index look the same, in lower case or as capitals.
const LATIN_LOOK_ALIKES = 'abcehkmoptxy';
const CYRILLIC_LOOK_ALIKES = 'авсенкмортху';

/** Applied in order to the transliterated word. */
const SPELLING_RULES: [RegExp, string][] = [
  // Without a neighbouring vowel, v stands for ү. `vi` is үй or ви, so both share a key.
  [/(^|[^aeiouöy])(?:v+(?![aeouöy])|w(?=i))/g, '$1u'],
  [/w/g, 'v'],
  [/kh/g, 'h'],
  [/zh/g, 'j'],
  [/ts/g, 'c'],
  // One character per sound keeps a one-letter typo at edit distance 1.
  [/ch/g, 'č'],
  [/sh/g, 'š'],
  // я is typed as y, ya or ia; е as e or ye.
  [/[iy][iya]*/g, 'i'],
  [/ie/g, 'e'],
  // Long vowels and double consonants are often typed once.
  [/(\D)\1+/g, '$1'],
  [/[ouö]{2,}/g, 'ö'],
];

const WORD = /[\p{L}\p{N}]+/gu;
const HYPHENATED_WORD = /\p{L}+(?:-\p{L}+)+/gu;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200D\uFEFF]/g;

function normalizeCase(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').toLowerCase();
}

function replaceLetters(word: string, source: string, target: string): string {
  return Array.from(word, (letter) => target[source.indexOf(letter)] ?? letter).join('');
}

/** Rewrites the look-alike letters of a mixed-script word in the word's own script. */
function unifyScript(word: string): string {
  if (!/[a-z]/.test(word) || !/[а-яёөү]/.test(word)) return word;
  const asLatin = replaceLetters(word, CYRILLIC_LOOK_ALIKES, LATIN_LOOK_ALIKES);
  const asCyrillic = replaceLetters(word, LATIN_LOOK_ALIKES, CYRILLIC_LOOK_ALIKES);
  if (!/[a-z]/.test(asCyrillic)) return asCyrillic;
  return /[а-яёөү]/.test(asLatin) ? word : asLatin;
}

function foldWord(word: string): string {
  const letters = Array.from(unifyScript(word), (letter) => LATIN_BY_LETTER[letter] ?? letter);
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    letters.join(''),
  );
}

function foldWords(words: string[]): string[] {
  return [...new Set(words.map(foldWord))].filter((key) => key !== '');
}

/** The distinct keys of the words that a user typed. */
export function foldQuery(query: string): string[] {
  return foldWords(normalizeCase(query).match(WORD) ?? []);
}

/**
 * The distinct keys by which `text` is found: each word, each hyphenated compound as one word,
 * and each word without its soft sign, which is typed as `i` or not at all.
 */
export function foldText(text: string): string[] {
  const normalized = normalizeCase(text);
  const compounds = (normalized.match(HYPHENATED_WORD) ?? []).map((word) => word.replace(/-/g, ''));
  const words = [...(normalized.match(WORD) ?? []), ...compounds];
  const withoutSoftSigns = words
    .filter((word) => word.includes('ь'))
    .map((word) => word.replace(/ь/g, ''));
  return foldWords([...words, ...withoutSoftSigns]);
}

/** Merges о, ө, у and ү, since ө is typed as either `o` or `u`. The length is unchanged. */
export function mergeRoundedVowels(key: string): string {
  return key.replace(/[oö]/g, 'u');
}
