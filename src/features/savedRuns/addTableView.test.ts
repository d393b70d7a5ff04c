import { getTableData } from '@/core/display/tableData';
import { createTestEngine, feedValues } from '@test/engineHelpers';
import { addTableView } from './addTableView';

function createRun(elements) {
  const steps = [{ op: 'multiply', inputs: ['a', '2'], outputs: ['doubled'] }];
  const engine = createTestEngine(steps, { elements });
  feedValues(engine, 'a', [0.5, 1], [3, 4]);
  feedValues(engine, 'b', [0.75], [9]);
  return engine;
}

const getAddedTables = (run) => run.experiment.views[1].elements;

it('adds one table for each clock that has values', () => {
  const actual = getAddedTables(addTableView(createRun([])));

  expect(actual.map((table) => table.label)).toEqual(['a and doubled', 'b']);
});

it('adds the times of a stream that has no time buffer', () => {
  const run = addTableView(createRun([]));

  const { columns } = getTableData(getAddedTables(run)[0], run);

  expect(columns.map((column) => Number(column.formatCell(1)))).toEqual([1, 4, 8]);
});

it('adds no view when the experiment already shows every value in tables', () => {
  const run = createRun([
    { type: 'table', bindings: ['a', 'doubled'] },
    { type: 'table', bindings: ['b'] },
  ]);

  expect(addTableView(run)).toBe(run);
});
