import type { RateLimiter, Reading } from './Reading';

/** For a continuous sensor: replaces the readings of each interval with their mean. */
export class Averager implements RateLimiter {
  private group: Reading[] = [];
  /** The first reading at or after this timestamp completes the group. */
  private dueTimestamp: number | null = null;

  constructor(private readonly intervalSeconds: number) {}

  process(readings: readonly Reading[]): Reading[] {
    const means: Reading[] = [];
    for (const reading of readings) {
      // Half an interval of slack lets hardware at the same rate pass despite its jitter.
      this.dueTimestamp ??= reading.timestamp - this.intervalSeconds / 2;
      this.group.push(reading);
      if (reading.timestamp < this.dueTimestamp) continue;
      means.push(getMean(this.group));
      this.group = [];
      // After a gap, the grid resumes from the reading instead of catching up.
      this.dueTimestamp = Math.max(this.dueTimestamp + this.intervalSeconds, reading.timestamp);
    }
    return means;
  }
}

function getMean(readings: readonly Reading[]): Reading {
  if (readings.length === 1) return readings[0];
  let timestampSum = 0;
  const sums = readings[0].values.map(() => 0);
  for (const { timestamp, values } of readings) {
    timestampSum += timestamp;
    for (let i = 0; i < sums.length; i++) sums[i] += values[i];
  }
  return {
    timestamp: timestampSum / readings.length,
    values: sums.map((sum) => sum / readings.length),
  };
}
