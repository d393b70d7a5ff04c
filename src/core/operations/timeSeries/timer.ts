import type { Emit, EventProcessor, OperationDescriptor, SampleBlock } from '../types';

const READOUT_RATE_HZ = 10;
/** Bounds the work at a gap in a recording, such as a jump from 0 to a Unix time. */
const MAX_BACKLOG_SECONDS = 3600;
const LATE_OFFSET_SECONDS = 1e-6;
const INTERVAL_GROUP = 0;
const READOUT_GROUP = 1;

export const timer: OperationDescriptor = {
  id: 'timer',
  name: 'Stopwatch',
  group: 'Events',
  help: 'Measures the time between events. Without an input, it shows the time since Play.',
  details:
    'The input holds the times of the events, as `threshold` yields them. `lap` yields the ' +
    'interval between each event and the next; with `startStop`, events start and stop the ' +
    'stopwatch in turn. The elapsed time is a running readout with 10 values per second, which ' +
    'holds the interval once stopped. A pause discards the interval that is running. Without an ' +
    'input, both outputs are the run time.',
  inputs: [{ name: 'Event times', kinds: ['stream'], isOptional: true }],
  outputs: [
    { name: 'Interval', unit: 's' },
    { name: 'Elapsed time', unit: 's' },
  ],
  parameters: [
    {
      key: 'mode',
      name: 'Mode',
      help: 'Whether the stopwatch keeps running after an event.',
      type: 'choice',
      defaultValue: 'lap',
      choices: [
        { value: 'lap', name: 'Every lap' },
        { value: 'startStop', name: 'Start and stop' },
      ],
    },
  ],
  plan({ operands: [events], params }) {
    if (!events) {
      return {
        mode: 'event',
        outputs: [{ kind: 'stream' }, { kind: 'stream' }],
        rateHz: READOUT_RATE_HZ,
        createProcessor: createRunTimer,
      };
    }
    return {
      mode: 'event',
      outputs: [
        { kind: 'stream', clockGroup: INTERVAL_GROUP },
        { kind: 'stream', clockGroup: READOUT_GROUP },
      ],
      rateHz: Math.max(events.rateHz, READOUT_RATE_HZ),
      createProcessor: (emit) => new Stopwatch(params.getString('mode') === 'lap', emit),
    };
  },
};

/** Returns the index of the oldest readout that is still emitted once `time` is reached. */
function getOldestTickIndex(time: number): number {
  return Math.ceil((time - MAX_BACKLOG_SECONDS) * READOUT_RATE_HZ);
}

function createRunTimer(emit: Emit): EventProcessor {
  let tickIndex = 1;
  return {
    process() {},
    advance(time) {
      tickIndex = Math.max(tickIndex, getOldestTickIndex(time));
      for (; tickIndex / READOUT_RATE_HZ <= time; tickIndex++) {
        const tickTime = tickIndex / READOUT_RATE_HZ;
        emit(tickTime, [tickTime, tickTime]);
      }
    },
  };
}

class Stopwatch implements EventProcessor {
  /** `null` while stopped. */
  private startTime: number | null = null;
  /** The next readout is due at `tickIndex / READOUT_RATE_HZ`. */
  private tickIndex = 1;
  private readoutTime = -Infinity;

  constructor(
    private readonly isLapMode: boolean,
    private readonly emit: Emit,
  ) {}

  process({ times, columns: [eventTimes] }: SampleBlock): void {
    for (let i = 0; i < times.length; i++) {
      const time = times[i];
      const eventTime = eventTimes[i];
      if (Number.isNaN(eventTime)) continue;
      this.emitTicks(time, false);

      const interval = this.startTime === null ? null : eventTime - this.startTime;
      if (interval !== null) this.emit(time, [interval, NaN], INTERVAL_GROUP);
      const stops = interval !== null && !this.isLapMode;
      this.startTime = stops ? null : eventTime;
      // An event of a sparse input can arrive after the clock has passed its time.
      const readoutTime = time > this.readoutTime ? time : this.readoutTime + LATE_OFFSET_SECONDS;
      this.emitReadout(readoutTime, stops ? interval : readoutTime - eventTime);
    }
  }

  advance(time: number): void {
    this.emitTicks(time, true);
  }

  startSegment(): void {
    this.startTime = null;
  }

  /** A stopped stopwatch emits no ticks, except for one initial 0. */
  private emitTicks(endTime: number, isEndIncluded: boolean): void {
    this.tickIndex = Math.max(this.tickIndex, getOldestTickIndex(endTime));
    while (this.startTime !== null || this.readoutTime === -Infinity) {
      const tickTime = this.tickIndex / READOUT_RATE_HZ;
      if (isEndIncluded ? tickTime > endTime : tickTime >= endTime) return;
      this.emitReadout(tickTime, tickTime - (this.startTime ?? tickTime));
    }
  }

  private emitReadout(time: number, elapsedSeconds: number): void {
    this.emit(time, [NaN, elapsedSeconds], READOUT_GROUP);
    this.readoutTime = time;
    this.tickIndex = Math.round(time * READOUT_RATE_HZ);
    if (this.tickIndex / READOUT_RATE_HZ <= time) this.tickIndex += 1;
  }
}
