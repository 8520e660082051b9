import { doc, getDoc, setDoc } from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { assertFails, assertSucceeds, getFirestoreAs, writeDocuments } from '../helpers/rules';

beforeEach(() =>
  writeDocuments({
    'users/editor': buildUserDocument({ role: 'editor' }),
    'unlisted/document': { text: 'secret' },
  }),
);

test('allows a read that a rule lists', async () => {
  await assertSucceeds(getDoc(doc(getFirestoreAs('editor'), 'users/editor')));
});

test('denies even an editor a read in a collection that no rule lists', async () => {
  await assertFails(getDoc(doc(getFirestoreAs('editor'), 'unlisted/document')));
});

test('denies even an editor a write in a collection that no rule lists', async () => {
  await assertFails(setDoc(doc(getFirestoreAs('editor'), 'unlisted/document'), { text: '' }));
});
