import path from 'node:path';
import { z } from 'zod';
import { EMULATOR_PROJECT_ID, FIRESTORE_EMULATOR_URL } from './addresses';
import { indexFieldSchema, type Index } from './findMissingIndexes';

const PROJECT_PATH = `projects/${EMULATOR_PROJECT_ID}`;
const REPORT_URL = `${FIRESTORE_EMULATOR_URL}/emulator/v1/${PROJECT_PATH}:indexUsage?database=${PROJECT_PATH}/databases/(default)`;

const reportedIndexSchema = z.object({
  /** `…/collectionGroups/{collectionGroup}/indexes/_` */
  name: z.string(),
  queryScope: z.string(),
  fields: z.array(indexFieldSchema),
});
const usageSchema = z.object({
  reports: z.array(z.object({ index: reportedIndexSchema })).default([]),
});

/** The non-automatic indexes of every query that has run since the Firestore emulator started. */
export async function fetchUsedIndexes(): Promise<Index[]> {
  const response = await fetch(REPORT_URL);
  if (!response.ok) throw new Error(`Index usage report failed: status=${response.status}`);
  return usageSchema.parse(await response.json()).reports.map(({ index }) => ({
    collectionGroup: path.posix.basename(path.posix.join(index.name, '../..')),
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}
