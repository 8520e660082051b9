import type { Course } from './course';
import {
  calculateCourseProgress,
  findNextLessonId,
  type CourseProgress,
  type LessonProgress,
} from './progress';

/** A lesson that the user opened or completed. */
export interface LessonVisit {
  lessonId: string;
  visitedAt: number;
}

/** A course as one user sees it. */
export interface StudiedCourse extends Course {
  isUnlocked: boolean;
  completedIds: string[];
  progress: CourseProgress;
  nextLessonId: string | null;
  /** Null if the user has not started it. */
  studiedAt: number | null;
}

export function toStudiedCourse(
  course: Course,
  isUnlocked: boolean,
  completions: readonly LessonProgress[],
  lastOpened: LessonVisit | null,
): StudiedCourse {
  const completedIds = completions.map(({ id }) => id);
  const [lastVisit] = completions
    .map(({ id, completedAt }) => ({ lessonId: id, visitedAt: completedAt }))
    .concat(lastOpened ?? [])
    .filter(({ lessonId }) => course.lessonIds.includes(lessonId))
    .sort((first, second) => second.visitedAt - first.visitedAt);
  return {
    ...course,
    isUnlocked,
    completedIds,
    progress: calculateCourseProgress(course, completedIds),
    nextLessonId: findNextLessonId(course, isUnlocked, completedIds, lastVisit?.lessonId ?? null),
    studiedAt: lastVisit?.visitedAt ?? null,
  };
}

/** The most recently studied course that has a next lesson, or else the first one that has. */
export function findCourseToContinue(courses: readonly StudiedCourse[]): StudiedCourse | null {
  return courses
    .filter(({ nextLessonId }) => nextLessonId !== null)
    .reduce<StudiedCourse | null>(
      (latest, course) =>
        latest && (latest.studiedAt ?? 0) >= (course.studiedAt ?? 0) ? latest : course,
      null,
    );
}

/** An editor can open drafts too, which `lessonIds` omits. */
export function canOpenLesson(course: StudiedCourse, lessonId: string): boolean {
  return course.isUnlocked || course.freeLessonIds.includes(lessonId);
}
