import type { TimedBuffer } from '../buffers/DataBuffer';
import type { Series } from '../buffers/Series';
import type { TimedStep } from './TimedStep';

/** Frees the values that have left their rolling buffer and that every step has read. */
export function releaseExpiredValues(
  buffers: readonly TimedBuffer[],
  steps: readonly TimedStep[],
): void {
  const requiredTimeIndices = new Map<Series, number>();
  for (const buffer of buffers) {
    let index = buffer.startIndex;
    if (index > 0) {
      for (const step of steps) index = Math.min(index, step.getRequiredIndex(buffer));
      if (buffer.kind === 'array') buffer.release(index);
      else if (!buffer.isTimeChannel) buffer.values.release(index);
    }
    const sharedIndex = requiredTimeIndices.get(buffer.times) ?? Infinity;
    requiredTimeIndices.set(buffer.times, Math.min(index, sharedIndex));
  }
  requiredTimeIndices.forEach((index, times) => times.release(index));
}
