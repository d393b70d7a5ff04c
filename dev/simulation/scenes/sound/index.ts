import type { Scene } from '../../Scene';
import { referenceTone } from './tones';

export const SOUND_SCENES: Scene[] = [referenceTone];
