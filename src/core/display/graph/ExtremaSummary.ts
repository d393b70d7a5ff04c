import { Series } from '../../buffers/Series';

/** Blocks shorter than 2^BASE_LEVEL values are scanned, which keeps a summary at 1 byte a value. */
const BASE_LEVEL = 5;

/** Absolute indices of the smallest and largest value of a range; -1 if all values are NaN. */
export interface Extrema {
  minIndex: number;
  maxIndex: number;
}

/** For each aligned block of 2^level values, the indices of its extremes. */
interface SummaryLevel {
  minIndices: Series;
  maxIndices: Series;
}

const summaries = new WeakMap<Series, ExtremaSummary>();

/** Returns the summary of `series`, extended by the values appended since the last call. */
export function getExtremaSummary(series: Series): ExtremaSummary {
  const summary = summaries.get(series) ?? new ExtremaSummary(series);
  summaries.set(series, summary);
  summary.update();
  return summary;
}

/** Answers minimum and maximum queries on a series in logarithmic time. */
export class ExtremaSummary {
  private levels: SummaryLevel[] = [];
  private generation = -1;

  constructor(private readonly series: Series) {}

  update(): void {
    const { series } = this;
    if (this.generation !== series.generation) this.levels = [];
    this.generation = series.generation;

    for (let level = BASE_LEVEL; 2 ** level <= series.endIndex - series.startIndex; level++) {
      const blockLength = 2 ** level;
      const firstBlock = Math.ceil(series.startIndex / blockLength);
      this.levels[level] ??= { minIndices: new Series(), maxIndices: new Series() };
      const { minIndices, maxIndices } = this.levels[level];
      for (const indices of [minIndices, maxIndices]) {
        if (indices.endIndex < firstBlock) indices.reset(firstBlock);
        indices.release(firstBlock);
      }
      for (let block = minIndices.endIndex; (block + 1) * blockLength <= series.endIndex; block++) {
        const extrema = this.combineBlocks(
          block * blockLength,
          (block + 1) * blockLength,
          level - 1,
        );
        minIndices.push(extrema.minIndex);
        maxIndices.push(extrema.maxIndex);
      }
    }
  }

  /**
   * Appends to `indices` the extremes of each aligned block of 2^level values within the range, in
   * ascending order, and the first index of a block without any value, which marks a gap.
   */
  collectIndices(startIndex: number, endIndex: number, level: number, indices: number[]): void {
    const blockLength = 2 ** level;
    const summaryLevel: SummaryLevel | undefined = this.levels[level];
    let blockStart = startIndex;
    while (blockStart < endIndex) {
      const block = Math.floor(blockStart / blockLength);
      const blockEnd = Math.min(endIndex, (block + 1) * blockLength);
      const { minIndex, maxIndex } =
        summaryLevel && blockEnd - blockStart === blockLength
          ? getBlockExtrema(summaryLevel, block)
          : this.combineBlocks(blockStart, blockEnd, level - 1);
      if (minIndex < 0) indices.push(blockStart);
      else if (minIndex < maxIndex) indices.push(minIndex, maxIndex);
      else if (minIndex > maxIndex) indices.push(maxIndex, minIndex);
      else indices.push(minIndex);
      blockStart = blockEnd;
    }
  }

  /** Finds the extremes of a range from the summaries of `level` and below. */
  private combineBlocks(startIndex: number, endIndex: number, level: number): Extrema {
    if (level < BASE_LEVEL) return this.scan(startIndex, endIndex);
    const candidates: number[] = [];
    this.collectIndices(startIndex, endIndex, level, candidates);
    const extrema = { minIndex: -1, maxIndex: -1 };
    let min = Infinity;
    let max = -Infinity;
    for (let i = 0; i < candidates.length; i++) {
      const value = this.series.get(candidates[i]);
      if (value < min) {
        min = value;
        extrema.minIndex = candidates[i];
      }
      if (value > max) {
        max = value;
        extrema.maxIndex = candidates[i];
      }
    }
    return extrema;
  }

  private scan(startIndex: number, endIndex: number): Extrema {
    const values = this.series.storage;
    const offset = this.series.storageOffset;
    let minIndex = -1;
    let maxIndex = -1;
    let min = Infinity;
    let max = -Infinity;
    for (let index = startIndex; index < endIndex; index++) {
      const value = values[index - offset];
      if (value < min) {
        min = value;
        minIndex = index;
      }
      if (value > max) {
        max = value;
        maxIndex = index;
      }
    }
    return { minIndex, maxIndex };
  }
}

function getBlockExtrema({ minIndices, maxIndices }: SummaryLevel, block: number): Extrema {
  return { minIndex: minIndices.get(block), maxIndex: maxIndices.get(block) };
}
