import * as fc from 'fast-check';
import { createTestEngine, createTimes, feedValues } from '@test/engineHelpers';
import { Series } from '../../buffers/Series';
import { elementSchema } from '../../experiment/elementSchema';
import { getExtent } from './axis';
import { decimateTrace } from './decimateTrace';
import { getSeriesExtent } from './getSeriesExtent';
import { GraphModel } from './GraphModel';
import { createTracePaths } from './tracePath';

const COLUMN_COUNT = 40;
const MARKER_FRACTIONS = [0.1, 0.5, 0.9];

const valueArbitrary = fc.oneof(fc.integer({ min: -1000, max: 1000 }), fc.constant(NaN));
const updatesArbitrary = fc.record({
  updates: fc.array(
    fc.record({
      values: fc.array(valueArbitrary, { maxLength: 60, size: 'max' }),
      isReset: fc.nat(30).map((number) => number === 0),
      isLog: fc.nat(5).map((number) => number === 0),
    }),
    { maxLength: 40, size: 'max' },
  ),
  maxLength: fc.integer({ min: 50, max: 1500 }),
});

/** Applies each update to a rolling series, and yields its points as a graph would get them. */
function* decimateUpdates({ updates, maxLength }) {
  const x = new Series();
  const y = new Series();
  let points;
  for (const { values, isReset, isLog } of updates) {
    if (isReset) [x, y].forEach((series) => series.reset());
    x.append(values.map((_, index) => x.endIndex + index));
    y.append(values);
    [x, y].forEach((series) => series.release(series.endIndex - maxLength));
    const trace = { x, y, startIndex: y.startIndex, endIndex: y.endIndex, isSorted: true };
    points = decimateTrace(trace, { columnCount: COLUMN_COUNT }, points);
    yield { trace, points, isLog };
  }
}

it('selects the same points with and without the previous result', () => {
  fc.assert(
    fc.property(updatesArbitrary, (scenario) => {
      for (const { trace, points } of decimateUpdates(scenario)) {
        const expected = decimateTrace(trace, { columnCount: COLUMN_COUNT });

        expect([points.x.join(), points.y.join()]).toEqual([expected.x.join(), expected.y.join()]);
      }
    }),
  );
});

it('finds the same extent with and without settled points', () => {
  fc.assert(
    fc.property(updatesArbitrary, (scenario) => {
      for (const { points, isLog } of decimateUpdates(scenario)) {
        expect(getSeriesExtent([points], 'y', isLog)).toEqual(getExtent([points.y], isLog));
      }
    }),
  );
});

it.each(['line', 'points', 'steps'])(
  'creates the same %s paths with and without settled points',
  (style) => {
    fc.assert(
      fc.property(updatesArbitrary, (scenario) => {
        for (const { points, isLog } of decimateUpdates(scenario)) {
          const xAxis = { domain: [0, 600], isLog: false };
          const frame = { xAxis, yAxis: { domain: [1, 1000], isLog }, width: 300, height: 200 };
          const plainPoints = { x: points.x, y: points.y };
          const expected = createTracePaths(plainPoints, style, frame, MARKER_FRACTIONS);

          expect(createTracePaths(points, style, frame, MARKER_FRACTIONS)).toEqual(expected);
        }
      }),
      { numRuns: 30 },
    );
  },
);

it('projects only the latest points of a long run after a tick', () => {
  const run = createTestEngine([]);
  const times = createTimes(82_010, 100);
  feedValues(run, 'a', times.slice(0, -10), times.slice(0, -10).map(Math.sin));
  const model = new GraphModel(elementSchema.parse({ id: 'g', type: 'graph', bindings: ['a'] }));
  function drawGraph() {
    const { series, xAxis, yAxis } = model.getData(run, 300);
    createTracePaths(series[0], 'line', { xAxis, yAxis, width: 300, height: 200 });
  }
  const round = jest.spyOn(Math, 'round');
  drawGraph();
  const firstCount = round.mock.calls.length;
  round.mockClear();

  feedValues(run, 'a', times.slice(-10), times.slice(-10).map(Math.sin));
  drawGraph();
  const updateCount = round.mock.calls.length;
  round.mockRestore();

  expect(updateCount).toBeLessThan(firstCount / 10);
});
