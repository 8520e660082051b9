import { formatSalaryRange, getMonthlySalary } from './salary';

test.each([
  [9000, 11_000, '9,000–11,000₮'],
  [1_500_000, null, '1,500,000₮'],
  [1_500_000, 1_500_000, '1,500,000₮'],
  [null, null, null],
])('formats %s to %s as %s', (salaryMin, salaryMax, expected) => {
  expect(formatSalaryRange({ salaryMin, salaryMax })).toBe(expected);
});

test.each([
  [9000, null, 'hour', 1_512_000],
  [50_000, 80_000, 'day', 1_680_000],
  [null, null, 'month', null],
])('%s to %s per %s is %s a month', (salaryMin, salaryMax, salaryPeriod, expected) => {
  expect(getMonthlySalary({ salaryMin, salaryMax, salaryPeriod })).toBe(expected);
});
