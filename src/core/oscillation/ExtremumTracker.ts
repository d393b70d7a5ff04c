import { combineVectors, normalizeVector, type Samples, type Vector } from './axes';
import { type ExpectedExtremum, type Extremum, measureExtremum } from './measureExtremum';

/** Gains of the alpha-beta filters that predict the next time and log amplitude. */
const VALUE_GAIN = 0.6;
const SLOPE_GAIN = 0.15;
/** How quickly the axis follows a phone that turns while it oscillates. */
const AXIS_GAIN = 0.5;
const SCATTER_GAIN = 0.2;
/** A prediction error combines phase in radians and log amplitude. These limit its tolerance. */
const MIN_TOLERANCE = 0.08;
const MAX_TOLERANCE = 0.7;
const TOLERANCE_PER_SCATTER = 4;
const MIN_VARIANCE_SHARE = 0.05;
/** A rejected extremum adds 1 to the penalty, and an accepted one subtracts 0.5. */
const MAX_PENALTY = 4;
/** After a rejection, this many extrema in a row must match before any of them counts. */
const CONFIRMATION_COUNT = 3;
/** Bounds the work per call for audio frequencies. */
const MAX_STEP_COUNT = 200;
const MAX_SCATTER = MAX_TOLERANCE / TOLERANCE_PER_SCATTER;
const CALIBRATION_STEP_COUNT = 6;
const SCATTER_PER_MEDIAN_ERROR = 1.5;

/** Follows an oscillation in half periods for as long as its phase and amplitude stay predictable. */
export class ExtremumTracker {
  periodSeconds: number;
  axis: Vector;
  /** Whether an extremum was rejected, and the oscillation has not been confirmed since. */
  isDisturbed = false;
  private index: number;
  private time: number;
  private logAmplitude: number;
  private logAmplitudeStep = 0;
  private meanSquareError: number;
  private penalty = 0;
  private unconfirmed: Extremum[] = [];

  /**
   * Returns the usual prediction error around `start`. A tracker that begins with it rejects a
   * nearby disturbance, which it would otherwise take for the usual scatter.
   */
  static calibrateScatter(samples: Samples, start: Extremum, periodSeconds: number): number {
    const errors: number[] = [];
    for (const direction of [1, -1] as const) {
      const tracker = new ExtremumTracker(start, periodSeconds, direction, MAX_SCATTER);
      for (let count = 0; count < CALIBRATION_STEP_COUNT && tracker.canStep(samples, 0); count++) {
        const extremum = measureExtremum(samples, tracker.predict());
        if (!extremum) continue;
        errors.push(tracker.getError(extremum));
        tracker.correct(extremum);
      }
    }
    const medianError = errors.sort((a, b) => a - b)[errors.length >> 1] ?? Infinity;
    return Math.min(MAX_SCATTER, SCATTER_PER_MEDIAN_ERROR * medianError);
  }

  /** `direction` is 1 to go forward in time from `start`, and −1 to go backward. */
  constructor(
    start: Extremum,
    periodSeconds: number,
    private readonly direction: 1 | -1,
    scatter: number,
  ) {
    this.meanSquareError = scatter ** 2;
    this.periodSeconds = periodSeconds;
    this.index = start.index;
    this.time = start.time;
    this.axis = start.direction;
    this.logAmplitude = Math.log(start.amplitude);
  }

  get isLost(): boolean {
    return this.penalty > MAX_PENALTY;
  }

  /**
   * Returns the further extrema that `samples` hold. The period around an extremum may extend
   * `overhangSeconds` beyond the samples.
   */
  advance(samples: Samples, overhangSeconds = 0): Extremum[] {
    const extrema: Extremum[] = [];
    for (let count = 0; count < MAX_STEP_COUNT && this.canStep(samples, overhangSeconds); count++) {
      const extremum = measureExtremum(samples, this.predict());
      if (extremum && this.correct(extremum)) {
        this.penalty = Math.max(0, this.penalty - 0.5);
        this.unconfirmed.push(extremum);
        if (this.unconfirmed.length >= CONFIRMATION_COUNT) this.isDisturbed = false;
        if (!this.isDisturbed) extrema.push(...this.unconfirmed.splice(0));
      } else {
        this.penalty += 1;
        this.unconfirmed = [];
        this.isDisturbed = true;
      }
    }
    return extrema;
  }

  private canStep({ times }: Samples, overhangSeconds: number): boolean {
    const edgeTime = times[this.direction > 0 ? times.length - 1 : 0];
    const remainingSeconds = this.direction * (edgeTime - this.time) + overhangSeconds;
    return !this.isLost && remainingSeconds >= this.periodSeconds;
  }

  private getError({ time, amplitude }: Extremum): number {
    const phaseError = (2 * Math.PI * (time - this.time)) / this.periodSeconds;
    return Math.hypot(phaseError, Math.log(amplitude) - this.logAmplitude);
  }

  private predict(): ExpectedExtremum {
    this.index += this.direction;
    this.time += (this.direction * this.periodSeconds) / 2;
    this.logAmplitude += this.logAmplitudeStep;
    const { index, time, periodSeconds, axis } = this;
    return { index, time, periodSeconds, axis };
  }

  /** Updates the state if `extremum` matches the prediction, and returns whether it does. */
  private correct(extremum: Extremum): boolean {
    const error = this.getError(extremum);
    const scatterTolerance = TOLERANCE_PER_SCATTER * Math.sqrt(this.meanSquareError);
    const tolerance = Math.min(MAX_TOLERANCE, Math.max(MIN_TOLERANCE, scatterTolerance));
    if (!(error <= tolerance && extremum.varianceShare >= MIN_VARIANCE_SHARE)) return false;

    const timeError = extremum.time - this.time;
    const amplitudeError = Math.log(extremum.amplitude) - this.logAmplitude;
    this.time += VALUE_GAIN * timeError;
    this.periodSeconds += 2 * this.direction * SLOPE_GAIN * timeError;
    this.logAmplitude += VALUE_GAIN * amplitudeError;
    this.logAmplitudeStep += SLOPE_GAIN * amplitudeError;
    this.meanSquareError += SCATTER_GAIN * (error * error - this.meanSquareError);
    this.axis = normalizeVector(
      combineVectors(this.axis, 1 - AXIS_GAIN, extremum.direction, AXIS_GAIN),
    );
    return true;
  }
}
