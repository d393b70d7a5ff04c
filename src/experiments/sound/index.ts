import type { Experiment } from '@/core/experiment/schema';

export const SOUND_EXPERIMENTS: Experiment[] = [];
