import * as fc from 'fast-check';
import { getBuffer } from '@/core/buffers/RunData';
import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getLastValue,
  getValues,
} from '@test/engineHelpers';
import { closeToAll, createInputEngine, runStep, runStepOnArray } from '@test/stepHelpers';
import { getSum } from '../../common/numbers';

function computeMeanAndDeviation(values) {
  const mean = getSum(values) / values.length;
  const variance = getSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1);
  return [mean, values.length > 1 ? Math.sqrt(variance) : NaN];
}

describe('since the start', () => {
  const samples = [createTimes(5, 1), [NaN, 2, 7, NaN, -3]];

  it.each([
    ['average', [NaN, 2, 4.5, 4.5, 2]],
    ['max', [NaN, 2, 7, 7, 7]],
    ['min', [NaN, 2, 2, 2, -3]],
    ['count', [0, 1, 2, 2, 3]],
    ['first', [NaN, 2, 2, 2, 2]],
  ])('%s skips NaN', (op, expected) => {
    expect(runStep({ op }, samples)).toEqual([expected]);
  });

  it('keeps a small standard deviation around a large mean', () => {
    const values = [1e9 + 1, 1e9 + 2, 1e9 + 3];
    const [, deviations] = runStep({ op: 'average', outputCount: 2 }, [[1, 2, 3], values]);
    expect(deviations[2]).toBeCloseTo(1, 9);
  });

  it('gives the time of the first of equal maxima', () => {
    const [, times] = runStep({ op: 'max', outputCount: 2 }, [
      [1, 2, 3],
      [0, 5, 5],
    ]);
    expect(times).toEqual([1, 2, 2]);
  });

  it('takes the position from the latest earlier value of a slower stream', () => {
    const engine = createTestEngine([{ op: 'min', inputs: ['a', 'b'], outputs: ['', 'position'] }]);
    feedValues(engine, 'a', [1, 1.2, 1.4, 2.2], [5, 4, 3, 9]);
    feedValues(engine, 'b', [0.9, 1.3, 2], [10, 20, 30]);
    finishRun(engine);
    expect(getLastValue(engine, 'position')).toBe(20);
  });

  it('continues after a pause', () => {
    expect(runStep({ op: 'count' }, [[1], [0]], [[2], [0]])).toEqual([[1, 2]]);
  });
});

describe('over a window', () => {
  const samples = fc.array(
    fc.tuple(
      fc.integer({ min: 1, max: 30 }),
      fc.oneof({ weight: 9, arbitrary: fc.integer({ min: -99, max: 99 }) }, fc.constant(NaN)),
    ),
    { minLength: 20, maxLength: 150 },
  );

  it('equals the direct sum over each window', () => {
    const property = fc.property(samples, fc.constantFrom(0.03, 0.25, 1), (rows, windowSeconds) => {
      const times = rows.map((_, index) => getSum(rows.slice(0, index + 1).map(([n]) => n)) / 256);
      const values = rows.map(([, value]) => value);
      const params = { windowSeconds };
      const engine = createTestEngine([
        { op: 'average', inputs: ['a'], outputs: ['mean', 'deviation'], params },
        { op: 'max', inputs: ['a'], outputs: ['max', 'time'], params },
      ]);
      feedValues(engine, 'a', times, values);

      getBuffer(engine, 'mean')
        .getTimes()
        .forEach((end, index) => {
          const isInside = (value, i) =>
            times[i] > end - windowSeconds && times[i] <= end && !Number.isNaN(value);
          const inside = values.filter(isInside);
          const max = inside.length > 0 ? Math.max(...inside) : NaN;
          const time = times[values.findIndex((value, i) => value === max && isInside(value, i))];
          const actual = ['mean', 'deviation', 'max', 'time'].map(
            (id) => getValues(engine, id)[index],
          );
          expect(actual).toEqual(
            closeToAll([...computeMeanAndDeviation(inside), max, time ?? NaN]),
          );
        });
    });
    fc.assert(property, { numRuns: 30 });
  });

  it('does not reach back across a pause', () => {
    const step = { op: 'max', params: { windowSeconds: 10 } };
    expect(runStep(step, [[1], [9]], [[2], [1]])).toEqual([[9, 1]]);
  });
});

describe('at 48 kHz', () => {
  const times = createTimes(48_001, 48_000);
  const values = times.map((time) => 0.25 + Math.sin(2 * Math.PI * 1000 * time));

  function runAverage(batchLength) {
    const engine = createInputEngine({ kind: 'microphone' }, { op: 'average', outputCount: 2 });
    for (let start = 0; start < times.length; start += batchLength) {
      const end = start + batchLength;
      feedValues(engine, 'a', times.slice(start, end), values.slice(start, end));
    }
    return [getValues(engine, 'first'), getValues(engine, 'second')];
  }

  it('yields ten results per second', () => {
    expect(runAverage(4800)[0]).toHaveLength(11);
  });

  it('finds the offset and the RMS of a sine', () => {
    const actual = runAverage(4800).map((results) => results.at(-1));
    expect(actual).toEqual(closeToAll([0.25, Math.SQRT1_2], 4));
  });

  it('does not depend on the batch length', () => {
    expect(runAverage(1111)).toEqual(runAverage(48_001));
  });

  it('refuses a window of more samples than a buffer holds', () => {
    const step = { op: 'max', params: { windowSeconds: 60 } };
    expect(() => createInputEngine({ kind: 'microphone' }, step)).toThrow('at most 20 s');
  });
});

describe('of an array', () => {
  const x = [10, 20, 30, 40, 50];

  it.each([
    ['max', -1],
    ['min', 1],
  ])('%s interpolates the vertex of a parabola', (op, sign) => {
    const y = x.map((value) => sign * (value - 27) ** 2);
    expect(runStepOnArray({ op, outputCount: 2 }, x, y)).toEqual([[sign * 9], closeToAll([27])]);
  });

  it('gives the x of a maximum at the edge', () => {
    expect(runStepOnArray({ op: 'max', outputCount: 2 }, x, [1, 2, 3, 4, 5])).toEqual([[5], [50]]);
  });

  it('takes the position from a second array', () => {
    const step = { op: 'max', inputs: ['a', 'a'], outputCount: 2 };
    expect(runStepOnArray(step, x, [1, 2, 3, 4, 5])).toEqual([[5], [5]]);
  });

  it('gives NaN for an empty array', () => {
    expect(runStepOnArray({ op: 'max', outputCount: 2 }, [], [])).toEqual([[NaN], [NaN]]);
  });

  it('averages each frame on its own', () => {
    expect(runStepOnArray({ op: 'average' }, x, [1, 2, NaN, 4, 5])).toEqual([[3]]);
  });
});

it('reduces the rows of a table to a parameter', () => {
  const engine = createTestEngine(
    [
      { op: 'append', inputs: ['a'], outputs: ['rows'] },
      { op: 'average', inputs: ['rows'], outputs: ['mean'] },
    ],
    { elements: [{ type: 'button', bindings: ['rows'] }] },
  );
  for (const value of [2, 6]) {
    feedValues(engine, 'a', [value], [value]);
    engine.pressButton(['rows']);
  }
  expect(getValues(engine, 'mean')).toEqual([4]);
});
