import type { ReactElement } from 'react';
import type { ElementProps } from '../views/ElementProps';

/** Three bindings as an arrow in 3D. */
export function VectorElement(_: ElementProps): ReactElement | null {
  return null;
}
