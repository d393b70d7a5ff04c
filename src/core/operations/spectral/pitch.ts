import { estimatePitch } from '../../signal/pitch';
import { resampleUniformly } from '../../signal/UniformSignal';
import type { OperationDescriptor } from '../types';
import { planSignalWindow } from './planSignals';

const WINDOW_PERIOD_COUNT = 2.5;

export const pitch: OperationDescriptor = {
  id: 'pitch',
  name: 'Pitch',
  group: 'Waves',
  help: 'Finds the note of a sound, even if an overtone is louder than the note itself.',
  details:
    'The first peak of the normalised square difference function that reaches 90 % of the ' +
    `highest, over ${WINDOW_PERIOD_COUNT} periods of the lowest frequency, refined on the ` +
    'multiples of the period. The pitch is NaN while the clarity (0 to 1) is below `minClarity`.',
  inputs: [{ name: 'Signal', kinds: ['stream'] }],
  outputs: [{ name: 'Pitch', unit: 'Hz' }, { name: 'Clarity' }],
  parameters: [
    {
      key: 'minFrequencyHz',
      name: 'Lowest frequency',
      help: 'The lowest note to look for. A higher setting follows changes faster.',
      type: 'number',
      defaultValue: 50,
      min: 0.01,
      max: 10_000,
      unit: 'Hz',
    },
    {
      key: 'minClarity',
      name: 'Clarity needed',
      help: 'How exactly the sound must repeat to count as a note, from 0 to 1.',
      type: 'number',
      defaultValue: 0.8,
      min: 0,
      max: 1,
    },
  ],
  plan({ operands: [operand], params }) {
    const minFrequencyHz = params.getNumber('minFrequencyHz');
    const minClarity = params.getNumber('minClarity');
    return planSignalWindow(operand, {
      outputs: [{ kind: 'stream' }, { kind: 'stream' }],
      windowSeconds: WINDOW_PERIOD_COUNT / minFrequencyHz,
      analyze({ x, y }) {
        const signal = resampleUniformly(x, y);
        const result = signal && estimatePitch(signal, minFrequencyHz);
        if (!result) return [NaN, 0];
        return [result.clarity >= minClarity ? result.frequency : NaN, result.clarity];
      },
    });
  },
};
