import { getBufferName } from '../buffers/DataBuffer';
import { TIME_CHANNEL } from '../experiment/inputKinds';
import type { Experiment, InputDefinition } from '../experiment/schema';
import { formatHeader } from '../export/columns';
import { findQuantity } from './quantities';
import type { ColumnRole, RecordingColumn, RecordingTable } from './types';

export interface ExportMatch {
  experiment: Experiment;
  /** The columns that are buffers of the experiment; `null` for those that cannot feed an input. */
  roles: Map<RecordingColumn, ColumnRole | null>;
  /** Inputs whose values were exported without their times. */
  untimedInputs: InputDefinition[];
}

/** The header that an export gives to the times of a clock without a time buffer. */
const CLOCK_HEADER_PATTERN = /^Time of (.*) \(s\)$/;

/**
 * Finds the experiment whose export the table is. Its buffers may have any name, and a calculated
 * one may look like a sensor's.
 */
export function matchExport(
  table: RecordingTable,
  experiments: readonly Experiment[],
): ExportMatch | undefined {
  const matches = experiments.flatMap((experiment) => matchExperiment(table, experiment) ?? []);
  const getScore = ({ roles, experiment }: ExportMatch): number =>
    roles.size + roles.size / experiment.buffers.length;
  return matches.sort((a, b) => getScore(b) - getScore(a))[0];
}

/** A recording can hold several camera measures, so each is a channel of its own there. */
export function getRecordedChannel(input: InputDefinition, channelKey: string): string {
  const isMeasure = input.kind === 'camera' && channelKey === 'value';
  return (isMeasure && input.cameraMeasure) || channelKey;
}

function matchExperiment(table: RecordingTable, experiment: Experiment): ExportMatch | null {
  const roles: ExportMatch['roles'] = new Map();
  const columnsById = new Map<string | null, RecordingColumn>();
  const timedBufferIds = new Set<string | null>();
  const clockNames = table.columns.flatMap((c) => CLOCK_HEADER_PATTERN.exec(c.header)?.[1] ?? []);
  for (const definition of experiment.buffers) {
    const name = getBufferName({ definition });
    if (clockNames.includes(name)) timedBufferIds.add(definition.id);
    const header = formatHeader(name, definition.unit);
    const column = table.columns.find((other) => other.header === header && !roles.has(other));
    if (!column) continue;
    roles.set(column, null);
    columnsById.set(definition.id, column);
  }

  const timedInputs = experiment.inputs.filter(
    ({ outputs }) =>
      columnsById.has(outputs[TIME_CHANNEL]) ||
      Object.values(outputs).some((id) => timedBufferIds.has(id)),
  );
  const exportedInputs = experiment.inputs.filter(({ outputs }) =>
    Object.entries(outputs).some(([key, id]) => key !== TIME_CHANNEL && columnsById.has(id)),
  );
  // Other apps also write columns such as "x", but none of them beside one of our time headers.
  const hasOwnTime = timedInputs.length > 0 || clockNames.length > 0;
  if (!hasOwnTime || exportedInputs.length === 0) return null;

  // Inputs of one kind come from one sensor, and so have the same times.
  const isTimed = ({ kind }: InputDefinition): boolean => timedInputs.some((i) => i.kind === kind);
  for (const input of experiment.inputs.filter(isTimed)) {
    for (const [key, bufferId] of Object.entries(input.outputs)) {
      const column = columnsById.get(bufferId);
      if (column) roles.set(column, createInputRole(input, key));
    }
  }
  return { experiment, roles, untimedInputs: exportedInputs.filter((input) => !isTimed(input)) };
}

function createInputRole(input: InputDefinition, channelKey: string): ColumnRole | null {
  const source = channelKey === TIME_CHANNEL ? 'time' : input.kind;
  const quantity = findQuantity(source, getRecordedChannel(input, channelKey));
  if (!quantity) return null;
  return { source, channel: quantity.channel, unit: quantity.units[0].symbol, isInverted: false };
}
