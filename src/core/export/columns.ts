import { type DataBuffer, getBufferName } from '../buffers/DataBuffer';
import type { Frame, FrameBuffer } from '../buffers/FrameBuffer';
import type { RunData } from '../buffers/RunData';
import type { StreamBuffer } from '../buffers/StreamBuffer';
import { splitGraphBindings } from '../display/graph/traces';
import { getBoundBufferIds, type ViewElement } from '../experiment/elementSchema';
import { getInputClockId } from '../experiment/plan';
import { MAX_BUFFER_LENGTH } from '../experiment/schema';
import { listElements } from '../experiment/views';

/** One entry of the export checklist. Its values never change, even while the run records. */
export interface ExportColumn {
  /** A buffer id, or an id with the prefix `#` for a plotted coordinate that has no buffer. */
  id: string;
  /** `Name (unit)`. */
  header: string;
  /** Columns of one group share their rows. `null` for a parameter. */
  groupId: string | null;
  /** Index of the first value on the group's clock; above 0 once a rolling buffer has dropped some. */
  startIndex: number;
  length: number;
  getValues(): Float64Array;
  /** Whether the column holds the times or the x axis of its group. */
  isAxis: boolean;
  isSelectedByDefault: boolean;
}

/** Returns every buffer and every plotted coordinate, grouped by clock with the axis first. */
export function listColumns(run: RunData): ExportColumn[] {
  const bufferColumns = [...run.buffers.values()].map(createBufferColumn);
  const elements = listElements(run.experiment);
  const coordinateColumns = elements.flatMap((element) => getCoordinateColumns(element, run));

  const groups = new Map<string | null, ExportColumn[]>();
  for (const column of [...bufferColumns, ...coordinateColumns]) {
    const group = groups.get(column.groupId) ?? [];
    groups.set(column.groupId, group);
    if (group.some(({ id }) => id === column.id)) continue;
    if (column.isAxis) group.unshift(column);
    else group.push(column);
  }
  const parameters = groups.get(null) ?? [];
  groups.delete(null);
  return [...[...groups.values()].flat(), ...parameters];
}

/** Returns the ids of the columns that `elements` show, including the axes of their plots. */
export function getShownColumnIds(elements: readonly ViewElement[], run: RunData): Set<string> {
  return new Set(
    elements.flatMap((element) => [
      ...getBoundBufferIds(element),
      ...getCoordinateColumns(element, run).map((column) => column.id),
    ]),
  );
}

export function formatHeader(name: string, unit: string): string {
  return unit ? `${name} (${unit})` : name;
}

function createBufferColumn(buffer: DataBuffer): ExportColumn {
  const values = buffer.getValues();
  return {
    id: buffer.definition.id,
    header: formatHeader(getBufferName(buffer), buffer.definition.unit),
    groupId: buffer.clockId,
    startIndex: buffer.kind === 'stream' ? buffer.startIndex : 0,
    length: values.length,
    getValues: () => values,
    isAxis: isAxisBuffer(buffer),
    isSelectedByDefault: true,
  };
}

function isAxisBuffer(buffer: DataBuffer): boolean {
  if (buffer.kind === 'stream') return buffer.isTimeChannel;
  const frame = buffer.kind === 'array' ? buffer.getLastFrame() : undefined;
  return frame !== undefined && frame.y.every((value, index) => value === frame.x[index]);
}

/** Returns the coordinates that `element` plots without binding them. */
function getCoordinateColumns(element: ViewElement, run: RunData): ExportColumn[] {
  if (element.type !== 'graph' && element.type !== 'spectrogram') return [];
  const { xBuffer, yBuffers } = splitGraphBindings(element, run);
  return yBuffers.flatMap((buffer) => {
    const isAgainstTime = xBuffer?.kind !== 'stream' || isAxisBuffer(xBuffer);
    if (buffer.kind === 'stream' && isAgainstTime) return [getTimeColumn(buffer, run)];
    if (buffer.kind !== 'array' || xBuffer) return [];
    const axisColumn = getAxisColumn(buffer, element.xUnit, run);
    return element.type === 'graph' ? [axisColumn] : createHistoryColumns(buffer, axisColumn);
  });
}

function getClockBuffers({ clockId }: DataBuffer, run: RunData): DataBuffer[] {
  return [...run.buffers.values()].filter((buffer) => buffer.clockId === clockId);
}

function getTimeColumn(buffer: StreamBuffer, run: RunData): ExportColumn {
  const streams = getClockBuffers(buffer, run).filter((other) => other.kind === 'stream');
  const timeBuffer = streams.find(isAxisBuffer);
  if (timeBuffer) return createBufferColumn(timeBuffer);

  const longest = streams.reduce((a, b) => (b.length > a.length ? b : a));
  const times = longest.getTimes();
  const { inputs } = run.experiment;
  return {
    ...createBufferColumn(longest),
    id: `#time:${buffer.clockId}`,
    header: formatHeader(`Time of ${getBufferName(buffer)}`, 's'),
    getValues: () => times,
    isAxis: true,
    // An input can record its time. If the experiment chose not to, so does the default.
    isSelectedByDefault: !inputs.some(({ id }) => getInputClockId(id) === buffer.clockId),
  };
}

function getAxisColumn(buffer: FrameBuffer, unit: string, run: RunData): ExportColumn {
  const arrays = getClockBuffers(buffer, run).filter((other) => other.kind === 'array');
  const axisBuffer = arrays.find(isAxisBuffer);
  if (axisBuffer) return createBufferColumn(axisBuffer);

  const axis = buffer.getLastFrame()?.x ?? new Float64Array(0);
  return {
    ...createBufferColumn(buffer),
    id: `#axis:${buffer.definition.id}`,
    header: formatHeader(`Axis of ${getBufferName(buffer)}`, unit),
    getValues: () => axis,
    isAxis: true,
  };
}

/** Lists a spectrogram's latest frames as rows of time, axis value and value. */
function createHistoryColumns(buffer: FrameBuffer, axisColumn: ExportColumn): ExportColumn[] {
  const entries: (Frame & { time: number })[] = [];
  let length = 0;
  for (let index = buffer.endIndex - 1; index >= buffer.startIndex; index--) {
    const frame = buffer.getFrame(index);
    if (!frame || length + frame.y.length > MAX_BUFFER_LENGTH) break;
    entries.unshift({ ...frame, time: buffer.times.get(index) });
    length += frame.y.length;
  }

  const groupId = `#history:${buffer.definition.id}`;
  const headers = { time: 'Time (s)', x: axisColumn.header, y: createBufferColumn(buffer).header };
  return (['time', 'x', 'y'] as const).map((key) => ({
    id: `${groupId}:${key}`,
    header: `Spectrogram: ${headers[key]}`,
    groupId,
    startIndex: 0,
    length,
    getValues() {
      const values = new Float64Array(length);
      let offset = 0;
      for (const entry of entries) {
        if (key === 'time') values.fill(entry.time, offset, offset + entry.y.length);
        else values.set(entry[key], offset);
        offset += entry.y.length;
      }
      return values;
    },
    isAxis: false,
    isSelectedByDefault: false,
  }));
}
