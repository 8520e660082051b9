import { buildSeedVacancies } from '../../dev/seed/jobs/buildSeedJobs';
import { buildVacancy } from '../../test/helpers/jobBuilders';
import { EMPTY_FILTERS } from './filters';
import { haveSameFilters, isPushDue, listAlertLookupKeys, listVacancyLookupKeys } from './jobAlert';
import { matchesVacancy } from './matchesVacancy';

const CONTEXT = { nowMs: 0, availability: null };

function sharesLookupKey(vacancy, filters, matchLevel = 'exact') {
  const alertKeys = listAlertLookupKeys({ ...EMPTY_FILTERS, ...filters }, matchLevel);
  return listVacancyLookupKeys(vacancy).some((key) => alertKeys.includes(key));
}

describe('lookup keys', () => {
  it.each([
    [{}, 'exact'],
    [{ query: 'zoogch' }, 'exact'],
    [{ query: 'б' }, 'exact'],
    [{ query: 'кассын' }, 'exact'],
    [{ query: 'ажилтан БЗД' }, 'exact'],
    [{ query: 'варист' }, 'prefixTypo'],
    [{ types: ['internship', 'part_time'], city: 'MN11' }, 'exact'],
    [{ city: 'MN45' }, 'exact'],
    [{ districts: ['MN1110', 'MN1122'] }, 'exact'],
  ])('reach every vacancy that %j matches at level %s', (filters, matchLevel) => {
    const matches = buildSeedVacancies(0).filter((vacancy) =>
      matchesVacancy(vacancy, { ...EMPTY_FILTERS, ...filters }, CONTEXT, matchLevel),
    );
    expect(matches).not.toEqual([]);
    expect(matches.filter((vacancy) => !sharesLookupKey(vacancy, filters, matchLevel))).toEqual([]);
  });

  it.each([
    { query: 'жолооч' },
    { types: ['internship'] },
    { city: 'MN45' },
    { districts: ['MN1110'] },
  ])('exclude %j for a part-time barista in Сүхбаатар', (filters) =>
    expect(sharesLookupKey(buildVacancy(), filters)).toBe(false),
  );
});

describe('haveSameFilters', () => {
  const filters = { ...EMPTY_FILTERS, query: 'Зөөгч', shifts: ['evening', 'night'] };

  it('ignores case, spaces and the order of values', () => {
    expect(
      haveSameFilters(filters, { ...filters, query: ' ЗӨӨГЧ ', shifts: ['night', 'evening'] }),
    ).toBe(true);
  });

  it('distinguishes another salary', () => {
    expect(haveSameFilters(filters, { ...filters, minSalary: 1_000_000 })).toBe(false);
  });
});

describe('isPushDue', () => {
  const alert = { lastNotifiedAt: 0, lastNotifiedVacancyId: 'first' };

  it('is false just under an hour after a push', () =>
    expect(isPushDue(alert, 'second', 3_599_999)).toBe(false));
  it('is true an hour after a push', () =>
    expect(isPushDue(alert, 'second', 3_600_000)).toBe(true));
  it('stays true for the vacancy that claimed the push', () =>
    expect(isPushDue(alert, 'first', 1)).toBe(true));
});
