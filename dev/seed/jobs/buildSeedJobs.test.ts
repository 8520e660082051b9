import { companySchema } from '@garaa/domain/companies/company';
import { isVacancyOpen, vacancySchema } from '@garaa/domain/jobs/vacancy';
import { buildSeedCompanies, buildSeedVacancies } from './buildSeedJobs';

const NOW_MS = Date.parse('2027-01-10T04:00:00Z');

test('builds 25 valid companies', () => {
  expect(companySchema.strict().array().parse(buildSeedCompanies(NOW_MS))).toHaveLength(25);
});

test('builds at least 120 valid open vacancies with distinct ids', () => {
  const vacancies = vacancySchema.strict().array().parse(buildSeedVacancies(NOW_MS));
  const openIds = vacancies.filter((vacancy) => isVacancyOpen(vacancy, NOW_MS)).map(({ id }) => id);
  expect(new Set(openIds).size).toBeGreaterThanOrEqual(120);
});

test('the three newest vacancies have the three types', () => {
  const newestFirst = buildSeedVacancies(NOW_MS).sort((a, b) => b.createdAt - a.createdAt);
  expect(newestFirst.slice(0, 3).map(({ type }) => type)).toEqual([
    'part_time',
    'internship',
    'full_time',
  ]);
});
