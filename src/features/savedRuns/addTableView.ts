import type { DataBuffer } from '@/core/buffers/DataBuffer';
import type { RunData } from '@/core/buffers/RunData';
import { Series } from '@/core/buffers/Series';
import { StreamBuffer } from '@/core/buffers/StreamBuffer';
import { elementSchema, type ViewElement } from '@/core/experiment/elementSchema';
import { type ExportColumn, listColumns } from '@/core/export/columns';

/** Enough to tell two microphone samples' times apart. */
const TABLE_DECIMALS = 5;

/**
 * Returns `run` with a further view that has one table per clock, for each clock with values that
 * no table of the experiment shows. The tables have the columns of an export.
 */
export function addTableView(run: RunData): RunData {
  const { views } = run.experiment;
  const tables = views.flatMap((view) => view.elements).filter(({ type }) => type === 'table');
  const shownIds = new Set(tables.flatMap((table) => table.bindings));
  const columns = listColumns(run).filter(({ groupId, length }) => groupId !== null && length > 0);
  const hiddenColumns = columns.filter(({ id }) => run.buffers.has(id) && !shownIds.has(id));
  const groups = [...new Set(hiddenColumns.map((column) => column.groupId))].map((groupId) =>
    columns.filter((column) => column.groupId === groupId),
  );
  if (groups.length === 0) return run;

  const buffers = new Map(run.buffers);
  for (const column of groups.flat()) {
    if (!buffers.has(column.id)) buffers.set(column.id, createColumnBuffer(column));
  }
  const title = tables.length > 0 ? 'All values' : 'Table';
  const view = { id: '#tables', title, elements: groups.map(createTable) };
  return {
    experiment: { ...run.experiment, views: [...views, view] },
    buffers,
    durationSeconds: run.durationSeconds,
    pauseTimes: run.pauseTimes,
    inputStatistics: run.inputStatistics,
  };
}

/** Wraps the times or the axis of a plot, which have no buffer. */
function createColumnBuffer({ id, header, startIndex, getValues }: ExportColumn): DataBuffer {
  const series = Series.fromValues(getValues(), startIndex);
  const definition = { id, name: header, unit: '', maxLength: 0, initialValue: null };
  return new StreamBuffer(definition, id, series, series);
}

function createTable(columns: readonly ExportColumn[], index: number): ViewElement {
  return {
    ...elementSchema.parse({ id: `#table${index}`, type: 'table', decimals: TABLE_DECIMALS }),
    label: (columns.find((column) => !column.isAxis) ?? columns[0]).header,
    bindings: columns.map((column) => column.id),
  };
}
