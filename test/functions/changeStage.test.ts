import type { ChangeStageInput } from '@garaa/domain/applications/contracts';
import type { Stage } from '@garaa/domain/applications/stages';
import { DAY_MS } from '@garaa/domain/common/dates';
import { requireApplication } from '../../functions/applications/applications';
import { writeStageChange } from '../../functions/applications/stageChanges';
import { firestore } from '../../functions/core/admin';
import { watchInterviews } from '../../src/api/applications/applicants';
import { changeStage, withdrawApplication } from '../../src/api/applications/callables';
import { createHiringEmployer, createTestApplication } from '../helpers/applicationFactories';
import {
  readApplicantCounts,
  readNotificationKinds,
  readStages,
} from '../helpers/applicationReads';
import { createTestUser, type TestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { waitUntil } from '../helpers/waitUntil';

// Every cell of the transition table is tested in domain/applications/stageChange.test.ts.

const INTERVIEW = { startsAt: Date.now() + DAY_MS, address: 'Сөүлийн гудамж 12' };

async function setUp(stage: Stage) {
  const [hiring, student] = await Promise.all([createHiringEmployer(), createTestUser()]);
  const { id } = await createTestApplication(hiring.vacancy, student.user, { stage });

  function moveApplication(
    nextStage: Stage,
    input?: Partial<ChangeStageInput>,
    user: TestUser = hiring.employer,
  ) {
    const interview = nextStage === 'interview' ? INTERVIEW : null;
    return changeStage(user.firebase, {
      applicationId: id,
      stage: nextStage,
      note: null,
      interview,
      ...input,
    });
  }
  return {
    ...hiring,
    student,
    id,
    moveApplication,
    withdraw: () => withdrawApplication(student.firebase, id),
  };
}

describe('changeStage', () => {
  it.each(['shortlisted', 'interview', 'offered', 'rejected'] as const)(
    'tells the applicant of a move to %s',
    async (stage) => {
      const { moveApplication, student } = await setUp('viewed');
      await moveApplication(stage);
      await waitUntil(async () =>
        expect(await readNotificationKinds(student.id)).toEqual([`application_${stage}`]),
      );
    },
  );

  it('stores the interview and the note', async () => {
    const { moveApplication, id } = await setUp('viewed');
    await moveApplication('interview', { note: ' Үнэмлэхээ авч ирээрэй ' });
    expect(await requireApplication(id)).toMatchObject({
      stage: 'interview',
      interview: INTERVIEW,
      history: [{ stage: 'viewed' }, { stage: 'interview', note: 'Үнэмлэхээ авч ирээрэй' }],
    });
  });

  it("lists the interview among the company's upcoming ones", async () => {
    const { moveApplication, id, employer, company } = await setUp('viewed');
    await moveApplication('interview');
    const onData = jest.fn();
    const stop = watchInterviews(employer.firebase, company.id, Date.now())(onData, onData);
    await waitUntil(() => onData.mock.calls.length > 0).finally(stop);
    expect(onData).toHaveBeenCalledWith([expect.objectContaining({ id })]);
  });

  it('recounts both stages', async () => {
    const { moveApplication, vacancy } = await setUp('viewed');
    await moveApplication('shortlisted');
    await waitUntil(async () =>
      expect(await readApplicantCounts(vacancy)).toMatchObject({ viewed: 0, shortlisted: 1 }),
    );
  });

  it('adds no entry when a request is repeated', async () => {
    const { moveApplication, id } = await setUp('viewed');
    await moveApplication('interview');
    await moveApplication('interview');
    expect(await readStages(id)).toEqual(['submitted', 'viewed', 'interview']);
  });

  it.each([
    ['submitted', 'rejected'],
    ['submitted', 'viewed'],
    ['viewed', 'withdrawn'],
    ['interview', 'shortlisted'],
    ['withdrawn', 'offered'],
  ] as const)('refuses a member the move from %s to %s', async (from, to) => {
    const { moveApplication } = await setUp(from);
    await expectErrorCode(moveApplication(to), 'application_stage_changed');
  });

  it('refuses an interview without its details', async () => {
    const { moveApplication } = await setUp('viewed');
    await expectErrorCode(moveApplication('interview', { interview: null }), 'invalid_input');
  });

  it('denies the applicant', async () => {
    const { moveApplication, student } = await setUp('viewed');
    await expectErrorCode(moveApplication('offered', {}, student), 'forbidden');
  });

  it('denies a member of another company', async () => {
    const [{ moveApplication }, { employer }] = await Promise.all([
      setUp('viewed'),
      createHiringEmployer(),
    ]);
    await expectErrorCode(moveApplication('offered', {}, employer), 'forbidden');
  });
});

describe('withdrawApplication', () => {
  it("tells the vacancy's contact", async () => {
    const { withdraw, employer } = await setUp('interview');
    await withdraw();
    await waitUntil(async () =>
      expect(await readNotificationKinds(employer.id)).toEqual(['application_withdrawn']),
    );
  });

  it('recounts when the function stops right after its commit', async () => {
    const { id, vacancy } = await setUp('viewed');
    await firestore.runTransaction(async (transaction) => {
      const application = await requireApplication(id, transaction);
      writeStageChange(transaction, application, { stage: 'withdrawn', cause: 'applicant' });
    });
    await waitUntil(async () =>
      expect(await readApplicantCounts(vacancy)).toMatchObject({ viewed: 0, withdrawn: 1 }),
    );
  });

  it('refuses a final stage', async () => {
    const { withdraw } = await setUp('offered');
    await expectErrorCode(withdraw(), 'application_stage_changed');
  });

  it('denies a member of the company', async () => {
    const { employer, id } = await setUp('viewed');
    await expectErrorCode(withdrawApplication(employer.firebase, id), 'forbidden');
  });
});

it('lets exactly one of a racing withdrawal and offer stand, and the history agrees', async () => {
  const { moveApplication, withdraw, id } = await setUp('viewed');
  const [withdrawal, offer] = await Promise.allSettled([withdraw(), moveApplication('offered')]);
  const expectedStage = offer.status === 'fulfilled' ? 'offered' : 'withdrawn';

  expect([withdrawal.status, offer.status].sort()).toEqual(['fulfilled', 'rejected']);
  expect(await requireApplication(id)).toMatchObject({
    stage: expectedStage,
    history: [{ stage: 'viewed' }, { stage: expectedStage }],
  });
});
