import { Series } from '../../buffers/Series';

/** Blocks shorter than 2^BASE_LEVEL values are scanned, which keeps a summary at 1 byte a value. */
const BASE_LEVEL = 5;
const BASE_BLOCK_LENGTH = 2 ** BASE_LEVEL;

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
  /** The result of the last `scan` or `findExtremes`; fields avoid an allocation per block. */
  private minIndex = 0;
  private maxIndex = 0;

  constructor(private readonly series: Series) {}

  update(endIndex: number): void {
    const { series } = this;
    if (this.generation !== series.generation) this.levels = [];
    this.generation = series.generation;

    for (let level = BASE_LEVEL; ; level++) {
      const blockLength = 2 ** level;
      const firstBlock = Math.ceil(series.startIndex / blockLength);
      const startBlock = Math.max(firstBlock, this.levels[level]?.minIndices.endIndex ?? 0);
      const blockCount = Math.floor(endIndex / blockLength) - startBlock;
      // A block is completed together with its second half, so no higher level has a new one.
      if (blockCount <= 0) return;

      this.levels[level] ??= { minIndices: new Series(), maxIndices: new Series() };
      const { minIndices, maxIndices } = this.levels[level];
      for (const indices of [minIndices, maxIndices]) {
        if (indices.endIndex < firstBlock) indices.reset(firstBlock);
        indices.release(firstBlock);
      }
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
      else this.findExtremes(blockStart, blockEnd);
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
      for (let i = 0; i < count; i++) {
        const startIndex = (startBlock + i) * BASE_BLOCK_LENGTH;
        this.scan(startIndex, startIndex + BASE_BLOCK_LENGTH);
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

  /** Finds the extremes of any range, from the largest aligned blocks that fit into it. */
  private findExtremes(startIndex: number, endIndex: number): void {
    const { storage, storageOffset } = this.series;
    let minIndex = startIndex;
    let maxIndex = startIndex;
    let index = startIndex;
    while (index < endIndex) {
      const level = getLargestLevel(index, endIndex - index);
      if (level < BASE_LEVEL) {
        const nextBlockStart = index - (index % BASE_BLOCK_LENGTH) + BASE_BLOCK_LENGTH;
        this.scan(index, Math.min(endIndex, nextBlockStart));
        index = nextBlockStart;
      } else {
        const blockLength = 1 << level;
        this.minIndex = this.levels[level].minIndices.get(index / blockLength);
        this.maxIndex = this.levels[level].maxIndices.get(index / blockLength);
        index += blockLength;
      }
      const min = storage[this.minIndex - storageOffset];
      const max = storage[this.maxIndex - storageOffset];
      const hasValues = min <= max;
      if (hasValues && !(min >= storage[minIndex - storageOffset])) minIndex = this.minIndex;
      if (hasValues && !(max <= storage[maxIndex - storageOffset])) maxIndex = this.maxIndex;
    }
    this.minIndex = minIndex;
    this.maxIndex = maxIndex;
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

/** Returns the level of the largest aligned block that starts at `index` and fits `maxLength`. */
function getLargestLevel(index: number, maxLength: number): number {
  const lowestSetBit = (index & -index) >>> 0 || Infinity;
  return 31 - Math.clz32(Math.min(lowestSetBit, maxLength));
}
