import { z } from 'zod';
import type { CityCode, DistrictCode } from '../common/locations';
import type { SalaryPeriod, VacancyType } from './vacancy';

/** Increment on any change to the tuples below or to text folding, whose keys the rows store. */
export const INDEX_FORMAT_VERSION = 1;

export const VACANCY_INDEX_COLLECTION = 'vacancyIndex';
export const MIN_SHARD_COUNT = 16;
export const MAX_SHARD_COUNT = 128;

/** Leaves room for the rest of the document within Firestore's 1 MiB. */
export const MAX_SHARD_BYTES = 1_000_000;

/** The document at `vacancyIndex/{shardIndex}`. The phone stores `payload` as it is. */
export const shardDocumentSchema = z.object({ payload: z.string() });

export type CompanyRow = [
  id: string,
  name: string,
  logoKey: string | null,
  isVerified: boolean,
  nameKeys: string,
];

export type VacancyRow = [
  id: string,
  companyIndex: number,
  title: string,
  titleKeys: string,
  type: VacancyType,
  salaryMin: number | null,
  salaryMax: number | null,
  salaryPeriod: SalaryPeriod,
  weekdayMask: number,
  shiftMask: number,
  city: CityCode,
  district: DistrictCode | null,
  lat: number | null,
  lng: number | null,
  deadlineEndsAt: number | null,
  createdAt: number,
];

// Only the server writes rows, from parsed vacancies, and the format version fixes their layout.
// Checking every field again would cost more than the rest of decoding.
function createRowsSchema<Row extends unknown[]>(length: Row['length']): z.ZodType<Row[]> {
  return z.custom<Row[]>(
    (rows) =>
      Array.isArray(rows) && rows.every((row) => Array.isArray(row) && row.length === length),
  );
}

export const shardSchema = z.object({
  formatVersion: z.literal(INDEX_FORMAT_VERSION),
  shardIndex: z.int(),
  shardCount: z.int().positive(),
  watermarkMs: z.number(),
  companies: createRowsSchema<CompanyRow>(5),
  vacancies: createRowsSchema<VacancyRow>(16),
});
export type Shard = z.infer<typeof shardSchema>;

/** `selected` as a bit mask over `options`. */
export function toMask<Option>(options: Option[], selected: Option[]): number {
  return options.reduce(
    (mask, option, bit) => (selected.includes(option) ? mask | (1 << bit) : mask),
    0,
  );
}

/** Every subset of `options`, at the index of its bit mask. */
export function listSubsets<Option>(options: Option[]): Option[][] {
  return Array.from({ length: 2 ** options.length }, (_, mask) =>
    options.filter((_option, bit) => (mask & (1 << bit)) !== 0),
  );
}
