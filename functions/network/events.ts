import { AppError } from '@garaa/domain/common/errors';
import { getEventPath, type CommunityEvent } from '@garaa/domain/network/event';
import { firestore } from '../core/admin';
import { forEachPage } from '../core/documents';
import { pushService, type NewNotification } from '../notifications/pushService';

export function assertEventScheduled({ id, isCancelled, startsAt }: CommunityEvent): void {
  if (isCancelled) throw new AppError('event_cancelled', `eventId=${id} is cancelled`);
  if (startsAt <= Date.now()) throw new AppError('event_started', `eventId=${id} has started`);
}

export function notifyAttendees(
  eventId: string,
  notification: Pick<NewNotification, 'id' | 'kind' | 'subject'>,
): Promise<void> {
  const query = firestore.collectionGroup('eventRegistrations').where('eventId', '==', eventId);
  return forEachPage(query, (registrations) =>
    Promise.all(
      registrations.map((registration) =>
        pushService.send({
          ...notification,
          recipientId: registration.get('userId'),
          actorId: null,
          actorName: '',
          link: getEventPath(eventId),
        }),
      ),
    ),
  );
}
