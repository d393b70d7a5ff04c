import { findMaxIndex, getLocalBackground } from './peaks';
import { getTransformSize, transformReal } from './transform';
import { createAxis, getMean, type UniformSignal } from './UniformSignal';

export interface SpectrumOptions {
  hasHannWindow: boolean;
  minFrequency: number;
  maxFrequency: number;
}

export interface Spectrum {
  frequencies: Float64Array;
  /** A sine of amplitude A that falls on a bin gives A. */
  magnitudes: Float64Array;
  /** Interpolated between bins. The peak values are NaN for a constant signal. */
  peakFrequency: number;
  peakAmplitude: number;
  /** Height of the peak above the median of its surroundings; 0 for a drift. */
  peakProminenceDecibels: number;
}

const BACKGROUND_RADIUS_BINS = 40;
const BISECTION_STEP_COUNT = 24;
/** A peak below this fraction of the mean is the rounding error of removing that mean. */
const ROUNDING_FRACTION = 1e-12;
const MAX_PROMINENCE_DECIBELS = 200;
/** A peak at fewer cycles per window cannot be told from a drift or a step. */
const MIN_CYCLE_COUNT = 1.7;

export class SpectrumAnalyzer {
  private weights: Float64Array = new Float64Array(0);

  constructor(private readonly options: SpectrumOptions) {}

  analyze({ values, interval }: UniformSignal): Spectrum {
    const { hasHannWindow, minFrequency, maxFrequency } = this.options;
    const size = getTransformSize(values.length);
    const binWidth = 1 / (size * interval);
    const startBin = Math.ceil(minFrequency / binWidth);
    const endBin = Math.max(startBin, Math.min(size / 2, Math.floor(maxFrequency / binWidth)) + 1);

    const mean = getMean(values);
    const spectrum = transformReal(this.applyWindow(values, mean), size);
    const binCount = Math.min(size / 2 + 1, endBin + BACKGROUND_RADIUS_BINS);
    const magnitudes = getMagnitudes(spectrum, binCount, (hasHannWindow ? 4 : 2) / values.length);

    const bin = findPeakBin(magnitudes, startBin, endBin);
    const height = magnitudes[bin] > Math.abs(mean) * ROUNDING_FRACTION ? magnitudes[bin] : NaN;
    const getResponse = (offsetBins: number): number =>
      getWindowResponse((offsetBins * values.length) / size, hasHannWindow);
    const offsetBins = Number.isNaN(height) ? NaN : findPeakOffset(magnitudes, bin, getResponse);
    const background = getLocalBackground(magnitudes, bin, BACKGROUND_RADIUS_BINS);
    const isDrift = ((bin + offsetBins) * values.length) / size < MIN_CYCLE_COUNT;
    const prominence = isDrift ? 0 : 20 * Math.log10(height / background);
    const selectedMagnitudes = magnitudes.slice(startBin, endBin);
    return {
      frequencies: createAxis(startBin, selectedMagnitudes.length, binWidth),
      magnitudes: selectedMagnitudes,
      peakFrequency: (bin + offsetBins) * binWidth,
      peakAmplitude: height / getResponse(offsetBins),
      peakProminenceDecibels: Math.min(MAX_PROMINENCE_DECIBELS, prominence),
    };
  }

  private applyWindow(values: Float64Array, mean: number): Float64Array {
    const count = values.length;
    if (this.weights.length !== count) {
      this.weights = this.options.hasHannWindow
        ? createHannWindow(count)
        : new Float64Array(count).fill(1);
    }
    const { weights } = this;
    const result = new Float64Array(count);
    for (let i = 0; i < count; i++) result[i] = (values[i] - mean) * weights[i];
    return result;
  }
}

function createHannWindow(count: number): Float64Array {
  const { cos, PI } = Math;
  const weights = new Float64Array(count);
  for (let i = 0; i < count; i++) weights[i] = 0.5 - 0.5 * cos((2 * PI * i) / count);
  return weights;
}

function getMagnitudes(spectrum: Float64Array, binCount: number, scale: number): Float64Array {
  const { sqrt } = Math;
  const magnitudes = new Float64Array(binCount);
  for (let bin = 0; bin < binCount; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    magnitudes[bin] = scale * sqrt(real * real + imaginary * imaginary);
  }
  return magnitudes;
}

/** Returns the highest bin of the range, other than bin 0 and the flanks of peaks outside it. */
function findPeakBin(magnitudes: Float64Array, startBin: number, endBin: number): number {
  let start = Math.max(1, startBin);
  let end = endBin;
  while (start > 1 && magnitudes[start] < magnitudes[start - 1]) start += 1;
  while (magnitudes[end - 1] < magnitudes[end]) end -= 1;
  return findMaxIndex(magnitudes, start, end);
}

/** Magnitude response to a sine that is `offset` cycles per window away; 1 at offset 0. */
function getWindowResponse(offset: number, hasHannWindow: boolean): number {
  const sinc = (x: number): number => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
  return Math.abs(sinc(offset) + (hasHannWindow ? (sinc(offset - 1) + sinc(offset + 1)) / 2 : 0));
}

/**
 * Finds the offset δ at which the window's response has the measured asymmetry (c − a)/(a + 2b + c)
 * over the bins a, b, c. For a Hann window without padding, δ is twice that asymmetry. Solving for
 * it also covers padded windows, for which that closed form is biased.
 */
function findPeakOffset(
  magnitudes: Float64Array,
  bin: number,
  getResponse: (offsetBins: number) => number,
): number {
  const getAsymmetry = (a: number, b: number, c: number): number => (c - a) / (a + 2 * b + c);
  const left = magnitudes[bin - 1];
  // The spectrum is symmetric about the Nyquist bin.
  const measured = getAsymmetry(left, magnitudes[bin], magnitudes[bin + 1] ?? left);
  let offset = 0;
  for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
    const modeled = getAsymmetry(
      getResponse(1 + offset),
      getResponse(offset),
      getResponse(1 - offset),
    );
    offset += Math.sign(measured - modeled) * 0.6 * 2 ** -step;
  }
  return offset;
}
