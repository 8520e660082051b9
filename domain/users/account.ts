import { z } from 'zod';
import { availabilitySchema } from '../jobs/schedule';

/** `users/{id}/private/account`: the details that only their owner can read. */
export const accountSchema = z.object({
  email: z.string(),
  phone: z.string().nullable(),
  availability: availabilitySchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
