import { formatRelativeTime } from './relativeTime';

const NOW_MS = Date.parse('2027-01-10T12:00:00+08:00');

test.each([
  ['2027-01-10T12:05:00+08:00', 'Дөнгөж сая'],
  ['2027-01-10T11:55:00+08:00', '5 минутын өмнө'],
  ['2027-01-10T09:30:00+08:00', '2 цагийн өмнө'],
  ['2027-01-09T00:10:00+08:00', 'Өчигдөр'],
  ['2027-01-08T23:50:00+08:00', '2027.01.08'],
])('formats %s as %s', (time, expectedText) => {
  expect(formatRelativeTime(Date.parse(time), NOW_MS)).toBe(expectedText);
});
