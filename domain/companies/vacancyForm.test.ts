import { buildVacancy } from '../../test/helpers/jobBuilders';
import { toDuplicateValues, toEditValues, vacancyFormSchema } from './vacancyForm';
import { isDeadlinePast, toVacancyContent } from './vacancyInput';

const vacancy = buildVacancy({ deadline: '2027-01-31' });
const values = toEditValues(vacancy);

const parseContent = (overrides) =>
  toVacancyContent(vacancyFormSchema.parse({ ...values, ...overrides }));
const listIssues = (overrides) =>
  vacancyFormSchema
    .safeParse({ ...values, ...overrides })
    .error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
const buildSalary = (salaryMin, salaryMax, salaryPeriod = 'month') => ({
  salary: { salaryMin, salaryMax, salaryPeriod },
});

it('saves an untouched form without changing the vacancy', () => {
  expect({ ...vacancy, ...parseContent({}) }).toEqual(vacancy);
});

it('reads salaries as people type them', () => {
  expect(parseContent(buildSalary('800к', '1,5 сая'))).toMatchObject({
    salaryMin: 800_000,
    salaryMax: 1_500_000,
  });
});

it('states no salary for empty amounts', () => {
  expect(parseContent(buildSalary('', ' '))).toMatchObject({ salaryMin: null, salaryMax: null });
});

it.each([
  ['1.5', '', 'month', 'salary.salaryMin: salary_ambiguous'],
  ['2 сая', '1 сая', 'month', 'salary.salaryMax: salary_range_reversed'],
  ['1.5 сая', '', 'hour', 'salary.salaryPeriod: salary_period_mismatch'],
  ['500 мянга', '', 'hour', 'salary.salaryPeriod: salary_period_mismatch'],
  ['2.5 сая', '', 'day', 'salary.salaryPeriod: salary_period_mismatch'],
  ['9000', '', 'month', 'salary.salaryPeriod: salary_period_mismatch'],
])('refuses the salary %j to %j per %s', (salaryMin, salaryMax, period, expectedIssue) => {
  expect(listIssues(buildSalary(salaryMin, salaryMax, period))).toEqual([expectedIssue]);
});

it('drops blank and repeated requirements', () => {
  expect(parseContent({ requirements: ['Цэвэрч', ' ', 'Цэвэрч '] }).requirements).toEqual([
    'Цэвэрч',
  ]);
});

it('requires a district in the capital', () => {
  expect(listIssues({ location: { ...values.location, district: null } })).toEqual([
    'location.district: district_required',
  ]);
});

it('stores no district outside the capital', () => {
  expect(parseContent({ location: { ...values.location, city: 'MN45' } }).district).toBeNull();
});

it('refuses a pin outside the country', () => {
  expect(listIssues({ location: { ...values.location, pin: { lat: 0, lng: 0 } } })).toEqual([
    'location.pin: pin_outside_country',
  ]);
});

it.each([
  ['2027-01-31T23:30:00+08:00', false],
  ['2027-02-01T00:10:00+08:00', true],
])('at %s, whether the deadline 2027-01-31 is past is %p', (time, expectedResult) => {
  expect(isDeadlinePast('2027-01-31', Date.parse(time))).toBe(expectedResult);
});

it('duplicates a vacancy under the new id without its past deadline', () => {
  expect(toDuplicateValues('copy', vacancy, Date.parse('2027-03-01'))).toEqual({
    ...values,
    vacancyId: 'copy',
    deadline: null,
  });
});
