export type CancelTimer = () => void;

export interface Clock {
  /** Monotonic time with an arbitrary origin. */
  getSeconds(): number;
  getDate(): Date;
  setTimeout(callback: () => void, delaySeconds: number): CancelTimer;
  setInterval(callback: () => void, intervalSeconds: number): CancelTimer;
}

export function createSystemClock(): Clock {
  return {
    getSeconds: () => performance.now() / 1000,
    getDate: () => new Date(),
    setTimeout(callback, delaySeconds) {
      const handle = setTimeout(callback, delaySeconds * 1000);
      return () => clearTimeout(handle);
    },
    setInterval(callback, intervalSeconds) {
      const handle = setInterval(callback, intervalSeconds * 1000);
      return () => clearInterval(handle);
    },
  };
}

export function waitForDelay(clock: Clock, delaySeconds: number): Promise<void> {
  return new Promise((resolve) => clock.setTimeout(resolve, delaySeconds));
}

/** Lets pending input events, timers and rendering run between two slices of a long task. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return waitForDelay(clock, 0);
}
