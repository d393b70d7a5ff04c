import { getBufferName } from '../buffers/DataBuffer';
import { isControlType } from '../experiment/elementSchema';
import type { Experiment } from '../experiment/schema';
import { listElements } from '../experiment/views';
import { formatHeader } from '../export/columns';
import type { Recording, RecordingColumn } from './types';

/** Returns the control values that an export of `experiment` holds. */
export function readControlValues(
  recording: Recording,
  experiment: Experiment,
): [bufferId: string, value: number][] {
  return [...findControlColumns(recording, experiment)].map(([id, { values }]) => [id, values[0]]);
}

/** Returns, by buffer id, the columns of one value that hold the controls of `experiment`. */
export function findControlColumns(
  recording: Recording,
  experiment: Experiment,
): Map<string, RecordingColumn> {
  const columns = recording.tables
    .flatMap((table) => table.columns)
    .filter(({ values }) => values.length === 1 && Number.isFinite(values[0]));
  const controlIds = listElements(experiment)
    .filter(({ type }) => isControlType(type))
    .map(({ bindings }) => bindings[0]);
  const entries = experiment.buffers
    .filter(({ id }) => controlIds.includes(id))
    .flatMap((definition) => {
      const header = formatHeader(getBufferName({ definition }), definition.unit);
      const column = columns.find((candidate) => candidate.header === header);
      return column ? [[definition.id, column] as const] : [];
    });
  return new Map(entries);
}
