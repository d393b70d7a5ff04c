const MIN_CAPACITY = 64;
/** Low, so that a sample takes little more than its 8 bytes. */
const GROWTH_FACTOR = 1.25;

/**
 * A growable, contiguous list of numbers. Indices are absolute: they count every value appended
 * since the last reset, so they stay valid when old values are released.
 */
export class Series {
  /** Index of the oldest value that is still held. */
  startIndex = 0;
  endIndex = 0;
  /** Increases with each reset, which invalidates all indices. */
  generation = 0;
  /** Increases with each append or reset. */
  version = 0;
  /** Public for loops that cannot afford a call per value; replaced when the series grows. */
  storage: Float64Array = new Float64Array(0);
  /** Absolute index of `storage[0]`. */
  storageOffset = 0;

  /** Wraps `values` without copying; `values[0]` gets the index `startIndex`. */
  static fromValues(values: Float64Array, startIndex = 0): Series {
    const series = new Series();
    series.reset(startIndex);
    series.storage = values;
    series.endIndex = startIndex + values.length;
    return series;
  }

  get(index: number): number {
    return this.storage[index - this.storageOffset];
  }

  /** Returns a view without copying. Its values never change, whatever happens to the series. */
  getRange(startIndex: number, endIndex: number): Float64Array {
    const { storage, storageOffset } = this;
    const start = Math.min(storage.length, Math.max(0, startIndex - storageOffset));
    const length = Math.max(0, Math.min(storage.length, endIndex - storageOffset) - start);
    // In Hermes 0.12, `subarray` takes time in proportion to the length; this constructor does not.
    return new Float64Array(
      storage.buffer,
      storage.byteOffset + start * storage.BYTES_PER_ELEMENT,
      length,
    );
  }

  push(value: number): void {
    this.reserve(1);
    this.storage[this.endIndex - this.storageOffset] = value;
    this.endIndex += 1;
    this.version += 1;
  }

  append(values: ArrayLike<number>): void {
    this.extend(values.length).set(values);
  }

  /** Appends `count` values and returns their view, which the caller must fill at once. */
  extend(count: number): Float64Array {
    this.reserve(count);
    this.endIndex += count;
    if (count > 0) this.version += 1;
    return this.getRange(this.endIndex - count, this.endIndex);
  }

  /** Allows the values before `index` to be dropped. */
  release(index: number): void {
    this.startIndex = Math.max(this.startIndex, Math.min(index, this.endIndex));
  }

  reset(startIndex = 0): void {
    this.storage = new Float64Array(0);
    this.storageOffset = this.startIndex = this.endIndex = startIndex;
    this.generation += 1;
    this.version += 1;
  }

  private reserve(count: number): void {
    if (this.endIndex + count - this.storageOffset <= this.storage.length) return;
    const heldValues = this.getRange(this.startIndex, this.endIndex);
    const capacity = Math.ceil((heldValues.length + count) * GROWTH_FACTOR) + MIN_CAPACITY;
    this.storage = new Float64Array(capacity);
    this.storage.set(heldValues);
    this.storageOffset = this.startIndex;
  }
}
