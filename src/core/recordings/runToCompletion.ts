import type { SlicedTask } from './types';

/** Runs all slices at once, for callers without an interface to keep responsive. */
export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
