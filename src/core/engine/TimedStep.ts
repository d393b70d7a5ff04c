import { isTimedBuffer, type TimedBuffer } from '../buffers/DataBuffer';
import type { EventProcessor } from '../operations/types';
import { BlockReader, type Operand } from './BlockReader';
import { createProcessor, type TimedPlan } from './createProcessor';

/** Sample time that one call of `analyzeSlice` covers at most. */
const SLICE_SECONDS = 1;
/** A sample of the clock operand that is up to this late still meets its own held values. */
const MAX_DELAY_SECONDS = 10;

export interface AnalysisContext {
  /** For each buffer, the time up to which no further value will be written. */
  watermarks: Map<TimedBuffer, number>;
  pauseTimes: readonly number[];
  durationSeconds: number;
}

/** Runs one step that reads or writes streams or arrays. */
export class TimedStep {
  readonly timedOperands: TimedBuffer[];
  private reader: BlockReader | undefined;
  private processor!: EventProcessor;
  /** Number of pauses that the processor has passed. */
  private segmentIndex = 0;

  constructor(
    private readonly plan: TimedPlan,
    readonly operands: readonly Operand[],
    private readonly clock: TimedBuffer | undefined,
    readonly outputs: readonly (TimedBuffer | undefined)[],
  ) {
    this.timedOperands = operands.filter(
      (operand) => typeof operand !== 'number' && isTimedBuffer(operand),
    );
    this.reset();
  }

  /** Empties the outputs and starts again at the first sample. */
  reset(): void {
    for (const output of this.outputs) {
      if (this.plan.mode === 'event') output?.times.reset();
      if (output?.kind === 'stream') output.values.reset();
      else output?.reset();
    }
    this.reader = this.clock && new BlockReader(this.operands, this.clock);
    this.processor = createProcessor(this.plan, this.outputs);
    this.segmentIndex = 0;
  }

  /** Keeps the outputs as they are, and processes nothing until the next `reset`. */
  suspend(): void {
    this.reader = undefined;
    this.processor = { process() {} };
  }

  getRequiredIndex(buffer: TimedBuffer): number {
    return this.reader?.getRequiredIndex(buffer) ?? Infinity;
  }

  /** Processes up to `SLICE_SECONDS` of samples. Returns whether more can be processed now. */
  analyzeSlice({ watermarks, pauseTimes, durationSeconds }: AnalysisContext): boolean {
    const completeUntil = Math.min(
      durationSeconds,
      ...this.timedOperands.map((operand) => watermarks.get(operand) ?? -Infinity),
    );
    const endTime = Math.min(completeUntil, this.getNextTime() + SLICE_SECONDS);

    while (this.reader && this.getNextTime() <= endTime) {
      this.passPausesBefore(this.getNextTime(), pauseTimes);
      const segmentEndTime = pauseTimes[this.segmentIndex] ?? Infinity;
      this.processor.process(this.reader.readBlock(Math.min(endTime, segmentEndTime)));
    }
    if (endTime > -Infinity) {
      this.passPausesBefore(endTime, pauseTimes);
      this.processor.advance?.(endTime);
      this.reader?.skipHeldValues(endTime - MAX_DELAY_SECONDS);
    }
    for (const output of this.outputs) {
      if (output) watermarks.set(output, endTime);
    }
    return endTime < completeUntil;
  }

  private getNextTime(): number {
    return this.reader?.getNextTime() ?? Infinity;
  }

  private passPausesBefore(time: number, pauseTimes: readonly number[]): void {
    while (pauseTimes[this.segmentIndex] < time) {
      const pauseTime = pauseTimes[this.segmentIndex++];
      this.processor.advance?.(pauseTime);
      this.processor.startSegment?.(pauseTime);
    }
  }
}
