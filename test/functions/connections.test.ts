import { DAY_MS } from '@garaa/domain/common/dates';
import { Timestamp } from 'firebase-admin/firestore';
import { posts } from '../../functions/feed/references';
import { profileArea } from '../../functions/profile/area';
import { findConnection, getConnectionReference } from '../../functions/profile/connections';
import { refreshSummaryCopies } from '../../functions/users/refreshSummaryCopies';
import { getBlockReference, getUserReference } from '../../functions/users/users';
import { setUserBlocked } from '../../src/api/profile/blocks';
import {
  changeConnection,
  fetchConnectedPeople,
  fetchConnectionCount,
} from '../../src/api/profile/connections';
import { readNotificationKinds } from '../helpers/applicationReads';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';

let requester;
let addressee;

beforeEach(async () => {
  [requester, addressee] = await Promise.all([
    createTestUser({ displayName: 'Н.Хулан' }),
    createTestUser({ displayName: 'Г.Ану' }),
  ]);
});

const actAsRequester = (action) => changeConnection(requester.firebase, addressee.id, action);
const actAsAddressee = (action) => changeConnection(addressee.firebase, requester.id, action);
const getStatus = async () => (await findConnection(requester.id, addressee.id))?.status ?? null;

async function connectUsers() {
  await actAsRequester('request');
  await actAsAddressee('accept');
}

describe('requests', () => {
  it('notifies each side once of a request and its acceptance', async () => {
    await connectUsers();
    await actAsAddressee('accept');
    expect(await readNotificationKinds(addressee.id)).toEqual(['connection_requested']);
    expect(await readNotificationKinds(requester.id)).toEqual(['connection_accepted']);
  });

  it('lists the other person once accepted', async () => {
    await connectUsers();
    const { items } = await fetchConnectedPeople(requester.firebase, null);
    expect(items).toEqual([{ id: addressee.id, displayName: 'Г.Ану', avatarKey: null }]);
  });

  it('turns two concurrent crossing requests into one connection', async () => {
    await Promise.all([actAsRequester('request'), actAsAddressee('request')]);
    expect(await fetchConnectionCount(requester.firebase)).toBe(1);
  });

  it('leaves a repeated request pending', async () => {
    await actAsRequester('request');
    await actAsRequester('request');
    expect(await getStatus()).toBe('pending');
  });

  it('refuses the requester their own acceptance', async () => {
    await actAsRequester('request');
    await expectErrorCode(actAsRequester('accept'), 'connection_request_missing');
  });

  it('refuses the acceptance of a cancelled request', async () => {
    await actAsRequester('request');
    await actAsRequester('cancel');
    await expectErrorCode(actAsAddressee('accept'), 'connection_request_missing');
  });

  it('does not notify again of a cancelled and repeated request', async () => {
    for (const action of ['request', 'cancel', 'request']) await actAsRequester(action);
    expect(await readNotificationKinds(addressee.id)).toEqual(['connection_requested']);
  });

  it('notifies again of a request that follows a removed connection', async () => {
    await connectUsers();
    await getUserReference(addressee.id)
      .collection('notifications')
      .doc(`connection_requested_${requester.id}`)
      .update({ isRead: true });
    await actAsAddressee('remove');
    await actAsRequester('request');
    const { docs } = await getUserReference(addressee.id).collection('notifications').get();
    expect(docs.map((notification) => notification.get('isRead'))).toEqual([false]);
  });

  it('refuses a request to oneself', () =>
    expectErrorCode(
      changeConnection(requester.firebase, requester.id, 'request'),
      'invalid_input',
    ));

  it.each([{ visibility: 'private' }, { isSuspended: true }])(
    'refuses a request to a user with %o',
    async (changes) => {
      await getUserReference(addressee.id).update(changes);
      await expectErrorCode(actAsRequester('request'), 'connection_unavailable');
    },
  );

  it('deletes a removed connection', async () => {
    await connectUsers();
    await actAsAddressee('remove');
    expect(await getStatus()).toBeNull();
  });
});

