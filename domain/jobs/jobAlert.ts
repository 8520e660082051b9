import { z } from 'zod';
import { HOUR_MS } from '../common/dates';
import { idSchema, timestampSchema } from '../common/fields';
import { mergeRoundedVowels } from '../search/fold';
import { EXACT_START_LENGTH, matchLevelSchema, type MatchLevel } from '../search/wordMatcher';
import { FILTER_NAMES, vacancyFiltersSchema, type VacancyFilters } from './filters';
import { listQueryKeys } from './queryKeys';
import { buildSearchKeys } from './searchKeys';
import { findSynonymKey } from './synonyms';
import { VACANCY_TYPES, type VacancySummary } from './vacancy';

export const MAX_ALERT_COUNT = 20;
const MIN_PUSH_INTERVAL_MS = HOUR_MS;

/** The only ids that the security rules accept, since they cannot count documents. */
export const ALERT_IDS = Array.from({ length: MAX_ALERT_COUNT }, (_, index) => String(index));

/** `users/{userId}/jobAlerts/{id}`: the filters of a search, and its delivery state. */
export const jobAlertSchema = vacancyFiltersSchema.extend({
  id: idSchema,
  matchLevel: matchLevelSchema,
  active: z.boolean(),
  lastNotifiedAt: timestampSchema.nullable(),
  lastNotifiedVacancyId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type JobAlert = z.infer<typeof jobAlertSchema>;

// A lookup key is `type:location:word start`. An alert shares one with every vacancy that it can
// match, so the server queries by the vacancy's keys and runs the matcher on those alerts only.

const WILDCARD = '*';

function combineKeys(types: string[], locations: string[], wordStarts: string[]): string[] {
  return types.flatMap((type) =>
    locations.flatMap((location) => wordStarts.map((start) => `${type}:${location}:${start}`)),
  );
}

function listWordStarts(keys: string[]): string[] {
  // Latin letters and digits only: a slice could split another script's surrogate pair.
  const starts = keys
    .map((key) => mergeRoundedVowels(key).slice(0, EXACT_START_LENGTH))
    .filter((start) => start.length === EXACT_START_LENGTH && /^[a-zčš\d]+$/.test(start));
  return [...new Set(starts)];
}

export function listAlertLookupKeys(filters: VacancyFilters, matchLevel: MatchLevel): string[] {
  const { query, types, city, districts } = filters;
  // A typo can be in the first letters, and a synonym has other ones.
  const literalKeys = listQueryKeys(query).filter((key) => findSynonymKey(key) === undefined);
  const [wordStart = WILDCARD] = matchLevel === 'exact' ? listWordStarts(literalKeys) : [];
  return combineKeys(
    types.length > 0 ? types : VACANCY_TYPES,
    districts.length > 0 ? districts : [city ?? WILDCARD],
    [wordStart],
  );
}

export function listVacancyLookupKeys(vacancy: VacancySummary): string[] {
  const { type, city, district } = vacancy;
  return combineKeys(
    [type],
    [WILDCARD, city, ...(district ? [district] : [])],
    [WILDCARD, ...listWordStarts(buildSearchKeys(vacancy))],
  );
}

/** The document that the owner creates, except for `createdAt`. */
export function buildNewAlert(
  filters: VacancyFilters,
  matchLevel: MatchLevel,
): Omit<JobAlert, 'id' | 'createdAt'> & { lookupKeys: string[] } {
  return {
    ...vacancyFiltersSchema.parse(filters),
    matchLevel,
    lookupKeys: listAlertLookupKeys(filters, matchLevel),
    active: true,
    lastNotifiedAt: null,
    lastNotifiedVacancyId: null,
  };
}

/** Ignores the order of values and how the query was typed. */
export function haveSameFilters(left: VacancyFilters, right: VacancyFilters): boolean {
  const toComparable = (filters: VacancyFilters): string =>
    JSON.stringify(
      FILTER_NAMES.map((name) =>
        [name === 'query' ? listQueryKeys(filters.query) : filters[name]].flat().sort(),
      ),
    );
  return toComparable(left) === toComparable(right);
}

/** An alert that has claimed its push for `vacancyId` stays due for it, so a retry still sends. */
export function isPushDue(alert: JobAlert, vacancyId: string, nowMs: number): boolean {
  return (
    alert.lastNotifiedAt === null ||
    nowMs - alert.lastNotifiedAt >= MIN_PUSH_INTERVAL_MS ||
    alert.lastNotifiedVacancyId === vacancyId
  );
}
