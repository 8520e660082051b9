import { HOUR_MS } from '@garaa/domain/common/dates';
import { eventSchema } from '@garaa/domain/network/event';
import { cancelEventContract } from '@garaa/domain/network/eventContracts';
import { defineCallable } from '../core/callable';
import { requireDocument } from '../core/documents';
import { assertEventScheduled, notifyAttendees } from './events';
import { events } from './references';

/** Repeating it notifies only the attendees whom an interrupted call missed. */
export const cancelEvent = defineCallable(
  cancelEventContract,
  { roles: ['editor'], rateLimit: { maxCount: 60, windowMs: HOUR_MS } },
  async ({ eventId }) => {
    const reference = events.doc(eventId);
    const event = await requireDocument(reference, eventSchema);
    if (!event.isCancelled) {
      assertEventScheduled(event);
      await reference.update({ isCancelled: true });
    }
    await notifyAttendees(eventId, {
      id: `event_cancelled_${eventId}`,
      kind: 'event_cancelled',
      subject: event.title,
    });
    return null;
  },
);
