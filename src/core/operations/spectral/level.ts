import type { OperationDescriptor } from '../types';
import { planSignalWindow } from './planSignals';

export const level: OperationDescriptor = {
  id: 'level',
  name: 'Level',
  group: 'Waves',
  help: 'Measures how strong a sound or vibration is.',
  details:
    'The root mean square of the deviations from the mean over the last `windowSeconds`, and the ' +
    'largest magnitude. The level is 20·log₁₀(√2·RMS), so a sine of amplitude 1 has 0 dB. NaN is ' +
    'skipped. Nothing is yielded until the window is full.',
  inputs: [{ name: 'Signal', kinds: ['stream'] }],
  outputs: [
    { name: 'Level', unit: 'dB' },
    { name: 'RMS', unit: '{0}' },
    { name: 'Peak', unit: '{0}' },
  ],
  parameters: [
    {
      key: 'windowSeconds',
      name: 'Window',
      help: 'How long to average. Sound level meters use 0.125 s.',
      type: 'number',
      defaultValue: 0.125,
      min: 0.001,
      max: 600,
      unit: 's',
    },
  ],
  plan: ({ operands: [operand], params }) =>
    planSignalWindow(operand, {
      outputs: [{ kind: 'stream' }, { kind: 'stream' }, { kind: 'stream' }],
      windowSeconds: params.getNumber('windowSeconds'),
      analyze: ({ y }) => measureLevel(y.includes(NaN) ? y.filter(Number.isFinite) : y),
    }),
};

function measureLevel(values: Float64Array): number[] {
  const count = values.length;
  // Sums relative to the first value keep their precision under a large offset.
  const origin = values[0];
  let sum = 0;
  let squareSum = 0;
  let min = origin;
  let max = origin;
  for (let i = 0; i < count; i++) {
    const value = values[i];
    const deviation = value - origin;
    sum += deviation;
    squareSum += deviation * deviation;
    if (value > max) max = value;
    else if (value < min) min = value;
  }
  const rms = Math.sqrt(squareSum / count - (sum / count) ** 2);
  return [20 * Math.log10(Math.SQRT2 * rms), rms, Math.max(max, -min)];
}
