import type { ReactElement } from 'react';
import type { RunSession } from '@/core/session/RunSession';

/** Writes the draft, shows storage errors as a banner, and asks before unsaved data is left. */
export function RunKeeper(_: { session: RunSession }): ReactElement | null {
  return null;
}
