import { MINUTE_MS } from '../common/dates';
import {
  findNextSectionIndex,
  getSection,
  listSectionItems,
  type SessionProgress,
  type TestSession,
} from './session';

/** Stands for a spoken response, which is not recorded. */
const SPOKEN_ANSWER = 'spoken';

export type SessionAction =
  | { type: 'startSection' | 'endBreak' | 'toggleTimer' }
  /** Names its section, because the time may run out while the confirmation is open. */
  | { type: 'endSection'; sectionIndex: number }
  | { type: 'openQuestion'; questionIndex: number }
  | { type: 'setAnswer'; itemId: string; answer: string }
  | { type: 'toggleFlag' | 'startSpeaking'; itemId: string }
  | { type: 'tick'; elapsedMs: number };

function updateProgress(session: TestSession, changes: Partial<SessionProgress>): TestSession {
  return { ...session, progress: { ...session.progress, ...changes } };
}

function updateClock(session: TestSession, changes: Partial<TestSession['clock']>): TestSession {
  return { ...session, clock: { ...session.clock, ...changes } };
}

function openInstructions(session: TestSession): TestSession {
  const { minutes } = getSection(session.setup.paper, session.progress.sectionIndex);
  return updateClock(updateProgress(session, { phase: 'instructions' }), {
    remainingMs: minutes * MINUTE_MS,
  });
}

/** `sectionIndex` only ever increases, so a finished section cannot be reopened. */
function endSection(session: TestSession): TestSession {
  const { setup, progress } = session;
  const sectionIndex = findNextSectionIndex(setup, progress.sectionIndex);
  if (sectionIndex === undefined) return updateProgress(session, { phase: 'finished' });
  const nextSession = updateProgress(session, { sectionIndex, questionIndex: 0, phase: 'break' });
  const { breakMinutesAfter } = getSection(setup.paper, progress.sectionIndex);
  return breakMinutesAfter
    ? updateClock(nextSession, { remainingMs: breakMinutesAfter * MINUTE_MS })
    : openInstructions(nextSession);
}

function advanceTaskClock(
  { setup, progress, clock }: TestSession,
  elapsedMs: number,
): Record<string, number> {
  const item = listSectionItems(setup.paper, progress.sectionIndex)[progress.questionIndex];
  const isTimed = item && (item.question.type === 'writing' || item.id in clock.taskElapsedMs);
  if (!isTimed) return clock.taskElapsedMs;
  return { ...clock.taskElapsedMs, [item.id]: (clock.taskElapsedMs[item.id] ?? 0) + elapsedMs };
}

function advanceSectionClock(session: TestSession, elapsedMs: number): TestSession {
  const usedMs = Math.min(elapsedMs, session.clock.remainingMs);
  const nextSession = updateClock(session, {
    remainingMs: session.clock.remainingMs - usedMs,
    elapsedMs: session.clock.elapsedMs + usedMs,
    taskElapsedMs: advanceTaskClock(session, usedMs),
  });
  return nextSession.clock.remainingMs > 0 ? nextSession : endSection(nextSession);
}

function setAnswer(session: TestSession, itemId: string, answer: string): TestSession {
  return updateProgress(session, { answers: { ...session.progress.answers, [itemId]: answer } });
}

function reduceQuestions(session: TestSession, action: SessionAction): TestSession {
  const { progress, clock } = session;
  switch (action.type) {
    case 'tick':
      return advanceSectionClock(session, action.elapsedMs);
    case 'endSection':
      return action.sectionIndex === progress.sectionIndex ? endSection(session) : session;
    case 'openQuestion':
      return updateProgress(session, { questionIndex: action.questionIndex });
    case 'setAnswer':
      return setAnswer(session, action.itemId, action.answer);
    case 'startSpeaking':
      return updateClock(setAnswer(session, action.itemId, SPOKEN_ANSWER), {
        taskElapsedMs: { ...clock.taskElapsedMs, [action.itemId]: 0 },
      });
    case 'toggleFlag':
      return updateProgress(session, {
        flaggedIds: progress.flaggedIds.includes(action.itemId)
          ? progress.flaggedIds.filter((id) => id !== action.itemId)
          : [...progress.flaggedIds, action.itemId],
      });
    case 'toggleTimer':
      return updateProgress(session, { isTimerHidden: !progress.isTimerHidden });
    default:
      return session;
  }
}

function reduceBreak(session: TestSession, action: SessionAction): TestSession {
  if (action.type === 'endBreak') return openInstructions(session);
  if (action.type !== 'tick') return session;
  const remainingMs = session.clock.remainingMs - action.elapsedMs;
  return remainingMs > 0 ? updateClock(session, { remainingMs }) : openInstructions(session);
}

/** Returns `session` itself for an action that does not apply to its phase. */
export function reduceSession(session: TestSession, action: SessionAction): TestSession {
  switch (session.progress.phase) {
    case 'instructions':
      return action.type === 'startSection'
        ? updateProgress(session, { phase: 'questions' })
        : session;
    case 'questions':
      return reduceQuestions(session, action);
    case 'break':
      return reduceBreak(session, action);
    case 'finished':
      return session;
  }
}
