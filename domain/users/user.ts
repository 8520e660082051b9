import { z } from 'zod';
import { createLineSchema, idSchema, timestampSchema } from '../common/fields';
import { cityCodeSchema } from '../common/locations';
import { mediaKeySchema } from '../media/media';

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_HEADLINE_LENGTH = 100;

export const roleSchema = z.enum(['student', 'employer', 'editor']);
export type Role = z.infer<typeof roleSchema>;

export const visibilitySchema = z.enum(['public', 'connections', 'private']);
export type Visibility = z.infer<typeof visibilitySchema>;

export const displayNameSchema = createLineSchema(1, MAX_DISPLAY_NAME_LENGTH);

/** `users/{id}`: only what a stranger may see of a `connections` profile. */
export const userSchema = z.object({
  id: idSchema,
  role: roleSchema,
  displayName: z.string(),
  headline: z.string().nullable(),
  city: cityCodeSchema,
  avatarKey: mediaKeySchema.nullable(),
  visibility: visibilitySchema,
  companyId: idSchema.nullable(),
  isSuspended: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** The name and avatar copied onto posts, conversations and the like, so lists read no profiles. */
export const userSummarySchema = userSchema.pick({ displayName: true, avatarKey: true });
export type UserSummary = z.infer<typeof userSummarySchema>;

/** Replaces the summaries of a deleted account. No live account has an empty name. */
export const DELETED_USER_SUMMARY: UserSummary = { displayName: '', avatarKey: null };

export function toUserSummary({ displayName, avatarKey }: UserSummary): UserSummary {
  return { displayName, avatarKey };
}

export function isDeletedUser(summary: UserSummary): boolean {
  return summary.displayName === DELETED_USER_SUMMARY.displayName;
}

/** The id of a document shared by two users, whichever of them creates it. */
export function getPairId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join('_');
}
