import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common/fields';
import { userSummarySchema } from '../users/user';

export const MAX_COMMENT_LENGTH = 1000;

/** `posts/{postId}/comments/{id}`. */
export const commentSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  text: z.string(),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const commentFormSchema = z.object({ text: createTextSchema(1, MAX_COMMENT_LENGTH) });
