import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getLastValue,
  getValues,
} from '@test/engineHelpers';
import { runToCompletion } from '../common/slices';
import { getRetainedRange, reanalyzeRun } from './reanalyzeRun';

/** Integrates a constant 1, scaled by a parameter, for 10 s with a pause at 5 s. */
function recordRun(maxLengths = {}) {
  const steps = [
    { op: 'multiply', inputs: ['a', 'factor'], outputs: ['scaled'] },
    { op: 'integrate', inputs: ['scaled'], outputs: ['integral'] },
  ];
  const engine = createTestEngine(steps, { parameters: { factor: 1 }, maxLengths });
  engine.setParameter('factor', 3);
  for (const startSeconds of [0, 5]) {
    feedValues(engine, 'a', createTimes(50, 10, startSeconds), Array(50).fill(1));
    finishRun(engine);
  }
  return engine;
}

it('reproduces the run when the range covers all of it', () => {
  const run = recordRun();
  const actual = runToCompletion(reanalyzeRun(run, [0, 10]));

  expect(getValues(actual, 'integral')).toEqual(getValues(run, 'integral'));
});

it('uses only the samples within the range', () => {
  const actual = runToCompletion(reanalyzeRun(recordRun(), [1, 3]));

  expect(getLastValue(actual, 'integral')).toBeCloseTo(3 * 2, 6);
});

it('shifts the pauses to the new time origin', () => {
  expect(runToCompletion(reanalyzeRun(recordRun(), [4, 7])).pauseTimes).toEqual([1, 3]);
});

it('leaves the source run unchanged when a control is corrected', () => {
  const run = recordRun();
  const expected = getValues(run, 'integral');
  const engine = runToCompletion(reanalyzeRun(run, [0, 10]));
  engine.setParameter('factor', 7);
  engine.analyze();

  expect(getValues(run, 'integral')).toEqual(expected);
});

it('reports the range that a rolling input still holds', () => {
  expect(getRetainedRange(recordRun({ a: 20 }))).toEqual([expect.closeTo(8.1), 10]);
});

it('skips a long gap between two samples', () => {
  const run = createTestEngine([]);
  feedValues(run, 'a', [1, 10_000], [1, 2]);

  expect([...reanalyzeRun(run, [0, 10_000])].length).toBeLessThan(10);
});

it('includes the negative times of an imported recording in the retained range', () => {
  const run = createTestEngine([]);
  feedValues(run, 'a', [-2, -1, 3], [1, 2, 3]);

  expect(getRetainedRange(run)).toEqual([-2, 3]);
});
