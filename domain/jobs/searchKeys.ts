import {
  CAPITAL_CODE,
  CITIES,
  DISTRICTS,
  type CityCode,
  type DistrictCode,
} from '../common/locations';
import { foldText } from '../search/fold';
import { createWordMatcher, type MatchLevel, type Term } from '../search/wordMatcher';
import { ATTRIBUTE_KEYS, findSynonymKey } from './synonyms';
import type { VacancySummary } from './vacancy';

const DISTRICT_WORD = 'дүүрэг';

/** Nearly every vacancy has these, and уул folds to the first two letters of Улаанбаатар. */
const COMMON_KEYS = foldText(`${CITIES[CAPITAL_CODE].name} ${DISTRICT_WORD}`);
const MIN_COMMON_PREFIX_LENGTH = 3;

const locationKeysCache = new Map<string, string[]>();

export function getLocationKeys(city: CityCode, district: DistrictCode | null): string[] {
  const cacheKey = `${city}/${district}`;
  const cachedKeys = locationKeysCache.get(cacheKey);
  if (cachedKeys) return cachedKeys;
  const names = [CITIES[city].name, CITIES[city].centreName];
  if (district)
    names.push(DISTRICTS[district].name, DISTRICTS[district].abbreviation, DISTRICT_WORD);
  const keys = foldText(names.join(' '));
  locationKeysCache.set(cacheKey, keys);
  return keys;
}

export function listAttributeKeys({ type, shifts }: VacancySummary): string[] {
  const keys = [ATTRIBUTE_KEYS[type]];
  for (const shift of shifts) keys.push(ATTRIBUTE_KEYS[shift]);
  return keys;
}

/** The keys by which a vacancy is found: its title, company, location, type and shifts. */
export function buildSearchKeys(vacancy: VacancySummary): string[] {
  return [
    ...foldText(vacancy.title),
    ...foldText(vacancy.company.name),
    ...getLocationKeys(vacancy.city, vacancy.district),
    ...listAttributeKeys(vacancy),
  ];
}

/** A predicate for the search keys that the folded query word `queryKey` matches at `level`. */
export function createKeyMatcher(queryKey: string, level: MatchLevel): (term: Term) => boolean {
  const matchesWord = createWordMatcher(queryKey, level);
  const synonymKey = findSynonymKey(queryKey);
  if (synonymKey) return (term) => term.key.startsWith(synonymKey) || matchesWord(term);
  if (queryKey.length >= MIN_COMMON_PREFIX_LENGTH) return matchesWord;
  return (term) => matchesWord(term) && !COMMON_KEYS.includes(term.key);
}
