import type { Frame } from '../buffers/FrameBuffer';
import { Series } from '../buffers/Series';
import { findFirstAbove } from '../common/binarySearch';
import type { Emit, EventOutput, EventProcessor, SampleBlock, StepPlan } from './types';

export const MIN_HOP_SECONDS = 0.1;

/** Analyses the windows of one run. May keep state from one window to the next. */
export interface WindowAnalyzer {
  /** Returns one value per output, or `null` to yield nothing for this window. */
  analyze(window: SampleBlock): readonly (number | Frame)[] | null;
  startSegment?(): void;
}

export interface WindowOptions {
  outputs: readonly EventOutput[];
  /** The window holds the latest samples within both limits, and never spans a pause. */
  windowSeconds?: number;
  sampleCount?: number;
  /** Spacing of the evaluation grid in sample time. At least `MIN_HOP_SECONDS`, the default. */
  hopSeconds?: number;
  createAnalyzer(): WindowAnalyzer;
}

/** Plans a step that is evaluated at the first sample of each cell of a fixed time grid. */
export function planWindow(options: WindowOptions): StepPlan {
  const hopSeconds = Math.max(options.hopSeconds ?? 0, MIN_HOP_SECONDS);
  return {
    mode: 'event',
    outputs: options.outputs,
    rateHz: 1 / hopSeconds,
    createProcessor: (emit) => new WindowProcessor(options, hopSeconds, emit),
  };
}

class WindowProcessor implements EventProcessor {
  private readonly analyzer: WindowAnalyzer;
  private readonly times = new Series();
  private columns: Series[] = [];
  /** The next window ends at the first sample after this time. */
  private gridTime = -Infinity;

  constructor(
    private readonly options: WindowOptions,
    private readonly hopSeconds: number,
    private readonly emit: Emit,
  ) {
    this.analyzer = options.createAnalyzer();
  }

  process(block: SampleBlock): void {
    if (this.columns.length === 0) this.columns = block.columns.map(() => new Series());
    const blockStartIndex = this.times.endIndex;
    this.times.append(block.times);
    this.columns.forEach((column, index) => column.append(block.columns[index]));

    let index = findFirstAbove(block.times, this.gridTime);
    while (index < block.times.length) {
      const time = block.times[index];
      const values = this.analyzer.analyze(this.getWindow(blockStartIndex + index + 1, block));
      if (values) this.emit(time, values);
      this.gridTime = Math.max(time, Math.ceil(time / this.hopSeconds) * this.hopSeconds);
      index = findFirstAbove(block.times, this.gridTime);
    }
  }

  startSegment(): void {
    this.times.reset();
    this.columns = [];
    this.analyzer.startSegment?.();
  }

  /** Returns the window that ends before `endIndex`, and releases the samples that precede it. */
  private getWindow(endIndex: number, block: SampleBlock): SampleBlock {
    const { windowSeconds = Infinity, sampleCount = Infinity } = this.options;
    const heldTimes = this.times.getRange(this.times.startIndex, endIndex);
    const expiredCount = findFirstAbove(heldTimes, this.times.get(endIndex - 1) - windowSeconds);
    const startIndex = Math.max(this.times.startIndex + expiredCount, endIndex - sampleCount);
    for (const series of [this.times, ...this.columns]) series.release(startIndex);
    return {
      times: this.times.getRange(startIndex, endIndex),
      columns: this.columns.map((column) => column.getRange(startIndex, endIndex)),
      frames: block.frames,
    };
  }
}
