import {
  type BufferSource,
  type BuiltInSource,
  defineFormula,
  type ElementSource,
  type StepSource,
} from '../defineExperiment';

interface TrialsOptions {
  /** The parameter that changes between trials. */
  variable: Required<Pick<BufferSource, 'id' | 'name' | 'unit'>>;
  /** Id of the table column that keeps the variable. */
  columnId: string;
  /** The constant that equals 4π² over the slope of T² against the variable. */
  constant: { id: string; name: string; symbol: string; unit: string };
  caption: string;
}

interface Trials {
  buffers: BufferSource[];
  /** They read the buffer `periodSquared`. */
  steps: StepSource[];
  keepButton: ElementSource;
  view: BuiltInSource['views'][number];
}

/** Returns a table of trials, with a straight line through T² against the variable. */
export function defineTrials(options: TrialsOptions): Trials {
  const { variable, columnId, constant, caption } = options;
  const columnIds = [columnId, 'trialPeriodSquared'];
  const uncertaintyId = `${constant.id}Uncertainty`;
  const slopeUnit = `s²/${variable.unit}`;
  const keepButton: ElementSource = {
    type: 'button',
    label: 'Keep this point',
    bindings: columnIds,
  };
  return {
    buffers: [
      { id: columnId, name: variable.name, unit: variable.unit },
      { id: 'trialPeriodSquared', name: 'T²', unit: 's²' },
      { id: 'slope', name: 'Slope', unit: slopeUnit },
      { id: 'slopeError', name: 'Error of the slope', unit: slopeUnit },
      { id: 'intercept', name: 'Intercept', unit: 's²' },
      { id: constant.id, name: constant.name, unit: constant.unit },
      { id: uncertaintyId, name: `Error of the fitted ${constant.symbol}`, unit: constant.unit },
    ],
    steps: [
      { op: 'append', inputs: [variable.id, 'periodSquared'], outputs: columnIds },
      { op: 'fit', inputs: columnIds, outputs: ['slope', 'slopeError', 'intercept'] },
      defineFormula(constant.id, 'slope > 0 ? 4 * pi^2 / slope : none'),
      defineFormula(uncertaintyId, `${constant.id} * slopeError / slope`),
    ],
    keepButton,
    view: {
      title: 'Trials',
      elements: [
        { type: 'value', prominent: true, bindings: [constant.id, uncertaintyId], caption },
        {
          type: 'graph',
          label: 'Period squared',
          bindings: columnIds,
          graphStyle: 'points',
          lineBindings: ['slope', 'intercept'],
        },
        { type: 'table', label: 'Kept points', bindings: columnIds, decimals: 3 },
      ],
    },
  };
}
