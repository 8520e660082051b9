import { courseDetailsSchema } from '@garaa/domain/learning/course';
import type { CourseOutline } from '@garaa/domain/learning/outline';
import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from '../../functions/core/admin';
import { findDocuments } from '../../functions/core/documents';
import { createOutline, findOutline, writeOutline } from '../../functions/learning/outlineStorage';
import { listLessons, type LoadedCourse } from './loadContent';
import { getLessonId, mergeOutline, type OutlineChanges } from './mergeOutline';
import { calculateLessonHash, lessonSourceSchema, storeLesson } from './storeLesson';

export interface PublishOptions {
  /** Replaces what editors changed in the app with the files. */
  overwritesEdits?: boolean;
}

export interface PublishReport extends OutlineChanges {
  courseId: string;
  /** The lessons that an editor changed, which were left as they are. */
  keptIds: string[];
  uploadedClipCount: number;
}

async function createPublishedOutline(
  transaction: Transaction,
  source: LoadedCourse,
): Promise<CourseOutline> {
  const details = courseDetailsSchema.parse(source);
  const outline = await createOutline(transaction, source.subject, details);
  return { ...outline, course: { ...outline.course, isPublished: true } };
}

/** Content is stored before the outline that lists it, so an interrupted run can be repeated. */
export async function publishCourse(
  course: LoadedCourse,
  { overwritesEdits = false }: PublishOptions = {},
): Promise<PublishReport> {
  const courseId = course.subject;
  const sourceCollection = firestore.collection('lessonSources');
  const [outline, sources] = await Promise.all([
    findOutline(courseId),
    findDocuments(sourceCollection.where('courseId', '==', courseId), lessonSourceSchema),
  ]);
  const files = listLessons(course).map((lesson) => {
    const id = getLessonId(courseId, lesson);
    const isEdited = outline?.lessons.some((stored) => stored.id === id && stored.isEdited);
    return { id, lesson, isEdited, source: sources.find((source) => source.id === id) };
  });
  const changedFiles = files.filter(({ lesson, isEdited, source }) =>
    isEdited ? overwritesEdits : source?.lessonHash !== calculateLessonHash(lesson),
  );
  const results = await Promise.all(
    changedFiles.map(({ id, lesson, source }) => storeLesson({ id, courseId }, lesson, source)),
  );

  const changes: OutlineChanges = {
    storedIds: changedFiles.map(({ id }) => id),
    addedIds: changedFiles.filter(({ source }) => !source).map(({ id }) => id),
    removedIds: sources.map(({ id }) => id).filter((id) => !files.some((file) => file.id === id)),
    keepsOutline: !!outline?.course.isEdited && !overwritesEdits,
  };
  await firestore.runTransaction(async (transaction) => {
    const stored = await findOutline(courseId, transaction);
    const current = stored ?? (await createPublishedOutline(transaction, course));
    writeOutline(transaction, stored, mergeOutline(current, course, changes));
    for (const { id, ...fields } of results.map(({ source }) => source)) {
      transaction.set(sourceCollection.doc(id), fields);
    }
    for (const id of changes.removedIds) transaction.delete(sourceCollection.doc(id));
  });

  return {
    ...changes,
    courseId,
    keptIds: files.filter(({ isEdited }) => isEdited && !overwritesEdits).map(({ id }) => id),
    uploadedClipCount: results.reduce((sum, { uploadedCount }) => sum + uploadedCount, 0),
  };
}

export function formatPublishReport(report: PublishReport): string {
  const { courseId, storedIds, addedIds, removedIds, keptIds, uploadedClipCount } = report;
  const counts = `added=${addedIds.length} updated=${storedIds.length - addedIds.length}`;
  const advice = 'Pass --overwrite-edits to replace it.';
  return [
    `${courseId}: ${counts} uploadedClips=${uploadedClipCount}`,
    ...removedIds.map((id) => `  Unpublished ${id}: its file is gone.`),
    ...keptIds.map((id) => `  Kept ${id}: an editor changed it in the app. ${advice}`),
    ...(report.keepsOutline
      ? [`  Kept the outline: an editor changed its details, chapters or order. ${advice}`]
      : []),
  ].join('\n');
}
