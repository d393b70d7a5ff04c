import type { CancelTimer, Clock } from '@/core/common/Clock';

const START_DATE_MILLISECONDS = Date.UTC(2027, 0, 11, 9, 30);
/** Not 0, so that a confusion of clock time with run time shows. */
const START_SECONDS = 1000;
/** Enough turns of the microtask queue for the promise chains that one timer starts. */
const MICROTASK_TURN_COUNT = 20;

interface Timer {
  dueSeconds: number;
  intervalSeconds: number | null;
  callback(): void;
}

/** A clock that moves only when told to. A timeout of 0 needs no time, so it fires by itself. */
export class ManualClock implements Clock {
  private seconds = START_SECONDS;
  private readonly timers = new Set<Timer>();

  get timerCount(): number {
    return this.timers.size;
  }

  getSeconds(): number {
    return this.seconds;
  }

  getDate(): Date {
    return new Date(START_DATE_MILLISECONDS + (this.seconds - START_SECONDS) * 1000);
  }

  setTimeout(callback: () => void, delaySeconds: number): CancelTimer {
    const timer = { dueSeconds: this.seconds + delaySeconds, intervalSeconds: null, callback };
    if (delaySeconds === 0) void Promise.resolve().then(() => this.fireTimer(timer));
    return this.addTimer(timer);
  }

  setInterval(callback: () => void, intervalSeconds: number): CancelTimer {
    return this.addTimer({ dueSeconds: this.seconds + intervalSeconds, intervalSeconds, callback });
  }

  /** Fires the timers that fall due, in order, and lets promises settle after each. */
  async advance(durationSeconds: number): Promise<void> {
    const endSeconds = this.seconds + durationSeconds;
    for (;;) {
      for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn++) await Promise.resolve();
      const [timer] = [...this.timers].sort((a, b) => a.dueSeconds - b.dueSeconds);
      if (!timer || timer.dueSeconds > endSeconds + 1e-9) break;
      this.seconds = timer.dueSeconds;
      this.fireTimer(timer);
    }
    this.seconds = endSeconds;
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  private fireTimer(timer: Timer): void {
    if (!this.timers.has(timer)) return;
    if (timer.intervalSeconds === null) this.timers.delete(timer);
    else timer.dueSeconds += timer.intervalSeconds;
    timer.callback();
  }
}
