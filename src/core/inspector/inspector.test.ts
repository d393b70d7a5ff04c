import * as fc from 'fast-check';
import { createTestEngine, createTimes, feedValues } from '@test/engineHelpers';
import { getTraces } from '../display/graph/traces';
import { elementSchema } from '../experiment/elementSchema';
import { getFitModel } from '../fitting/models';
import { runToCompletion } from '../common/slices';
import { snapToSample, stepCursor } from './cursors';
import { fitRange } from './fitRange';
import { computeRangeStatistics } from './rangeStatistics';
import { INITIAL_VIEWPORT, reduceViewport, resolveViewport } from './viewport';

const SHOWN = { domain: [0, 10], isLog: false };

function createTrace(times, values) {
  const engine = createTestEngine([]);
  feedValues(engine, 'a', times, values);
  return getTraces(elementSchema.parse({ id: 'graph', type: 'graph', bindings: ['a'] }), engine)[0];
}

describe('viewport', () => {
  const createZoomAction = (shown, factor, focus) => ({
    type: 'zoom',
    axis: 'x',
    shown,
    factor,
    focus,
  });

  it('keeps the focus point fixed while zooming', () => {
    const unit = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(fc.double({ min: 0.1, max: 10, noNaN: true }), unit, (factor, focus) => {
        const [min, max] = reduceViewport(
          INITIAL_VIEWPORT,
          createZoomAction(SHOWN, factor, focus),
        ).xDomain;
        expect(min + focus * (max - min)).toBeCloseTo(10 * focus, 9);
      }),
    );
  });

  it('zooms a logarithmic axis by decades', () => {
    const actual = reduceViewport(
      INITIAL_VIEWPORT,
      createZoomAction({ domain: [1, 1e4], isLog: true }, 2, 0.5),
    );

    expect(actual.xDomain).toEqual([expect.closeTo(10), expect.closeTo(1000)]);
  });

  it('keeps the domain finite and non-empty after any gestures', () => {
    const action = fc.oneof(
      fc
        .tuple(fc.double(), fc.double())
        .map(([factor, focus]) => createZoomAction(SHOWN, factor, focus)),
      fc.double().map((fraction) => ({ type: 'pan', axis: 'x', shown: SHOWN, fraction })),
    );
    fc.assert(
      fc.property(fc.array(action), (actions) => {
        const [min, max] = actions.reduce(reduceViewport, INITIAL_VIEWPORT).xDomain ?? [0, 1];
        expect(Number.isFinite(max - min) && min < max).toBe(true);
      }),
    );
  });

  it('ends at the newest sample while following', () => {
    const state = reduceViewport(INITIAL_VIEWPORT, {
      type: 'setFollowing',
      shown: SHOWN,
      isFollowing: true,
    });

    expect(resolveViewport(state, 25).xDomain).toEqual([15, 25]);
  });

  it('stops following when the user pans', () => {
    const pan = {
      type: 'pan',
      axis: 'x',
      shown: { domain: [15, 25], isLog: false },
      fraction: -0.5,
    };
    const actual = reduceViewport({ xDomain: [0, 10], isFollowing: true }, pan);

    expect(actual).toMatchObject({ xDomain: [10, 20], isFollowing: false });
  });
});

describe('cursors', () => {
  const targets = { x: [1, 2, 4], y: [10, 20, 40] };

  it.each([
    [-5, 1],
    [2.9, 2],
    [3.1, 4],
    [99, 4],
  ])('snaps %d to the sample at %d', (x, expected) => {
    expect(snapToSample(targets, x)).toEqual({ x: expected, y: 10 * expected });
  });

  it('steps by at least one sample', () => {
    expect(stepCursor(targets, 2, 0.001)).toBe(4);
  });

  const targetsWithGap = { x: [1, 2, 3, 4, 5], y: [10, NaN, NaN, 40, NaN] };

  it.each([
    [2.1, 1],
    [2.9, 4],
    [5, 4],
  ])('snaps %d past a gap to the value at %d', (x, expected) => {
    expect(snapToSample(targetsWithGap, x).x).toBe(expected);
  });

  it.each([
    [1, 0.001, 4],
    [4, -1, 1],
    [4, 1, 4],
  ])('steps from %d by %d across a gap to %d', (x, distance, expected) => {
    expect(stepCursor(targetsWithGap, x, distance)).toBe(expected);
  });

  it('snaps to NaN without samples', () => {
    expect(snapToSample({ x: [], y: [] }, 1)).toEqual({ x: NaN, y: NaN });
  });
});

describe('range', () => {
  it('gives the statistics of half a sine wave', () => {
    const times = createTimes(8000, 1000);
    const trace = createTrace(
      times,
      times.map((time) => Math.sin(Math.PI * time)),
    );

    expect(runToCompletion(computeRangeStatistics(trace, [2, 3]))).toEqual({
      count: 1001,
      mean: expect.closeTo(2 / Math.PI, 2),
      standardDeviation: expect.closeTo(Math.sqrt(0.5 - 4 / Math.PI ** 2), 2),
      min: expect.closeTo(0, 9),
      max: expect.closeTo(1, 9),
      area: expect.closeTo(2 / Math.PI, 5),
    });
  });

  it('skips NaN and adds no area across the gap', () => {
    const trace = createTrace([1, 2, 3, 4, 5], [2, 2, NaN, 4, 4]);

    expect(runToCompletion(computeRangeStatistics(trace, [1, 5]))).toMatchObject({
      count: 4,
      mean: 3,
      area: 6,
    });
  });

  it('fits only the samples within the range', () => {
    const trace = createTrace([1, 2, 3, 4, 5, 6], [99, 4, 6, 8, 10, -99]);
    const actual = runToCompletion(fitRange(getFitModel('line'), trace, [2, 5]));

    expect(actual.parameters[0].value).toBeCloseTo(2, 9);
  });
});
