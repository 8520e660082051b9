import { AppError } from '../common/errors';
import type { Application, Interview } from './application';
import { canChangeStage, isFinalStage, type Stage, type StageCause } from './stages';

/** Bounds rescheduling, the only transition that can repeat. A final stage is always possible. */
const MAX_ACTIVE_HISTORY_LENGTH = 12;

export interface StageChange {
  stage: Stage;
  cause: StageCause;
  note?: string | null;
  interview?: Interview | null;
}

export type StageFields = Pick<Application, 'stage' | 'history' | 'interview' | 'updatedAt'>;

/** Whether `change` is the application's latest change, as when a timed-out request is retried. */
export function isChangeApplied(application: StageFields, change: StageChange): boolean {
  const { stage, note = null, interview } = change;
  const hasSameInterview =
    !interview ||
    (interview.startsAt === application.interview?.startsAt &&
      interview.address === application.interview.address);
  const lastEntry = application.history.at(-1);
  return lastEntry?.stage === stage && lastEntry.note === note && hasSameInterview;
}

/** The application's fields after `change`. Throws if the transition table refuses it. */
export function applyStageChange(
  application: StageFields,
  { stage, cause, note = null, interview }: StageChange,
  nowMs: number,
): StageFields {
  if (!canChangeStage(application.stage, stage, cause)) {
    throw new AppError(
      'application_stage_changed',
      `Invalid stage transition: from=${application.stage} to=${stage} cause=${cause}`,
    );
  }
  if (!isFinalStage(stage) && application.history.length >= MAX_ACTIVE_HISTORY_LENGTH) {
    throw new AppError(
      'application_history_full',
      `history has reached maxLength=${MAX_ACTIVE_HISTORY_LENGTH}`,
    );
  }
  if (interview && interview.startsAt <= nowMs) {
    throw new AppError('interview_in_past', `interview.startsAt=${interview.startsAt} has passed`);
  }
  return {
    stage,
    history: [...application.history, { stage, at: nowMs, note }],
    interview: interview ?? null,
    updatedAt: nowMs,
  };
}
