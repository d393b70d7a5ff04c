import { Engine } from '@/core/engine/Engine';
import { getRetainedRange } from '@/core/reanalysis/reanalyzeRun';
import { runScene } from '@dev/simulation/runScene';
import { sampleSensor } from '@dev/simulation/sampleSensor';
import { createTimes, finishRun, getLastValue } from '@test/engineHelpers';
import { getStatusText } from '@test/sceneHelpers';
import { MOTION_EXPERIMENTS } from '.';

const findExperiment = (id) => MOTION_EXPERIMENTS.find((experiment) => experiment.id === id);
const recordBuiltIn = (id, durationSeconds, options = {}) =>
  runScene(findExperiment(id), { durationSeconds, ...options });

/** Creates a scene from functions of time, by input kind. */
const createScene = (signals) => ({
  signals: Object.fromEntries(
    Object.entries(signals).map(([kind, getValues]) => [
      kind,
      sampleSensor(getValues, { noise: 0.02 }),
    ]),
  ),
});

function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

function expectAllWithin(actual, expected, tolerance) {
  expect(actual).toHaveLength(expected.length);
  actual.forEach((value, index) => expectWithin(value, expected[index], tolerance));
}

describe('raw sensors', () => {
  it('magnetometer keeps the whole run for re-analysis', async () => {
    const { session } = await recordBuiltIn('magnetometer', 6);

    expect(getRetainedRange(session.run)[0]).toBe(0);
  });

  it('acceleration reads g between two shakes', async () => {
    expectWithin(
      (await recordBuiltIn('acceleration', 8)).getLastValue('accelerationMagnitude'),
      9.81,
      0.15,
    );
  });

  it('linear-acceleration finds the amplitude of the shake, without gravity', async () => {
    const run = await recordBuiltIn('linear-acceleration', 8);

    expectWithin(Math.max(...run.getValues('accelerationZ')), 5, 0.25);
  });

  it('gyroscope finds the amplitude of the shake', async () => {
    expectWithin(
      Math.max(...(await recordBuiltIn('gyroscope', 8)).getValues('angularVelocityX')),
      2,
      0.1,
    );
  });

  it('magnetometer finds the strength of the field', async () => {
    expectWithin((await recordBuiltIn('magnetometer', 3)).getLastValue('fieldMagnitude'), 49.2, 1);
  });

  it('magnetometer finds the heading of a tilted phone', async () => {
    expectWithin((await recordBuiltIn('magnetometer', 8)).getLastValue('heading'), 70, 3);
  });

  it('pressure falls by ρgh during the elevator ride', async () => {
    const values = (await recordBuiltIn('pressure', 11)).getValues('pressure');

    expectWithin(values[0] - values.at(-1), 1.375, 0.03);
  });

  it('proximity records its initial state and each change', async () => {
    expect((await recordBuiltIn('proximity', 3.5)).getValues('distance')).toEqual([5, 0, 5, 0, 5]);
  });

  it('light finds the illuminance in the shadow', async () => {
    expectWithin((await recordBuiltIn('light', 1.4)).getLastValue('illuminance'), 16, 1);
  });
});

