import type { Scene } from '../../Scene';

export const OSCILLATION_SCENES: Scene[] = [];
