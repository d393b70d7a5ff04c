import { createTimes } from '@test/engineHelpers';
import { closeToAll, runStep, runStepOnArray } from '@test/stepHelpers';

const UNEVEN_TIMES = [0.5, 0.6, 1.1, 1.15, 3];

describe('integrate', () => {
  it('is exact for a line over uneven time steps', () => {
    const [actual] = runStep({ op: 'integrate' }, [UNEVEN_TIMES, UNEVEN_TIMES.map((t) => 2 * t)]);
    expect(actual).toEqual(closeToAll(UNEVEN_TIMES.map((t) => t * t - 0.25)));
  });

  it('turns a cosine into a sine', () => {
    const times = createTimes(1000, 1000, -0.001);
    const [actual] = runStep({ op: 'integrate' }, [times, times.map(Math.cos)]);
    expect(actual).toEqual(closeToAll(times.map(Math.sin), 6));
  });

  it('holds at a NaN and then joins its neighbours', () => {
    const [actual] = runStep({ op: 'integrate' }, [
      [1, 2, 3],
      [2, NaN, 4],
    ]);
    expect(actual).toEqual([0, 0, 6]);
  });

  it('adds no area across a pause', () => {
    const [actual] = runStep(
      { op: 'integrate' },
      [
        [1, 2],
        [1, 1],
      ],
      [
        [5, 6],
        [1, 1],
      ],
    );
    expect(actual).toEqual([0, 1, 1, 2]);
  });

  it('follows the x axis of an array', () => {
    expect(runStepOnArray({ op: 'integrate' }, [0, 10, 30], [1, 1, 2])).toEqual([[0, 10, 40]]);
  });
});

describe('differentiate', () => {
  it('gives the slope of a line over uneven time steps', () => {
    const values = UNEVEN_TIMES.map((t) => 3 * t + 1);
    const [actual] = runStep({ op: 'differentiate' }, [UNEVEN_TIMES, values]);
    expect(actual).toEqual(closeToAll([NaN, 3, 3, 3, 3]));
  });

  it('gives NaN for the first sample after a pause', () => {
    const [actual] = runStep(
      { op: 'differentiate' },
      [
        [1, 2],
        [0, 1],
      ],
      [
        [3, 4],
        [50, 52],
      ],
    );
    expect(actual).toEqual([NaN, 1, NaN, 2]);
  });

  it('keeps samples with negative times', () => {
    expect(
      runStep({ op: 'differentiate' }, [
        [-1.5, -0.5],
        [0, 4],
      ]),
    ).toEqual([[NaN, 4]]);
  });
});

describe('previous', () => {
  it('delays by one sample within each segment', () => {
    const [actual] = runStep(
      { op: 'previous' },
      [
        [1, 1.1, 3],
        [7, 8, 9],
      ],
      [
        [4, 5],
        [1, 2],
      ],
    );
    expect(actual).toEqual([NaN, 7, 8, NaN, 1]);
  });
});

describe('rangefilter', () => {
  const step = { op: 'rangefilter', inputs: ['a', '2', '4'] };

  it('keeps both limits and replaces the rest with NaN', () => {
    expect(
      runStep(step, [
        [1, 2, 3, 4],
        [1, 2, 4, 5],
      ]),
    ).toEqual([[NaN, 2, 4, NaN]]);
  });

  it('filters an array', () => {
    expect(runStepOnArray(step, [0, 1], [3, 9])).toEqual([[3, NaN]]);
  });
});
