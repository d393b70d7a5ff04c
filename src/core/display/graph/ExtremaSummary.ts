import { Series } from '../../buffers/Series';

/** Blocks shorter than 2^BASE_LEVEL values are scanned, which keeps a summary at 1 byte a value. */
const BASE_LEVEL = 5;

/**
 * For each aligned block of 2^level values, the absolute indices of its smallest and largest value.
 * In a block of only NaN, both point to a NaN.
 */
interface SummaryLevel {
  minIndices: Series;
  maxIndices: Series;
}

const summaries = new WeakMap<Series, ExtremaSummary>();

/** Returns the summary of `series`, extended to `endIndex` by the values not yet summarised. */
export function getExtremaSummary(series: Series, endIndex = series.endIndex): ExtremaSummary {
  const summary = summaries.get(series) ?? new ExtremaSummary(series);
  summaries.set(series, summary);
  summary.update(endIndex);
  return summary;
}

/** Finds the extremes of blocks of a series without reading their values again. */
class ExtremaSummary {
  private levels: SummaryLevel[] = [];
  private generation = -1;
  /** The result of the last `scan` or `combineCandidates`; fields avoid an allocation per block. */
  private minIndex = 0;
  private maxIndex = 0;

  constructor(private readonly series: Series) {}

  update(endIndex: number): void {
    const { series } = this;
    if (this.generation !== series.generation) this.levels = [];
    this.generation = series.generation;

    for (let level = BASE_LEVEL; 2 ** level <= endIndex - series.startIndex; level++) {
      const firstBlock = Math.ceil(series.startIndex / 2 ** level);
      this.levels[level] ??= { minIndices: new Series(), maxIndices: new Series() };
      const { minIndices, maxIndices } = this.levels[level];
      for (const indices of [minIndices, maxIndices]) {
        if (indices.endIndex < firstBlock) indices.reset(firstBlock);
        indices.release(firstBlock);
      }
      const startBlock = minIndices.endIndex;
      const blockCount = Math.floor(endIndex / 2 ** level) - startBlock;
      if (blockCount <= 0) continue;
      this.fillLevel(
        level,
        startBlock,
        minIndices.extend(blockCount),
        maxIndices.extend(blockCount),
      );
    }
  }

  /**
   * Appends to `indices`, in ascending order, the extremes of each aligned block of 2^level values
   * within the range. The blocks at the two ends may be partial.
   */
  collectIndices(startIndex: number, endIndex: number, level: number, indices: number[]): void {
    const blockLength = 2 ** level;
    const summaryLevel: SummaryLevel | undefined = this.levels[level];
    let blockStart = startIndex;
    while (blockStart < endIndex) {
      const block = Math.floor(blockStart / blockLength);
      const blockEnd = Math.min(endIndex, (block + 1) * blockLength);
      if (summaryLevel && blockEnd - blockStart === blockLength) {
        const endBlock = Math.floor(endIndex / blockLength);
        const minIndices = summaryLevel.minIndices.getRange(block, endBlock);
        const maxIndices = summaryLevel.maxIndices.getRange(block, endBlock);
        for (let i = 0, count = endBlock - block; i < count; i++) {
          const minIndex = minIndices[i];
          const maxIndex = maxIndices[i];
          indices.push(
            minIndex < maxIndex ? minIndex : maxIndex,
            minIndex < maxIndex ? maxIndex : minIndex,
          );
        }
        blockStart = endBlock * blockLength;
        continue;
      }
      if (level <= BASE_LEVEL) this.scan(blockStart, blockEnd);
      else this.combineCandidates(blockStart, blockEnd, level - 1);
      indices.push(Math.min(this.minIndex, this.maxIndex), Math.max(this.minIndex, this.maxIndex));
      blockStart = blockEnd;
    }
  }

  private fillLevel(
    level: number,
    startBlock: number,
    minIndices: Float64Array,
    maxIndices: Float64Array,
  ): void {
    const count = minIndices.length;
    if (level === BASE_LEVEL) {
      const blockLength = 2 ** level;
      for (let i = 0; i < count; i++) {
        this.scan((startBlock + i) * blockLength, (startBlock + i + 1) * blockLength);
        minIndices[i] = this.minIndex;
        maxIndices[i] = this.maxIndex;
      }
      return;
    }
    const children = this.levels[level - 1];
    const childMins = children.minIndices.getRange(2 * startBlock, 2 * (startBlock + count));
    const childMaxes = children.maxIndices.getRange(2 * startBlock, 2 * (startBlock + count));
    const { storage, storageOffset } = this.series;
    for (let i = 0; i < count; i++) {
      const leftMin = storage[childMins[2 * i] - storageOffset];
      const leftMax = storage[childMaxes[2 * i] - storageOffset];
      const isLeftEmpty = !(leftMin <= leftMax);
      const isRightSmaller = storage[childMins[2 * i + 1] - storageOffset] < leftMin;
      const isRightLarger = storage[childMaxes[2 * i + 1] - storageOffset] > leftMax;
      minIndices[i] = childMins[isLeftEmpty || isRightSmaller ? 2 * i + 1 : 2 * i];
      maxIndices[i] = childMaxes[isLeftEmpty || isRightLarger ? 2 * i + 1 : 2 * i];
    }
  }

  /** Finds the extremes of a partial block from the summaries of `level` and below. */
  private combineCandidates(startIndex: number, endIndex: number, level: number): void {
    const candidates: number[] = [];
    this.collectIndices(startIndex, endIndex, level, candidates);
    this.minIndex = this.maxIndex = candidates[0];
    for (let i = 1; i < candidates.length; i++) {
      const value = this.series.get(candidates[i]);
      if (Number.isNaN(value)) continue;
      if (!(value >= this.series.get(this.minIndex))) this.minIndex = candidates[i];
      if (!(value <= this.series.get(this.maxIndex))) this.maxIndex = candidates[i];
    }
  }

  private scan(startIndex: number, endIndex: number): void {
    const { storage, storageOffset } = this.series;
    let minPosition = startIndex - storageOffset;
    let maxPosition = minPosition;
    let min = Infinity;
    let max = -Infinity;
    for (let i = minPosition, end = endIndex - storageOffset; i < end; i++) {
      const value = storage[i];
      if (value < min) {
        min = value;
        minPosition = i;
      }
      if (value > max) {
        max = value;
        maxPosition = i;
      }
    }
    this.minIndex = minPosition + storageOffset;
    this.maxIndex = maxPosition + storageOffset;
  }
}
