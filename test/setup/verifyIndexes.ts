import { readFileSync } from 'node:fs';
import { fetchUsedIndexes } from '../../dev/emulators/fetchUsedIndexes';
import { findMissingIndexes, indexFileSchema } from '../../dev/emulators/findMissingIndexes';

/** A global teardown: the emulator runs any query, while production refuses one with no index. */
export default async function verifyIndexes(): Promise<void> {
  const indexFile = indexFileSchema.parse(
    JSON.parse(readFileSync('firestore.indexes.json', 'utf8')),
  );
  const missingIndexes = findMissingIndexes(await fetchUsedIndexes(), indexFile);
  if (missingIndexes.length === 0) return;
  throw new Error(
    [
      'Queries run since the emulators started need indexes that firestore.indexes.json lacks.',
      'An index with one field belongs in fieldOverrides.',
      ...missingIndexes.map((index) => JSON.stringify(index)),
    ].join('\n'),
  );
}
