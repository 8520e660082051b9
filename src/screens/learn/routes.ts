import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { AccessRequestsScreen } from './AccessRequestsScreen';
import { ChapterFormScreen } from './ChapterFormScreen';
import { CourseFormScreen } from './CourseFormScreen';
import { CourseScreen } from './CourseScreen';
import { CoursesScreen } from './CoursesScreen';
import { EditLessonScreen } from './EditLessonScreen';
import { LessonScreen } from './LessonScreen';
import { NewLessonScreen } from './NewLessonScreen';
import { UnlockCourseScreen } from './UnlockCourseScreen';
import { VocabularyReviewScreen } from './VocabularyReviewScreen';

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

export const LEARN_ROUTES: RouteDefinition[] = [
  defineRoute('Courses', 'courses', CoursesScreen),
  defineRoute('Course', 'courses/:courseId', CourseScreen),
  defineRoute('UnlockCourse', 'courses/:courseId/unlock', UnlockCourseScreen),
  defineRoute('Lesson', 'lessons/:lessonId', LessonScreen),
  defineRoute('VocabularyReview', 'vocabulary-review', VocabularyReviewScreen),
  defineRoute('AccessRequests', 'access-requests', AccessRequestsScreen),
  defineRoute('CourseForm', 'course-form', CourseFormScreen),
  defineRoute('ChapterForm', 'courses/:courseId/chapter-form', ChapterFormScreen),
  defineRoute('NewLesson', 'courses/:courseId/chapters/:chapterId/new/:kind', NewLessonScreen),
  defineRoute('EditLesson', 'lessons/:lessonId/edit', EditLessonScreen),
];
