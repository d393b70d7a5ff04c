import { useEffect, useRef } from 'react';

interface Cancellation {
  /** Returns the signal for a new task, and aborts that of the previous one. */
  renewSignal(): AbortSignal;
  abort(): void;
}

/** Cancels a component's one long task: on request, when the next one starts, and on unmount. */
export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    renewSignal() {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abort: () => controllerRef.current?.abort(),
  };
}
