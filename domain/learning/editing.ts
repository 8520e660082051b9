import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { idSchema } from '../common/fields';
import { chapterTitleSchema, courseDetailsSchema, lessonDetailsSchema } from './course';
import { lessonContentSchema } from './lessonContent';

// The client chooses the id of a new item, so that a retry saves the same document.

export const saveCourseContract = {
  name: 'saveCourse',
  input: courseDetailsSchema.extend({ id: idSchema }),
  output: z.null(),
} satisfies CallableContract;

export const saveChapterContract = {
  name: 'saveChapter',
  input: z.object({ id: idSchema, courseId: idSchema, title: chapterTitleSchema }),
  output: z.null(),
} satisfies CallableContract;

export const saveLessonContract = {
  name: 'saveLesson',
  input: lessonDetailsSchema.extend({
    id: idSchema,
    courseId: idSchema,
    chapterId: idSchema,
    isPublished: z.boolean(),
    body: lessonContentSchema,
  }),
  output: z.null(),
} satisfies CallableContract;

const outlineItemSchema = z.object({
  courseId: idSchema,
  itemType: z.enum(['course', 'chapter', 'lesson']),
  itemId: idSchema,
});
export type OutlineItem = z.infer<typeof outlineItemSchema>;

export const moveOutlineItemContract = {
  name: 'moveOutlineItem',
  input: outlineItemSchema.extend({ direction: z.enum(['up', 'down']) }),
  output: z.null(),
} satisfies CallableContract;

export const publishOutlineItemContract = {
  name: 'publishOutlineItem',
  input: outlineItemSchema.extend({ isPublished: z.boolean() }),
  output: z.null(),
} satisfies CallableContract;
