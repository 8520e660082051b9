import { DAY_MS } from '@garaa/domain/common/dates';
import { encodeShards } from '@garaa/domain/jobs/encodeShards';
import type { FirebaseHandles } from '../../api/core/firebase';
import { fetchChangePage, fetchShardPayloads } from '../../api/jobs/vacancyIndex';
import type { AccountStorage } from '../../storage/accountStorage';
import {
  applyChangePage,
  createLocalIndex,
  storeChanges,
  storeShards,
  type LocalIndex,
} from './localIndex';

/** Bounds the stored changes, which only a new download clears. */
const MAX_SHARD_AGE_MS = DAY_MS;

/** Applies every page of changes after the position of `local`. */
async function applyAllChanges(firebase: FirebaseHandles, local: LocalIndex): Promise<LocalIndex> {
  const page = await fetchChangePage(firebase, local);
  const updated = applyChangePage(local, page);
  return page.isFull ? applyAllChanges(firebase, updated) : updated;
}

/** Null when `local` is so far behind that new shards take fewer reads than its changes. */
async function updateIndex(
  firebase: FirebaseHandles,
  local: LocalIndex,
): Promise<LocalIndex | null> {
  if (Date.now() - local.downloadedAt > MAX_SHARD_AGE_MS) return null;
  const page = await fetchChangePage(firebase, local);
  return page.isFull ? null : applyChangePage(local, page);
}

async function downloadIndex(
  firebase: FirebaseHandles,
  storage: AccountStorage,
): Promise<LocalIndex> {
  const builtPayloads = await fetchShardPayloads(firebase);
  // Before the server's first build, every vacancy is a change to an empty index.
  const payloads = builtPayloads.length > 0 ? builtPayloads : encodeShards([], 0);
  const local = await applyAllChanges(firebase, createLocalIndex(payloads));
  await storeShards(storage, payloads);
  return local;
}

/** Brings `local` up to date, or downloads the index if there is none, and stores the result. */
export async function syncIndex(
  firebase: FirebaseHandles,
  storage: AccountStorage,
  local: LocalIndex | null,
): Promise<LocalIndex> {
  const updated = local && (await updateIndex(firebase, local));
  const synced = updated ?? (await downloadIndex(firebase, storage));
  await storeChanges(storage, synced);
  return synced;
}
