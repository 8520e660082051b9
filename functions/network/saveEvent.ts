import { HOUR_MS, toTimeMs } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import {
  eventSchema,
  MAX_UPCOMING_EVENT_COUNT,
  type CommunityEvent,
} from '@garaa/domain/network/event';
import { saveEventContract } from '@garaa/domain/network/eventContracts';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findDocument } from '../core/documents';
import { assertEventScheduled, notifyAttendees } from './events';
import { events } from './references';

async function assertBelowEventLimit(transaction: Transaction): Promise<void> {
  const upcomingEvents = events.where('startsAt', '>', Timestamp.now());
  const { count } = (await transaction.get(upcomingEvents.count())).data();
  if (count >= MAX_UPCOMING_EVENT_COUNT) {
    throw new AppError('event_limit_reached', `count=${count} max=${MAX_UPCOMING_EVENT_COUNT}`);
  }
}

function assertCapacity({ registrationCount }: CommunityEvent, capacity: number | null): void {
  if (capacity !== null && capacity < registrationCount) {
    throw new AppError(
      'capacity_below_registrations',
      `capacity=${capacity} registrationCount=${registrationCount}`,
    );
  }
}

export const saveEvent = defineCallable(
  saveEventContract,
  { roles: ['editor'], rateLimit: { maxCount: 60, windowMs: HOUR_MS } },
  async ({ eventId, day, time, ...details }) => {
    const startsAtMs = toTimeMs(day, time);
    if (startsAtMs <= Date.now()) {
      throw new AppError('event_start_in_past', `day=${day} time=${time} is in the past`);
    }
    const reference = events.doc(eventId);
    const fields = { ...details, startsAt: Timestamp.fromMillis(startsAtMs) };

    const isRescheduled = await firestore.runTransaction(async (transaction) => {
      const event = await findDocument(reference, eventSchema, transaction);
      if (!event) {
        await assertBelowEventLimit(transaction);
        transaction.create(reference, { ...fields, registrationCount: 0, isCancelled: false });
        return false;
      }
      assertEventScheduled(event);
      assertCapacity(event, details.capacity);
      transaction.update(reference, fields);
      return event.startsAt !== startsAtMs || event.place !== details.place;
    });

    if (isRescheduled) {
      await notifyAttendees(eventId, {
        id: `event_changed_${eventId}_${Date.now()}`,
        kind: 'event_changed',
        subject: details.title,
      });
    }
    return null;
  },
);
