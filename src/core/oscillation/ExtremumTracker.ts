import { clamp } from '../common/numbers';
import { combineVectors, normalizeVector, type Samples, type Vector } from './axes';
import { type ExpectedExtremum, type Extremum, measureExtremum } from './measureExtremum';

/** What a tracker expects at its start. */
export interface Dynamics {
  periodSeconds: number;
  /** Change of the log amplitude per half period, forward in time. */
  logAmplitudeStep: number;
  /** Root mean square prediction error, which combines phase in radians and log amplitude. */
  scatter: number;
}

/** Gains of the alpha-beta filters that predict the next time and log amplitude. */
const VALUE_GAIN = 0.6;
const SLOPE_GAIN = 0.15;
/** How quickly the axis follows a phone that turns while it oscillates. */
const AXIS_GAIN = 0.5;
const SCATTER_GAIN = 0.2;
const MIN_SCATTER = 0.02;
export const MAX_SCATTER = 0.175;
const TOLERANCE_PER_SCATTER = 4;
const MIN_VARIANCE_SHARE = 0.05;
/** A rejected extremum adds 1 to the penalty, and an accepted one subtracts 0.5. */
const MAX_PENALTY = 4;
/** After a rejection, this many extrema in a row must match before any of them counts. */
const CONFIRMATION_COUNT = 3;
/** Bounds the work per call for audio frequencies. */
const MAX_STEP_COUNT = 200;

/** Follows an oscillation in half periods for as long as its phase and amplitude stay predictable. */
export class ExtremumTracker {
  periodSeconds: number;
  axis: Vector;
  /** Whether an extremum was rejected, and the oscillation has not been confirmed since. */
  isDisturbed = false;
  private index: number;
  private time: number;
  private logAmplitude: number;
  private logAmplitudeStep: number;
  private meanSquareError: number;
  private penalty = 0;
  private unconfirmed: Extremum[] = [];

  /** `direction` is 1 to go forward in time from `start`, and −1 to go backward. */
  constructor(
    start: Extremum,
    dynamics: Dynamics,
    private readonly direction: 1 | -1,
  ) {
    this.index = start.index;
    this.time = start.time;
    this.axis = start.direction;
    this.logAmplitude = Math.log(start.amplitude);
    this.periodSeconds = dynamics.periodSeconds;
    this.logAmplitudeStep = direction * dynamics.logAmplitudeStep;
    this.meanSquareError = dynamics.scatter ** 2;
  }

  get isLost(): boolean {
    return this.penalty > MAX_PENALTY;
  }

  /**
   * Returns the further extrema that `samples` hold. The period around an extremum may extend
   * `overhangSeconds` beyond the samples.
   */
  advance(
    samples: Samples,
    { overhangSeconds = 0, maxStepCount = MAX_STEP_COUNT } = {},
  ): Extremum[] {
    const { direction } = this;
    const edgeTime = samples.times[direction > 0 ? samples.times.length - 1 : 0];
    const extrema: Extremum[] = [];
    for (let count = 0; count < maxStepCount && !this.isLost; count++) {
      if (direction * (edgeTime - this.time) + overhangSeconds < this.periodSeconds) break;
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

  private predict(): ExpectedExtremum {
    this.index += this.direction;
    this.time += (this.direction * this.periodSeconds) / 2;
    this.logAmplitude += this.logAmplitudeStep;
    const { index, time, periodSeconds, axis } = this;
    return { index, time, periodSeconds, axis };
  }

  /** Updates the state if `extremum` matches the prediction, and returns whether it does. */
  private correct(extremum: Extremum): boolean {
    const timeError = extremum.time - this.time;
    const amplitudeError = Math.log(extremum.amplitude) - this.logAmplitude;
    const error = Math.hypot((2 * Math.PI * timeError) / this.periodSeconds, amplitudeError);
    const scatter = clamp(Math.sqrt(this.meanSquareError), MIN_SCATTER, MAX_SCATTER);
    const isExpected = error <= TOLERANCE_PER_SCATTER * scatter;
    if (!(isExpected && extremum.varianceShare >= MIN_VARIANCE_SHARE)) return false;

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
