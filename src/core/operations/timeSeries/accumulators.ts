/** Reduces a sequence of (x, y) samples to a few numbers. A sample whose y is NaN is skipped. */
export interface Accumulator {
  addRange(x: Float64Array, y: Float64Array, startIndex: number, endIndex: number): void;
  getResults(): number[];
}

export interface MergeableAccumulator<Self> extends Accumulator {
  /** Adds the samples of `later`, which follow those added so far. */
  merge(later: Self): void;
}

/** Welford's algorithm, which stays exact for a small spread around a large mean. */
export class MeanAccumulator implements MergeableAccumulator<MeanAccumulator> {
  private count = 0;
  private mean = 0;
  private squaredDeviationSum = 0;

  addRange(_x: Float64Array, y: Float64Array, startIndex: number, endIndex: number): void {
    let { count, mean, squaredDeviationSum } = this;
    for (let i = startIndex; i < endIndex; i++) {
      const value = y[i];
      if (value !== value) continue;
      const deviation = value - mean;
      mean += deviation / ++count;
      squaredDeviationSum += deviation * (value - mean);
    }
    this.count = count;
    this.mean = mean;
    this.squaredDeviationSum = squaredDeviationSum;
  }

  merge(later: MeanAccumulator): void {
    if (later.count === 0) return;
    const laterShare = later.count / (this.count + later.count);
    const meanDifference = later.mean - this.mean;
    this.squaredDeviationSum +=
      later.squaredDeviationSum + meanDifference * meanDifference * this.count * laterShare;
    this.mean += meanDifference * laterShare;
    this.count += later.count;
  }

  /** Returns the mean and the sample standard deviation. */
  getResults(): number[] {
    const { count, mean, squaredDeviationSum } = this;
    return [count > 0 ? mean : NaN, count > 1 ? Math.sqrt(squaredDeviationSum / (count - 1)) : NaN];
  }
}

export class ExtremumAccumulator implements MergeableAccumulator<ExtremumAccumulator> {
  /** The largest `sign * y` so far. */
  private signedExtremum = -Infinity;
  private position = NaN;

  /** `sign` is 1 for the maximum and -1 for the minimum. */
  constructor(private readonly sign: number) {}

  addRange(x: Float64Array, y: Float64Array, startIndex: number, endIndex: number): void {
    const { sign } = this;
    let { signedExtremum, position } = this;
    for (let i = startIndex; i < endIndex; i++) {
      if (sign * y[i] > signedExtremum) {
        signedExtremum = sign * y[i];
        position = x[i];
      }
    }
    this.signedExtremum = signedExtremum;
    this.position = position;
  }

  merge(later: ExtremumAccumulator): void {
    if (later.signedExtremum <= this.signedExtremum) return;
    this.signedExtremum = later.signedExtremum;
    this.position = later.position;
  }

  /** Returns the extremum and the x of its first occurrence. */
  getResults(): number[] {
    const isEmpty = this.signedExtremum === -Infinity;
    return [isEmpty ? NaN : this.sign * this.signedExtremum, this.position];
  }
}

export class CountAccumulator implements Accumulator {
  private count = 0;

  addRange(_x: Float64Array, y: Float64Array, startIndex: number, endIndex: number): void {
    let { count } = this;
    for (let i = startIndex; i < endIndex; i++) {
      if (y[i] === y[i]) count++;
    }
    this.count = count;
  }

  getResults(): number[] {
    return [this.count];
  }
}

export class FirstAccumulator implements Accumulator {
  private value = NaN;

  addRange(_x: Float64Array, y: Float64Array, startIndex: number, endIndex: number): void {
    for (let i = startIndex; i < endIndex && Number.isNaN(this.value); i++) this.value = y[i];
  }

  getResults(): number[] {
    return [this.value];
  }
}

export function reduceAll(accumulator: Accumulator, x: Float64Array, y: Float64Array): number[] {
  accumulator.addRange(x, y, 0, y.length);
  return accumulator.getResults();
}
