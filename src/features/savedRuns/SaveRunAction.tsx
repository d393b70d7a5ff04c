import type { ReactElement } from 'react';
import type { RunSession } from '@/core/session/RunSession';

/** The toolbar's Save button and its sheet. */
export function SaveRunAction(_: { session: RunSession }): ReactElement | null {
  return null;
}
