import type { RouteDefinition } from '../../navigation/defineRoute';

export type ExamsParamList = {
  TestIntro: { lessonId: string };
  /** Without `lessonId` it creates a test at the end of the chapter. */
  TestForm: { courseId: string; chapterId: string; lessonId?: string };
};

export const EXAMS_ROUTES: RouteDefinition[] = [];
