import { countCalendarDays, formatDateTime, getDay, getDayEndMs } from './dates';

it('starts the Ulaanbaatar day at 16:00 UTC', () => {
  const days = ['2027-02-09T15:59:59Z', '2027-02-09T16:00:00Z'].map((time) =>
    getDay(Date.parse(time)),
  );
  expect(days).toEqual(['2027-02-09', '2027-02-10']);
});

it('ends a deadline at the next Ulaanbaatar midnight', () => {
  expect(getDayEndMs('2027-01-31')).toBe(Date.parse('2027-01-31T16:00:00Z'));
});

it('formats a time in Ulaanbaatar with dots and 24 hours', () => {
  expect(formatDateTime(Date.parse('2027-02-10T06:30:00Z'))).toBe('2027.02.10 · 14:30');
});

it('counts a calendar day across midnight', () => {
  expect(
    countCalendarDays(Date.parse('2027-02-09T15:59:00Z'), Date.parse('2027-02-09T16:01:00Z')),
  ).toBe(1);
});
