import { getMedian } from '@/core/common/numbers';
import { GRAVITY } from '@dev/simulation/physics';
import { Random } from '@dev/simulation/Random';
import { runScene } from '@dev/simulation/runScene';
import {
  createRandomPendulum,
  simulatePendulum,
} from '@dev/simulation/scenes/oscillation/simulatePendulum';
import { getStatusText } from '@test/sceneHelpers';
import { pendulum } from './pendulum';

const SWING = { lengthMeters: 0.8, amplitudeDegrees: 15, orientation: [1, 2, 3] };

const createScene = (options) => ({ signals: simulatePendulum({ ...SWING, ...options }) });

function recordSwing(options, durationSeconds = 15, parameters = {}) {
  return runScene(pendulum, {
    scene: createScene(options),
    durationSeconds,
    seed: options.seed,
    parameters: { lengthMeters: options.lengthMeters ?? SWING.lengthMeters, ...parameters },
  });
}

const getRelativeError = (run) => Math.abs(run.getLastValue('gravity') / GRAVITY - 1);

describe('swings of 0.25 to 1.5 m and 5° to 30° in any orientation', () => {
  const errors = [];
  beforeAll(async () => {
    const random = new Random(7);
    for (let seed = 0; seed < 31; seed++) {
      errors.push(getRelativeError(await recordSwing({ ...createRandomPendulum(random), seed })));
    }
  });

  it('gives g within 0.1 %', () => {
    expect(Math.max(...errors)).toBeLessThan(0.001);
  });

  it('has a median error of at most 0.03 %', () => {
    expect(getMedian(errors)).toBeLessThanOrEqual(0.0003);
  });
});

it('measures the amplitude of the swing', async () => {
  const run = await recordSwing({ amplitudeDegrees: 20, dampingRate: 0 }, 6);

  expect(run.getLastValue('amplitudeDegrees')).toBeCloseTo(19.8, 0);
});

it('corrects for an amplitude that decays from 50° to 5°', async () => {
  const run = await recordSwing({ amplitudeDegrees: 50, dampingRate: 0.05 }, 40);

  expect(getRelativeError(run)).toBeLessThan(0.002);
});

it('gives 4π²L/T² with the amplitude correction off', async () => {
  const run = await recordSwing({ amplitudeDegrees: 30 }, 8, { amplitudeCorrection: 0 });

  const expected = (4 * Math.PI ** 2 * 0.8) / run.getLastValue('periodSeconds') ** 2;
  expect(run.getLastValue('gravity')).toBeCloseTo(expected, 9);
});

it('corrects g when L is corrected after the swing', async () => {
  const run = await recordSwing({}, 15, { lengthMeters: 0.5 });

  run.session.setParameter('lengthMeters', 0.8);
  await run.clock.advance(1);

  expect(getRelativeError(run)).toBeLessThan(0.001);
});

it.each([1, 2, 3, 4, 5])('ignores the hand before and after the swing (seed %d)', async (seed) => {
  const handling = { releaseSeconds: 2 + seed / 3, catchSeconds: 20 + seed / 2, wobbleRate: 1 };

  expect(getRelativeError(await recordSwing({ ...handling, seed }, 45))).toBeLessThan(0.002);
});

it.each([
  { amplitudeDegrees: 80, periodSeconds: 20 },
  { amplitudeDegrees: 15, periodSeconds: 4.3 },
  { amplitudeDegrees: 3, periodSeconds: 0.7 },
])('follows the swing while the phone twists by %j', async (twist) => {
  expect(getRelativeError(await recordSwing({ twist }, 25))).toBeLessThan(0.002);
});

it('measures a new swing after a pause on its own', async () => {
  const run = await recordSwing({}, 20);
  run.simulator.chooseScene = () => createScene({ lengthMeters: 0.4 });
  run.session.setParameter('lengthMeters', 0.4);

  await run.session.play();
  await run.clock.advance(10);

  expect(getRelativeError(run)).toBeLessThan(0.001);
});

it('gives no number for a phone at rest', async () => {
  const run = await recordSwing({ amplitudeDegrees: 0 }, 30);

  expect(run.getValues('gravity').filter(Number.isFinite)).toEqual([]);
});

it.each([12, 15, 39])('gives no number while the phone is only held (seed %d)', async (seed) => {
  const run = await recordSwing({ releaseSeconds: Infinity, seed }, 30);

  expect(run.getValues('gravity').filter(Number.isFinite)).toEqual([]);
});

it.each([
  // The phone's size alone: 0.15² / (12 · 0.8²).
  [0, 0.00293],
  [0.02, Math.hypot(0.00293, 0.02 / 0.8)],
])('combines the size of the phone with an uncertainty of L of %d m', async (meters, expected) => {
  const run = await recordSwing({}, 15, { lengthUncertaintyMeters: meters });

  expect(run.getLastValue('gravityUncertainty') / GRAVITY).toBeCloseTo(expected, 3);
});

it.each([
  ['Waiting', {}, 2, {}],
  ['Too few swings', {}, 6, {}],
  ['Steady swing', {}, 12, {}],
  ['Swing ended', { catchSeconds: 12 }, 22, {}],
  ['Check L', {}, 12, { lengthMeters: 0.5 }],
  ['String too short', { lengthMeters: 0.15 }, 8, {}],
])('shows the status "%s"', async (expected, options, durationSeconds, parameters) => {
  expect(getStatusText(await recordSwing(options, durationSeconds, parameters))).toBe(expected);
});

async function recordTrials(lengthErrorMeters) {
  const run = await recordSwing({}, 0.5);
  const { session, simulator, clock } = run;
  for (const lengthMeters of [0.4, 0.7, 1]) {
    await session.clear();
    simulator.chooseScene = () => createScene({ lengthMeters });
    session.setParameter('lengthMeters', lengthMeters + lengthErrorMeters);
    await session.play();
    await clock.advance(12);
    session.pause();
    session.pressButton(['trialLengthMeters']);
  }
  return run;
}

it('fits g to a series of trials whose lengths are all 3 cm too short', async () => {
  const run = await recordTrials(-0.03);

  expect(run.getLastValue('fittedGravity')).toBeCloseTo(GRAVITY, 2);
});

it('keeps the uncertainty of L and the size of the phone when the trials line up', async () => {
  const run = await recordTrials(0);

  const slopeErrorFromLength = 0.002 / Math.sqrt(0.3 ** 2 + 0.3 ** 2);
  const expected = GRAVITY * Math.hypot(slopeErrorFromLength, 0.15 ** 2 / (12 * 0.7 ** 2));
  expect(run.getLastValue('fittedGravityUncertainty')).toBeCloseTo(expected, 3);
});

it.each([2, 3])('fits no g to %d points that were kept from one swing', async (pointCount) => {
  const run = await recordSwing({}, 8);
  await run.session.play();
  await run.clock.advance(8);
  for (let index = 0; index < pointCount; index++) {
    // The decaying amplitude shortens T a little, so the lengths decrease for a positive slope.
    run.session.setParameter('lengthMeters', 0.8 - 0.1 * index);
    run.session.setParameter('amplitudeCorrection', 0);
    await run.clock.advance(3);
    run.session.pressButton(['trialLengthMeters']);
  }

  expect(run.getLastValue('fittedGravity')).toBeNaN();
});
