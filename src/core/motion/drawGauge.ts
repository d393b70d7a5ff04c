import { scaleLinear } from 'd3-scale';
import { clamp } from '../common/numbers';
import { formatNumber } from '../display/formatNumber';
import {
  createLabel,
  type Drawing,
  getPolarPoint,
  type Point,
  type Shape,
  traceArc,
  traceEllipse,
  traceTicks,
} from './drawing';

const CENTER: Point = [150, 128];
const RADIUS = 116;
const END_DEGREES = 120;
const TRACK_WIDTH = 12;
const MAJOR_TICK_COUNT = 5;
const MINOR_TICK_COUNT = 40;
/** The scale's ends stay within this magnitude, and at least `MIN_SPAN` apart. */
const MAX_LIMIT = 1e9;
const MIN_SPAN = 1e-6;

export interface GaugeOptions {
  /** The scale grows beyond this range to include the value. Automatic if `min` >= `max`. */
  min: number;
  max: number;
  unit: string;
  decimals: number;
}

/** Draws an arc that fills from 0, or from the end of the scale that is nearest to 0. */
export function drawGauge(value: number, options: GaugeOptions): Drawing {
  const [min, max] = getDomain(value, options);
  const toDegrees = scaleLinear([min, max], [-END_DEGREES, END_DEGREES]).clamp(true);
  const majorTicks = toDegrees.ticks(MAJOR_TICK_COUNT);
  // Ticks are 1, 2 or 5 times a power of ten apart; the factor absorbs rounding errors.
  const tickDecimals = Math.max(0, Math.ceil(-Math.log10(1.5 * (majorTicks[1] - majorTicks[0]))));
  // A degree sign belongs next to its number; any other unit goes below.
  const [suffix, unit] = options.unit === '°' ? ['°', ''] : ['', options.unit];
  const text = formatNumber(value, options.decimals) + (Number.isFinite(value) ? suffix : '');

  const shapes: Shape[] = [
    {
      type: 'path',
      data: traceArc(CENTER, RADIUS, -END_DEGREES, END_DEGREES),
      stroke: 'fill',
      strokeWidth: TRACK_WIDTH,
    },
    {
      type: 'path',
      data: traceTicks(CENTER, 99, 103, toDegrees.ticks(MINOR_TICK_COUNT).map(toDegrees)),
      stroke: 'secondaryText',
      opacity: 0.5,
    },
    {
      type: 'path',
      data: traceTicks(CENTER, 95, 103, majorTicks.map(toDegrees)),
      stroke: 'secondaryText',
      strokeWidth: 1.5,
    },
    ...majorTicks.map((tick) =>
      createLabel(formatNumber(tick, tickDecimals), getPolarPoint(CENTER, 78, toDegrees(tick)), {
        fontSize: 11,
      }),
    ),
    createLabel(text, CENTER, {
      fontSize: Math.min(40, 180 / text.length),
      isBold: true,
      color: Number.isFinite(value) ? 'text' : 'secondaryText',
    }),
    createLabel(unit, [CENTER[0], CENTER[1] + 32], { fontSize: 15 }),
  ];
  if (!Number.isFinite(value)) return { width: 300, height: 200, shapes, description: 'no value' };

  shapes.push(...drawIndicator(toDegrees(0), toDegrees(value)));
  return { width: 300, height: 200, shapes, description: `${text} ${unit}`.trim() };
}

function getDomain(value: number, { min, max }: GaugeOptions): number[] {
  const isRangeUsable = max - min >= MIN_SPAN && min >= -MAX_LIMIT && max <= MAX_LIMIT;
  const [start, end] = isRangeUsable ? [min, max] : [0, 1];
  if (!Number.isFinite(value) || (value >= start && value <= end)) return [start, end];
  const limitedValue = clamp(value, -MAX_LIMIT, MAX_LIMIT);
  return scaleLinear()
    .domain([Math.min(start, limitedValue), Math.max(end, limitedValue)])
    .nice(MAJOR_TICK_COUNT)
    .domain();
}

function drawIndicator(zeroDegrees: number, valueDegrees: number): Shape[] {
  const startDegrees = Math.min(zeroDegrees, valueDegrees);
  const endDegrees = Math.max(zeroDegrees, valueDegrees);
  return [
    {
      type: 'path',
      data: traceArc(CENTER, RADIUS, startDegrees, endDegrees),
      stroke: 'accent',
      strokeWidth: TRACK_WIDTH,
    },
    {
      type: 'path',
      data: traceEllipse(getPolarPoint(CENTER, RADIUS, valueDegrees), 8),
      fill: 'card',
      stroke: 'accent',
      strokeWidth: 4,
    },
  ];
}
