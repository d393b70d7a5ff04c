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

/** Returns the nearest sample to `x` whose y is not NaN; NaN coordinates if there is none. */
export function snapToSample(targets: SnapTargets, x: number): Sample {
  const index = findNearestIndex(targets, x);
  return { x: targets.x[index] ?? NaN, y: targets.y[index] ?? NaN };
}

/** Moves from `x` by `distance`, and by at least one sample in that direction if there is one. */
export function stepCursor(targets: SnapTargets, x: number, distance: number): number {
  const direction = distance < 0 ? -1 : 1;
  const startIndex = findNearestIndex(targets, x);
  const targetIndex = findNearestIndex(targets, x + distance);
  const index =
    targetIndex === startIndex ? skipGap(targets, startIndex + direction, direction) : targetIndex;
  return targets.x[index] ?? targets.x[startIndex] ?? NaN;
}

function findNearestIndex(targets: SnapTargets, x: number): number {
  const aboveIndex = findFirstAbove(targets.x, x);
  const previousIndex = skipGap(targets, aboveIndex - 1, -1);
  const nextIndex = skipGap(targets, aboveIndex, 1);
  if (nextIndex === targets.x.length) return previousIndex;
  return x - targets.x[previousIndex] < targets.x[nextIndex] - x ? previousIndex : nextIndex;
}

/** Returns the first index from `startIndex` on whose y is not NaN; it may be out of bounds. */
function skipGap({ y }: SnapTargets, startIndex: number, direction: -1 | 1): number {
  let index = startIndex;
  while (y[index] !== y[index]) index += direction;
  return index;
}
