import FFT from 'fft.js';

const MIN_TRANSFORM_SIZE = 4;

/** By size. Building a twiddle table costs more than a transform. */
const transforms = new Map<number, FFT>();

function getTransform(size: number): FFT {
  const transform = transforms.get(size) ?? new FFT(size);
  transforms.set(size, transform);
  return transform;
}

/** Returns the smallest power of two that holds `sampleCount` samples. */
export function getTransformSize(sampleCount: number): number {
  let size = MIN_TRANSFORM_SIZE;
  while (size < sampleCount) size *= 2;
  return size;
}

/**
 * Returns the DFT of `values`, zero-padded to `size`, as interleaved real and imaginary parts.
 * Only the bins 0 to `size / 2` are defined.
 */
export function transformReal(values: Float64Array, size: number): Float64Array {
  const padded = new Float64Array(size);
  padded.set(values);
  const spectrum = new Float64Array(2 * size);
  getTransform(size).realTransform(spectrum, padded);
  return spectrum;
}

/** Returns the DFT of interleaved complex `values`. */
export function transformComplex(values: Float64Array): Float64Array {
  const spectrum = new Float64Array(values.length);
  getTransform(values.length / 2).transform(spectrum, values);
  return spectrum;
}
