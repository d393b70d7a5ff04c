import type { BufferDefinition } from '../experiment/schema';
import type { Series } from './Series';

/** One value of an array buffer, such as a spectrum. Immutable once written. */
export interface Frame {
  x: Float64Array;
  y: Float64Array;
}

export const EMPTY_FRAME: Frame = { x: new Float64Array(0), y: new Float64Array(0) };

/**
 * A buffer of kind "array": each frame replaces the previous one. Older frames are held only
 * until every step has read them, or as the history of a spectrogram.
 */
export class FrameBuffer {
  readonly kind = 'array';
  /** Increases with each reset, which invalidates all indices. */
  generation = 0;
  version = 0;
  private frames: Frame[] = [];
  /** Absolute index of `frames[0]`. */
  private frameOffset = 0;

  constructor(
    readonly definition: BufferDefinition,
    readonly clockId: string,
    /** `times.get(i)` is the time of `getFrame(i)`. */
    readonly times: Series,
    readonly historyLength: number,
  ) {}

  /** Absolute index of the oldest frame within `historyLength`. */
  get startIndex(): number {
    return Math.max(this.frameOffset, this.endIndex - this.historyLength);
  }

  get endIndex(): number {
    return this.frameOffset + this.frames.length;
  }

  /** Number of values in the latest frame. */
  get length(): number {
    return this.getValues().length;
  }

  getFrame(index: number): Frame | undefined {
    return this.frames[index - this.frameOffset];
  }

  getLastFrame(): Frame | undefined {
    return this.getFrame(this.endIndex - 1);
  }

  getValues(): Float64Array {
    return (this.getLastFrame() ?? EMPTY_FRAME).y;
  }

  getLastValue(): number {
    return this.getValues()[this.length - 1] ?? NaN;
  }

  push(frame: Frame): void {
    this.frames.push(frame);
    this.version += 1;
  }

  /** Drops the frames before `index`. */
  release(index: number): void {
    this.frameOffset += this.frames.splice(0, index - this.frameOffset).length;
  }

  reset(startIndex = 0): void {
    this.frames = [];
    this.frameOffset = startIndex;
    this.generation += 1;
    this.version += 1;
  }
}
