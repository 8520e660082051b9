import type { PracticeTest } from '@garaa/domain/exams/practiceTest';
import { findCurrentVersion } from '../../functions/exams/practiceTests';
import { buildPracticeTest } from './examBuilders';
import { buildLoadedLesson, createTestCourse } from './learningFactories';

interface TestLesson {
  courseId: string;
  chapterId: string;
  lessonId: string;
  version: string;
}

/** Publishes a course whose test is its chapter's first lesson, or if `isLocked` its second. */
export async function createTestLesson(
  content: PracticeTest = buildPracticeTest(),
  { isLocked = false } = {},
): Promise<TestLesson> {
  const lesson = { ...buildLoadedLesson('test'), kind: 'test' as const, content };
  const courseId = await createTestCourse([
    isLocked ? [buildLoadedLesson('free'), lesson] : [lesson],
  ]);
  const lessonId = `${courseId}_test`;
  const version = (await findCurrentVersion(lessonId)) ?? '';
  return { courseId, chapterId: `${courseId}_chapter-1`, lessonId, version };
}
