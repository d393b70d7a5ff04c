import type { Scene } from '../../Scene';
import { shaking } from './shaking';

export const MOTION_SCENES: Scene[] = [shaking];
