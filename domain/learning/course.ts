import { z } from 'zod';
import { createLineSchema, createTextSchema, idSchema } from '../common/fields';

export const courseCategorySchema = z.enum(['language', 'exam', 'ai']);
export type CourseCategory = z.infer<typeof courseCategorySchema>;

export const lessonKindSchema = z.enum(['grammar', 'vocabulary', 'reading', 'listening', 'test']);
export type LessonKind = z.infer<typeof lessonKindSchema>;

/** The fields of a course that its author writes. */
export const courseDetailsSchema = z.object({
  category: courseCategorySchema,
  subject: createLineSchema(1, 30)
    .toLowerCase()
    .regex(/^[a-z][a-z0-9-]+$/, 'subject_invalid'),
  title: createLineSchema(1, 80),
  description: createTextSchema(1, 600),
  level: createLineSchema(1, 40),
});
export type CourseDetails = z.infer<typeof courseDetailsSchema>;

export const chapterTitleSchema = createLineSchema(1, 80);

/** The fields that lessons of every kind share. */
export const lessonDetailsSchema = z.object({
  title: createLineSchema(1, 80),
  durationMinutes: z.int().min(1).max(240),
});

export const MAX_COURSE_COUNT = 60;
export const MAX_CHAPTER_COUNT = 40;
/** Per course. One transaction may rewrite all of them. */
export const MAX_LESSON_COUNT = 300;

/** `courses/{id}`. */
export const courseSchema = courseDetailsSchema.extend({
  id: idSchema,
  /** The sort key within its category. */
  position: z.number(),
  isPublished: z.boolean(),
  /** An editor changed its details, chapters or order, so publishing content/ keeps them. */
  isEdited: z.boolean(),
  /** The chapters that have a published lesson. */
  chapterCount: z.number(),
  /** The published lessons of published chapters, in study order. */
  lessonIds: z.array(idSchema),
  freeLessonIds: z.array(idSchema),
});
export type Course = z.infer<typeof courseSchema>;

/** `chapters/{id}`. */
export const chapterSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  title: chapterTitleSchema,
  /** The sort key within its course. */
  position: z.number(),
  isPublished: z.boolean(),
  /** It is published, in a published course, and has a published lesson. */
  isVisible: z.boolean(),
});
export type Chapter = z.infer<typeof chapterSchema>;

/** `lessons/{id}`: what a student sees of a locked lesson. */
export const lessonSchema = lessonDetailsSchema.extend({
  id: idSchema,
  courseId: idSchema,
  chapterId: idSchema,
  kind: lessonKindSchema,
  /** Its words, pages or questions. */
  itemCount: z.number(),
  /** The sort key within its chapter, drafts included. */
  position: z.number(),
  /** From 1 among the chapter's published lessons, and null for a draft. Lesson 1 is free. */
  order: z.number().nullable(),
  isPublished: z.boolean(),
  /** It is published, and so are its chapter and course. */
  isVisible: z.boolean(),
  /** An editor changed its content, so publishing content/ keeps it. */
  isEdited: z.boolean(),
});
export type Lesson = z.infer<typeof lessonSchema>;

export function isFreeLesson({ order }: Pick<Lesson, 'order'>): boolean {
  return order === 1;
}
