import { type Clock, yieldToEventLoop } from './Clock';

/** A long task yields to the event loop once it has held the thread for this long. */
export const SLICE_BUDGET_SECONDS = 0.03;
/** About 10 ms of the costliest loop on the phone's interpreter. */
const INDICES_PER_SLICE = 2000;

/** A computation that yields between slices of work. */
export type SlicedTask<Result> = Generator<void, Result, void>;
/** A computation that yields its completed fraction after each slice of work. */
export type ProgressTask<Result> = Generator<number, Result, void>;

/**
 * Runs a generator without blocking the thread. Resolves to its result, or to `null` if `signal`
 * is aborted first. `onProgress` receives the latest yielded value before each pause.
 */
export async function runInSlices<Result, Progress>(
  task: Generator<Progress, Result, void>,
  clock: Clock,
  signal: Pick<AbortSignal, 'aborted'>,
  onProgress?: (progress: Progress) => void,
): Promise<Result | null> {
  let deadline = clock.getSeconds() + SLICE_BUDGET_SECONDS;
  while (!signal.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (clock.getSeconds() < deadline) continue;
    onProgress?.(step.value);
    await yieldToEventLoop(clock);
    deadline = clock.getSeconds() + SLICE_BUDGET_SECONDS;
  }
  return null;
}

/** Runs all slices at once, for callers without an interface to keep responsive. */
export function runToCompletion<Result>(task: Generator<unknown, Result, void>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Calls `processRange` for consecutive index ranges that cover 0 to `count`. */
export function* forEachSlice(
  count: number,
  processRange: (startIndex: number, endIndex: number) => void,
): SlicedTask<void> {
  for (let startIndex = 0; startIndex < count; startIndex += INDICES_PER_SLICE) {
    processRange(startIndex, Math.min(count, startIndex + INDICES_PER_SLICE));
    yield;
  }
}
