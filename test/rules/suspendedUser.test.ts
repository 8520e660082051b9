import { collection, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { assertFails, assertSucceeds, getFirestoreAs, writeDocuments } from '../helpers/rules';

const getAt = (path) => (firestore) => getDoc(doc(firestore, path));
const deleteAt = (path) => (firestore) => deleteDoc(doc(firestore, path));
const listOwn = (path) => (firestore) =>
  getDocs(query(collection(firestore, path), where('memberIds', 'array-contains', 'anu')));

function writeUser(isSuspended: boolean) {
  return writeDocuments({
    'users/anu': buildUserDocument({ isSuspended }),
    'courses/english': { isPublished: true },
    'chapters/first': { isVisible: true },
    'lessons/first': { isVisible: true },
  });
}

describe.each([
  ['reading a connection', getAt('connections/anu_nomin')],
  ['listing connections', listOwn('connections')],
  ['listing conversations', listOwn('conversations')],
  ['repeating the deletion of a post', deleteAt('posts/gone')],
  ['repeating the deletion of a comment', deleteAt('posts/gone/comments/gone')],
  ['reading a course', getAt('courses/english')],
  ['reading a chapter', getAt('chapters/first')],
  ['reading a lesson', getAt('lessons/first')],
])('%s', (_title, sendRequest) => {
  it('is allowed for an active user', async () => {
    await writeUser(false);
    await assertSucceeds(sendRequest(getFirestoreAs('anu')));
  });

  it('is denied to a suspended user', async () => {
    await writeUser(true);
    await assertFails(sendRequest(getFirestoreAs('anu')));
  });
});
