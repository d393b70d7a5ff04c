import type { InputKind } from '../experiment/inputKinds';

export interface RecordingFile {
  name: string;
  bytes: Uint8Array;
}

/** Rows that share one problem. */
export interface RowIssue {
  /** In the user's words. */
  reason: string;
  count: number;
  /** Counted from 1, as in a spreadsheet. */
  firstRowNumber: number;
}

export interface RecordingColumn {
  header: string;
  /** One value per row, as written; NaN for an empty cell. Ends at the last value. */
  values: Float64Array;
  /** Whether the cells are dates or times of day, which `values` holds in seconds. */
  isClockTime: boolean;
  unreadableCells: RowIssue | null;
}

export interface RecordingTable {
  fileName: string;
  /** Row number of `values[0]`. */
  firstRowNumber: number;
  columns: RecordingColumn[];
  malformedRows: RowIssue[];
}

/** The numbers in one or more files, before they have a meaning. */
export interface Recording {
  tables: RecordingTable[];
  /** For each file of a zip that had to be left out, its name and the reason. */
  unreadableFiles: string[];
  /** In the files' own times. */
  pauseTimes: number[];
  /** Whether Sensor Logger wrote acceleration in Apple's convention; `null` without its metadata. */
  hasAppleConvention: boolean | null;
}

export interface ColumnReference {
  table: RecordingTable;
  column: RecordingColumn;
}

/** What a column holds. A `null` field is a question for the user. */
export interface ColumnRole {
  source: InputKind | 'time' | null;
  /** A channel key of the source; for the camera, the measure. */
  channel: string;
  unit: string | null;
  isInverted: boolean;
}

/** A column without an entry is not used. */
export type ColumnMapping = ReadonlyMap<RecordingColumn, ColumnRole>;
