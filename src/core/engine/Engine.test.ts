import * as fc from 'fast-check';
import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getLastValue,
  getValues,
} from '@test/engineHelpers';
import { getBuffer } from '../buffers/RunData';
import { MAX_BUFFER_LENGTH } from '../experiment/schema';
import { INPUT_TIMEOUT_SECONDS } from './Engine';

const SCALE_STEP = { op: 'multiply', inputs: ['a', 'factor'], outputs: ['scaled'] };
const SUM_STEP = { op: 'add', inputs: ['a', 'b'], outputs: ['sum'] };

describe('inputs', () => {
  it('drops and counts samples whose time does not increase', () => {
    const engine = createTestEngine([]);
    feedValues(engine, 'a', [1, 2, 2, 1.5, NaN, 3], [10, 20, 21, 22, 23, 30]);

    expect(getValues(engine, 'a')).toEqual([10, 20, 30]);
    expect(engine.inputStatistics.get('a').droppedCount).toBe(3);
  });

  it('leaves pauses out of the delivered rate', () => {
    const engine = createTestEngine([]);
    feedValues(engine, 'a', createTimes(10, 50), Array(10).fill(0));
    engine.endSegment(5);
    feedValues(engine, 'a', createTimes(10, 50, 5), Array(10).fill(0));

    expect(engine.inputStatistics.get('a').deliveredRateHz).toBeCloseTo(50, 9);
  });

  it('drops the oldest values of a rolling buffer', () => {
    const engine = createTestEngine([], { maxLengths: { a: 3 } });
    feedValues(engine, 'a', [1, 2, 3, 4, 5], [1, 2, 3, 4, 5]);

    expect(getValues(engine, 'a')).toEqual([3, 4, 5]);
  });

  it('passes every sample of a rolling buffer to its readers', () => {
    const engine = createTestEngine([SCALE_STEP], {
      parameters: { factor: 2 },
      maxLengths: { a: 1 },
    });
    feedValues(engine, 'a', [1, 2, 3], [1, 2, 3]);

    expect(getValues(engine, 'scaled')).toEqual([2, 4, 6]);
  });

  it('bounds the memory of a rolling buffer', () => {
    const engine = createTestEngine([], { maxLengths: { a: 100 } });
    for (let second = 0; second < 200; second++) {
      feedValues(engine, 'a', createTimes(100, 100, second), Array(100).fill(1));
    }

    expect(getBuffer(engine, 'a').times.storage.length).toBeLessThan(400);
  });

  it('keeps the first 1,000,000 values of an unlimited buffer and reports it full', () => {
    const engine = createTestEngine([]);
    const times = Float64Array.from(createTimes(MAX_BUFFER_LENGTH + 5, 1000));
    feedValues(engine, 'a', times, times);

    expect([engine.isFull, getLastValue(engine, 'a')]).toEqual([true, 1000]);
  });

  it('stores a sample in at most 10 bytes', () => {
    const engine = createTestEngine([]);
    for (let second = 0; second < 100; second++) {
      feedValues(engine, 'a', createTimes(1000, 1000, second), Array(1000).fill(1));
    }

    expect(getBuffer(engine, 'a').values.storage.byteLength / 100_000).toBeLessThanOrEqual(10.1);
  });
});

describe('streams on different clocks', () => {
  it('holds the latest earlier value of the second operand', () => {
    const engine = createTestEngine([SUM_STEP]);
    feedValues(engine, 'a', [1, 2, 3, 4], [1, 2, 3, 4]);
    feedValues(engine, 'b', [1.5, 3], [10, 20]);
    finishRun(engine);

    expect(getValues(engine, 'sum')).toEqual([NaN, 12, 23, 24]);
  });

  it('waits for the slower input', () => {
    const engine = createTestEngine([SUM_STEP]);
    feedValues(engine, 'b', [0.5, 1.2], [10, 20]);
    feedValues(engine, 'a', [1, 2], [1, 2]);

    expect(getValues(engine, 'sum')).toEqual([11]);
  });

  it('stops waiting after the timeout', () => {
    const engine = createTestEngine([SUM_STEP]);
    feedValues(engine, 'b', [0.5], [10]);
    feedValues(engine, 'a', [1, 2], [1, 2]);
    engine.advanceClock(2 + INPUT_TIMEOUT_SECONDS);
    engine.analyze();

    expect(getValues(engine, 'sum')).toEqual([11, 12]);
  });

  it('bounds the memory of a rolling operand while the clock operand is silent', () => {
    const engine = createTestEngine([SUM_STEP], { maxLengths: { b: 100 } });
    for (let second = 0; second < 200; second++) {
      engine.advanceClock(second);
      feedValues(engine, 'b', createTimes(100, 100, second), Array(100).fill(1));
    }

    expect(getBuffer(engine, 'b').times.storage.length).toBeLessThan(2000);
  });

  it('holds the earlier value for a clock sample that arrives late', () => {
    const engine = createTestEngine([SUM_STEP], { maxLengths: { b: 1 } });
    engine.advanceClock(10);
    feedValues(engine, 'b', createTimes(10, 1), createTimes(10, 1));
    feedValues(engine, 'a', [5.5], [100]);

    expect(getValues(engine, 'sum')).toEqual([105]);
  });

  it('gives the same result for any interleaving of the two inputs', () => {
    const times = { a: createTimes(60, 20), b: createTimes(21, 7) };
    const runInOrder = (order) => {
      const engine = createTestEngine([SUM_STEP], { maxLengths: { a: 2, b: 1 } });
      const remaining = { a: [...times.a], b: [...times.b] };
      for (const [inputId, count] of [...order, ['a', 99], ['b', 99]]) {
        const batch = remaining[inputId].splice(0, count);
        feedValues(engine, inputId, batch, batch.map(Math.sin));
      }
      finishRun(engine);
      return getValues(engine, 'sum');
    };
    const expected = runInOrder([]);

    fc.assert(
      fc.property(fc.array(fc.tuple(fc.constantFrom('a', 'b'), fc.nat(12))), (order) => {
        expect(runInOrder(order)).toEqual(expected);
      }),
    );
  });
});

