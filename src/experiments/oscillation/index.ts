import type { Experiment } from '@/core/experiment/schema';

export const OSCILLATION_EXPERIMENTS: Experiment[] = [];
