/** Progress and cancellation of a long read or write. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Throws if the task was cancelled, which rolls its transaction back. */
export function reportProgress({ signal, onProgress }: TaskOptions, fraction: number): void {
  if (signal?.aborted) throw new Error('the task was cancelled through options.signal');
  onProgress?.(fraction);
}
