import type { ReactElement } from 'react';

/** Home's plus button: New experiment and Import file. */
export function AddButton(): ReactElement | null {
  return null;
}
