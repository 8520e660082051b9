import { DAY_MS, HOUR_MS } from '../common/dates';
import { EMPTY_AVAILABILITY, type Schedule } from '../jobs/schedule';
import { getNextAttemptNumber, hasApplicantAccess } from './application';
import { closeVacancyFormSchema, stageChangeFormSchema } from './forms';
import { checkScheduleFit } from './newApplication';
import { calculateResponseMetrics } from './responseMetrics';
import type { Stage } from './stages';

describe('hasApplicantAccess', () => {
  it.each([
    ['interview', 400 * DAY_MS, true],
    ['withdrawn', 0, false],
    ['rejected', 30 * DAY_MS - 1, true],
    ['rejected', 30 * DAY_MS, false],
    ['offered', 30 * DAY_MS, false],
  ] as const)('for %s after %i ms is %s', (stage, elapsedMs, expected) => {
    expect(hasApplicantAccess({ stage, updatedAt: 0 }, elapsedMs)).toBe(expected);
  });
});

describe('getNextAttemptNumber', () => {
  it.each([
    [null, 1],
    [{ stage: 'viewed', attemptNumber: 1 }, null],
    [{ stage: 'rejected', attemptNumber: 2 }, 3],
    [{ stage: 'withdrawn', attemptNumber: 3 }, null],
  ] as const)('after %j is %s', (latest, expected) => {
    expect(getNextAttemptNumber(latest)).toBe(expected);
  });
});

describe('checkScheduleFit', () => {
  const schedule: Schedule = { weekdays: ['mon'], shifts: ['evening'] };

  it('fits a student who is free in the shift', () => {
    expect(checkScheduleFit(schedule, { ...EMPTY_AVAILABILITY, evening: ['mon'] })).toBe(true);
  });

  it('does not fit a student who is free only in another shift', () => {
    expect(checkScheduleFit(schedule, { ...EMPTY_AVAILABILITY, morning: ['mon'] })).toBe(false);
  });

  it('is unknown for an empty availability', () => {
    expect(checkScheduleFit(schedule, EMPTY_AVAILABILITY)).toBeNull();
  });
});

describe('calculateResponseMetrics', () => {
  function buildOpened(delayHours: number) {
    const history = [{ stage: 'viewed' as const, at: delayHours * HOUR_MS, note: null }];
    return { stage: 'viewed' as const, createdAt: 0, history };
  }

  function buildUnopened(stage: Stage) {
    return { stage, createdAt: 0, history: [] };
  }

  it.each([
    [[100, 1, 2], 2 * HOUR_MS],
    [[100, 1, 2, 4], 3 * HOUR_MS],
  ])('takes the median of %j hours', (delays, expectedMs) => {
    expect(calculateResponseMetrics(delays.map(buildOpened)).medianOpenMs).toBe(expectedMs);
  });

  it('counts an application rejected unopened against the company', () => {
    expect(calculateResponseMetrics([buildUnopened('rejected')])).toEqual({
      applicationCount: 1,
      openedCount: 0,
      medianOpenMs: null,
    });
  });

  it('leaves out an application withdrawn unopened', () => {
    expect(calculateResponseMetrics([buildUnopened('withdrawn')]).applicationCount).toBe(0);
  });
});

describe('stageChangeFormSchema', () => {
  it('reads the interview time in Ulaanbaatar', () => {
    const interview = { day: '2090-01-12', time: '15:00', address: ' Сөүлийн  гудамж ' };
    expect(
      stageChangeFormSchema.parse({ stage: 'interview', note: '', interview }).interview,
    ).toEqual({
      startsAt: Date.parse('2090-01-12T07:00:00Z'),
      address: 'Сөүлийн гудамж',
    });
  });

  it('reports a past interview beside its time', () => {
    const interview = { day: '2020-01-12', time: '15:00', address: 'Оффис' };
    const { error } = stageChangeFormSchema.safeParse({ stage: 'interview', note: '', interview });
    expect(error?.issues).toMatchObject([
      { path: ['interview', 'time'], message: 'interview_in_past' },
    ]);
  });

  it('drops a blank note and an unfinished interview at another stage', () => {
    const values = { stage: 'offered', note: ' \n', interview: { day: '' } };
    expect(stageChangeFormSchema.parse(values)).toEqual({
      stage: 'offered',
      note: null,
      interview: null,
    });
  });
});

it('requires a message to reject everyone', () => {
  expect(closeVacancyFormSchema.safeParse({ shouldReject: true, note: ' ' }).success).toBe(false);
});
