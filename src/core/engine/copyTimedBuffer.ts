import type { DataBuffer, TimedBuffer } from '../buffers/DataBuffer';
import type { Series } from '../buffers/Series';

/** Replaces the values and times of `target` with those of `source`, under the same indices. */
export function copyTimedBuffer(source: DataBuffer, target: TimedBuffer): void {
  if (source.kind === 'stream' && target.kind === 'stream') {
    copySeries(source.values, target.values);
  } else if (source.kind === 'array' && target.kind === 'array') {
    target.reset(source.startIndex);
    for (let index = source.startIndex; index < source.endIndex; index++) {
      const frame = source.getFrame(index);
      if (frame) target.push(frame);
    }
  } else {
    const { id } = source.definition;
    throw new Error(
      `source.kind must be ${target.kind}, received ${source.kind} (buffer id "${id}")`,
    );
  }
  copySeries(source.times, target.times);
}

function copySeries(source: Series, target: Series): void {
  target.reset(source.startIndex);
  target.append(source.getRange(source.startIndex, source.endIndex));
}
