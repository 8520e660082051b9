import { foldText } from '../search/fold';
import { SHIFTS, WEEKDAYS } from './schedule';
import {
  INDEX_FORMAT_VERSION,
  MAX_SHARD_BYTES,
  MAX_SHARD_COUNT,
  MIN_SHARD_COUNT,
  toMask,
  type CompanyRow,
  type Shard,
  type VacancyRow,
} from './shardFormat';
import type { VacancySummary } from './vacancy';
import { compareNewest } from './vacancyIndex';

/** 32-bit FNV-1a. A vacancy stays in its shard across builds with the same shard count. */
function hashId(id: string): number {
  let hash = 0x811c9dc5;
  for (const character of id) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return hash >>> 0;
}

function toCompanyRow({ companyId, company }: VacancySummary): CompanyRow {
  const { name, logoKey, isVerified } = company;
  return [companyId, name, logoKey, isVerified, foldText(name).join(' ')];
}

function toVacancyRow(vacancy: VacancySummary, companyIndex: number): VacancyRow {
  return [
    vacancy.id,
    companyIndex,
    vacancy.title,
    foldText(vacancy.title).join(' '),
    vacancy.type,
    vacancy.salaryMin,
    vacancy.salaryMax,
    vacancy.salaryPeriod,
    toMask(WEEKDAYS, vacancy.weekdays),
    toMask(SHIFTS, vacancy.shifts),
    vacancy.city,
    vacancy.district,
    vacancy.lat,
    vacancy.lng,
    vacancy.deadlineEndsAt,
    vacancy.createdAt,
  ];
}

function encodeRows(vacancies: VacancySummary[]): Pick<Shard, 'companies' | 'vacancies'> {
  const companies: CompanyRow[] = [];
  const indexByCompany = new Map<string, number>();
  const rows = vacancies.map((vacancy) => {
    // Vacancies of one company differ in their summary while a company edit propagates.
    const companyKey = JSON.stringify([vacancy.companyId, vacancy.company]);
    const companyIndex =
      indexByCompany.get(companyKey) ?? companies.push(toCompanyRow(vacancy)) - 1;
    indexByCompany.set(companyKey, companyIndex);
    return toVacancyRow(vacancy, companyIndex);
  });
  return { companies, vacancies: rows };
}

/** The shard payloads of the open `vacancies`. The shard count doubles until every shard fits. */
export function encodeShards(vacancies: VacancySummary[], watermarkMs: number): string[] {
  const hashed = vacancies
    .filter(({ status }) => status === 'open')
    .sort(compareNewest)
    .map((vacancy) => ({ vacancy, hash: hashId(vacancy.id) }));

  for (let shardCount = MIN_SHARD_COUNT; shardCount <= MAX_SHARD_COUNT; shardCount *= 2) {
    const payloads = Array.from({ length: shardCount }, (_, shardIndex) => {
      const members = hashed.filter(({ hash }) => hash % shardCount === shardIndex);
      const shard: Shard = {
        formatVersion: INDEX_FORMAT_VERSION,
        shardIndex,
        shardCount,
        watermarkMs,
        ...encodeRows(members.map(({ vacancy }) => vacancy)),
      };
      return JSON.stringify(shard);
    });
    if (payloads.every((payload) => new TextEncoder().encode(payload).length <= MAX_SHARD_BYTES)) {
      return payloads;
    }
  }
  throw new Error(
    `vacancyCount=${hashed.length} exceeds MAX_SHARD_COUNT=${MAX_SHARD_COUNT} shards`,
  );
}
