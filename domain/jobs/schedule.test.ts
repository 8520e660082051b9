import { EMPTY_AVAILABILITY, fitsAvailability, toggleAvailability } from './schedule';

const schedule = { weekdays: ['mon', 'wed'], shifts: ['morning', 'evening'] };

test('fits when one shift is free on all weekdays', () => {
  const availability = { ...EMPTY_AVAILABILITY, evening: ['mon', 'tue', 'wed'] };
  expect(fitsAvailability(schedule, availability)).toBe(true);
});

test('does not fit when the free weekdays are split between shifts', () => {
  const availability = { ...EMPTY_AVAILABILITY, morning: ['mon'], evening: ['wed'] };
  expect(fitsAvailability(schedule, availability)).toBe(false);
});

test('a schedule without weekdays does not fit', () => {
  expect(fitsAvailability({ ...schedule, weekdays: [] }, EMPTY_AVAILABILITY)).toBe(false);
});

test.each([
  ['mon', ['mon', 'fri']],
  ['fri', []],
])('toggling %s when only Friday is free gives %j', (weekday, expected) => {
  const availability = { ...EMPTY_AVAILABILITY, night: ['fri'] };
  expect(toggleAvailability(availability, weekday, 'night').night).toEqual(expected);
});
