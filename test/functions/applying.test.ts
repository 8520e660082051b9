import { DAY_MS } from '@garaa/domain/common/dates';
import { setLogLevel } from 'firebase/firestore';
import {
  getApplicationCollection,
  getCoverNoteReference,
  hasAppliedToCompany,
  requireApplication,
} from '../../functions/applications/applications';
import { applicationsArea } from '../../functions/applications/area';
import { publishStageChange } from '../../functions/applications/stageChanges';
import { firestore } from '../../functions/core/admin';
import { fetchOwnApplications } from '../../src/api/applications/ownApplications';
import { submitApplication } from '../../src/api/applications/submitApplication';
import { updateAccount, updateUser } from '../../src/api/users/users';
import { createHiringEmployer, createTestApplication } from '../helpers/applicationFactories';
import { readApplicantCounts, readNotificationKinds } from '../helpers/applicationReads';
import { createTestUser, type TestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { waitUntil } from '../helpers/waitUntil';

// The SDK logs every denied write.
setLogLevel('silent');

function applyAs({ firebase, user }: TestUser, vacancyId: string, coverNote = '') {
  return submitApplication(firebase, user, { vacancyId, attemptNumber: 1, coverNote });
}

async function setUp(overrides?: Parameters<typeof createHiringEmployer>[0]) {
  const [hiring, student] = await Promise.all([
    createHiringEmployer(overrides),
    createTestUser({ headline: 'Маркетингийн 2-р курс' }),
  ]);
  return { ...hiring, student, applicationId: `${hiring.vacancy.id}_${student.id}_1` };
}

describe('submitApplication', () => {
  it('leaves one document after 20 concurrent applications', async () => {
    const { student, vacancy } = await setUp();
    await Promise.all(Array.from({ length: 20 }, () => applyAs(student, vacancy.id)));
    expect((await fetchOwnApplications(student.firebase, null)).items).toHaveLength(1);
  });

  it('succeeds when repeated, and keeps the first cover note', async () => {
    const { student, vacancy, applicationId } = await setUp();
    await applyAs(student, vacancy.id, 'Эхний');
    await applyAs(student, vacancy.id, 'Дараагийн');
    expect((await getCoverNoteReference(applicationId).get()).data()).toEqual({ text: 'Эхний' });
  });

  it.each([{ status: 'closed' }, { deadline: '2020-01-01' }] as const)(
    'names the cause for a vacancy with %j',
    async (overrides) => {
      const { student, vacancy } = await setUp(overrides);
      await expectErrorCode(applyAs(student, vacancy.id), 'application_vacancy_closed');
    },
  );

  it("stores the fit with the vacancy's shifts", async () => {
    const { student, vacancy, applicationId } = await setUp({
      weekdays: ['mon'],
      shifts: ['night'],
    });
    await updateAccount(student.firebase, {
      availability: { morning: [], afternoon: [], evening: [], night: ['mon'] },
    });
    await applyAs(student, vacancy.id);
    expect((await requireApplication(applicationId)).fitsSchedule).toBe(true);
  });
});

describe('a new application', () => {
  let scenario: Awaited<ReturnType<typeof setUp>>;

  beforeAll(async () => {
    scenario = await setUp();
    await applyAs(scenario.student, scenario.vacancy.id);
  });

  it('is counted', () =>
    waitUntil(async () =>
      expect(await readApplicantCounts(scenario.vacancy)).toMatchObject({ submitted: 1 }),
    ));

  it('enters the response metrics', () =>
    waitUntil(async () => {
      const company = await firestore.doc(`companies/${scenario.company.id}`).get();
      expect(company.get('responseMetrics')).toEqual({
        applicationCount: 1,
        openedCount: 0,
        medianOpenMs: null,
      });
    }));

  it('notifies the contact once when its event is delivered twice', async () => {
    await waitUntil(async () => (await readNotificationKinds(scenario.employer.id)).length > 0);
    await publishStageChange(await requireApplication(scenario.applicationId));
    expect(await readNotificationKinds(scenario.employer.id)).toEqual(['application_submitted']);
  });

  it('loses the headline when the profile becomes private', async () => {
    await updateUser(scenario.student.firebase, { visibility: 'private' });
    await waitUntil(async () =>
      expect((await requireApplication(scenario.applicationId)).applicantHeadline).toBeNull(),
    );
  });

  it('is marked when its vacancy closes', async () => {
    await firestore.doc(`vacancies/${scenario.vacancy.id}`).update({ status: 'closed' });
    await waitUntil(async () =>
      expect((await requireApplication(scenario.applicationId)).vacancy.status).toBe('closed'),
    );
  });
});

describe('hasAppliedToCompany', () => {
  it.each([
    ['viewed', 90, true],
    ['rejected', 31, false],
    ['withdrawn', 0, false],
  ] as const)('for %s %i days ago is %s', async (stage, ageDays, expected) => {
    const { student, vacancy, company } = await setUp();
    const updatedAt = Date.now() - ageDays * DAY_MS;
    await createTestApplication(vacancy, student.user, { stage, updatedAt });
    expect(await hasAppliedToCompany(student.id, company.id)).toBe(expected);
  });
});

describe('deleting an account', () => {
  let scenario: Awaited<ReturnType<typeof setUp>>;

  beforeAll(async () => {
    scenario = await setUp();
    await applyAs(scenario.student, scenario.vacancy.id, 'Сайн байна уу');
    await applicationsArea.deleteUserData?.({ userId: scenario.student.id, companyId: null });
  });

  it('deletes its applications', async () => {
    const applications = getApplicationCollection().where('userId', '==', scenario.student.id);
    expect((await applications.get()).size).toBe(0);
  });

  it('deletes its cover notes', async () => {
    expect((await getCoverNoteReference(scenario.applicationId).get()).exists).toBe(false);
  });

  it('recounts the applicants', async () => {
    expect(await readApplicantCounts(scenario.vacancy)).toMatchObject({ submitted: 0 });
  });
});
