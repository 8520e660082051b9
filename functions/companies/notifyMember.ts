import { HOUR_MS } from '@garaa/domain/common/dates';
import type { Company } from '@garaa/domain/companies/company';
import type { NotificationKind } from '@garaa/domain/notifications/notification';
import type { User } from '@garaa/domain/users/user';
import { randomUUID } from 'node:crypto';
import type { RateLimit } from '../core/rateLimit';
import { pushService } from '../notifications/pushService';

/** For each callable that notifies a member. */
export const NOTIFYING_RATE_LIMIT: RateLimit = { maxCount: 60, windowMs: HOUR_MS };

interface MemberNotification {
  kind: NotificationKind;
  recipientId: string;
  company: Company;
  link: string;
  /** Given only when the wording names who acted. */
  actor?: User;
}

/** Call it only after a change that a retry cannot repeat, since every call notifies. */
export function notifyMember({ company, actor, ...content }: MemberNotification): Promise<void> {
  return pushService.send({
    ...content,
    id: randomUUID(),
    actorId: actor?.id ?? null,
    actorName: actor?.displayName ?? company.name,
    subject: company.name,
  });
}
