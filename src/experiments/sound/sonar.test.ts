import { selectSamples } from '@/core/engine/SampleBatch';
import { runScene } from '@dev/simulation/runScene';
import { recordEchoes } from '@dev/simulation/scenes/sound/echoRoom';
import {
  correctParameter,
  createMicrophoneScene,
  getStatusText,
  NOISE_SCENE,
} from '@test/sceneHelpers';
import { sonar } from './sonar';

describe('sonar', () => {
  const measureWall = (distanceMeters, latencySeconds, sampleRateHz = 48_000) => {
    const signal = recordEchoes(() => distanceMeters, latencySeconds);
    const scene = createMicrophoneScene((context) => {
      context.speaker.sampleRateHz = sampleRateHz;
      return signal(context);
    });
    return runScene(sonar, { durationSeconds: 0.6, scene });
  };

  describe.each([44_100, 48_000])('at %d Hz', (sampleRateHz) => {
    it.each([0.4, 0.77, 1.5, 2.31, 3])(
      'is within 1 cm at %d m, for latencies from 10 to 200 ms',
      async (expected) => {
        for (const latencySeconds of [0.01, 0.0427, 0.0831, 0.1379, 0.2]) {
          const run = await measureWall(expected, latencySeconds, sampleRateHz);
          expect(Math.abs(run.getLastValue('distanceMeters') - expected)).toBeLessThan(0.01);
        }
      },
    );
  });

  it('keeps the echo while the phone walks from 2 m to 1.2 m', async () => {
    const distances = (await runScene(sonar, { durationSeconds: 7 })).getValues('distanceMeters');
    const steps = distances.slice(2).map((distance, index) => distance - distances[index + 1]);
    expect(distances.at(-1)).toBeCloseTo(1.2, 1);
    expect(Math.max(...steps.map(Math.abs))).toBeLessThan(0.1);
  });

  it('says "No echo" without a reflector', async () => {
    const run = await runScene(sonar, { durationSeconds: 3, scene: NOISE_SCENE });
    expect(run.getValues('distanceMeters').filter(Number.isFinite)).toEqual([]);
    expect(getStatusText(run)).toBe('No echo');
  });

  it('recovers from a dropout in the first window', async () => {
    const signal = recordEchoes(() => 2, 0.01);
    const scene = createMicrophoneScene((context) => {
      const generateSamples = signal(context);
      return (endSeconds) => {
        const batch = generateSamples(endSeconds);
        const indices = [...batch.times.keys()];
        const isKept = (index) => Math.abs(batch.times[index] - 0.08) > 0.002;
        return selectSamples(batch, indices.filter(isKept));
      };
    });
    const run = await runScene(sonar, { durationSeconds: 0.6, scene });
    expect(run.getLastValue('distanceMeters')).toBeCloseTo(2, 2);
  });

  it('applies a speed of sound that is corrected after the measurement', async () => {
    const run = await measureWall(2, 0.05);
    const expected = (run.getLastValue('distanceMeters') * 331) / 343;
    await correctParameter(run, 'speedOfSound', 331);
    expect(run.getLastValue('distanceMeters')).toBeCloseTo(expected, 9);
  });
});
