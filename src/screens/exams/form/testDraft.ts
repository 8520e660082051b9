import { testDetailsSchema, type TestDetails } from '@garaa/domain/exams/editing';
import type { QuestionType } from '@garaa/domain/exams/paperQuestion';
import {
  SKILLS_BY_EXAM,
  type Exam,
  type PracticeTest,
  type QuestionGroup,
  type TestSection,
} from '@garaa/domain/exams/practiceTest';
import { z } from 'zod';

const NUMBER_FIELDS = [
  'minutes',
  'breakMinutesAfter',
  'wordLimit',
  'minWordCount',
  'preparationSeconds',
  'responseSeconds',
];

/** A number field holds the stored number until it is edited, and the typed text from then on. */
type NumberInput = number | string;

/** It keeps the fields of every type, so changing the type and back loses nothing. */
export interface QuestionDraft {
  type: QuestionType;
  prompt: string;
  explanation: string;
  answer: string;
  options: string[];
  acceptedAnswers: string[];
  tiles: string[];
  checklist: string[];
}

export interface GroupDraft extends Omit<QuestionGroup, 'questions'> {
  matchingOptions: string[];
  questions: QuestionDraft[];
}

export interface SectionDraft extends Omit<TestSection, 'minutes' | 'groups'> {
  minutes: NumberInput;
  groups: GroupDraft[];
}

export interface TestDraft {
  title: string;
  test: Omit<PracticeTest, 'sections'> & { sections: SectionDraft[] };
}

export function createQuestionDraft(): QuestionDraft {
  return {
    type: 'choice',
    prompt: '',
    explanation: '',
    answer: '',
    options: ['', '', '', ''],
    acceptedAnswers: [''],
    tiles: ['', '', ''],
    checklist: [''],
  };
}

export function createGroupDraft(): GroupDraft {
  return { matchingOptions: [], questions: [] };
}

export function createSectionDraft(exam: Exam): SectionDraft {
  return {
    skill: SKILLS_BY_EXAM[exam][0] ?? 'reading',
    title: '',
    minutes: '',
    instructions: '',
    groups: [],
  };
}

export function createTestDraft(details?: TestDetails): TestDraft {
  if (!details) return { title: '', test: { exam: 'ielts', format: 'drill', sections: [] } };
  const sections = details.test.sections.map((section) => ({
    ...section,
    groups: section.groups.map((group) => ({
      ...createGroupDraft(),
      ...group,
      questions: group.questions.map((question) => ({ ...createQuestionDraft(), ...question })),
    })),
  }));
  return { title: details.title, test: { ...details.test, sections } };
}

/** Leaves out blank fields, so that the schema sees them as absent, and parses typed numbers. */
function cleanFields(draft: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(draft)
      .filter(([, value]) => value !== undefined && !(typeof value === 'string' && !value.trim()))
      .map(([name, value]) => [name, NUMBER_FIELDS.includes(name) ? Number(value) : value]),
  );
}

function cleanGroup({ figure, matchingOptions, questions, ...material }: GroupDraft): object {
  const figureFields = cleanFields(figure ?? {});
  return cleanFields({
    ...material,
    figure: Object.keys(figureFields).length > 0 ? figureFields : undefined,
    matchingOptions: matchingOptions.length > 0 ? matchingOptions : undefined,
    questions: questions.map((question) =>
      cleanFields({ ...question, missingLetterCount: question.answer.trim().length }),
    ),
  });
}

/** Keeps the draft's paths, so each issue of the test's own schema names a field of the form. */
export const testDraftSchema = z.preprocess(({ title, test }: TestDraft) => {
  const sections = test.sections.map((section) =>
    cleanFields({ ...section, groups: section.groups.map(cleanGroup) }),
  );
  return { title, test: { ...test, sections } };
}, testDetailsSchema);
