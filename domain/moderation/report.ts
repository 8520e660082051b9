import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { createTextSchema, idSchema, timestampSchema } from '../common/fields';
import { mediaKeySchema } from '../media/media';
import { userSummarySchema } from '../users/user';

export const MAX_REPORT_NOTE_LENGTH = 500;

/** `parentId` is the post of a comment, or the conversation of a message. */
export const reportTargetSchema = z.discriminatedUnion('targetType', [
  z.object({ targetType: z.enum(['post', 'vacancy', 'user']), targetId: idSchema }),
  z.object({ targetType: z.enum(['comment', 'message']), targetId: idSchema, parentId: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportReasonSchema = z.enum(['scam', 'harassment', 'inappropriate', 'spam', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** The content as it was when reported: editors cannot read chats or private profiles. */
export const reportedContentSchema = z.object({
  authorId: idSchema,
  author: userSummarySchema,
  text: z.string(),
  /** In a stored report, the key of the report's own copy of the photo. */
  photoKey: mediaKeySchema.nullable(),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

/** `reports/{id}`. Resolving a report deletes it, and with it the copy of the content. */
export const reportSchema = z.object({
  id: idSchema,
  target: reportTargetSchema,
  /** Equal for all reports of one target. */
  targetKey: z.string(),
  content: reportedContentSchema,
  reason: reportReasonSchema,
  note: z.string(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

export function getTargetKey(target: ReportTarget): string {
  const parentId = 'parentId' in target ? target.parentId : '';
  return `${target.targetType}:${parentId}:${target.targetId}`;
}

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  note: createTextSchema(0, MAX_REPORT_NOTE_LENGTH),
});

export const createReportContract = {
  name: 'createReport',
  input: reportFormSchema.extend({ target: reportTargetSchema }),
  output: z.null(),
} satisfies CallableContract;

/** `remove` closes a vacancy and deletes other content. `suspend` removes the content as well. */
const resolutionSchema = z.enum(['dismiss', 'remove', 'suspend']);
export type Resolution = z.infer<typeof resolutionSchema>;

export const resolveReportContract = {
  name: 'resolveReport',
  input: z.object({ reportId: idSchema, resolution: resolutionSchema }),
  output: z.null(),
} satisfies CallableContract;
