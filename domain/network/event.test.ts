import { getEventStatus, listUpcomingEvents } from './event';
import { eventFormSchema } from './eventContracts';

const EVENT = { startsAt: 2000, capacity: 10, registrationCount: 9, isCancelled: false };
const FORM = { title: 'A', description: 'B', place: 'C', day: '2099-01-01', time: '10:00' };

it.each([
  ['open', {}],
  ['open', { capacity: null }],
  ['full', { registrationCount: 10 }],
  ['past', { startsAt: 1000, registrationCount: 10 }],
  ['cancelled', { isCancelled: true, startsAt: 500 }],
])('has the status %s with %j', (expectedStatus, overrides) => {
  expect(getEventStatus({ ...EVENT, ...overrides }, 1000)).toBe(expectedStatus);
});

it('lists a cancelled event after the scheduled ones', () => {
  const events = [
    { ...EVENT, id: 'past', startsAt: 500 },
    { ...EVENT, id: 'cancelled', isCancelled: true },
    { ...EVENT, id: 'scheduled', startsAt: 3000 },
  ];
  expect(listUpcomingEvents(events, 1000).map(({ id }) => id)).toEqual(['scheduled', 'cancelled']);
});

it.each([
  ['', null],
  [' 30 ', 30],
  ['1,200', 1200],
  ['1 200', 1200],
])('parses the capacity %j', (capacity, expectedCapacity) => {
  expect(eventFormSchema.parse({ ...FORM, capacity }).capacity).toBe(expectedCapacity);
});

it.each(['0', '-5', '1.5', '1,5', '1e3', 'олон', '10001'])(
  'refuses the capacity %j',
  (capacity) => {
    expect(eventFormSchema.safeParse({ ...FORM, capacity }).success).toBe(false);
  },
);

it('refuses a start in the past', () => {
  const { error } = eventFormSchema.safeParse({ ...FORM, day: '2020-01-01', capacity: '' });
  expect(error.issues).toMatchObject([{ path: ['time'], message: 'event_start_in_past' }]);
});
