import {
  buildChoices,
  buildPracticeTest,
  buildSection,
  buildSession,
  QUESTIONS,
} from '../../test/helpers/examBuilders';
import { reduceSession, type SessionAction } from './sessionActions';

const SAT = buildPracticeTest(
  [
    buildSection(buildChoices(2), { skill: 'readingWriting', minutes: 32 }),
    buildSection(buildChoices(2), { skill: 'readingWriting', minutes: 32, breakMinutesAfter: 10 }),
    buildSection(buildChoices(2), { skill: 'math', minutes: 35 }),
  ],
  'sat',
);

const START: SessionAction = { type: 'startSection' };
const buildTick = (elapsedMs: number): SessionAction => ({ type: 'tick', elapsedMs });
const buildSectionEnd = (sectionIndex: number): SessionAction => ({
  type: 'endSection',
  sectionIndex,
});
const BOTH_MODULES = [START, buildSectionEnd(0), START, buildSectionEnd(1)];

function runActions(actions: SessionAction[], session = buildSession(SAT)) {
  return actions.reduce(reduceSession, session);
}

it('does not run the clock on the instructions', () => {
  expect(runActions([buildTick(5000)]).clock.remainingMs).toBe(1_920_000);
});

it('ends a section at zero and gives the next its full time', () => {
  expect(runActions([START, buildTick(1_925_000)])).toMatchObject({
    progress: { phase: 'instructions', sectionIndex: 1 },
    clock: { remainingMs: 1_920_000, elapsedMs: 1_920_000 },
  });
});

it('ignores an answer that arrives after its section ended', () => {
  const lateAnswer: SessionAction = { type: 'setAnswer', itemId: '0-0', answer: 'north' };
  expect(runActions([START, buildSectionEnd(0), lateAnswer]).progress.answers).toEqual({});
});

it('ignores a confirmation for a section that has already ended', () => {
  expect(
    runActions([START, buildTick(1_920_000), START, buildSectionEnd(0)]).progress,
  ).toMatchObject({
    phase: 'questions',
    sectionIndex: 1,
  });
});

it('starts the break after the second module', () => {
  expect(runActions(BOTH_MODULES)).toMatchObject({
    progress: { phase: 'break' },
    clock: { remainingMs: 600_000 },
  });
});

it.each([
  ['runs out', buildTick(600_000)],
  ['is skipped', { type: 'endBreak' } as const],
])('opens the next section when the break %s', (_name, action) => {
  expect(runActions([...BOTH_MODULES, action])).toMatchObject({
    progress: { phase: 'instructions', sectionIndex: 2 },
    clock: { remainingMs: 2_100_000, elapsedMs: 0 },
  });
});

it('starts a single skill at its first section', () => {
  expect(buildSession(SAT, 'math').progress.sectionIndex).toBe(2);
});

it('finishes a single skill without its break', () => {
  expect(runActions(BOTH_MODULES, buildSession(SAT, 'readingWriting')).progress.phase).toBe(
    'finished',
  );
});

it('times only the writing task that is open', () => {
  const session = buildSession(
    buildPracticeTest([buildSection([QUESTIONS.writing, QUESTIONS.writing])]),
  );
  const actions: SessionAction[] = [
    START,
    buildTick(3000),
    { type: 'openQuestion', questionIndex: 1 },
    buildTick(1000),
  ];
  expect(runActions(actions, session).clock.taskElapsedMs).toEqual({ '0-0': 3000, '0-1': 1000 });
});
