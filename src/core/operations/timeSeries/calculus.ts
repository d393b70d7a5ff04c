import type { BufferInfo } from '../../experiment/plan';
import type { OperationDescriptor, SampleProcessor, StepPlan } from '../types';

export const integrate: OperationDescriptor = {
  id: 'integrate',
  name: 'Integrate',
  group: 'Over time',
  help: 'Adds up the area under a curve, for example to turn acceleration into speed.',
  details:
    'Cumulative trapezoid rule over the real time steps of a stream, or along the x axis of an ' +
    'array. At a NaN the result holds, and the next trapezoid joins the values on either side. ' +
    'No trapezoid spans a pause.',
  inputs: [{ name: 'Values', kinds: ['stream', 'array'] }],
  outputs: [{ name: 'Integral', unit: '{0}·s' }],
  parameters: [],
  plan: ({ operands }) => planAlongAxis(operands[0], createIntegrator),
};

export const differentiate: OperationDescriptor = {
  id: 'differentiate',
  name: 'Differentiate',
  group: 'Over time',
  help: 'Finds how fast a value changes, for example to turn height into speed.',
  details:
    'Backward difference over the real time steps of a stream, or along the x axis of an array. ' +
    'The first sample, also after a pause, gives NaN.',
  inputs: [{ name: 'Values', kinds: ['stream', 'array'] }],
  outputs: [{ name: 'Rate of change', unit: '{0}/s' }],
  parameters: [],
  plan: ({ operands }) => planAlongAxis(operands[0], createDifferentiator),
};

/** Runs a processor along the time of a stream, or a new one along the x axis of each frame. */
function planAlongAxis(operand: BufferInfo, createProcessor: () => SampleProcessor): StepPlan {
  if (operand.kind === 'stream') return { mode: 'sample', outputCount: 1, createProcessor };
  return {
    mode: 'event',
    outputs: [{ kind: 'array' }],
    createProcessor: (emit) => ({
      process({ times, frames: [frame] }) {
        if (!frame) return;
        const y = new Float64Array(frame.y.length);
        createProcessor().process({ times: frame.x, columns: [frame.y], frames: [] }, [y]);
        emit(times[0], [{ x: frame.x, y }]);
      },
    }),
  };
}

function createIntegrator(): SampleProcessor {
  let sum = NaN;
  let previousTime = NaN;
  let previousValue = NaN;
  return {
    process({ times, columns: [values] }, [result]) {
      for (let i = 0, count = times.length; i < count; i++) {
        const value = values[i];
        if (value === value) {
          if (sum !== sum) sum = 0;
          if (previousValue === previousValue) {
            sum += 0.5 * (value + previousValue) * (times[i] - previousTime);
          }
          previousTime = times[i];
          previousValue = value;
        }
        result[i] = sum;
      }
    },
    startSegment() {
      previousValue = NaN;
    },
  };
}

function createDifferentiator(): SampleProcessor {
  let previousTime = NaN;
  let previousValue = NaN;
  return {
    process({ times, columns: [values] }, [result]) {
      for (let i = 0, count = times.length; i < count; i++) {
        result[i] = (values[i] - previousValue) / (times[i] - previousTime);
        previousTime = times[i];
        previousValue = values[i];
      }
    },
    startSegment() {
      previousValue = NaN;
    },
  };
}
