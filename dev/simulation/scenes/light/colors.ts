import type { Scene } from '../../Scene';
import type { Color, Layer } from './FrameRenderer';
import { DIM_ROOM, drawCardOnTable } from './pictures';
import { sampleCamera } from './sampleCamera';

/** 8-bit sRGB. Each card is shown for 2 s. */
export const CARD_COLORS: readonly Color[] = [
  [230, 126, 34],
  [46, 170, 96],
  [41, 98, 220],
  [214, 48, 42],
];
const CARD_SECONDS = 2;

export const TURNTABLE_PERIOD_SECONDS = 1.8;
const RED_SECTOR_FRACTION = 0.25;

/** The lines of a fluorescent lamp. */
const EMISSION_LINES: { wavelengthNanometers: number; color: Color }[] = [
  { wavelengthNanometers: 436, color: [0.16, 0.04, 0.9] },
  { wavelengthNanometers: 488, color: [0, 0.2, 0.4] },
  { wavelengthNanometers: 546, color: [0.16, 0.88, 0] },
  { wavelengthNanometers: 586, color: [0.32, 0.2, 0] },
  { wavelengthNanometers: 611, color: [0.92, 0.24, 0] },
];
const LINE_WIDTH = 0.016;

/** Returns where the grating puts a wavelength, from 0 to 1 across the picture. */
export function getLinePosition(wavelengthNanometers: number): number {
  return (wavelengthNanometers - 390) / 280;
}

function decodeColor([red, green, blue]: Color): Color {
  const decodeLevel = (level: number): number => ((level / 255 + 0.055) / 1.055) ** 2.4;
  return [decodeLevel(red), decodeLevel(green), decodeLevel(blue)];
}

function createCardLayer(color: Color, isShown: (seconds: number) => boolean): Layer {
  return {
    getColor: drawCardOnTable(decodeColor(color)),
    getWeight: (seconds) => (isShown(seconds) ? 1 : 0),
  };
}

function isRedSectorInView(seconds: number): boolean {
  return (seconds / TURNTABLE_PERIOD_SECONDS + 0.7) % 1 < RED_SECTOR_FRACTION;
}

function drawSpectrum(x: number, y: number): Color {
  const slit = 1 / (1 + Math.exp((Math.abs(y - 0.5) - 0.2) / 0.015));
  const sumLines = (channel: number): number =>
    EMISSION_LINES.reduce((sum, { wavelengthNanometers, color }) => {
      const distance = (x - getLinePosition(wavelengthNanometers)) / LINE_WIDTH;
      const profile = 0.95 * Math.exp(-(distance ** 2)) + 0.04 * Math.exp(-((distance / 7) ** 2));
      return sum + slit * color[channel] * profile;
    }, 0);
  return [sumLines(0), sumLines(1), sumLines(2)];
}

export const colorCards: Scene = {
  id: 'color-cards',
  title: 'Coloured cards',
  experimentIds: ['color'],
  isDefault: true,
  signals: {
    camera: sampleCamera(
      CARD_COLORS.map((color, index) =>
        createCardLayer(color, (t) => Math.floor(t / CARD_SECONDS) % CARD_COLORS.length === index),
      ),
      'bgra',
    ),
  },
};

export const turntable: Scene = {
  id: 'turntable',
  title: `Red mark passing every ${TURNTABLE_PERIOD_SECONDS} s`,
  experimentIds: ['color-stopwatch'],
  signals: {
    camera: sampleCamera(
      [
        createCardLayer(CARD_COLORS[3], isRedSectorInView),
        createCardLayer(CARD_COLORS[1], (seconds) => !isRedSectorInView(seconds)),
      ],
      'rgba',
    ),
  },
};

export const lampSpectrum: Scene = {
  id: 'lamp-spectrum',
  title: 'Fluorescent lamp through a grating',
  experimentIds: ['brightness-spectrum'],
  signals: {
    camera: sampleCamera(
      [
        { ...DIM_ROOM, getWeight: () => 0.3 },
        { getColor: drawSpectrum, getWeight: () => 1 },
      ],
      'rgba',
    ),
  },
};