describe('spectra', () => {
  it('magnetic-spectrum finds the frequency of the magnet', async () => {
    expectWithin(
      (await recordBuiltIn('magnetic-spectrum', 6)).getLastValue('peakFrequencyHz'),
      12.5,
      0.01,
    );
  });

  it('acceleration-spectrum finds the frequency of the drum', async () => {
    const run = await recordBuiltIn('acceleration-spectrum', 4);

    expectWithin(run.getLastValue('peakFrequencyHz'), 1400 / 60, 0.02);
  });

  it('finds a vibration at right angles to gravity at its own frequency', async () => {
    const scene = createScene({
      accelerometer: (t) => ({ x: 0, y: Math.sin(2 * Math.PI * 7 * t), z: 9.81 }),
    });
    const run = await recordBuiltIn('acceleration-spectrum', 4, { scene });

    expectWithin(run.getLastValue('peakFrequencyHz'), 7, 0.02);
  });

  it.each(['x', 'y', 'z'])('finds a vibration along %s if the other axes are constant', (axis) => {
    const engine = new Engine(findExperiment('acceleration-spectrum'));
    const times = createTimes(600, 200);
    const constant = times.map(() => 1);
    const vibration = times.map((t) => Math.sin(2 * Math.PI * 7 * t));
    const channels = { x: constant, y: constant, z: constant, [axis]: vibration };
    engine.appendSamples('accelerometer', { times, channels });
    finishRun(engine);

    expectWithin(getLastValue(engine, 'peakFrequencyHz'), 7, 0.02);
  });

  it('gives no frequency while the phone is turned slowly', async () => {
    const scene = createScene({
      magnetometer: (t) => ({ x: 20 * Math.cos(t / 5), y: 20 * Math.sin(t / 5), z: -45 }),
    });
    const run = await recordBuiltIn('magnetic-spectrum', 8, { scene });

    expect(run.getValues('peakFrequencyHz').filter(Number.isFinite)).toEqual([]);
  });

  it('never gives a frequency for noise', async () => {
    const scene = createScene({ accelerometer: () => ({ x: 0, y: 0, z: 9.81 }) });
    const run = await recordBuiltIn('acceleration-spectrum', 10, { scene });

    expect(run.getValues('peakFrequencyHz').filter(Number.isFinite)).toEqual([]);
  });
});

describe('centripetal', () => {
  it.each([1, 2, 3])('finds the radius within its uncertainty (seed %i)', async (seed) => {
    const run = await recordBuiltIn('centripetal', 10, { seed });

    expectWithin(run.getLastValue('radiusMeters'), 0.12, run.getLastValue('radiusUncertainty'));
    expect(run.getLastValue('radiusUncertainty')).toBeLessThan(0.004);
  });

  it('gives no radius for a rotation around a horizontal axis', async () => {
    const scene = createScene({
      gyroscope: () => ({ x: 6, y: 0, z: 0 }),
      accelerometer: (t) => ({ x: 0, y: 9.81 * Math.sin(6 * t) - 7, z: 9.81 * Math.cos(6 * t) }),
    });

    expect(
      (await recordBuiltIn('centripetal', 5, { scene })).getLastValue('radiusMeters'),
    ).toBeNaN();
  });

  it('warns when the radius changes', async () => {
    const scene = createScene({
      gyroscope: () => ({ x: 0, y: 0, z: 6 }),
      accelerometer: (t) => ({ x: 36 * (0.2 + 0.15 * Math.sin(3 * t)), y: 0, z: 9.81 }),
    });

    expect(getStatusText(await recordBuiltIn('centripetal', 5, { scene }))).toBe('Not a circle');
  });
});

describe('roll', () => {
  it('finds the speed at the foot of the ramp', async () => {
    expectWithin((await recordBuiltIn('roll', 6)).getLastValue('topSpeed'), 1.2, 0.01);
  });

  it('finds the distance up to the stop', async () => {
    expectWithin((await recordBuiltIn('roll', 17.5)).getLastValue('distanceMeters'), 9, 0.02);
  });

  it('gives no speed while the gyroscope is saturated', async () => {
    const scene = createScene({ gyroscope: () => ({ x: 0, y: 34.9, z: 0 }) });

    expect((await recordBuiltIn('roll', 1, { scene })).getLastValue('speed')).toBeNaN();
  });
});

describe('elevator', () => {
  it('finds the height of the ride within its uncertainty', async () => {
    const run = await recordBuiltIn('elevator', 12);

    expectWithin(run.getLastValue('heightMeters'), 12, run.getLastValue('heightUncertainty'));
  });

  it('finds the top speed of 2h/T', async () => {
    const speeds = (await recordBuiltIn('elevator', 12)).getValues('verticalSpeed');

    expectWithin(Math.max(...speeds.filter(Number.isFinite)), 3, 0.25);
  });

  it('finds the peak acceleration of 2πh/T²', async () => {
    const values = (await recordBuiltIn('elevator', 12)).getValues('verticalAcceleration');

    expectWithin(Math.max(...values), 1.178, 0.06);
  });

  it('finds the height from pressure alone', () => {
    const engine = new Engine(findExperiment('elevator'));
    // The standard atmosphere has 1001.29 hPa at 100 m.
    engine.appendSamples('pressure', {
      times: createTimes(2, 1),
      channels: { value: [1013.25, 1001.29] },
    });
    finishRun(engine);

    expectWithin(getLastValue(engine, 'heightMeters'), 100, 0.2);
  });
});

