import { clamp } from '../common/numbers';
import { parseConstant } from '../experiment/operands';

export const NO_VALUE = '—';
const MINUS_SIGN = '−';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SCIENTIFIC_NOTATION_LIMIT = 1e9;
const MAX_DECIMALS = 12;

/** Formats with a fixed number of decimals and a real minus sign. */
export function formatNumber(value: number, decimals: number): string {
  if (!Number.isFinite(value)) return NO_VALUE;
  if (Math.abs(value) >= SCIENTIFIC_NOTATION_LIMIT) return formatScientific(value, 3);
  const digits = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(digits) !== 0 ? MINUS_SIGN + digits : digits;
}

export function formatScientific(value: number, decimals: number): string {
  const [mantissa, exponent] = value.toExponential(decimals).split('e');
  const superscript = exponent
    .replace('+', '')
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
  return `${mantissa.replace('-', MINUS_SIGN)}×10${superscript}`;
}

/** Formats a value of unknown magnitude with `digitCount` significant digits. */
export function formatSignificant(value: number, digitCount: number): string {
  if (value === 0 || !Number.isFinite(value)) return formatNumber(value, 0);
  const exponent = Math.floor(Math.log10(Math.abs(value)));
  if (exponent < -4) return formatScientific(value, digitCount - 1);
  return formatNumber(value, Math.max(0, digitCount - 1 - exponent));
}

export interface MeasurementText {
  value: string;
  uncertainty: string;
}

/**
 * Rounds both numbers to the uncertainty's first significant digit, or to its second if the first
 * is 1 or 2. A positive uncertainty is never shown as 0.
 */
export function formatMeasurement(value: number, uncertainty: number): MeasurementText {
  const [mantissa, exponent] = uncertainty.toExponential(1).split('e').map(Number);
  const decimals = clamp((mantissa < 3 ? 1 : 0) - exponent, 0, MAX_DECIMALS);
  return {
    value: formatNumber(value, decimals),
    uncertainty: formatNumber(Math.max(uncertainty, 10 ** -decimals), decimals),
  };
}

/** Joins a number and its unit. Only the degree sign follows without a space. */
export function appendUnit(text: string, unit: string): string {
  return unit === '' || unit === '°' ? text + unit : `${text} ${unit}`;
}

/** Formats an integer with thin spaces between thousands, which no locale reads as a decimal. */
export function formatCount(count: number): string {
  const digits = String(count);
  return digits.length > 4 ? digits.replace(/\B(?=(\d{3})+$)/g, '\u202F') : digits;
}

/** Returns "1 row" or "800 rows". */
export function formatNounCount(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats as `m:ss.t`, or as `h:mm:ss` from one hour on. */
export function formatDuration(seconds: number): string {
  const tenths = Math.floor(Math.max(0, seconds) * 10 + 1e-6);
  const wholeSeconds = Math.floor(tenths / 10);
  const minutes = Math.floor(wholeSeconds / 60);
  const secondsText = padTwoDigits(wholeSeconds % 60);
  if (minutes < 60) return `${minutes}:${secondsText}.${tenths % 10}`;
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${secondsText}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Parses a typed number, with a decimal point or comma. Returns NaN for anything else. */
export function parseTypedNumber(text: string): number {
  return parseConstant(text.replace(',', '.').replace(MINUS_SIGN, '-')) ?? NaN;
}
