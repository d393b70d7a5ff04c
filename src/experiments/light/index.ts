import type { Experiment } from '@/core/experiment/schema';
import { brightness } from './brightness';
import { brightnessSpectrum } from './brightnessSpectrum';
import { brightnessStopwatch } from './brightnessStopwatch';
import { color } from './color';
import { colorStopwatch } from './colorStopwatch';
import { flicker } from './flicker';

export const LIGHT_EXPERIMENTS: Experiment[] = [
  brightness,
  color,
  brightnessStopwatch,
  colorStopwatch,
  brightnessSpectrum,
  flicker,
];
