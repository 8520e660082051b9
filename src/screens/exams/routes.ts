import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { TestFormScreen } from './TestFormScreen';
import { TestIntroScreen } from './TestIntroScreen';
import { TestResultScreen } from './TestResultScreen';
import { TestReviewScreen } from './TestReviewScreen';
import { TestRunnerScreen } from './TestRunnerScreen';

export type ExamsParamList = {
  TestIntro: { lessonId: string };
  TestRunner: { lessonId: string };
  TestResult: { lessonId: string; attemptId: string };
  TestReview: { lessonId: string; attemptId: string };
  /** Without `lessonId` it creates a test at the end of the chapter. */
  TestForm: { courseId: string; chapterId: string; lessonId?: string };
};

export const EXAMS_ROUTES: RouteDefinition[] = [
  defineRoute('TestIntro', 'tests/:lessonId', TestIntroScreen),
  defineRoute('TestRunner', 'tests/:lessonId/run', TestRunnerScreen),
  defineRoute('TestResult', 'tests/:lessonId/attempts/:attemptId', TestResultScreen),
  defineRoute('TestReview', 'tests/:lessonId/attempts/:attemptId/review', TestReviewScreen),
  defineRoute('TestForm', 'test-form/:courseId/:chapterId/:lessonId?', TestFormScreen),
];
