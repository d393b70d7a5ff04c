import {
  type Emit,
  type EventProcessor,
  NUMBER_KINDS,
  type OperationDescriptor,
  type SampleBlock,
} from '../types';

const MAX_SECONDS = 3600;

export const pulseWidth: OperationDescriptor = {
  id: 'pulseWidth',
  name: 'Time past a level',
  group: 'Events',
  help: 'Measures how long a value stays below or above a level, such as a weightless fall.',
  details:
    'Yields one result at the end of each pulse, with both crossings interpolated. The ' +
    'uncertainty is half the sample spacing at each crossing, added in quadrature. The mean is ' +
    'that of the samples inside the pulse. NaN is skipped. A pulse that touches the start or a ' +
    'pause is discarded.',
  inputs: [
    { name: 'Values', kinds: ['stream'] },
    { name: 'Level', kinds: NUMBER_KINDS },
  ],
  outputs: [
    { name: 'Duration', unit: 's' },
    { name: 'Uncertainty', unit: 's' },
    { name: 'Mean value', unit: '{0}' },
  ],
  parameters: [
    {
      key: 'side',
      name: 'Side',
      help: 'On which side of the level the time counts.',
      type: 'choice',
      defaultValue: 'below',
      choices: [
        { value: 'below', name: 'Below' },
        { value: 'above', name: 'Above' },
      ],
    },
    {
      key: 'minSeconds',
      name: 'Shortest time',
      help: 'Anything shorter is ignored.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: MAX_SECONDS,
      unit: 's',
    },
    {
      key: 'holdOffSeconds',
      name: 'Hold-off',
      help: 'After a result, the next one cannot start for this long. Use it to skip bounces.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: MAX_SECONDS,
      unit: 's',
    },
  ],
  plan({ params }) {
    const options: PulseOptions = {
      sign: params.getString('side') === 'above' ? 1 : -1,
      minSeconds: params.getNumber('minSeconds'),
      holdOffSeconds: params.getNumber('holdOffSeconds'),
    };
    return {
      mode: 'event',
      outputs: [{ kind: 'stream' }, { kind: 'stream' }, { kind: 'stream' }],
      createProcessor: (emit) => new PulseDetector(options, emit),
    };
  },
};

interface PulseOptions {
  /** 1 for pulses above the level, −1 for pulses below it. */
  sign: number;
  minSeconds: number;
  holdOffSeconds: number;
}

interface Crossing {
  time: number;
  /** Time between the two samples around the crossing. */
  spacingSeconds: number;
}

class PulseDetector implements EventProcessor {
  private previousTime = NaN;
  /** How far the previous sample was past the level; positive inside a pulse. */
  private previousExcess = NaN;
  private pulseStart: Crossing | null = null;
  private valueSum = 0;
  private valueCount = 0;
  private holdOffEndTime = -Infinity;

  constructor(
    private readonly options: PulseOptions,
    private readonly emit: Emit,
  ) {}

  process({ times, columns: [values, levels] }: SampleBlock): void {
    const { sign } = this.options;
    for (let i = 0, count = times.length; i < count; i++) {
      const excess = sign * (values[i] - levels[i]);
      if (excess !== excess) continue;
      if (excess > 0) {
        if (this.previousExcess <= 0) this.startPulse(this.getCrossing(times[i], excess));
        this.valueSum += values[i];
        this.valueCount += 1;
      } else if (this.previousExcess > 0) {
        this.endPulse(this.getCrossing(times[i], excess), times[i]);
      }
      this.previousTime = times[i];
      this.previousExcess = excess;
    }
  }

  startSegment(): void {
    this.previousExcess = NaN;
    this.pulseStart = null;
    this.holdOffEndTime = -Infinity;
  }

  private getCrossing(time: number, excess: number): Crossing {
    const spacingSeconds = time - this.previousTime;
    const fraction = this.previousExcess / (this.previousExcess - excess);
    return { time: this.previousTime + fraction * spacingSeconds, spacingSeconds };
  }

  private startPulse(start: Crossing): void {
    this.pulseStart = start.time >= this.holdOffEndTime ? start : null;
    this.valueSum = this.valueCount = 0;
  }

  private endPulse(end: Crossing, sampleTime: number): void {
    const start = this.pulseStart;
    if (!start || end.time - start.time < this.options.minSeconds) return;
    const uncertainty = Math.hypot(start.spacingSeconds, end.spacingSeconds) / 2;
    this.emit(sampleTime, [end.time - start.time, uncertainty, this.valueSum / this.valueCount]);
    this.holdOffEndTime = end.time + this.options.holdOffSeconds;
  }
}
