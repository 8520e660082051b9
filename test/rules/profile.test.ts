import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildCvEntry } from '../helpers/buildCvEntry';
import { buildUserDocument } from '../helpers/buildUserDocument';
import {
  assertFails,
  assertSucceeds,
  getFirestoreAs,
  getFirstPage,
  writeDocuments,
} from '../helpers/rules';

const { id: _id, ...JOB } = buildCvEntry();
const SKILL = {
  ...JOB,
  section: 'skill',
  level: 3,
  organisation: null,
  startDate: null,
  endDate: null,
};

const getDocumentAs = (userId, path) => doc(getFirestoreAs(userId), path);
const listAs = (userId, path) => getFirstPage(collection(getFirestoreAs(userId), path));

beforeEach(() =>
  writeDocuments({
    'users/owner': buildUserDocument({ visibility: 'public' }),
    'users/other': buildUserDocument({ role: 'employer', companyId: 'company' }),
    'users/third': buildUserDocument(),
    'cvs/owner': { userId: 'owner', updatedAt: new Date(0) },
    'cvs/owner/entries/entry': JOB,
    'cvs/owner/views/company_2027-01-10': { companyId: 'company', viewerId: 'other' },
    'connections/other_owner': { memberIds: ['other', 'owner'], status: 'pending' },
    'users/owner/blocks/third': { blockedId: 'third' },
  }),
);

describe('CV', () => {
  it.each([
    ['a finished job', JOB],
    ['an ongoing job', { ...JOB, endDate: null }],
    ['a one-day job', { ...JOB, endDate: JOB.startDate }],
    ['a skill', SKILL],
  ])('lets the owner write %s', (_name, entry) =>
    assertSucceeds(setDoc(getDocumentAs('owner', 'cvs/owner/entries/new'), entry)),
  );

  it.each([
    ['an end before the start', { ...JOB, endDate: '2026-05-31' }],
    ['a job without a start', { ...JOB, startDate: null }],
    ['a malformed date', { ...JOB, startDate: '2026-13-01', endDate: null }],
    ['a blank title', { ...JOB, title: '  ' }],
    ['a 101-character title', { ...JOB, title: 'ө'.repeat(101) }],
    ['a 1,001-character description', { ...JOB, description: 'ү'.repeat(1001) }],
    ['an unknown section', { ...JOB, section: 'hobby' }],
    ['an unknown field', { ...JOB, isVerified: true }],
    ['a job with a level', { ...JOB, level: 3 }],
    ['a skill of level 6', { ...SKILL, level: 6 }],
    ['a skill with a description', { ...SKILL, description: 'text' }],
  ])('denies %s', (_name, entry) =>
    assertFails(setDoc(getDocumentAs('owner', 'cvs/owner/entries/new'), entry)),
  );

  it("denies a write to another user's entry", () =>
    assertFails(setDoc(getDocumentAs('other', 'cvs/owner/entries/entry'), JOB)));

  it('lets only the owner delete an entry', async () => {
    await assertFails(deleteDoc(getDocumentAs('other', 'cvs/owner/entries/entry')));
    await assertSucceeds(deleteDoc(getDocumentAs('owner', 'cvs/owner/entries/entry')));
  });

  it('lets only the owner set updatedAt', async () => {
    const changes = { updatedAt: serverTimestamp() };
    await assertFails(updateDoc(getDocumentAs('other', 'cvs/owner'), changes));
    await assertSucceeds(updateDoc(getDocumentAs('owner', 'cvs/owner'), changes));
  });

  it('denies a change of userId', () =>
    assertFails(
      updateDoc(getDocumentAs('owner', 'cvs/owner'), {
        userId: 'other',
        updatedAt: serverTimestamp(),
      }),
    ));
});

describe('reads', () => {
  it("lets only the CV's owner list its views", async () => {
    await assertSucceeds(listAs('owner', 'cvs/owner/views'));
    await assertFails(listAs('other', 'cvs/owner/views'));
  });

  it('lets only a member get a connection', async () => {
    await assertSucceeds(getDoc(getDocumentAs('owner', 'connections/other_owner')));
    await assertFails(getDoc(getDocumentAs('third', 'connections/other_owner')));
  });

  it('lets a user learn that no connection exists', () =>
    assertSucceeds(getDoc(getDocumentAs('third', 'connections/other_third'))));

  it('lets a user list only their own connections', async () => {
    const isOwners = where('memberIds', 'array-contains', 'owner');
    const listConnectionsAs = (userId) =>
      getFirstPage(query(collection(getFirestoreAs(userId), 'connections'), isOwners));
    await assertSucceeds(listConnectionsAs('owner'));
    await assertFails(listConnectionsAs('third'));
  });

  it('lets only its author read a block', async () => {
    await assertSucceeds(listAs('owner', 'users/owner/blocks'));
    await assertFails(getDoc(getDocumentAs('third', 'users/owner/blocks/third')));
  });

  it('denies a query for the blocks that name the caller', () => {
    const blocks = collectionGroup(getFirestoreAs('third'), 'blocks');
    return assertFails(getFirstPage(query(blocks, where('blockedId', '==', 'third'))));
  });
});

it.each([
  ['other', 'cvs/owner/views/company_2027-01-11', { companyId: 'company', viewerId: 'other' }],
  ['other', 'connections/other_owner', { memberIds: ['other', 'owner'], status: 'accepted' }],
  ['owner', 'users/owner/blocks/other', { blockedId: 'other' }],
])('denies %s a write to the server-owned %s', (userId, path, data) =>
  assertFails(setDoc(getDocumentAs(userId, path), data)),
);
