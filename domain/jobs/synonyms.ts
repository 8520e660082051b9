import { foldQuery, mergeRoundedVowels } from '../search/fold';
import type { Shift } from './schedule';
import type { VacancyType } from './vacancy';

/** The search key of each type and shift. No typed word folds to one, so only a synonym finds it. */
export const ATTRIBUTE_KEYS: Record<VacancyType | Shift, string> = {
  part_time: '#part_time',
  internship: '#internship',
  full_time: '#full_time',
  morning: '#morning',
  afternoon: '#afternoon',
  evening: '#evening',
  night: '#night',
};

const WORDS_BY_ATTRIBUTE: [VacancyType | Shift, string][] = [
  ['part_time', 'цагийн цагаар'],
  ['internship', 'дадлага дадлагын intern internship'],
  ['full_time', 'бүтэн'],
  ['morning', 'өглөөний өглөөгүүр'],
  ['afternoon', 'өдрийн өдрөөр'],
  ['evening', 'орой оройн оройгоор'],
  ['night', 'шөнө шөнийн шөнөөр'],
];

/** Abbreviations, other names of a job, and English spellings too far from the Cyrillic one to pass as a typo. */
const WORDS_BY_TITLE_WORD = {
  график: 'graphic',
  дизайн: 'design designer',
  инженер: 'engineer',
  касс: 'cashier кассчин кассир',
  менежер: 'manager',
  нягтлан: 'нябо',
  оффис: 'office',
  ресепш: 'reception receptionist',
  хөгжүүлэгч: 'developer programmer программист программч',
};

function listEntries(words: string, synonymKey: string): [string, string][] {
  return foldQuery(words).map((key) => [mergeRoundedVowels(key), synonymKey]);
}

const SYNONYM_KEYS = new Map([
  ...WORDS_BY_ATTRIBUTE.flatMap(([attribute, words]) =>
    listEntries(words, ATTRIBUTE_KEYS[attribute]),
  ),
  ...Object.entries(WORDS_BY_TITLE_WORD).flatMap(([titleWord, words]) =>
    listEntries(words, foldQuery(titleWord).join()),
  ),
]);

/** The start of the search keys that the folded query word `queryKey` also stands for, if any. */
export function findSynonymKey(queryKey: string): string | undefined {
  return SYNONYM_KEYS.get(mergeRoundedVowels(queryKey));
}
