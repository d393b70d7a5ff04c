import * as fc from 'fast-check';
import { Random } from '@dev/simulation/Random';
import {
  createTestEngine,
  feedValues,
  finishRun,
  getLastValue,
  getValues,
} from '@test/engineHelpers';
import { PeriodDetector } from '../../oscillation/PeriodDetector';
import { PhaseRegression } from '../../oscillation/PhaseRegression';
import { PERIODICITY_STATUS } from './periodicity';

const OUTPUTS = ['period', 'uncertainty', 'amplitude', 'status', 'cycles', 'damping'];
const PERIOD = 0.83;
const getSine = (time, period = PERIOD) => Math.sin((2 * Math.PI * time) / period + 0.4);

const createEngine = (params, inputs = ['a']) =>
  createTestEngine([{ op: 'periodicity', inputs, outputs: OUTPUTS, params }]);

function sampleSignal(getValue, { seconds = 12, rateHz = 100, noise = 0.02, seed = 1 } = {}) {
  const random = new Random(seed);
  const times = Array.from(
    { length: Math.round(seconds * rateHz) },
    (_, i) => (i + 1 + random.getUniform(-0.2, 0.2)) / rateHz,
  );
  return [times, times.map((time) => getValue(time) + random.getGaussian(noise))];
}

function analyzeSamples(params, [times, values]) {
  const engine = createEngine(params);
  feedValues(engine, 'a', times, values);
  finishRun(engine);
  const results = Object.fromEntries(OUTPUTS.map((id) => [id, getLastValue(engine, id)]));
  return { ...results, periods: getValues(engine, 'period') };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['window', 'longestStableSegment'])('mode %s', (mode) => {
  const measurePeriod = (getValue, options) =>
    analyzeSamples({ mode }, sampleSignal(getValue, options));

  it.each([
    [0.1, 50, 4],
    [0.2, 20, 6],
    [0.03, 500, 2],
    [4.5, 100, 15],
    [1 / 440, 48_000, 0.6],
  ])('finds a period of %d s at %d Hz', (period, rateHz, seconds) => {
    const actual = measurePeriod((t) => getSine(t, period), { rateHz, seconds }).period;

    expect(actual / period).toBeCloseTo(1, 2.5);
  });

  it('answers from two periods on', () => {
    const actual = measurePeriod((t) => getSine(t, 2), { seconds: 4.4 });

    expect(actual).toMatchObject({
      period: expect.closeTo(2, 1.5),
      status: PERIODICITY_STATUS.fewCycles,
    });
  });

  it('measures the amplitude on top of an offset', () => {
    expect(measurePeriod((t) => 1013 + 3 * getSine(t)).amplitude).toBeCloseTo(3, 1);
  });

  it('measures the damping', () => {
    expect(measurePeriod((t) => Math.exp(-0.15 * t) * getSine(t)).damping).toBeCloseTo(0.15, 2);
  });

  it.each([
    ['a stronger second harmonic', (t) => getSine(t) + 1.6 * getSine(t, PERIOD / 2)],
    ['a square wave', (t) => Math.sign(getSine(t))],
    ['narrow pulses', (t) => Number(getSine(t) > 0.9)],
    ['a weaker, slower mode', (t) => getSine(t) + 0.4 * getSine(t, 2.1)],
    ['a weaker, faster mode', (t) => getSine(t) + 0.5 * getSine(t, 0.31)],
    ['a drift', (t) => getSine(t) + 0.4 * t],
    ['NaN samples', (t) => (t % 0.37 < 0.01 ? NaN : getSine(t))],
    ['gaps', (t) => (t % 4 > 3.6 ? NaN : getSine(t))],
  ])('finds the period despite %s', (_, getValue) => {
    expect(measurePeriod(getValue).period / PERIOD).toBeCloseTo(1, 2.5);
  });

  it('finds the period of three axes whose magnitude has half that period', () => {
    const engine = createEngine({ mode }, ['x', 'y', 'z']);
    const [times, x] = sampleSignal(getSine);
    const z = times.map((time) => 0.4 * getSine(time) ** 2);

    engine.appendSamples('vector', { times, channels: { x, y: x.map((value) => -value), z } });
    finishRun(engine);

    expect(getLastValue(engine, 'period')).toBeCloseTo(PERIOD, 3);
  });

  it('contains the true period within ±1σ in 60 to 90 percent of noisy trials', () => {
    const hits = Array.from({ length: 50 }, (_, seed) =>
      measurePeriod(getSine, { seconds: 7, rateHz: 50, noise: 0.2, seed }),
    ).filter(({ period, uncertainty }) => Math.abs(period - PERIOD) <= uncertainty);

    expect(hits.length).toBeGreaterThanOrEqual(30);
    expect(hits.length).toBeLessThanOrEqual(45);
  });

  it.each([
    ['a constant', () => 9.81, 0],
    ['NaN', () => NaN, 0],
    ['a ramp', (t) => t, 0],
    ['a step', (t) => Number(t > 7), 0.01],
    ['white noise', () => 0, 1],
  ])('never gives a number for %s', (_, getValue, noise) => {
    expect(measurePeriod(getValue, { noise, seconds: 20 }).periods.filter(Number.isFinite)).toEqual(
      [],
    );
  });

  it('never gives a number for a random walk', () => {
    const random = new Random(5);
    let position = 0;

    const { periods } = measurePeriod(() => (position += random.getGaussian()), { seconds: 30 });

    expect(periods.filter(Number.isFinite)).toEqual([]);
  });

  it('gives no number for one sample', () => {
    expect(analyzeSamples({ mode }, [[1], [5]])).toMatchObject({ period: NaN, status: 0 });
  });

  it('ignores a period outside the given limits', () => {
    expect(analyzeSamples({ mode, minPeriodSeconds: 1 }, sampleSignal(getSine)).period).toBeNaN();
  });

  it('forgets the cycles before a pause', () => {
    const engine = createEngine({ mode });
    const [times, values] = sampleSignal(getSine);
    feedValues(engine, 'a', times.slice(0, 1100), values.slice(0, 1100));
    engine.endSegment();

    feedValues(engine, 'a', times.slice(1100), values.slice(1100));

    expect(getLastValue(engine, 'period')).toBeNaN();
  });

  it('gives the same results for any split into batches', () => {
    const [times, values] = sampleSignal((t) => (t < 4 ? getSine(t) : 0), {
      seconds: 7,
      rateHz: 50,
    });
    const analyzeBatches = (splitIndices) => {
      const engine = createEngine({ mode });
      [0, ...splitIndices].forEach((start, i) => {
        const end = splitIndices[i];
        feedValues(engine, 'a', times.slice(start, end), values.slice(start, end));
      });
      return OUTPUTS.map((id) => getValues(engine, id));
    };
    const expected = analyzeBatches([]);

    const property = fc.property(fc.uniqueArray(fc.nat(times.length)), (indices) => {
      expect(analyzeBatches(indices.sort((a, b) => a - b))).toEqual(expected);
    });
    fc.assert(property, { numRuns: 10 });
  });

  it('does no more work late in a run than early', () => {
    const engine = createEngine({ mode });
    const [times, values] = sampleSignal(getSine, { seconds: 100, rateHz: 20 });
    const detect = jest.spyOn(PeriodDetector.prototype, 'detect');
    const addExtremum = jest.spyOn(PhaseRegression.prototype, 'add');
    const workPerPart = [0, 400, 800, 1200, 1600].map((start) => {
      jest.clearAllMocks();
      feedValues(engine, 'a', times.slice(start, start + 400), values.slice(start, start + 400));
      const readCount = detect.mock.calls.reduce((sum, [window]) => sum + window.times.length, 0);
      return readCount + 20 * addExtremum.mock.calls.length;
    });

    expect(workPerPart[4]).toBeLessThan(1.05 * workPerPart[1]);
  });
});

