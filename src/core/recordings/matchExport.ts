import { TIME_CHANNEL } from '../experiment/inputKinds';
import type { Experiment, InputDefinition } from '../experiment/schema';
import { findQuantity } from './quantities';
import type { ColumnRole, RecordingColumn, RecordingTable } from './types';

export interface ExportMatch {
  experiment: Experiment;
  /** The columns that are buffers of the experiment; `null` for those that it calculated. */
  roles: Map<RecordingColumn, ColumnRole | null>;
}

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

function matchExperiment(table: RecordingTable, experiment: Experiment): ExportMatch | null {
  const inputRoles = new Map(experiment.inputs.flatMap(listInputRoles));
  const roles: ExportMatch['roles'] = new Map();
  for (const { id, name, unit } of experiment.buffers) {
    const header = unit ? `${name || id} (${unit})` : name || id;
    const column = table.columns.find((other) => other.header === header && !roles.has(other));
    if (column) roles.set(column, inputRoles.get(id) ?? null);
  }
  // Other apps also write columns such as "x", but none of them beside one of our time headers.
  const hasOwnTime = [...table.columns].some(
    (column) => roles.get(column)?.source === 'time' || /^Time of .* \(s\)$/.test(column.header),
  );
  const hasSensor = [...roles.values()].some((role) => role && role.source !== 'time');
  return hasOwnTime && hasSensor ? { experiment, roles } : null;
}

function listInputRoles(input: InputDefinition): [bufferId: string, ColumnRole][] {
  return Object.entries(input.outputs).flatMap(([key, bufferId]) => {
    const quantity =
      key === TIME_CHANNEL
        ? findQuantity('time', key)
        : findQuantity(input.kind, getRecordedChannel(input, key));
    if (!bufferId || !quantity) return [];
    const { source, channel, units } = quantity;
    return [[bufferId, { source, channel, unit: units[0].symbol, isInverted: false }]];
  });
}

/** A recording can hold several camera measures, so each is a channel of its own there. */
export function getRecordedChannel(input: InputDefinition, channelKey: string): string {
  return input.kind === 'camera' && channelKey === 'value'
    ? (input.cameraMeasure ?? channelKey)
    : channelKey;
}
