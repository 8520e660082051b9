import type { LessonContent } from '@garaa/domain/learning/lessonContent';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getEntitlementReference } from '../../functions/learning/references';
import type { LoadedCourse } from '../../scripts/content/loadContent';
import type { LoadedLesson } from '../../scripts/content/loadLesson';
import { publishCourse } from '../../scripts/content/publishCourse';

export const TEST_QUESTION = {
  prompt: 'She ___ here.',
  choices: ['work', 'works'],
  answer: 'works',
  explanation: 'Гуравдугаар биед -s залгана.',
};

export function buildWord(word = 'bus', meaning = 'автобус') {
  return { word, reading: '', meaning, example: `A ${word}.`, exampleTranslation: 'Жишээ.' };
}

export function buildGrammar(heading = 'Одоо цаг'): LessonContent {
  const section = { heading, body: 'Байнгын үйлийг заана.', examples: [], tip: '' };
  return { kind: 'grammar', content: { sections: [section], questions: [TEST_QUESTION] } };
}

/** A lesson as loaded from `<name>.yaml`, titled `Хичээл <name>`. */
export function buildLoadedLesson(
  name: string,
  body = buildGrammar(`Дүрэм ${name}`),
): LoadedLesson {
  const details = { title: `Хичээл ${name}`, durationMinutes: 5 };
  return { ...body, ...details, fileName: `${name}.yaml`, audioClips: [] };
}

/** By default two chapters, with the grammar lessons 1-1, 1-2 and 2-1, 2-2. */
export function buildLoadedCourse(
  chapters = [
    ['1-1', '1-2'].map((name) => buildLoadedLesson(name)),
    ['2-1', '2-2'].map((name) => buildLoadedLesson(name)),
  ],
  subject = `course-${randomUUID().slice(0, 8)}`,
): LoadedCourse {
  return {
    subject,
    category: 'language',
    title: 'Герман хэл',
    description: 'Анхан шатны сургалт.',
    level: 'Анхан шат',
    chapters: chapters.map((lessons, index) => ({ title: `Бүлэг ${index + 1}`, lessons })),
  };
}

/** Publishes a course and returns its id. A lesson's id is `<courseId>_<name>`. */
export async function createTestCourse(chapters?: LoadedLesson[][]): Promise<string> {
  return (await publishCourse(buildLoadedCourse(chapters))).courseId;
}

export async function grantTestEntitlement(userId: string, courseId: string): Promise<void> {
  await getEntitlementReference(userId, courseId).set({ courseId, grantedAt: Timestamp.now() });
}
