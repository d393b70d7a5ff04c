import { computeDotProduct, type Samples } from './axes';
import { estimateDynamics } from './estimateDynamics';
import { ExtremumTracker } from './ExtremumTracker';
import { type Extremum, measureExtremum } from './measureExtremum';
import type { Detection } from './PeriodDetector';
import { type PeriodEstimate, PhaseRegression } from './PhaseRegression';

/**
 * Filtered noise can repeat by chance, so a short segment must repeat more exactly than a long one:
 * the detection's strength times the root of the number of repetitions must reach this.
 */
const MIN_EVIDENCE = 2.2;
const SAME_PERIOD_TOLERANCE = 0.1;
const HARMONIC_TOLERANCE = 0.01;
const MIN_SAME_AXIS_COSINE = 0.8;

/** Consecutive cycles of one undisturbed oscillation. */
export class StableSegment {
  /** `null` while the segment is too short. */
  estimate: PeriodEstimate | null = null;
  /** Time of the latest extremum. */
  endTime = NaN;
  private estimateWithoutLast: PeriodEstimate | null = null;
  private readonly regression = new PhaseRegression();
  private readonly startTime: number;

  /** Follows a detected oscillation in both directions. Returns `null` if it may be noise. */
  static create(samples: Samples, detection: Detection): StableSegment | null {
    const { periodSeconds, strength } = detection;
    const start = findNearestExtremum(samples, detection);
    if (!start) return null;
    // Two periods hold three extrema only if the outer ones are fitted off center.
    const { times } = samples;
    const isShort = times[times.length - 1] - times[0] < 3 * periodSeconds;
    const overhangSeconds = isShort ? 0.3 * periodSeconds : 0;

    const dynamics = estimateDynamics(samples, start, periodSeconds);
    const backwardTracker = new ExtremumTracker(start, dynamics, -1);
    const earlier = backwardTracker.advance(samples, { overhangSeconds }).reverse();
    // The extremum next to a disturbance shares samples with it.
    const extrema = [...earlier, start].slice(backwardTracker.isDisturbed ? 1 : 0);
    const tracker = new ExtremumTracker(start, dynamics, 1);
    extrema.push(...tracker.advance(samples, { overhangSeconds }));

    const repetitionCount = (extrema.length - 1) / 2;
    if (!(strength * Math.sqrt(repetitionCount) >= MIN_EVIDENCE)) return null;
    const segment = new StableSegment(tracker, extrema, isShort ? detection : null);
    return segment.estimate && segment;
  }

  private constructor(
    private readonly tracker: ExtremumTracker,
    extrema: Extremum[],
    /** Set while the outer extrema are fitted off center, which biases them under damping. */
    private readonly provisionalDetection: Detection | null,
  ) {
    this.startTime = extrema[0].time;
    this.addExtrema(extrema);
  }

  get hasEnded(): boolean {
    return this.tracker.isLost;
  }

  /** Adds the new cycles of `samples`. Returns this segment, or the one that replaces it. */
  extend(samples: Samples): StableSegment {
    const { provisionalDetection } = this;
    const isReplaceable =
      provisionalDetection && provisionalDetection.centerTime > samples.times[0];
    const replacement = isReplaceable && StableSegment.create(samples, provisionalDetection);
    if (replacement) return replacement;
    this.addExtrema(this.tracker.advance(samples));
    return this;
  }

  /** Whether `detection` describes a part of this segment. */
  contains({ periodSeconds, centerTime }: Detection): boolean {
    const isSamePeriod =
      Math.abs(this.tracker.periodSeconds / periodSeconds - 1) < SAME_PERIOD_TOLERANCE;
    const endTime = this.hasEnded ? this.endTime : Infinity;
    return isSamePeriod && centerTime >= this.startTime && centerTime <= endTime;
  }

  /** Whether this is an exact overtone of `other`, on the same axis and at the same time. */
  isHarmonicOf(other: StableSegment): boolean {
    if (!this.estimate || !other.estimate) return false;
    const ratio = other.estimate.periodSeconds / this.estimate.periodSeconds;
    const overlapSeconds =
      Math.min(this.endTime, other.endTime) - Math.max(this.startTime, other.startTime);
    return (
      ratio > 1.5 &&
      Math.abs(ratio / Math.round(ratio) - 1) < HARMONIC_TOLERANCE &&
      Math.abs(computeDotProduct(this.tracker.axis, other.tracker.axis)) > MIN_SAME_AXIS_COSINE &&
      overlapSeconds > (this.endTime - this.startTime) / 3
    );
  }

  private addExtrema(extrema: Extremum[]): void {
    extrema.forEach((extremum, index) => {
      const isLast = index === extrema.length - 1;
      if (isLast) this.estimateWithoutLast = this.regression.estimate();
      this.regression.add(extremum);
      if (isLast) this.estimate = this.regression.estimate();
      this.endTime = extremum.time;
    });
    if (this.tracker.isDisturbed) this.estimate = this.estimateWithoutLast;
  }
}

function findNearestExtremum(
  samples: Samples,
  { periodSeconds, axis, centerTime }: Detection,
): Extremum | null {
  const maximum = measureExtremum(samples, { index: 0, time: centerTime, periodSeconds, axis });
  if (!maximum) return null;
  const index = Math.round((2 * (centerTime - maximum.time)) / periodSeconds);
  const time = maximum.time + (index * periodSeconds) / 2;
  return measureExtremum(samples, { index, time, periodSeconds, axis });
}
