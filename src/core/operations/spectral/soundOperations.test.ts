import * as fc from 'fast-check';
import { getBuffer } from '@/core/buffers/RunData';
import { Random } from '@dev/simulation/Random';
import { createTone } from '@dev/simulation/scenes/sound/tones';
import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getLastValue,
  getValues,
  parseExperiment,
} from '@test/engineHelpers';

const RATE_HZ = 48_000;

/** Feeds `getSample(seconds)` to the input `a` in batches of `batchLength`. */
function runSteps(steps, getSample, { sampleCount = 5000, batchLength = Infinity } = {}) {
  const engine = createTestEngine(steps);
  const times = createTimes(sampleCount, RATE_HZ);
  for (let start = 0; start < sampleCount; start += batchLength) {
    const batchTimes = times.slice(start, start + batchLength);
    feedValues(engine, 'a', batchTimes, batchTimes.map(getSample));
  }
  finishRun(engine);
  return engine;
}

const createStep = (op, outputs, params = {}) => ({ op, inputs: ['a'], outputs, params });

function createNoise(standardDeviation) {
  const random = new Random(5);
  return () => random.getGaussian(standardDeviation);
}

describe('pitch', () => {
  const measurePitch = (getSample) =>
    getLastValue(runSteps([createStep('pitch', ['pitch'])], getSample), 'pitch');

  it.each([
    ['a sine', [1], 4200],
    ['a missing fundamental', [0, 1, 0.8, 0.6], 2000],
    ['a dominant second harmonic', [0.2, 1, 0.3, 0.2], 2000],
  ])('is within 1 cent for %s', (_, amplitudes, maxFrequencyHz) => {
    fc.assert(
      fc.property(fc.integer({ min: 55, max: maxFrequencyHz }), (expected) => {
        const actual = measurePitch(createTone(expected, amplitudes));
        expect(Math.abs(1200 * Math.log2(actual / expected))).toBeLessThan(1);
      }),
      { numRuns: 40 },
    );
  });

  it.each([
    ['noise', createNoise(0.1)],
    ['silence', () => 0],
    ['NaN', () => NaN],
  ])('is NaN for %s', (_, getSample) => {
    expect(measurePitch(getSample)).toBeNaN();
  });

  it('refuses a lowest frequency that needs too many microphone samples', () => {
    const source = {
      inputs: [{ id: 'input', kind: 'microphone', outputs: { value: 'a' } }],
      buffers: [{ id: 'a' }, { id: 'pitch' }],
      steps: [{ id: 'step', ...createStep('pitch', ['pitch'], { minFrequencyHz: 0.25 }) }],
    };
    expect(() => parseExperiment(source)).toThrow('need 10 s of data at once');
  });
});

describe('level', () => {
  const step = createStep('level', ['level', 'rms', 'peak'], { windowSeconds: 0.1 });

  it('gives a sine of amplitude 0.1 the level −20 dB, whatever its offset', () => {
    const engine = runSteps([step], (t) => 0.5 + 0.1 * Math.sin(2 * Math.PI * 1000 * t));
    expect(getLastValue(engine, 'level')).toBeCloseTo(-20, 2);
    expect(getLastValue(engine, 'rms')).toBeCloseTo(0.1 / Math.SQRT2, 4);
  });

  it('takes the peak from either sign and skips NaN', () => {
    const engine = runSteps([step], (_, index) => [0.2, NaN, -0.7][index % 3]);
    expect(getLastValue(engine, 'peak')).toBe(0.7);
  });

  it('yields nothing until the window is full', () => {
    expect(getValues(runSteps([step], Math.sin, { sampleCount: 4000 }), 'level')).toEqual([]);
  });
});

describe('envelope', () => {
  const step = createStep('envelope', ['envelope']);
  function createRisingNoise() {
    const getNoise = createNoise(1);
    return (seconds) => (seconds < 0.05 ? 0 : 10 * (seconds - 0.05) * getNoise());
  }

  it('rises through any level within one sample of the signal', () => {
    fc.assert(
      fc.property(fc.double({ min: 0.01, max: 1, noNaN: true }), (level) => {
        const threshold = { op: 'threshold', inputs: ['envelope', `${level}`], outputs: ['time'] };
        const engine = runSteps([step, threshold], createRisingNoise());
        const index = getValues(engine, 'a').findIndex((value) => Math.abs(value) >= level);
        const errorSamples = getValues(engine, 'time')[0] * RATE_HZ - (index + 1);
        expect(Math.abs(errorSamples)).toBeLessThan(1);
      }),
      { numRuns: 25 },
    );
  });

  it('does not depend on the batch boundaries', () => {
    const [expected, actual] = [Infinity, 7].map((batchLength) =>
      getBuffer(runSteps([step], createRisingNoise(), { batchLength }), 'envelope'),
    );
    expect([actual.getTimes(), actual.getValues()]).toEqual([
      expected.getTimes(),
      expected.getValues(),
    ]);
  });

  it('forgets a peak after two hold times', () => {
    const engine = runSteps([step], (_, index) => (index === 9 ? -1 : 0), { sampleCount: 2000 });
    expect(getValues(engine, 'envelope')).toEqual([0, 0, 1, 1, 0]);
  });

  it('yields fewer than 200 values for a second of noise', () => {
    const engine = runSteps([step], createNoise(0.1), { sampleCount: RATE_HZ });
    expect(getValues(engine, 'envelope').length).toBeLessThan(200);
  });

  it('yields nothing for NaN', () => {
    expect(
      getValues(
        runSteps([step], () => NaN),
        'envelope',
      ),
    ).toEqual([]);
  });
});

describe('trigger', () => {
  const step = createStep('trigger', ['waveform', 'time']);

  it('cuts the same piece of a wave with several peaks, whatever its phase', () => {
    const tone = createTone(220, [0.2, 0.12, 0.1, 0.05]);
    const cutAt = (delaySeconds) =>
      getValues(
        runSteps([step], (t) => tone(t + delaySeconds)),
        'waveform',
      );
    const expected = cutAt(0).map((value) => expect.closeTo(value, 1));
    for (const delaySeconds of [0.0007, 0.0019, 0.0033]) {
      expect(cutAt(delaySeconds)).toEqual(expected);
    }
  });

  it('shows a constant from the start of the window', () => {
    const engine = runSteps([step], () => 0.25);
    expect(getValues(engine, 'time')[0]).toBe(0);
    expect(new Set(getValues(engine, 'waveform'))).toEqual(new Set([0.25]));
  });
});

describe('peak', () => {
  function findPeakHz(getSample) {
    const steps = [
      createStep('fft', ['spectrum'], { minFrequencyHz: 500 }),
      { op: 'peak', inputs: ['spectrum'], outputs: ['position'] },
    ];
    return getLastValue(runSteps(steps, getSample), 'position');
  }

  it('passes over a higher value at the end of the array', () => {
    const getNoise = createNoise(0.01);
    const [loudTone, quietTone] = [createTone(495, [1]), createTone(3000, [0.1])];
    expect(findPeakHz((t) => loudTone(t) + quietTone(t) + getNoise())).toBeCloseTo(3000, 0);
  });

  it.each([
    ['noise', createNoise(0.1)],
    ['an empty array', () => NaN],
  ])('is NaN for %s', (_, getSample) => {
    expect(findPeakHz(getSample)).toBeNaN();
  });
});
