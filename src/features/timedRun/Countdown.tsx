import type { ReactElement } from 'react';
import type { RunSession } from '@/core/session/RunSession';

/** Covers the views while the run counts down. */
export function Countdown(_: { session: RunSession }): ReactElement | null {
  return null;
}
