import { encodeShards } from '@garaa/domain/jobs/encodeShards';
import { buildVacancy } from '../../../test/helpers/jobBuilders';
import { fetchChangePage, fetchShardPayloads } from '../../api/jobs/vacancyIndex';
import { createAccountStorage } from '../../storage/accountStorage';
import { createLocalIndex, readLocalIndex, storeShards } from './localIndex';
import { syncIndex } from './syncIndex';

jest.mock('../../api/jobs/vacancyIndex', () => ({
  fetchChangePage: jest.fn(),
  fetchShardPayloads: jest.fn(),
}));

const storage = createAccountStorage('user');
const OLD_SHARDS = encodeShards([buildVacancy({ id: 'old' })], 1000);
const NEW_SHARDS = encodeShards([buildVacancy({ id: 'new' })], 2000);

function queueChangePage(id, isFull) {
  const cursor = { value: { seconds: 3, nanoseconds: 0 }, id };
  fetchChangePage.mockResolvedValueOnce({ vacancies: [buildVacancy({ id })], cursor, isFull });
}

const listIds = ({ index }) => index.vacancies.map(({ id }) => id);

beforeEach(() => {
  fetchShardPayloads.mockResolvedValue(NEW_SHARDS);
  fetchChangePage.mockReset().mockResolvedValue({ vacancies: [], cursor: null, isFull: false });
});

it('applies a few changes to the shards that it has', async () => {
  queueChangePage('change', false);
  expect(listIds(await syncIndex({}, storage, createLocalIndex(OLD_SHARDS)))).toEqual([
    'change',
    'old',
  ]);
});

it('downloads new shards when a full page of changes is waiting', async () => {
  queueChangePage('change', true);
  expect(listIds(await syncIndex({}, storage, createLocalIndex(OLD_SHARDS)))).toEqual(['new']);
});

it('downloads new shards after a day', async () => {
  const local = { ...createLocalIndex(OLD_SHARDS), downloadedAt: Date.now() - 86_400_001 };
  expect(listIds(await syncIndex({}, storage, local))).toEqual(['new']);
});

it('pages through every vacancy before the first build', async () => {
  fetchShardPayloads.mockResolvedValue([]);
  queueChangePage('first', true);
  queueChangePage('second', false);
  expect(listIds(await syncIndex({}, storage, null))).toEqual(['first', 'second']);
});

it('returns the index when storage is full', async () => {
  const fullStorage = { ...storage, write: () => Promise.reject(new Error('Storage is full')) };
  expect(listIds(await syncIndex({}, fullStorage, null))).toEqual(['new']);
});

it('refuses stored changes that belong to other shards', async () => {
  await syncIndex({}, storage, null);
  await storeShards(storage, OLD_SHARDS);
  expect(await readLocalIndex(storage)).toBeNull();
});
