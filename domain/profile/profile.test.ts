import { buildCvEntry } from '../../test/helpers/buildCvEntry';
import { calculateCompleteness } from './completeness';
import { listSectionEntries } from './cv';
import { countViewingCompanies, getCvViewId } from './cvView';
import { createCvEntryFormSchema } from './forms';

describe('calculateCompleteness', () => {
  const student = { role: 'student', headline: 'Оюутан', avatarKey: null };
  const buildEntries = (...sections) => sections.map((section) => ({ section }));

  it('starts a new student at the headline', () => {
    expect(calculateCompleteness({ ...student, headline: null }, null, [])).toEqual({
      score: 0,
      nextStep: 'headline',
    });
  });

  it('counts a section once and names the first missing step', () => {
    const entries = buildEntries('education', 'experience', 'experience', 'skill');
    expect(calculateCompleteness(student, '+97699112233', entries)).toEqual({
      score: 0.75,
      nextStep: 'project',
    });
  });

  it('asks an employer for no CV', () => {
    const employer = { role: 'employer', headline: 'Менежер', avatarKey: 'key' };
    expect(calculateCompleteness(employer, null, [])).toEqual({ score: 1, nextStep: null });
  });
});

it('lists ongoing entries first, then the most recently ended', () => {
  const entries = [
    buildCvEntry({ id: 'old', endDate: '2026-07-01' }),
    buildCvEntry({ id: 'ongoing', startDate: '2020-01-01', endDate: null }),
    buildCvEntry({ id: 'recent', endDate: '2026-12-01' }),
  ];
  const ids = listSectionEntries(entries, 'experience').map(({ id }) => id);
  expect(ids).toEqual(['ongoing', 'recent', 'old']);
});

it.each([
  ['2027-01-10T15:59:59Z', 'company_2027-01-10'],
  ['2027-01-10T16:00:00Z', 'company_2027-01-11'],
])('gives a view at %s the id of its Ulaanbaatar day', (time, expectedId) => {
  expect(getCvViewId('company', Date.parse(time))).toBe(expectedId);
});

describe('createCvEntryFormSchema', () => {
  const values = { ...buildCvEntry(), description: '', isOngoing: false };
  const parseForm = (changes, otherEntries = []) =>
    createCvEntryFormSchema(otherEntries).safeParse({ ...values, ...changes });

  it.each([
    ['2026-05-31', 'cv_end_before_start'],
    [null, 'cv_end_required'],
  ])('refuses the end date %s with %s', (endDate, message) => {
    expect(parseForm({ endDate }).error.issues).toMatchObject([{ path: ['endDate'], message }]);
  });

  it('refuses an ongoing entry that has not started', () => {
    expect(parseForm({ startDate: '2999-09-01', isOngoing: true }).error.issues).toMatchObject([
      { path: ['startDate'], message: 'cv_start_in_future' },
    ]);
  });

  it('refuses a listed skill in another letter case', () => {
    const skill = buildCvEntry({ section: 'skill', title: 'Excel', level: 3 });
    expect(parseForm({ ...skill, title: 'excel ' }, [skill]).error.issues).toMatchObject([
      { path: ['title'], message: 'cv_skill_duplicate' },
    ]);
  });

  it('accepts a second job with the same title', () => {
    expect(parseForm({}, [buildCvEntry()]).success).toBe(true);
  });

  it('drops the hidden end date of an ongoing entry', () => {
    expect(parseForm({ endDate: '2020-01-01', isOngoing: true }).data.endDate).toBeNull();
  });

  it('stores a whitespace-only organisation as null', () => {
    expect(parseForm({ organisation: ' \u200B ' }).data.organisation).toBeNull();
  });

  it('refuses a whitespace-only title', () => {
    expect(parseForm({ title: ' \n ' }).error.issues).toMatchObject([{ path: ['title'] }]);
  });

  it('accepts an emoji-only title', () => {
    expect(parseForm({ title: '☕️' }).data.title).toBe('☕️');
  });

  it('keeps only the title and level of a skill', () => {
    expect(parseForm({ section: 'skill', level: 4 }).data).toEqual({
      section: 'skill',
      title: 'Кассчин',
      level: 4,
      organisation: null,
      startDate: null,
      endDate: null,
      description: null,
    });
  });
});

it('counts a company that viewed a CV on several days once', () => {
  const views = ['cafe', 'bank', 'cafe'].map((companyId) => ({ companyId }));
  expect(countViewingCompanies(views)).toBe(2);
});
