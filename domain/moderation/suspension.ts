import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { idSchema, timestampSchema } from '../common/fields';
import { userSummarySchema } from '../users/user';
import { reportReasonSchema } from './report';

/** `suspensions/{userId}`: lists a suspended account for editors, also a private one. */
export const suspensionSchema = z.object({
  id: idSchema,
  user: userSummarySchema,
  reason: reportReasonSchema,
  createdAt: timestampSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const liftSuspensionContract = {
  name: 'liftSuspension',
  input: z.object({ userId: idSchema }),
  output: z.null(),
} satisfies CallableContract;
