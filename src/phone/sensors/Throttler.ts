import type { RateLimiter, Reading } from './Reading';

/**
 * For a sensor that reports only changes: keeps the latest reading of each interval. A mean would
 * be a state that never occurred, and the last reading must pass even though none follows it.
 */
export class Throttler implements RateLimiter {
  private pendingReading: Reading | null = null;
  private dueTimestamp = -Infinity;

  constructor(private readonly intervalSeconds: number) {}

  process(readings: readonly Reading[], nowSeconds: number): Reading[] {
    const released: Reading[] = [];
    for (const reading of readings) {
      released.push(...this.releasePending(reading.timestamp));
      this.pendingReading = reading;
      released.push(...this.releasePending(reading.timestamp));
    }
    return [...released, ...this.releasePending(nowSeconds)];
  }

  private releasePending(nowSeconds: number): Reading[] {
    const reading = this.pendingReading;
    if (!reading || nowSeconds < this.dueTimestamp) return [];
    this.pendingReading = null;
    this.dueTimestamp = Math.max(this.dueTimestamp, reading.timestamp) + this.intervalSeconds;
    return [reading];
  }
}
