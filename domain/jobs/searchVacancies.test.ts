import { buildVacancy, buildVacancyIndex } from '../../test/helpers/jobBuilders';
import { EMPTY_FILTERS } from './filters';
import { matchesVacancy } from './matchesVacancy';
import { searchVacancies } from './searchVacancies';

const CONTEXT = { nowMs: 0, availability: null };
const TITLES = [
  'Зөөгч',
  'Цэвэрлэгч',
  'Хүргэлтийн ажилтан',
  'Касс',
  'ОПЕРАТОР /шөнийн ээлж/',
  'Хуульч',
  'Хоол зүйч',
  'Төслийн удирдагч',
  'Ня\u0070\u0061в',
  'Эмч',
  'Бариста',
  'Баримтын архивч',
];
const index = buildVacancyIndex([
  ...TITLES.map((title, position) => buildVacancy({ id: `id${position}`, title })),
  buildVacancy({
    title: 'Жолооч',
    type: 'full_time',
    district: 'MN1110',
    company: { name: 'Салхи Экспресс', logoKey: null, isVerified: false },
  }),
]);

function runSearch(filters, sort = { by: 'newest' }, source = index) {
  return searchVacancies(source, { ...EMPTY_FILTERS, ...filters }, sort, CONTEXT);
}

function listTitles(result) {
  return result.vacancies.map(({ title }) => title);
}

test.each(
  [
    ['Зөөгч', ['zuugch', 'zoogch', 'зоогч', 'ЗӨӨГЧ', 'зєєгч', 'zugch', 'зөөгчийн', 'зөөогч']],
    ['Цэвэрлэгч', ['tsewerlegch', 'ceverlegch', 'цэвэрлгэч', 'цэвэрнэгч', 'цэв']],
    ['Хүргэлтийн ажилтан', ['hurgelt', 'xvrgelt', 'khurgeltiin ajiltan', 'ажилтан хїргэлт']],
    ['Касс', ['кассын', 'kass', 'kassiin']],
    ['ОПЕРАТОР /шөнийн ээлж/', ['опэратор', 'shuniin', 'шөнии\u0306н']],
    ['Хуульч', ['huulich', 'huulch', 'хууль']],
    ['Хоол зүйч', ['hool', 'zvich']],
    ['Төслийн удирдагч', ['төсөл', 'tosol', 'төслипйн']],
    ['Ня\u0070\u0061в', ['нярав', 'nyrav', 'nyaraw', 'niarav']],
    ['Эмч', ['emch', 'emc']],
    ['Бариста', ['barsta', 'варист']],
    ['Жолооч', ['БЗД', 'bayanzurh', 'Баянзүрх дүүрэгт', 'salhi']],
  ].flatMap(([title, queries]) => queries.map((query) => [query, title])),
)('"%s" finds only %s', (query, title) => {
  expect(listTitles(runSearch({ query }))).toEqual([title]);
});

test('a typo that is one edit from two words finds both', () => {
  expect(listTitles(runSearch({ query: 'zuunch' }))).toEqual(['Зөөгч', 'Хоол зүйч']);
});

test('an unrelated query finds nothing', () => {
  expect(listTitles(runSearch({ query: 'нисгэгч' }))).toEqual([]);
});

test('a filter that hides the exact match does not bring in similar spellings', () => {
  const source = buildVacancyIndex([
    buildVacancy({ id: 'a', title: 'Багш', type: 'full_time' }),
    buildVacancy({ id: 'b', title: 'Багц', type: 'part_time' }),
  ]);
  expect(listTitles(runSearch({ query: 'багш', types: ['part_time'] }, undefined, source))).toEqual(
    [],
  );
});

test('9,000₮ an hour sorts above 1,200,000₮ a month, and no salary last', () => {
  const source = buildVacancyIndex([
    buildVacancy({ id: 'a', title: 'none', salaryMin: null, salaryMax: null }),
    buildVacancy({ id: 'b', title: 'monthly', salaryMax: 1_200_000, salaryPeriod: 'month' }),
    buildVacancy({ id: 'c', title: 'hourly', salaryMax: 9000, salaryPeriod: 'hour' }),
  ]);
  expect(listTitles(runSearch({}, { by: 'salary' }, source))).toEqual([
    'hourly',
    'monthly',
    'none',
  ]);
});

test('the nearest order follows a moved origin', () => {
  const source = buildVacancyIndex([
    buildVacancy({ id: 'a', title: 'south', lat: 47.8 }),
    buildVacancy({ id: 'b', title: 'north', lat: 48 }),
  ]);
  runSearch({}, { by: 'nearest', origin: { lat: 47.8, lng: 106.9 } }, source);
  const result = runSearch({}, { by: 'nearest', origin: { lat: 48, lng: 106.9 } }, source);
  expect(listTitles(result)).toEqual(['north', 'south']);
});

test('an alert created from a mistyped search matches what that search showed', () => {
  const filters = { ...EMPTY_FILTERS, query: 'barsta' };
  const vacancy = buildVacancy({ title: 'Ахлах бариста' });
  expect(matchesVacancy(vacancy, filters, CONTEXT, runSearch(filters).matchLevel)).toBe(true);
});

test('an alert created from an exact search ignores similar spellings', () => {
  const filters = { ...EMPTY_FILTERS, query: 'касс' };
  const vacancy = buildVacancy({ title: 'Масс' });
  expect(matchesVacancy(vacancy, filters, CONTEXT, runSearch(filters).matchLevel)).toBe(false);
});

describe('a query that folds to the start of Улаанбаатар', () => {
  const cityIndex = buildVacancyIndex([
    buildVacancy({ id: 'first', title: 'Бариста', district: 'MN1119' }),
    buildVacancy({ id: 'second', title: 'Зөөгч', district: 'MN1122' }),
    buildVacancy({ id: 'third', title: 'Уулын инженер', district: 'MN1119' }),
  ]);

  test('уул finds only the vacancies with that word', () => {
    expect(listTitles(runSearch({ query: 'уул' }, { by: 'newest' }, cityIndex))).toEqual([
      'Зөөгч',
      'Уулын инженер',
    ]);
  });

  test('улаа finds the whole city', () => {
    expect(runSearch({ query: 'улаа' }, { by: 'newest' }, cityIndex).vacancies).toHaveLength(3);
  });
});
