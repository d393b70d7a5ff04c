import { parseExperiment } from '@test/engineHelpers';
import { Engine } from '../engine/Engine';
import { listColumns } from './columns';

/** Records two frames of a camera row, with the input's `outputs`, shown by `element`. */
function listRowColumns(outputs, element) {
  const run = new Engine(
    parseExperiment({
      inputs: [{ id: 'camera', kind: 'camera', cameraMeasure: 'rowLuminance', outputs }],
      buffers: Object.values(outputs).map((id) => ({ id })),
      views: [{ id: 'view', elements: [{ id: 'element', ...element }] }],
    }),
  );
  const x = Float64Array.of(10, 20);
  const frames = [Float64Array.of(1, 2), Float64Array.of(3, 4)].map((y) => ({ x, y }));
  run.appendSamples('camera', { times: [0.5, 1], channels: { clipping: [0, 0.25] }, frames });
  return listColumns(run).map((column) => [
    column.header,
    [...column.getValues()],
    column.isSelectedByDefault,
  ]);
}

it('offers the time of a plotted input that has no time buffer, unselected', () => {
  const actual = listRowColumns({ clipping: 'a' }, { type: 'graph', bindings: ['a'] });

  expect(actual).toEqual([
    ['Time of a (s)', [0.5, 1], false],
    ['a', [0, 0.25], true],
  ]);
});

it('adds no time column when the clock has a time buffer', () => {
  const actual = listRowColumns({ t: 't', clipping: 'a' }, { type: 'graph', bindings: ['a'] });

  expect(actual.map(([header]) => header)).toEqual(['t', 'a']);
});

it('adds no time column for a stream that is not plotted', () => {
  const actual = listRowColumns({ clipping: 'a' }, { type: 'value', bindings: ['a'] });

  expect(actual.map(([header]) => header)).toEqual(['a']);
});

it('offers the axis of a plotted array that has no x buffer', () => {
  const actual = listRowColumns({ value: 'a' }, { type: 'graph', bindings: ['a'], xUnit: '%' });

  expect(actual).toEqual([
    ['Axis of a (%)', [10, 20], true],
    ['a', [3, 4], true],
  ]);
});

it("offers a spectrogram's history as rows of time, axis value and value", () => {
  const actual = listRowColumns({ value: 'a' }, { type: 'spectrogram', bindings: ['a'] });

  expect(actual.slice(1)).toEqual([
    ['Spectrogram: Time (s)', [0.5, 0.5, 1, 1], false],
    ['Spectrogram: Axis of a', [10, 20, 10, 20], false],
    ['Spectrogram: a', [1, 2, 3, 4], false],
  ]);
});
