import { z } from 'zod';

import type { PaperQuestion } from './paperQuestion';
import type { Skill } from './practiceTest';

/** `{sectionIndex}-{questionIndex}`, which is stable within one version of a test. */
export const itemIdSchema = z.string().regex(/^\d-\d{1,4}$/);

interface AnyGroup {
  questions: readonly unknown[];
}

/** A question with its position in the test. `Group` has keys on the server and in a review. */
export interface Item<Group extends AnyGroup> {
  id: string;
  /** From 1 within its section. */
  number: number;
  groupId: string;
  indexInGroup: number;
  group: Group;
  question: Group['questions'][number];
}

export function listItems<Group extends AnyGroup>(
  groups: readonly Group[],
  sectionIndex: number,
): Item<Group>[] {
  return groups
    .flatMap((group, groupIndex) =>
      group.questions.map((question, indexInGroup) => ({
        groupId: `${sectionIndex}-${groupIndex}`,
        indexInGroup,
        group,
        question,
      })),
    )
    .map((item, index) => ({ ...item, id: `${sectionIndex}-${index}`, number: index + 1 }));
}

/** The sections of `skill`, or all of them for null, each with its index in the whole test. */
export function selectSections<Section extends { skill: Skill }>(
  sections: readonly Section[],
  skill: Skill | null,
): (Section & { index: number })[] {
  return sections
    .map((section, index) => ({ ...section, index }))
    .filter((section) => skill === null || section.skill === skill);
}

export function listSkills(sections: readonly { skill: Skill }[]): Skill[] {
  return [...new Set(sections.map(({ skill }) => skill))];
}

export function countItems(sections: readonly { groups: readonly AnyGroup[] }[]): number {
  return sections.flatMap(({ groups }) => groups.flatMap(({ questions }) => questions)).length;
}

export function sumMinutes(sections: readonly { minutes: number }[]): number {
  return sections.reduce((total, { minutes }) => total + minutes, 0);
}

export function isSelfAssessed({ type }: Pick<PaperQuestion, 'type'>): boolean {
  return type === 'writing' || type === 'speaking';
}
