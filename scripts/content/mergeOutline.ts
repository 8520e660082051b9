import { countQuestions } from '@garaa/domain/exams/testStatistics';
import { courseDetailsSchema, type Chapter } from '@garaa/domain/learning/course';
import { countLessonItems } from '@garaa/domain/learning/lessonContent';
import {
  getNextPosition,
  listChapterLessons,
  requireItem,
  sortByPosition,
  upsertItems,
  upsertLesson,
  type CourseOutline,
} from '@garaa/domain/learning/outline';
import type { LoadedCourse } from './loadContent';
import type { LoadedLesson } from './loadLesson';

export interface OutlineChanges {
  /** The lessons whose content was stored from their files. */
  storedIds: string[];
  /** The lessons whose files are new, which are published. */
  addedIds: string[];
  /** The lessons whose files are gone, which are unpublished. */
  removedIds: string[];
  /** Whether the course keeps the details, chapter titles and order that an editor gave it. */
  keepsOutline: boolean;
}

export function getLessonId(subject: string, { fileName }: LoadedLesson): string {
  return `${subject}_${fileName.replace(/\.yaml$/, '')}`;
}

function getChapterId(subject: string, chapterIndex: number): string {
  return `${subject}_chapter-${chapterIndex + 1}`;
}

function addMissingChapters(outline: CourseOutline, source: LoadedCourse): CourseOutline {
  const chapters = [...outline.chapters];
  source.chapters.forEach(({ title }, index) => {
    const id = getChapterId(source.subject, index);
    if (chapters.some((chapter) => chapter.id === id)) return;
    const position = getNextPosition(chapters);
    const courseId = source.subject;
    chapters.push({ id, courseId, title, position, isPublished: true, isVisible: false });
  });
  return { ...outline, chapters };
}

/** Numbers `listedItems` from 1, followed by the other `siblings` in their stored order. */
function assignPositions<Item extends { id: string; position: number }>(
  listedItems: Item[],
  siblings: Item[],
): Item[] {
  const otherItems = siblings.filter(({ id }) => !listedItems.some((item) => item.id === id));
  return [...listedItems, ...sortByPosition(otherItems)].map((item, index) => ({
    ...item,
    position: index + 1,
  }));
}

/** Applies course.yaml. Chapters and lessons that editors created follow the listed ones. */
function applyCourseFile(outline: CourseOutline, source: LoadedCourse): CourseOutline {
  const listedChapters: Chapter[] = [];
  let { lessons } = outline;
  source.chapters.forEach((chapter, index) => {
    const chapterId = getChapterId(source.subject, index);
    const listedLessons = chapter.lessons.map((lesson) => ({
      ...requireItem(lessons, getLessonId(source.subject, lesson)),
      chapterId,
    }));
    const siblings = listChapterLessons(lessons, chapterId);
    lessons = upsertItems(lessons, assignPositions(listedLessons, siblings));
    listedChapters.push({ ...requireItem(outline.chapters, chapterId), title: chapter.title });
  });
  return {
    course: { ...outline.course, ...courseDetailsSchema.parse(source), isEdited: false },
    chapters: assignPositions(listedChapters, outline.chapters),
    lessons,
  };
}

export function mergeOutline(
  stored: CourseOutline,
  source: LoadedCourse,
  { storedIds, addedIds, removedIds, keepsOutline }: OutlineChanges,
): CourseOutline {
  let outline = addMissingChapters(stored, source);
  source.chapters.forEach((chapter, chapterIndex) => {
    for (const lesson of chapter.lessons) {
      const id = getLessonId(source.subject, lesson);
      if (!storedIds.includes(id)) continue;
      const metadata = {
        ...lesson,
        id,
        courseId: source.subject,
        chapterId: getChapterId(source.subject, chapterIndex),
        itemCount:
          lesson.kind === 'test' ? countQuestions(lesson.content) : countLessonItems(lesson),
        isPublished: addedIds.includes(id) ? true : undefined,
      };
      outline = upsertLesson(outline, metadata, false);
    }
  });
  const lessons = outline.lessons.map((lesson) =>
    removedIds.includes(lesson.id) ? { ...lesson, isPublished: false } : lesson,
  );
  return keepsOutline ? { ...outline, lessons } : applyCourseFile({ ...outline, lessons }, source);
}
