import { runScene } from '@dev/simulation/runScene';
import {
  CLAPS,
  createImpacts,
  DROP_HEIGHT_METERS,
  KEPT_ENERGY_FRACTION,
} from '@dev/simulation/scenes/sound/impacts';
import { correctParameter, createRoomScene, getStatusText } from '@test/sceneHelpers';
import { acousticStopwatch } from './acousticStopwatch';
import { bounce } from './bounce';

describe('acoustic-stopwatch', () => {
  const expectedIntervals = CLAPS.slice(1).map((clap, i) => clap.seconds - CLAPS[i].seconds);

  it('times ringing claps of different strengths within 0.1 ms, each of them once', async () => {
    const run = await runScene(acousticStopwatch, { durationSeconds: 7.5 });
    const errors = run.getValues('intervalSeconds').map((t, i) => t - expectedIntervals[i]);
    expect(errors).toHaveLength(expectedIntervals.length);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.0001);
  });

  it('counts a clap that rings for a second once', async () => {
    const scene = createRoomScene([createImpacts([{ seconds: 0.2, amplitude: 0.9 }], 0.5)]);
    const run = await runScene(acousticStopwatch, { durationSeconds: 2.5, scene });
    expect(run.getLastValue('soundCount')).toBe(1);
  });

  it('finds the missed claps when the threshold is lowered after the measurement', async () => {
    const parameters = { thresholdLevel: 1 };
    const run = await runScene(acousticStopwatch, { durationSeconds: 2.5, parameters });
    expect(run.getValues('intervalSeconds')).toEqual([]);

    await correctParameter(run, 'thresholdLevel', 0.1);
    expect(run.getValues('intervalSeconds')).toEqual([expect.closeTo(expectedIntervals[0], 3)]);
  });

  it('says so when the background is too loud for the threshold', async () => {
    const scene = createRoomScene([], 0.05);
    const run = await runScene(acousticStopwatch, { durationSeconds: 1.5, scene });
    expect(getStatusText(run)).toBe('Too noisy');
  });
});

describe('bounce', () => {
  it('recovers the first height and the energy kept, within its uncertainty', async () => {
    const run = await runScene(bounce, { durationSeconds: 8 });
    const error = run.getLastValue('meanKeptPercent') - 100 * KEPT_ENERGY_FRACTION;
    const expectedHeight = 100 * DROP_HEIGHT_METERS * KEPT_ENERGY_FRACTION;

    expect(Math.abs(run.getValues('heightCentimeters')[0] - expectedHeight)).toBeLessThan(2);
    expect(Math.abs(error)).toBeLessThan(2 * run.getLastValue('keptUncertainty'));
    expect(run.getLastValue('keptUncertainty')).toBeLessThan(0.5);
  });

  it('does not take the wait between two drops for a flight', async () => {
    const run = await runScene(bounce, { durationSeconds: 15 });
    expect(run.getLastValue('meanKeptPercent')).toBeCloseTo(100 * KEPT_ENERGY_FRACTION, 0);
  });

  it('leaves out the last bounces, which are too quick to tell apart', async () => {
    const impacts = [];
    for (let seconds = 0.2, flight = 0.4; flight > 0.02; flight *= Math.sqrt(0.8)) {
      impacts.push({ seconds, amplitude: 0.3 });
      seconds += flight;
    }
    const scene = createRoomScene([createImpacts(impacts, 0.004)]);
    const run = await runScene(bounce, { durationSeconds: 4, scene });
    expect(run.getLastValue('meanKeptPercent')).toBeCloseTo(80, 1);
  });

  it('warns when a missed bounce spoils the average', async () => {
    const impacts = [0.2, 0.9, 1.5, 2.45, 2.83, 3.15].map((seconds) => ({
      seconds,
      amplitude: 0.3,
    }));
    const scene = createRoomScene([createImpacts(impacts, 0.006)]);
    const run = await runScene(bounce, { durationSeconds: 3.5, scene });
    expect(getStatusText(run)).toBe('Uneven bounces');
  });
});
