import { getBuffer, type RunData } from '../buffers/RunData';
import { Engine } from '../engine/Engine';

/**
 * Returns a copy of `run` in which a change of any control recomputes its results from the stored
 * intermediate values, without the raw samples. `null` if a control needs values that were dropped.
 */
export function copyRunForCorrection(run: RunData): Engine | null {
  const engine = new Engine(run.experiment);
  // Another version of the app may have planned the steps differently.
  const hasSameLayout = [...engine.buffers].every(([bufferId, { kind, clockId }]) => {
    const stored = getBuffer(run, bufferId);
    return stored.kind === kind && stored.clockId === clockId;
  });
  if (!hasSameLayout) return null;
  engine.copyRun(run);
  return engine.canRecompute ? engine : null;
}
