import { AppError } from '@garaa/domain/common/errors';
import {
  chapterSchema,
  courseSchema,
  lessonSchema,
  MAX_COURSE_COUNT,
  type Course,
  type CourseDetails,
} from '@garaa/domain/learning/course';
import { deriveOutline, getNextPosition, type CourseOutline } from '@garaa/domain/learning/outline';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { firestore } from '../core/admin';
import { findDocument, findDocuments } from '../core/documents';
import { getCourseReference } from './references';

export function listCourses(transaction: Transaction): Promise<Course[]> {
  return findDocuments(firestore.collection('courses'), courseSchema, transaction);
}

/** Reading the course first makes concurrent changes to one course run one after another. */
export async function findOutline(
  courseId: string,
  transaction?: Transaction,
): Promise<CourseOutline | null> {
  const course = await findDocument(getCourseReference(courseId), courseSchema, transaction);
  if (!course) return null;
  const buildQuery = (name: string): Query =>
    firestore.collection(name).where('courseId', '==', courseId);
  const [chapters, lessons] = await Promise.all([
    findDocuments(buildQuery('chapters'), chapterSchema, transaction),
    findDocuments(buildQuery('lessons'), lessonSchema, transaction),
  ]);
  return { course, chapters, lessons };
}

/** The unsaved outline of a draft course at the end of the catalogue. */
export async function createOutline(
  transaction: Transaction,
  id: string,
  details: CourseDetails,
): Promise<CourseOutline> {
  const courses = await listCourses(transaction);
  if (courses.length >= MAX_COURSE_COUNT) {
    throw new AppError('course_limit_reached', `courseCount reached ${MAX_COURSE_COUNT}`);
  }
  const course = {
    ...details,
    id,
    position: getNextPosition(courses),
    isPublished: false,
    isEdited: false,
    chapterCount: 0,
    lessonIds: [],
    freeLessonIds: [],
  };
  return { course, chapters: [], lessons: [] };
}

function writeChangedItems(
  transaction: Transaction,
  collectionName: string,
  storedItems: { id: string }[],
  items: { id: string }[],
): void {
  for (const item of items) {
    const { id, ...fields } = item;
    const storedItem = storedItems.find((candidate) => candidate.id === id);
    if (isDeepStrictEqual(storedItem, item)) continue;
    const reference = firestore.collection(collectionName).doc(id);
    // `create` fails if the id belongs to another course, which `set` would overwrite.
    if (storedItem) transaction.set(reference, fields);
    else transaction.create(reference, fields);
  }
}

/** Derives the order and visibility of `outline`, and writes what differs from `stored`. */
export function writeOutline(
  transaction: Transaction,
  stored: CourseOutline | null,
  outline: CourseOutline,
): void {
  const { course, chapters, lessons } = deriveOutline(outline);
  writeChangedItems(transaction, 'courses', stored ? [stored.course] : [], [course]);
  writeChangedItems(transaction, 'chapters', stored?.chapters ?? [], chapters);
  writeChangedItems(transaction, 'lessons', stored?.lessons ?? [], lessons);
}

/** Reads and then writes, so the transaction's other reads must come first. */
export async function changeOutline(
  transaction: Transaction,
  courseId: string,
  change: (outline: CourseOutline) => CourseOutline,
): Promise<void> {
  const stored = await findOutline(courseId, transaction);
  if (!stored) throw new AppError('not_found', `No course with courseId=${courseId}`);
  writeOutline(transaction, stored, change(stored));
}
