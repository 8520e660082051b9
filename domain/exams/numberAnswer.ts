/** The width of the SAT's answer field, not counting a minus sign. */
const FIELD_LENGTH = 5;

const FRACTION_PATTERN = /^(\d+)\/(0*[1-9]\d*)$/;
const DECIMAL_PATTERN = /^(?=\.?\d)(\d*)(?:\.(\d*))?$/;
const UNPADDED_DECIMAL_PATTERN = /^(0|[1-9]\d*)?\.\d+$/;

/** Five digits keep every product in this module within the range of exact integers. */
interface Rational {
  isNegative: boolean;
  numerator: number;
  denominator: number;
  /** A decimal that uses the whole field, and so may be an approximation. */
  fillsField: boolean;
}

function splitSign(text: string): { isNegative: boolean; digits: string } {
  const normalized = text
    .trim()
    .replace(/^[−–—-]\s*/, '-')
    .replace(/\s*\/\s*/, '/');
  return { isNegative: normalized.startsWith('-'), digits: normalized.replace(/^-/, '') };
}

function parseRational(text: string): Rational | null {
  const { isNegative, digits } = splitSign(text);
  if (digits.length > FIELD_LENGTH) return null;
  const fraction = FRACTION_PATTERN.exec(digits);
  if (fraction) {
    const [numerator, denominator] = [Number(fraction[1]), Number(fraction[2])];
    return { isNegative, numerator, denominator, fillsField: false };
  }
  const decimal = DECIMAL_PATTERN.exec(digits);
  if (!decimal) return null;
  const [, wholeDigits = '', fractionDigits = ''] = decimal;
  return {
    isNegative,
    numerator: Number(wholeDigits + fractionDigits),
    denominator: 10 ** fractionDigits.length,
    fillsField: digits.length === FIELD_LENGTH && UNPADDED_DECIMAL_PATTERN.test(digits),
  };
}

/** Why `text` cannot be a correct answer to any question, or null if it can. */
export function findNumberError(text: string): 'tooLong' | 'malformed' | null {
  if (splitSign(text).digits.length > FIELD_LENGTH) return 'tooLong';
  return parseRational(text) ? null : 'malformed';
}

/** Whether `typed` equals `expected`, or is its truncated or rounded decimal that fills the field. */
export function matchesNumber(typed: string, expected: string): boolean {
  const actual = parseRational(typed);
  const exact = parseRational(expected);
  if (!actual || !exact) return false;
  if (actual.isNegative !== exact.isNegative && exact.numerator !== 0) return false;
  const scaledNumerator = exact.numerator * actual.denominator;
  if (actual.numerator * exact.denominator === scaledNumerator) return true;
  const scaledValue = scaledNumerator / exact.denominator;
  return (
    actual.fillsField &&
    [Math.floor(scaledValue), Math.round(scaledValue)].includes(actual.numerator)
  );
}
