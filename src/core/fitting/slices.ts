import type { Sliced } from './types';

/** About 10 ms of the costliest loop on the phone's interpreter. */
const POINTS_PER_SLICE = 2000;

/** Calls `processRange` for consecutive index ranges that cover 0 to `count`. */
export function* forEachSlice(
  count: number,
  processRange: (startIndex: number, endIndex: number) => void,
): Sliced<void> {
  for (let startIndex = 0; startIndex < count; startIndex += POINTS_PER_SLICE) {
    processRange(startIndex, Math.min(count, startIndex + POINTS_PER_SLICE));
    yield;
  }
}

export function runAllSlices<Result>(computation: Sliced<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}
