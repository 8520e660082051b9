import { cityCodeSchema } from '@garaa/domain/common/locations';
import {
  arrayRemove,
  arrayUnion,
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { assertFails, assertSucceeds, getFirestoreAs, writeDocuments } from '../helpers/rules';

const UUID = '0b9f6a52-7c1d-4e0a-9a55-3f2f0c6d8e11';
const ACCOUNT = 'users/anu/private/account';
const NOTIFICATION = 'users/anu/notifications/first';
const DEVICE = `users/anu/devices/${UUID}`;

const getReferenceAs = (userId, path) => doc(getFirestoreAs(userId), path);

beforeEach(() =>
  writeDocuments({
    'users/anu': buildUserDocument(),
    'users/bat': buildUserDocument(),
    'users/suspended': buildUserDocument({ isSuspended: true }),
    [ACCOUNT]: { email: 'anu@garaa.test', phone: null, availability: null },
    [NOTIFICATION]: { isRead: false, subject: 'Бариста', pendingTokens: [UUID] },
  }),
);

describe('the user document', () => {
  it.each([
    { displayName: '😀' },
    { headline: 'а'.repeat(100) },
    { visibility: 'private' },
    { avatarKey: `anu_avatar_${UUID}` },
  ])('lets the owner write %j', async (changes) => {
    await assertSucceeds(updateDoc(getReferenceAs('anu', 'users/anu'), changes));
  });

  it('accepts every city code', async () => {
    const reference = getReferenceAs('anu', 'users/anu');
    for (const city of cityCodeSchema.options) await assertSucceeds(updateDoc(reference, { city }));
  });

  it.each([
    { role: 'editor' },
    { companyId: 'company' },
    { isSuspended: true },
    { nameKeys: ['x'] },
    { displayName: '  ' },
    { displayName: 'а'.repeat(61) },
    { headline: 'а'.repeat(101) },
    { city: 'MN99' },
    { visibility: 'everyone' },
    { avatarKey: `bat_avatar_${UUID}` },
    { avatarKey: `anu_chat_${UUID}` },
  ])('denies the owner writing %j', async (changes) => {
    await assertFails(updateDoc(getReferenceAs('anu', 'users/anu'), changes));
  });

  it('denies another user a write', async () => {
    await assertFails(updateDoc(getReferenceAs('bat', 'users/anu'), { displayName: 'Бат' }));
  });

  it('denies a new user creating their own', async () => {
    await assertFails(setDoc(getReferenceAs('new', 'users/new'), buildUserDocument()));
  });

  it('denies a suspended user a write', async () => {
    await assertFails(
      updateDoc(getReferenceAs('suspended', 'users/suspended'), { displayName: 'Бат' }),
    );
  });

  it('lets a suspended user read their own', async () => {
    await assertSucceeds(getDoc(getReferenceAs('suspended', 'users/suspended')));
  });

  it("denies a suspended user another's", async () => {
    await assertFails(getDoc(getReferenceAs('suspended', 'users/anu')));
  });
});

describe('the private account document', () => {
  const availability = { morning: [], afternoon: ['sat'], evening: ['mon', 'wed'], night: [] };

  it.each([{ phone: '+97699112233' }, { availability }])(
    'lets the owner write %j',
    async (changes) => {
      await assertSucceeds(updateDoc(getReferenceAs('anu', ACCOUNT), changes));
    },
  );

  it.each([
    { email: 'bat@garaa.test' },
    { phone: '99112233' },
    { availability: { ...availability, night: ['never'] } },
  ])('denies the owner writing %j', async (changes) => {
    await assertFails(updateDoc(getReferenceAs('anu', ACCOUNT), changes));
  });

  it('denies another user a write', async () => {
    await assertFails(updateDoc(getReferenceAs('bat', ACCOUNT), { phone: '+97699112233' }));
  });
});

describe('devices', () => {
  it('lets the owner register one', async () => {
    await assertSucceeds(
      setDoc(getReferenceAs('anu', DEVICE), { registeredAt: serverTimestamp() }),
    );
  });

  it('denies another user registering one', async () => {
    await assertFails(setDoc(getReferenceAs('bat', DEVICE), { registeredAt: serverTimestamp() }));
  });

  it.each([
    ['a malformed token', 'users/anu/devices/phone', { registeredAt: serverTimestamp() }],
    ['a chosen time', DEVICE, { registeredAt: new Date('2100-01-01') }],
    ['an extra field', DEVICE, { registeredAt: serverTimestamp(), name: 'phone' }],
  ])('denies registering one with %s', async (_title, path, fields) => {
    await assertFails(setDoc(getReferenceAs('anu', path), fields));
  });

  it('lets the owner remove one', async () => {
    await assertSucceeds(deleteDoc(getReferenceAs('anu', DEVICE)));
  });

  it('denies another user removing one', async () => {
    await assertFails(deleteDoc(getReferenceAs('bat', DEVICE)));
  });
});

describe('notifications', () => {
  it('lets the recipient read one', async () => {
    await assertSucceeds(getDoc(getReferenceAs('anu', NOTIFICATION)));
  });

  it('denies another user reading one', async () => {
    await assertFails(getDoc(getReferenceAs('bat', NOTIFICATION)));
  });

  it('lets the recipient mark one read and delivered', async () => {
    await assertSucceeds(
      updateDoc(getReferenceAs('anu', NOTIFICATION), {
        isRead: true,
        pendingTokens: arrayRemove(UUID),
      }),
    );
  });

  it('denies the recipient rewording one', async () => {
    await assertFails(updateDoc(getReferenceAs('anu', NOTIFICATION), { subject: 'Менежер' }));
  });

  it('denies the recipient adding a pending token', async () => {
    await assertFails(
      updateDoc(getReferenceAs('anu', NOTIFICATION), { pendingTokens: arrayUnion('other') }),
    );
  });

  it('denies the recipient replacing a pending token', async () => {
    await assertFails(updateDoc(getReferenceAs('anu', NOTIFICATION), { pendingTokens: ['other'] }));
  });

  it('denies another user marking one read', async () => {
    await assertFails(updateDoc(getReferenceAs('bat', NOTIFICATION), { isRead: true }));
  });
});
