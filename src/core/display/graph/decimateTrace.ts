import type { Series } from '../../buffers/Series';
import { areListsEqual } from '../../common/areListsEqual';
import { findFirstAbove } from '../../common/binarySearch';
import { getExtremaSummary } from './ExtremaSummary';
import type { Trace } from './traces';

export type Range = [min: number, max: number];

/** Real samples of a trace, in order. A NaN coordinate is a gap. */
export interface Points {
  x: number[];
  y: number[];
  /** The part of `x` and `y`, from `offset` on, that new samples do not change. */
  settled?: { offset: number; points: SettledPoints };
}

/** The same object for many updates of a growing trace, so that results can be cached by it. */
export interface SettledPoints extends Pick<Points, 'x' | 'y'> {
  /** Everything that the points depend on. */
  dependencies: unknown[];
}

/** The settled points are selected again once per this many blocks, or samples if that is longer. */
const SETTLED_STEP_BLOCK_COUNT = 4;
const MIN_SETTLED_STEP_LENGTH = 32;

/** On a logarithmic axis the low end is stretched, so each section gets its own resolution. */
const LOG_SECTION_COUNT = 6;

export interface DecimationOptions {
  /** Horizontal resolution. A sorted trace yields about two points per column at most. */
  columnCount: number;
  /** Visible x range of a sorted trace. One sample beyond each end is kept. */
  xRange?: Range | null;
  isLogX?: boolean;
}

/**
 * Keeps the extremes of each column, so spikes survive, at a cost independent of the length.
 * `previous`, the result of the last update, saves work and does not affect the values.
 */
export function decimateTrace(trace: Trace, options: DecimationOptions, previous?: Points): Points {
  const [startIndex, endIndex] = findIndexRange(trace, options.xRange);
  if (options.isLogX && trace.isSorted) {
    return gatherPoints(trace, selectLogIndices(trace, startIndex, endIndex, options.columnCount));
  }

  const level = chooseLevel(endIndex - startIndex, options.columnCount);
  const stepLength = Math.max(MIN_SETTLED_STEP_LENGTH, SETTLED_STEP_BLOCK_COUNT * 2 ** level);
  const settledStart = Math.min(endIndex, Math.ceil(startIndex / stepLength) * stepLength);
  const settledEnd = Math.max(settledStart, Math.floor(endIndex / stepLength) * stepLength);
  const headIndices = selectIndices(trace, startIndex, settledStart, level);
  const tailIndices = selectIndices(trace, settledEnd, endIndex, level);
  if (level > 0) {
    headIndices.unshift(startIndex);
    tailIndices.push(endIndex - 1);
  }

  const head = gatherPoints(trace, headIndices);
  const tail = gatherPoints(trace, tailIndices);
  const points = getSettledPoints(trace, [settledStart, settledEnd], level, previous);
  return {
    x: head.x.concat(points.x, tail.x),
    y: head.y.concat(points.y, tail.y),
    settled: { offset: headIndices.length, points },
  };
}

function getSettledPoints(
  trace: Trace,
  [startIndex, endIndex]: Range,
  level: number,
  previous: Points | undefined,
): SettledPoints {
  const { x, y } = trace;
  const dependencies = [x, x?.generation, y, y.generation, startIndex, endIndex, level];
  const previousPoints = previous?.settled?.points;
  // An x value from another clock can still change when that clock's samples arrive late.
  if (x && previousPoints && areListsEqual(previousPoints.dependencies, dependencies)) {
    return previousPoints;
  }
  const indices = selectIndices(trace, startIndex, endIndex, level);
  return { ...gatherPoints(trace, indices), dependencies };
}

function gatherPoints(trace: Trace, indices: readonly number[]): Points {
  return {
    x: trace.x ? gatherValues(trace.x, indices) : indices.map(trace.getX),
    y: gatherValues(trace.y, indices),
  };
}

function gatherValues({ storage, storageOffset }: Series, indices: readonly number[]): number[] {
  const values = indices.slice();
  for (let i = 0, count = values.length; i < count; i++) {
    values[i] = storage[values[i] - storageOffset];
  }
  return values;
}

/** Returns the index range that covers `xRange`, with one more sample on each side. */
function findIndexRange(trace: Trace, xRange: Range | null | undefined): Range {
  const { startIndex, endIndex, x, isSorted } = trace;
  if (!xRange || !x || !isSorted) return [startIndex, Math.max(startIndex, endIndex)];
  const xValues = x.getRange(startIndex, endIndex);
  return [
    startIndex + Math.max(0, findFirstAbove(xValues, xRange[0]) - 1),
    Math.min(endIndex, startIndex + findFirstAbove(xValues, xRange[1]) + 1),
  ];
}

/** Returns the level whose blocks of 2^level samples fill the columns, or 0 to keep every sample. */
function chooseLevel(sampleCount: number, columnCount: number): number {
  return sampleCount <= 2 * columnCount ? 0 : Math.ceil(Math.log2(sampleCount / columnCount));
}

function selectLogIndices(
  trace: Trace,
  startIndex: number,
  endIndex: number,
  columnCount: number,
): number[] {
  const ratio = (endIndex + 1) / (startIndex + 1);
  let indices: number[] = [];
  let sectionStart = startIndex;
  for (let section = 1; section <= LOG_SECTION_COUNT; section++) {
    const sectionEnd = Math.round((startIndex + 1) * ratio ** (section / LOG_SECTION_COUNT)) - 1;
    const level = chooseLevel(sectionEnd - sectionStart, columnCount / LOG_SECTION_COUNT);
    const sectionIndices = selectIndices(trace, sectionStart, sectionEnd, level);
    indices =
      level === 0
        ? indices.concat(sectionIndices)
        : indices.concat(sectionStart, sectionIndices, sectionEnd - 1);
    sectionStart = sectionEnd;
  }
  return indices;
}

function selectIndices(
  trace: Trace,
  startIndex: number,
  endIndex: number,
  level: number,
): number[] {
  const indices: number[] = [];
  if (level === 0 || startIndex === endIndex) {
    for (let index = startIndex; index < endIndex; index++) indices.push(index);
    return indices;
  }
  getExtremaSummary(trace.y).collectIndices(startIndex, endIndex, level, indices);
  if (trace.isSorted || !trace.x) return indices;
  getExtremaSummary(trace.x).collectIndices(startIndex, endIndex, level, indices);
  return [...new Set(indices)].sort((a, b) => a - b);
}
