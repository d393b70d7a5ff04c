import * as fc from 'fast-check';
import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getValues,
} from '@test/engineHelpers';
import { closeToAll } from '@test/stepHelpers';

const sampleArbitrary = fc.integer({ min: -99, max: 99 });
const pairsArbitrary = fc.array(fc.tuple(sampleArbitrary, sampleArbitrary), {
  minLength: 2,
  maxLength: 40,
  size: 'max',
});

function runCorrelation(op, inputs, params = {}) {
  const inputIds = Object.keys(inputs);
  const engine = createTestEngine([{ op, inputs: inputIds, outputs: ['c', 'lag'], params }]);
  for (const id of inputIds) feedValues(engine, id, inputs[id].times, inputs[id].values);
  finishRun(engine);
  const correlation = getValues(engine, 'c');
  const lags = getValues(engine, 'lag');
  return { correlation, lags, peakLag: lags[correlation.indexOf(Math.max(...correlation))] };
}

const createInput = (values, rateHz = 1) => ({ times: createTimes(values.length, rateHz), values });
const sumProducts = (a, b, lag) => a.reduce((sum, value, i) => sum + value * (b[i + lag] ?? 0), 0);

function createPulse(centerSeconds, rateHz, carrierHz = 0) {
  const values = createTimes(4 * rateHz, rateHz).map((time) => {
    const offsetSeconds = time - centerSeconds;
    return Math.exp(-50 * offsetSeconds ** 2) * Math.cos(2 * Math.PI * carrierHz * offsetSeconds);
  });
  return createInput(values, rateHz);
}

const DEGENERATE_CASES = [
  ['no samples', []],
  ['one sample', [1]],
  ['only NaN', [NaN, NaN, NaN]],
];

describe('autocorrelation', () => {
  it('equals the direct sum', () => {
    fc.assert(
      fc.property(pairsArbitrary, (pairs) => {
        const a = pairs.map(([value]) => value);
        const { correlation } = runCorrelation('autocorrelation', { a: createInput(a) });
        expect(correlation).toEqual(closeToAll(a.map((_, lag) => sumProducts(a, a, lag))));
      }),
    );
  });

  it('gives the lag in seconds', () => {
    const { lags } = runCorrelation('autocorrelation', { a: createInput([1, 2, 3], 2) });
    expect(lags).toEqual(closeToAll([0, 0.5, 1]));
  });

  it('removes the mean and starts at 1 when normalised', () => {
    const a = createInput([11, 9, 11, 9]);
    const { correlation } = runCorrelation('autocorrelation', { a }, { normalize: true });
    expect(correlation).toEqual(closeToAll([1, -0.75, 0.5, -0.25]));
  });

  it('interpolates across NaN', () => {
    const { correlation } = runCorrelation('autocorrelation', { a: createInput([1, NaN, 3]) });
    expect(correlation).toEqual(closeToAll([14, 8, 3]));
  });

  it.each(DEGENERATE_CASES)('is empty for %s', (_, values) => {
    expect(runCorrelation('autocorrelation', { a: createInput(values) }).correlation).toEqual([]);
  });
});

describe('crosscorrelation', () => {
  const correlate = (a, b, params?) => runCorrelation('crosscorrelation', { a, b }, params);

  it('equals the direct sum at negative and positive lags', () => {
    fc.assert(
      fc.property(pairsArbitrary, (pairs) => {
        const [a, b] = [0, 1].map((column) => pairs.map((pair) => pair[column]));
        const lags = Array.from({ length: 2 * a.length - 1 }, (_, i) => i + 1 - a.length);
        const actual = correlate(createInput(a), createInput(b));
        expect(actual.lags).toEqual(closeToAll(lags));
        expect(actual.correlation).toEqual(closeToAll(lags.map((lag) => sumProducts(a, b, lag))));
      }),
    );
  });

  it('finds the delay between streams of different rates, to within the slower interval', () => {
    const { peakLag } = correlate(createPulse(1, 100), createPulse(1.7, 30));
    expect(Math.abs(peakLag - 0.7)).toBeLessThan(1 / 30);
  });

  it('keeps the lag when one signal starts with NaN', () => {
    const { peakLag } = correlate(createInput([0, 1, 0, 0, 0]), createInput([NaN, NaN, 0, 1, 0]));
    expect(peakLag).toBeCloseTo(2);
  });

  it('sums the periods and wraps the lag with periodSampleCount', () => {
    const a = createInput([0, 0, 0, 1, 0, 0, 0, 0]);
    const b = createInput([2, 5, 0, 0, 3, 0, 0, 0]);
    expect(correlate(a, b, { periodSampleCount: 4 }).correlation).toEqual(closeToAll([0, 5, 5, 0]));
  });

  it('follows the outline of an oscillating correlation with envelope', () => {
    const params = {
      envelope: true,
      relativeToPeak: true,
      minLagSeconds: -0.2,
      maxLagSeconds: 0.2,
    };
    const { correlation, lags } = correlate(
      createPulse(1, 100, 20),
      createPulse(1.703, 100, 20),
      params,
    );
    expect(lags).toHaveLength(40);
    expect(correlation).toEqual(lags.map((lag) => expect.closeTo(Math.exp(-25 * lag ** 2), 3)));
  });

  it.each(DEGENERATE_CASES)('is empty for %s', (_, values) => {
    expect(correlate(createInput(values), createInput(values)).correlation).toEqual([]);
  });

  it('refuses a period that is not a power of two', () => {
    const empty = createInput([]);
    expect(() => correlate(empty, empty, { periodSampleCount: 100 })).toThrow('Samples per repeat');
  });
});
