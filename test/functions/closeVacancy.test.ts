import type { Stage } from '@garaa/domain/applications/stages';
import { withTriggersDisabled } from '../../dev/emulators/withTriggersDisabled';
import { writeApplications } from '../../dev/seed/applications/writeApplications';
import { requireApplication, requireVacancy } from '../../functions/applications/applications';
import { closeVacancy as closeVacancyHandler } from '../../functions/applications/closeVacancy';
import { pushService } from '../../functions/notifications/pushService';
import { fetchApplicants } from '../../src/api/applications/applicants';
import { closeVacancy } from '../../src/api/applications/callables';
import type { PageCursor } from '../../src/api/core/pages';
import {
  buildApplication,
  createHiringEmployer,
  createTestApplication,
} from '../helpers/applicationFactories';
import {
  countCvViews,
  readApplicantCounts,
  readNotificationKinds,
  readStages,
} from '../helpers/applicationReads';
import { createTestUser, type TestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';

const NOTE = 'Анкет ирүүлсэнд баярлалаа.';

function closeVacancyAs(
  { firebase }: TestUser,
  vacancyId: string,
  rejectionNote: string | null = NOTE,
) {
  return closeVacancy(firebase, { vacancyId, rejectionNote });
}

async function setUp(stage: Stage) {
  const [hiring, student] = await Promise.all([createHiringEmployer(), createTestUser()]);
  const { id } = await createTestApplication(hiring.vacancy, student.user, { stage });
  return { ...hiring, student, id };
}

it('leaves the applications alone without a rejection note', async () => {
  const { employer, vacancy, id } = await setUp('viewed');
  await closeVacancyAs(employer, vacancy.id, null);
  expect(await readStages(id)).toEqual(['submitted', 'viewed']);
});

it('leaves an offer standing', async () => {
  const { employer, vacancy, id } = await setUp('offered');
  await closeVacancyAs(employer, vacancy.id);
  expect(await readStages(id)).toEqual(['submitted', 'offered']);
});

it('denies a member of another company', async () => {
  const [{ vacancy }, { employer }] = await Promise.all([
    createHiringEmployer(),
    createHiringEmployer(),
  ]);
  await expectErrorCode(closeVacancyAs(employer, vacancy.id), 'forbidden');
});

it('notifies on a repeat an applicant whom an interrupted call had rejected', async () => {
  const { employer, student, vacancy } = await setUp('viewed');
  const send = jest.spyOn(pushService, 'send').mockRejectedValueOnce(new Error('Interrupted'));
  const input = { vacancyId: vacancy.id, rejectionNote: NOTE };
  const caller = { userId: employer.id, ipAddress: '' };
  await expect(closeVacancyHandler.invoke(input, caller)).rejects.toThrow('Interrupted');
  send.mockRestore();

  await closeVacancyAs(employer, vacancy.id);

  expect(await readNotificationKinds(student.id)).toEqual(['application_rejected']);
});

describe('closing twice with an unopened application', () => {
  let scenario: Awaited<ReturnType<typeof setUp>>;

  beforeAll(async () => {
    scenario = await setUp('submitted');
    await closeVacancyAs(scenario.employer, scenario.vacancy.id);
    await closeVacancyAs(scenario.employer, scenario.vacancy.id);
  });

  it('closes the vacancy', async () => {
    expect((await requireVacancy(scenario.vacancy.id)).status).toBe('closed');
  });

  it('rejects it once, with the note', async () => {
    expect((await requireApplication(scenario.id)).history).toMatchObject([
      { stage: 'rejected', note: NOTE },
    ]);
  });

  it('notifies the applicant once', async () => {
    expect(await readNotificationKinds(scenario.student.id)).toEqual(['application_rejected']);
  });

  it('records no view', async () => {
    expect(await countCvViews(scenario.student.id)).toBe(0);
  });
});

describe('a vacancy with 1,000 applicants', () => {
  let hiring: Awaited<ReturnType<typeof createHiringEmployer>>;

  function fetchApplicantPage(stage: Stage | null, cursor: PageCursor | null = null) {
    const filter = { companyId: hiring.company.id, vacancyId: hiring.vacancy.id, stage };
    return fetchApplicants(hiring.employer.firebase, filter, cursor);
  }

  beforeAll(async () => {
    hiring = await createHiringEmployer();
    const { user } = await createTestUser();
    const applications = Array.from({ length: 1000 }, (_, index) =>
      buildApplication(hiring.vacancy, { ...user, id: `applicant-${index}` }),
    );
    await withTriggersDisabled(() => writeApplications(applications));
  });

  it.each([null, 'submitted'] as const)('opens by reading one page for stage=%s', async (stage) => {
    expect((await fetchApplicantPage(stage)).items).toHaveLength(20);
  });

  it('continues with other applicants on the second page', async () => {
    const firstPage = await fetchApplicantPage(null);
    const secondPage = await fetchApplicantPage(null, firstPage.nextCursor);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(40);
  });

  it('rejects them all, and nobody on a repeat', async () => {
    const results = [
      await closeVacancyAs(hiring.employer, hiring.vacancy.id),
      await closeVacancyAs(hiring.employer, hiring.vacancy.id),
    ];
    expect(results).toEqual([{ rejectedCount: 1000 }, { rejectedCount: 0 }]);
    expect(await readApplicantCounts(hiring.vacancy)).toMatchObject({
      submitted: 0,
      rejected: 1000,
    });
  });
});
