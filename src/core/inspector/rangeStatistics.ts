import { findFirstAbove, findFirstAtOrAbove } from '../common/binarySearch';
import type { Range } from '../display/graph/decimateTrace';
import type { Trace } from '../display/graph/traces';
import { forEachSlice, type SlicedTask } from '../common/slices';

export interface SelectedPoints {
  x: Float64Array;
  y: Float64Array;
}

export interface RangeStatistics {
  count: number;
  mean: number;
  standardDeviation: number;
  min: number;
  max: number;
  /** Trapezoid rule; a gap adds nothing. NaN if x does not increase. */
  area: number;
}

/** Returns the samples of `trace` whose x is within the closed `range`. */
export function* selectPoints(trace: Trace, [minX, maxX]: Range): SlicedTask<SelectedPoints> {
  const { startIndex, endIndex } = trace;
  // Views stay valid while a live run goes on between the slices.
  const yValues = trace.y.getRange(startIndex, endIndex);
  const xValues = trace.x?.getRange(startIndex, endIndex);
  if (trace.isSorted && xValues) {
    const start = findFirstAtOrAbove(xValues, minX);
    const end = findFirstAbove(xValues, maxX);
    return { x: xValues.subarray(start, end), y: yValues.subarray(start, end) };
  }

  const x = new Float64Array(yValues.length);
  const y = new Float64Array(yValues.length);
  let count = 0;
  yield* forEachSlice(yValues.length, (start, end) => {
    for (let i = start; i < end; i++) {
      x[count] = xValues ? xValues[i] : trace.getX(startIndex + i);
      y[count] = yValues[i];
      if (x[count] >= minX && x[count] <= maxX) count += 1;
    }
  });
  return { x: x.subarray(0, count), y: y.subarray(0, count) };
}

export function* computeRangeStatistics(trace: Trace, range: Range): SlicedTask<RangeStatistics> {
  const { x, y } = yield* selectPoints(trace, range);
  let count = 0;
  let mean = 0;
  let squareSum = 0;
  let min = Infinity;
  let max = -Infinity;
  let area = 0;
  yield* forEachSlice(y.length, (start, end) => {
    for (let i = start; i < end; i++) {
      const value = y[i];
      if (Number.isNaN(value)) continue;
      // Welford's update stays accurate when the mean is far larger than the spread.
      const deviation = value - mean;
      count += 1;
      mean += deviation / count;
      squareSum += deviation * (value - mean);
      if (value < min) min = value;
      if (value > max) max = value;
      area += ((value + y[i - 1]) * (x[i] - x[i - 1])) / 2 || 0;
    }
  });
  if (count === 0)
    return { count, mean: NaN, standardDeviation: NaN, min: NaN, max: NaN, area: NaN };
  const standardDeviation = Math.sqrt(squareSum / (count - 1));
  return { count, mean, standardDeviation, min, max, area: trace.isSorted ? area : NaN };
}
