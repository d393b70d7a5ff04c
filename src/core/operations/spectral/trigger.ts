import { EMPTY_FRAME, type Frame } from '../../buffers/FrameBuffer';
import { findMaxIndex } from '../../signal/peaks';
import { createAxis, getMean, resampleUniformly } from '../../signal/UniformSignal';
import type { OperationDescriptor } from '../types';
import { createFramePair, planSignalWindow } from './planSignals';

export const trigger: OperationDescriptor = {
  id: 'trigger',
  name: 'Steady waveform',
  group: 'Waves',
  help: 'Cuts out a short piece of a wave so that it stands still, as on an oscilloscope.',
  details:
    'Looks at twice `durationSeconds`. Time 0 is on the rising flank of the highest peak in the ' +
    'first half, halfway between the mean and that peak, interpolated between samples. Without ' +
    'such a flank, it is the start of the window.',
  inputs: [{ name: 'Signal', kinds: ['stream'] }],
  outputs: [
    { name: 'Waveform', unit: '{0}' },
    { name: 'Waveform time', unit: 's' },
  ],
  parameters: [
    {
      key: 'durationSeconds',
      name: 'Length',
      help: 'How long the piece is. It should hold at least two repeats of the wave.',
      type: 'number',
      defaultValue: 0.02,
      min: 0.001,
      max: 300,
      unit: 's',
    },
  ],
  plan: ({ operands: [operand], params }) =>
    planSignalWindow(operand, {
      outputs: [{ kind: 'array' }, { kind: 'array' }],
      windowSeconds: 2 * params.getNumber('durationSeconds'),
      analyze: cutWaveform,
    }),
};

function cutWaveform({ x, y }: Frame): Frame[] {
  const signal = resampleUniformly(x, y);
  if (!signal) return [EMPTY_FRAME, EMPTY_FRAME];
  const { values, interval } = signal;
  const count = values.length >> 1;
  const position = findTriggerPosition(values.subarray(0, count));
  const startIndex = Math.ceil(position);
  return createFramePair(
    createAxis(startIndex - position, count, interval),
    values.slice(startIndex, startIndex + count),
  );
}

/**
 * Returns a fractional index. The flank below the highest value is the same one in each window,
 * also if the wave crosses its mean several times per period.
 */
function findTriggerPosition(values: Float64Array): number {
  const mean = getMean(values);
  let firstLowIndex = 0;
  while (values[firstLowIndex] >= mean) firstLowIndex += 1;
  let index = findMaxIndex(values, firstLowIndex);
  if (!(values[index] > mean)) return 0;
  const level = (mean + values[index]) / 2;
  while (values[index] >= level) index -= 1;
  return index + (level - values[index]) / (values[index + 1] - values[index]);
}
