import type { ReactElement } from 'react';
import type { ElementProps } from './ElementProps';

/** Values in rows. */
export function TableElement(_: ElementProps): ReactElement | null {
  return null;
}
