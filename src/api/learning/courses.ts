import {
  chapterSchema,
  courseSchema,
  lessonSchema,
  MAX_CHAPTER_COUNT,
  MAX_COURSE_COUNT,
  MAX_LESSON_COUNT,
  type Chapter,
  type Course,
  type Lesson,
} from '@garaa/domain/learning/course';
import { lessonContentSchema, type LessonContent } from '@garaa/domain/learning/lessonContent';
import { listChapterLessons, sortByPosition } from '@garaa/domain/learning/outline';
import { collection, doc, limit, query, where, type Query } from 'firebase/firestore';
import { fetchDocument, fetchDocuments } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import { watchDocuments, type Watch } from '../core/watch';

export interface ChapterWithLessons extends Chapter {
  lessons: Lesson[];
}

export function watchCourses(
  { firestore }: FirebaseHandles,
  includesDrafts: boolean,
): Watch<Course[]> {
  const filters = includesDrafts ? [] : [where('isPublished', '==', true)];
  const courses = query(collection(firestore, 'courses'), ...filters, limit(MAX_COURSE_COUNT));
  return watchDocuments(courses, courseSchema);
}

export async function fetchChapters(
  { firestore }: FirebaseHandles,
  courseId: string,
  includesDrafts: boolean,
): Promise<ChapterWithLessons[]> {
  const filters = includesDrafts ? [] : [where('isVisible', '==', true)];
  const buildQuery = (name: string, maxCount: number): Query =>
    query(
      collection(firestore, name),
      where('courseId', '==', courseId),
      ...filters,
      limit(maxCount),
    );
  const [chapters, lessons] = await Promise.all([
    fetchDocuments(buildQuery('chapters', MAX_CHAPTER_COUNT), chapterSchema),
    fetchDocuments(buildQuery('lessons', MAX_LESSON_COUNT), lessonSchema),
  ]);
  return sortByPosition(chapters).map((chapter) => ({
    ...chapter,
    lessons: listChapterLessons(lessons, chapter.id),
  }));
}

export function fetchLesson({ firestore }: FirebaseHandles, lessonId: string): Promise<Lesson> {
  return fetchDocument(doc(firestore, 'lessons', lessonId), lessonSchema);
}

export function fetchLessonContent(
  { firestore }: FirebaseHandles,
  lessonId: string,
): Promise<LessonContent> {
  return fetchDocument(doc(firestore, 'lessonContents', lessonId), lessonContentSchema);
}
