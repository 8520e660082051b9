import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/fields';

/** The phone loads and searches all upcoming events at once. */
export const MAX_UPCOMING_EVENT_COUNT = 100;

/** `events/{id}`. A registration is the document `users/{userId}/eventRegistrations/{eventId}`. */
export const eventSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  place: z.string(),
  startsAt: timestampSchema,
  /** Null for no limit. */
  capacity: z.number().nullable(),
  registrationCount: z.number(),
  isCancelled: z.boolean(),
});
export type CommunityEvent = z.infer<typeof eventSchema>;

/** An event with the signed-in user's registration. */
export interface ViewedEvent extends CommunityEvent {
  isRegistered: boolean;
}

export type EventStatus = 'open' | 'full' | 'past' | 'cancelled';

/** Null for an event with no limit. */
export function countRemainingSeats(event: CommunityEvent): number | null {
  return event.capacity === null ? null : event.capacity - event.registrationCount;
}

export function getEventStatus(event: CommunityEvent, nowMs: number): EventStatus {
  if (event.isCancelled) return 'cancelled';
  if (event.startsAt <= nowMs) return 'past';
  return countRemainingSeats(event) === 0 ? 'full' : 'open';
}

/** Whether the event will still take place. Only then can it or a registration be changed. */
export function isEventScheduled(event: CommunityEvent, nowMs: number): boolean {
  return !event.isCancelled && event.startsAt > nowMs;
}

/** The events that have not started, in their given order but with the cancelled ones last. */
export function listUpcomingEvents(events: readonly ViewedEvent[], nowMs: number): ViewedEvent[] {
  const upcomingEvents = events.filter(({ startsAt }) => startsAt > nowMs);
  return [
    ...upcomingEvents.filter(({ isCancelled }) => !isCancelled),
    ...upcomingEvents.filter(({ isCancelled }) => isCancelled),
  ];
}

export function getEventPath(eventId: string): string {
  return `events/${eventId}`;
}
