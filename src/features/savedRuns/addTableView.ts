import { type DataBuffer, getBufferName } from '@/core/buffers/DataBuffer';
import type { RunData } from '@/core/buffers/RunData';
import { Series } from '@/core/buffers/Series';
import { StreamBuffer } from '@/core/buffers/StreamBuffer';
import { elementSchema, type ViewElement } from '@/core/experiment/elementSchema';
import { listElements } from '@/core/experiment/views';
import { listColumns } from '@/core/export/columns';

/** Enough to tell two microphone samples' times apart. */
const TABLE_DECIMALS = 5;

/**
 * Returns `run` with a further view that has one table per clock, or `run` itself if the
 * experiment's own tables already show every value.
 */
export function addTableView(run: RunData): RunData {
  const { views } = run.experiment;
  const tables = listElements(run.experiment).filter(({ type }) => type === 'table');
  const shownIds = new Set(tables.flatMap((table) => table.bindings));
  const filledBuffers = [...run.buffers.values()].filter(
    (buffer) => buffer.clockId !== null && buffer.length > 0,
  );
  if (filledBuffers.every((buffer) => shownIds.has(buffer.definition.id))) return run;

  const axisIds = listColumns(run)
    .filter((column) => column.isAxis)
    .map((column) => column.id);
  const groups = [...new Set(filledBuffers.map(getGroupKey))].map((key) =>
    addAxisColumn(
      filledBuffers.filter((buffer) => getGroupKey(buffer) === key),
      axisIds,
    ),
  );
  const title = tables.length > 0 ? 'All values' : 'Table';
  const view = { id: '#tables', title, elements: groups.map(createTable) };
  const columnEntries = groups.flat().map((buffer) => [buffer.definition.id, buffer] as const);
  return {
    experiment: { ...run.experiment, views: [...views, view] },
    buffers: new Map([...run.buffers, ...columnEntries]),
    durationSeconds: run.durationSeconds,
    pauseTimes: run.pauseTimes,
    inputStatistics: run.inputStatistics,
  };
}

/** The rows of an array are its elements, so it shares none with a stream on the same clock. */
function getGroupKey({ kind, clockId }: DataBuffer): string {
  return `${kind}:${clockId}`;
}

/** Puts the group's times, or its arrays' x axis, first. Adds them if no buffer holds them. */
function addAxisColumn(buffers: readonly DataBuffer[], axisIds: readonly string[]): DataBuffer[] {
  const axis =
    buffers.find(({ definition }) => axisIds.includes(definition.id)) ??
    createAxisBuffer(buffers[0]);
  return axis ? [axis, ...buffers.filter((buffer) => buffer !== axis)] : [...buffers];
}

function createAxisBuffer(buffer: DataBuffer): DataBuffer | null {
  const id = `#axis:${buffer.definition.id}`;
  const createStream = (name: string, unit: string, series: Series): DataBuffer =>
    new StreamBuffer({ id, name, unit, maxLength: 0, initialValue: null }, id, series, series);
  if (buffer.kind === 'stream') return createStream('Time', 's', buffer.times);
  const frame = buffer.kind === 'array' && buffer.getLastFrame();
  return frame ? createStream('Axis', '', Series.fromValues(frame.x)) : null;
}

/** The label names the columns after the axis. Kept rows have no axis. */
function createTable(buffers: readonly DataBuffer[], index: number): ViewElement {
  const names = buffers.slice(buffers[0].kind === 'table' ? 0 : 1).map(getBufferName);
  return {
    ...elementSchema.parse({ id: `#table${index}`, type: 'table', decimals: TABLE_DECIMALS }),
    label: names.length > 2 ? `${names[0]} and ${names.length - 1} more` : names.join(' and '),
    bindings: buffers.map((buffer) => buffer.definition.id),
  };
}
