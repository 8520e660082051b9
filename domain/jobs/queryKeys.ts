import { foldQuery, mergeRoundedVowels } from '../search/fold';

/** `оройн ээлж` asks for a shift. Without the shift's name, ээлж is a title word: `ээлжийн ахлах`. */
const SHIFT_PHRASES = ['өглөөний', 'өдрийн', 'оройн', 'шөнийн'].flatMap((shift) =>
  ['ээлж', 'ээлжийн', 'ээлжинд', 'ээлжээр'].map((word): [string, string] => [
    `${shift} ${word}`,
    shift,
  ]),
);

/** What a phrase adds to a search. Most of these only say that the user is looking for work. */
const REPLACEMENT_BY_PHRASE = {
  ажил: '',
  ажилд: '',
  'ажлын байр': '',
  авна: '',
  байна: '',
  бна: '',
  зар: '',
  орно: '',
  оюутан: '',
  оюутанд: '',
  оюутны: '',
  хайж: '',
  хайна: '',
  хийнэ: '',
  хийх: '',
  'бүтэн цаг': 'бүтэн',
  'бүтэн цагийн': 'бүтэн',
  'цагийн ажилтан': 'цагийн',
  'part time': 'цагийн',
  'full time': 'бүтэн',
  'баян гол': 'баянгол',
  'баян зүрх': 'баянзүрх',
  'сонгино хайрхан': 'сонгинохайрхан',
  'сүх баатар': 'сүхбаатар',
  уб: 'улаанбаатар',
  ...Object.fromEntries(SHIFT_PHRASES),
};

const PHRASES = Object.entries(REPLACEMENT_BY_PHRASE).map(([phrase, replacement]) => ({
  mergedKeys: foldQuery(phrase).map(mergeRoundedVowels),
  replacementKeys: foldQuery(replacement),
}));

/** The folded words that a vacancy must match: `жолоочийн ажил хайж байна` needs only the first. */
export function listQueryKeys(query: string): string[] {
  const typedKeys = foldQuery(query);
  const mergedKeys = typedKeys.map(mergeRoundedVowels);
  const phrases = PHRASES.filter((phrase) =>
    phrase.mergedKeys.every((key) => mergedKeys.includes(key)),
  );
  const replacedKeys = phrases.flatMap((phrase) => phrase.mergedKeys);
  const keys = [
    ...typedKeys.filter((key) => !replacedKeys.includes(mergeRoundedVowels(key))),
    ...phrases.flatMap(({ replacementKeys }) => replacementKeys),
  ];
  // A word on its own may be the start of another: ажил of ажилтан.
  return keys.length === 0 && typedKeys.length === 1 ? typedKeys : keys;
}
