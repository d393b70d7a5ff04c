import { parseTypedNumber } from '@/core/display/formatNumber';
import { getInputClockId } from '@/core/experiment/plan';
import { planExperiment } from '@/core/experiment/planExperiment';
import { type Experiment, MAX_BUFFER_LENGTH } from '@/core/experiment/schema';

const MAX_DELAY_SECONDS = 60;
const MIN_DURATION_SECONDS = 1;
const MAX_DURATION_SECONDS = 3600;

export interface ParsedField {
  seconds: number;
  /** In the user's words; `null` if `seconds` is valid. */
  error: string | null;
}

export function parseDelay(text: string): ParsedField {
  const seconds = parseSeconds(text);
  const isValid = seconds >= 0 && seconds <= MAX_DELAY_SECONDS;
  return { seconds, error: isValid ? null : `Enter 0 to ${MAX_DELAY_SECONDS} seconds.` };
}

export function parseDuration(text: string): ParsedField {
  const seconds = parseSeconds(text);
  const isInRange = seconds >= MIN_DURATION_SECONDS && seconds <= MAX_DURATION_SECONDS;
  const error = `Enter ${MIN_DURATION_SECONDS} to ${MAX_DURATION_SECONDS} seconds, or 0 for no limit.`;
  return { seconds, error: seconds === 0 || isInRange ? null : error };
}

/**
 * Returns the run time at which an unlimited buffer is full, or Infinity. Only the inputs' clocks
 * count: windows come at most 10 times a second, and the rate of events is unknown.
 */
export function getSecondsUntilFull(experiment: Experiment): number {
  const inputClockIds = experiment.inputs.map((input) => getInputClockId(input.id));
  const rates = [...planExperiment(experiment).plan.buffers.values()]
    .filter(({ kind, maxLength }) => kind === 'stream' && maxLength === 0)
    .filter(({ clockId }) => clockId !== null && inputClockIds.includes(clockId))
    .map((buffer) => buffer.rateHz);
  return MAX_BUFFER_LENGTH / Math.max(0, ...rates);
}

/** An empty field means 0. */
function parseSeconds(text: string): number {
  return parseTypedNumber(text.trim() || '0');
}
