import type { Scene } from '../Scene';
import { LIGHT_SCENES } from './light';
import { MOTION_SCENES } from './motion';
import { OSCILLATION_SCENES } from './oscillation';
import { SOUND_SCENES } from './sound';

export const SCENES: readonly Scene[] = [
  ...MOTION_SCENES,
  ...OSCILLATION_SCENES,
  ...SOUND_SCENES,
  ...LIGHT_SCENES,
];

/** Returns the first scene that suits a built-in, if there is one. */
export function findSceneForExperiment(experimentId: string): Scene | undefined {
  return SCENES.find((scene) => scene.experimentIds.includes(experimentId));
}
