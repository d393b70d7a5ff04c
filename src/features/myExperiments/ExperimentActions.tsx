import type { ReactElement } from 'react';
import type { Experiment } from '@/core/experiment/schema';

/** The info sheet's actions. `onNavigate` closes the sheet before another screen opens. */
export function ExperimentActions(_: {
  experiment: Experiment;
  onNavigate(): void;
}): ReactElement | null {
  return null;
}
