import convert from 'color-convert';
import { getMedian } from '@/core/common/numbers';
import { runScene } from '@dev/simulation/runScene';
import {
  CARD_COLORS,
  getLinePosition,
  TURNTABLE_PERIOD_SECONDS,
} from '@dev/simulation/scenes/light/colors';
import {
  CARD_LUMINANCES,
  FLICKER_FREQUENCY_HZ,
  SHADOW_SECONDS,
} from '@dev/simulation/scenes/light/lamps';
import { sampleCamera } from '@dev/simulation/scenes/light/sampleCamera';
import { measureStopwatchErrors } from '@dev/simulation/scenes/light/stopwatchErrors';
import { getStatusText } from '@test/sceneHelpers';
import { brightness } from './brightness';
import { brightnessSpectrum } from './brightnessSpectrum';
import { brightnessStopwatch } from './brightnessStopwatch';
import { color } from './color';
import { colorStopwatch } from './colorStopwatch';
import { flicker } from './flicker';

/** A wall of one color in linear light, lit with the strength `getWeight(seconds)`. */
const createWallScene = (linearColor, getWeight = () => 1) => ({
  signals: { camera: sampleCamera([{ getColor: () => linearColor, getWeight }], 'bgra') },
});
const GREY_WALL = createWallScene([0.3, 0.3, 0.3]);

describe('brightness', () => {
  it.each([0, 1, 2])('recovers the luminance of dimmer setting %d', async (index) => {
    const run = await runScene(brightness, { durationSeconds: 2 * index + 1 });

    expect(run.getLastValue('luminance') / CARD_LUMINANCES[index]).toBeCloseTo(1, 1.5);
  });

  it.each([
    [0.3, 'Well exposed'],
    [1.5, 'Overexposed'],
    [0, 'Too dark'],
  ])('reports a wall of luminance %d as "%s"', async (level, expected) => {
    const scene = createWallScene([level, level, level]);

    expect(getStatusText(await runScene(brightness, { durationSeconds: 1, scene }))).toBe(expected);
  });

  it('includes the darker table when the region grows beyond the card', async () => {
    const run = await runScene(brightness, {
      durationSeconds: 1,
      parameters: { regionPercent: 100 },
    });

    expect(run.getLastValue('luminance')).toBeLessThan(0.7 * CARD_LUMINANCES[0]);
  });
});

describe('color', () => {
  it.each([0, 1, 2, 3])('recovers the hue, saturation and value of card %d', async (index) => {
    const [hue, saturation, value] = convert.rgb.hsv.raw(...CARD_COLORS[index]);

    const run = await runScene(color, { durationSeconds: 2 * index + 1 });

    expect(run.getLastValue('hue')).toBeCloseTo(hue, 0);
    expect(100 * run.getLastValue('saturation')).toBeCloseTo(saturation, 0);
    expect(100 * run.getLastValue('value')).toBeCloseTo(value, 0);
  });

  it('names the color', async () => {
    expect(getStatusText(await runScene(color, { durationSeconds: 1 }))).toBe('Orange');
  });

  it('gives no hue for grey', async () => {
    const run = await runScene(color, { durationSeconds: 1, scene: GREY_WALL });

    expect([run.getLastValue('hue'), getStatusText(run)]).toEqual([NaN, 'No colour']);
  });
});

describe('brightness-stopwatch', () => {
  it.each([0.2, 0.35, 0.6])('times each shadow to 1 ms at the threshold %d', async (level) => {
    const run = await runScene(brightnessStopwatch, {
      durationSeconds: 11,
      parameters: { thresholdLevel: level },
    });

    const errors = run.getValues('intervalSeconds').map((value) => value - SHADOW_SECONDS);
    expect(errors).toHaveLength(5);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.001);
  });

  it('has at most a third of the error of the first frame past the threshold', () => {
    const trials = Array.from({ length: 21 }, (_, seed) => measureStopwatchErrors(seed));

    const getMedianError = (key) => getMedian(trials.map((trial) => trial[key]));
    expect(getMedianError('builtInError')).toBeLessThan(getMedianError('firstFrameError') / 3);
  });

  it.each([
    [0.5, 'Waiting'],
    [1.4, 'Running'],
    [2.5, 'Stopped'],
  ])('shows after %d s the status "%s"', async (durationSeconds, expected) => {
    expect(getStatusText(await runScene(brightnessStopwatch, { durationSeconds }))).toBe(expected);
  });

  it('does not trigger on noise around the threshold', async () => {
    // 0.3 in linear light is encoded as 0.584.
    const parameters = { thresholdLevel: 0.584 };

    const run = await runScene(brightnessStopwatch, {
      durationSeconds: 3,
      scene: GREY_WALL,
      parameters,
    });

    expect(run.getValues('crossingTime')).toEqual([]);
  });
});

describe('color-stopwatch', () => {
  it.each([
    [330, 30],
    [100, 180],
  ])('recovers the period with the hue range %d° to %d°', async (hueFromDegrees, hueToDegrees) => {
    const run = await runScene(colorStopwatch, {
      durationSeconds: 8,
      parameters: { hueFromDegrees, hueToDegrees },
    });

    const expected = expect.closeTo(TURNTABLE_PERIOD_SECONDS, 1.5);
    expect(run.getValues('intervalSeconds')).toEqual([expected, expected]);
  });

  it('ignores a mark outside the range', async () => {
    const parameters = { hueFromDegrees: 200, hueToDegrees: 280 };

    const run = await runScene(colorStopwatch, { durationSeconds: 4, parameters });

    expect(run.getValues('crossingTime')).toEqual([]);
  });
});

describe('brightness-spectrum', () => {
  it('finds the position of the green mercury line', async () => {
    const run = await runScene(brightnessSpectrum, { durationSeconds: 1 });

    expect(run.getLastValue('peakPositionPercent')).toBeCloseTo(100 * getLinePosition(546), 0.5);
  });

  it('gives no wavelength before the calibration', async () => {
    const run = await runScene(brightnessSpectrum, { durationSeconds: 1 });

    expect(run.getLastValue('peakWavelengthNanometers')).toBeNaN();
  });

  it('recovers 546 nm when calibrated with two other lines', async () => {
    const [position1, position2] = [436, 611].map((line) => 100 * getLinePosition(line));
    const parameters = { position1, position2, wavelength1: 436, wavelength2: 611 };

    const run = await runScene(brightnessSpectrum, { durationSeconds: 1, parameters });

    expect(run.getLastValue('peakWavelengthNanometers')).toBeCloseTo(546, 0);
  });

  it('gives no position for an evenly lit row', async () => {
    const run = await runScene(brightnessSpectrum, { durationSeconds: 1, scene: GREY_WALL });

    expect([run.getLastValue('peakPositionPercent'), getStatusText(run)]).toEqual([NaN, 'No peak']);
  });
});

describe('flicker', () => {
  it('recovers the frequency to 0.005 Hz', async () => {
    const run = await runScene(flicker, { durationSeconds: 5 });

    expect(run.getLastValue('flickerFrequencyHz')).toBeCloseTo(FLICKER_FREQUENCY_HZ, 2);
  });

  it.each([
    ['steady light', () => 1],
    ['a lamp that is dimmed once', (seconds) => (seconds < 4 ? 1 : 0.4)],
  ])('never gives a frequency for %s', async (_, getWeight) => {
    const scene = createWallScene([0.5, 0.5, 0.5], getWeight);

    const run = await runScene(flicker, { durationSeconds: 9, scene });

    expect(run.getValues('flickerFrequencyHz').filter(Number.isFinite)).toEqual([]);
  });
});
