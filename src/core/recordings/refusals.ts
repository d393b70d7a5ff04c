const MEGABYTE = 1e6;

export const MAX_RECORDING_BYTES = 100 * MEGABYTE;
/** Limits the tables that are read from a zip, together. */
export const MAX_EXPANDED_BYTES = 250 * MEGABYTE;
/** Over four hours of ten columns at 100 Hz, in 120 MB of memory. */
export const MAX_VALUE_COUNT = 15_000_000;
export const MAX_COLUMN_COUNT = 250;
export const MAX_TABLE_COUNT = 50;
export const MAX_ROW_LENGTH = 100_000;

/** Why a file cannot be read, in the user's words. */
export const RECORDING_REFUSALS = {
  tooLarge: `This file is larger than ${MAX_RECORDING_BYTES / MEGABYTE} MB, the limit for a recording.`,
  expandsTooFar: `This zip unpacks to more than ${MAX_EXPANDED_BYTES / MEGABYTE} MB, the limit for a recording.`,
  tooManyValues: `This recording has more than ${MAX_VALUE_COUNT / 1e6} million values, which is the limit. Cut it into shorter parts.`,
  tooManyColumns: `This table has more than ${MAX_COLUMN_COUNT} columns, which is the limit.`,
  tooManyTables: `This zip holds more than ${MAX_TABLE_COUNT} tables. Unpack it and open one recording at a time.`,
  noTableInZip: "This zip doesn't hold a recording: there is no CSV or TSV file in it.",
  workbook: 'This is a spreadsheet workbook. Save it as CSV, then import that file.',
  notUtf8: "This file isn't a table saved as UTF-8 text. Save it again as CSV UTF-8.",
  surplusValues:
    'Every row has more values than the table has columns. If commas mark the decimals, save the file with semicolons between the columns.',
  noRows: 'This file has no rows of numbers. A recording needs a time column and a value column.',
} as const;

/** A recording that cannot be used. `message` is in the user's words. */
export class RecordingError extends Error {}
