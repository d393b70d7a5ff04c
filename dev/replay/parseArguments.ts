import { extname } from 'node:path';
import { parseArgs } from 'node:util';
import { parseTypedNumber } from '@/core/display/formatNumber';
import { EXPORT_FORMATS, type ExportFormat } from '@/core/export/exportRun';

const USAGE = `Usage: npm run --silent replay -- <built-in id | experiment file> <recording>...
    [--set <bufferId>=<value>]... [--range <startSeconds>:<endSeconds>]
    [--export <file.csv|.tsv|.xlsx>] [--serve <port>]
  npm run --silent replay -- --list`;

const OPTIONS = {
  list: { type: 'boolean' },
  set: { type: 'string', multiple: true },
  range: { type: 'string' },
  export: { type: 'string' },
  serve: { type: 'string' },
} as const;

/** A failure that the message explains in full, so that it needs no stack trace. */
export class CommandError extends Error {}

export interface TimeRange {
  startSeconds: number;
  endSeconds: number;
}

export interface ReplayOptions {
  experimentReference: string;
  recordingPaths: string[];
  controlValues: [bufferId: string, value: number][];
  range?: TimeRange;
  exportTarget?: { path: string; format: ExportFormat };
  port?: number;
}

export function parseArguments(args: readonly string[]): ReplayOptions | 'list' {
  const { values, positionals } = tokenizeArguments(args);
  if (values.list) return 'list';
  const [experimentReference, ...recordingPaths] = positionals;
  if (recordingPaths.length === 0) throw new CommandError(USAGE);
  if (values.serve !== undefined && values.export !== undefined) {
    throw new CommandError('--export cannot be combined with --serve; use GET /export instead');
  }
  return {
    experimentReference,
    recordingPaths,
    controlValues: (values.set ?? []).map(parseAssignment),
    range: values.range === undefined ? undefined : parseRange(values.range),
    exportTarget: values.export === undefined ? undefined : parseExportTarget(values.export),
    port: values.serve === undefined ? undefined : parsePort(values.serve),
  };
}

function tokenizeArguments(
  args: readonly string[],
): ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>> {
  // parseArgs takes the negative start of "--range -1:5" for an option.
  const joinedArgs = args.flatMap((argument, index) => {
    if (args[index - 1] === '--range') return [];
    return argument === '--range' ? `--range=${args[index + 1] ?? ''}` : argument;
  });
  try {
    return parseArgs({ args: joinedArgs, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new CommandError(`${error instanceof Error ? error.message : error}\n${USAGE}`);
  }
}

function parseAssignment(text: string): [string, number] {
  const separatorIndex = text.lastIndexOf('=');
  const value = parseTypedNumber(text.slice(separatorIndex + 1));
  if (separatorIndex < 1 || !Number.isFinite(value)) {
    throw new CommandError(`--set must be <bufferId>=<number>, received "${text}"`);
  }
  return [text.slice(0, separatorIndex), value];
}

function parseRange(text: string): TimeRange {
  const limits = text.split(':').map(parseTypedNumber);
  const [startSeconds, endSeconds] = limits;
  if (limits.length !== 2 || !(startSeconds < endSeconds)) {
    throw new CommandError(
      `--range must be <startSeconds>:<endSeconds> with start < end, received "${text}"`,
    );
  }
  return { startSeconds, endSeconds };
}

function parseExportTarget(path: string): ReplayOptions['exportTarget'] {
  const format = EXPORT_FORMATS.find((name) => `.${name}` === extname(path).toLowerCase());
  if (!format) {
    throw new CommandError(`--export must end in .csv, .tsv or .xlsx, received "${path}"`);
  }
  return { path, format };
}

function parsePort(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new CommandError(`--serve must be a port from 0 to 65535, received "${text}"`);
}
