import type { Experiment } from '@/core/experiment/schema';

export const LIGHT_EXPERIMENTS: Experiment[] = [];
