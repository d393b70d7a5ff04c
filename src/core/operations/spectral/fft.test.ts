import * as fc from 'fast-check';
import { Random } from '@dev/simulation/Random';
import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getLastValue,
  getValues,
} from '@test/engineHelpers';

const OUTPUT_IDS = ['magnitude', 'frequency', 'peak', 'amplitude', 'prominence'];

function runFft(times, values, params = {}, options = {}) {
  const step = { op: 'fft', inputs: ['a'], outputs: OUTPUT_IDS, params };
  const engine = createTestEngine([step], options);
  feedValues(engine, 'a', times, values);
  finishRun(engine);
  return engine;
}

const sampleSine = (times, frequencyHz, amplitude = 1, offset = 0) =>
  times.map((time) => offset + amplitude * Math.sin(2 * Math.PI * frequencyHz * time + 0.7));

function getDirectMagnitudes(values, size) {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return Array.from({ length: size / 2 + 1 }, (_, bin) => {
    const sumTerms = (getFactor) =>
      values.reduce((sum, v, i) => sum + (v - mean) * getFactor((2 * Math.PI * bin * i) / size), 0);
    return (2 * Math.hypot(sumTerms(Math.cos), sumTerms(Math.sin))) / values.length;
  });
}

describe('fft', () => {
  it('equals the direct sum over the input, zero-padded to the next power of two', () => {
    const valuesArbitrary = fc.array(fc.integer({ min: -99, max: 99 }), {
      minLength: 3,
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        const engine = runFft(createTimes(values.length, 1), values, { window: 'none' });
        const expected = getDirectMagnitudes(values, 2 ** Math.ceil(Math.log2(values.length)));
        expect(getValues(engine, 'magnitude')).toEqual(expected.map((v) => expect.closeTo(v, 8)));
      }),
    );
  });

  it('peaks at the amplitude of a sine that falls on a bin', () => {
    const times = createTimes(600, 64);
    const engine = runFft(times, sampleSine(times, 8, 3, 9.81), { sampleCount: 256 });
    expect(getValues(engine, 'magnitude')[32]).toBeCloseTo(3, 6);
    expect(getValues(engine, 'frequency')[32]).toBeCloseTo(8, 6);
  });

  it.each([
    ['an unpadded', 256],
    ['a padded', 150],
  ])('interpolates frequency and amplitude between the bins of %s window', (_, sampleCount) => {
    const times = createTimes(400, 100);
    fc.assert(
      fc.property(fc.double({ min: 10, max: 40, noNaN: true }), (frequencyHz) => {
        const engine = runFft(times, sampleSine(times, frequencyHz, 2), { sampleCount });
        expect(getLastValue(engine, 'peak')).toBeCloseTo(frequencyHz, 3);
        expect(getLastValue(engine, 'amplitude')).toBeCloseTo(2, 3);
      }),
      { numRuns: 15 },
    );
  });

  it.each([100, 30])('finds the frequency of jittered %d Hz data with no parameters', (rateHz) => {
    const random = new Random(1);
    const times = createTimes(5 * rateHz, rateHz).map(
      (t) => t + random.getUniform(0, 0.4 / rateHz),
    );
    expect(getLastValue(runFft(times, sampleSine(times, 4.3)), 'peak')).toBeCloseTo(4.3, 2);
  });

  it('resamples by time when the rate changes within the window', () => {
    const times = [...createTimes(300, 100), ...createTimes(150, 50, 3)];
    expect(getLastValue(runFft(times, sampleSine(times, 3.1)), 'peak')).toBeCloseTo(3.1, 2);
  });

  it('bridges NaN samples', () => {
    const times = createTimes(500, 100);
    const values = sampleSine(times, 3.1).map((value, index) => (index % 7 === 0 ? NaN : value));
    expect(getLastValue(runFft(times, values), 'peak')).toBeCloseTo(3.1, 2);
  });

  it("takes its length from the input's maxLength", () => {
    const times = createTimes(500, 100);
    const engine = runFft(times, sampleSine(times, 5), {}, { maxLengths: { a: 100 } });
    expect(getValues(engine, 'magnitude')).toHaveLength(128 / 2 + 1);
  });

  it('searches the peak only within the frequency range', () => {
    const times = createTimes(500, 100);
    const weakSine = sampleSine(times, 20, 0.1);
    const values = sampleSine(times, 5).map((value, index) => value + weakSine[index]);
    const engine = runFft(times, values, { minFrequencyHz: 10, maxFrequencyHz: 30 });
    expect(getLastValue(engine, 'peak')).toBeCloseTo(20, 2);
    expect(Math.min(...getValues(engine, 'frequency'))).toBeGreaterThanOrEqual(10);
    expect(Math.max(...getValues(engine, 'frequency'))).toBeLessThanOrEqual(30);
  });

  it.each([
    ['below', 9.5],
    ['above', 30.5],
  ])('does not take the flank of a peak %s the frequency range for a peak', (_, outsideHz) => {
    const times = createTimes(600, 100);
    const weakSine = sampleSine(times, 20, 0.002);
    const values = sampleSine(times, outsideHz).map((value, index) => value + weakSine[index]);
    const params = { sampleCount: 512, minFrequencyHz: 10, maxFrequencyHz: 30 };
    expect(getLastValue(runFft(times, values, params), 'peak')).toBeCloseTo(20, 1);
  });

  it('gives a drift no prominence', () => {
    const times = createTimes(500, 100);
    expect(getLastValue(runFft(times, times), 'prominence')).toBe(0);
  });

  it('yields nothing for the first few milliseconds after a pause', () => {
    const times = createTimes(195, 1000);
    const engine = runFft(times, sampleSine(times, 100));
    const expected = getValues(engine, 'peak');
    const resumedTimes = createTimes(10, 1000, 0.195);
    feedValues(engine, 'a', resumedTimes, sampleSine(resumedTimes, 100));
    expect(getValues(engine, 'peak')).toEqual(expected);
  });

  it('transforms an array over its own axis', () => {
    const engine = createTestEngine([
      { op: 'trigger', inputs: ['a'], outputs: ['piece'], params: { durationSeconds: 2 } },
      { op: 'fft', inputs: ['piece'], outputs: ['', '', 'peak'] },
    ]);
    const times = createTimes(500, 100);
    feedValues(engine, 'a', times, sampleSine(times, 7.7));
    expect(getLastValue(engine, 'peak')).toBeCloseTo(7.7, 2);
  });

  it('gives white noise a prominence below 15 dB', () => {
    const random = new Random(2);
    const times = createTimes(1000, 100);
    const values = times.map(() => random.getGaussian());
    expect(getLastValue(runFft(times, values), 'prominence')).toBeLessThan(15);
  });

  it.each([
    ['no samples', []],
    ['one sample', [1]],
    ['only NaN', [NaN, NaN, NaN]],
    ['a constant', [0.1, 0.1, 0.1, 0.1, 0.1, 0.1, 0.1]],
  ])('has no peak for %s', (_, values) => {
    expect(getLastValue(runFft(createTimes(values.length, 1), values), 'peak')).toBeNaN();
  });

  it('refuses a highest frequency below the lowest', () => {
    expect(() => runFft([], [], { minFrequencyHz: 10, maxFrequencyHz: 5 })).toThrow(
      'The highest frequency must be above the lowest.',
    );
  });
});
