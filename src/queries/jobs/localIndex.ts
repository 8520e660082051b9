import { decodeShards } from '@garaa/domain/jobs/decodeShards';
import { vacancySummarySchema, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import { applyVacancyChanges, type VacancyIndex } from '@garaa/domain/jobs/vacancyIndex';
import { z } from 'zod';
import type { ChangePage, ChangePosition } from '../../api/jobs/vacancyIndex';
import type { AccountStorage } from '../../storage/accountStorage';

/** The phone's copy of the index: the downloaded shards with the later changes applied. */
export interface LocalIndex extends ChangePosition {
  index: VacancyIndex;
  downloadedAt: number;
  /** The latest version of each vacancy that changed after the watermark. */
  changes: VacancySummary[];
}

const SHARD_KEY_PREFIX = 'vacancyIndex:shard:';
const CHANGES_KEY = 'vacancyIndex:changes';

const storedChangesSchema = z.object({
  watermarkMs: z.number(),
  downloadedAt: z.number(),
  cursor: z
    .object({ value: z.object({ seconds: z.number(), nanoseconds: z.number() }), id: z.string() })
    .nullable(),
  changes: z.array(vacancySummarySchema),
});

export function createLocalIndex(payloads: string[]): LocalIndex {
  const index = decodeShards(payloads);
  return {
    index,
    watermarkMs: index.watermarkMs,
    downloadedAt: Date.now(),
    cursor: null,
    changes: [],
  };
}

export function applyChangePage(local: LocalIndex, { vacancies, cursor }: ChangePage): LocalIndex {
  if (cursor === null) return local;
  const changedIds = new Set(vacancies.map(({ id }) => id));
  return {
    ...local,
    index: applyVacancyChanges(local.index, vacancies),
    changes: [...local.changes.filter(({ id }) => !changedIds.has(id)), ...vacancies],
    cursor,
  };
}

/** Null when anything is missing or corrupt, or the changes belong to other shards. */
export async function readLocalIndex(storage: AccountStorage): Promise<LocalIndex | null> {
  const stored = await storage.read(CHANGES_KEY, storedChangesSchema);
  if (!stored) return null;
  try {
    const keys = await storage.listKeys(SHARD_KEY_PREFIX);
    const payloads = await Promise.all(keys.map((key) => storage.read(key, z.string())));
    const index = decodeShards(payloads.filter((payload) => payload !== null));
    if (index.watermarkMs !== stored.watermarkMs) return null;
    return { ...stored, index: applyVacancyChanges(index, stored.changes) };
  } catch {
    return null;
  }
}

// With storage full, both writes fail silently: the index stays in memory, and `readLocalIndex`
// refuses an incomplete copy at the next start.

/** One key a shard, since Android limits an entry to 2 MB. */
export async function storeShards(storage: AccountStorage, payloads: string[]): Promise<void> {
  await Promise.allSettled(
    payloads.map((payload, shardIndex) => storage.write(SHARD_KEY_PREFIX + shardIndex, payload)),
  );
}

export async function storeChanges(
  storage: AccountStorage,
  { watermarkMs, downloadedAt, cursor, changes }: LocalIndex,
): Promise<void> {
  await storage
    .write(CHANGES_KEY, { watermarkMs, downloadedAt, cursor, changes })
    .catch(() => undefined);
}
