import { buildNewApplication } from '@garaa/domain/applications/newApplication';
import { getDayEndMs, toTimeMs } from '@garaa/domain/common/dates';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { buildVacancy } from '../helpers/jobBuilders';
import {
  assertFails,
  assertSucceeds,
  getFirestoreAs,
  getFirstPage,
  writeDocuments,
} from '../helpers/rules';

const VACANCY = buildVacancy({ id: 'job' });
const HEADLINE = 'Маркетингийн 2-р курс';
const PATH = 'applications/job_anu_1';
const NOTE_PATH = `${PATH}/private/coverNote`;
const APPLICATION = buildNewApplication({
  vacancy: VACANCY,
  user: {
    id: 'anu',
    displayName: 'Бат Болд',
    avatarKey: null,
    headline: HEADLINE,
    visibility: 'public',
  },
  availability: null,
  attemptNumber: 1,
  hasCoverNote: false,
});

interface ApplyOptions {
  fields?: object;
  attemptNumber?: number;
  path?: string;
  coverNote?: string;
  signedInAs?: string;
}

function submitApplication({
  fields,
  attemptNumber = 1,
  path = `applications/job_anu_${attemptNumber}`,
  coverNote,
  signedInAs = 'anu',
}: ApplyOptions = {}) {
  const firestore = getFirestoreAs(signedInAs);
  const batch = writeBatch(firestore).set(doc(firestore, path), {
    ...APPLICATION,
    attemptNumber,
    hasCoverNote: coverNote !== undefined,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...fields,
  });
  if (coverNote !== undefined)
    batch.set(doc(firestore, path, 'private/coverNote'), { text: coverNote });
  return batch.commit();
}

function writeApplicant(overrides: Parameters<typeof buildUserDocument>[0]) {
  return writeDocuments({ 'users/anu': buildUserDocument({ headline: HEADLINE, ...overrides }) });
}

beforeEach(() =>
  writeDocuments({
    'users/anu': buildUserDocument({ headline: HEADLINE }),
    'users/stranger': buildUserDocument({ headline: HEADLINE }),
    'users/member': buildUserDocument({ role: 'employer', companyId: 'company' }),
    'users/competitor': buildUserDocument({ role: 'employer', companyId: 'other' }),
    'vacancies/job': VACANCY,
  }),
);

describe('applying', () => {
  it('allows a student to apply to an open vacancy', () => assertSucceeds(submitApplication()));

  it('allows a cover note of 1,000 characters', () =>
    assertSucceeds(submitApplication({ coverNote: 'ө'.repeat(1000) })));

  it('denies a cover note of 1,001 characters', () =>
    assertFails(submitApplication({ coverNote: 'ө'.repeat(1001) })));

  it('denies applying in the name of another user', () =>
    assertFails(submitApplication({ signedInAs: 'stranger' })));

  it('denies an id that does not name the attempt', () =>
    assertFails(submitApplication({ path: 'applications/other' })));

  it.each([
    { stage: 'offered' },
    { companyId: 'other' },
    { cvId: 'stranger' },
    { history: [{ stage: 'viewed', at: 1, note: null }] },
    { interview: { startsAt: 1, address: 'Оффис' } },
    { createdAt: new Date(0) },
    { updatedAt: new Date(0) },
    { applicant: { displayName: 'Өөр хүн', avatarKey: null } },
    { applicantHeadline: 'Захирал' },
    { vacancy: { ...APPLICATION.vacancy, title: 'Захирал' } },
    { fitsSchedule: 'yes' },
    { hasCoverNote: true },
    { phone: '+97699112233' },
  ])('denies the fields %j', (fields) => assertFails(submitApplication({ fields })));

  it.each([{ role: 'employer' }, { isSuspended: true }] as const)(
    'denies a user with %j',
    async (user) => {
      await writeApplicant(user);
      await assertFails(submitApplication());
    },
  );

  it('denies the headline of a private profile', async () => {
    await writeApplicant({ visibility: 'private' });
    await assertFails(submitApplication());
  });

  it('allows a private profile without its headline', async () => {
    await writeApplicant({ visibility: 'private' });
    await assertSucceeds(submitApplication({ fields: { applicantHeadline: null } }));
  });

  it('denies a closed vacancy', async () => {
    await writeDocuments({ 'vacancies/job': { ...VACANCY, status: 'closed' } });
    await assertFails(
      submitApplication({ fields: { vacancy: { ...APPLICATION.vacancy, status: 'closed' } } }),
    );
  });
});

