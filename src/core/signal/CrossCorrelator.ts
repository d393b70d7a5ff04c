import type { Frame } from '../buffers/FrameBuffer';
import { correlateSpectra, scaleInPlace, sliceCircular, sumPeriods } from './correlation';
import { findMaxIndex, interpolatePeak } from './peaks';
import { getTransformSize, transformReal } from './transform';
import { createAxis, resampleUniformly } from './UniformSignal';

export interface CorrelationOptions {
  /** A power of two, or 0 for a linear correlation. */
  periodSampleCount: number;
  isEnvelope: boolean;
  /** Measures lags from the highest peak, and divides by its height. */
  isRelativeToPeak: boolean;
  /** The lags to keep, or `null` for all. */
  lagRange: [min: number, max: number] | null;
}

/** The spectrum of `values` after resampling to `interval`. */
interface Reference {
  values: Float64Array;
  interval: number;
  spectrum: Float64Array;
}

/** Relative difference up to which two sample intervals count as equal. */
const INTERVAL_TOLERANCE = 1e-6;

/** Computes c[k] = Σ a[i]·b[i+k] over the lag, in the unit of the signals' x axis. */
export class CrossCorrelator {
  /** A reference such as a chirp stays the same for many windows. */
  private reference: Reference | null = null;

  constructor(private readonly options: CorrelationOptions) {}

  /** Returns `null` if a signal has fewer than two finite samples. */
  correlate(a: Frame, b: Frame): Frame | null {
    const { periodSampleCount, isEnvelope } = this.options;
    const second = resampleUniformly(b.x, b.y);
    const first = second && resampleUniformly(a.x, a.y, second.interval);
    if (!first || !second) return null;

    const lagCount = periodSampleCount || first.values.length + second.values.length - 1;
    const size = getTransformSize(lagCount);
    const isCached =
      this.reference?.values === a.y &&
      this.reference.spectrum.length === 2 * size &&
      Math.abs(this.reference.interval / first.interval - 1) < INTERVAL_TOLERANCE;
    if (!this.reference || !isCached) {
      const spectrum = transformPeriods(first.values, size);
      this.reference = { values: a.y, interval: first.interval, spectrum };
    }
    const circular = correlateSpectra(
      this.reference.spectrum,
      transformPeriods(second.values, size),
      isEnvelope,
    );

    const firstLag = periodSampleCount ? 0 : 1 - first.values.length;
    const correlation = sliceCircular(circular, firstLag, lagCount);
    if (this.options.isRelativeToPeak) return this.alignToPeak(correlation, second.interval);
    const trimmedLagCount = (getLeadingGap(b) - getLeadingGap(a)) / second.interval;
    return this.cropLags(correlation, firstLag + trimmedLagCount, second.interval);
  }

  private alignToPeak(correlation: Float64Array, interval: number): Frame {
    const peakIndex = findMaxIndex(correlation);
    const [left, center, right] = sliceCircular(correlation, peakIndex - 1, 3);
    const { offset, height } = interpolatePeak(left, center, right);
    const frame = this.options.periodSampleCount
      ? this.cropLags(sliceCircular(correlation, peakIndex, correlation.length), -offset, interval)
      : this.cropLags(correlation, -peakIndex - offset, interval);
    scaleInPlace(frame.y, 1 / height);
    return frame;
  }

  /** `firstLag` is the lag of `correlation[0]` in samples. */
  private cropLags(correlation: Float64Array, firstLag: number, interval: number): Frame {
    const [minLag, maxLag] = this.options.lagRange ?? [-Infinity, Infinity];
    const startIndex = Math.max(0, Math.ceil(minLag / interval - firstLag));
    const endIndex = Math.max(0, Math.floor(maxLag / interval - firstLag) + 1);
    const y = correlation.slice(startIndex, endIndex);
    return { x: createAxis(firstLag + startIndex, y.length, interval), y };
  }
}

function transformPeriods(values: Float64Array, size: number): Float64Array {
  return transformReal(sumPeriods(values, size), size);
}

/** Returns the extent of the NaN values at the start of a frame, which resampling removes. */
function getLeadingGap({ x, y }: Frame): number {
  return x[y.findIndex((value) => !Number.isNaN(value))] - x[0];
}
