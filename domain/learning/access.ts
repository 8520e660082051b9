import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { createTextSchema, idSchema, timestampSchema } from '../common/fields';
import { userSummarySchema } from '../users/user';

export const MAX_REQUEST_NOTE_LENGTH = 300;

/** `users/{userId}/entitlements/{courseId}`. */
export const entitlementSchema = z.object({ courseId: idSchema, grantedAt: timestampSchema });

const accessDecisionSchema = z.enum(['granted', 'declined', 'revoked']);
export type AccessDecision = z.infer<typeof accessDecisionSchema>;

/** `accessRequests/{userId}_{courseId}`. A new request replaces a declined or revoked one. */
export const accessRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  user: userSummarySchema,
  courseId: idSchema,
  courseTitle: z.string(),
  note: z.string(),
  status: z.enum(['pending', ...accessDecisionSchema.options]),
  updatedAt: timestampSchema,
});
export type AccessRequest = z.infer<typeof accessRequestSchema>;
export type AccessStatus = AccessRequest['status'];

export const requestCourseAccessContract = {
  name: 'requestCourseAccess',
  input: z.object({ courseId: idSchema, note: createTextSchema(0, MAX_REQUEST_NOTE_LENGTH) }),
  output: z.null(),
} satisfies CallableContract;

export const decideCourseAccessContract = {
  name: 'decideCourseAccess',
  input: z.object({ requestId: idSchema, decision: accessDecisionSchema }),
  output: z.null(),
} satisfies CallableContract;

export function getAccessRequestId(userId: string, courseId: string): string {
  return `${userId}_${courseId}`;
}

export function canDecideRequest(status: AccessStatus, decision: AccessDecision): boolean {
  return status === (decision === 'revoked' ? 'granted' : 'pending');
}
