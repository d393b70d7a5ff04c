import { findMaxIndex, interpolatePeak } from '../signal/peaks';
import { transformReal } from '../signal/transform';
import { findPrincipalAxis, type Samples, type Vector } from './axes';
import { resampleAxes } from './resampleAxes';

/** A first estimate of an oscillation, good to a few percent. */
export interface Detection {
  periodSeconds: number;
  axis: Vector;
  /** The center of the part of the samples that repeats. */
  centerTime: number;
  /** Fisher's z (atanh) of the correlation between the signal and its repetition. */
  strength: number;
}

const CELL_COUNT = 512;
const TRANSFORM_SIZE = 2 * CELL_COUNT;
/** A little over half, so that the peak of exactly two periods has both flanks. */
const MAX_LAG = Math.floor(0.56 * CELL_COUNT);
const MIN_SAMPLE_COUNT = 24;
const MIN_SAMPLES_PER_PERIOD = 3;
const MIN_CORRELATION = 0.4;
/** In standard deviations of the correlation of white noise. */
const MIN_SIGNIFICANCE = 5;
/** The first peak counts if it reaches this fraction of the highest one. */
const MIN_RELATIVE_PEAK = 0.9;
/** A fundamental with less than this fraction of a harmonic's power is only a common multiple. */
const MIN_FUNDAMENTAL_POWER = 0.05;

/** Finds the first significant peak of the normalized autocorrelation along a principal axis. */
export class PeriodDetector {
  private readonly axisCells = [0, 1, 2].map(() => new Float64Array(CELL_COUNT));
  /** The projection on the axis. */
  private readonly signal = new Float64Array(CELL_COUNT);
  private readonly power = new Float64Array(TRANSFORM_SIZE);
  private readonly correlation = new Float64Array(MAX_LAG + 1);

  /** Returns the fundamental, then its strongest harmonic if that is another frequency. */
  detect(samples: Samples, axisRank: number): Detection[] {
    const { times } = samples;
    if (times.length < MIN_SAMPLE_COUNT) return [];
    resampleAxes(samples, this.axisCells);
    const axis = findPrincipalAxis(this.axisCells, axisRank);
    this.computeCorrelation(this.projectOnAxis(axis));

    const peakLag = findFirstSignificantPeak(this.correlation);
    if (peakLag === undefined) return [];
    const strength = Math.atanh(Math.min(this.correlation[peakLag], 1 - 1e-9));
    const pairCount = Math.min(times.length, CELL_COUNT) * (1 - peakLag / CELL_COUNT);
    if (strength * Math.sqrt(pairCount) < MIN_SIGNIFICANCE) return [];

    const [left, center, right] = this.correlation.subarray(peakLag - 1, peakLag + 2);
    const repeatLag = peakLag + interpolatePeak(left, center, right).offset;
    const minPeriodCells = MIN_SAMPLES_PER_PERIOD * Math.max(1, CELL_COUNT / times.length);
    const cellSeconds = (times[times.length - 1] - times[0]) / CELL_COUNT;
    const centerTime = times[0] + this.findRepetitionCenter(peakLag) * cellSeconds;
    return this.findHarmonicNumbers(repeatLag)
      .map((harmonicNumber) => repeatLag / harmonicNumber)
      .filter((periodCells) => periodCells >= minPeriodCells)
      .map((cells) => ({ periodSeconds: cells * cellSeconds, axis, centerTime, strength }));
  }

  /** Fills `signal` and returns its sum of squares. */
  private projectOnAxis([a, b, c]: Vector): number {
    const { signal } = this;
    const [x, y, z] = this.axisCells;
    let energy = 0;
    for (let i = 0; i < CELL_COUNT; i++) {
      const value = a * x[i] + b * y[i] + c * z[i];
      signal[i] = value;
      energy += value * value;
    }
    return energy;
  }

  /** Normalizes each lag by the energies of both overlapping parts, so that damping cancels. */
  private computeCorrelation(energy: number): void {
    const { signal, power, correlation } = this;
    const spectrum = transformReal(signal, TRANSFORM_SIZE);
    for (let bin = 0; bin <= CELL_COUNT; bin++) {
      const real = spectrum[2 * bin];
      const imaginary = spectrum[2 * bin + 1];
      power[bin] = power[(TRANSFORM_SIZE - bin) % TRANSFORM_SIZE] =
        real * real + imaginary * imaginary;
    }
    // `power` is real and even, so its forward transform equals its inverse.
    const sums = transformReal(power, TRANSFORM_SIZE);

    const minEnergy = 1e-6 * energy;
    let headEnergy = energy + minEnergy;
    let tailEnergy = energy + minEnergy;
    for (let lag = 0; lag <= MAX_LAG; lag++) {
      correlation[lag] = sums[2 * lag] / (TRANSFORM_SIZE * Math.sqrt(headEnergy * tailEnergy));
      const last = signal[CELL_COUNT - 1 - lag];
      headEnergy -= last * last;
      tailEnergy -= signal[lag] * signal[lag];
    }
  }

  /** Returns how many periods of each oscillation `repeatLag` spans: usually just 1. */
  private findHarmonicNumbers(repeatLag: number): number[] {
    const { power } = this;
    const fundamentalBin = Math.round(TRANSFORM_SIZE / repeatLag);
    const strongestBin = findMaxIndex(power, fundamentalBin, CELL_COUNT);
    const strongest = Math.round((strongestBin * repeatLag) / TRANSFORM_SIZE);
    const hasFundamental = power[fundamentalBin] >= MIN_FUNDAMENTAL_POWER * power[strongestBin];
    return hasFundamental && strongest > 1 ? [1, strongest] : [strongest];
  }

  private findRepetitionCenter(lag: number): number {
    const { signal } = this;
    let sum = 0;
    let moment = 0;
    for (let i = lag; i < CELL_COUNT; i++) {
      const product = signal[i] * signal[i - lag];
      if (product <= 0) continue;
      sum += product;
      moment += product * i;
    }
    return moment / sum - lag / 2;
  }
}

function findFirstSignificantPeak(correlation: Float64Array): number | undefined {
  // The highest lag of each positive lobe. The first lobe is the one around lag 0.
  const peakLags = [0];
  for (let lag = 1; lag <= MAX_LAG; lag++) {
    const lastIndex = peakLags.length - 1;
    if (correlation[lag] > 0 && correlation[lag - 1] <= 0) peakLags.push(lag);
    else if (correlation[lag] > correlation[peakLags[lastIndex]]) peakLags[lastIndex] = lag;
  }
  const candidates = peakLags.slice(1).filter((lag) => lag < MAX_LAG);
  const highest = Math.max(...candidates.map((lag) => correlation[lag]));
  const minCorrelation = Math.max(MIN_CORRELATION, MIN_RELATIVE_PEAK * highest);
  return candidates.find((lag) => correlation[lag] >= minCorrelation);
}
