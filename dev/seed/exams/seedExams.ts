import { DAY_MS, getDay, MINUTE_MS, toTimeMs } from '@garaa/domain/common/dates';
import type { Answers } from '@garaa/domain/exams/answers';
import { listItems, selectSections } from '@garaa/domain/exams/items';
import type { PracticeTest, Skill } from '@garaa/domain/exams/practiceTest';
import type { Question } from '@garaa/domain/exams/question';
import { lessonSchema } from '@garaa/domain/learning/course';
import { firestore } from '../../../functions/core/admin';
import { requireDocument } from '../../../functions/core/documents';
import { storeAttempt } from '../../../functions/exams/attempts';
import { findCurrentVersion, requirePracticeTest } from '../../../functions/exams/practiceTests';
import { TEST_ACCOUNTS } from '../../testAccounts';

interface SeedAttempt {
  id: string;
  lessonId: string;
  skill: Skill | null;
  correctShare: number;
  minutes: number;
  daysAgo: number;
}

/** Oldest first, because each is compared with those before it. */
const ATTEMPTS: SeedAttempt[] = [
  {
    id: 'ielts-full',
    lessonId: 'ielts_full-test',
    skill: null,
    correctShare: 0.6,
    minutes: 158,
    daysAgo: 16,
  },
  {
    id: 'sat-full',
    lessonId: 'sat_full-test',
    skill: null,
    correctShare: 0.68,
    minutes: 127,
    daysAgo: 9,
  },
  {
    id: 'ielts-reading',
    lessonId: 'ielts_full-test',
    skill: 'reading',
    correctShare: 0.7,
    minutes: 54,
    daysAgo: 2,
  },
];

const ESSAY = `In my opinion, this is an important question for countries like Mongolia, where almost half of the population lives in one city.

On the one hand, the capital offers better universities and more jobs. On the other hand, traffic and air pollution are getting worse every year.`;

function buildAnswer(question: Question, isCorrect: boolean): string {
  switch (question.type) {
    case 'choice':
      return question.options.find((option) => (option === question.answer) === isCorrect) ?? '';
    case 'trueFalseNotGiven':
      return isCorrect ? question.answer : question.answer === 'true' ? 'notGiven' : 'true';
    case 'matching':
    case 'wordCompletion':
      return isCorrect ? question.answer : '';
    case 'text':
    case 'number':
      return (question.acceptedAnswers[0] ?? '').slice(0, isCorrect ? undefined : -1);
    case 'writing':
      return ESSAY;
    default:
      return '';
  }
}

/** Spreads the mistakes evenly over each section. */
function buildAnswers(test: PracticeTest, { skill, correctShare }: SeedAttempt): Answers {
  const items = selectSections(test.sections, skill).flatMap(({ groups, index }) =>
    listItems(groups, index),
  );
  return Object.fromEntries(
    items.map(({ id, number, question }) => {
      const isCorrect = Math.round(number * correctShare) > Math.round((number - 1) * correctShare);
      return [id, buildAnswer(question, isCorrect)];
    }),
  );
}

export async function seedExams(): Promise<void> {
  for (const attempt of ATTEMPTS) {
    const { id, lessonId, skill } = attempt;
    const lesson = await requireDocument(firestore.doc(`lessons/${lessonId}`), lessonSchema);
    const version = await findCurrentVersion(lessonId);
    if (!version) throw new Error(`lessonId=${lessonId} has no test`);
    const answers = buildAnswers(await requirePracticeTest(lessonId, version), attempt);
    const finishedAtMs = toTimeMs(getDay(Date.now() - attempt.daysAgo * DAY_MS), '19:40');
    const durationMs = attempt.minutes * MINUTE_MS;
    const submission = {
      id,
      lessonId,
      version,
      skill,
      answers,
      durationMs,
      startedAt: finishedAtMs - durationMs,
    };
    await storeAttempt(TEST_ACCOUNTS.student.id, lesson, submission, finishedAtMs);
  }
}
