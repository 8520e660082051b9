import { deleteClubContract, saveClubContract } from '@garaa/domain/network/club';
import {
  cancelEventContract,
  saveEventContract,
  setEventRegistrationContract,
} from '@garaa/domain/network/eventContracts';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../../functions/core/admin';
import { networkArea } from '../../functions/network/area';
import { setEventRegistration } from '../../functions/network/setEventRegistration';
import { invokeCallable } from '../../src/api/core/callables';
import { setClubJoined } from '../../src/api/network/clubs';
import { buildUserDocument } from '../helpers/buildUserDocument';
import {
  createTestClub,
  createTestEvent,
  createTestPost,
  listNotificationKinds,
  readField,
} from '../helpers/communityFactories';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { waitUntil } from '../helpers/waitUntil';

const START = Timestamp.fromDate(new Date('2099-03-01T02:00:00Z'));
const EVENT_FIELDS = {
  title: 'Ажлын яармаг',
  description: 'Оролцоход үнэгүй.',
  place: 'Төв номын сан',
  day: '2099-03-01',
  time: '10:00',
  capacity: 10,
};

let editor;
let student;

beforeAll(async () => {
  [editor, student] = await Promise.all([createTestUser({ role: 'editor' }), createTestUser()]);
});

const setRegistered = ({ firebase }, { id: eventId }, isRegistered) =>
  invokeCallable(firebase, setEventRegistrationContract, { eventId, isRegistered });
const saveEvent = (eventId, overrides = {}) =>
  invokeCallable(editor.firebase, saveEventContract, { eventId, ...EVENT_FIELDS, ...overrides });

async function createAttendedEvent() {
  const [attendee, event] = await Promise.all([
    createTestUser(),
    createTestEvent({ startsAt: START }),
  ]);
  await setRegistered(attendee, event, true);
  return { attendee, event };
}

describe('registration', () => {
  it('gives the last seat to one of 20 concurrent users', async () => {
    const event = await createTestEvent({ registrationCount: 9 });
    const userIds = Array.from({ length: 20 }, (_, index) => `contender-${index}`);
    await Promise.all(userIds.map((id) => firestore.doc(`users/${id}`).set(buildUserDocument())));
    const outcomes = await Promise.all(
      userIds.map((userId) =>
        setEventRegistration.invoke({ eventId: event.id, isRegistered: true }, { userId }).then(
          () => 'registered',
          (error) => error.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual([...Array(19).fill('event_full'), 'registered']);
    expect(await readField(event, 'registrationCount')).toBe(10);
  });

  it('takes one seat when it is repeated', async () => {
    const { attendee, event } = await createAttendedEvent();
    await setRegistered(attendee, event, true);
    expect(await readField(event, 'registrationCount')).toBe(1);
  });

  it('frees the seat when it is cancelled', async () => {
    const { attendee, event } = await createAttendedEvent();
    await setRegistered(attendee, event, false);
    expect(await readField(event, 'registrationCount')).toBe(0);
  });

  it('frees the seat once when the account deletion is repeated', async () => {
    const { attendee, event } = await createAttendedEvent();
    await networkArea.deleteUserData({ userId: attendee.id, companyId: null });
    await networkArea.deleteUserData({ userId: attendee.id, companyId: null });
    expect(await readField(event, 'registrationCount')).toBe(0);
  });

  it.each([
    ['event_started', { startsAt: Timestamp.fromMillis(0) }],
    ['event_cancelled', { isCancelled: true }],
  ])('is refused with %s', async (expectedCode, overrides) => {
    const event = await createTestEvent(overrides);
    await expectErrorCode(setRegistered(student, event, true), expectedCode);
  });
});

describe('editing an event', () => {
  it('stores the start in Ulaanbaatar time', async () => {
    await saveEvent('new');
    const startsAt = await readField(firestore.doc('events/new'), 'startsAt');
    expect(startsAt.toDate().toISOString()).toBe('2099-03-01T02:00:00.000Z');
  });

  it('refuses a start in the past', () =>
    expectErrorCode(saveEvent('late', { day: '2020-01-01' }), 'event_start_in_past'));

  it('refuses a capacity below the registrations', async () => {
    const event = await createTestEvent({ registrationCount: 5 });
    await expectErrorCode(saveEvent(event.id, { capacity: 4 }), 'capacity_below_registrations');
  });

  it.each([
    [{ time: '11:00' }, ['event_changed']],
    [{ description: 'Шинэ тайлбар' }, []],
  ])('with %j sends attendees %j', async (overrides, expectedKinds) => {
    const { attendee, event } = await createAttendedEvent();
    await saveEvent(event.id, overrides);
    expect(await listNotificationKinds(attendee.id)).toEqual(expectedKinds);
  });

  it('notifies attendees once of a repeated cancellation', async () => {
    const { attendee, event } = await createAttendedEvent();
    await invokeCallable(editor.firebase, cancelEventContract, { eventId: event.id });
    await invokeCallable(editor.firebase, cancelEventContract, { eventId: event.id });
    expect(await listNotificationKinds(attendee.id)).toEqual(['event_cancelled']);
  });
});

describe('a club', () => {
  it('counts its members', async () => {
    const club = await createTestClub();
    await setClubJoined(student.firebase, club.id, true);
    await waitUntil(async () => expect(await readField(club, 'memberCount')).toBe(1));
  });

  it('passes a new name on to its posts', async () => {
    const { id: clubId } = await createTestClub();
    const post = await createTestPost(student.user, { clubId, clubName: 'Шатрын клуб' });
    const fields = { name: 'Даамын клуб', description: 'Тайлбар', category: 'sport' };
    await invokeCallable(editor.firebase, saveClubContract, { clubId, ...fields });
    expect(await readField(post, 'clubName')).toBe('Даамын клуб');
  });

  it('is deleted with its posts and memberships', async () => {
    const club = await createTestClub();
    const post = await createTestPost(student.user, { clubId: club.id });
    await setClubJoined(student.firebase, club.id, true);
    await invokeCallable(editor.firebase, deleteClubContract, { clubId: club.id });
    const membership = firestore.doc(`users/${student.id}/clubMemberships/${club.id}`);
    const snapshots = await firestore.getAll(club, post, membership);
    expect(snapshots.map(({ exists }) => exists)).toEqual([false, false, false]);
  });
});
