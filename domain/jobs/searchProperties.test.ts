import fc from 'fast-check';
import { buildVacancy, buildVacancyIndex } from '../../test/helpers/jobBuilders';
import { calculateDistanceKm } from '../common/geo';
import { countFacets } from './facets';
import { matchesVacancy } from './matchesVacancy';
import { SHIFTS, WEEKDAYS } from './schedule';
import { searchVacancies } from './searchVacancies';
import { SALARY_PERIODS, VACANCY_TYPES } from './vacancy';
import { applyVacancyChanges } from './vacancyIndex';

fc.configureGlobal({ seed: 20_270_110, numRuns: 200 });

const NOW_MS = 1000;
const WORDS = ['бариста', 'жолооч', 'нярав', 'туслах'];
const DISTRICT_CODES = ['MN1119', 'MN1110'];
const coordinates = fc.record({
  lat: fc.constantFrom(47.8, 47.9, 48),
  lng: fc.constantFrom(106.8, 106.95),
});
const amount = fc.constantFrom(null, 9000, 72_000, 1_512_000, 3_000_000);
const buildOptionalArbitrary = (offValue, arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(offValue), weight: 2 }, arbitrary);

const vacancy = fc
  .record({
    id: fc.nat(60).map(String),
    title: fc.subarray(WORDS, { minLength: 1 }).map((words) => words.join(' ')),
    type: fc.constantFrom(...VACANCY_TYPES),
    salaryMin: amount,
    salaryMax: amount,
    salaryPeriod: fc.constantFrom(...SALARY_PERIODS),
    weekdays: fc.subarray(WEEKDAYS, { minLength: 1, maxLength: 3 }),
    shifts: fc.subarray(SHIFTS, { minLength: 1 }),
    district: fc.constantFrom(null, ...DISTRICT_CODES),
    pin: fc.option(coordinates, { nil: { lat: null, lng: null } }),
    deadlineEndsAt: fc.constantFrom(null, null, NOW_MS, NOW_MS + 1),
    status: fc.constantFrom('open', 'open', 'open', 'closed'),
    createdAt: fc.nat(5),
  })
  .map(({ pin, ...fields }) =>
    buildVacancy({ ...fields, ...pin, city: fields.district ? 'MN11' : 'MN45' }),
  );
const vacancies = fc.uniqueArray(vacancy, { selector: ({ id }) => id, maxLength: 40, size: 'max' });

const filters = fc.record({
  query: fc.shuffledSubarray(WORDS, { maxLength: 2 }).map((words) => words.join(' ')),
  types: buildOptionalArbitrary([], fc.subarray(VACANCY_TYPES)),
  city: buildOptionalArbitrary(null, fc.constantFrom('MN11', 'MN45')),
  districts: buildOptionalArbitrary([], fc.subarray(DISTRICT_CODES)),
  minSalary: buildOptionalArbitrary(null, amount),
  shifts: buildOptionalArbitrary([], fc.subarray(SHIFTS)),
  fitsFreeTime: buildOptionalArbitrary(false, fc.constant(true)),
});
const context = fc.record({
  nowMs: fc.constant(NOW_MS),
  availability: fc.option(
    fc.record(Object.fromEntries(SHIFTS.map((shift) => [shift, fc.subarray(WEEKDAYS)]))),
  ),
});
const sort = fc.oneof(
  fc.constantFrom({ by: 'newest' }, { by: 'salary' }),
  coordinates.map((origin) => ({ by: 'nearest', origin })),
);

function getReferenceSalary({ salaryMin, salaryMax, salaryPeriod }) {
  return (salaryMax ?? salaryMin ?? 0) * { hour: 168, day: 21, month: 1 }[salaryPeriod];
}

