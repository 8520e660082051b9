import { z } from 'zod';

import { paperQuestionSchema } from './paperQuestion';
import { EXAMS, groupMaterialSchema, sectionDetailsSchema, TEST_FORMATS } from './practiceTest';

/** The SHA-256 hash of a test's content, so storing the same test twice gives one version. */
export const versionSchema = z.string().regex(/^[0-9a-f]{64}$/);

const paperGroupSchema = groupMaterialSchema.extend({ questions: z.array(paperQuestionSchema) });
const paperSectionSchema = sectionDetailsSchema.extend({ groups: z.array(paperGroupSchema) });

/** What a student may read before finishing. Parsing a full test drops its keys and transcripts. */
export const paperSchema = z.object({
  version: versionSchema,
  exam: z.enum(EXAMS),
  format: z.enum(TEST_FORMATS),
  sections: z.array(paperSectionSchema),
});

export type PaperGroup = z.infer<typeof paperGroupSchema>;
export type PaperSection = z.infer<typeof paperSectionSchema>;
export type Paper = z.infer<typeof paperSchema>;
