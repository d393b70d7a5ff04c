import type { ReactElement } from 'react';
import type { ElementProps } from '../views/ElementProps';

/** A gauge, compass or spirit level. */
export function DialElement(_: ElementProps): ReactElement | null {
  return null;
}
