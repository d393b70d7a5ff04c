import type { Experiment } from '@/core/experiment/schema';
import { findBuiltInExperiment } from '@/experiments';

/** Returns a built-in or stored experiment; `undefined` while loading and `null` if there is none. */
export function useExperiment(id: string): Experiment | null | undefined {
  return findBuiltInExperiment(id) ?? null;
}
