import { runScene } from '@dev/simulation/runScene';
import { simulateSpring } from '@dev/simulation/scenes/oscillation/simulateSpring';
import { spring } from './spring';

const BOUNCE = { massKilograms: 0.3, springConstant: 25, amplitudeMeters: 0.02 };

function recordBounce(options, durationSeconds = 12) {
  const bounce = { ...BOUNCE, orientation: [0.4, 1, 2], ...options };
  return runScene(spring, {
    scene: { signals: simulateSpring(bounce) },
    durationSeconds,
    parameters: { massKilograms: bounce.massKilograms },
  });
}

const getRelativeError = (run, expected = BOUNCE.springConstant) =>
  Math.abs(run.getLastValue('springConstant') / expected - 1);

it('recovers the 20 N/m of its default scene with its default mass', async () => {
  const run = await runScene(spring, { durationSeconds: 10 });

  expect(getRelativeError(run, 20)).toBeLessThan(0.001);
});

it('gives the frequency √(k/m)/2π', async () => {
  const run = await recordBounce({});

  expect(run.getLastValue('frequencyHz')).toBeCloseTo(Math.sqrt(25 / 0.3) / (2 * Math.PI), 3);
});

it.each([
  ['stiff', { springConstant: 1100, amplitudeMeters: 0.001 }, 5],
  ['soft', { springConstant: 0.5, amplitudeMeters: 0.5 }, 30],
])('measures a %s spring', async (_, options, durationSeconds) => {
  const run = await recordBounce(options, durationSeconds);

  expect(getRelativeError(run, options.springConstant)).toBeLessThan(0.002);
});

it('ignores swaying and the hand before and after', async () => {
  const run = await recordBounce(
    { releaseSeconds: 4, catchSeconds: 14, swayAcceleration: 0.6 },
    30,
  );

  expect(getRelativeError(run)).toBeLessThan(0.001);
});

it('keeps the result of a rubber band that stops within seconds', async () => {
  const run = await recordBounce(
    { dampingRate: 0.8, amplitudeMeters: 0.05, swayAcceleration: 0 },
    30,
  );

  expect(getRelativeError(run)).toBeLessThan(0.01);
});

it('carries the uncertainty of the mass over to k', async () => {
  const run = await recordBounce({});

  expect(run.getLastValue('springConstantUncertainty')).toBeCloseTo((25 * 0.002) / 0.3, 2);
});
