import { DAY_MS, getDay, toTimeMs } from '@garaa/domain/common/dates';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../../../functions/core/admin';
import { clubs, events, getRegistrationsReference } from '../../../functions/network/references';
import { CLUBS } from './clubs';
import { EVENTS } from './events';
import { listParticipantIds } from './listParticipantIds';

export async function seedNetwork(): Promise<void> {
  const batch = firestore.batch();
  for (const [clubId, { memberIds, ...club }] of Object.entries(CLUBS)) {
    batch.set(clubs.doc(clubId), club);
    for (const userId of listParticipantIds(memberIds, club.memberCount)) {
      batch.set(firestore.doc(`users/${userId}/clubMemberships/${clubId}`), { clubId });
    }
  }
  for (const { id: eventId, dayOffset, time, attendeeIds = [], ...event } of EVENTS) {
    const startsAt = Timestamp.fromMillis(toTimeMs(getDay(Date.now() + dayOffset * DAY_MS), time));
    batch.set(events.doc(eventId), { isCancelled: false, ...event, startsAt });
    for (const userId of attendeeIds) {
      const registration = { eventId, userId, createdAt: Timestamp.now() };
      batch.set(getRegistrationsReference(userId).doc(eventId), registration);
    }
  }
  await batch.commit();
}
