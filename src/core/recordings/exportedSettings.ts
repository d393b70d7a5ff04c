import { getBufferName } from '../buffers/DataBuffer';
import { isControlType } from '../experiment/elementSchema';
import { planExperiment } from '../experiment/planExperiment';
import type { Experiment } from '../experiment/schema';
import { listElements } from '../experiment/views';
import { formatHeader } from '../export/columns';
import type { Recording, RecordingColumn } from './types';

type ColumnEntry = [bufferId: string, column: RecordingColumn];

/** Returns the control values that an export of `experiment` holds. */
export function readControlValues(
  recording: Recording,
  experiment: Experiment,
): [bufferId: string, value: number][] {
  return findControlColumns(recording, experiment).map(([id, { values }]) => [id, values[0]]);
}

/** Returns, by buffer id, the table rows that an export of `experiment` holds. */
export function readKeptValues(
  recording: Recording,
  experiment: Experiment,
): Map<string, Float64Array> {
  return new Map(findKeptColumns(recording, experiment).map(([id, { values }]) => [id, values]));
}

/** Returns the columns that the user entered or kept, and that no sample can reproduce. */
export function findSettingColumns(
  recording: Recording,
  experiment: Experiment,
): RecordingColumn[] {
  return [
    ...findControlColumns(recording, experiment),
    ...findKeptColumns(recording, experiment),
  ].map(([, column]) => column);
}

function findControlColumns(recording: Recording, experiment: Experiment): ColumnEntry[] {
  const controlIds = listElements(experiment)
    .filter(({ type }) => isControlType(type))
    .map(({ bindings }) => bindings[0]);
  const columns = listColumns(recording).filter(
    ({ values }) => values.length === 1 && Number.isFinite(values[0]),
  );
  return matchColumns(columns, experiment, controlIds);
}

function findKeptColumns(recording: Recording, experiment: Experiment): ColumnEntry[] {
  const tableColumnIds = planExperiment(experiment)
    .plan.steps.filter(({ plan }) => plan.mode === 'table')
    .flatMap(({ definition }) => definition.outputs);
  const columns = listColumns(recording).filter(({ values }) => values.length > 0);
  return matchColumns(columns, experiment, tableColumnIds);
}

function listColumns(recording: Recording): RecordingColumn[] {
  return recording.tables.flatMap((table) => table.columns);
}

/** Pairs each of `bufferIds` with the column that has its export header, unless that is ambiguous. */
function matchColumns(
  columns: readonly RecordingColumn[],
  experiment: Experiment,
  bufferIds: readonly string[],
): ColumnEntry[] {
  return experiment.buffers
    .filter(({ id }) => bufferIds.includes(id))
    .flatMap((definition): ColumnEntry[] => {
      const header = formatHeader(getBufferName({ definition }), definition.unit);
      const matches = columns.filter((column) => column.header === header);
      return matches.length === 1 ? [[definition.id, matches[0]]] : [];
    });
}
