import { useEffect, useRef } from 'react';
import type { CancelTimer } from '@/core/common/Clock';
import { TICK_SECONDS } from '@/core/session/Acquisition';
import { useServices } from '@/services/ServicesContext';

/** Calls `callback` at most once per tick: at once, and then with the latest value. */
export function useThrottledCallback(callback: (value: number) => void): (value: number) => void {
  const { clock } = useServices();
  const cancelTimer = useRef<CancelTimer | null>(null);
  const pendingValue = useRef<number | null>(null);

  useEffect(() => () => cancelTimer.current?.(), []);

  function flushValue(): void {
    const value = pendingValue.current;
    pendingValue.current = null;
    cancelTimer.current = value === null ? null : clock.setTimeout(flushValue, TICK_SECONDS);
    if (value !== null) callback(value);
  }

  return (value) => {
    pendingValue.current = value;
    if (!cancelTimer.current) flushValue();
  };
}
