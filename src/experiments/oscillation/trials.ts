import {
  type BufferSource,
  type BuiltInSource,
  defineFormula,
  type ElementSource,
  type StepSource,
} from '../defineExperiment';

/** Points that were kept without measuring again lie on an almost level line. */
const IS_SLOPE_SIGNIFICANT =
  'slope * trialMean > 0.05 * abs(intercept) && !(slope < 3 * slopeError)';

interface TrialsOptions {
  /** The parameter that changes between trials. */
  variable: Required<Pick<BufferSource, 'id' | 'name' | 'unit'>>;
  /** Id of the parameter that holds the variable's uncertainty. */
  variableUncertaintyId: string;
  /** Relative error of the model, as an expression that may use the variable's `trialMean`. */
  modelError?: string;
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
  const { variableUncertaintyId, modelError = '0' } = options;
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
      { id: columnId, name: `${variable.name} kept`, unit: variable.unit },
      { id: 'trialPeriodSquared', name: 'T²', unit: 's²' },
      { id: 'trialMean', name: `Mean of ${variable.name}`, unit: variable.unit },
      { id: 'trialSpread', name: `Spread of ${variable.name}`, unit: variable.unit },
      { id: 'slope', name: 'Slope', unit: slopeUnit },
      { id: 'slopeError', name: 'Error of the slope', unit: slopeUnit },
      { id: 'intercept', name: 'Intercept', unit: 's²' },
      { id: constant.id, name: constant.name, unit: constant.unit },
      { id: uncertaintyId, name: `Error of the fitted ${constant.symbol}`, unit: constant.unit },
    ],
    steps: [
      { op: 'append', inputs: [variable.id, 'periodSquared'], outputs: columnIds },
      { op: 'fit', inputs: columnIds, outputs: ['slope', 'slopeError', 'intercept'] },
      { op: 'average', inputs: [columnId], outputs: ['trialMean', 'trialSpread'] },
      defineFormula(constant.id, `${IS_SLOPE_SIGNIFICANT} ? 4 * pi^2 / slope : none`),
      // A few points can line up by chance, so the error is at least what the variable's
      // uncertainty causes in three trials. Two points have no scatter: `slopeError` is NaN.
      defineFormula(
        uncertaintyId,
        `${constant.id} * sqrt((${modelError})^2 + max(slopeError > 0 ? slopeError / slope : 0, ` +
          `${variableUncertaintyId} / (sqrt(2) * trialSpread))^2)`,
      ),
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
        keepButton,
        { type: 'table', label: 'Kept points', bindings: columnIds, decimals: 3 },
      ],
    },
  };
}
