import type { ReactElement } from 'react';
import type { RunSession } from '@/core/session/RunSession';

/** The toolbar's Remote button and its sheet. The server runs while this is mounted. */
export function RemoteAction(_: { session: RunSession }): ReactElement | null {
  return null;
}
