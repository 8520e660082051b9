import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { idSchema, timestampSchema } from '../common/fields';
import { userSummarySchema } from '../users/user';

export const MAX_BLOCK_COUNT = 500;

/** `users/{blockerId}/blocks/{blockedId}`. */
export const blockSchema = z.object({
  blockedId: idSchema,
  /** Null for a private user whose name the blocker could not see. */
  blocked: userSummarySchema.nullable(),
  createdAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;

export const blockUserContract = {
  name: 'blockUser',
  input: z.object({ userId: idSchema }),
  output: z.null(),
} satisfies CallableContract;

export const unblockUserContract = {
  ...blockUserContract,
  name: 'unblockUser',
} satisfies CallableContract;
