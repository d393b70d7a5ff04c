import { Engine } from '@/core/engine/Engine';
import {
  createTestEngine,
  feedValues,
  finishRun,
  getValues,
  parseExperiment,
} from './engineHelpers';

const OUTPUTS = ['first', 'second'];
const getOutputs = (engine, outputs) => outputs.map((id) => getValues(engine, id));

/**
 * Runs one step on the input `a` and returns the values of each output. Each segment is
 * `[times, values]`, and a pause follows it.
 */
export function runStep({ op, inputs = ['a'], params = {}, outputCount = 1 }, ...segments) {
  const outputs = OUTPUTS.slice(0, outputCount);
  const engine = createTestEngine([{ op, inputs, outputs, params }]);
  for (const [times, values] of segments) {
    feedValues(engine, 'a', times, values);
    finishRun(engine);
  }
  return getOutputs(engine, outputs);
}

/** Creates an engine whose one step reads the buffer `a`, which `input` writes. */
export function createInputEngine(input, { op, inputs = ['a'], params = {}, outputCount = 1 }) {
  const outputs = OUTPUTS.slice(0, outputCount);
  return new Engine(
    parseExperiment({
      inputs: [{ id: 'a', outputs: { value: 'a' }, ...input }],
      buffers: ['a', ...outputs].map((id) => ({ id })),
      steps: [{ id: 'step', op, inputs, outputs, params }],
    }),
  );
}

/** Runs one step on an array with the axis `x` and the values `y`. */
export function runStepOnArray(step, x, y) {
  const engine = createInputEngine({ kind: 'camera', cameraMeasure: 'rowLuminance' }, step);
  const frames = [{ x: Float64Array.from(x), y: Float64Array.from(y) }];
  engine.appendSamples('a', { times: [1], channels: {}, frames });
  finishRun(engine);
  return getOutputs(engine, OUTPUTS.slice(0, step.outputCount ?? 1));
}

export const closeToAll = (values, digitCount = 9) =>
  values.map((value) => (Number.isNaN(value) ? NaN : expect.closeTo(value, digitCount)));
