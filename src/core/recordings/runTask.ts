import { type Clock, yieldToEventLoop } from '../common/Clock';
import type { SlicedTask } from './types';

/** Longest time for which a task holds the JS thread before it yields. */
const BUDGET_SECONDS = 0.04;

export interface TaskOptions {
  clock: Clock;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** Runs `task` without blocking the interface. Resolves to `null` once `signal` is aborted. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  { clock, signal, onProgress }: TaskOptions,
): Promise<Result | null> {
  let deadline = clock.getSeconds() + BUDGET_SECONDS;
  while (!signal.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (clock.getSeconds() < deadline) continue;
    onProgress(step.value);
    await yieldToEventLoop(clock);
    deadline = clock.getSeconds() + BUDGET_SECONDS;
  }
  return null;
}
