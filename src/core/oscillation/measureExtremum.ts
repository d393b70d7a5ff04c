import {
  combineVectors,
  computeDotProduct,
  normalizeVector,
  type Samples,
  type Vector,
} from './axes';
import { fitCycle } from './fitCycle';

/** A maximum or minimum of the fundamental, located by the phase of the whole period around it. */
export interface Extremum {
  /** Counts half periods; even for a maximum along the axis. */
  index: number;
  time: number;
  amplitude: number;
  /** Unit vector of the oscillation, oriented like the axis. */
  direction: Vector;
  /** The oscillation's share of the variance of all axes. */
  varianceShare: number;
  /** Proportional to the inverse variance of `time`. */
  weight: number;
}

export interface ExpectedExtremum {
  index: number;
  time: number;
  periodSeconds: number;
  axis: Vector;
}

/** Limits the weight of very clean cycles, whose error is no longer set by their residuals. */
const MIN_NOISE_RATIO = 0.002;

/** Fits the period around the expected time, or the nearest period that the samples cover. */
export function measureExtremum(samples: Samples, expected: ExpectedExtremum): Extremum | null {
  const { index, periodSeconds, axis } = expected;
  const centerTime = getNearestCycleCenter(samples, expected);
  const fit = fitCycle(samples, centerTime, periodSeconds, axis);
  if (!fit) return null;

  const phase = Math.atan2(computeDotProduct(fit.sine, axis), computeDotProduct(fit.cosine, axis));
  const inPhase = combineVectors(fit.cosine, Math.cos(phase), fit.sine, Math.sin(phase));
  const variance = computeDotProduct(inPhase, inPhase) / 2;
  if (!(variance > 0)) return null;
  const anyTime = centerTime + (phase / (2 * Math.PI) + index / 2) * periodSeconds;
  return {
    index,
    time: anyTime - Math.round((anyTime - expected.time) / periodSeconds) * periodSeconds,
    amplitude: Math.sqrt(2 * variance),
    direction: normalizeVector(inPhase),
    varianceShare: variance / fit.totalVariance,
    weight: 1 / (fit.residualVariance / variance + MIN_NOISE_RATIO),
  };
}

function getNearestCycleCenter({ times }: Samples, expected: ExpectedExtremum): number {
  const halfPeriod = expected.periodSeconds / 2;
  const latestCenter = times[times.length - 1] - halfPeriod;
  return Math.max(times[0] + halfPeriod, Math.min(latestCenter, expected.time));
}