describe('parameters', () => {
  it('recomputes dependent streams after a change', () => {
    const engine = createTestEngine([SCALE_STEP], { parameters: { factor: 2 } });
    feedValues(engine, 'a', [1, 2], [1, 2]);
    engine.setParameter('factor', 10);
    engine.analyze();

    expect(getValues(engine, 'scaled')).toEqual([10, 20]);
  });

  it('applies a change from now on once source samples have been dropped', () => {
    const engine = createTestEngine([SCALE_STEP], {
      parameters: { factor: 2 },
      maxLengths: { a: 1 },
    });
    feedValues(engine, 'a', [1, 2], [1, 2]);
    engine.setParameter('factor', 10);
    feedValues(engine, 'a', [3], [3]);

    expect(getValues(engine, 'scaled')).toEqual([2, 4, 30]);
  });

  it('recomputes through a rolling intermediate buffer whose source is complete', () => {
    const steps = [
      { op: 'abs', inputs: ['a'], outputs: ['size'] },
      { op: 'multiply', inputs: ['size', 'factor'], outputs: ['scaled'] },
    ];
    const engine = createTestEngine(steps, { parameters: { factor: 2 }, maxLengths: { size: 1 } });
    feedValues(engine, 'a', [1, 2], [-1, -2]);
    engine.setParameter('factor', 10);
    engine.analyze();

    expect(getValues(engine, 'scaled')).toEqual([10, 20]);
  });

  it('updates a step on parameters alone at once', () => {
    const step = { op: 'power', inputs: ['side', '2'], outputs: ['area'] };
    const engine = createTestEngine([step], { parameters: { side: 2 } });
    engine.setParameter('side', 3);

    expect(getLastValue(engine, 'area')).toBe(9);
  });

  it('rejects a buffer that is not a control', () => {
    expect(() => createTestEngine([]).setParameter('a', 1)).toThrow(/control's parameter/);
  });

  it('keeps parameters and empties streams on clear', () => {
    const engine = createTestEngine([SCALE_STEP], { parameters: { factor: 2 } });
    engine.setParameter('factor', 5);
    feedValues(engine, 'a', [1, 2], [1, 2]);
    engine.clear();
    feedValues(engine, 'a', [1], [3]);

    expect(getValues(engine, 'scaled')).toEqual([15]);
  });
});

describe('tables', () => {
  function createTable(values) {
    const steps = [
      SCALE_STEP,
      { op: 'append', inputs: ['scaled'], outputs: ['kept'] },
      { op: 'power', inputs: ['kept', '2'], outputs: ['squared'] },
    ];
    const elements = [{ type: 'button', bindings: ['kept'] }];
    const engine = createTestEngine(steps, { parameters: { factor: 1 }, elements });
    for (const value of values) {
      feedValues(engine, 'a', [1], [value]);
      engine.pressButton(['kept']);
      engine.clear();
    }
    return engine;
  }

  it('keeps one row per press across clears', () => {
    expect(getValues(createTable([2, 3]), 'squared')).toEqual([4, 9]);
  });

  it('ignores a press while the value is NaN', () => {
    expect(getValues(createTable([2, NaN, 3]), 'kept')).toEqual([2, 3]);
  });

  it('allows a press only once there is a value', () => {
    const engine = createTable([]);
    const isAllowedWhileEmpty = engine.canPressButton(['kept']);
    feedValues(engine, 'a', [1], [2]);

    expect([isAllowedWhileEmpty, engine.canPressButton(['kept'])]).toEqual([false, true]);
  });

  it('leaves its rows unchanged when a parameter changes', () => {
    const engine = createTable([2, 3]);
    engine.setParameter('factor', 10);

    expect(getValues(engine, 'kept')).toEqual([2, 3]);
  });

  it('deletes a row through a derived column', () => {
    const engine = createTable([2, 3, 4]);
    engine.deleteTableRow('squared', 1);

    expect(getValues(engine, 'kept')).toEqual([2, 4]);
  });
});
