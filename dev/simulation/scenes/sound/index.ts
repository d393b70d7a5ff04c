import type { Scene } from '../../Scene';
import { echoRoom } from './echoRoom';
import { bouncingBall, claps } from './impacts';
import { passingSource } from './passingSource';
import { melody, referenceTone, sungVowel, swellingHum, weakFundamental } from './tones';

export const SOUND_SCENES: Scene[] = [
  referenceTone,
  sungVowel,
  melody,
  weakFundamental,
  swellingHum,
  echoRoom,
  passingSource,
  claps,
  bouncingBall,
];
