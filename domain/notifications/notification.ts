import { z } from 'zod';
import { timestampSchema } from '../common/fields';

const notificationKindSchema = z.enum([
  'job_alert',
  'application_submitted',
  'application_viewed',
  'application_shortlisted',
  'application_interview',
  'application_offered',
  'application_rejected',
  'application_withdrawn',
  'cv_viewed',
  'connection_requested',
  'connection_accepted',
  'message_text',
  'message_photo',
  'team_joined',
  'team_removed',
  'ownership_transferred',
  'company_verified',
  'post_commented',
  'event_changed',
  'event_cancelled',
  'content_removed',
  'access_granted',
  'access_declined',
  'access_revoked',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** `users/{userId}/notifications/{id}`. The app words it from `kind`, `actorName` and `subject`. */
export const notificationSchema = z.object({
  id: z.string(),
  kind: notificationKindSchema,
  /** The person or company that acted. */
  actorName: z.string(),
  /** The title of the vacancy, course or event, or the start of the message or comment. */
  subject: z.string(),
  /** The deep-link path of the subject, without the scheme: `jobs/abc`. */
  link: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** Messages are pushed, but the Chats tab lists them instead of the inbox. */
export function isListedInInbox(kind: NotificationKind): boolean {
  return kind !== 'message_text' && kind !== 'message_photo';
}
