import { areListsEqual } from '../../common/areListsEqual';
import type { ViewElement } from '../../experiment/elementSchema';
import type { Axis } from './axis';
import type { Points, Range, SettledPoints } from './decimateTrace';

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

interface PathOptions {
  style: ViewElement['graphStyle'];
  frame: PlotFrame;
  markerFractions: readonly number[];
}

/** The paths of consecutive points. */
interface SectionPaths extends Omit<TracePaths, 'markers'> {
  /** For each marker fraction, the first point at or beyond it, if the section has one. */
  markers: ([x: number, y: number] | undefined)[];
}

const settledPaths = new WeakMap<SettledPoints, { key: unknown[]; paths: SectionPaths }>();

export function createTracePaths(
  points: Points,
  style: ViewElement['graphStyle'],
  frame: PlotFrame,
  /** Where to put markers, as fractions of the width. */
  markerFractions: readonly number[] = [],
): TracePaths {
  const sections = createSections(points, { style, frame, markerFractions });
  return {
    line: sections.reduce((path, { line }) => path + line, ''),
    dots: sections.reduce((path, { dots }) => path + dots, ''),
    markers: markerFractions
      .map((_, index) => sections.find(({ markers }) => markers[index])?.markers[index])
      .filter((marker) => marker !== undefined)
      .filter(([, y]) => Number.isFinite(y)),
  };
}

function createSections(points: Points, options: PathOptions): SectionPaths[] {
  const { x, settled } = points;
  if (!settled || settled.points.x.length <= 2) {
    return [createSectionPaths(points, [0, x.length], options)];
  }
  // A point's command depends on its neighbors, so the first and last settled point are not cached.
  const { offset } = settled;
  return [
    createSectionPaths(points, [0, offset + 1], options),
    getSettledPaths(settled.points, options),
    createSectionPaths(points, [offset + settled.points.x.length - 1, x.length], options),
  ];
}

/** Returns the paths of all but the first and last of `points`. */
function getSettledPaths(points: SettledPoints, options: PathOptions): SectionPaths {
  const { xAxis, yAxis, width, height } = options.frame;
  const axisValues = [xAxis.isLog, ...xAxis.domain, yAxis.isLog, ...yAxis.domain];
  const key = [options.style, width, height, ...axisValues, ...options.markerFractions];
  const cached = settledPaths.get(points);
  if (cached && areListsEqual(cached.key, key)) return cached.paths;
  const paths = createSectionPaths(points, [1, points.x.length - 1], options);
  settledPaths.set(points, { key, paths });
  return paths;
}

function createSectionPaths(
  points: Points,
  [startIndex, endIndex]: Range,
  { style, frame, markerFractions }: PathOptions,
): SectionPaths {
  // The coordinates include one neighbor on each side, where there is one.
  const offset = Math.max(0, startIndex - 1);
  const xs = projectValues(points.x.slice(offset, endIndex + 1), frame.xAxis, [0, frame.width]);
  const ys = projectValues(points.y.slice(offset, endIndex + 1), frame.yAxis, [frame.height, 0]);
  const start = startIndex - offset;
  const end = endIndex - offset;

  const { isNaN } = Number;
  let line = '';
  let dots = '';
  let isConnected = style !== 'points' && !isNaN(xs[start - 1] + ys[start - 1]);
  for (let i = start; i < end; i++) {
    const x = xs[i];
    const y = ys[i];
    if (isNaN(x + y)) {
      isConnected = false;
    } else if (isConnected) {
      line += style === 'steps' ? `H${x}V${y}` : `L${x} ${y}`;
    } else if (style === 'points' || isNaN(xs[i + 1] + ys[i + 1])) {
      dots += `M${x} ${y}h0`;
    } else {
      line += `M${x} ${y}`;
      isConnected = true;
    }
  }

  const markers = markerFractions.map((fraction): SectionPaths['markers'][number] => {
    const minX = fraction * frame.width * PATH_UNITS_PER_POINT;
    let i = start;
    while (i < end && !(xs[i] >= minX)) i += 1;
    return i < end ? [xs[i] / PATH_UNITS_PER_POINT, ys[i] / PATH_UNITS_PER_POINT] : undefined;
  });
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

/** The same map as `createScale`, without a chain of calls per value. May overwrite `values`. */
function projectValues(values: number[], { domain, isLog }: Axis, [start, end]: Range): number[] {
  const [min, max] = isLog ? domain.map(Math.log) : domain;
  const factor = ((end - start) * PATH_UNITS_PER_POINT) / (max - min);
  const offset = start * PATH_UNITS_PER_POINT;
  const coordinates = isLog ? values.map(Math.log) : values;
  const { round } = Math;
  for (let i = 0, count = coordinates.length; i < count; i++) {
    const coordinate = (coordinates[i] - min) * factor + offset;
    if (coordinate > COORDINATE_LIMIT) coordinates[i] = COORDINATE_LIMIT;
    else if (coordinate < -COORDINATE_LIMIT) coordinates[i] = -COORDINATE_LIMIT;
    else coordinates[i] = round(coordinate);
  }
  return coordinates;
}
