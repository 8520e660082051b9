import { paperSchema } from '@garaa/domain/exams/paper';
import type { PracticeTest, TestSection } from '@garaa/domain/exams/practiceTest';
import type { Question } from '@garaa/domain/exams/question';
import { createSession, type TestSession } from '@garaa/domain/exams/session';

const KEY = { explanation: 'Тайлбар' };
const SELF_ASSESSMENT = { ...KEY, modelAnswer: 'Model answer', checklist: ['Шалгуур'] };

export const QUESTIONS = {
  choice: {
    ...KEY,
    type: 'choice',
    prompt: 'Pick one.',
    options: ['north', 'south'],
    answer: 'north',
  },
  trueFalseNotGiven: { ...KEY, type: 'trueFalseNotGiven', prompt: 'Ice floats.', answer: 'true' },
  text: {
    ...KEY,
    type: 'text',
    prompt: 'Meet in the ___.',
    wordLimit: 2,
    acceptedAnswers: ['city centre', 'city center'],
  },
  number: { ...KEY, type: 'number', prompt: 'Solve 2x = 7.', acceptedAnswers: ['7/2'] },
  wordCompletion: {
    ...KEY,
    type: 'wordCompletion',
    prompt: 'lay___',
    prefix: 'lay',
    missingLetterCount: 3,
    answer: 'ers',
  },
  sentenceBuilding: {
    ...KEY,
    type: 'sentenceBuilding',
    prompt: 'Reply.',
    tiles: ['it', 'is', 'where', 'are'],
    acceptedAnswers: ['Where is it'],
  },
  writing: { ...SELF_ASSESSMENT, type: 'writing', prompt: 'Write.', minutes: 7, minWordCount: 100 },
  speaking: {
    ...SELF_ASSESSMENT,
    type: 'speaking',
    prompt: 'Speak.',
    preparationSeconds: 15,
    responseSeconds: 45,
  },
} satisfies Record<string, Question>;

/** Choice questions titled `Question 1` and so on, whose answer is `north`. */
export function buildChoices(count: number): Question[] {
  return Array.from({ length: count }, (_, index) => ({
    ...QUESTIONS.choice,
    prompt: `Question ${index + 1}`,
  }));
}

export function buildSection(
  questions: Question[],
  overrides: Partial<TestSection> = {},
): TestSection {
  return {
    skill: 'reading',
    title: 'Унших',
    minutes: 10,
    instructions: 'Заавартай танилцана уу.',
    groups: [{ questions }],
    ...overrides,
  };
}

export function buildPracticeTest(
  sections = [buildSection(buildChoices(4))],
  exam: PracticeTest['exam'] = 'ielts',
): PracticeTest {
  return { exam, format: 'full', sections };
}

export function buildSession(
  test: PracticeTest,
  skill: TestSection['skill'] | null = null,
): TestSession {
  const paper = paperSchema.parse({ ...test, version: '0'.repeat(64) });
  return createSession({ attemptId: 'attempt', lessonId: 'lesson', skill, startedAt: 0, paper });
}
