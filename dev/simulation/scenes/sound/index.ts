import type { Scene } from '../../Scene';

export const SOUND_SCENES: Scene[] = [];
