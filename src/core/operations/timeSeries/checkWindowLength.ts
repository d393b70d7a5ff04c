import type { BufferInfo } from '../../experiment/plan';
import { MAX_BUFFER_LENGTH } from '../../experiment/schema';
import type { StepError } from '../types';

export const MAX_WINDOW_SECONDS = 600;

/** Refuses a window that would hold more samples than a buffer may. */
export function checkWindowLength({ rateHz }: BufferInfo, windowSeconds: number): StepError | null {
  const maxSeconds = Math.floor(MAX_BUFFER_LENGTH / rateHz);
  if (windowSeconds <= maxSeconds) return null;
  return { mode: 'error', message: `For data this fast, "Window" can be at most ${maxSeconds} s.` };
}
