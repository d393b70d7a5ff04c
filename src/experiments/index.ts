import type { Experiment } from '@/core/experiment/schema';
import { CATEGORIES } from './defineExperiment';
import { LIGHT_EXPERIMENTS } from './light';
import { MOTION_EXPERIMENTS } from './motion';
import { OSCILLATION_EXPERIMENTS } from './oscillation';
import { SOUND_EXPERIMENTS } from './sound';

const ALL_EXPERIMENTS = [
  ...OSCILLATION_EXPERIMENTS,
  ...MOTION_EXPERIMENTS,
  ...SOUND_EXPERIMENTS,
  ...LIGHT_EXPERIMENTS,
];

/** In the order of Home. */
export const BUILT_IN_EXPERIMENTS: readonly Experiment[] = CATEGORIES.flatMap((category) =>
  ALL_EXPERIMENTS.filter((experiment) => experiment.category === category),
);

export function findBuiltInExperiment(id: string): Experiment | undefined {
  return BUILT_IN_EXPERIMENTS.find((experiment) => experiment.id === id);
}
