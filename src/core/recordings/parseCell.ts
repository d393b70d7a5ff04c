import type { DecimalSeparator } from '../common/text';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const MISSING_PATTERN = /^(|[+-]?(nan|inf|infinity|∞)|n\/?a|#n\/a|null|none|-+|—)$/i;
const GROUPED_PATTERNS = {
  '.': /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  ',': /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};
/** "1.234" is a decimal in one country and a thousand times more in another. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const DATE_PATTERN = /^(\d{4})[-/](\d\d)[-/](\d\d)[T ]+/;
/** Physics Toolbox writes a colon before the milliseconds; a spreadsheet may drop the hours. */
const TIME_PATTERN = /^(?:(\d\d?):)?(\d\d?):(\d\d)(?:[.,:](\d+))?(?: ?(?:Z|[+-]\d\d:?\d\d))?$/;

/** Removes quotes, spaces and digit-group apostrophes, and writes "−1", "(1)" and "1-" as "-1". */
function cleanNumber(cell: string): string {
  return cell
    .replace(/[\s"'’]/g, '')
    .replace(/[−–](?=.)/g, '-')
    .replace(/^\((\d.*)\)$|^(\d.*)-$/, '-$1$2');
}

/** Returns NaN for a cell that holds no number. */
export function parseNumber(cell: string, separator: DecimalSeparator): number {
  const text = cleanNumber(cell);
  const groupSeparators = separator === '.' ? /,/g : /\./g;
  const digits = GROUPED_PATTERNS[separator].test(text) ? text.replace(groupSeparators, '') : text;
  const decimal = digits.replace(',', '.');
  return NUMBER_PATTERN.test(decimal) ? Number(decimal) : NaN;
}

/** Returns the seconds of an ISO date and time or of a time of day, or NaN. Ignores the zone. */
export function parseClockTime(cell: string): number {
  const text = cell.replace(/"/g, '').trim();
  const date = DATE_PATTERN.exec(text);
  const time = TIME_PATTERN.exec(date ? text.slice(date[0].length) : text);
  if (!time) return NaN;
  const [, hours = 0, minutes, seconds, fraction = 0] = time;
  const dayStart = date ? Date.UTC(Number(date[1]), Number(date[2]) - 1, Number(date[3])) : 0;
  const timeOfDay = Number(hours) * 3600 + Number(minutes) * 60 + Number(`${seconds}.${fraction}`);
  return dayStart / 1000 + timeOfDay;
}

export function isMissingValue(cell: string): boolean {
  return MISSING_PATTERN.test(cleanNumber(cell));
}

export function isNumericCell(cell: string): boolean {
  return [parseNumber(cell, '.'), parseNumber(cell, ','), parseClockTime(cell)].some(
    Number.isFinite,
  );
}

export function isAmbiguousNumber(cell: string): boolean {
  return AMBIGUOUS_PATTERN.test(cleanNumber(cell));
}

/** Returns the decimal separator that most of `cells` prove, or `null` if none proves one. */
export function findDecimalSeparator(cells: readonly string[]): DecimalSeparator | null {
  let pointLead = 0;
  for (const cell of cells) {
    if (!/[.,]/.test(cell) || isAmbiguousNumber(cell)) continue;
    const text = cleanNumber(cell);
    if (GROUPED_PATTERNS['.'].test(text) || NUMBER_PATTERN.test(text)) pointLead += 1;
    else if (Number.isFinite(parseNumber(text, ','))) pointLead -= 1;
  }
  if (pointLead === 0) return null;
  return pointLead > 0 ? '.' : ',';
}
