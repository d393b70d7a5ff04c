import type { TimedBuffer } from '../buffers/DataBuffer';
import type { InputStatistics } from '../buffers/RunData';
import { TIME_CHANNEL } from '../experiment/inputKinds';
import { MAX_BUFFER_LENGTH } from '../experiment/schema';
import { replaceInfinities } from './replaceInfinities';
import { type SampleBatch, selectSamples } from './SampleBatch';

/** Appends the samples of one input to its buffers, and keeps its statistics. */
export class InputWriter {
  lastTime = -Infinity;
  private sampleCount = 0;
  private droppedCount = 0;
  private intervalCount = 0;
  private intervalSumSeconds = 0;
  private isSegmentStart = true;
  private readonly capacity: number;

  constructor(
    /** By channel key. */
    readonly buffers: ReadonlyMap<string, TimedBuffer>,
    readonly isSparse: boolean,
  ) {
    const hasUnlimitedStream = [...buffers.values()].some(
      (buffer) => buffer.kind === 'stream' && buffer.definition.maxLength === 0,
    );
    this.capacity = hasUnlimitedStream ? MAX_BUFFER_LENGTH : Infinity;
  }

  getStatistics(): InputStatistics {
    const { sampleCount, droppedCount } = this;
    const deliveredRateHz = this.intervalCount / this.intervalSumSeconds;
    return { sampleCount, droppedCount, deliveredRateHz };
  }

  append(source: SampleBatch): void {
    const batch = this.selectAcceptedSamples(source);
    const count = batch.times.length;
    if (count === 0) return;

    const [firstBuffer] = this.buffers.values();
    firstBuffer?.times.append(batch.times);
    for (const [key, buffer] of this.buffers) {
      if (buffer.kind === 'array') batch.frames?.forEach((frame) => buffer.push(frame));
      else if (key !== TIME_CHANNEL) fillChannel(buffer.values.extend(count), batch, key);
    }

    const previousTime = this.isSegmentStart ? batch.times[0] : this.lastTime;
    this.lastTime = batch.times[count - 1];
    this.intervalSumSeconds += this.lastTime - previousTime;
    this.intervalCount += this.isSegmentStart ? count - 1 : count;
    this.sampleCount += count;
    this.isSegmentStart = false;
  }

  startSegment(): void {
    this.isSegmentStart = true;
  }

  reset(): void {
    for (const buffer of this.buffers.values()) {
      buffer.times.reset();
      if (buffer.kind === 'array') buffer.reset();
      else buffer.values.reset();
    }
    this.lastTime = -Infinity;
    this.sampleCount = this.droppedCount = this.intervalCount = this.intervalSumSeconds = 0;
    this.isSegmentStart = true;
  }

  /** Leaves out samples whose time does not increase, and samples beyond the capacity. */
  private selectAcceptedSamples(batch: SampleBatch): SampleBatch {
    const { times } = batch;
    const freeCount = this.capacity - this.sampleCount;
    if (times.length <= freeCount && isIncreasing(times, this.lastTime)) return batch;

    const indices: number[] = [];
    let lastTime = this.lastTime;
    for (let i = 0; i < times.length && indices.length < freeCount; i++) {
      if (times[i] > lastTime && times[i] < Infinity) {
        indices.push(i);
        lastTime = times[i];
      } else {
        this.droppedCount += 1;
      }
    }
    return selectSamples(batch, indices);
  }
}

function isIncreasing(times: ArrayLike<number>, previousTime: number): boolean {
  let lastTime = previousTime;
  for (let i = 0, count = times.length; i < count; i++) {
    const time = times[i];
    if (!(time > lastTime)) return false;
    lastTime = time;
  }
  return lastTime < Infinity;
}

function fillChannel(target: Float64Array, { channels }: SampleBatch, key: string): void {
  const values = channels[key];
  const { x, y, z } = channels;
  if (values) {
    target.set(values);
  } else if (key === 'magnitude' && x && y && z) {
    for (let i = 0; i < target.length; i++) target[i] = Math.hypot(x[i], y[i], z[i]);
  } else {
    target.fill(NaN);
  }
  replaceInfinities(target);
}
