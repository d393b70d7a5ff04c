import { Buffer } from 'buffer';
import { ROW_COUNT } from '../audio/spectrogram/computeColumn';
import type { SpectrogramData } from '../audio/spectrogram/SpectrogramModel';
import type { Axis } from '../display/graph/axis';
import type { Points } from '../display/graph/decimateTrace';
import type { GraphData, GraphSeries } from '../display/graph/GraphModel';

/**
 * Base64 of 32-bit floats, each relative to `origin` so that small differences survive. This is
 * half as long as JSON numbers, and needs no number formatting.
 */
interface PackedValues {
  origin: number;
  base64: string;
}

export interface PackedGraph extends Omit<GraphData, 'series' | 'levels'> {
  series: (Omit<GraphSeries, keyof Points> & { x: PackedValues; y: PackedValues })[];
  levels: (number | null)[];
}

export interface PackedSpectrogram extends Omit<SpectrogramData, 'columns'> {
  /** Each byte is the highest level of this many rows. */
  rowStride: number;
  /** The columns, one after another. */
  base64: string;
}

export function packGraph(data: GraphData): PackedGraph {
  const series = data.series.map(({ x, y, settled, ...style }) => ({
    ...style,
    x: packValues(x, data.xAxis),
    y: packValues(y, data.yAxis),
  }));
  return { ...data, series };
}

export function unpackGraph(graph: PackedGraph): GraphData {
  return {
    ...graph,
    series: graph.series.map((s) => ({ ...s, x: unpackValues(s.x), y: unpackValues(s.y) })),
    levels: graph.levels.map((level) => level ?? NaN),
  };
}

/** `rowStride` must divide `ROW_COUNT`. */
export function packSpectrogram(
  { columns, ...data }: SpectrogramData,
  rowStride: number,
): PackedSpectrogram {
  const levels = new Uint8Array((columns.length * ROW_COUNT) / rowStride);
  let index = 0;
  for (const column of columns) {
    for (let startRow = 0; startRow < ROW_COUNT; startRow += rowStride) {
      let level = column[startRow];
      for (let row = startRow + 1; row < startRow + rowStride; row++) {
        if (column[row] > level) level = column[row];
      }
      levels[index++] = level;
    }
  }
  return { ...data, rowStride, base64: Buffer.from(levels.buffer).toString('base64') };
}

export function unpackSpectrogram({
  rowStride,
  base64,
  ...data
}: PackedSpectrogram): SpectrogramData {
  const levels = Buffer.from(base64, 'base64');
  const columns = Array.from({ length: (levels.length * rowStride) / ROW_COUNT }, (_, index) =>
    new Uint8Array(ROW_COUNT).map(
      (_level, row) => levels[Math.floor((index * ROW_COUNT + row) / rowStride)],
    ),
  );
  return { ...data, columns };
}

function packValues(values: readonly number[], axis: Axis): PackedValues {
  const origin = axis.isLog ? 0 : axis.domain[0];
  const count = values.length;
  const offsets = new Float32Array(count);
  for (let i = 0; i < count; i++) offsets[i] = values[i] - origin;
  return { origin, base64: Buffer.from(offsets.buffer).toString('base64') };
}

function unpackValues({ origin, base64 }: PackedValues): number[] {
  const offsets = new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer);
  return Array.from(offsets, (offset) => origin + offset);
}
