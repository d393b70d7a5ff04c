import { INPUT_KIND_DESCRIPTORS, type InputKind, TIME_CHANNEL } from '../experiment/inputKinds';
import type { Experiment, InputDefinition } from '../experiment/schema';
import type { MappedRecording, SensorSeries } from './extractSeries';
import { getRecordedChannel } from './matchExport';
import { RecordingError } from './refusals';

/** By input id. The channels have the keys of the input. */
export type InputFeeds = Map<string, SensorSeries>;

/** Returns the samples for each input of `experiment` that the recording can feed. */
export function matchInputs(experiment: Experiment, { series }: MappedRecording): InputFeeds {
  const feeds: InputFeeds = new Map();
  for (const input of experiment.inputs) {
    const [feed] = getAcceptedKinds(input)
      .flatMap((kind) => series.filter((candidate) => candidate.kind === kind))
      .flatMap((candidate) => selectChannels(input, candidate) ?? []);
    if (feed) feeds.set(input.id, feed);
  }
  return feeds;
}

/** Returns the first open question about a sensor that `experiment` uses, or `undefined`. */
function findProblem(experiment: Experiment, recording: MappedRecording): string | undefined {
  const feeds = matchInputs(experiment, recording);
  const kinds = experiment.inputs.flatMap((input) =>
    feeds.has(input.id) ? [input.kind] : getAcceptedKinds(input),
  );
  return [...kinds, ...(feeds.size === 0 ? [null] : [])]
    .map((kind) => recording.problems.get(kind)?.message)
    .find(Boolean);
}

/** Like `matchInputs`, but throws a `RecordingError` that says why nothing can be fed. */
export function requireFeeds(experiment: Experiment, recording: MappedRecording): InputFeeds {
  const problem = findProblem(experiment, recording);
  if (problem) throw new RecordingError(problem);
  const feeds = matchInputs(experiment, recording);
  if (feeds.size > 0) return feeds;
  const needed = listSensors(experiment.inputs) || 'no sensor';
  const found = listSensors(recording.series) || 'no column that names a sensor or its unit';
  throw new RecordingError(
    `This recording doesn't fit "${experiment.title}", which uses ${needed}. It has ${found}.`,
  );
}

/** Names the measured quantity, which tells the two kinds of acceleration apart. */
export function getSensorLabel(kind: InputKind): string {
  return kind === 'linearAcceleration'
    ? 'Linear acceleration'
    : INPUT_KIND_DESCRIPTORS[kind].sensorName;
}

function listSensors(items: readonly { kind: InputKind }[]): string {
  return [...new Set(items.map(({ kind }) => getSensorLabel(kind).toLowerCase()))].join(' and ');
}

function getAcceptedKinds({ kind }: InputDefinition): InputKind[] {
  return kind === 'accelerometer' ? [kind, 'linearAcceleration'] : [kind];
}

/** Returns `null` if the series has none of the channels that the input writes. */
function selectChannels(input: InputDefinition, series: SensorSeries): SensorSeries | null {
  const value = series.channels[getRecordedChannel(input, 'value')];
  const channels: SensorSeries['channels'] = { ...series.channels, value };
  const hasAxes = Boolean(channels.x && channels.y && channels.z);
  const isUseful = Object.entries(input.outputs).some(
    ([key, bufferId]) =>
      bufferId && key !== TIME_CHANNEL && (channels[key] || (key === 'magnitude' && hasAxes)),
  );
  return isUseful ? { ...series, channels } : null;
}
