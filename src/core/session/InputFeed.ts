import type { Engine } from '../engine/Engine';
import { type SampleBatch, selectSamples } from '../engine/SampleBatch';

/** Offset that puts a carried-over sample just inside a new segment. */
const SEGMENT_START_OFFSET_SECONDS = 1e-6;

/** The part of the clock's time that belongs to the run, between Play and Pause. */
export interface Segment {
  clockStartSeconds: number;
  runStartSeconds: number;
  /** Run time at which a timed run ends, else Infinity. */
  runEndSeconds: number;
}

/** Converts one input's timestamps to run time and passes the segment's samples to the engine. */
export class InputFeed {
  /** Ticks since the last delivery. Unlike a timestamp, it does not grow while JS is blocked. */
  silentTickCount = 0;
  hasPassedEnd = false;
  private hasAppended = false;
  private segment: Segment | null = null;
  /** A sparse input reports its state once at start-up, usually before the segment begins. */
  private earlySample: SampleBatch | null = null;

  constructor(
    private readonly engine: Engine,
    private readonly inputId: string,
    readonly isSparse: boolean,
  ) {}

  open(segment: Segment): void {
    this.segment = segment;
  }

  deliver(batch: SampleBatch): void {
    const { segment } = this;
    const count = batch.times.length;
    if (count === 0) return;
    this.silentTickCount = 0;

    let startIndex = 0;
    const clockStartSeconds = segment?.clockStartSeconds ?? Infinity;
    while (batch.times[startIndex] <= clockStartSeconds) startIndex += 1;
    if (this.isSparse && startIndex > 0 && !this.hasAppended) {
      this.earlySample = selectSamples(batch, [startIndex - 1]);
    }
    if (!segment || startIndex === count) return;
    this.flushEarlySample();

    const offsetSeconds = segment.runStartSeconds - segment.clockStartSeconds;
    const clockTimes = batch.times;
    const times = new Float64Array(count);
    for (let i = 0; i < count; i++) times[i] = clockTimes[i] + offsetSeconds;

    let endIndex = count;
    while (times[endIndex - 1] > segment.runEndSeconds) endIndex -= 1;
    if (endIndex < count) this.hasPassedEnd = true;
    const shiftedBatch = { ...batch, times };
    this.append(
      startIndex === 0 && endIndex === count
        ? shiftedBatch
        : selectSamples(shiftedBatch, createRange(startIndex, endIndex)),
    );
  }

  /** Records a sparse input's start-up state at the beginning of the segment. */
  flushEarlySample(): void {
    if (!this.segment || !this.earlySample) return;
    const time = this.segment.runStartSeconds + SEGMENT_START_OFFSET_SECONDS;
    this.append({ ...this.earlySample, times: [time] });
    this.earlySample = null;
  }

  private append(batch: SampleBatch): void {
    this.hasAppended = true;
    this.engine.appendSamples(this.inputId, batch);
  }
}

function createRange(startIndex: number, endIndex: number): number[] {
  return Array.from({ length: Math.max(0, endIndex - startIndex) }, (_, i) => startIndex + i);
}
