import type { ReactElement } from 'react';
import type { RunSource } from '@/core/session/RunSource';

/** The toolbar's Export button and its sheet. */
export function ExportAction(_: { source: RunSource; runName: string }): ReactElement | null {
  return null;
}
