import { getTransformSize, transformComplex, transformReal } from './transform';

/** Returns c[k] = Σ a[i]·a[i+k] for the lags 0 to `lagCount - 1`. */
export function autocorrelate(values: Float64Array, lagCount: number): Float64Array {
  const size = getTransformSize(values.length + lagCount - 1);
  const spectrum = transformReal(values, size);
  const power = new Float64Array(size);
  const mask = size - 1;
  for (let bin = 0, halfSize = size / 2; bin <= halfSize; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    power[bin] = power[(size - bin) & mask] = (real * real + imaginary * imaginary) / size;
  }
  // The power spectrum is real and even, so its forward transform equals its inverse.
  const transformed = transformReal(power, size);
  const correlation = new Float64Array(lagCount);
  for (let lag = 0; lag < lagCount; lag++) correlation[lag] = transformed[2 * lag];
  return correlation;
}

/**
 * Returns the circular correlation c[k] = Σ a[i]·b[(i+k) mod size], or its envelope, from the
 * results of `transformReal` for a and b.
 */
export function correlateSpectra(
  a: Float64Array,
  b: Float64Array,
  isEnvelope: boolean,
): Float64Array {
  const size = a.length / 2;
  const halfSize = size / 2;
  // The positive half of A·conj(B), doubled, transforms to the conjugate analytic signal of c.
  const product = new Float64Array(2 * size);
  for (let bin = 0; bin <= halfSize; bin++) {
    const i = 2 * bin;
    const scale = (bin === 0 || bin === halfSize ? 1 : 2) / size;
    product[i] = scale * (a[i] * b[i] + a[i + 1] * b[i + 1]);
    product[i + 1] = scale * (a[i + 1] * b[i] - a[i] * b[i + 1]);
  }
  const analytic = transformComplex(product);
  const { sqrt } = Math;
  const correlation = new Float64Array(size);
  for (let lag = 0; lag < size; lag++) {
    const real = analytic[2 * lag];
    const imaginary = analytic[2 * lag + 1];
    correlation[lag] = isEnvelope ? sqrt(real * real + imaginary * imaginary) : real;
  }
  return correlation;
}

/** Adds up the consecutive stretches of `periodLength` values. */
export function sumPeriods(values: Float64Array, periodLength: number): Float64Array {
  const sums = new Float64Array(periodLength);
  sums.set(values.subarray(0, periodLength));
  for (let start = periodLength; start < values.length; start += periodLength) {
    const period = values.subarray(start, start + periodLength);
    for (let i = 0, count = period.length; i < count; i++) sums[i] += period[i];
  }
  return sums;
}

/** Returns `count` values of the periodic sequence `values`, from `startIndex` (any integer) on. */
export function sliceCircular(
  values: Float64Array,
  startIndex: number,
  count: number,
): Float64Array {
  const firstIndex = ((startIndex % values.length) + values.length) % values.length;
  const head = values.subarray(firstIndex, firstIndex + count);
  const result = new Float64Array(count);
  result.set(head);
  result.set(values.subarray(0, count - head.length), head.length);
  return result;
}

export function scaleInPlace(values: Float64Array, factor: number): void {
  for (let i = 0, count = values.length; i < count; i++) values[i] *= factor;
}
