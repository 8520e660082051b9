import { AppError } from '../common/errors';
import {
  isFreeLesson,
  MAX_CHAPTER_COUNT,
  MAX_LESSON_COUNT,
  type Chapter,
  type Course,
  type Lesson,
} from './course';

export interface CourseOutline {
  course: Course;
  chapters: Chapter[];
  lessons: Lesson[];
}

export type LessonMetadata = Pick<
  Lesson,
  'id' | 'courseId' | 'chapterId' | 'kind' | 'title' | 'durationMinutes' | 'itemCount'
> & {
  /** By default a new lesson is a draft, and an existing one keeps its state. */
  isPublished?: boolean;
};

export type MoveDirection = 'up' | 'down';

export function sortByPosition<Item extends { position: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.position - second.position);
}

export function getNextPosition(items: readonly { position: number }[]): number {
  return Math.max(0, ...items.map(({ position }) => position)) + 1;
}

export function listChapterLessons(lessons: readonly Lesson[], chapterId: string): Lesson[] {
  return sortByPosition(lessons.filter((lesson) => lesson.chapterId === chapterId));
}

export function requireItem<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new AppError('not_found', `The outline has no item with id=${id}`);
  return item;
}

/** Replaces the items that share an id with `changedItems`, and appends the others. */
export function upsertItems<Item extends { id: string }>(
  items: readonly Item[],
  changedItems: readonly Item[],
): Item[] {
  return [...new Map([...items, ...changedItems].map((item) => [item.id, item])).values()];
}

/** The item and its neighbour with their positions exchanged, or nothing at the list's end. */
export function swapWithNeighbor<Item extends { id: string; position: number }>(
  siblings: readonly Item[],
  id: string,
  direction: MoveDirection,
): Item[] {
  const item = requireItem(siblings, id);
  const sortedItems = sortByPosition(siblings);
  const neighbor = sortedItems[sortedItems.indexOf(item) + (direction === 'up' ? -1 : 1)];
  if (!neighbor) return [];
  return [
    { ...item, position: neighbor.position },
    { ...neighbor, position: item.position },
  ];
}

/** Updates a lesson in its current chapter, or appends a new one to `metadata.chapterId`. */
export function upsertLesson(
  outline: CourseOutline,
  metadata: LessonMetadata,
  isEdited: boolean,
): CourseOutline {
  const { id, kind, title, durationMinutes, itemCount } = metadata;
  const current = outline.lessons.find((lesson) => lesson.id === id);
  const chapter = requireItem(outline.chapters, current?.chapterId ?? metadata.chapterId);
  const lesson: Lesson = {
    id,
    kind,
    title,
    durationMinutes,
    itemCount,
    isEdited,
    courseId: outline.course.id,
    chapterId: chapter.id,
    position: current?.position ?? getNextPosition(listChapterLessons(outline.lessons, chapter.id)),
    isPublished: metadata.isPublished ?? current?.isPublished ?? false,
    order: null,
    isVisible: false,
  };
  return { ...outline, lessons: upsertItems(outline.lessons, [lesson]) };
}

function assertWithinLimits({ chapters, lessons }: CourseOutline): void {
  if (chapters.length > MAX_CHAPTER_COUNT) {
    throw new AppError('chapter_limit_reached', `chapterCount exceeds ${MAX_CHAPTER_COUNT}`);
  }
  if (lessons.length > MAX_LESSON_COUNT) {
    throw new AppError('lesson_limit_reached', `lessonCount exceeds ${MAX_LESSON_COUNT}`);
  }
}

/**
 * Recomputes every field that follows from positions and publication states. A chapter with any
 * published lesson therefore has exactly one whose `order` is 1.
 */
export function deriveOutline(outline: CourseOutline): CourseOutline {
  assertWithinLimits(outline);
  const { course } = outline;
  const chapters: Chapter[] = [];
  const lessons: Lesson[] = [];
  const listedLessons: Lesson[] = [];
  for (const chapter of sortByPosition(outline.chapters)) {
    const isChapterOpen = course.isPublished && chapter.isPublished;
    let publishedCount = 0;
    for (const source of listChapterLessons(outline.lessons, chapter.id)) {
      if (source.isPublished) publishedCount += 1;
      const order = source.isPublished ? publishedCount : null;
      const lesson = { ...source, order, isVisible: isChapterOpen && source.isPublished };
      lessons.push(lesson);
      if (chapter.isPublished && lesson.isPublished) listedLessons.push(lesson);
    }
    chapters.push({ ...chapter, isVisible: isChapterOpen && publishedCount > 0 });
  }
  const lessonIds = listedLessons.map(({ id }) => id);
  const freeLessonIds = listedLessons.filter(isFreeLesson).map(({ id }) => id);
  return {
    course: { ...course, lessonIds, freeLessonIds, chapterCount: freeLessonIds.length },
    chapters,
    lessons,
  };
}
