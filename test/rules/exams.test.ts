import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { assertFails, assertSucceeds, getFirestoreAs, writeDocuments } from '../helpers/rules';

const ATTEMPT = 'users/anu/testAttempts/first';

const getReferenceAs = (userId, path) => doc(getFirestoreAs(userId), path);

beforeEach(() =>
  writeDocuments({
    'users/anu': buildUserDocument(),
    'users/bat': buildUserDocument(),
    'users/editor': buildUserDocument({ role: 'editor' }),
    'users/anu/entitlements/ielts': { courseId: 'ielts' },
    'lessons/free': { courseId: 'ielts', kind: 'test', order: 1, isVisible: true },
    'lessons/paid': { courseId: 'ielts', kind: 'test', order: 2, isVisible: true },
    'testPapers/free': { version: 'v1' },
    'testPapers/paid': { version: 'v1' },
    'testPapers/free/versions/v1': { sections: [] },
    [ATTEMPT]: { score: 40 },
  }),
);

describe('papers', () => {
  it.each([
    ['bat', 'free'],
    ['anu', 'paid'],
    ['editor', 'paid'],
  ])('allows %s to read the %s paper', (userId, lessonId) =>
    assertSucceeds(getDoc(getReferenceAs(userId, `testPapers/${lessonId}`))),
  );

  it.each([
    ['bat', 'paid'],
    [null, 'free'],
  ])('denies %s the %s paper', (userId, lessonId) =>
    assertFails(getDoc(getReferenceAs(userId, `testPapers/${lessonId}`))),
  );

  it('denies an editor a direct write', () =>
    assertFails(setDoc(getReferenceAs('editor', 'testPapers/free'), { version: 'v2' })));
});

describe.each(['anu', 'editor'])('answer keys, as %s', (userId) => {
  it('denies a read', () =>
    assertFails(getDoc(getReferenceAs(userId, 'testPapers/free/versions/v1'))));

  it('denies a list', () =>
    assertFails(getDocs(collection(getFirestoreAs(userId), 'testPapers/free/versions'))));
});

describe('attempts', () => {
  it('allows the owner to read', () => assertSucceeds(getDoc(getReferenceAs('anu', ATTEMPT))));

  it('denies another user a read', () => assertFails(getDoc(getReferenceAs('bat', ATTEMPT))));

  it('denies the owner a new score', () =>
    assertFails(setDoc(getReferenceAs('anu', 'users/anu/testAttempts/second'), { score: 100 })));

  it('denies the owner a changed score', () =>
    assertFails(updateDoc(getReferenceAs('anu', ATTEMPT), { score: 100 })));

  it('denies the owner a deletion', () => assertFails(deleteDoc(getReferenceAs('anu', ATTEMPT))));
});