function matchesReference(row, selected, { availability }) {
  const isAllowed = (options, value) => options.length === 0 || options.includes(value);
  const isFree = (shift) => row.weekdays.every((day) => availability?.[shift].includes(day));
  return (
    row.status === 'open' &&
    (row.deadlineEndsAt ?? Infinity) > NOW_MS &&
    selected.query.split(' ').every((word) => row.title.includes(word)) &&
    isAllowed(selected.types, row.type) &&
    (selected.city ?? row.city) === row.city &&
    isAllowed(selected.districts, row.district) &&
    getReferenceSalary(row) >= (selected.minSalary ?? 0) &&
    row.shifts.some((shift) => isAllowed(selected.shifts, shift)) &&
    (!selected.fitsFreeTime || row.shifts.some(isFree))
  );
}

function searchReference(rows, selected, { by, origin }, searchContext) {
  const getRank = {
    newest: () => 0,
    salary: (row) => -getReferenceSalary(row),
    nearest: (row) => (row.lat === null ? 1e9 : calculateDistanceKm(origin, row)),
  }[by];
  return rows
    .filter((row) => matchesReference(row, selected, searchContext))
    .sort((a, b) => getRank(a) - getRank(b) || b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}

function searchIds(...parameters) {
  return searchVacancies(...parameters).vacancies.map(({ id }) => id);
}

test('every combination of filters and sort equals the brute-force reference', () => {
  fc.assert(
    fc.property(vacancies, filters, sort, context, (rows, ...request) => {
      expect(searchIds(buildVacancyIndex(rows), ...request)).toEqual(
        searchReference(rows, ...request),
      );
    }),
  );
});

test('an index with changes applied equals the reference over the changed vacancies', () => {
  fc.assert(
    fc.property(
      vacancies,
      fc.array(vacancy),
      filters,
      sort,
      context,
      (rows, changes, ...request) => {
        const index = applyVacancyChanges(buildVacancyIndex(rows), changes);
        const latestRows = [...new Map([...rows, ...changes].map((row) => [row.id, row])).values()];
        expect(searchIds(index, ...request)).toEqual(searchReference(latestRows, ...request));
      },
    ),
  );
});

test('applying changes leaves the previous index unchanged', () => {
  fc.assert(
    fc.property(vacancies, fc.array(vacancy), (rows, changes) => {
      const index = buildVacancyIndex(rows);
      applyVacancyChanges(index, changes);
      expect(index).toEqual(buildVacancyIndex(rows));
    }),
    { numRuns: 30 },
  );
});

test('the alert matcher accepts exactly the vacancies that search lists', () => {
  const query = fc.constantFrom(
    '',
    'barista',
    'barsta',
    'жолоочын туслх',
    'нярв',
    'бзд',
    'дархан',
    'оройн цагийн ажил',
  );
  fc.assert(
    fc.property(vacancies, filters, query, context, (rows, selected, text, searchContext) => {
      const alert = { ...selected, query: text };
      const result = searchVacancies(
        buildVacancyIndex(rows),
        alert,
        { by: 'newest' },
        searchContext,
      );
      const matches = rows.filter((row) =>
        matchesVacancy(row, alert, searchContext, result.matchLevel),
      );
      expect(matches.map(({ id }) => id).sort()).toEqual(
        result.vacancies.map(({ id }) => id).sort(),
      );
    }),
  );
});

test.each([
  ['types', 'internship', { types: ['internship'] }],
  ['cities', 'MN45', { city: 'MN45', districts: [] }],
  ['districts', 'MN1110', { city: null, districts: ['MN1110'] }],
  ['minSalaries', 3_000_000, { minSalary: 3_000_000 }],
  ['shifts', 'night', { shifts: ['night'] }],
])('the %s count of %s equals the results of choosing it', (facet, option, choice) => {
  fc.assert(
    fc.property(vacancies, filters, context, (rows, selected, searchContext) => {
      const counts = countFacets(buildVacancyIndex(rows), selected, searchContext);
      const expectedIds = searchReference(
        rows,
        { ...selected, ...choice },
        { by: 'newest' },
        searchContext,
      );
      expect(counts[facet].get(option) ?? 0).toBe(expectedIds.length);
    }),
    { numRuns: 50 },
  );
});
