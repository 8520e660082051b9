import type { SALARY_ERROR_CODES } from './errorCodes';

export const MIN_SALARY = 1000;
export const MAX_SALARY = 100_000_000;

type SalaryErrorCode = (typeof SALARY_ERROR_CODES)[number];

/** `amount` is null for an empty field, which means that no salary is stated. */
export type ParsedSalary =
  { isValid: true; amount: number | null } | { isValid: false; errorCode: SalaryErrorCode };

const CURRENCY = /^(?:₮|mnt)|(?:₮|mnt|төгрөг|төг\.?|tugrug|tug)$/g;
const AMOUNT_AND_UNIT = /^(\d(?:[\d.,' ]*\d)?) ?(\D*)$/;
const RANGE = /\d\D*[-–—~]\s*\d/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const DECIMAL = /^\d+[.,]\d+$/;
// Spreadsheets append `.00` or `,00`; it is a fraction only if that separator occurs once.
const ZERO_FRACTION = /^([^.]{4,}(?=\.)|[^,]{4,}(?=,))[.,]00$/;

const MULTIPLIERS: [RegExp, number][] = [
  [/^$/, 1],
  [/^(?:мянган?|мян\.?|m(?:ya|y|ia)ngan?|[кk])$/, 1000],
  [/^(?:сая|saya?|saia)$/, 1_000_000],
];

function rejectSalary(errorCode: SalaryErrorCode): ParsedSalary {
  return { isValid: false, errorCode };
}

/** Null when the separators in `digits` have no single reading. */
function readNumber(digits: string, multiplier: number): number | null {
  if (/^\d+$/.test(digits)) return Number(digits);
  // `1.500 сая` is 1.5 million, whereas `1.500 мянга` and `1.500` group thousands.
  const isGrouped = GROUPED_INTEGER.test(digits) && multiplier < 1_000_000;
  if (isGrouped) return Number(digits.replace(/\D/g, ''));
  return DECIMAL.test(digits) && multiplier > 1 ? Number(digits.replace(',', '.')) : null;
}

/** Reads one amount in MNT as people type it: `1,500,000₮`, `1 500 000`, `1,5 сая`, `800к`. */
export function parseSalary(input: string): ParsedSalary {
  const text = input.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (text === '') return { isValid: true, amount: null };
  if (RANGE.test(text)) return rejectSalary('salary_is_range');

  const [, digits, unit] = AMOUNT_AND_UNIT.exec(text.replace(CURRENCY, '').trim()) ?? [];
  if (digits === undefined || unit === undefined) return rejectSalary('salary_not_a_number');

  const multiplier = MULTIPLIERS.find(([pattern]) => pattern.test(unit))?.[1];
  if (multiplier === undefined) return rejectSalary('salary_unknown_unit');

  const value = readNumber(digits.replace(ZERO_FRACTION, '$1'), multiplier);
  if (value === null) return rejectSalary('salary_ambiguous');

  const amount = Math.round(value * multiplier);
  if (amount < MIN_SALARY) return rejectSalary('salary_too_low');
  if (amount > MAX_SALARY) return rejectSalary('salary_too_high');
  return { isValid: true, amount };
}
