import {
  eventSchema,
  MAX_UPCOMING_EVENT_COUNT,
  type ViewedEvent,
} from '@garaa/domain/network/event';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type CollectionReference,
} from 'firebase/firestore';
import { z } from 'zod';
import {
  fetchDocument,
  fetchDocuments,
  fetchOptionalDocument,
  fetchSnapshots,
} from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';

const PAST_EVENT_COUNT = 5;
// Twice the number of listed events, since registrations for older events may be more recent.
const REGISTRATION_COUNT = 2 * MAX_UPCOMING_EVENT_COUNT;

function getRegistrationsReference(firebase: FirebaseHandles): CollectionReference {
  return collection(firebase.firestore, 'users', requireUserId(firebase), 'eventRegistrations');
}

/** Every upcoming event, soonest first, and then the latest past ones. */
export async function fetchEvents(firebase: FirebaseHandles): Promise<ViewedEvent[]> {
  const events = collection(firebase.firestore, 'events');
  const now = Timestamp.now();
  const upcomingQuery = query(events, where('startsAt', '>', now), orderBy('startsAt'));
  const pastQuery = query(events, where('startsAt', '<=', now), orderBy('startsAt', 'desc'));
  const registrationsQuery = query(
    getRegistrationsReference(firebase),
    orderBy('createdAt', 'desc'),
  );
  const [upcomingEvents, pastEvents, registrations] = await Promise.all([
    fetchDocuments(query(upcomingQuery, limit(MAX_UPCOMING_EVENT_COUNT)), eventSchema),
    fetchDocuments(query(pastQuery, limit(PAST_EVENT_COUNT)), eventSchema),
    fetchSnapshots(query(registrationsQuery, limit(REGISTRATION_COUNT))),
  ]);
  const registeredIds = new Set(registrations.map(({ id }) => id));
  return [...upcomingEvents, ...pastEvents].map((event) => ({
    ...event,
    isRegistered: registeredIds.has(event.id),
  }));
}

export async function fetchEvent(firebase: FirebaseHandles, eventId: string): Promise<ViewedEvent> {
  const [event, registration] = await Promise.all([
    fetchDocument(doc(firebase.firestore, 'events', eventId), eventSchema),
    fetchOptionalDocument(doc(getRegistrationsReference(firebase), eventId), z.object({})),
  ]);
  return { ...event, isRegistered: registration !== null };
}
