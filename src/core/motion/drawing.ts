/** A theme color. `series0` to `series3` are the colors of x, y, z and a fourth series. */
export type ColorToken =
  | 'text'
  | 'secondaryText'
  | 'card'
  | 'fill'
  | 'accent'
  | 'danger'
  | 'success'
  | `series${0 | 1 | 2 | 3}`;

/** An SVG path with round caps and joins. An absent `fill` or `stroke` is not painted. */
interface PathShape {
  type: 'path';
  data: string;
  fill?: ColorToken;
  stroke?: ColorToken;
  strokeWidth?: number;
  /** The value of `stroke-dasharray`. */
  dashArray?: string;
  opacity?: number;
}

export interface TextShape {
  type: 'text';
  text: string;
  /** The horizontal center of the text. */
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  isBold: boolean;
  color: ColorToken;
}

export type Shape = PathShape | TextShape;

/** A figure as plain data, which the app and the remote page both render as SVG. */
export interface Drawing {
  /** Size of the view box, whose origin is at the top left. */
  width: number;
  height: number;
  /** In painting order. */
  shapes: Shape[];
  /** For screen readers, in the user's words. */
  description: string;
}

/** In view box units, with y pointing down. */
export type Point = readonly [x: number, y: number];

/** Inter's digits and capitals are about this many font sizes tall. */
const CAP_HEIGHT = 0.72;

/** `degrees` run clockwise from the top. */
export function getPolarPoint([x, y]: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

export function traceLine(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(...points: Point[]): string {
  return `${traceLine(...points)}Z`;
}

/** Traces clockwise, over less than a full turn. */
export function traceArc(
  center: Point,
  radius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  const start = formatPoint(getPolarPoint(center, radius, startDegrees));
  const end = formatPoint(getPolarPoint(center, radius, endDegrees));
  return `M${start}A${radius} ${radius} 0 ${endDegrees - startDegrees > 180 ? 1 : 0} 1 ${end}`;
}

export function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 1 1 `;
  const left = formatPoint([x - radiusX, y]);
  return `M${left}${arc}${formatPoint([x + radiusX, y])}${arc}${left}Z`;
}

/** Traces one radial line at each of `angles`, in degrees. */
export function traceTicks(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  angles: readonly number[],
): string {
  const traceTick = (degrees: number): string =>
    traceLine(
      getPolarPoint(center, innerRadius, degrees),
      getPolarPoint(center, outerRadius, degrees),
    );
  return angles.map(traceTick).join('');
}

/** Returns text that is centered on the point in both directions. */
export function createLabel(
  text: string,
  [x, y]: Point,
  style: Partial<Pick<TextShape, 'fontSize' | 'isBold' | 'color'>> = {},
): TextShape {
  const { fontSize = 12, isBold = false, color = 'secondaryText' } = style;
  return { type: 'text', text, x, y: y + (CAP_HEIGHT * fontSize) / 2, fontSize, isBold, color };
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
