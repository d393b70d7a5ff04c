import { findFirstAbove } from '../common/binarySearch';
import type { Points } from '../display/graph/decimateTrace';
import type { Trace } from '../display/graph/traces';

export interface Sample {
  x: number;
  y: number;
}

/** The samples to which a cursor can snap, by ascending x. */
export interface SnapTargets {
  x: ArrayLike<number>;
  y: ArrayLike<number>;
}

/** A sorted trace offers all of its samples; any other offers the ones that are drawn. */
export function getSnapTargets(trace: Trace, drawn: Points): SnapTargets {
  const { x, y, startIndex, endIndex, isSorted } = trace;
  if (isSorted && x) {
    return { x: x.getRange(startIndex, endIndex), y: y.getRange(startIndex, endIndex) };
  }
  const samples = drawn.x
    .map((xValue, index) => ({ x: xValue, y: drawn.y[index] }))
    .filter((sample) => Number.isFinite(sample.x + sample.y))
    .sort((a, b) => a.x - b.x);
  return { x: samples.map((sample) => sample.x), y: samples.map((sample) => sample.y) };
}

/** Returns the sample nearest to `x`; NaN coordinates if there is none. */
export function snapToSample(targets: SnapTargets, x: number): Sample {
  return getSample(targets, findNearestIndex(targets, x));
}

/** Moves from `x` by `distance`, and by at least one sample in that direction. */
export function stepCursor(targets: SnapTargets, x: number, distance: number): number {
  const startIndex = findNearestIndex(targets, x);
  const targetIndex = findNearestIndex(targets, x + distance);
  const index = targetIndex === startIndex ? startIndex + Math.sign(distance) : targetIndex;
  return getSample(targets, Math.max(0, Math.min(targets.x.length - 1, index))).x;
}

function findNearestIndex({ x: xValues }: SnapTargets, x: number): number {
  const index = Math.min(xValues.length - 1, findFirstAbove(xValues, x));
  return x - xValues[index - 1] < xValues[index] - x ? index - 1 : index;
}

function getSample(targets: SnapTargets, index: number): Sample {
  return { x: targets.x[index] ?? NaN, y: targets.y[index] ?? NaN };
}
