import {
  chapterTitleSchema,
  courseDetailsSchema,
  type CourseDetails,
} from '@garaa/domain/learning/course';
import { createUniquenessCheck } from '@garaa/domain/learning/uniqueItems';
import { join } from 'node:path';
import { z } from 'zod';
import {
  CONTENT_DIRECTORY,
  COURSE_FILE_NAME,
  listLessonFileNames,
  listSubjects,
  readYamlFile,
} from './contentFiles';
import { findCourseIssues } from './findCourseIssues';
import { loadLesson, type LoadedLesson } from './loadLesson';
import { ContentError, formatIssue, parseSource, throwIfIssues } from './parseSource';

interface LoadedChapter {
  title: string;
  lessons: LoadedLesson[];
}

export interface LoadedCourse extends CourseDetails {
  chapters: LoadedChapter[];
}

export interface ContentReport {
  /** Without the courses and lessons that failed to load. */
  courses: LoadedCourse[];
  /** Each as `file: key.path: message`. */
  errors: string[];
}

const chaptersSchema = z
  .array(
    z.object({
      title: chapterTitleSchema,
      lessons: z.array(z.string().regex(/^[a-z0-9-]+\.yaml$/)).min(1),
    }),
  )
  .min(1)
  .superRefine(createUniquenessCheck((chapter) => chapter.title));

/** Runs `load`; if it throws, appends the failure of `filePath` to `errors` and returns no item. */
function tryLoad<Item>(filePath: string, errors: string[], load: () => Item): Item[] {
  try {
    return [load()];
  } catch (error) {
    const messages = error instanceof ContentError ? error.issues.map(formatIssue) : [`${error}`];
    errors.push(...messages.map((message) => `${filePath}: ${message}`));
    return [];
  }
}

function loadCourse(directory: string, subject: string, errors: string[]): LoadedCourse {
  const schema = courseDetailsSchema.extend({
    subject: courseDetailsSchema.shape.subject.pipe(z.literal(subject)),
    chapters: chaptersSchema,
  });
  const course = parseSource(schema, readYamlFile(join(directory, COURSE_FILE_NAME)));
  const chapters = course.chapters.map(({ title, lessons }) => ({
    title,
    lessons: lessons.flatMap((fileName) =>
      tryLoad(join(directory, fileName), errors, () => loadLesson(directory, fileName)),
    ),
  }));
  const listedFileNames = course.chapters.flatMap(({ lessons }) => lessons);
  const unlistedFileNames = listLessonFileNames(directory).filter(
    (fileName) => !listedFileNames.includes(fileName),
  );
  throwIfIssues(findCourseIssues(listLessons({ chapters }), unlistedFileNames));
  return { ...course, chapters };
}

export function listLessons({ chapters }: Pick<LoadedCourse, 'chapters'>): LoadedLesson[] {
  return chapters.flatMap(({ lessons }) => lessons);
}

/** Loads the courses of `subjects` (all, when it is empty), collecting the errors of every file. */
export function checkContent(contentDirectory: string, subjects: string[] = []): ContentReport {
  const errors: string[] = [];
  const selectedSubjects = subjects.length > 0 ? subjects : listSubjects(contentDirectory);
  const courses = selectedSubjects.flatMap((subject) => {
    const directory = join(contentDirectory, subject);
    return tryLoad(join(directory, COURSE_FILE_NAME), errors, () =>
      loadCourse(directory, subject, errors),
    );
  });
  return { courses, errors };
}

/** Loads the courses of `subjects` (all, when it is empty). Throws unless every file is valid. */
export function loadContent(
  subjects: string[] = [],
  contentDirectory = CONTENT_DIRECTORY,
): LoadedCourse[] {
  const { courses, errors } = checkContent(contentDirectory, subjects);
  if (errors.length > 0) {
    throw new Error(`Invalid content: errorCount=${errors.length}\n${errors.join('\n')}`);
  }
  return courses;
}
