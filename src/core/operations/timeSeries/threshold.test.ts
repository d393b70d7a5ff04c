import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getValues,
} from '@test/engineHelpers';
import { closeToAll, createInputEngine, runStep } from '@test/stepHelpers';

function findCrossings(levels, params, values, times = values.map((_, index) => index)) {
  const inputs = ['a', ...levels.map(String)];
  return runStep({ op: 'threshold', inputs, params }, [times, values])[0];
}

describe('a level', () => {
  const times = createTimes(200, 100);
  const sine = times.map((time) => Math.sin(2 * Math.PI * time));

  it.each([
    ['rising', [1 / 12, 13 / 12]],
    ['falling', [5 / 12, 17 / 12]],
    ['both', [1 / 12, 5 / 12, 13 / 12, 17 / 12]],
  ])('gives the %s crossings of a sine between its samples', (direction, expected) => {
    expect(findCrossings([0.5], { direction }, sine, times)).toEqual(closeToAll(expected, 3));
  });

  it('reports the direction of each crossing', () => {
    const params = { direction: 'both' };
    const step = { op: 'threshold', inputs: ['a', '1'], params, outputCount: 2 };
    expect(
      runStep(step, [
        [0, 1, 2],
        [0, 2, 0],
      ])[1],
    ).toEqual([1, -1]);
  });

  it('does not count a start above the level', () => {
    expect(findCrossings([1], {}, [2, 3])).toEqual([]);
  });

  it('interpolates across a NaN', () => {
    expect(findCrossings([1], {}, [0, NaN, 4])).toEqual([0.5]);
  });

  it('finds no crossing across a pause', () => {
    expect(runStep({ op: 'threshold', inputs: ['a', '1'] }, [[1], [0]], [[2], [2]])).toEqual([[]]);
  });

  it('follows a level on a slower clock', () => {
    const engine = createTestEngine([{ op: 'threshold', inputs: ['a', 'b'], outputs: ['time'] }]);
    feedValues(engine, 'a', [1, 2, 3, 4], [0, 4, 0, 4]);
    feedValues(engine, 'b', [0.5, 2.5], [9, 2]);
    finishRun(engine);
    expect(getValues(engine, 'time')).toEqual([3.5]);
  });

  it('takes the time of the sample for a sensor that reports only changes', () => {
    const engine = createInputEngine(
      { kind: 'proximity' },
      { op: 'threshold', inputs: ['a', '2'] },
    );
    feedValues(engine, 'a', [0, 5], [0, 4]);
    expect(getValues(engine, 'first')).toEqual([5]);
  });
});

describe('hysteresis', () => {
  it('ignores noise around the level', () => {
    const values = [0, 6, 4.5, 6, 0, 10];
    expect(findCrossings([5], { hysteresis: 1 }, values)).toEqual(closeToAll([5 / 6, 4.5]));
  });

  it('does not shift the times of crossings in both directions', () => {
    const values = [0, 6, 10, 6, 4, 0];
    const actual = findCrossings([5], { direction: 'both', hysteresis: 4 }, values);
    expect(actual).toEqual(closeToAll([5 / 6, 3.5]));
  });
});

describe('claps', () => {
  const times = createTimes(48_000, 48_000);
  const getRinging = (age) =>
    age < 0 ? 0 : -Math.exp(-age / 0.1) * Math.sin(2 * Math.PI * 900 * age);
  const values = times.map((time) => getRinging(time - 0.1) + getRinging(time - 0.7));

  it('counts a clap once however long it rings, given a quiet time', () => {
    const actual = findCrossings([0.1], { useMagnitude: true, quietSeconds: 0.02 }, values, times);
    expect(actual).toEqual(closeToAll([0.1, 0.7], 4));
  });

  it('counts again as soon as the hold-off has passed', () => {
    const actual = findCrossings([0.1], { useMagnitude: true, holdOffSeconds: 0.2 }, values, times);
    expect(actual).toEqual(closeToAll([0.1, 0.3, 0.7, 0.9], 2));
  });
});

describe('a range', () => {
  it('counts entering from either side', () => {
    expect(findCrossings([4, 6], {}, [3, 5, 7, 5])).toEqual([0.5, 2.5]);
  });

  it('counts leaving as falling', () => {
    expect(findCrossings([4, 6], { direction: 'falling' }, [3, 5, 7])).toEqual([1.5]);
  });

  it('treats NaN as outside', () => {
    expect(findCrossings([4, 6], {}, [5, NaN, 5])).toEqual([2]);
  });

  it('wraps through 0 when the level is above the upper level', () => {
    expect(findCrossings([330, 30], {}, [320, 340, 359, 1, 40, 20])).toEqual([0.5, 4.5]);
  });

  it('interpolates the short way round a full circle', () => {
    expect(findCrossings([0, 40], { wrapPeriod: 360 }, [350, 10])).toEqual([0.5]);
  });
});