describe('free-fall', () => {
  it('finds the height of each drop and ignores the bounces', async () => {
    expectAllWithin(
      (await recordBuiltIn('free-fall', 10)).getValues('heightMeters'),
      [0.8, 0.8],
      0.01,
    );
  });

  it('gives a quarter of the height for a toss with the same flight time', async () => {
    const run = await recordBuiltIn('free-fall', 4, { parameters: { fallingFraction: 0.5 } });

    expectWithin(run.getLastValue('heightMeters'), 0.2, 0.003);
  });

  it('gives no height when the phone is only lowered quickly', async () => {
    const scene = createScene({
      accelerometer: (t) => ({ x: 0, y: 0, z: t > 1 && t < 1.3 ? 3 : 9.81 }),
    });
    const run = await recordBuiltIn('free-fall', 2, { scene });

    expect([getStatusText(run), run.getLastValue('heightMeters')]).toEqual(['Not weightless', NaN]);
  });
});

describe('inclination', () => {
  it('finds the slope and both tilt angles', async () => {
    const run = await recordBuiltIn('inclination', 6);
    const actual = ['slopeDegrees', 'rightDegrees', 'topDegrees'].map(run.getLastValue);

    expectAllWithin(actual, [6, 3.6, 4.8], 0.4);
  });

  it.each([0, 90, 180, 270])('finds a lean of 10° on the edge at %i°', async (edgeDegrees) => {
    // Turned clockwise, the phone raises its left edge, so "up" moves towards −x.
    const angle = ((edgeDegrees + 10) * Math.PI) / 180;
    const scene = createScene({
      accelerometer: () => ({ x: -9.81 * Math.sin(angle), y: 9.81 * Math.cos(angle), z: 0 }),
    });

    expectWithin(
      (await recordBuiltIn('inclination', 1, { scene })).getLastValue('leanDegrees'),
      10,
      0.4,
    );
  });

  it('gives no angle while the phone accelerates', async () => {
    const scene = createScene({ accelerometer: () => ({ x: 6, y: 0, z: 9.81 }) });

    expect(
      (await recordBuiltIn('inclination', 1, { scene })).getLastValue('slopeDegrees'),
    ).toBeNaN();
  });
});

describe('stopwatches', () => {
  it('motion-stopwatch lists the interval between each pair of knocks', async () => {
    const run = await recordBuiltIn('motion-stopwatch', 8);

    expectAllWithin(run.getValues('intervalSeconds'), [1.25, 1.75, 1.5, 2], 0.003);
  });

  it.each(['proximity-stopwatch', 'light-stopwatch'])('%s lists each interval', async (id) => {
    expectAllWithin(
      (await recordBuiltIn(id, 7)).getValues('intervalSeconds'),
      [1.5, 2, 1.75],
      0.03,
    );
  });
});

describe('magnetic-ruler', () => {
  it('finds the final speed of the cart', async () => {
    expectWithin((await recordBuiltIn('magnetic-ruler', 8.2)).getLastValue('speed'), 0.4, 0.003);
  });

  it('finds the distance from the first magnet to the last one passed', async () => {
    // After 8.2 s the cart is at 2.28 m, past the magnets from 0.2 m to 2.2 m.
    expect((await recordBuiltIn('magnetic-ruler', 8.2)).getLastValue('distanceMeters')).toBeCloseTo(
      2,
    );
  });
});

describe('location', () => {
  it('finds the distance cycled', async () => {
    // The last fix is at about 59.5 s, after 56.5 s at 6 m/s.
    expectWithin((await recordBuiltIn('location', 60.2)).getLastValue('distanceMeters'), 339, 5);
  });

  it('draws a track as wide as the circle', async () => {
    expectWithin(
      Math.max(...(await recordBuiltIn('location', 30)).getValues('eastMeters')),
      50,
      1.5,
    );
  });
});
