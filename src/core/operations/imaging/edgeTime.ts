import type { Emit, EventProcessor, OperationDescriptor, SampleBlock } from '../types';

/** Samples on each side of a crossing: one that may hold part of the jump, and two steady ones. */
const SIDE_SAMPLE_COUNT = 3;
/** Enough for a crossing that hysteresis reports a few samples late. */
const HISTORY_LENGTH = 4 * SIDE_SAMPLE_COUNT;
/** A level counts as steady if two samples differ by less than this fraction of the jump. */
const STEADY_FRACTION = 0.05;

interface Sample {
  time: number;
  value: number;
}

export const edgeTime: OperationDescriptor = {
  id: 'edgeTime',
  name: 'Exact time of a jump',
  group: 'Events',
  help: 'Times a sudden change to a fraction of a camera frame.',
  details:
    'A frame that is exposed during a jump holds a mix of the levels before and after it, and the ' +
    'mix says when the jump happened, whatever the threshold was. The values must be linear in ' +
    'the light, as luminance is and luma is not. Yields one time per crossing, three samples ' +
    'later. A crossing that is not between two steady levels keeps its time, and one within three ' +
    'samples of a pause is dropped.',
  inputs: [
    { name: 'Values', kinds: ['stream'] },
    { name: 'Crossing times', kinds: ['stream'] },
  ],
  outputs: [{ name: 'Time of the jump', unit: 's' }],
  parameters: [],
  plan: () => ({
    mode: 'event',
    outputs: [{ kind: 'stream' }],
    createProcessor: (emit) => new EdgeTimer(emit),
  }),
};

class EdgeTimer implements EventProcessor {
  private history: Sample[] = [];
  private pendingCrossingTimes: number[] = [];
  private lastCrossingTime = -Infinity;

  constructor(private readonly emit: Emit) {}

  process({ times, columns: [values, crossingTimes] }: SampleBlock): void {
    for (let i = 0; i < times.length; i++) {
      this.history.push({ time: times[i], value: values[i] });
      if (this.history.length > HISTORY_LENGTH) this.history.shift();
      // The column repeats the latest crossing time until the next crossing.
      if (crossingTimes[i] > this.lastCrossingTime) {
        this.lastCrossingTime = crossingTimes[i];
        this.pendingCrossingTimes.push(crossingTimes[i]);
      }
      if (this.pendingCrossingTimes.length > 0) this.emitOldestCrossing(times[i]);
    }
  }

  startSegment(): void {
    this.history = [];
    this.pendingCrossingTimes = [];
  }

  private emitOldestCrossing(sampleTime: number): void {
    const [crossingTime] = this.pendingCrossingTimes;
    const before = this.history.filter(({ time }) => time < crossingTime).slice(-SIDE_SAMPLE_COUNT);
    const after = this.history.filter(({ time }) => time >= crossingTime);
    if (after.length < SIDE_SAMPLE_COUNT) return;
    this.pendingCrossingTimes.shift();
    const jumpTime = before.length === SIDE_SAMPLE_COUNT ? findJumpTime(before, after) : null;
    this.emit(sampleTime, [jumpTime ?? crossingTime]);
  }
}

/** Returns the time of the ideal step with the same integral, or `null` if there is no step. */
function findJumpTime(before: Sample[], after: Sample[]): number | null {
  const [first, start, lastBefore] = before;
  const [firstAfter, end, last] = after;
  const jump = end.value - start.value;
  const drift = Math.max(Math.abs(start.value - first.value), Math.abs(last.value - end.value));
  if (!(drift < STEADY_FRACTION * Math.abs(jump))) return null;

  const samples = [start, lastBefore, firstAfter, end];
  let integral = 0;
  for (let i = 1; i < samples.length; i++) {
    const meanRise = (samples[i - 1].value + samples[i].value) / 2 - start.value;
    integral += meanRise * (samples[i].time - samples[i - 1].time);
  }
  const jumpTime = end.time - integral / jump;
  return jumpTime > start.time && jumpTime < end.time ? jumpTime : null;
}
