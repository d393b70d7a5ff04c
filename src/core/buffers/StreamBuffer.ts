import type { BufferDefinition } from '../experiment/schema';
import type { Series } from './Series';

/** Append-only values, each with a time. `values.get(i)` was recorded at `times.get(i)`. */
export class StreamBuffer {
  readonly kind = 'stream';

  constructor(
    readonly definition: BufferDefinition,
    readonly clockId: string,
    /** Shared by all buffers of the clock, and possibly longer than `values`. */
    readonly times: Series,
    /** The same object as `times` if this is an input's time channel. */
    readonly values: Series,
  ) {}

  /** Absolute index of the oldest value within `maxLength`. */
  get startIndex(): number {
    const { maxLength } = this.definition;
    return Math.max(this.values.startIndex, maxLength > 0 ? this.endIndex - maxLength : 0);
  }

  get isTimeChannel(): boolean {
    return this.values === this.times;
  }

  get endIndex(): number {
    return this.values.endIndex;
  }

  get length(): number {
    return this.endIndex - this.startIndex;
  }

  get version(): number {
    return this.values.version;
  }

  getValues(): Float64Array {
    return this.values.getRange(this.startIndex, this.endIndex);
  }

  getTimes(): Float64Array {
    return this.times.getRange(this.startIndex, this.endIndex);
  }

  getLastValue(): number {
    return this.length > 0 ? this.values.get(this.endIndex - 1) : NaN;
  }
}
