import { applyStageChange, isChangeApplied, type StageFields } from './stageChange';
import { isFinalStage, listNextStages, STAGES, type Stage } from './stages';

const CAUSES = ['applicant', 'employer', 'opening', 'closing'] as const;
const INTERVIEW = { startsAt: 5000, address: 'Сөүлийн гудамж 12' };

const ALLOWED_TRANSITIONS = [
  'applicant: submitted → withdrawn',
  'applicant: viewed → withdrawn',
  'applicant: shortlisted → withdrawn',
  'applicant: interview → withdrawn',
  'employer: viewed → shortlisted',
  'employer: viewed → interview',
  'employer: viewed → offered',
  'employer: viewed → rejected',
  'employer: shortlisted → interview',
  'employer: shortlisted → offered',
  'employer: shortlisted → rejected',
  'employer: interview → interview',
  'employer: interview → offered',
  'employer: interview → rejected',
  'opening: submitted → viewed',
  'closing: submitted → rejected',
  'closing: viewed → rejected',
  'closing: shortlisted → rejected',
  'closing: interview → rejected',
];

const TRANSITIONS = CAUSES.flatMap((cause) =>
  STAGES.flatMap((from) =>
    STAGES.map((to) => ({ cause, from, to, name: `${cause}: ${from} → ${to}` })),
  ),
);

function buildFields(stage: Stage, overrides: Partial<StageFields> = {}): StageFields {
  return {
    stage,
    history: [{ stage, at: 1, note: null }],
    interview: null,
    updatedAt: 1,
    ...overrides,
  };
}

function withCode(code: string) {
  return expect.objectContaining({ code });
}

describe('applyStageChange', () => {
  it.each(TRANSITIONS.filter(({ name }) => ALLOWED_TRANSITIONS.includes(name)))(
    'allows $name',
    ({ cause, from, to }) => {
      expect(applyStageChange(buildFields(from), { stage: to, cause }, 2).stage).toBe(to);
    },
  );

  it.each(TRANSITIONS.filter(({ name }) => !ALLOWED_TRANSITIONS.includes(name)))(
    'refuses $name',
    ({ cause, from, to }) => {
      expect(() => applyStageChange(buildFields(from), { stage: to, cause }, 2)).toThrow(
        withCode('application_stage_changed'),
      );
    },
  );

  it('appends the change and its note to the history', () => {
    const change = { stage: 'shortlisted', cause: 'employer', note: 'Баярлалаа' } as const;
    expect(applyStageChange(buildFields('viewed'), change, 2).history).toEqual([
      { stage: 'viewed', at: 1, note: null },
      { stage: 'shortlisted', at: 2, note: 'Баярлалаа' },
    ]);
  });

  it('clears the interview at a later stage', () => {
    const fields = buildFields('interview', { interview: INTERVIEW });
    expect(
      applyStageChange(fields, { stage: 'offered', cause: 'employer' }, 2).interview,
    ).toBeNull();
  });

  it('refuses an interview in the past', () => {
    const change = { stage: 'interview', cause: 'employer', interview: INTERVIEW } as const;
    expect(() => applyStageChange(buildFields('viewed'), change, 6000)).toThrow(
      withCode('interview_in_past'),
    );
  });

  describe('with a full history', () => {
    const fields = buildFields('interview', {
      history: Array(12).fill({ stage: 'interview', at: 1, note: null }),
    });

    it('refuses to reschedule', () => {
      const change = { stage: 'interview', cause: 'employer', interview: INTERVIEW } as const;
      expect(() => applyStageChange(fields, change, 2)).toThrow(
        withCode('application_history_full'),
      );
    });

    it('still allows a withdrawal', () => {
      const change = { stage: 'withdrawn', cause: 'applicant' } as const;
      expect(applyStageChange(fields, change, 2).stage).toBe('withdrawn');
    });
  });
});

describe('isChangeApplied', () => {
  const fields = buildFields('interview', { interview: INTERVIEW });

  it('recognises the same interview', () => {
    const change = { stage: 'interview', cause: 'employer', interview: INTERVIEW } as const;
    expect(isChangeApplied(fields, change)).toBe(true);
  });

  it('treats another time as a new change', () => {
    const interview = { ...INTERVIEW, startsAt: 9000 };
    expect(isChangeApplied(fields, { stage: 'interview', cause: 'employer', interview })).toBe(
      false,
    );
  });
});

it('has no transition out of exactly the final stages', () => {
  const terminalStages = STAGES.filter((stage) =>
    CAUSES.every((cause) => listNextStages(stage, cause).length === 0),
  );
  expect(terminalStages).toEqual(STAGES.filter(isFinalStage));
});
