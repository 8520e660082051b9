import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import { MINUTE_MS } from '@garaa/domain/common/dates';
import { encodeShards } from '@garaa/domain/jobs/encodeShards';
import { VACANCY_INDEX_COLLECTION } from '@garaa/domain/jobs/shardFormat';
import {
  isVacancyOpen,
  vacancySummarySchema,
  type VacancySummary,
} from '@garaa/domain/jobs/vacancy';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { firestore } from '../core/admin';
import { forEachPage, parseDocument } from '../core/documents';

/** Covers clock skew, and writes that were in flight when the scan started. */
const WATERMARK_MARGIN_MS = MINUTE_MS;

async function scanOpenVacancies(nowMs: number): Promise<VacancySummary[]> {
  const vacancies: VacancySummary[] = [];
  const query = firestore
    .collection('vacancies')
    .where('status', '==', 'open')
    .select(...vacancySummarySchema.keyof().options);
  await forEachPage(query, async (snapshots) => {
    vacancies.push(...snapshots.map((snapshot) => parseDocument(snapshot, vacancySummarySchema)));
  });
  return vacancies.filter((vacancy) => isVacancyOpen(vacancy, nowMs));
}

/**
 * Writes the open vacancies to `vacancyIndex/{shardIndex}`. All shards together can exceed one
 * request's 10 MiB, so they are written separately; `decodeShards` handles a mix of builds.
 */
export async function rebuildVacancyIndex(): Promise<void> {
  const startMs = Date.now();
  const payloads = encodeShards(await scanOpenVacancies(startMs), startMs - WATERMARK_MARGIN_MS);
  const shards = firestore.collection(VACANCY_INDEX_COLLECTION);
  await Promise.all(payloads.map((payload, index) => shards.doc(String(index)).set({ payload })));
  const surplusShards = (await shards.listDocuments()).filter(
    ({ id }) => Number(id) >= payloads.length,
  );
  await Promise.all(surplusShards.map((shard) => shard.delete()));
}

export const rebuildVacancyIndexHourly = onSchedule(
  { schedule: 'every 60 minutes', region: FUNCTIONS_REGION, memory: '1GiB', timeoutSeconds: 540 },
  rebuildVacancyIndex,
);
