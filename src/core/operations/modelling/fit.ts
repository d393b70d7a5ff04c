import { fitCurve } from '../../fitting/fitCurve';
import { LinearFit } from '../../fitting/LinearFit';
import { FIT_MODELS, getFitModel } from '../../fitting/models';
import { runToCompletion } from '../../common/slices';
import type { Estimate, FitModel, LinearModel } from '../../fitting/types';
import { planRunningResult, planWindow } from '../planWindow';
import type { EventOutput, OperationDescriptor, SampleBlock, StepPlan } from '../types';

const PARAMETER_NUMBERS = [1, 2, 3, 4, 5];
const OUTPUT_PORTS = PARAMETER_NUMBERS.flatMap((number) => [
  { name: ['Slope or value 1', 'Intercept or value 2'][number - 1] ?? `Value ${number}` },
  { name: `Error of value ${number}` },
]);
const STREAM_OUTPUTS = OUTPUT_PORTS.map((): EventOutput => ({ kind: 'stream' }));
const NONLINEAR_HOP_SECONDS = 1;

const MODEL_DETAILS = FIT_MODELS.map(
  ({ id, equation, parameters }) =>
    `\`${id}\`, ${equation}: ${parameters.map(({ symbol }) => symbol).join(', ')}`,
).join('; ');

export const fit: OperationDescriptor = {
  id: 'fit',
  name: 'Fit a curve',
  group: 'Tables and fits',
  help: 'Finds the line or curve that best matches the data, and how sure each value is.',
  details:
    'Least squares of the second input against the first, or of a single input against its own ' +
    'time, axis or row number. NaN points are skipped. The outputs alternate between a value and ' +
    `its standard error, in this order. ${MODEL_DETAILS}. x₀ is the lowest x. On streams, the ` +
    'first three models use every sample of the run; the others use the latest `sampleCount`, ' +
    'once a second. A fit that does not converge yields NaN.',
  inputs: [
    { name: 'x, or y on its own', kinds: ['stream', 'array', 'table'] },
    { name: 'y', kinds: ['stream', 'array', 'table'], isOptional: true },
  ],
  outputs: OUTPUT_PORTS,
  parameters: [
    {
      key: 'model',
      name: 'Curve',
      help: 'The shape to match to the data.',
      type: 'choice',
      defaultValue: 'line',
      choices: FIT_MODELS.map(({ id, name }) => ({ value: id, name })),
    },
    {
      key: 'sampleCount',
      name: 'Samples',
      help: 'How many of the latest samples an exponential, power law or damped sine uses.',
      type: 'number',
      defaultValue: 1000,
      min: 10,
      max: 4000,
      isInteger: true,
    },
  ],
  plan({ params, operands }) {
    const model = getFitModel(params.getString('model'));
    const { kind } = operands[0];
    if (operands.some((operand) => operand.kind !== kind)) {
      return { mode: 'error', message: 'x and y must be the same kind of data.' };
    }
    if (kind === 'table') return planTableFit(model);
    if (kind === 'array') return planArrayFit(model);
    if (model.kind === 'linear') return planRunningFit(model);
    return planWindow({
      outputs: STREAM_OUTPUTS,
      sampleCount: params.getNumber('sampleCount'),
      hopSeconds: NONLINEAR_HOP_SECONDS,
      createAnalyzer: () => ({ analyze: (window) => fitAtOnce(model, ...getStreamAxes(window)) }),
    });
  },
};

function planTableFit(model: FitModel): StepPlan {
  return {
    mode: 'static',
    outputKinds: OUTPUT_PORTS.map(() => 'parameter'),
    compute(columns) {
      const y = columns[columns.length - 1];
      const x = columns.length > 1 ? columns[0] : y.map((_, index) => index + 1);
      return fitAtOnce(model, x, y).map((value) => [value]);
    },
  };
}

function planArrayFit(model: FitModel): StepPlan {
  return {
    mode: 'event',
    outputs: STREAM_OUTPUTS,
    createProcessor: (emit) => ({
      process({ times, columns, frames }) {
        const yFrame = frames[columns.length - 1];
        const x = columns.length > 1 ? frames[0]?.y : yFrame?.x;
        if (x && yFrame) emit(times[0], fitAtOnce(model, x, yFrame.y));
      },
    }),
  };
}

function planRunningFit(model: LinearModel): StepPlan {
  return planRunningResult(STREAM_OUTPUTS, () => {
    const runningFit = new LinearFit(model);
    return {
      addSamples: (block, startIndex, endIndex) =>
        runningFit.addPoints(...getStreamAxes(block), startIndex, endIndex),
      getResults: () => toOutputs(runningFit.solve()?.parameters),
    };
  });
}

function getStreamAxes({ times, columns }: SampleBlock): [Float64Array, Float64Array] {
  return columns.length > 1 ? [columns[0], columns[1]] : [times, columns[0]];
}

function fitAtOnce(model: FitModel, x: Float64Array, y: Float64Array): number[] {
  const result = runToCompletion(fitCurve(model, x, y));
  return toOutputs(result.status === 'converged' ? result.parameters : []);
}

function toOutputs(estimates: Estimate[] = []): number[] {
  return PARAMETER_NUMBERS.flatMap((_, index) => [
    estimates[index]?.value ?? NaN,
    estimates[index]?.standardError ?? NaN,
  ]);
}
