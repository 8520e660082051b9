import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/dates';
import { summarizeResponses } from './responseSummary';

const metrics = { applicationCount: 5, openedCount: 4, medianOpenMs: HOUR_MS };

it('has no summary under five applications', () => {
  expect(summarizeResponses({ ...metrics, applicationCount: 4 })).toBeNull();
});

it('gives the opened share from five applications', () => {
  expect(summarizeResponses(metrics).openedPercent).toBe(80);
});

it('stays under 100% while one application is unopened', () => {
  expect(
    summarizeResponses({ ...metrics, applicationCount: 1000, openedCount: 999 }).openedPercent,
  ).toBe(99);
});

it.each([
  [null, null],
  [5 * MINUTE_MS, { unit: 'hours', count: 1 }],
  [2.1 * HOUR_MS, { unit: 'hours', count: 3 }],
  [DAY_MS, { unit: 'days', count: 1 }],
  [2.5 * DAY_MS, { unit: 'days', count: 3 }],
])('rounds medianOpenMs=%p up to %j', (medianOpenMs, expectedOpenTime) => {
  expect(summarizeResponses({ ...metrics, medianOpenMs }).openTime).toEqual(expectedOpenTime);
});
