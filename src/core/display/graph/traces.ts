import { findFirstAbove } from '../../common/binarySearch';
import { type DataBuffer, getBufferName } from '../../buffers/DataBuffer';
import { getBuffer, type RunData } from '../../buffers/RunData';
import { Series } from '../../buffers/Series';
import type { StreamBuffer } from '../../buffers/StreamBuffer';
import type { ViewElement } from '../../experiment/elementSchema';

/** One plotted series at full resolution: the points (`getX(i)`, `y.get(i)`) of an index range. */
export interface Trace {
  name: string;
  y: Series;
  startIndex: number;
  endIndex: number;
  /** The x values under the same indices as `y`; `null` if they come from another clock. */
  x: Series | null;
  getX(index: number): number;
  /** Whether x increases with the index. */
  isSorted: boolean;
  isTimeAxis: boolean;
}

/** Graph bindings are `[x, y1, y2, …]`, or a single buffer against its own time or axis. */
export function splitGraphBindings(
  { bindings }: ViewElement,
  run: Pick<RunData, 'buffers'>,
): { xBuffer: DataBuffer | null; yBuffers: DataBuffer[] } {
  const buffers = bindings.map((bufferId) => getBuffer(run, bufferId));
  return buffers.length === 1
    ? { xBuffer: null, yBuffers: buffers }
    : { xBuffer: buffers[0], yBuffers: buffers.slice(1) };
}

export function getTraces(element: ViewElement, run: Pick<RunData, 'buffers'>): Trace[] {
  const { xBuffer, yBuffers } = splitGraphBindings(element, run);
  return yBuffers.map((yBuffer) =>
    yBuffer.kind === 'stream'
      ? createStreamTrace(xBuffer, yBuffer)
      : createListTrace(xBuffer, yBuffer),
  );
}

function createStreamTrace(xBuffer: DataBuffer | null, yBuffer: StreamBuffer): Trace {
  const { startIndex, endIndex, values: y, times } = yBuffer;
  const trace = { name: getBufferName(yBuffer), y, startIndex, endIndex };
  // Any input's time channel stands for run time, whichever clock the y values are on.
  if (xBuffer?.kind !== 'stream' || xBuffer.isTimeChannel) {
    return { ...trace, x: times, getX: (i) => times.get(i), isSorted: true, isTimeAxis: true };
  }
  if (xBuffer.times === times) {
    return {
      ...trace,
      startIndex: Math.max(startIndex, xBuffer.startIndex),
      endIndex: Math.min(endIndex, xBuffer.endIndex),
      x: xBuffer.values,
      getX: (index) => xBuffer.values.get(index),
      isSorted: false,
      isTimeAxis: false,
    };
  }
  const xTimes = xBuffer.getTimes();
  const xValues = xBuffer.getValues();
  const getHeldX = (i: number): number => xValues[findFirstAbove(xTimes, times.get(i)) - 1] ?? NaN;
  return { ...trace, x: null, getX: getHeldX, isSorted: false, isTimeAxis: false };
}

function createListTrace(xBuffer: DataBuffer | null, yBuffer: DataBuffer): Trace {
  const yValues = yBuffer.getValues();
  const ownAxis = yBuffer.kind === 'array' ? yBuffer.getLastFrame()?.x : undefined;
  const xValues = xBuffer?.getValues() ?? ownAxis ?? yValues.map((_, index) => index + 1);
  return {
    name: getBufferName(yBuffer),
    y: Series.fromValues(yValues),
    startIndex: 0,
    endIndex: Math.min(xValues.length, yValues.length),
    x: Series.fromValues(xValues),
    getX: (index) => xValues[index],
    isSorted: xBuffer === null || xValues === ownAxis || isAscending(xValues),
    isTimeAxis: false,
  };
}

function isAscending(values: Float64Array): boolean {
  for (let i = 1; i < values.length; i++) {
    if (!(values[i] >= values[i - 1])) return false;
  }
  return true;
}
