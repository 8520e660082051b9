import { buildVacancy } from '../../test/helpers/jobBuilders';
import { isVacancyOpen } from './vacancy';

test.each([
  ['23:30 on the deadline day', '2027-01-31T15:30:00Z', true],
  ['00:10 the next day', '2027-01-31T16:10:00Z', false],
])('at %s in Ulaanbaatar (%s), open is %s', (_, time, expected) => {
  expect(isVacancyOpen(buildVacancy({ deadline: '2027-01-31' }), Date.parse(time))).toBe(expected);
});

test('a closed vacancy is not open', () => {
  expect(isVacancyOpen(buildVacancy({ status: 'closed' }), 0)).toBe(false);
});
