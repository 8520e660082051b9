import { formatSeats, formatWeekday } from './eventText';

it.each([
  ['2027-01-10T15:00:00Z', 'Ням гараг'],
  ['2027-01-10T17:00:00Z', 'Даваа гараг'],
])('names the Ulaanbaatar weekday of %s', (time, expectedText) => {
  expect(formatWeekday({ startsAt: Date.parse(time) })).toBe(expectedText);
});

it.each([
  [16, 7, '16 суудлаас 9 үлдсэн'],
  [16, 16, '16 суудал бүгд дүүрсэн'],
  [null, 7, '7 хүн бүртгүүлсэн'],
])('describes capacity %s with %i registrations', (capacity, registrationCount, expectedText) => {
  expect(formatSeats({ capacity, registrationCount })).toBe(expectedText);
});
