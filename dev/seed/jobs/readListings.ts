import { createLineSchema } from '@garaa/domain/common/fields';
import { parseSalary } from '@garaa/domain/jobs/parseSalary';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

/** A vacancy title with its salary band in MNT a month. */
export interface Listing {
  title: string;
  salaryMin: number | null;
  salaryMax: number | null;
}

const COLUMN_NAMES = ['title', 'salaryMin', 'salaryMax'];
const DELIMITERS = [',', ';', '\t', '|'];
// How spreadsheets and data frames export a whole number: `2500000.0`, `2.5E+06`.
const EXPORTED_FLOAT = /^(?:\d{4,}[.,]0+|\d(?:[.,]\d+)?e\+?\d+)$/i;
const titleSchema = createLineSchema(1, 1000);

export function readUtf8File(path: string): string {
  const text = new TextDecoder().decode(readFileSync(path));
  if (text.includes('\uFFFD')) throw new Error(`path=${path} is not UTF-8; save it as UTF-8`);
  return text;
}

function findColumns(cells: string[]): number[] {
  const names = cells.map((cell) => cell.replace(/[^a-z]/gi, '').toLowerCase());
  return COLUMN_NAMES.map((name) => names.indexOf(name.toLowerCase()));
}

/** The header can follow title rows, and shows which delimiter the spreadsheet used. */
function findHeader(lines: string[]): { lineIndex: number; delimiter: string; columns: number[] } {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = findColumns(line.split(delimiter));
      if (!columns.includes(-1)) return { lineIndex, delimiter, columns };
    }
  }
  throw new Error(`No header row has the columns ${COLUMN_NAMES.join(', ')}`);
}

function readAmount(cell: string, title: string): number | null {
  const number = EXPORTED_FLOAT.test(cell) ? String(Number(cell.replace(',', '.'))) : cell;
  const salary = parseSalary(number);
  if (salary.isValid) return salary.amount;
  throw new Error(`Invalid salary="${cell}" for title="${title}": ${salary.errorCode}`);
}

export function parseListings(text: string): Listing[] {
  const lines = text.split(/\r\n|\r|\n/);
  const { lineIndex, delimiter, columns } = findHeader(lines);
  const records = parse(lines.slice(lineIndex).join('\n'), {
    delimiter,
    from: 2,
    trim: true,
    relax_quotes: true,
    relax_column_count_less: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  return records.map((record) => {
    const [title = '', salaryMin = '', salaryMax = ''] = columns.map((column) => record[column]);
    if (title === '') throw new Error(`Missing title in row="${record.join(delimiter)}"`);
    return {
      title: titleSchema.parse(title),
      salaryMin: readAmount(salaryMin, title),
      salaryMax: readAmount(salaryMax, title),
    };
  });
}

export function readListings(path: string): Listing[] {
  return parseListings(readUtf8File(path));
}
