import { getMedian } from '../common/numbers';

const BACKGROUND_SAMPLE_COUNT = 41;

/** Returns the index of the largest value from `startIndex` up to `endIndex`, or -1. */
export function findMaxIndex(
  values: Float64Array,
  startIndex = 0,
  endIndex = values.length,
): number {
  let maxIndex = -1;
  let max = -Infinity;
  for (let i = startIndex; i < endIndex; i++) {
    if (values[i] > max) {
      max = values[i];
      maxIndex = i;
    }
  }
  return maxIndex;
}

/** Returns the vertex of the parabola through three values at the offsets -1, 0 and 1. */
export function interpolatePeak(
  left: number,
  center: number,
  right: number,
): { offset: number; height: number } {
  const curvature = left - 2 * center + right;
  const offset = curvature < 0 ? (left - right) / (2 * curvature) : 0;
  return { offset, height: center - ((left - right) * offset) / 4 };
}

/** Returns the median of evenly spread values within `radius` indices of `index`. */
export function getLocalBackground(values: Float64Array, index: number, radius: number): number {
  const startIndex = Math.max(0, Math.min(index - radius, values.length - 2 * radius - 1));
  const endIndex = Math.min(values.length, startIndex + 2 * radius + 1);
  const stride = Math.ceil((endIndex - startIndex) / BACKGROUND_SAMPLE_COUNT);
  const neighbors: number[] = [];
  for (let i = startIndex; i < endIndex; i += stride) {
    if (!Number.isNaN(values[i])) neighbors.push(values[i]);
  }
  return getMedian(neighbors);
}
