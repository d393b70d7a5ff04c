import { getCombinedVersion, type RunData } from '../buffers/RunData';
import { getBoundBufferIds, type ViewElement } from '../experiment/elementSchema';

/** Returns a number that changes whenever `element` has to be drawn again. */
export function getElementVersion(element: ViewElement, run: RunData): number {
  // A step graph extends its last value to the current time.
  const dependsOnTime = element.type === 'graph' && element.graphStyle === 'steps';
  const version = getCombinedVersion(run, getBoundBufferIds(element));
  return dependsOnTime ? version + run.durationSeconds : version;
}
