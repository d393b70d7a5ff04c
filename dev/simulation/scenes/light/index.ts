import type { Scene } from '../../Scene';

export const LIGHT_SCENES: Scene[] = [];
