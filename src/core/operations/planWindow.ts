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

/** Selects the first sample of each cell of a fixed time grid. */
class TimeGrid {
  /** The next selected sample is the first one after this time. */
  private cellEndTime = -Infinity;

  constructor(private readonly hopSeconds: number) {}

  /** Returns the selected indices of `times`, which continue those of the previous call. */
  selectIndices(times: Float64Array): number[] {
    const indices: number[] = [];
    let index = findFirstAbove(times, this.cellEndTime);
    while (index < times.length) {
      indices.push(index);
      const time = times[index];
      this.cellEndTime = Math.max(time, Math.ceil(time / this.hopSeconds) * this.hopSeconds);
      index = findFirstAbove(times, this.cellEndTime);
    }
    return indices;
  }
}

/** A result of all samples since the start of the run. */
export interface RunningResult {
  addSamples(block: SampleBlock, startIndex: number, endIndex: number): void;
  getResults(): number[];
}

/** Plans a step that emits a running result on the grid of `planWindow`, and holds no samples. */
export function planRunningResult(
  outputs: readonly EventOutput[],
  createResult: () => RunningResult,
): StepPlan {
  return {
    mode: 'event',
    outputs,
    rateHz: 1 / MIN_HOP_SECONDS,
    createProcessor(emit) {
      const result = createResult();
      const grid = new TimeGrid(MIN_HOP_SECONDS);
      return {
        process(block) {
          let startIndex = 0;
          for (const index of grid.selectIndices(block.times)) {
            result.addSamples(block, startIndex, index + 1);
            emit(block.times[index], result.getResults());
            startIndex = index + 1;
          }
          result.addSamples(block, startIndex, block.times.length);
        },
      };
    },
  };
}

/** Plans a step that is evaluated at the first sample of each cell of a fixed time grid. */
export function planWindow(options: WindowOptions): StepPlan {
  const hopSeconds = Math.max(options.hopSeconds ?? 0, MIN_HOP_SECONDS);
  return {
    mode: 'event',
    outputs: options.outputs,
    rateHz: 1 / hopSeconds,
    createProcessor: (emit) => new WindowProcessor(options, new TimeGrid(hopSeconds), emit),
  };
}

class WindowProcessor implements EventProcessor {
  private readonly analyzer: WindowAnalyzer;
  private readonly times = new Series();
  private columns: Series[] = [];

  constructor(
    private readonly options: WindowOptions,
    private readonly grid: TimeGrid,
    private readonly emit: Emit,
  ) {
    this.analyzer = options.createAnalyzer();
  }

  process(block: SampleBlock): void {
    if (this.columns.length === 0) this.columns = block.columns.map(() => new Series());
    const blockStartIndex = this.times.endIndex;
    this.times.append(block.times);
    this.columns.forEach((column, index) => column.append(block.columns[index]));

    for (const index of this.grid.selectIndices(block.times)) {
      const values = this.analyzer.analyze(this.getWindow(blockStartIndex + index + 1, block));
      if (values) this.emit(block.times[index], values);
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
