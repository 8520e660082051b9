import { countQuestions } from '@garaa/domain/exams/testStatistics';
import { listLessons, type LoadedCourse } from './loadContent';

export interface ContentSummary {
  /** By subject, for the language and AI courses. */
  lessonCounts: Record<string, number>;
  /** By exam. */
  fullTestQuestionCounts: Record<string, number>;
}

export function summarizeContent(courses: LoadedCourse[]): ContentSummary {
  const fullTests = courses
    .flatMap(listLessons)
    .flatMap((lesson) =>
      lesson.kind === 'test' && lesson.content.format === 'full' ? [lesson.content] : [],
    );
  return {
    lessonCounts: Object.fromEntries(
      courses
        .filter(({ category }) => category !== 'exam')
        .map((course) => [course.subject, listLessons(course).length]),
    ),
    fullTestQuestionCounts: Object.fromEntries(
      fullTests.map((test) => [test.exam, countQuestions(test)]),
    ),
  };
}
