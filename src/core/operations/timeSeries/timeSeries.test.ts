import * as fc from 'fast-check';
import { getBuffer } from '@/core/buffers/RunData';
import { createTestEngine, feedValues, finishRun, getValues } from '@test/engineHelpers';
import { TIME_SERIES_OPERATIONS } from '.';

const LEVELS = { threshold: ['0'], rangefilter: ['-5', '5'] };
const defaultSteps = TIME_SERIES_OPERATIONS.map(({ id }) => ({
  op: id,
  inputs: ['a', ...(LEVELS[id] ?? [])],
  outputs: [id],
  params: {},
}));

function runDefaultSteps(times, values) {
  const engine = createTestEngine(defaultSteps);
  feedValues(engine, 'a', times, values);
  finishRun(engine);
  return Object.fromEntries(defaultSteps.map(({ op }) => [op, getValues(engine, op)]));
}

describe('time-series operations with default parameters', () => {
  it('yield nothing for empty input', () => {
    expect(Object.values(runDefaultSteps([], [])).flat()).toEqual([]);
  });

  it('yield what one sample defines', () => {
    expect(runDefaultSteps([1], [3])).toEqual({
      average: [3],
      max: [3],
      min: [3],
      integrate: [0],
      differentiate: [NaN],
      filter: [3],
      rangefilter: [3],
      first: [3],
      previous: [NaN],
      threshold: [],
      timer: [],
      count: [1],
    });
  });

  it('yield no number for NaN input, except a count of 0', () => {
    const { count, ...others } = runDefaultSteps([1, 2], [NaN, NaN]);
    expect(count).toEqual([0, 0]);
    expect(Object.values(others).flat().filter(Number.isFinite)).toEqual([]);
  });
});

it('gives the same results for any split of two clocks and a pause into batches', () => {
  const steps = [
    ...defaultSteps,
    { op: 'average', inputs: ['a'], outputs: ['mean', 'spread'], params: { windowSeconds: 0.35 } },
    { op: 'max', inputs: ['a', 'b'], outputs: ['peak', 'peakAt'], params: { windowSeconds: 0.5 } },
    { op: 'filter', inputs: ['a'], outputs: ['smooth'], params: { type: 'movingAverage' } },
    { op: 'filter', inputs: ['a'], outputs: ['fast'], params: { type: 'highPass' } },
    {
      op: 'threshold',
      inputs: ['a', 'b'],
      outputs: ['crossing', 'direction'],
      params: { direction: 'both', hysteresis: 2, holdOffSeconds: 0.1 },
    },
    { op: 'timer', inputs: ['crossing'], outputs: ['lap', 'elapsed'] },
    { op: 'timer', inputs: ['crossing'], outputs: ['run', 'held'], params: { mode: 'startStop' } },
    { op: 'timer', inputs: [], outputs: ['runTime'] },
  ];
  const sample = fc.record({
    stepCount: fc.integer({ min: 1, max: 20 }),
    value: fc.oneof(
      { weight: 9, arbitrary: fc.integer({ min: -90, max: 90 }).map((value) => value / 7) },
      fc.constant(NaN),
    ),
    inputId: fc.constantFrom('a', 'a', 'b'),
    endsBatch: fc.boolean(),
  });

  function runSamples(samples, pauseIndex, isSplit) {
    const engine = createTestEngine(steps);
    let stepIndex = 0;
    samples.forEach(({ stepCount, value, inputId, endsBatch }, index) => {
      stepIndex += stepCount;
      engine.appendSamples(inputId, { times: [stepIndex / 100], channels: { value: [value] } });
      if (index === pauseIndex) engine.endSegment();
      if (isSplit && endsBatch) engine.analyze();
    });
    finishRun(engine);
    return steps
      .flatMap((step) => step.outputs)
      .map((id) => [id, [...getBuffer(engine, id).getTimes()], getValues(engine, id)]);
  }

  fc.assert(
    fc.property(fc.array(sample, { minLength: 30, maxLength: 80 }), fc.nat(60), (samples, index) =>
      expect(runSamples(samples, index, true)).toEqual(runSamples(samples, index, false)),
    ),
    { numRuns: 40 },
  );
});