it('follows a change of period in the window mode', () => {
  const samples = sampleSignal((t) => getSine(t, t < 20 ? 0.5 : 1.2), { seconds: 31 });

  expect(analyzeSamples({}, samples).period).toBeCloseTo(1.2, 3);
});

describe('the longest stable segment', () => {
  const measurePeriod = (getValue, seconds) =>
    analyzeSamples(
      { mode: 'longestStableSegment' },
      sampleSignal(getValue, { seconds, noise: 0.005 }),
    );

  it('spans more than the window', () => {
    expect(measurePeriod(getSine, 30).cycles).toBeGreaterThanOrEqual(Math.floor(30 / PERIOD) - 1);
  });

  it('outlasts a shorter oscillation that follows it', () => {
    expect(measurePeriod((t) => getSine(t, t < 15 ? PERIOD : 0.5), 24)).toMatchObject({
      period: expect.closeTo(PERIOD, 3),
      status: PERIODICITY_STATUS.ended,
    });
  });

  it('replaces a shorter oscillation that precedes it', () => {
    expect(measurePeriod((t) => getSine(t, t < 6 ? 0.5 : PERIOD), 20).period).toBeCloseTo(
      PERIOD,
      3,
    );
  });

  it('is not replaced by a longer but faint hum', () => {
    const actual = measurePeriod((t) => (t < 10 ? getSine(t) : 0.03 * getSine(t, 0.12)), 40);

    expect(actual.period).toBeCloseTo(PERIOD, 3);
  });

  it('does not span a push that shifts the phase', () => {
    expect(measurePeriod((t) => getSine(t < 12 ? t : t + 0.08), 20).period).toBeCloseTo(PERIOD, 3);
  });
});
