import type { Emit, EventProcessor, OperationDescriptor, SampleBlock } from '../types';

/** A steady noise yields about three values per hold time: one to decay and two for a new peak. */
const VALUES_PER_HOLD_TIME = 3;

export const envelope: OperationDescriptor = {
  id: 'envelope',
  name: 'Loudness outline',
  group: 'Waves',
  help: 'Follows the peaks of a fast signal with few values. Ideal before a threshold on sound.',
  details:
    'The largest magnitude of the last one to two `holdSeconds`. It yields a value once per hold ' +
    'time, and at each sample that sets a new peak as well as just before it. So it rises ' +
    'through any level within one sample of the signal itself. NaN is skipped.',
  inputs: [{ name: 'Signal', kinds: ['stream'] }],
  outputs: [{ name: 'Outline', unit: '{0}' }],
  parameters: [
    {
      key: 'holdSeconds',
      name: 'Hold time',
      help: 'How long a peak is held. Make it longer than half of the slowest wave.',
      type: 'number',
      defaultValue: 0.02,
      min: 0.001,
      max: 60,
      unit: 's',
    },
  ],
  plan({ operands: [operand], params }) {
    const holdSeconds = params.getNumber('holdSeconds');
    return {
      mode: 'event',
      outputs: [{ kind: 'stream' }],
      rateHz: Math.min(operand.rateHz, VALUES_PER_HOLD_TIME / holdSeconds),
      createProcessor: (emit) => new PeakFollower(holdSeconds, emit),
    };
  },
};

class PeakFollower implements EventProcessor {
  /** The largest magnitude of the current hold interval. */
  private intervalPeak = 0;
  private intervalEndTime = -Infinity;
  /** The last emitted value: the largest magnitude of this interval and the previous one. */
  private heldPeak = 0;
  private emitTime = -Infinity;
  private previousTime = -Infinity;

  constructor(
    private readonly holdSeconds: number,
    private readonly emit: Emit,
  ) {}

  process({ times, columns: [values] }: SampleBlock): void {
    let { intervalPeak, intervalEndTime } = this;
    for (let i = 0, count = times.length; i < count; i++) {
      const value = values[i];
      const magnitude = value < 0 ? -value : value;
      if (times[i] >= intervalEndTime && magnitude === magnitude) {
        this.emitPeak(times, i, Math.max(intervalPeak, magnitude));
        intervalPeak = magnitude;
        intervalEndTime = times[i] + this.holdSeconds;
      } else if (magnitude > intervalPeak) {
        intervalPeak = magnitude;
        if (magnitude > this.heldPeak) this.emitPeak(times, i, magnitude);
      }
    }
    this.intervalPeak = intervalPeak;
    this.intervalEndTime = intervalEndTime;
    this.previousTime = times[times.length - 1];
  }

  startSegment(): void {
    this.intervalPeak = 0;
    this.intervalEndTime = this.previousTime = -Infinity;
  }

  private emitPeak(times: Float64Array, index: number, peak: number): void {
    const previousTime = index > 0 ? times[index - 1] : this.previousTime;
    if (peak > this.heldPeak && previousTime > this.emitTime) {
      // Halfway, because results up to the previous sample may already count as complete.
      this.emit((previousTime + times[index]) / 2, [this.heldPeak]);
    }
    this.emit(times[index], [peak]);
    this.heldPeak = peak;
    this.emitTime = times[index];
  }
}
