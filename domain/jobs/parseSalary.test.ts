import { parseSalary } from './parseSalary';

test.each([
  ['1500000', 1_500_000],
  ['1,500,000₮', 1_500_000],
  ['1 500 000', 1_500_000],
  ['1\u00A0500\u202F000 төгрөг', 1_500_000],
  ['1.500.000', 1_500_000],
  ['₮ 1,500,000.00', 1_500_000],
  ['1500000,00', 1_500_000],
  ['1.5 сая', 1_500_000],
  ['1,5 САЯ', 1_500_000],
  ['1.250 сая', 1_250_000],
  ['2.3say', 2_300_000],
  ['800 мянга', 800_000],
  ['800 мянган төгрөг', 800_000],
  ['800к', 800_000],
  ['800K', 800_000],
  ['9.000', 9000],
  ['  ', null],
])('reads "%s" as %s', (input, amount) => {
  expect(parseSalary(input)).toEqual({ isValid: true, amount });
});

test.each([
  ['их', 'salary_not_a_number'],
  ['-5000', 'salary_not_a_number'],
  ['1.5м', 'salary_unknown_unit'],
  ['500$', 'salary_unknown_unit'],
  ['1.5', 'salary_ambiguous'],
  ['1,500,00', 'salary_ambiguous'],
  ['1,500.000', 'salary_ambiguous'],
  ['1.5-2 сая', 'salary_is_range'],
  ['800', 'salary_too_low'],
  ['1500000 сая', 'salary_too_high'],
])('refuses "%s" with %s', (input, errorCode) => {
  expect(parseSalary(input)).toEqual({ isValid: false, errorCode });
});
