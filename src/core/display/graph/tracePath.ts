import type { ViewElement } from '../../experiment/elementSchema';
import type { Axis } from './axis';
import type { Points, Range } from './decimateTrace';

/** Path coordinates are integers, which print fast, in units of 1/PATH_UNITS_PER_POINT points. */
export const PATH_UNITS_PER_POINT = 8;
/** Far outside any screen, yet small enough for Skia's single-precision coordinates. */
const COORDINATE_LIMIT = 4_000_000;

export interface PlotFrame {
  xAxis: Axis;
  yAxis: Axis;
  /** In points. */
  width: number;
  height: number;
}

export interface TracePaths {
  /** SVG path data of the connected samples. */
  line: string;
  /** SVG path data with one zero-length stroke for each sample that no line reaches. */
  dots: string;
  /** Positions on the line, in points, for the markers that tell series apart without color. */
  markers: [x: number, y: number][];
}

export function createTracePaths(
  points: Points,
  style: ViewElement['graphStyle'],
  { xAxis, yAxis, width, height }: PlotFrame,
  /** Where to put markers, as fractions of the width. */
  markerFractions: readonly number[] = [],
): TracePaths {
  const xs = projectValues(points.x, xAxis, [0, width]);
  const ys = projectValues(points.y, yAxis, [height, 0]);
  let line = '';
  let dots = '';
  let isConnected = false;
  for (let i = 0; i < xs.length; i++) {
    const x = xs[i];
    const y = ys[i];
    if (Number.isNaN(x + y)) {
      isConnected = false;
    } else if (isConnected) {
      line += style === 'steps' ? `H${x}V${y}` : `L${x} ${y}`;
    } else if (style === 'points' || Number.isNaN(xs[i + 1] + ys[i + 1])) {
      dots += `M${x} ${y}h0`;
    } else {
      line += `M${x} ${y}`;
      isConnected = true;
    }
  }
  const markers = markerFractions
    .map((fraction) => xs.findIndex((x) => x >= fraction * width * PATH_UNITS_PER_POINT))
    .filter((index) => Number.isFinite(ys[index]))
    .map((i): [number, number] => [xs[i] / PATH_UNITS_PER_POINT, ys[i] / PATH_UNITS_PER_POINT]);
  return { line, dots, markers };
}

/** Widens one axis so that a unit has the same length on both. */
export function equalizeAxes(frame: PlotFrame): PlotFrame {
  const getSpan = ({ domain }: Axis): number => domain[1] - domain[0];
  const { xAxis, yAxis, width, height } = frame;
  const unitsPerPoint = Math.max(getSpan(xAxis) / width, getSpan(yAxis) / height);
  const widenAxis = (axis: Axis, length: number): Axis => {
    const margin = (unitsPerPoint * length - getSpan(axis)) / 2;
    return { ...axis, domain: [axis.domain[0] - margin, axis.domain[1] + margin] };
  };
  return { ...frame, xAxis: widenAxis(xAxis, width), yAxis: widenAxis(yAxis, height) };
}

/** The same map as `createScale`, without a chain of calls per value. */
function projectValues(values: number[], { domain, isLog }: Axis, [start, end]: Range): number[] {
  const [min, max] = isLog ? domain.map(Math.log) : domain;
  const factor = ((end - start) * PATH_UNITS_PER_POINT) / (max - min);
  const offset = start * PATH_UNITS_PER_POINT;
  const coordinates = isLog ? values.map(Math.log) : values.slice();
  for (let i = 0; i < coordinates.length; i++) {
    const coordinate = (coordinates[i] - min) * factor + offset;
    if (coordinate > COORDINATE_LIMIT) coordinates[i] = COORDINATE_LIMIT;
    else if (coordinate < -COORDINATE_LIMIT) coordinates[i] = -COORDINATE_LIMIT;
    else coordinates[i] = Math.round(coordinate);
  }
  return coordinates;
}
