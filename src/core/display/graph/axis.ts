import { scaleLinear, scaleLog } from 'd3-scale';
import { clamp } from '../../common/numbers';
import { formatNumber, formatScientific } from '../formatNumber';
import type { Range } from './decimateTrace';

export interface Axis {
  domain: Range;
  isLog: boolean;
}

export interface Tick {
  value: number;
  label: string;
}

/** An axis keeps its domain until the data leaves it or fills less than this fraction of it. */
const MIN_FILL_FRACTION = 0.35;
const PADDING_FRACTION = 0.06;

/** Returns the extent of the finite values, or `null` if there is none. */
export function getExtent(lists: readonly number[][], isPositiveOnly = false): Range | null {
  const lowerLimit = isPositiveOnly ? 0 : -Infinity;
  let min = Infinity;
  let max = -Infinity;
  for (const values of lists) {
    for (let i = 0, count = values.length; i < count; i++) {
      const value = values[i];
      if (value < min && value > lowerLimit) min = value;
      if (value > max && value > lowerLimit) max = value;
    }
  }
  return min <= max ? [min, max] : null;
}

/** Returns a round domain around `extent`, or `previous` if that still suits it. */
export function fitDomain(extent: Range, previous: Range | null, isLog: boolean): Range {
  if (isLog) {
    const [min, max] = scaleLog().domain(extent).nice().domain();
    return [min, max > min ? max : min * 10];
  }
  const span = extent[1] - extent[0];
  const magnitude = Math.max(Math.abs(extent[0]), Math.abs(extent[1]));
  if (previous && extent[0] >= previous[0] && extent[1] <= previous[1]) {
    if (span >= MIN_FILL_FRACTION * (previous[1] - previous[0])) return previous;
  }
  const isConstant = span <= magnitude * 1e-12;
  const padding = isConstant ? magnitude * 0.05 || 1 : span * PADDING_FRACTION;
  const paddedMin = extent[0] >= 0 ? Math.max(0, extent[0] - padding) : extent[0] - padding;
  const [min, max] = scaleLinear()
    .domain([paddedMin, extent[1] + padding])
    .nice(8)
    .domain();
  return [min, max];
}

/** Returns the map from values to pixels. */
export function createScale(
  { domain, isLog }: Axis,
  pixelRange: Range,
): { (value: number): number; invert(pixel: number): number } {
  return (isLog ? scaleLog() : scaleLinear()).domain(domain).range(pixelRange);
}

/** Returns about `count` round ticks, all with the decimals that their spacing needs. */
export function getTicks({ domain, isLog }: Axis, count: number): Tick[] {
  if (isLog && domain[1] / domain[0] >= 10) return getLogTicks(domain, count);
  const values = scaleLinear().domain(domain).ticks(count);
  const step = values.length > 1 ? values[1] - values[0] : domain[1] - domain[0];
  return values.map((value) => ({ value, label: formatTick(value, step) }));
}

/** Relabels coarse ticks in Hz as kHz, and fine ticks in s as ms. Leaves a log axis as it is. */
export function applyUnitPrefix(
  axis: Axis,
  ticks: Tick[],
  unit: string,
): { ticks: Tick[]; unit: string } {
  if (axis.isLog || ticks.length < 2) return { ticks, unit };
  const step = ticks[1].value - ticks[0].value;
  const magnitude = Math.max(-ticks[0].value, ticks[ticks.length - 1].value);
  const scaleLabels = (factor: number): Tick[] =>
    ticks.map(({ value }) => ({ value, label: formatTick(value * factor, step * factor) }));
  if (unit === 'Hz' && step >= 500) return { ticks: scaleLabels(1e-3), unit: 'kHz' };
  if (unit === 's' && magnitude < 0.1) return { ticks: scaleLabels(1e3), unit: 'ms' };
  return { ticks, unit };
}

function getLogTicks(domain: Range, count: number): Tick[] {
  const decadeCount = Math.log10(domain[1] / domain[0]);
  const mantissas = decadeCount * 3 <= count + 1 ? [1, 2, 5] : [1];
  const decadeStep = Math.ceil(decadeCount / (count + 1));
  const values: number[] = [];
  for (let e = Math.floor(Math.log10(domain[0])); e <= Math.log10(domain[1]); e += decadeStep) {
    values.push(...mantissas.map((mantissa) => Number(`${mantissa}e${e}`)));
  }
  return values
    .filter((value) => value >= domain[0] && value <= domain[1])
    .map((value) => ({ value, label: formatTick(value, value) }));
}

function formatTick(value: number, step: number): string {
  const stepExponent = Math.floor(Math.log10(step) + 1e-6);
  if (value === 0) return '0';
  const exponent = Math.floor(Math.log10(Math.abs(value)) + 1e-9);
  if (exponent < -4 || exponent > 6) {
    return formatScientific(value, clamp(exponent - stepExponent, 0, 12));
  }
  return formatNumber(value, clamp(-stepExponent, 0, 16));
}
