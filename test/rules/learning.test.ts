import { createReviewCard } from '@garaa/domain/learning/review';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import {
  assertFails,
  assertSucceeds,
  getFirestoreAs,
  getFirstPage,
  writeDocuments,
} from '../helpers/rules';

const WORD = {
  word: 'bus',
  reading: '',
  meaning: 'автобус',
  example: 'A',
  exampleTranslation: 'Б',
};
const { id: CARD_ID, ...CARD } = createReviewCard('free', WORD, 1000);

function buildLesson(order, overrides = {}) {
  return { courseId: 'english', kind: 'grammar', order, isVisible: true, ...overrides };
}

function readAs(userId, path) {
  return getDoc(doc(getFirestoreAs(userId), path));
}

function listAs(userId, path, ...filters) {
  return getFirstPage(query(collection(getFirestoreAs(userId), path), ...filters));
}

function writeAs(userId, path, data) {
  return setDoc(doc(getFirestoreAs(userId), path), data);
}

function buildProgress(overrides = {}) {
  return { courseId: 'english', score: 80, completedAt: serverTimestamp(), ...overrides };
}

beforeEach(() =>
  writeDocuments({
    'users/student': buildUserDocument(),
    'users/entitled': buildUserDocument(),
    'users/suspended': buildUserDocument({ isSuspended: true }),
    'users/editor': buildUserDocument({ role: 'editor' }),
    'users/entitled/entitlements/english': { courseId: 'english' },
    'users/student/entitlements/korean': { courseId: 'korean' },
    'accessRequests/student_english': { userId: 'student', status: 'pending' },
    'courses/english': { isPublished: true },
    'courses/draft': { isPublished: false },
    'chapters/first': { isVisible: true },
    'chapters/draft': { isVisible: false },
    'lessons/free': buildLesson(1),
    'lessons/paid': buildLesson(2),
    'lessons/draft': buildLesson(null, { isVisible: false }),
    'lessons/inDraftChapter': buildLesson(1, { isVisible: false }),
    'lessons/test': buildLesson(1, { kind: 'test' }),
    'lessonContents/free': { kind: 'grammar' },
    'lessonContents/paid': { kind: 'listening', audioKey: 'secret' },
    'lessonContents/draft': { kind: 'grammar' },
    'lessonContents/inDraftChapter': { kind: 'grammar' },
    'lessonSources/paid': { audioKeysByHash: { hash: 'secret' } },
  }),
);

describe('lesson content', () => {
  test.each([
    ['student', 'free'],
    ['entitled', 'paid'],
    ['editor', 'paid'],
    ['editor', 'draft'],
  ])('allows %s to read the %s lesson', (userId, lessonId) =>
    assertSucceeds(readAs(userId, `lessonContents/${lessonId}`)),
  );

  test.each([
    [null, 'free'],
    ['suspended', 'free'],
    ['entitled', 'draft'],
    ['entitled', 'inDraftChapter'],
  ])('denies %s the %s lesson', (userId, lessonId) =>
    assertFails(readAs(userId, `lessonContents/${lessonId}`)),
  );

  test("denies a paid lesson to the holder of another course's entitlement", () =>
    assertFails(readAs('student', 'lessonContents/paid')));

  test('denies a list of lesson contents', () => assertFails(listAs('entitled', 'lessonContents')));

  test('denies the audio keys that the publisher records', () =>
    assertFails(readAs('student', 'lessonSources/paid')));

  test('denies a draft to an editor claim that the user document does not confirm', () =>
    assertFails(getDoc(doc(getFirestoreAs('student', 'editor'), 'lessonContents/draft'))));
});

describe.each([
  ['courses', 'isPublished'],
  ['chapters', 'isVisible'],
  ['lessons', 'isVisible'],
])('%s', (name, visibilityField) => {
  test('allows a student to list the published ones', () =>
    assertSucceeds(listAs('student', name, where(visibilityField, '==', true))));

  test('denies a student a draft', () => assertFails(readAs('student', `${name}/draft`)));

  test('denies a student a list with drafts', () => assertFails(listAs('student', name)));

  test('allows an editor to list drafts', () => assertSucceeds(listAs('editor', name)));
});

describe.each(['student', 'editor'])('a client of the role %s', (userId) => {
  test('cannot write an entitlement', () =>
    assertFails(writeAs(userId, `users/${userId}/entitlements/english`, { courseId: 'english' })));

  test("cannot change a lesson's order", () =>
    assertFails(updateDoc(doc(getFirestoreAs(userId), 'lessons/paid'), { order: 1 })));

  test('cannot write lesson content', () =>
    assertFails(writeAs(userId, 'lessonContents/free', { kind: 'grammar' })));

  test('cannot decide a request', () =>
    assertFails(writeAs(userId, 'accessRequests/student_english', { status: 'granted' })));
});

describe.each(['entitlements', 'lessonProgress', 'reviewCards'])("a user's %s", (name) => {
  test('are listed by that user', () => assertSucceeds(listAs('student', `users/student/${name}`)));

  test('are denied to another user', () =>
    assertFails(listAs('entitled', `users/student/${name}`)));
});

describe('access requests', () => {
  test('allows a student to list their own', () =>
    assertSucceeds(listAs('student', 'accessRequests', where('userId', '==', 'student'))));

  test('allows an editor to list all', () => assertSucceeds(listAs('editor', 'accessRequests')));

  test("denies another student's", () =>
    assertFails(readAs('entitled', 'accessRequests/student_english')));
});

describe('lesson progress', () => {
  test('allows the owner to complete an open lesson', () =>
    assertSucceeds(writeAs('student', 'users/student/lessonProgress/free', buildProgress())));

  test.each([
    ['of a locked lesson', 'student/lessonProgress/paid', {}],
    ['of a test', 'student/lessonProgress/test', {}],
    ['of another user', 'entitled/lessonProgress/free', {}],
    ['with a score over 100', 'student/lessonProgress/free', { score: 101 }],
    ['with another course', 'student/lessonProgress/free', { courseId: 'korean' }],
    ['with a chosen time', 'student/lessonProgress/free', { completedAt: new Date(0) }],
    ['with an extra field', 'student/lessonProgress/free', { note: '' }],
  ])('denies progress %s', (_description, path, overrides) =>
    assertFails(writeAs('student', `users/${path}`, buildProgress(overrides))),
  );
});

describe('review cards', () => {
  const path = `users/student/reviewCards/${CARD_ID}`;

  test('allows the owner to write a card', () => assertSucceeds(writeAs('student', path, CARD)));

  test('denies a write by another user', () => assertFails(writeAs('entitled', path, CARD)));

  test('denies a deletion by another user', () =>
    assertFails(deleteDoc(doc(getFirestoreAs('entitled'), path))));

  test.each([
    ['a word over 60 characters', { word: 'a'.repeat(61) }],
    ['a malformed schedule', { schedule: { ...CARD.schedule, dueAt: 'tomorrow' } }],
  ])('denies %s', (_description, overrides) =>
    assertFails(writeAs('student', path, { ...CARD, ...overrides })),
  );
});
