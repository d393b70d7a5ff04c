import type { Experiment } from '@/core/experiment/schema';
import { acousticStopwatch } from './acousticStopwatch';
import { audioSpectrum } from './audioSpectrum';
import { bounce } from './bounce';
import { doppler } from './doppler';
import { microphone } from './microphone';
import { pitch } from './pitch';
import { sonar } from './sonar';
import { soundLevel } from './soundLevel';
import { toneGenerator } from './toneGenerator';

export const SOUND_EXPERIMENTS: Experiment[] = [
  microphone,
  bounce,
  sonar,
  audioSpectrum,
  pitch,
  soundLevel,
  doppler,
  acousticStopwatch,
  toneGenerator,
];
