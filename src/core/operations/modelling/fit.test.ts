import {
  createTestEngine,
  createTimes,
  feedValues,
  getLastValue,
  getValues,
} from '@test/engineHelpers';

const OUTPUTS = ['first', 'firstError', 'second', 'secondError'];
const createFitEngine = (inputs, params = {}) =>
  createTestEngine([{ op: 'fit', inputs, outputs: OUTPUTS, params }]);

it('fits a single stream against time', () => {
  const engine = createFitEngine(['a']);
  const times = createTimes(300, 100);

  feedValues(
    engine,
    'a',
    times,
    times.map((time) => 3 * time - 1),
  );

  expect(getLastValue(engine, 'first')).toBeCloseTo(3, 9);
  expect(getLastValue(engine, 'second')).toBeCloseTo(-1, 9);
});

it('fits one stream against another and skips NaN', () => {
  const engine = createFitEngine(['x', 'y'], { model: 'proportional' });
  const channels = { x: [1, 2, NaN, 4], y: [2, NaN, 9, 8], z: [0, 0, 0, 0] };

  engine.appendSamples('vector', { times: [1, 2, 3, 4], channels });
  engine.analyze();

  expect(getLastValue(engine, 'first')).toBeCloseTo(2, 12);
});

it('gives the same results for any batch size', () => {
  const times = createTimes(200, 97);
  const values = times.map((time) => Math.sin(40 * time) + time);
  const fitInBatches = (size) => {
    const engine = createFitEngine(['a'], { model: 'parabola' });
    for (let i = 0; i < times.length; i += size) {
      feedValues(engine, 'a', times.slice(i, i + size), values.slice(i, i + size));
    }
    return OUTPUTS.map((id) => getValues(engine, id));
  };

  expect(fitInBatches(7)).toEqual(fitInBatches(200));
});

it('fits a nonlinear model to the latest samples only', () => {
  const engine = createFitEngine(['a'], { model: 'dampedSine', sampleCount: 200 });
  const times = createTimes(500, 50);
  const getPeriod = (time) => (time < 4 ? 2 : 0.8);

  feedValues(
    engine,
    'a',
    times,
    times.map((t) => Math.sin((2 * Math.PI * t) / getPeriod(t))),
  );

  expect(getLastValue(engine, 'first')).toBeCloseTo(0.8, 6);
});

it('refits a table when a row is deleted', () => {
  const engine = createTestEngine(
    [
      { op: 'append', inputs: ['p', 'q'], outputs: ['pColumn', 'qColumn'] },
      { op: 'fit', inputs: ['pColumn', 'qColumn'], outputs: OUTPUTS },
    ],
    { parameters: { p: 0, q: 0 }, elements: [{ type: 'button', bindings: ['pColumn'] }] },
  );
  [5, 100, 9].forEach((q, p) => {
    engine.setParameter('p', p);
    engine.setParameter('q', q);
    engine.pressButton(['pColumn']);
  });

  engine.deleteTableRow('pColumn', 1);

  expect(getLastValue(engine, 'first')).toBeCloseTo(2, 12);
});
