import { EMPTY_FRAME } from '../../buffers/FrameBuffer';
import { SpectrumAnalyzer } from '../../signal/spectrum';
import { resampleUniformly } from '../../signal/UniformSignal';
import type { EventOutput, OperationDescriptor } from '../types';
import {
  createFramePair,
  planSignals,
  SAMPLE_COUNT_DETAILS,
  SAMPLE_COUNT_PARAMETER,
  SIGNAL_KINDS,
} from './planSignals';

const MAX_FREQUENCY_HZ = 96_000;
const OUTPUTS: EventOutput[] = [
  { kind: 'array' },
  { kind: 'array' },
  { kind: 'stream' },
  { kind: 'stream' },
  { kind: 'stream' },
];

export const fft: OperationDescriptor = {
  id: 'fft',
  name: 'Fourier transform (FFT)',
  group: 'Waves',
  help: 'Shows which frequencies a signal contains, and finds the strongest.',
  details:
    `${SAMPLE_COUNT_DETAILS} The mean is removed, the window applied, and the result zero-padded ` +
    'to the next power of two. A sine of amplitude A peaks at A. Peak frequency and amplitude are ' +
    "interpolated between bins with the window's own response. The prominence is the height of " +
    'the peak above the median of the 81 bins around it; white noise stays below about 15 dB, ' +
    'and a drift has 0 dB.',
  inputs: [{ name: 'Signal', kinds: SIGNAL_KINDS }],
  outputs: [
    { name: 'Spectrum', unit: '{0}' },
    { name: 'Frequency', unit: 'Hz' },
    { name: 'Peak frequency', unit: 'Hz' },
    { name: 'Peak amplitude', unit: '{0}' },
    { name: 'Peak prominence', unit: 'dB' },
  ],
  parameters: [
    SAMPLE_COUNT_PARAMETER,
    {
      key: 'window',
      name: 'Window',
      help: 'Hann fades both ends of the signal, which keeps peaks narrow at their base.',
      type: 'choice',
      defaultValue: 'hann',
      choices: [
        { value: 'hann', name: 'Hann' },
        { value: 'none', name: 'None' },
      ],
    },
    {
      key: 'minFrequencyHz',
      name: 'Lowest frequency',
      help: 'Lower frequencies are left out.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: MAX_FREQUENCY_HZ,
      unit: 'Hz',
    },
    {
      key: 'maxFrequencyHz',
      name: 'Highest frequency',
      help: 'Higher frequencies are left out. 0 keeps them all.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: MAX_FREQUENCY_HZ,
      unit: 'Hz',
    },
  ],
  plan(context) {
    const { params } = context;
    const options = {
      hasHannWindow: params.getString('window') === 'hann',
      minFrequency: params.getNumber('minFrequencyHz'),
      maxFrequency: params.getNumber('maxFrequencyHz') || Infinity,
    };
    if (options.minFrequency >= options.maxFrequency) {
      return { mode: 'error', message: 'The highest frequency must be above the lowest.' };
    }
    return planSignals(context, OUTPUTS, () => {
      const analyzer = new SpectrumAnalyzer(options);
      return ([{ x, y }]) => {
        const signal = resampleUniformly(x, y);
        if (!signal) return [EMPTY_FRAME, EMPTY_FRAME, NaN, NaN, NaN];
        const spectrum = analyzer.analyze(signal);
        return [
          ...createFramePair(spectrum.frequencies, spectrum.magnitudes),
          spectrum.peakFrequency,
          spectrum.peakAmplitude,
          spectrum.peakProminenceDecibels,
        ];
      };
    });
  },
};
