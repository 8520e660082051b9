import { z } from 'zod';

import type { CallableContract } from '../common/callable';
import { idSchema } from '../common/fields';
import { lessonDetailsSchema } from '../learning/course';
import { versionSchema } from './paper';
import { practiceTestSchema } from './practiceTest';

export const testDetailsSchema = z.object({
  title: lessonDetailsSchema.shape.title,
  test: practiceTestSchema,
});
export type TestDetails = z.infer<typeof testDetailsSchema>;

export const getEditableTestContract = {
  name: 'getEditableTest',
  input: z.object({ lessonId: idSchema }),
  output: testDetailsSchema.extend({ version: versionSchema }),
} satisfies CallableContract;
export type EditableTest = z.infer<typeof getEditableTestContract.output>;

export const saveTestContract = {
  name: 'saveTest',
  input: testDetailsSchema.extend({
    lessonId: idSchema,
    courseId: idSchema,
    chapterId: idSchema,
    /** The version that the editor started from, or null for a new test. */
    baseVersion: versionSchema.nullable(),
  }),
  output: z.null(),
} satisfies CallableContract;
