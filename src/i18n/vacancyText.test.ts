import { buildVacancy } from '../../test/helpers/jobBuilders';
import { formatDistance, formatSalary, formatWeekdays } from './vacancyText';

it('formats a salary with its period', () => {
  expect(formatSalary(buildVacancy())).toBe('9,000–11,000₮ / цаг');
});

it('names a salary that is not stated', () => {
  expect(formatSalary(buildVacancy({ salaryMin: null, salaryMax: null }))).toBe('Тохиролцоно');
});

it.each([
  [['fri', 'mon', 'wed'], 'Да, Лх, Ба'],
  [['mon', 'tue', 'wed', 'thu', 'fri'], 'Да–Ба'],
  [['mon', 'tue', 'thu', 'fri'], 'Да, Мя, Пү, Ба'],
  [['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'], 'Өдөр бүр'],
])('formats the weekdays %j as %s', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});

it.each([
  [47.0072, '0.8 км'],
  [47.21, '23 км'],
  [null, null],
])('formats the distance from latitude 47 to %s as %s', (lat, expectedText) => {
  expect(formatDistance(buildVacancy({ lat, lng: 107 }), { lat: 47, lng: 107 })).toBe(expectedText);
});
