import { type Clock, yieldToEventLoop } from './Clock';

/** A long task yields to the event loop once it has held the thread for this long. */
const SLICE_BUDGET_SECONDS = 0.03;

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
