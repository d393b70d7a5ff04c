import { type DataBuffer, isTimedBuffer, type TimedBuffer } from '../buffers/DataBuffer';
import type { StreamBuffer } from '../buffers/StreamBuffer';
import { findFirstAbove } from '../common/binarySearch';
import type { SampleBlock } from '../operations/types';

/** A buffer or a constant. */
export type Operand = DataBuffer | number;

/** Reads a step's operands as blocks on the clock operand's timestamps. */
export class BlockReader {
  /** Absolute index of the clock operand's next unread sample. */
  private cursor = 0;
  /** For each operand on another clock, the index of the value that it holds, or -1. */
  private readonly heldIndices: number[];

  constructor(
    private readonly operands: readonly Operand[],
    private readonly clock: TimedBuffer,
  ) {
    this.heldIndices = operands.map(() => -1);
  }

  /** Returns the time of the next unread sample, or Infinity if there is none. */
  getNextTime(): number {
    return this.cursor < this.clock.endIndex ? this.clock.times.get(this.cursor) : Infinity;
  }

  /** Returns the oldest index of `buffer` that may still be read, or Infinity. */
  getRequiredIndex(buffer: TimedBuffer): number {
    const operandIndex = this.operands.indexOf(buffer);
    if (operandIndex < 0) return Infinity;
    return buffer.times === this.clock.times ? this.cursor : this.heldIndices[operandIndex];
  }

  /** Reads the next samples up to `endTime`. All operands must be complete until then. */
  readBlock(endTime: number): SampleBlock {
    const startIndex = this.cursor;
    const unreadTimes = this.clock.times.getRange(startIndex, this.clock.endIndex);
    let count = this.clock.kind === 'array' ? 1 : findFirstAbove(unreadTimes, endTime);

    const frames = this.operands.map((operand, operandIndex) => {
      if (typeof operand === 'number' || operand.kind !== 'array') return undefined;
      const index = this.advanceHeldIndex(operand, operandIndex, unreadTimes[0]);
      if (index + 1 < operand.endIndex) {
        // A block has one frame per operand, so it ends before the next frame's time.
        const nextFrameTime = operand.times.get(index + 1);
        while (count > 1 && unreadTimes[count - 1] >= nextFrameTime) count -= 1;
      }
      return operand.getFrame(index);
    });

    const times = unreadTimes.subarray(0, count);
    const columns = this.operands.map((operand, operandIndex) => {
      if (typeof operand === 'number') return new Float64Array(count).fill(operand);
      if (operand.kind !== 'stream') {
        return new Float64Array(count).fill(isTimedBuffer(operand) ? NaN : operand.getLastValue());
      }
      return operand.times === this.clock.times
        ? operand.values.getRange(startIndex, startIndex + count)
        : this.readHeldColumn(operand, operandIndex, times);
    });
    this.cursor += count;
    return { times, columns, frames };
  }

  /** Stops requiring the values of other clocks that were superseded by `time`. */
  skipHeldValues(time: number): void {
    this.operands.forEach((operand, operandIndex) => {
      if (typeof operand === 'number' || !isTimedBuffer(operand)) return;
      if (operand.times !== this.clock.times) this.advanceHeldIndex(operand, operandIndex, time);
    });
  }

  private readHeldColumn(
    buffer: StreamBuffer,
    operandIndex: number,
    times: Float64Array,
  ): Float64Array {
    const column = new Float64Array(times.length);
    let startIndex = 0;
    while (startIndex < times.length) {
      const heldIndex = this.advanceHeldIndex(buffer, operandIndex, times[startIndex]);
      const value = heldIndex < 0 ? NaN : buffer.values.get(heldIndex);
      const nextTime = heldIndex + 1 < buffer.endIndex ? buffer.times.get(heldIndex + 1) : Infinity;
      while (times[startIndex] < nextTime) column[startIndex++] = value;
    }
    return column;
  }

  /** Returns the index of the latest sample of `buffer` at or before `time`, or -1. */
  private advanceHeldIndex(buffer: TimedBuffer, operandIndex: number, time: number): number {
    let index = this.heldIndices[operandIndex];
    while (index + 1 < buffer.endIndex && buffer.times.get(index + 1) <= time) index += 1;
    this.heldIndices[operandIndex] = index;
    return index;
  }
}
