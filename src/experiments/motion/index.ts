import type { Experiment } from '@/core/experiment/schema';
import { acceleration } from './acceleration';
import { gyroscope } from './gyroscope';

export const MOTION_EXPERIMENTS: Experiment[] = [acceleration, gyroscope];
