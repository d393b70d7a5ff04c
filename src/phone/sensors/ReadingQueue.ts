import type { Clock } from '@/core/common/Clock';
import type { SampleBatch } from '@/core/engine/SampleBatch';
import { getRequestedRateHz, INPUT_KIND_DESCRIPTORS } from '@/core/experiment/inputKinds';
import type { InputDefinition } from '@/core/experiment/schema';
import { Averager } from './Averager';
import type { RateLimiter, Reading } from './Reading';
import { Throttler } from './Throttler';

/** Each correction of the clock offset distorts one time step, so smaller errors are left alone. */
const MAX_OFFSET_ERROR_SECONDS = 0.01;

/** Collects the events of one input and turns them into batches on the clock, at `rateHz`. */
export class ReadingQueue {
  private readings: Reading[] = [];
  private lastTimestamp = -Infinity;
  /** The least clock time minus timestamp on arrival: the true offset plus the least latency. */
  private minLagSeconds = Infinity;
  /** Clock time minus sensor time. */
  private offsetSeconds = Infinity;
  private readonly limiter: RateLimiter;
  private readonly channelKeys: string[];

  constructor(
    private readonly clock: Clock,
    input: InputDefinition,
  ) {
    const { channels, isSparse } = INPUT_KIND_DESCRIPTORS[input.kind];
    const intervalSeconds = 1 / getRequestedRateHz(input);
    this.limiter = isSparse ? new Throttler(intervalSeconds) : new Averager(intervalSeconds);
    this.channelKeys = channels.map(({ key }) => key).filter((key) => key !== 'magnitude');
  }

  /** `reading.values` are in the order of the kind's channels, without the magnitude. */
  push(reading: Reading): void {
    this.readings.push(reading);
    const lagSeconds = this.clock.getSeconds() - reading.timestamp;
    if (lagSeconds < this.minLagSeconds) this.minLagSeconds = lagSeconds;
  }

  takeBatch(): SampleBatch {
    if (this.minLagSeconds < this.offsetSeconds - MAX_OFFSET_ERROR_SECONDS) {
      this.offsetSeconds = this.minLagSeconds;
    }
    const sensorSeconds = this.clock.getSeconds() - this.offsetSeconds;
    const readings = this.limiter.process(this.takeNewReadings(), sensorSeconds);
    return {
      times: readings.map(({ timestamp }) => timestamp + this.offsetSeconds),
      channels: Object.fromEntries(
        this.channelKeys.map((key, index) => [key, readings.map(({ values }) => values[index])]),
      ),
    };
  }

  /** iOS sends events from a concurrent queue, and Android's DeviceMotion repeats them. */
  private takeNewReadings(): Reading[] {
    const newReadings: Reading[] = [];
    for (const reading of this.readings.sort((a, b) => a.timestamp - b.timestamp)) {
      if (reading.timestamp <= this.lastTimestamp) continue;
      newReadings.push(reading);
      this.lastTimestamp = reading.timestamp;
    }
    this.readings = [];
    return newReadings;
  }
}
