import type { RouteDefinition } from '../../navigation/defineRoute';

export type LearnParamList = {
  /** The Learn tab's screen, for an employer, whose tab bar shows the console instead. */
  Courses: undefined;
  Course: { courseId: string };
  UnlockCourse: { courseId: string };
  Lesson: { lessonId: string };
  VocabularyReview: undefined;
  AccessRequests: undefined;
  /** Without its id, each form creates an item. */
  CourseForm: { courseId?: string } | undefined;
  ChapterForm: { courseId: string; chapterId?: string };
  NewLesson: { courseId: string; chapterId: string; kind: string };
  EditLesson: { lessonId: string };
};

export const LEARN_ROUTES: RouteDefinition[] = [];
