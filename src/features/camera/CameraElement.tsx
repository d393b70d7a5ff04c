import type { ReactElement } from 'react';
import type { ElementProps } from '../views/ElementProps';

/** The live camera preview with the measured region. */
export function CameraElement(_: ElementProps): ReactElement | null {
  return null;
}
