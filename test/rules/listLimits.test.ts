import { collection, getCountFromServer, getDocs, limit, query, where } from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { assertFails, assertSucceeds, getFirestoreAs, writeDocuments } from '../helpers/rules';

beforeEach(() =>
  writeDocuments({
    'users/anu': buildUserDocument({ visibility: 'public' }),
    'users/member': buildUserDocument({ role: 'employer', companyId: 'coffee' }),
    'users/editor': buildUserDocument({ role: 'editor' }),
  }),
);

describe.each([
  ['users', 'member', [where('visibility', '==', 'public')]],
  ['cvs/anu/entries', 'member', []],
  ['applications', 'member', [where('companyId', '==', 'coffee')]],
  ['posts', 'member', []],
  ['posts/first/comments', 'member', []],
  ['reports', 'editor', []],
  ['suspensions', 'editor', []],
  ['accessRequests', 'editor', []],
])('a query on %s', (path, userId, filters) => {
  const buildQuery = (...limits) =>
    query(collection(getFirestoreAs(userId), path), ...filters, ...limits);

  it('is allowed with a limit of 100', () => assertSucceeds(getDocs(buildQuery(limit(100)))));
  it('is denied with a limit of 101', () => assertFails(getDocs(buildQuery(limit(101)))));
  it('is denied with no limit', () => assertFails(getDocs(buildQuery())));
  it('is denied as a count with no limit', () => assertFails(getCountFromServer(buildQuery())));
});
