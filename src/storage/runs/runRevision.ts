import type { DataBuffer } from '@/core/buffers/DataBuffer';
import type { RunSession } from '@/core/session/RunSession';

/** Identifies what a user could lose. Each field is `null` while there is nothing of its kind. */
export interface RunRevision {
  /** The recording, with the control values that determine its results. */
  samples: string | null;
  /** The kept table rows, which survive Clear. */
  tables: number | null;
}

export const EMPTY_REVISION: RunRevision = { samples: null, tables: null };

export function getRunRevision({ run, generation }: RunSession): RunRevision {
  const buffers = [...run.buffers.values()];
  const getBuffers = (kind: DataBuffer['kind']): DataBuffer[] =>
    buffers.filter((buffer) => buffer.kind === kind);
  const tables = getBuffers('table');
  // Without an input, an array is only the waveform of the audio output, not a measurement.
  const recorded = [
    ...getBuffers('stream'),
    ...(run.experiment.inputs.length > 0 ? getBuffers('array') : []),
  ];
  const hasSamples = run.durationSeconds > 0 && hasValues(recorded);
  const parameterVersion = sumVersions(getBuffers('parameter'));
  return {
    samples: hasSamples ? `${generation}:${run.durationSeconds}:${parameterVersion}` : null,
    tables: hasValues(tables) ? sumVersions(tables) : null,
  };
}

/** Whether `current` has samples or table rows that `saved` lacks. */
export function hasNewContent(current: RunRevision, saved: RunRevision): boolean {
  return (
    (current.samples !== null && current.samples !== saved.samples) ||
    (current.tables !== null && current.tables !== saved.tables)
  );
}

function hasValues(buffers: readonly DataBuffer[]): boolean {
  return buffers.some((buffer) => buffer.length > 0);
}

function sumVersions(buffers: readonly DataBuffer[]): number {
  return buffers.reduce((sum, buffer) => sum + buffer.version, 0);
}
