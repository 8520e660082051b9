import { DAY_MS } from '@garaa/domain/common/dates';
import { collection, collectionGroup, doc, getDoc, query, where } from 'firebase/firestore';
import { buildCvEntry } from '../helpers/buildCvEntry';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { getFirestoreAs, getFirstPage, writeDocuments } from '../helpers/rules';

const PROFILE_PATH = 'users/owner';
const ENTRY_PATH = 'cvs/owner/entries/entry';
const CONTACT_PATH = 'users/owner/private/account';

const NOTHING = [];
const PROFILE = ['profile get', 'profile list'];
const CV = ['cv get', 'entries get', 'entries list'];
const PROFILE_AND_CV = [...PROFILE, ...CV];
const EVERYTHING = [...PROFILE_AND_CV, 'contact get'];
// A private profile is absent even from its owner's search.
const EVERYTHING_UNLISTED = ['profile get', ...CV, 'contact get'];

const EMPLOYER = { 'users/viewer': buildUserDocument({ role: 'employer', companyId: 'company' }) };

function buildConnection(status, requesterId = 'viewer', addresseeId = 'owner') {
  const memberIds = [requesterId, addresseeId];
  return {
    [`connections/${[...memberIds].sort().join('_')}`]: {
      requesterId,
      addresseeId,
      memberIds,
      status,
    },
  };
}

function buildApplication(stage, ageDays) {
  const updatedAt = new Date(Date.now() - ageDays * DAY_MS);
  return {
    ...EMPLOYER,
    'applications/vacancy_owner_1': { userId: 'owner', companyId: 'company', stage, updatedAt },
  };
}

const VIEWERS = {
  owner: { viewerId: 'owner' },
  'signed out': { viewerId: null },
  stranger: {},
  editor: { documents: { 'users/viewer': buildUserDocument({ role: 'editor' }) } },
  suspended: { documents: { 'users/viewer': buildUserDocument({ isSuspended: true }) } },
  'pending requester': { documents: buildConnection('pending') },
  'pending addressee': { documents: buildConnection('pending', 'owner', 'viewer') },
  'declined connection': { documents: buildConnection('declined') },
  // Removal deletes the pair's document; each side's other connections remain.
  'removed connection': {
    documents: {
      ...buildConnection('accepted', 'viewer', 'third'),
      ...buildConnection('accepted', 'owner', 'third'),
    },
  },
  'accepted connection': { documents: buildConnection('accepted') },
  'employer never applied to': { documents: EMPLOYER },
  'employer applied to': { documents: buildApplication('submitted', 0) },
  'employer after a withdrawal': { documents: buildApplication('withdrawn', 0) },
  'employer 31 days after rejecting': { documents: buildApplication('rejected', 31) },
  'blocked by the owner': {
    documents: { ...buildConnection('accepted'), 'users/owner/blocks/viewer': {} },
  },
  'blocking the owner': { documents: { 'users/viewer/blocks/owner': {} } },
};

// An application changes nothing here: only the openApplication callable serves that row.
// prettier-ignore
const MATRIX = [
  // viewer                            public          connections     private
  ['owner',                            EVERYTHING,     EVERYTHING,     EVERYTHING_UNLISTED],
  ['signed out',                       NOTHING,        NOTHING,        NOTHING],
  ['suspended',                        NOTHING,        NOTHING,        NOTHING],
  ['stranger',                         PROFILE_AND_CV, PROFILE,        NOTHING],
  ['editor',                           PROFILE_AND_CV, PROFILE,        NOTHING],
  ['pending requester',                PROFILE_AND_CV, PROFILE,        NOTHING],
  ['pending addressee',                PROFILE_AND_CV, PROFILE,        NOTHING],
  ['declined connection',              PROFILE_AND_CV, PROFILE,        NOTHING],
  ['removed connection',               PROFILE_AND_CV, PROFILE,        NOTHING],
  ['accepted connection',              PROFILE_AND_CV, PROFILE_AND_CV, NOTHING],
  ['employer never applied to',        PROFILE_AND_CV, PROFILE,        NOTHING],
  ['employer applied to',              PROFILE_AND_CV, PROFILE,        NOTHING],
  ['employer after a withdrawal',      PROFILE_AND_CV, PROFILE,        NOTHING],
  ['employer 31 days after rejecting', PROFILE_AND_CV, PROFILE,        NOTHING],
  ['blocked by the owner',             PROFILE,        PROFILE,        NOTHING],
  ['blocking the owner',               PROFILE,        PROFILE,        NOTHING],
];

