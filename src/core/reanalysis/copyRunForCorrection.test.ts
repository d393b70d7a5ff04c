import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getValues,
} from '@test/engineHelpers';
import { copyRunForCorrection } from './copyRunForCorrection';

const STEPS = [
  { op: 'abs', inputs: ['a'], outputs: ['size'] },
  { op: 'fft', inputs: ['a'], outputs: ['spectrum'] },
  { op: 'threshold', inputs: ['size', 'level'], outputs: ['eventTime'] },
  { op: 'timer', inputs: ['eventTime'], outputs: ['interval', 'elapsed'] },
];

/** Records a growing sine with a pause at 5 s. The input keeps only its last 16 samples. */
function recordRun(level, steps = STEPS) {
  const engine = createTestEngine(steps, { parameters: { level }, maxLengths: { a: 16 } });
  for (const startSeconds of [0, 5]) {
    const times = createTimes(100, 20, startSeconds);
    const values = times.map((time) => time * Math.sin(3 * time));
    feedValues(engine, 'a', times, values);
    finishRun(engine);
  }
  return engine;
}

function describeRun(run) {
  const { durationSeconds, pauseTimes, inputStatistics } = run;
  const values = [...run.buffers.keys()].map((bufferId) => getValues(run, bufferId));
  return { durationSeconds, pauseTimes, inputStatistics, values };
}

function correctLevel(run, level) {
  const copy = copyRunForCorrection(run);
  copy.setParameter('level', level);
  copy.analyze();
  return copy;
}

it('equals the run until a control changes', () => {
  const copy = copyRunForCorrection(recordRun(1));
  copy.analyze();

  expect(describeRun(copy)).toEqual(describeRun(recordRun(1)));
});

it('equals a run that was recorded with the corrected control', () => {
  expect(describeRun(correctLevel(recordRun(1), 3))).toEqual(describeRun(recordRun(3)));
});

it('leaves the source run unchanged', () => {
  const run = recordRun(1);
  correctLevel(run, 3);

  expect(describeRun(run)).toEqual(describeRun(recordRun(1)));
});

it('returns null if a control acts on samples that were dropped', () => {
  const steps = [{ op: 'threshold', inputs: ['a', 'level'], outputs: ['eventTime'] }];

  expect(copyRunForCorrection(recordRun(1, steps))).toBeNull();
});