describe('a declined request', () => {
  beforeEach(async () => {
    await actAsRequester('request');
    await actAsAddressee('decline');
  });

  it("leaves the addressee's inbox", async () => {
    expect(await readNotificationKinds(addressee.id)).toEqual([]);
  });

  it('cannot be repeated, even after cancelling it', async () => {
    await actAsRequester('cancel');
    await expectErrorCode(actAsRequester('request'), 'connection_declined');
  });

  it('cannot be repeated after blocking and unblocking', async () => {
    await setUserBlocked(requester.firebase, addressee.id, true);
    await setUserBlocked(requester.firebase, addressee.id, false);
    await expectErrorCode(actAsRequester('request'), 'connection_declined');
  });

  it('can be repeated after 30 days', async () => {
    const updatedAt = Timestamp.fromMillis(Date.now() - 30 * DAY_MS);
    await getConnectionReference(requester.id, addressee.id).update({ updatedAt });
    await actAsRequester('request');
    expect(await getStatus()).toBe('pending');
  });

  it('lets the addressee ask instead, without connecting the two', async () => {
    await actAsAddressee('request');
    expect(await getStatus()).toBe('pending');
  });
});

describe('blocks', () => {
  it('ends the connection, and unblocking does not restore it', async () => {
    await connectUsers();
    await setUserBlocked(addressee.firebase, requester.id, true);
    await setUserBlocked(addressee.firebase, requester.id, false);
    expect(await getStatus()).toBeNull();
  });

  it('refuses requests in both directions', async () => {
    await setUserBlocked(addressee.firebase, requester.id, true);
    await expectErrorCode(actAsRequester('request'), 'connection_unavailable');
    await expectErrorCode(actAsAddressee('request'), 'connection_unavailable');
  });

  it("does not let the blocked user lift the other's block", async () => {
    await setUserBlocked(addressee.firebase, requester.id, true);
    await setUserBlocked(requester.firebase, addressee.id, false);
    expect((await getBlockReference(addressee.id, requester.id).get()).exists).toBe(true);
  });
});

describe('a block of a private user', () => {
  beforeEach(() => getUserReference(requester.id).update({ visibility: 'private' }));

  const blockRequester = () => setUserBlocked(addressee.firebase, requester.id, true);
  const readStoredName = async () =>
    (await getBlockReference(addressee.id, requester.id).get()).get('blocked.displayName');

  it("holds no stranger's name, also after a refresh of the copies", async () => {
    await blockRequester();
    await refreshSummaryCopies(requester.id);
    expect(await readStoredName()).toBeUndefined();
  });

  it("holds a requester's name, also after a retry", async () => {
    await actAsRequester('request');
    await blockRequester();
    await blockRequester();
    expect(await readStoredName()).toBe('Н.Хулан');
  });

  it("follows the name of a post's author", async () => {
    await posts.add({ authorId: requester.id, photoKey: null });
    await blockRequester();
    await getUserReference(requester.id).update({ displayName: 'Н.Хулангоо' });
    await refreshSummaryCopies(requester.id);
    expect(await readStoredName()).toBe('Н.Хулангоо');
  });
});

describe('account changes', () => {
  it('copies a new name to the connection', async () => {
    await connectUsers();
    await getUserReference(addressee.id).update({ displayName: 'Г.Анужин' });
    await refreshSummaryCopies(addressee.id);
    const { items } = await fetchConnectedPeople(requester.firebase, null);
    expect(items[0].displayName).toBe('Г.Анужин');
  });

  it("deletes a deleted account's connections", async () => {
    await connectUsers();
    await profileArea.deleteUserData({ userId: requester.id, companyId: null });
    expect(await getStatus()).toBeNull();
  });

  it('deletes the blocks that name a deleted account', async () => {
    await setUserBlocked(addressee.firebase, requester.id, true);
    await profileArea.deleteUserData({ userId: requester.id, companyId: null });
    expect((await getBlockReference(addressee.id, requester.id).get()).exists).toBe(false);
  });
});
