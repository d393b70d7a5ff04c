import type { TimedBuffer } from '../buffers/DataBuffer';
import type { Emit, EventOutput, EventProcessor, StepPlan } from '../operations/types';
import { replaceInfinities } from './replaceInfinities';

export type TimedPlan = Extract<StepPlan, { mode: 'sample' | 'event' }>;

/** `undefined` stands for an optional output that the step does not use. */
type Outputs = readonly (TimedBuffer | undefined)[];

/** Creates the plan's processor and connects it to the output buffers. */
export function createProcessor(plan: TimedPlan, outputs: Outputs): EventProcessor {
  if (plan.mode === 'event') return plan.createProcessor(createEmit(plan.outputs, outputs));

  const processor = plan.createProcessor();
  return {
    process(block) {
      const count = block.times.length;
      const columns = Array.from({ length: plan.outputCount }, (_, index) => {
        const output = outputs[index];
        return output?.kind === 'stream' ? output.values.extend(count) : new Float64Array(count);
      });
      processor.process(block, columns);
      columns.forEach(replaceInfinities);
    },
    startSegment: () => processor.startSegment?.(),
  };
}

function createEmit(descriptors: readonly EventOutput[], outputs: Outputs): Emit {
  return (time, values, clockGroup = 0) => {
    outputs.forEach((output, index) => {
      if (!output || (descriptors[index].clockGroup ?? 0) !== clockGroup) return;
      // The outputs of a group share `times`: only the first one appends to it.
      if (output.times.endIndex === output.endIndex) output.times.push(time);
      const value = values[index];
      if (output.kind === 'stream') {
        output.values.push(typeof value === 'number' && Number.isFinite(value) ? value : NaN);
      } else if (typeof value === 'object') {
        output.push({ x: value.x, y: replaceInfinities(value.y) });
      } else {
        throw new Error(`values[${index}] must be a frame (buffer id "${output.definition.id}")`);
      }
    });
  };
}