const CELLS = MATRIX.flatMap(([viewer, ...expectedReadsByColumn]) =>
  ['public', 'connections', 'private'].map((visibility, index) => ({
    viewer,
    visibility,
    expectedReads: expectedReadsByColumn[index],
  })),
);

function writeOwner(overrides, otherDocuments = {}) {
  return writeDocuments({
    [PROFILE_PATH]: buildUserDocument(overrides),
    [CONTACT_PATH]: { email: 'owner@garaa.test', phone: '+97699112233' },
    'cvs/owner': { userId: 'owner' },
    [ENTRY_PATH]: buildCvEntry(),
    'users/viewer': buildUserDocument(),
    ...otherDocuments,
  });
}

function rethrowUnlessDenied(error) {
  if (error.code !== 'permission-denied') throw error;
  return false;
}

/** The names of the reads that return the owner's document. */
async function listSuccessfulReads(viewerId, visibility) {
  const firestore = getFirestoreAs(viewerId);
  const getDocument = async (path) => (await getDoc(doc(firestore, path))).exists();
  const listDocuments = async (source, path) =>
    (await getFirstPage(source)).docs.some(({ ref }) => ref.path === path);
  const hasVisibility = where('visibility', '==', visibility);

  const reads = {
    'profile get': getDocument(PROFILE_PATH),
    'profile list': listDocuments(
      query(collection(firestore, 'users'), hasVisibility),
      PROFILE_PATH,
    ),
    'profile unfiltered list': listDocuments(collection(firestore, 'users'), PROFILE_PATH),
    'profile group': listDocuments(collectionGroup(firestore, 'users'), PROFILE_PATH),
    'cv get': getDocument('cvs/owner'),
    'cv list': listDocuments(collection(firestore, 'cvs'), 'cvs/owner'),
    'entries get': getDocument(ENTRY_PATH),
    'entries list': listDocuments(collection(firestore, 'cvs/owner/entries'), ENTRY_PATH),
    'entries group': listDocuments(collectionGroup(firestore, 'entries'), ENTRY_PATH),
    'contact get': getDocument(CONTACT_PATH),
    'contact list': listDocuments(collection(firestore, 'users/owner/private'), CONTACT_PATH),
    'contact group': listDocuments(collectionGroup(firestore, 'private'), CONTACT_PATH),
  };
  const results = await Promise.all(
    Object.values(reads).map((read) => read.catch(rethrowUnlessDenied)),
  );
  return Object.keys(reads).filter((_name, index) => results[index]);
}

it.each(CELLS)('$viewer, $visibility profile', async ({ viewer, visibility, expectedReads }) => {
  const { viewerId = 'viewer', documents } = VIEWERS[viewer];
  await writeOwner({ visibility }, documents);
  expect(await listSuccessfulReads(viewerId, visibility)).toEqual(expectedReads);
});

it("hides a suspended user's public CV", async () => {
  await writeOwner({ visibility: 'public', isSuspended: true });
  expect(await listSuccessfulReads('viewer', 'public')).toEqual(PROFILE);
});

it('applies a change of visibility to the next read of the same client', async () => {
  await writeOwner({ visibility: 'public' });
  const entry = doc(getFirestoreAs('viewer'), ENTRY_PATH);
  await getDoc(entry);
  await writeOwner({ visibility: 'private' });
  await expect(getDoc(entry)).rejects.toMatchObject({ code: 'permission-denied' });
});
