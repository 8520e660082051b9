import { buildVacancy } from '../../test/helpers/jobBuilders';
import { decodeShards } from './decodeShards';
import { encodeShards } from './encodeShards';
import { vacancySummarySchema } from './vacancy';

const vacancies = Array.from({ length: 100 }, (_, index) => buildVacancy({ id: `id${index}` }));
const payloads = encodeShards(vacancies, 5000);

function editShard(payload, fields) {
  return JSON.stringify({ ...JSON.parse(payload), ...fields });
}

test('a decoded row equals the summary of its vacancy', () => {
  const vacancy = buildVacancy({ title: '<b>&" {{name}} 😀', deadline: '2027-01-31' });
  expect(decodeShards(encodeShards([vacancy], 0)).vacancies).toEqual([
    vacancySummarySchema.parse(vacancy),
  ]);
});

test('shards of two builds give each vacancy once, with the older watermark', () => {
  const index = decodeShards([...encodeShards(vacancies, 9000).slice(0, 8), ...payloads.slice(8)]);
  expect([index.vacancies.length, index.watermarkMs]).toEqual([100, 5000]);
});

test('ignores a surplus shard of an earlier, larger build', () => {
  const surplus = editShard(payloads[1], { shardIndex: 16, shardCount: 32 });
  expect(decodeShards([surplus, ...payloads]).vacancies).toHaveLength(100);
});

test.each([
  ['missing', []],
  ['truncated', [payloads[15].slice(0, -20)]],
  ['of another format', [editShard(payloads[15], { formatVersion: 0 })]],
  ['of another shard count', [editShard(payloads[15], { shardCount: 32 })]],
])('refuses a set in which a shard is %s', (_, lastShards) => {
  expect(() => decodeShards([...payloads.slice(0, 15), ...lastShards])).toThrow(
    expect.objectContaining({ code: 'unavailable' }),
  );
});

test('doubles the shard count rather than exceed the document size limit', () => {
  const largeVacancies = Array.from({ length: 200 }, (_, index) =>
    buildVacancy({ id: `id${index}`, companyId: String(index).padEnd(90_000, 'x') }),
  );
  const sizes = encodeShards(largeVacancies, 0).map((payload) => Buffer.byteLength(payload));
  expect([sizes.length, Math.max(...sizes) < 2 ** 20]).toEqual([32, true]);
});
