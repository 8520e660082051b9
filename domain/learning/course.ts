import { z } from 'zod';
import { createLineSchema, createTextSchema } from '../common/fields';

export const courseCategorySchema = z.enum(['language', 'exam', 'ai']);
export type CourseCategory = z.infer<typeof courseCategorySchema>;

export const lessonKindSchema = z.enum(['grammar', 'vocabulary', 'reading', 'listening', 'test']);
export type LessonKind = z.infer<typeof lessonKindSchema>;

/** The fields of a course that its author writes. */
export const courseDetailsSchema = z.object({
  category: courseCategorySchema,
  subject: z.string().regex(/^[a-z][a-z0-9-]{1,29}$/),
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
export type LessonDetails = z.infer<typeof lessonDetailsSchema>;
