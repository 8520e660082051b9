import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { buildCompany } from '../helpers/jobBuilders';
import { assertFails, assertSucceeds, getFirestoreAs, writeDocuments } from '../helpers/rules';

const getDocumentAs = (userId, path = 'companies/company') => doc(getFirestoreAs(userId), path);
const listAs = (userId, path) =>
  getDocs(query(collection(getFirestoreAs(userId), path), limit(20)));

beforeEach(() =>
  writeDocuments({
    'users/owner': buildUserDocument({ role: 'employer', companyId: 'company' }),
    'users/employer': buildUserDocument({ role: 'employer' }),
    'users/student': buildUserDocument(),
    'users/editor': buildUserDocument({ role: 'editor' }),
    'users/suspended': buildUserDocument({ isSuspended: true }),
    'companies/company': buildCompany(),
    'invitations/hash': { companyId: 'company' },
  }),
);

it('allows an active user to read a company', () =>
  assertSucceeds(getDoc(getDocumentAs('student'))));

it('allows an active user to list companies', () => assertSucceeds(listAs('student', 'companies')));

it.each([null, 'suspended'])('denies user %p read access to a company', (userId) =>
  assertFails(getDoc(getDocumentAs(userId))),
);

it('denies an employer the creation of a company', () =>
  assertFails(
    setDoc(getDocumentAs('employer', 'companies/new'), buildCompany({ ownerId: 'employer' })),
  ));

it('denies the owner an edit of the company', () =>
  assertFails(updateDoc(getDocumentAs('owner'), { description: 'Шинэ' })));

it('denies the owner the deletion of the company', () =>
  assertFails(deleteDoc(getDocumentAs('owner'))));

it.each(['owner', 'editor'])('denies the %s a write of the verified mark', (userId) =>
  assertFails(updateDoc(getDocumentAs(userId), { isVerified: true })),
);

it('denies an employer a write of their own companyId', () =>
  assertFails(updateDoc(getDocumentAs('employer', 'users/employer'), { companyId: 'company' })));

it('denies the owner the creation of an invitation', () =>
  assertFails(setDoc(getDocumentAs('owner', 'invitations/new'), { companyId: 'company' })));

it('denies the owner read access to an invitation', () =>
  assertFails(getDoc(getDocumentAs('owner', 'invitations/hash'))));

it('denies an employer a list of invitations', () =>
  assertFails(listAs('employer', 'invitations')));
