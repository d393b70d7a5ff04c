import { strToU8, zipSync } from 'fflate';
import type { Experiment } from '../experiment/schema';

export const EXPERIMENT_ENTRY_NAME = 'experiment.json';

/** Returns a zip that holds `experiment.json`. */
export function packExperiment(experiment: Experiment): Uint8Array {
  // Unescaped, U+FFFD would read as a decoding error.
  const text = JSON.stringify(experiment, null, 2).replace(/\uFFFD/g, '\\ufffd');
  return zipSync({ [EXPERIMENT_ENTRY_NAME]: strToU8(text) });
}
