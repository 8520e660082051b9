import { AppError } from '../common/errors';
import { SHIFTS, WEEKDAYS } from './schedule';
import { getLocationKeys, listAttributeKeys } from './searchKeys';
import { listSubsets, shardSchema, type Shard } from './shardFormat';
import type { VacancySummary } from './vacancy';
import { addToPostings, compareNewest, type Posting, type VacancyIndex } from './vacancyIndex';

const WEEKDAYS_BY_MASK = listSubsets(WEEKDAYS);
const SHIFTS_BY_MASK = listSubsets(SHIFTS);

function parseShard(payload: string): Shard {
  try {
    return shardSchema.parse(JSON.parse(payload));
  } catch (error) {
    throw new AppError(
      'unavailable',
      `Shard is corrupt or has another formatVersion: ${String(error)}`,
    );
  }
}

/**
 * Shards of different builds combine correctly when their shard counts agree: each vacancy is then
 * in exactly one, and the oldest watermark covers every change that any of them lacks.
 */
function selectCompleteSet(shards: Shard[]): Shard[] {
  const shardCount = shards.find(({ shardIndex }) => shardIndex === 0)?.shardCount ?? 1;
  return Array.from({ length: shardCount }, (_, shardIndex) => {
    const shard = shards.find((candidate) => candidate.shardIndex === shardIndex);
    if (shard?.shardCount === shardCount) return shard;
    throw new AppError(
      'unavailable',
      `Missing shardIndex=${shardIndex} of shardCount=${shardCount}`,
    );
  });
}

/** The shard's vacancies, each also added to `postings`. */
function decodeShard(shard: Shard, postings: Map<string, Posting>): VacancySummary[] {
  const companies = shard.companies.map(([id, name, logoKey, isVerified, nameKeys]) => ({
    id,
    summary: { name, logoKey, isVerified },
    keys: nameKeys.split(' '),
  }));
  // Rows are read by index: destructuring runs the iterator protocol, which is slow without a JIT.
  return shard.vacancies.map((row) => {
    const company = companies[row[1]];
    if (!company) throw new AppError('unavailable', `Shard has no companyIndex=${row[1]}`);
    const vacancy: VacancySummary = {
      id: row[0],
      companyId: company.id,
      company: company.summary,
      title: row[2],
      type: row[4],
      salaryMin: row[5],
      salaryMax: row[6],
      salaryPeriod: row[7],
      weekdays: WEEKDAYS_BY_MASK[row[8]] ?? [],
      shifts: SHIFTS_BY_MASK[row[9]] ?? [],
      city: row[10],
      district: row[11],
      lat: row[12],
      lng: row[13],
      deadlineEndsAt: row[14],
      status: 'open',
      createdAt: row[15],
    };
    const keys = row[3]
      .split(' ')
      .concat(company.keys, getLocationKeys(row[10], row[11]), listAttributeKeys(vacancy));
    addToPostings(postings, keys, vacancy);
    return vacancy;
  });
}

/**
 * Builds the index from shard payloads in any order. Throws the `unavailable` code when one is
 * corrupt, missing or of another format; the caller then fetches the shards again.
 */
export function decodeShards(payloads: string[]): VacancyIndex {
  const shards = selectCompleteSet(payloads.map(parseShard));
  const postings = new Map<string, Posting>();
  return {
    vacancies: shards.flatMap((shard) => decodeShard(shard, postings)).sort(compareNewest),
    postings,
    watermarkMs: Math.min(...shards.map(({ watermarkMs }) => watermarkMs)),
  };
}
