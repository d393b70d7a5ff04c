import * as fc from 'fast-check';
import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getValues,
} from '@test/engineHelpers';

const RATE_HZ = 10;

function createEngine(level) {
  return createTestEngine([
    {
      op: 'threshold',
      inputs: ['a', String(level)],
      outputs: ['crossing'],
      params: { direction: 'both' },
    },
    { op: 'edgeTime', inputs: ['a', 'crossing'], outputs: ['edge'] },
  ]);
}

function findEdges(values, level, batchSize = values.length) {
  const engine = createEngine(level);
  const times = createTimes(values.length, RATE_HZ);
  for (let i = 0; i < values.length; i += batchSize) {
    feedValues(engine, 'a', times.slice(i, i + batchSize), values.slice(i, i + batchSize));
  }
  finishRun(engine);
  return { crossings: getValues(engine, 'crossing'), edges: getValues(engine, 'edge') };
}

const createDoubles = (min, max) => fc.double({ min, max, noNaN: true });

it('recovers the time of a fully exposed step, whatever its direction and the threshold', () => {
  fc.assert(
    fc.property(
      createDoubles(0.5, 0.7),
      createDoubles(0.05, 0.95),
      fc.boolean(),
      (expected, level, isRising) => {
        const values = createTimes(12, RATE_HZ)
          .map((time) => Math.min(1, Math.max(0, (time - expected) * RATE_HZ + 0.5)))
          .map((fraction) => (isRising ? fraction : 1 - fraction));
        expect(findEdges(values, level).edges).toEqual([expect.closeTo(expected, 9)]);
      },
    ),
  );
});

it.each([
  ['a ramp', [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8]],
  ['a flash of one sample', [0, 0, 0, 0, 1, 0, 0, 0, 0]],
  ['a step at the start of the run', [0, 1, 1, 1, 1]],
  ['a step beside a NaN', [0, 0, 0, NaN, 0, 1, 1, 1]],
])('keeps the crossing times of %s', (_, values) => {
  const { crossings, edges } = findEdges(values, 0.33);

  expect(crossings).not.toEqual([]);
  expect(edges).toEqual(crossings);
});

it('gives the same times for any split into batches', () => {
  const signals = fc.array(fc.constantFrom(0, 0, 0.4, 1, 1), { minLength: 1, maxLength: 60 });
  fc.assert(
    fc.property(signals, fc.integer({ min: 1, max: 7 }), (values, batchSize) => {
      expect(findEdges(values, 0.5, batchSize)).toEqual(findEdges(values, 0.5));
    }),
  );
});

it('drops a crossing that a pause interrupts', () => {
  const engine = createEngine(0.5);
  feedValues(engine, 'a', createTimes(4, RATE_HZ), [0, 0, 0, 1]);
  finishRun(engine);

  feedValues(engine, 'a', createTimes(4, RATE_HZ, 0.4), [1, 1, 1, 1]);
  finishRun(engine);

  expect(getValues(engine, 'edge')).toEqual([]);
});
