import { formatNumber } from '../display/formatNumber';
import {
  type ColorToken,
  createLabel,
  type Drawing,
  getPolarPoint,
  type Point,
  type Shape,
  traceEllipse,
  traceLine,
  tracePolygon,
} from './drawing';

/** In the phone's axes: x to the right of the screen, y to its top, z out of it. */
export type Vector = readonly [x: number, y: number, z: number];

export interface VectorOptions {
  /** The magnitude that reaches the sphere. With 0, every arrow does and shows only a direction. */
  max: number;
  unit: string;
  decimals: number;
}

const CENTER: Point = [150, 130];
const RADIUS = 112;
/** The viewer looks at a phone that lies face up, from the front right and above. */
const AZIMUTH_RADIANS = 0.5;
const ELEVATION_RADIANS = 0.5;
const HEAD_LENGTH = 20;
const AXES: readonly { name: string; direction: Vector; color: ColorToken }[] = [
  { name: 'x', direction: [1, 0, 0], color: 'series0' },
  { name: 'y', direction: [0, 1, 0], color: 'series1' },
  { name: 'z', direction: [0, 0, 1], color: 'series2' },
];

/** Draws an arrow from the middle of a phone, inside a sphere of radius 1. */
export function drawVector(vector: Vector, { max, unit, decimals }: VectorOptions): Drawing {
  const magnitude = Math.hypot(...vector);
  const shapes = [...drawSphere(), ...drawPhone(), ...AXES.flatMap(drawAxis)];
  if (!Number.isFinite(magnitude)) {
    return { width: 300, height: 250, shapes, description: 'no value' };
  }
  if (magnitude > 0) shapes.push(...drawArrow(divideVector(vector, Math.max(magnitude, max))));
  const components = AXES.map(({ name }, i) => `${name} ${formatNumber(vector[i], decimals)}`);
  return {
    width: 300,
    height: 250,
    shapes,
    description: `${components.join(', ')} ${unit}`.trim(),
  };
}

/** An orthographic projection of the unit sphere onto the drawing. */
export function projectVector([x, y, z]: Vector): Point {
  const right = x * Math.cos(AZIMUTH_RADIANS) + y * Math.sin(AZIMUTH_RADIANS);
  const depth = y * Math.cos(AZIMUTH_RADIANS) - x * Math.sin(AZIMUTH_RADIANS);
  const up = z * Math.cos(ELEVATION_RADIANS) + depth * Math.sin(ELEVATION_RADIANS);
  return [CENTER[0] + RADIUS * right, CENTER[1] - RADIUS * up];
}

function divideVector([x, y, z]: Vector, divisor: number): Vector {
  return [x / divisor, y / divisor, z / divisor];
}

function drawSphere(): Shape[] {
  const equator = traceEllipse(CENTER, RADIUS, RADIUS * Math.sin(ELEVATION_RADIANS));
  return [
    { type: 'path', data: traceEllipse(CENTER, RADIUS), fill: 'fill', opacity: 0.4 },
    { type: 'path', data: equator, fill: 'fill', opacity: 0.7 },
    { type: 'path', data: equator, stroke: 'secondaryText', opacity: 0.35 },
  ];
}

function drawPhone(): Shape[] {
  const earpiece = traceLine(projectVector([-0.06, 0.48, 0]), projectVector([0.06, 0.48, 0]));
  return [
    { type: 'path', data: tracePhoneOutline(-0.05), fill: 'secondaryText', opacity: 0.55 },
    { type: 'path', data: tracePhoneOutline(0), fill: 'card', stroke: 'secondaryText' },
    { type: 'path', data: earpiece, stroke: 'secondaryText', strokeWidth: 2.5 },
  ];
}

/** Traces a rounded rectangle in the plane at height `z`. */
function tracePhoneOutline(z: number): string {
  const cornerCenters: Point[] = [
    [0.2, -0.48],
    [0.2, 0.48],
    [-0.2, 0.48],
    [-0.2, -0.48],
  ];
  const points = cornerCenters.flatMap((center, cornerIndex) =>
    [0, 30, 60, 90].map((degrees) => getPolarPoint(center, 0.08, 90 * cornerIndex + degrees)),
  );
  return tracePolygon(...points.map(([x, y]) => projectVector([x, y, z])));
}

function drawAxis({ name, direction, color }: (typeof AXES)[number]): Shape[] {
  const tip = projectVector(direction);
  const labelPoint = getPolarPoint(tip, 12, getDirectionDegrees(CENTER, tip));
  const negativeHalf = traceLine(CENTER, projectVector(divideVector(direction, -1)));
  return [
    { type: 'path', data: negativeHalf, stroke: color, opacity: 0.3 },
    { type: 'path', data: traceLine(CENTER, tip), stroke: color, strokeWidth: 1.5 },
    createLabel(name, labelPoint, { fontSize: 15, isBold: true, color }),
  ];
}

/** The triangle down to the screen's plane shows the depth that the projection loses. */
function drawArrow(vector: Vector): Shape[] {
  const tip = projectVector(vector);
  const foot = projectVector([vector[0], vector[1], 0]);
  const backDegrees = getDirectionDegrees(tip, CENTER);
  const headLength = Math.min(HEAD_LENGTH, Math.hypot(tip[0] - CENTER[0], tip[1] - CENTER[1]));
  const head = tracePolygon(
    tip,
    getPolarPoint(tip, headLength, backDegrees - 22),
    getPolarPoint(tip, headLength, backDegrees + 22),
  );
  const shaft = traceLine(CENTER, getPolarPoint(tip, 0.8 * headLength, backDegrees));
  return [
    { type: 'path', data: tracePolygon(CENTER, foot, tip), fill: 'series3', opacity: 0.14 },
    { type: 'path', data: traceLine(CENTER, foot, tip), stroke: 'series3', dashArray: '2 4' },
    { type: 'path', data: traceEllipse(foot, 4, 2), fill: 'series3' },
    { type: 'path', data: shaft, stroke: 'series3', strokeWidth: 5 },
    { type: 'path', data: head, fill: 'series3', stroke: 'series3', strokeWidth: 2 },
    { type: 'path', data: traceEllipse(CENTER, 4.5), fill: 'series3' },
  ];
}

function getDirectionDegrees(start: Point, end: Point): number {
  return (Math.atan2(end[0] - start[0], start[1] - end[1]) * 180) / Math.PI;
}
