import type { Frame } from '../buffers/FrameBuffer';

/** Consecutive samples of one input, in SI-based units. */
export interface SampleBatch {
  times: ArrayLike<number>;
  /** Values by channel key. An absent channel is NaN; an absent `magnitude` is computed. */
  channels: Partial<Record<string, ArrayLike<number>>>;
  /** One frame per sample, for an input whose `value` is an array. */
  frames?: readonly Frame[];
}

/** Returns the samples of `batch` at `indices`. */
export function selectSamples(batch: SampleBatch, indices: readonly number[]): SampleBatch {
  const { frames } = batch;
  const selectValues = (values: ArrayLike<number>): number[] => indices.map((i) => values[i]);
  return {
    times: selectValues(batch.times),
    channels: Object.fromEntries(
      Object.entries(batch.channels).map(([key, values]) => [key, values && selectValues(values)]),
    ),
    frames: frames && indices.map((index) => frames[index]),
  };
}
