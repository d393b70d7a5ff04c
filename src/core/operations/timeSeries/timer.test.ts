import { getBuffer } from '@/core/buffers/RunData';
import { createTestEngine, feedValues, getLastValue, getValues } from '@test/engineHelpers';
import { closeToAll, createInputEngine, runStep } from '@test/stepHelpers';

const createEvents = (times) => [times.map((time) => time + 0.005), times];
const runStopwatch = (mode, ...segments) =>
  runStep({ op: 'timer', params: { mode }, outputCount: 2 }, ...segments.map(createEvents));

it('lists the interval between each event and the next', () => {
  expect(runStopwatch('lap', [1, 1.25, 3, 7])[0]).toEqual([0.25, 1.75, 4]);
});

it('starts and stops in turn', () => {
  expect(runStopwatch('startStop', [1, 1.25, 3, 7, 8])[0]).toEqual([0.25, 4]);
});

it('discards the interval that a pause interrupts', () => {
  expect(runStopwatch('lap', [1, 2], [5, 8])[0]).toEqual([1, 3]);
});

it('counts up from 0 while running and then holds the interval', () => {
  const [, readout] = runStopwatch('startStop', [1.02, 1.27]);
  expect(readout).toEqual(closeToAll([0, 0.005, 0.08, 0.18, 0.25]));
});

it('gives the run time without an input', () => {
  const engine = createTestEngine([{ op: 'timer', inputs: [], outputs: ['time'] }]);
  engine.advanceClock(0.35);
  engine.analyze();
  expect(getValues(engine, 'time')).toEqual([0.1, 0.2, 0.3]);
});

describe('with a sparse input', () => {
  function startStopwatch() {
    const step = { op: 'timer', params: { mode: 'startStop' }, outputCount: 2 };
    const engine = createInputEngine({ kind: 'proximity' }, step);
    feedValues(engine, 'a', [1], [1]);
    engine.advanceClock(3);
    engine.analyze();
    return engine;
  }

  it('keeps running between events', () => {
    expect(getLastValue(startStopwatch(), 'second')).toBe(2);
  });

  it('keeps the times of the readout increasing when an event arrives late', () => {
    const engine = startStopwatch();
    feedValues(engine, 'a', [2.75], [2.75]);
    const [previousTime, lastTime] = getBuffer(engine, 'second').getTimes().slice(-2);
    expect(lastTime).toBeGreaterThan(previousTime);
    expect(getLastValue(engine, 'second')).toBe(1.75);
  });
});

it.each([
  ['without an input', []],
  ['while timing', ['a']],
])('emits at most an hour of readouts for a gap of years %s', (_, inputs) => {
  const engine = createTestEngine([{ op: 'timer', inputs, outputs: ['', 'elapsed'] }]);
  feedValues(engine, 'a', [0, 1.7e9], [0, 1.7e9]);
  expect(getBuffer(engine, 'elapsed').length).toBeLessThan(36_100);
});
