import { z } from 'zod';

export const stageSchema = z.enum([
  'submitted',
  'viewed',
  'shortlisted',
  'interview',
  'offered',
  'rejected',
  'withdrawn',
]);
export type Stage = z.infer<typeof stageSchema>;
export const STAGES = stageSchema.options;

export function isFinalStage(stage: Stage): boolean {
  return stage === 'offered' || stage === 'rejected' || stage === 'withdrawn';
}

/** The stages that still wait for an answer. */
export const ACTIVE_STAGES = STAGES.filter((stage) => !isFinalStage(stage));

/** What changes a stage: either party's choice, opening the application or closing its vacancy. */
export type StageCause = 'applicant' | 'employer' | 'opening' | 'closing';

const STAGE_TRANSITIONS: Record<Stage, Partial<Record<StageCause, readonly Stage[]>>> = {
  submitted: { opening: ['viewed'], applicant: ['withdrawn'], closing: ['rejected'] },
  viewed: {
    employer: ['shortlisted', 'interview', 'offered', 'rejected'],
    applicant: ['withdrawn'],
    closing: ['rejected'],
  },
  shortlisted: {
    employer: ['interview', 'offered', 'rejected'],
    applicant: ['withdrawn'],
    closing: ['rejected'],
  },
  interview: {
    // From `interview` to `interview` reschedules it.
    employer: ['offered', 'interview', 'rejected'],
    applicant: ['withdrawn'],
    closing: ['rejected'],
  },
  offered: {},
  rejected: {},
  withdrawn: {},
};

/** The stages that `cause` can lead to, the usual next one first. */
export function listNextStages(currentStage: Stage, cause: StageCause): readonly Stage[] {
  return STAGE_TRANSITIONS[currentStage][cause] ?? [];
}

export function canChangeStage(currentStage: Stage, nextStage: Stage, cause: StageCause): boolean {
  return listNextStages(currentStage, cause).includes(nextStage);
}
