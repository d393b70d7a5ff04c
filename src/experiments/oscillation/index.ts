import type { Experiment } from '@/core/experiment/schema';
import { pendulum } from './pendulum';
import { spring } from './spring';

export const OSCILLATION_EXPERIMENTS: Experiment[] = [pendulum, spring];
