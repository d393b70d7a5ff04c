import type { OperationDescriptor, SampleProcessor } from '../types';

export const previous: OperationDescriptor = {
  id: 'previous',
  name: 'Previous value',
  group: 'Over time',
  help: 'Gives the value before the current one, so that you can compare the two.',
  details: 'The first sample, also after a pause, gives NaN.',
  inputs: [{ name: 'Values', kinds: ['stream'] }],
  outputs: [{ name: 'Previous value', unit: '{0}' }],
  parameters: [],
  plan: () => ({ mode: 'sample', outputCount: 1, createProcessor: createDelay }),
};

function createDelay(): SampleProcessor {
  let lastValue = NaN;
  return {
    process({ columns: [values] }, [result]) {
      result[0] = lastValue;
      result.set(values.subarray(0, -1), 1);
      lastValue = values[values.length - 1];
    },
    startSegment() {
      lastValue = NaN;
    },
  };
}
