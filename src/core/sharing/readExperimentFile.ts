import { strFromU8 } from 'fflate';
import type { Experiment } from '../experiment/schema';
import { validateExperiment } from '../experiment/validateExperiment';
import { extractExperimentEntry, isZip } from './extractExperimentEntry';
import { MAX_EXPERIMENT_FILE_BYTES, RefusalError, REFUSALS } from './refusals';

export type ExperimentFileResult =
  | { status: 'valid'; experiment: Experiment }
  /** `messages` lists every reason, in the user's words. */
  | { status: 'refused'; messages: string[] };

const PHYPHOX_PATTERN = /^\s*<[^]{0,2000}?phyphox[\s>]/;

/** Reads a zip or JSON file, whatever its name. Never throws for bad input. */
export function readExperimentFile(bytes: Uint8Array): ExperimentFileResult {
  try {
    if (bytes.length > MAX_EXPERIMENT_FILE_BYTES) throw new RefusalError(REFUSALS.tooLarge);
    const jsonBytes = isZip(bytes) ? extractExperimentEntry(bytes) : bytes;
    const result = validateExperiment(parseJson(jsonBytes));
    if (result.status === 'valid') return result;
    return { status: 'refused', messages: result.issues.map((issue) => issue.message) };
  } catch (error) {
    if (error instanceof RefusalError) return { status: 'refused', messages: [error.message] };
    throw error;
  }
}

function parseJson(bytes: Uint8Array): unknown {
  // trim also removes a byte order mark.
  const text = strFromU8(bytes).trim();
  if (text === '') throw new RefusalError(REFUSALS.empty);
  if (PHYPHOX_PATTERN.test(text)) throw new RefusalError(REFUSALS.phyphox);
  if (!/^[\uFFFD\0\s]*\{/.test(text)) throw new RefusalError(REFUSALS.notExperiment);
  if (/[\uFFFD\0]/.test(text)) throw new RefusalError(REFUSALS.notUtf8);
  try {
    return JSON.parse(text);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new RefusalError(`This file is cut off or has a typing mistake (${reason}).`);
  }
}
