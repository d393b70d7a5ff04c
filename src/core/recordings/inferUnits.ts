import { getMedian } from '../common/numbers';
import type { RecordingColumn } from './types';

/** Number of evenly spaced rows from which a typical value is taken. */
const PROBE_COUNT = 200;

/** Returns the median length of the vector that `columns` form, or NaN without a complete row. */
export function getTypicalMagnitude(columns: readonly RecordingColumn[]): number {
  const rowCount = columns[0].values.length;
  return estimateMedian(rowCount, (i) => Math.hypot(...columns.map(({ values }) => values[i])));
}

/** Returns the only unit in which a time column makes sense, or `null` if there are several. */
export function inferTimeUnit(column: RecordingColumn): string | null {
  const { values } = column;
  const typicalTime = getTypicalMagnitude([column]);
  // Unix times from 2001 to 2096.
  const epochUnit = ['s', 'ms', 'µs', 'ns'].find(
    (_, index) => typicalTime >= 1e9 * 1000 ** index && typicalTime < 4e9 * 1000 ** index,
  );
  if (epochUnit) return epochUnit;
  const typicalStep = estimateMedian(values.length - 1, (i) => Math.abs(values[i + 1] - values[i]));
  return typicalStep > 1.5 ? null : 's';
}

/** Air pressure on Earth is between 300 and 1100 hPa. */
export function inferPressureUnit(column: RecordingColumn): string | null {
  const pressure = getTypicalMagnitude([column]);
  const units = Object.entries({ hPa: 1, Pa: 100, kPa: 0.1 });
  return units.find(([, scale]) => pressure > 300 * scale && pressure < 1100 * scale)?.[0] ?? null;
}

function estimateMedian(rowCount: number, getValue: (rowIndex: number) => number): number {
  const probeCount = Math.min(rowCount, PROBE_COUNT);
  const values = Array.from({ length: probeCount }, (_, index) =>
    getValue(Math.floor((index * rowCount) / probeCount)),
  ).filter(Number.isFinite);
  return getMedian(values);
}
