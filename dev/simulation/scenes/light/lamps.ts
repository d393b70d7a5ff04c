import type { Scene } from '../../Scene';
import { DIM_ROOM, drawCardOnTable, drawLamp } from './pictures';
import { sampleCamera } from './sampleCamera';

/** The luminance of the card at each setting of the dimmer, for 2 s each. */
export const CARD_LUMINANCES = [0.2, 0.4, 0.8, 0.5];
const SETTING_SECONDS = 2;
const FADE_SECONDS = 0.5;

export const SHADOW_SECONDS = 0.742;
const FIRST_SHADOW_START_SECONDS = 0.9;
/** No multiple of a frame interval, so that each shadow starts at another phase of a frame. */
const SHADOW_PERIOD_SECONDS = 2.137;

export const FLICKER_FREQUENCY_HZ = 7.3;

function getDimmerLevel(seconds: number): number {
  const settingIndex = Math.floor(seconds / SETTING_SECONDS);
  const level = CARD_LUMINANCES[settingIndex % CARD_LUMINANCES.length];
  const nextLevel = CARD_LUMINANCES[(settingIndex + 1) % CARD_LUMINANCES.length];
  const fade = Math.max(0, 1 - (SETTING_SECONDS - (seconds % SETTING_SECONDS)) / FADE_SECONDS);
  return level + ((nextLevel - level) * (1 - Math.cos(Math.PI * fade))) / 2;
}

function getBeamTransmission(seconds: number): number {
  const shadowSeconds = (seconds % SHADOW_PERIOD_SECONDS) - FIRST_SHADOW_START_SECONDS;
  return shadowSeconds >= 0 && shadowSeconds < SHADOW_SECONDS ? 0 : 1;
}

function getFlickerLevel(seconds: number): number {
  return 0.55 + 0.35 * Math.sin(2 * Math.PI * FLICKER_FREQUENCY_HZ * seconds);
}

export const dimmer: Scene = {
  id: 'dimmer',
  title: 'White card under a dimmed lamp',
  experimentIds: ['brightness'],
  signals: {
    camera: sampleCamera(
      [{ getColor: drawCardOnTable([1, 1, 1]), getWeight: getDimmerLevel }],
      'bgra',
    ),
  },
};

export const lightGate: Scene = {
  id: 'light-gate',
  title: `Lamp blocked for ${SHADOW_SECONDS} s`,
  experimentIds: ['brightness-stopwatch'],
  signals: {
    camera: sampleCamera(
      [DIM_ROOM, { getColor: drawLamp, getWeight: getBeamTransmission }],
      'rgba',
    ),
  },
};

export const flickeringLamp: Scene = {
  id: 'flickering-lamp',
  title: `Lamp flickering at ${FLICKER_FREQUENCY_HZ} Hz`,
  experimentIds: ['flicker'],
  signals: {
    camera: sampleCamera([DIM_ROOM, { getColor: drawLamp, getWeight: getFlickerLevel }], 'bgra'),
  },
};
