import { z } from 'zod';

import { MINUTE_MS } from '../common/dates';
import type { Submission } from './attempt';
import { listItems, selectSections, type Item } from './items';
import { paperSchema, type Paper, type PaperGroup, type PaperSection } from './paper';
import { SKILLS, type Skill } from './practiceTest';

/** What stays fixed while a test is taken. It holds the paper, so the test resumes offline. */
export const sessionSetupSchema = z.object({
  attemptId: z.string(),
  lessonId: z.string(),
  skill: z.enum(SKILLS).nullable(),
  startedAt: z.number(),
  paper: paperSchema,
});

const progressSchema = z.object({
  phase: z.enum(['instructions', 'questions', 'break', 'finished']),
  sectionIndex: z.number(),
  questionIndex: z.number(),
  answers: z.record(z.string(), z.string()),
  flaggedIds: z.array(z.string()),
  isTimerHidden: z.boolean(),
});

const clockSchema = z.object({
  /** Of the current section or break. */
  remainingMs: z.number(),
  /** On questions, over all sections. */
  elapsedMs: z.number(),
  /** By item id, for each writing task opened and each speaking task started. */
  taskElapsedMs: z.record(z.string(), z.number()),
});

/** A tick replaces only `clock`, so whatever shows `progress` does not render again. */
export const sessionStateSchema = z.object({ progress: progressSchema, clock: clockSchema });

export type SessionSetup = z.infer<typeof sessionSetupSchema>;
export type SessionProgress = z.infer<typeof progressSchema>;
export type TestSession = z.infer<typeof sessionStateSchema> & { setup: SessionSetup };

export function getSection(paper: Paper, sectionIndex: number): PaperSection {
  const section = paper.sections[sectionIndex];
  if (!section) throw new RangeError(`No section at sectionIndex=${sectionIndex}`);
  return section;
}

export function listSectionItems(paper: Paper, sectionIndex: number): Item<PaperGroup>[] {
  return listItems(getSection(paper, sectionIndex).groups, sectionIndex);
}

/** The index of the first section of `skill` (of any, for null) after `sectionIndex`. */
export function findNextSectionIndex(
  { paper, skill }: { paper: Paper; skill: Skill | null },
  sectionIndex: number,
): number | undefined {
  return selectSections(paper.sections, skill).find(({ index }) => index > sectionIndex)?.index;
}

export function createSession(setup: SessionSetup): TestSession {
  const sectionIndex = findNextSectionIndex(setup, -1) ?? 0;
  const { minutes } = getSection(setup.paper, sectionIndex);
  return {
    setup,
    progress: {
      phase: 'instructions',
      sectionIndex,
      questionIndex: 0,
      answers: {},
      flaggedIds: [],
      isTimerHidden: false,
    },
    clock: { remainingMs: minutes * MINUTE_MS, elapsedMs: 0, taskElapsedMs: {} },
  };
}

export function buildSubmission({ setup, progress, clock }: TestSession): Submission {
  return {
    id: setup.attemptId,
    lessonId: setup.lessonId,
    version: setup.paper.version,
    skill: setup.skill,
    answers: progress.answers,
    startedAt: setup.startedAt,
    durationMs: Math.round(clock.elapsedMs),
  };
}