describe('a deadline of 2027-01-31', () => {
  // The emulator's clock cannot be set, so the deadline moves to the same distance from now.
  function setUlaanbaatarTime(day: string, time: string) {
    const remainingMs = getDayEndMs('2027-01-31') - toTimeMs(day, time);
    const deadlineEndsAt = new Date(Date.now() + remainingMs);
    return writeDocuments({ 'vacancies/job': { ...VACANCY, deadlineEndsAt } });
  }

  it('ends at midnight in Ulaanbaatar, whatever the time zone of the phone', () => {
    expect(new Date(getDayEndMs('2027-01-31')).toISOString()).toBe('2027-01-31T16:00:00.000Z');
  });

  it('allows applying at 23:30 on that day', async () => {
    await setUlaanbaatarTime('2027-01-31', '23:30');
    await assertSucceeds(submitApplication());
  });

  it('denies applying at 00:10 on the next day', async () => {
    await setUlaanbaatarTime('2027-02-01', '00:10');
    await assertFails(submitApplication());
  });
});

describe('applying again', () => {
  it.each(['submitted', 'viewed', 'shortlisted', 'interview'])('is denied at %s', async (stage) => {
    await writeDocuments({ [PATH]: { ...APPLICATION, stage } });
    await assertFails(submitApplication({ attemptNumber: 2 }));
  });

  it.each(['offered', 'rejected', 'withdrawn'])('is allowed after %s', async (stage) => {
    await writeDocuments({ [PATH]: { ...APPLICATION, stage } });
    await assertSucceeds(submitApplication({ attemptNumber: 2 }));
  });

  it('cannot skip an attempt', () => assertFails(submitApplication({ attemptNumber: 2 })));

  it('cannot overwrite a final attempt', async () => {
    await writeDocuments({ [PATH]: { ...APPLICATION, stage: 'rejected' } });
    await assertFails(submitApplication());
  });

  it('is denied a fourth time', async () => {
    await writeDocuments({ 'applications/job_anu_3': { ...APPLICATION, stage: 'rejected' } });
    await assertFails(submitApplication({ attemptNumber: 4 }));
  });
});

describe('a stored application', () => {
  const COUNTS_PATH = 'companies/company/applicantCounts/job';

  function listApplications(userId: string, field: string, value: string) {
    return getFirstPage(
      query(collection(getFirestoreAs(userId), 'applications'), where(field, '==', value)),
    );
  }

  beforeEach(() => writeDocuments({ [PATH]: APPLICATION, [COUNTS_PATH]: { submitted: 1 } }));

  it.each(['anu', 'member'])('is readable by %s', (userId) =>
    assertSucceeds(getDoc(doc(getFirestoreAs(userId), PATH))),
  );

  it.each(['stranger', 'competitor', null])('is not readable by %s', (userId) =>
    assertFails(getDoc(doc(getFirestoreAs(userId), PATH))),
  );

  it('is listed for its applicant', () => assertSucceeds(listApplications('anu', 'userId', 'anu')));

  it('is listed for a member of its company', () =>
    assertSucceeds(listApplications('member', 'companyId', 'company')));

  it.each([
    ['companyId', 'company'],
    ['vacancyId', 'job'],
    ['userId', 'anu'],
  ])('is not listed by %s for a member of another company', (field, value) =>
    assertFails(listApplications('competitor', field, value)),
  );

  it('is not listed for a removed member', async () => {
    await writeDocuments({ 'users/member': buildUserDocument({ role: 'employer' }) });
    await assertFails(listApplications('member', 'companyId', 'company'));
  });

  it.each(['anu', 'member'])('cannot have its stage written by %s', (userId) =>
    assertFails(updateDoc(doc(getFirestoreAs(userId), PATH), { stage: 'offered' })),
  );

  it('cannot be deleted by its applicant', () =>
    assertFails(deleteDoc(doc(getFirestoreAs('anu'), PATH))));

  it('cannot be given a cover note afterwards', () =>
    assertFails(setDoc(doc(getFirestoreAs('anu'), NOTE_PATH), { text: 'Сайн уу' })));

  it('keeps its cover note from a direct read by the company', async () => {
    await writeDocuments({ [NOTE_PATH]: { text: 'Сайн уу' } });
    await assertFails(getDoc(doc(getFirestoreAs('member'), NOTE_PATH)));
  });

  it('has counts that a member can read', () =>
    assertSucceeds(getDoc(doc(getFirestoreAs('member'), COUNTS_PATH))));

  it('has counts that another company cannot read', () =>
    assertFails(getDoc(doc(getFirestoreAs('competitor'), COUNTS_PATH))));

  it('has counts that a member cannot write', () =>
    assertFails(setDoc(doc(getFirestoreAs('member'), COUNTS_PATH), { submitted: 0 })));
});
