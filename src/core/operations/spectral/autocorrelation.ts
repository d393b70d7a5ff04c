import { EMPTY_FRAME } from '../../buffers/FrameBuffer';
import { autocorrelate, scaleInPlace } from '../../signal/correlation';
import { createAxis, removeMean, resampleUniformly } from '../../signal/UniformSignal';
import type { OperationDescriptor } from '../types';
import {
  createFramePair,
  planSignals,
  SAMPLE_COUNT_DETAILS,
  SAMPLE_COUNT_PARAMETER,
  SIGNAL_KINDS,
} from './planSignals';

export const autocorrelation: OperationDescriptor = {
  id: 'autocorrelation',
  name: 'Autocorrelation',
  group: 'Waves',
  help: 'Compares a signal with a delayed copy of itself. Peaks show where it repeats.',
  details: `c[k] = Σ a[i]·a[i+k] for k ≥ 0, computed by FFT. ${SAMPLE_COUNT_DETAILS}`,
  inputs: [{ name: 'Signal', kinds: SIGNAL_KINDS }],
  outputs: [{ name: 'Correlation' }, { name: 'Lag', unit: 's' }],
  parameters: [
    SAMPLE_COUNT_PARAMETER,
    {
      key: 'normalize',
      name: 'Normalise',
      help: 'Removes the average first, and scales the result so that it starts at 1.',
      type: 'boolean',
      defaultValue: false,
    },
  ],
  plan(context) {
    const isNormalized = context.params.getBoolean('normalize');
    return planSignals(context, [{ kind: 'array' }, { kind: 'array' }], () => ([{ x, y }]) => {
      const signal = resampleUniformly(x, y);
      if (!signal) return [EMPTY_FRAME, EMPTY_FRAME];
      const values = isNormalized ? removeMean(signal.values) : signal.values;
      const correlation = autocorrelate(values, values.length);
      if (isNormalized) scaleInPlace(correlation, 1 / correlation[0]);
      return createFramePair(createAxis(0, values.length, signal.interval), correlation);
    });
  },
};
