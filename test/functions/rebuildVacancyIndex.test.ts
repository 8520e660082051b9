import { decodeShards } from '@garaa/domain/jobs/decodeShards';
import { writeVacancies } from '../../dev/seed/jobs/writeJobs';
import { firestore } from '../../functions/core/admin';
import { rebuildVacancyIndex } from '../../functions/jobs/rebuildVacancyIndex';
import { buildVacancy } from '../helpers/jobBuilders';

async function fetchPayloads() {
  const { docs } = await firestore.collection('vacancyIndex').get();
  return docs.map((snapshot) => snapshot.get('payload'));
}

test('indexes open vacancies and omits closed and expired ones', async () => {
  await writeVacancies([
    buildVacancy({ id: 'indexed-open' }),
    buildVacancy({ id: 'indexed-closed', status: 'closed' }),
    buildVacancy({ id: 'indexed-expired', deadline: '2020-01-01' }),
  ]);
  await rebuildVacancyIndex();
  const ids = decodeShards(await fetchPayloads()).vacancies.map(({ id }) => id);
  expect(ids.filter((id) => id.startsWith('indexed-'))).toEqual(['indexed-open']);
});

test('sets the watermark a minute before the scan', async () => {
  const startMs = Date.now();
  await rebuildVacancyIndex();
  const scanStartMs = decodeShards(await fetchPayloads()).watermarkMs + 60_000;
  expect(scanStartMs).toBeGreaterThanOrEqual(startMs);
  expect(scanStartMs).toBeLessThanOrEqual(Date.now());
});

test('deletes the surplus shards of a larger build', async () => {
  await firestore.doc('vacancyIndex/16').set({ payload: '' });
  await rebuildVacancyIndex();
  expect(await fetchPayloads()).toHaveLength(16);
});
