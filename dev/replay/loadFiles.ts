import { existsSync, readFileSync, statSync } from 'node:fs';
import { findFirstAbove, findFirstAtOrAbove } from '@/core/common/binarySearch';
import type { Experiment } from '@/core/experiment/schema';
import { detectMapping } from '@/core/recordings/detectMapping';
import { extractSeries } from '@/core/recordings/extractSeries';
import { sliceSeries } from '@/core/recordings/feedEngine';
import { describeLimitations } from '@/core/recordings/listFittingExperiments';
import { type InputFeeds, requireFeeds } from '@/core/recordings/matchInputs';
import { readControlValues, readKeptValues } from '@/core/recordings/exportedSettings';
import { readRecording } from '@/core/recordings/readRecording';
import { MAX_RECORDING_BYTES, RECORDING_REFUSALS } from '@/core/recordings/refusals';
import { runToCompletion } from '@/core/common/slices';
import { describeRowIssue } from '@/core/recordings/selectRows';
import { readExperimentFile } from '@/core/sharing/readExperimentFile';
import { MAX_EXPERIMENT_FILE_BYTES, REFUSALS } from '@/core/sharing/refusals';
import { BUILT_IN_EXPERIMENTS, findBuiltInExperiment } from '@/experiments';
import { CommandError, type TimeRange } from './parseArguments';

export interface LoadedRecording {
  feeds: InputFeeds;
  pauseTimes: number[];
  /** The control values that the file holds, if this app exported it. */
  controlValues: [bufferId: string, value: number][];
  /** The table rows that the file holds, by buffer id, if this app exported it. */
  keptValues: Map<string, Float64Array>;
  /** What the import screen would point out. */
  warnings: string[];
}

export function loadExperiment(reference: string): Experiment {
  const builtIn = findBuiltInExperiment(reference);
  if (builtIn) return builtIn;
  if (!existsSync(reference)) {
    throw new CommandError(`"${reference}" is neither a built-in id (see --list) nor a file`);
  }
  const bytes = readLimitedFile(reference, MAX_EXPERIMENT_FILE_BYTES, REFUSALS.tooLarge);
  const result = readExperimentFile(bytes);
  if (result.status === 'refused') throw new CommandError(result.messages.join('\n'));
  return result.experiment;
}

export function loadRecording(
  paths: readonly string[],
  experiment: Experiment,
  range?: TimeRange,
): LoadedRecording {
  const files = paths.map((path) => ({
    name: path,
    bytes: readLimitedFile(path, MAX_RECORDING_BYTES, RECORDING_REFUSALS.tooLarge),
  }));
  const recording = runToCompletion(readRecording(files));
  const { mapping, notes } = detectMapping(recording, [experiment, ...BUILT_IN_EXPERIMENTS]);
  const mapped = runToCompletion(extractSeries(recording, mapping));
  const feeds = requireFeeds(experiment, mapped);
  const rowWarnings = [...feeds.values()].flatMap(({ fileName, issues }) =>
    issues.map((issue) => `${fileName}: ${describeRowIssue(issue)}`),
  );
  return {
    feeds: range ? cropFeeds(feeds, range, mapped.originSeconds) : feeds,
    pauseTimes: mapped.pauseTimes,
    controlValues: readControlValues(recording, experiment),
    keptValues: readKeptValues(recording, experiment),
    warnings: [...new Set([...notes, ...describeLimitations(experiment, feeds), ...rowWarnings])],
  };
}

function readLimitedFile(path: string, maxBytes: number, refusal: string): Uint8Array {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new CommandError(`"${path}" is not a file`);
  if (stats.size > maxBytes) throw new CommandError(refusal);
  return readFileSync(path);
}

/** Keeps both limits. For a file with absolute times, they may also count from its first sample. */
function cropFeeds(feeds: InputFeeds, range: TimeRange, originSeconds: number): InputFeeds {
  const offset = range.endSeconds > originSeconds ? originSeconds : 0;
  const startSeconds = range.startSeconds - offset;
  const cropped: InputFeeds = new Map();
  for (const [inputId, series] of feeds) {
    const startIndex = findFirstAtOrAbove(series.times, startSeconds);
    const endIndex = findFirstAbove(series.times, range.endSeconds - offset);
    if (startIndex < endIndex) cropped.set(inputId, sliceSeries(series, startIndex, endIndex));
  }
  if (cropped.size > 0) return cropped;
  throw new CommandError(`--range ${range.startSeconds}:${range.endSeconds} holds no samples`);
}
