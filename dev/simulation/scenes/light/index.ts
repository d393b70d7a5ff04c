import type { Scene } from '../../Scene';
import { colorCards, lampSpectrum, turntable } from './colors';
import { dimmer, flickeringLamp, lightGate } from './lamps';

export const LIGHT_SCENES: Scene[] = [
  dimmer,
  colorCards,
  lightGate,
  turntable,
  lampSpectrum,
  flickeringLamp,
];
