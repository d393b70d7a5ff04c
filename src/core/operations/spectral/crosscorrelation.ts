import { EMPTY_FRAME } from '../../buffers/FrameBuffer';
import { type CorrelationOptions, CrossCorrelator } from '../../signal/CrossCorrelator';
import { getTransformSize } from '../../signal/transform';
import type { OperationDescriptor } from '../types';
import {
  createFramePair,
  planSignals,
  SAMPLE_COUNT_DETAILS,
  SAMPLE_COUNT_PARAMETER,
  SIGNAL_KINDS,
} from './planSignals';

const LAG_LIMITS = { type: 'number', defaultValue: 0, min: -3600, max: 3600, unit: 's' } as const;

export const crosscorrelation: OperationDescriptor = {
  id: 'crosscorrelation',
  name: 'Cross-correlation',
  group: 'Waves',
  help: 'Slides one signal along another. A peak shows how much later the second one is.',
  details:
    'c[k] = Σ a[i]·b[i+k] for negative and positive k, computed by FFT. The first stream sets ' +
    `the clock. ${SAMPLE_COUNT_DETAILS} With \`periodSampleCount\`, the periods of each signal ` +
    'are summed first and the lag is circular, from 0 to one period.',
  inputs: [
    { name: 'Reference', kinds: SIGNAL_KINDS },
    { name: 'Signal', kinds: SIGNAL_KINDS },
  ],
  outputs: [{ name: 'Correlation' }, { name: 'Lag', unit: 's' }],
  parameters: [
    SAMPLE_COUNT_PARAMETER,
    {
      key: 'periodSampleCount',
      name: 'Samples per repeat',
      help: 'For a reference that repeats: 2048 for the chirp of the sound output. Otherwise 0.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: 16_384,
      isInteger: true,
    },
    {
      key: 'envelope',
      name: 'Outline only',
      help: 'Gives the smooth outline of the correlation, so that each echo is a single peak.',
      type: 'boolean',
      defaultValue: false,
    },
    {
      key: 'relativeToPeak',
      name: 'Measure from the highest peak',
      help: 'Puts the highest peak at lag 0 with height 1. This cancels the delay of the speaker.',
      type: 'boolean',
      defaultValue: false,
    },
    {
      key: 'minLagSeconds',
      name: 'Smallest lag',
      help: 'Smaller lags are left out.',
      ...LAG_LIMITS,
    },
    {
      key: 'maxLagSeconds',
      name: 'Largest lag',
      help: 'Larger lags are left out. Set both to 0 to keep every lag.',
      ...LAG_LIMITS,
    },
  ],
  plan(context) {
    const { params } = context;
    const periodSampleCount = params.getNumber('periodSampleCount');
    const minLag = params.getNumber('minLagSeconds');
    const maxLag = params.getNumber('maxLagSeconds');
    const options: CorrelationOptions = {
      periodSampleCount,
      isEnvelope: params.getBoolean('envelope'),
      isRelativeToPeak: params.getBoolean('relativeToPeak'),
      lagRange: minLag === 0 && maxLag === 0 ? null : [minLag, maxLag],
    };
    if (periodSampleCount > 0 && getTransformSize(periodSampleCount) !== periodSampleCount) {
      return { mode: 'error', message: '"Samples per repeat" must be 0, 4, 8, 16, 32 and so on.' };
    }
    if (options.lagRange && minLag >= maxLag) {
      return { mode: 'error', message: 'The largest lag must be above the smallest.' };
    }
    return planSignals(context, [{ kind: 'array' }, { kind: 'array' }], () => {
      const correlator = new CrossCorrelator(options);
      return ([a, b]) => {
        const { x, y } = correlator.correlate(a, b) ?? EMPTY_FRAME;
        return createFramePair(x, y);
      };
    });
  },
};
