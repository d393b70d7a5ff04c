import { getMedian } from '../common/numbers';
import type { Samples } from './axes';
import { type Dynamics, ExtremumTracker, MAX_SCATTER } from './ExtremumTracker';
import type { Extremum } from './measureExtremum';

const STEPS_PER_DIRECTION = 6;
const MIN_STEP_COUNT = 5;
const SCATTER_PER_MEDIAN_DEVIATION = 2;

/**
 * Returns the median behaviour of the half periods around `start`. A tracker that begins with it
 * rejects a nearby push or catch, which it would otherwise take for the usual scatter.
 */
export function estimateDynamics(
  samples: Samples,
  start: Extremum,
  periodSeconds: number,
): Dynamics {
  const prior = { periodSeconds, logAmplitudeStep: 0, scatter: MAX_SCATTER };
  const trackExtrema = (direction: 1 | -1): Extremum[] =>
    new ExtremumTracker(start, prior, direction).advance(samples, {
      maxStepCount: STEPS_PER_DIRECTION,
    });
  const extrema = [...trackExtrema(-1).reverse(), start, ...trackExtrema(1)];
  const steps = extrema.slice(1).map(({ index, time, amplitude }, i) => ({
    seconds: (time - extrema[i].time) / (index - extrema[i].index),
    logAmplitude: Math.log(amplitude / extrema[i].amplitude) / (index - extrema[i].index),
  }));
  if (steps.length < MIN_STEP_COUNT) return prior;

  const halfPeriod = getMedian(steps.map(({ seconds }) => seconds));
  const logAmplitudeStep = getMedian(steps.map(({ logAmplitude }) => logAmplitude));
  const deviations = steps.map(({ seconds, logAmplitude }) =>
    Math.hypot(Math.PI * (seconds / halfPeriod - 1), logAmplitude - logAmplitudeStep),
  );
  return {
    periodSeconds: 2 * halfPeriod,
    logAmplitudeStep,
    scatter: Math.min(MAX_SCATTER, SCATTER_PER_MEDIAN_DEVIATION * getMedian(deviations)),
  };
}
