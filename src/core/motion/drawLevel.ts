import { formatNumber } from '../display/formatNumber';
import {
  createLabel,
  type Drawing,
  getPolarPoint,
  type Point,
  type Shape,
  traceEllipse,
  traceTicks,
} from './drawing';

const CENTER: Point = [150, 124];
const RADIUS = 120;
const BUBBLE_RADIUS = 18;
const TARGET_RADIUS = BUBBLE_RADIUS + 4;
/** Distance of the bubble's center from the middle at the end of the range. */
const TRAVEL_RADIUS = RADIUS - BUBBLE_RADIUS - 2;
const DEFAULT_RANGE_DEGREES = 10;
const LEVEL_TOLERANCE_DEGREES = 0.5;

/**
 * Draws a bull's-eye spirit level, whose bubble moves to the higher side. The arguments are the
 * angles by which the right edge and the top edge are raised. A `maxDegrees` of 0 is the default.
 */
export function drawLevel(rightDegrees: number, topDegrees: number, maxDegrees: number): Drawing {
  const rangeDegrees = maxDegrees > 0 ? maxDegrees : DEFAULT_RANGE_DEGREES;
  const tiltDegrees = Math.hypot(rightDegrees, topDegrees);
  const isLevel = tiltDegrees < LEVEL_TOLERANCE_DEGREES;
  const shapes = drawScale(rangeDegrees, isLevel);
  if (!Number.isFinite(tiltDegrees)) {
    return { width: 300, height: 248, shapes, description: 'no value' };
  }

  const bubbleCenter = getPolarPoint(
    CENTER,
    TRAVEL_RADIUS * Math.min(1, tiltDegrees / rangeDegrees),
    (Math.atan2(rightDegrees, topDegrees) * 180) / Math.PI,
  );
  const color = isLevel ? 'success' : 'accent';
  shapes.push(
    { type: 'path', data: traceEllipse(bubbleCenter, BUBBLE_RADIUS), fill: color, opacity: 0.9 },
    { type: 'path', data: traceEllipse(bubbleCenter, 2.5), fill: 'card' },
  );
  const description = isLevel
    ? 'level'
    : `${describeEdge(rightDegrees, 'right', 'left')}, ${describeEdge(topDegrees, 'top', 'bottom')}`;
  return { width: 300, height: 248, shapes, description };
}

function drawScale(rangeDegrees: number, isLevel: boolean): Shape[] {
  const createRingLabel = (fraction: number): Shape =>
    createLabel(
      `${fraction * rangeDegrees}°`,
      getPolarPoint(CENTER, fraction * TRAVEL_RADIUS - 12, 135),
      { fontSize: 11 },
    );
  return [
    {
      type: 'path',
      data: traceEllipse(CENTER, RADIUS),
      fill: isLevel ? 'success' : 'fill',
      opacity: isLevel ? 0.14 : 0.5,
    },
    {
      type: 'path',
      data:
        traceEllipse(CENTER, TRAVEL_RADIUS / 2) +
        traceEllipse(CENTER, TRAVEL_RADIUS) +
        traceTicks(CENTER, TARGET_RADIUS, RADIUS - 6, [0, 90, 180, 270]),
      stroke: 'secondaryText',
      opacity: 0.45,
    },
    {
      type: 'path',
      data: traceEllipse(CENTER, TARGET_RADIUS),
      stroke: isLevel ? 'success' : 'text',
      strokeWidth: 2,
    },
    ...[0.5, 1].map(createRingLabel),
  ];
}

function describeEdge(degrees: number, positiveEdge: string, negativeEdge: string): string {
  const edge = degrees < 0 ? negativeEdge : positiveEdge;
  return `${edge} edge ${formatNumber(Math.abs(degrees), 1)}° higher`;
}
