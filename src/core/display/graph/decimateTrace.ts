import type { Series } from '../../buffers/Series';
import { findFirstAbove } from '../../common/binarySearch';
import { getExtremaSummary } from './ExtremaSummary';
import type { Trace } from './traces';

export type Range = [min: number, max: number];

/** Real samples of a trace, in order. A NaN coordinate is a gap. */
export interface Points {
  x: number[];
  y: number[];
}

/** On a logarithmic axis the low end is stretched, so each section gets its own resolution. */
const LOG_SECTION_COUNT = 6;

export interface DecimationOptions {
  /** Horizontal resolution. A sorted trace yields about two points per column at most. */
  columnCount: number;
  /** Visible x range of a sorted trace. One sample beyond each end is kept. */
  xRange?: Range | null;
  isLogX?: boolean;
}

/** Keeps the extremes of each column, so spikes survive, at a cost independent of the length. */
export function decimateTrace(trace: Trace, options: DecimationOptions): Points {
  const [startIndex, endIndex] = findIndexRange(trace, options.xRange);
  const sectionCount = options.isLogX && trace.isSorted ? LOG_SECTION_COUNT : 1;
  let indices: number[] = [];
  let sectionStart = startIndex;
  for (let section = 1; section <= sectionCount; section++) {
    const ratio = (endIndex + 1) / (startIndex + 1);
    const sectionEnd = Math.round((startIndex + 1) * ratio ** (section / sectionCount)) - 1;
    const columnCount = options.columnCount / sectionCount;
    indices = indices.concat(selectIndices(trace, sectionStart, sectionEnd, columnCount));
    sectionStart = sectionEnd;
  }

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

function selectIndices(
  trace: Trace,
  startIndex: number,
  endIndex: number,
  columnCount: number,
): number[] {
  const count = endIndex - startIndex;
  const indices: number[] = [];
  if (count <= 2 * columnCount) {
    for (let index = startIndex; index < endIndex; index++) indices.push(index);
    return indices;
  }
  const level = Math.ceil(Math.log2(count / columnCount));
  indices.push(startIndex);
  getExtremaSummary(trace.y).collectIndices(startIndex, endIndex, level, indices);
  indices.push(endIndex - 1);
  if (trace.isSorted || !trace.x) return indices;
  getExtremaSummary(trace.x).collectIndices(startIndex, endIndex, level, indices);
  return [...new Set(indices)].sort((a, b) => a - b);
}
