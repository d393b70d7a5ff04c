import type { ReactElement } from 'react';
import type { ElementProps } from '../views/ElementProps';

/** A spectrum's history as an image. */
export function SpectrogramElement(_: ElementProps): ReactElement | null {
  return null;
}
