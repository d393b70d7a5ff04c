import { getBuffer } from '@/core/buffers/RunData';
import { Engine } from '@/core/engine/Engine';
import { validateExperiment } from '@/core/experiment/validateExperiment';

export function parseExperiment(source) {
  const result = validateExperiment({
    title: 'Test',
    views: [{ id: 'view', elements: [] }],
    ...source,
  });
  if (result.status !== 'valid') throw new Error(result.issues.map((i) => i.message).join('\n'));
  return result.experiment;
}

/**
 * Creates an engine for `steps` (without ids). The continuous inputs `a` and `b` are on separate
 * clocks and write the buffers `a` and `b`; the input `vector` writes `t`, `x`, `y` and `z`.
 */
export function createTestEngine(steps, { parameters = {}, maxLengths = {}, elements = [] } = {}) {
  const outputIds = steps.flatMap((step) => step.outputs).filter(Boolean);
  const bufferIds = ['a', 'b', 't', 'x', 'y', 'z', ...Object.keys(parameters), ...outputIds];
  const experiment = parseExperiment({
    inputs: [
      { id: 'a', kind: 'pressure', rateHz: 100, outputs: { value: 'a' } },
      { id: 'b', kind: 'pressure', rateHz: 100, outputs: { value: 'b' } },
      { id: 'vector', kind: 'accelerometer', outputs: { t: 't', x: 'x', y: 'y', z: 'z' } },
    ],
    buffers: bufferIds.map((id) => ({
      id,
      initialValue: parameters[id],
      maxLength: maxLengths[id],
    })),
    steps: steps.map((step, index) => ({ id: `step${index}`, ...step })),
    views: [{ id: 'view', elements: elements.map((e, index) => ({ id: `e${index}`, ...e })) }],
  });
  return new Engine(experiment);
}

/** Appends samples to the input `a` or `b`, and analyses them. */
export function feedValues(engine, inputId, times, values) {
  engine.appendSamples(inputId, { times, channels: { value: values } });
  engine.analyze();
}

/** Ends the segment, so that no step waits for further samples. */
export function finishRun(engine) {
  engine.endSegment();
  engine.analyze();
}

export const getValues = (run, bufferId) => [...getBuffer(run, bufferId).getValues()];
export const getLastValue = (run, bufferId) => getBuffer(run, bufferId).getLastValue();

/** Returns `count` times at `rateHz`, starting one interval after `startSeconds`. */
export const createTimes = (count, rateHz, startSeconds = 0) =>
  Array.from({ length: count }, (_, index) => startSeconds + (index + 1) / rateHz);
