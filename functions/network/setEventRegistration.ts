import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { countRemainingSeats, eventSchema } from '@garaa/domain/network/event';
import { setEventRegistrationContract } from '@garaa/domain/network/eventContracts';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { requireDocument } from '../core/documents';
import { assertEventScheduled } from './events';
import { events, getRegistrationsReference } from './references';

/** The count changes in the registration's transaction, so the last seat goes to one user. */
export const setEventRegistration = defineCallable(
  setEventRegistrationContract,
  { rateLimit: { maxCount: 60, windowMs: HOUR_MS } },
  async ({ eventId, isRegistered }, user) => {
    const eventReference = events.doc(eventId);
    const reference = getRegistrationsReference(user.id).doc(eventId);
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists === isRegistered) return;
      const event = await requireDocument(eventReference, eventSchema, transaction);
      assertEventScheduled(event);
      if (!isRegistered) {
        transaction.delete(reference);
      } else if (countRemainingSeats(event) === 0) {
        throw new AppError('event_full', `eventId=${eventId} is at capacity=${event.capacity}`);
      } else {
        transaction.create(reference, {
          eventId,
          userId: user.id,
          createdAt: FieldValue.serverTimestamp(),
        });
      }
      transaction.update(eventReference, {
        registrationCount: event.registrationCount + (isRegistered ? 1 : -1),
      });
    });
    return null;
  },
);
