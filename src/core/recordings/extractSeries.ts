import { forEachSlice, type SlicedTask } from '../common/slices';
import type { InputKind } from '../experiment/inputKinds';
import { findQuantity } from './quantities';
import type {
  ColumnMapping,
  ColumnReference,
  ColumnRole,
  Recording,
  RecordingColumn,
  RecordingTable,
  RowIssue,
} from './types';
import { selectRows } from './selectRows';

const DAY_SECONDS = 86_400;
/** Location services write a negative value where these are unknown. */
const NON_NEGATIVE_CHANNELS = ['speed', 'heading', 'accuracy'];

/** One sensor's samples, in the units of its input and with strictly increasing times. */
export interface SensorSeries {
  kind: InputKind;
  fileName: string;
  times: Float64Array;
  channels: Partial<Record<string, Float64Array>>;
  issues: RowIssue[];
}

/** An open question, and the column whose role answers it. */
export interface MappingProblem extends ColumnReference {
  /** In the user's words. */
  message: string;
}

export interface MappedRecording {
  series: SensorSeries[];
  /** By the sensor that cannot be used yet; `null` for one that is unknown. */
  problems: Map<InputKind | null, MappingProblem>;
  /** What was subtracted from absolute times; 0 if the times were already relative. */
  originSeconds: number;
  pauseTimes: number[];
}

/** Applies `mapping`: converts units, and leaves out the rows that cannot be used. */
export function* extractSeries(
  recording: Recording,
  mapping: ColumnMapping,
): SlicedTask<MappedRecording> {
  const series: SensorSeries[] = [];
  const absoluteSeries: SensorSeries[] = [];
  const problems: MappedRecording['problems'] = new Map();

  for (const table of recording.tables) {
    const sources = new Set(table.columns.map((column) => mapping.get(column)?.source));
    for (const source of sources) {
      if (source === undefined || source === 'time') continue;
      const columns = table.columns.filter((column) => mapping.get(column)?.source === source);
      const timeColumn = findTimeColumn(table, columns[0], mapping);
      const problem = findProblem(table, timeColumn, columns, mapping);
      if (problem) problems.set(source, problem);
      if (problem || !source || !timeColumn) continue;

      const sensorSeries = yield* createSeries(source, table, timeColumn, columns, mapping);
      if (sensorSeries.times.length === 0) continue;
      series.push(sensorSeries);
      if (timeColumn.isClockTime || sensorSeries.times[0] >= DAY_SECONDS) {
        absoluteSeries.push(sensorSeries);
      }
    }
  }

  const startTimes = absoluteSeries.map(({ times }) => times[0]);
  const originSeconds = startTimes.length > 0 ? Math.min(...startTimes) : 0;
  for (const { times } of absoluteSeries) {
    yield* forEachSlice(times.length, (start, end) => {
      for (let i = start; i < end; i++) times[i] -= originSeconds;
    });
  }
  return { series, problems, originSeconds, pauseTimes: recording.pauseTimes };
}

/** In a table with several clocks, each time column precedes its values. */
function findTimeColumn(
  { columns }: RecordingTable,
  valueColumn: RecordingColumn,
  mapping: ColumnMapping,
): RecordingColumn | undefined {
  const timeColumns = columns.filter((column) => mapping.get(column)?.source === 'time');
  const valueIndex = columns.indexOf(valueColumn);
  return timeColumns.filter((c) => columns.indexOf(c) < valueIndex).pop() ?? timeColumns[0];
}

function findProblem(
  table: RecordingTable,
  timeColumn: RecordingColumn | undefined,
  columns: readonly RecordingColumn[],
  mapping: ColumnMapping,
): MappingProblem | null {
  const { fileName } = table;
  if (!timeColumn) {
    const column = table.columns.find((candidate) => !mapping.has(candidate)) ?? columns[0];
    return { table, column, message: `${fileName} has no time column, such as "Time (s)".` };
  }
  for (const column of [...columns, timeColumn]) {
    const role = mapping.get(column);
    if (role?.unit !== null) continue;
    const symbols = findQuantity(role.source, role.channel)?.units.map((u) => u.symbol || 'none');
    const message = symbols
      ? `The unit of "${column.header}" in ${fileName} isn't clear. It can be: ${symbols.join(', ')}.`
      : `${fileName} doesn't say which sensor recorded "${column.header}".`;
    return { table, column, message };
  }
  return null;
}

