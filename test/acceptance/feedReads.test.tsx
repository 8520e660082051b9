import { MINUTE_MS } from '@garaa/domain/common/dates';
import { getFeedItemKey } from '@garaa/domain/feed/feedItem';
import { getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../../functions/core/admin';
import { fetchFeedPage } from '../../src/api/feed/feed';
import { buildPost } from '../helpers/communityFactories';
import { createTestUser } from '../helpers/createTestUser';
import { createTestCompany, createTestVacancy } from '../helpers/jobFactories';

// Wraps the real implementations, to count reads.
jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  return {
    ...sdk,
    getDocFromServer: jest.fn(sdk.getDocFromServer),
    getDocsFromServer: jest.fn(sdk.getDocsFromServer),
  };
});

// Newest first: the three kinds in turn, and then a run of each that is longer than a buffer.
const KINDS = [
  ...Array(8).fill(['general', 'club', 'vacancy']).flat(),
  ...['vacancy', 'club', 'general'].flatMap((kind) => Array(12).fill(kind)),
];
const EXPECTED_KEYS = KINDS.map(
  (kind, index) => `${kind === 'vacancy' ? 'vacancy' : 'post'}:item-${index}`,
);

let reader;

beforeAll(async () => {
  reader = await createTestUser();
  await firestore.doc(`users/${reader.id}/clubMemberships/chess`).set({ clubId: 'chess' });
  const company = await createTestCompany(await createTestUser({ role: 'employer' }));
  const nowMs = Date.now();
  for (const [index, kind] of KINDS.entries()) {
    const [id, createdAt] = [`item-${index}`, nowMs - index * MINUTE_MS];
    const clubId = kind === 'club' ? 'chess' : null;
    const post = buildPost(reader.user, { clubId, createdAt: Timestamp.fromMillis(createdAt) });
    if (kind === 'vacancy') await createTestVacancy(company, { id, createdAt });
    else await firestore.doc(`posts/${id}`).set(post);
  }
});

beforeEach(() => {
  jest.mocked(getDocFromServer).mockClear();
  jest.mocked(getDocsFromServer).mockClear();
});

async function countItemReads() {
  const snapshots = await Promise.all(
    jest.mocked(getDocsFromServer).mock.results.map(({ value }) => value),
  );
  return snapshots.flatMap(({ docs }) => docs).filter(({ id }) => id.startsWith('item-')).length;
}

async function fetchAllKeys(cursor = null) {
  const { items, nextCursor } = await fetchFeedPage(reader.firebase, cursor);
  return [...items.map(getFeedItemKey), ...(nextCursor ? await fetchAllKeys(nextCursor) : [])];
}

it('reads a page with four queries and none for a row', async () => {
  await fetchFeedPage(reader.firebase, null);
  expect(getDocsFromServer).toHaveBeenCalledTimes(4);
  expect(getDocFromServer).not.toHaveBeenCalled();
});

it('reads 20 posts and vacancies for the first page', async () => {
  await fetchFeedPage(reader.firebase, null);
  expect(await countItemReads()).toBe(20);
});

it('reads each post and vacancy once across the pages', async () => {
  await fetchAllKeys();
  expect(await countItemReads()).toBe(60);
});

it('keeps the order when sources alternate and when one fills whole pages', async () => {
  expect(await fetchAllKeys()).toEqual(EXPECTED_KEYS);
});
