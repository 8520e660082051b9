import { DAY_MS } from '@garaa/domain/common/dates';
import type { User } from '@garaa/domain/users/user';
import type { ApplicationRecord } from '../../dev/seed/applications/writeApplications';
import { firestore } from '../../functions/core/admin';
import { getAccountReference, getBlockReference } from '../../functions/users/users';
import { openApplication } from '../../src/api/applications/callables';
import { createHiringEmployer, createTestApplication } from '../helpers/applicationFactories';
import { countCvViews, readNotificationKinds, readStages } from '../helpers/applicationReads';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { waitUntil } from '../helpers/waitUntil';

let hiring: Awaited<ReturnType<typeof createHiringEmployer>>;

beforeAll(async () => {
  hiring = await createHiringEmployer();
});

async function createApplicant(overrides?: Partial<ApplicationRecord>, profile?: Partial<User>) {
  const student = await createTestUser(profile);
  const { id } = await createTestApplication(hiring.vacancy, student.user, overrides);
  return { student, id, open: () => openApplication(hiring.employer.firebase, id) };
}

it.each(['public', 'connections', 'private'] as const)(
  'returns the CV, cover note and contact details of a %s profile',
  async (visibility) => {
    const { student, open } = await createApplicant(
      { stage: 'viewed', coverNote: '<b>&" {{name}}' },
      { visibility, headline: 'Эрх зүйн 4-р курс' },
    );
    await getAccountReference(student.id).update({ phone: '+97699112233' });
    await firestore.doc(`cvs/${student.id}/entries/excel`).set({
      section: 'skill',
      title: 'Excel',
      level: 4,
      organisation: null,
      startDate: null,
      endDate: null,
      description: null,
    });

    expect(await open()).toMatchObject({
      headline: 'Эрх зүйн 4-р курс',
      email: student.email,
      phone: '+97699112233',
      coverNote: '<b>&" {{name}}',
      cvEntries: [{ title: 'Excel', level: 4 }],
    });
  },
);

it('allows access 29 days after a rejection', async () => {
  const { student, open } = await createApplicant({
    stage: 'rejected',
    updatedAt: Date.now() - 29 * DAY_MS,
  });
  expect((await open()).email).toBe(student.email);
});

it.each([
  ['withdrawn', 0],
  ['rejected', 31],
  ['offered', 31],
] as const)('denies access to an application %s %i days ago', async (stage, ageDays) => {
  const { open } = await createApplicant({ stage, updatedAt: Date.now() - ageDays * DAY_MS });
  await expectErrorCode(open(), 'forbidden');
});

it('denies a member of another company', async () => {
  const [{ id }, { employer }] = await Promise.all([
    createApplicant({ stage: 'viewed' }),
    createHiringEmployer(),
  ]);
  await expectErrorCode(openApplication(employer.firebase, id), 'forbidden');
});

it('denies a removed member on the next request', async () => {
  const { id } = await createApplicant({ stage: 'viewed' });
  const member = await createTestUser({ role: 'employer', companyId: hiring.company.id });
  await openApplication(member.firebase, id);
  await firestore.doc(`users/${member.id}`).update({ companyId: null });
  await expectErrorCode(openApplication(member.firebase, id), 'forbidden');
});

it('denies a member whom the applicant has blocked, and records nothing', async () => {
  const { student, id, open } = await createApplicant();
  await getBlockReference(student.id, hiring.employer.id).set({ blockedId: hiring.employer.id });
  await expectErrorCode(open(), 'forbidden');
  expect([await readStages(id), await countCvViews(student.id)]).toEqual([['submitted'], 0]);
});

it('notifies the applicant of a view on a later day', async () => {
  const { student, open } = await createApplicant({
    stage: 'viewed',
    updatedAt: Date.now() - 2 * DAY_MS,
  });
  await open();
  expect(await readNotificationKinds(student.id)).toEqual(['cv_viewed']);
});

describe('twenty concurrent opens', () => {
  let applicant: Awaited<ReturnType<typeof createApplicant>>;

  beforeAll(async () => {
    applicant = await createApplicant();
    await Promise.all(Array.from({ length: 20 }, applicant.open));
  });

  it('give one viewed entry', async () => {
    expect(await readStages(applicant.id)).toEqual(['submitted', 'viewed']);
  });

  it('give one CvView', async () => {
    expect(await countCvViews(applicant.student.id)).toBe(1);
  });

  it('give one notification', async () => {
    await waitUntil(async () =>
      expect(await readNotificationKinds(applicant.student.id)).toEqual(['application_viewed']),
    );
  });
});
