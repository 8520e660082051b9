import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import {
  assertFails,
  assertSucceeds,
  getFirestoreAs,
  getFirstPage,
  writeDocuments,
} from '../helpers/rules';

const UUID = '00000000-0000-4000-8000-000000000000';
const COMMENT = {
  authorId: 'anu',
  author: { displayName: 'Бат Болд', avatarKey: null },
  text: 'Сайн уу',
  createdAt: serverTimestamp(),
};
const POST = {
  ...COMMENT,
  clubId: null,
  clubName: null,
  photoKey: null,
  photoAspectRatio: null,
  likeCount: 0,
  commentCount: 0,
};
const PHOTO = { photoKey: `anu_post_${UUID}`, photoAspectRatio: 1.5 };

const getDocumentAs = (userId, path) => doc(getFirestoreAs(userId), path);

beforeEach(() =>
  writeDocuments({
    'users/anu': buildUserDocument(),
    'users/bat': buildUserDocument(),
    'users/editor': buildUserDocument({ role: 'editor' }),
    'users/suspended': buildUserDocument({ isSuspended: true }),
    'users/anu/clubMemberships/chess': { clubId: 'chess' },
    'users/anu/postLikes/first': { postId: 'first' },
    'users/anu/eventRegistrations/fair': { eventId: 'fair' },
    'clubs/chess': { name: 'Шатар', memberCount: 1 },
    'clubs/debate': { name: 'Мэтгэлцээн', memberCount: 0 },
    'events/fair': { registrationCount: 1 },
    'posts/first': POST,
    'posts/first/comments/first': COMMENT,
    'reports/first': { note: '' },
    'suspensions/suspended': { reason: 'spam' },
  }),
);

describe('creating a post', () => {
  it.each([
    ['text', {}],
    ['an own photo', PHOTO],
    ['a joined club', { clubId: 'chess', clubName: 'Шатар' }],
  ])('is allowed with %s', (_, fields) =>
    assertSucceeds(setDoc(getDocumentAs('anu', 'posts/new'), { ...POST, ...fields })),
  );

  it.each([
    ["another's id", { authorId: 'bat' }],
    ["another's name", { author: { displayName: 'Редактор', avatarKey: null } }],
    ['a club that was not joined', { clubId: 'debate', clubName: 'Мэтгэлцээн' }],
    ['a false club name', { clubId: 'chess', clubName: 'Мэтгэлцээн' }],
    ['a club name and no club', { clubName: 'Шатар' }],
    ['a like count', { likeCount: 5 }],
    ['a comment count', { commentCount: 5 }],
    ["another's media key", { ...PHOTO, photoKey: `bat_post_${UUID}` }],
    ['an unbounded photo ratio', { ...PHOTO, photoAspectRatio: 0.01 }],
    ['blank text', { text: '  ' }],
    ['2,001 characters', { text: 'а'.repeat(2001) }],
    ['a chosen time', { createdAt: new Date('2099-01-01') }],
    ['an extra field', { countedAt: {} }],
  ])('is denied with %s', (_, fields) =>
    assertFails(setDoc(getDocumentAs('anu', 'posts/new'), { ...POST, ...fields })),
  );

  it('is denied with an id that the app cannot parse', () =>
    assertFails(setDoc(getDocumentAs('anu', 'posts/a b'), POST)));

  it('is denied to a suspended user', () =>
    assertFails(
      setDoc(getDocumentAs('suspended', 'posts/new'), { ...POST, authorId: 'suspended' }),
    ));
});

describe('creating a comment', () => {
  const createComment = (postId, fields = {}) =>
    setDoc(getDocumentAs('bat', `posts/${postId}/comments/new`), {
      ...COMMENT,
      authorId: 'bat',
      ...fields,
    });

  it("is allowed on another's post", () => assertSucceeds(createComment('first')));

  it("is denied under another's id", () =>
    assertFails(createComment('first', { authorId: 'anu' })));

  it('is denied on a missing post', () => assertFails(createComment('missing')));

  it("is denied to a user whom the post's author blocked", async () => {
    await writeDocuments({ 'users/anu/blocks/bat': { blockedId: 'bat' } });
    await assertFails(createComment('first'));
  });
});

describe.each([
  'posts/first',
  'posts/first/comments/first',
  'users/anu/postLikes/first',
  'users/anu/clubMemberships/chess',
])('deleting %s', (path) => {
  it('is allowed to its owner', () => assertSucceeds(deleteDoc(getDocumentAs('anu', path))));
  it('is denied to another user', () => assertFails(deleteDoc(getDocumentAs('bat', path))));
});

describe.each([
  ['postLikes', 'postId', 'first'],
  ['clubMemberships', 'clubId', 'debate'],
])('writing %s', (collectionId, field, targetId) => {
  const writeAs = (userId, id, value = id) =>
    setDoc(getDocumentAs(userId, `users/bat/${collectionId}/${id}`), { [field]: value });

  it('is allowed to the owner', () => assertSucceeds(writeAs('bat', targetId)));
  it('is denied to another user', () => assertFails(writeAs('anu', targetId)));
  it('is denied for a missing target', () => assertFails(writeAs('bat', 'missing')));
  it('is denied when the field names another target', () =>
    assertFails(writeAs('bat', targetId, 'other')));
  it('is not listable across users', () =>
    assertFails(getFirstPage(collectionGroup(getFirestoreAs('bat'), collectionId))));
});

it.each([
  ['anu', 'posts/first', { likeCount: 100 }],
  ['anu', 'posts/first', { commentCount: 100 }],
  ['editor', 'clubs/chess', { memberCount: 100 }],
  ['editor', 'events/fair', { registrationCount: 0 }],
  ['editor', 'reports/first', { note: 'changed' }],
  ['editor', 'users/suspended', { isSuspended: false }],
])('denies %s an update of %s with %j', (userId, path, fields) =>
  assertFails(updateDoc(getDocumentAs(userId, path), fields)),
);

it.each([
  ['editor', 'clubs/new'],
  ['editor', 'events/new'],
  ['bat', 'users/bat/eventRegistrations/fair'],
  ['bat', 'reports/new'],
])('denies %s the creation of %s', (userId, path) =>
  assertFails(setDoc(getDocumentAs(userId, path), { eventId: 'fair' })),
);

describe.each([
  ['posts', 'bat', null],
  ['posts/first/comments', 'bat', 'suspended'],
  ['clubs', 'bat', null],
  ['events', 'bat', 'suspended'],
  ['users/anu/postLikes', 'anu', 'bat'],
  ['users/anu/clubMemberships', 'anu', 'bat'],
  ['users/anu/eventRegistrations', 'anu', 'bat'],
  ['reports', 'editor', 'anu'],
  ['suspensions', 'editor', 'anu'],
])('reading %s', (path, allowedUserId, deniedUserId) => {
  const readAs = (userId) => getFirstPage(collection(getFirestoreAs(userId), path));
  it(`is allowed to ${allowedUserId}`, () => assertSucceeds(readAs(allowedUserId)));
  it(`is denied to ${deniedUserId ?? 'a signed-out client'}`, () =>
    assertFails(readAs(deniedUserId)));
});

it('denies reports to a former editor whose claim has not expired', () =>
  assertFails(getDoc(doc(getFirestoreAs('anu', 'editor'), 'reports/first'))));
