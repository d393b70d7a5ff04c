import { createTimes } from '@test/engineHelpers';
import { closeToAll, runStep } from '@test/stepHelpers';

const CUTOFF_HZ = 2;

function measureGain(type, frequencyHz, times) {
  const values = times.map((time) => Math.sin(2 * Math.PI * frequencyHz * time));
  const [filtered] = runStep({ op: 'filter', params: { type, cutoffHz: CUTOFF_HZ } }, [
    times,
    values,
  ]);
  return Math.max(...filtered.slice(times.length / 2));
}

describe.each([
  ['even', createTimes(4000, 1000)],
  ['jittered', createTimes(4000, 1000).map((time, index) => time + 4e-4 * Math.sin(index ** 2))],
])('with %s time steps', (_, times) => {
  it.each([0.5, 2, 8])('low-pass has the Butterworth gain at %d Hz', (frequencyHz) => {
    const expected = 1 / Math.hypot(1, (frequencyHz / CUTOFF_HZ) ** 2);
    expect(measureGain('lowPass', frequencyHz, times)).toBeCloseTo(expected, 3);
  });

  it.each([0.5, 2, 8])('high-pass has the Butterworth gain at %d Hz', (frequencyHz) => {
    const expected = 1 / Math.hypot(1, (CUTOFF_HZ / frequencyHz) ** 2);
    expect(measureGain('highPass', frequencyHz, times)).toBeCloseTo(expected, 3);
  });
});

it('starts each segment without a transient', () => {
  const [actual] = runStep(
    { op: 'filter' },
    [
      [0.1, 0.2],
      [1000, 1000],
    ],
    [
      [0.3, 0.4],
      [5, 5],
    ],
  );
  expect(actual).toEqual([1000, 1000, 5, 5]);
});

it('passes the input when the cut-off is far above the sample rate', () => {
  const [actual] = runStep({ op: 'filter', params: { cutoffHz: 1000 } }, [
    [1, 2, 3],
    [0, 1, -1],
  ]);
  expect(actual).toEqual(closeToAll([0, 1, -1], 3));
});

it('gives the same later results with a NaN sample as without it', () => {
  const [withNaN] = runStep({ op: 'filter' }, [
    [0.1, 0.2, 0.3],
    [0, NaN, 1],
  ]);
  const [without] = runStep({ op: 'filter' }, [
    [0.1, 0.3],
    [0, 1],
  ]);
  expect(withNaN).toEqual([without[0], NaN, without[1]]);
});

it('averages the valid samples of the last windowSeconds', () => {
  const step = { op: 'filter', params: { type: 'movingAverage', windowSeconds: 2.5 } };
  const [actual] = runStep(step, [
    [1, 2, 3, 4, 5, 9],
    [2, 4, NaN, 8, 10, 1],
  ]);
  expect(actual).toEqual([2, 3, NaN, 6, 9, 1]);
});