function* createSeries(
  kind: InputKind,
  table: RecordingTable,
  timeColumn: RecordingColumn,
  columns: readonly RecordingColumn[],
  mapping: ColumnMapping,
): SlicedTask<SensorSeries> {
  const timeFactor = getFactor(mapping.get(timeColumn));
  const allTimes = timeColumn.isClockTime
    ? yield* unwrapClock(timeColumn.values)
    : timeColumn.values;
  const hasSample = yield* findSampleRows(kind, columns, allTimes.length, mapping);
  const { rowIndices, issues } = yield* selectRows(allTimes, hasSample, table.firstRowNumber);

  const channels: SensorSeries['channels'] = {};
  for (const column of columns) {
    const role = mapping.get(column);
    if (!role) continue;
    const minValue = NON_NEGATIVE_CHANNELS.includes(role.channel) ? 0 : -Infinity;
    channels[role.channel] = yield* gatherValues(
      column.values,
      rowIndices,
      getFactor(role),
      minValue,
    );
  }
  return {
    kind,
    fileName: table.fileName,
    times: yield* gatherValues(allTimes, rowIndices, timeFactor),
    channels,
    issues: [
      ...table.malformedRows,
      ...[timeColumn, ...columns].flatMap(({ unreadableCells }) => unreadableCells ?? []),
      ...issues,
    ],
  };
}

/** Flags the rows that hold a sample. Sensors that share a table leave each other's rows empty. */
function* findSampleRows(
  kind: InputKind,
  columns: readonly RecordingColumn[],
  timeCount: number,
  mapping: ColumnMapping,
): SlicedTask<Uint8Array> {
  const hasSample = new Uint8Array(Math.max(timeCount, ...columns.map((c) => c.values.length)));
  // A camera frame without a value is still a sample: grey has no hue.
  if (kind === 'camera') return hasSample.fill(1);
  for (const column of columns) {
    const isCoordinate = /^(latitude|longitude)$/.test(mapping.get(column)?.channel ?? '');
    if (kind === 'location' && !isCoordinate) continue;
    // Physics Toolbox writes 0 until it has a position or a pressure.
    const placeholder = isCoordinate || kind === 'pressure' ? 0 : NaN;
    const { values } = column;
    yield* forEachSlice(values.length, (start, end) => {
      for (let i = start; i < end; i++) {
        if (values[i] === values[i] && values[i] !== placeholder) hasSample[i] = 1;
      }
    });
  }
  return hasSample;
}

/** A time of day starts again at midnight, and minutes without hours do so on the hour. */
function* unwrapClock(times: Float64Array): SlicedTask<Float64Array> {
  const unwrapped = new Float64Array(times.length);
  let offset = 0;
  let previousTime = NaN;
  yield* forEachSlice(times.length, (start, end) => {
    for (let i = start; i < end; i++) {
      const time = times[i];
      const period = previousTime < 3600 ? 3600 : DAY_SECONDS;
      if (previousTime - time > period / 2 && previousTime < DAY_SECONDS) offset += period;
      if (!Number.isNaN(time)) previousTime = time;
      unwrapped[i] = time + offset;
    }
  });
  return unwrapped;
}

function getFactor(role: ColumnRole | undefined): number {
  const units = role && findQuantity(role.source, role.channel)?.units;
  const factor = units?.find(({ symbol }) => symbol === role?.unit)?.factor ?? NaN;
  return role?.isInverted && role.channel !== 'magnitude' ? -factor : factor;
}

/** A row past the end of `values`, or a result below `minValue`, gives NaN. */
function* gatherValues(
  values: Float64Array,
  rowIndices: Uint32Array,
  factor: number,
  minValue = -Infinity,
): SlicedTask<Float64Array> {
  const gathered = new Float64Array(rowIndices.length);
  yield* forEachSlice(rowIndices.length, (start, end) => {
    for (let i = start; i < end; i++) {
      const value = values[rowIndices[i]] * factor;
      gathered[i] = value < minValue ? NaN : value;
    }
  });
  return gathered;
}
