import { getStandardErrors, LeastSquares } from '../fitting/LeastSquares';
import type { Extremum } from './measureExtremum';

export interface PeriodEstimate {
  periodSeconds: number;
  uncertaintySeconds: number;
  /**
   * Root mean square over the cycles, each with the weight that it has in `periodSeconds`. A
   * correction in amplitude² therefore stays right while the oscillation decays.
   */
  amplitude: number;
  /** The amplitude falls as exp(−`dampingRate`·t). */
  dampingRate: number;
  cycleCount: number;
  /** Duration weighted by √amplitude, so that a faint hum cannot outlast the oscillation. */
  weightedDuration: number;
}

const MIN_EXTREMUM_COUNT = 3;
/** Neighbouring extrema share half of their samples. */
const OVERLAP_FACTOR = 2;
/** Tolerance of a phone's crystal oscillator. */
const CLOCK_UNCERTAINTY = 3e-5;

/** Regresses the times of extrema on their index, in constant memory. */
export class PhaseRegression {
  private readonly timeFit = new LeastSquares(2);
  /** Fits the running sum of amplitude² in the same way; its slope is the mean amplitude². */
  private readonly energyFit = new LeastSquares(2);
  private readonly logAmplitudeFit = new LeastSquares(2);
  private energy = 0;
  private rootAmplitudeSum = 0;
  /** Fits a constant to the intervals between extrema, for the Durbin-Watson statistic. */
  private readonly intervalFit = new LeastSquares(1);
  private previous: Extremum | undefined;

  /** Extrema must come in the order of their indices. */
  add(extremum: Extremum): void {
    const { index, time, amplitude, weight } = extremum;
    const { previous } = this;
    if (previous) {
      const indexStep = index - previous.index;
      this.energy += indexStep * amplitude * previous.amplitude;
      this.intervalFit.addRow([indexStep], time - previous.time, Math.min(weight, previous.weight));
    }
    this.timeFit.addRow([index, 1], time, weight);
    this.energyFit.addRow([index, 1], this.energy, weight);
    this.logAmplitudeFit.addRow([index, 1], Math.log(amplitude), weight);
    this.rootAmplitudeSum += Math.sqrt(amplitude);
    this.previous = extremum;
  }

  estimate(): PeriodEstimate | null {
    const count = this.timeFit.rowCount;
    const timeLine = this.timeFit.solve();
    const energyLine = this.energyFit.solve();
    const logAmplitudeLine = this.logAmplitudeFit.solve();
    if (count < MIN_EXTREMUM_COUNT || !timeLine || !energyLine || !logAmplitudeLine) return null;

    const periodSeconds = 2 * timeLine.coefficients[0];
    const scatter = 2 * getStandardErrors(timeLine)[0] * Math.sqrt(this.getVarianceFactor());
    return {
      periodSeconds,
      uncertaintySeconds: Math.hypot(scatter, CLOCK_UNCERTAINTY * periodSeconds),
      amplitude: Math.sqrt(energyLine.coefficients[0]),
      dampingRate: (-2 * logAmplitudeLine.coefficients[0]) / periodSeconds,
      cycleCount: Math.floor((count + 1) / 2),
      weightedDuration: (this.rootAmplitudeSum * periodSeconds) / 2,
    };
  }

  /** Returns by how much correlated residuals (overlap, beats, drift) inflate the slope's variance. */
  private getVarianceFactor(): number {
    const count = this.timeFit.rowCount;
    const durbinWatson = this.intervalFit.residualSumOfSquares / this.timeFit.residualSumOfSquares;
    const serialFactor = Math.min(count, 4 / durbinWatson - 1) || 0;
    // The line absorbs more than two degrees of freedom of correlated residuals.
    const smallSampleFactor = count / (count - 2.5);
    return Math.max(OVERLAP_FACTOR, serialFactor) * smallSampleFactor;
  }
}
