import { writeFile } from 'node:fs/promises';
import { createSystemClock } from '@/core/common/Clock';
import { Engine } from '@/core/engine/Engine';
import { exportRun } from '@/core/export/exportRun';
import { feedEngine } from '@/core/recordings/feedEngine';
import { RecordingError } from '@/core/recordings/refusals';
import { runToCompletion } from '@/core/common/slices';
import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { serveOnLoopback } from '../remote/serveOnLoopback';
import { createReplaySession } from './createReplaySession';
import { loadExperiment, loadRecording } from './loadFiles';
import { CommandError, parseArguments, type ReplayOptions } from './parseArguments';

/** Runs the replay command and resolves to its exit status. */
export async function runReplay(
  args: readonly string[],
  output: Pick<Console, 'log' | 'error'>,
): Promise<number> {
  try {
    const options = parseArguments(args);
    if (options === 'list') output.log(JSON.stringify(BUILT_IN_EXPERIMENTS.map(({ id }) => id)));
    else await replayFiles(options, output);
    return 0;
  } catch (error) {
    const isSystemError = error instanceof Error && 'syscall' in error;
    if (!(error instanceof CommandError || error instanceof RecordingError || isSystemError)) {
      throw error;
    }
    output.error(error.message);
    return 1;
  }
}

async function replayFiles(
  options: ReplayOptions,
  output: Pick<Console, 'log' | 'error'>,
): Promise<void> {
  const { recordingPaths, range, exportTarget, port } = options;
  const experiment = loadExperiment(options.experimentReference);
  const recording = loadRecording(recordingPaths, experiment, range);
  const { feeds, pauseTimes, warnings } = recording;
  const controlValues = [...recording.controlValues, ...options.controlValues];

  if (port === undefined) {
    const engine = new Engine(experiment);
    setControls(engine, controlValues);
    engine.setTableColumns(recording.keptValues);
    runToCompletion(feedEngine(engine, feeds, pauseTimes));
    if (exportTarget) {
      const { path, format } = exportTarget;
      await writeFile(path, exportRun(engine, { format, decimalSeparator: '.' }));
    }
    // JSON.stringify writes NaN as null.
    const lastValues = [...engine.buffers].map(([id, buffer]) => [id, buffer.getLastValue()]);
    output.log(JSON.stringify(Object.fromEntries(lastValues)));
  } else {
    const session = createReplaySession(experiment, feeds, createSystemClock());
    setControls(session.run, controlValues);
    session.run.setTableColumns(recording.keptValues);
    output.log((await serveOnLoopback(session, port)).controlUrl);
  }
  for (const warning of warnings) output.error(warning);
}

function setControls(engine: Engine, controlValues: ReplayOptions['controlValues']): void {
  for (const [bufferId, value] of controlValues) {
    if (!engine.isControl(bufferId)) {
      const controlIds = [...engine.buffers.keys()].filter((id) => engine.isControl(id));
      throw new CommandError(
        `--set must name a control (${controlIds.join(', ') || 'none'}), received "${bufferId}"`,
      );
    }
    engine.setParameter(bufferId, value);
  }
}
