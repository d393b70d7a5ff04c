import * as fc from 'fast-check';
import { createTestEngine, createTimes, feedValues } from '@test/engineHelpers';
import { getBuffer } from '../../buffers/RunData';
import { Series } from '../../buffers/Series';
import { elementSchema } from '../../experiment/elementSchema';
import { fitDomain, getTicks } from './axis';
import { getExtremaSummary } from './ExtremaSummary';
import { GraphModel } from './GraphModel';
import { createTracePaths } from './tracePath';

const COLUMN_COUNT = 300;
const createModel = (bindings) =>
  new GraphModel(elementSchema.parse({ id: 'graph', type: 'graph', bindings }));

function createRun(values) {
  const engine = createTestEngine([]);
  feedValues(engine, 'a', createTimes(values.length, 100), values);
  return engine;
}

/** Counts the reads of `series`' values during one update of its graph. */
function countReads(sampleCount) {
  const run = createRun(new Float64Array(sampleCount).map((_, index) => Math.sin(index)));
  const model = createModel(['a']);
  model.getData(run, COLUMN_COUNT);
  const series = getBuffer(run, 'a').values;
  let readCount = 0;
  series.storage = new Proxy(series.storage, {
    get(target, key) {
      readCount += 1;
      return target[key];
    },
  });
  model.getData(run, COLUMN_COUNT);
  return readCount;
}

it('finds the extremes of every block of a growing, rolling series', () => {
  const value = fc.oneof(fc.integer({ min: -1000, max: 1000 }), fc.constant(NaN));
  const batch = fc.oneof(
    fc.array(value, { maxLength: 300, size: 'max' }),
    fc.constant(Array(150).fill(NaN)),
  );
  fc.assert(
    fc.property(
      fc.array(batch, { minLength: 1 }),
      fc.nat(9),
      fc.integer({ min: 100, max: 900 }),
      (batches, level, maxLength) => {
        const series = new Series();
        for (const values of batches) {
          series.append(values);
          series.release(series.endIndex - maxLength);
          getExtremaSummary(series);
        }
        const indices = [];
        getExtremaSummary(series).collectIndices(
          series.startIndex,
          series.endIndex,
          level,
          indices,
        );

        for (let pair = 0; pair < indices.length; pair += 2) {
          const blockStart = (Math.floor(series.startIndex / 2 ** level) + pair / 2) * 2 ** level;
          const block = series.getRange(
            Math.max(blockStart, series.startIndex),
            Math.min(blockStart + 2 ** level, series.endIndex),
          );
          const expected = [...block].filter(Number.isFinite);
          const actual = indices
            .slice(pair, pair + 2)
            .map((index) => series.get(index))
            .filter(Number.isFinite);
          expect([Math.min(...actual), Math.max(...actual)]).toEqual([
            Math.min(...expected),
            Math.max(...expected),
          ]);
        }
      },
    ),
  );
});

it('keeps a one-sample spike among 1,000,000 points', () => {
  const values = new Float64Array(1_000_000);
  values[654_321] = 42;
  const [{ x, y }] = createModel(['a']).getData(createRun(values), COLUMN_COUNT).series;

  expect(x[y.indexOf(42)]).toBeCloseTo(6543.22, 6);
});

it('reads no more values for 1,000,000 points than for 1,000', () => {
  expect(countReads(1_000_000)).toBeLessThanOrEqual(countReads(1000));
});

it('plots one stream against another on a different clock', () => {
  const run = createRun([1, 2, 3]);
  feedValues(run, 'b', [0.005, 0.025], [10, 20]);

  expect(createModel(['b', 'a']).getData(run, COLUMN_COUNT).series[0]).toMatchObject({
    x: [10, 10, 20],
    y: [1, 2, 3],
  });
});

it('leaves a gap at NaN and draws an isolated sample as a dot', () => {
  const axis = { domain: [0, 10], isLog: false };
  const points = { x: [0, 1, 2, 3, 4], y: [0, 0, NaN, 0, NaN] };
  const actual = createTracePaths(points, 'line', {
    xAxis: axis,
    yAxis: axis,
    width: 10,
    height: 10,
  });

  expect(actual).toMatchObject({ line: 'M0 80L8 80', dots: 'M24 80h0' });
});

it('fits a domain that contains the data', () => {
  const number = fc
    .double({ min: -1e9, max: 1e9, noNaN: true })
    .map((n) => Math.round(n * 1e6) / 1e6);
  fc.assert(
    fc.property(number, number, (a, b) => {
      const [min, max] = fitDomain([Math.min(a, b), Math.max(a, b)], null, false);
      expect(min <= Math.min(a, b) && max >= Math.max(a, b) && min < max).toBe(true);
    }),
  );
});

it('keeps the domain while the data stays inside it', () => {
  expect(fitDomain([-0.7, 0.9], [-1.5, 1.5], false)).toEqual([-1.5, 1.5]);
});

it('labels ticks with the decimals of their spacing', () => {
  const ticks = getTicks({ domain: [-0.1, 0.1], isLog: false }, 4);

  expect(ticks.map((tick) => tick.label)).toEqual(['−0.10', '−0.05', '0', '0.05', '0.10']);
});
