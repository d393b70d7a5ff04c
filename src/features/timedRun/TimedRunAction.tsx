import type { ReactElement } from 'react';
import type { RunSession } from '@/core/session/RunSession';

/** The toolbar's Timer button and its sheet. */
export function TimedRunAction(_: { session: RunSession }): ReactElement | null {
  return null;
}
