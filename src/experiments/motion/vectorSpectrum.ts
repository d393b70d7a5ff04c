import { INPUT_KIND_DESCRIPTORS, type InputKind } from '@/core/experiment/inputKinds';
import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { type BuiltInSource, defineFormula } from '../defineExperiment';
import { AXES, defineVectorInput } from './vectorInput';

const SAMPLE_COUNT = 512;
/** White noise stays below about 15 dB. */
const MIN_PROMINENCE_DECIBELS = 18;
const SUFFIXES = ['X', 'Y', 'Z'];

interface SpectrumOptions {
  idPrefix: string;
  quantity: string;
  rateHz: number;
  /** What the user should do when there is no peak. */
  noPeakAdvice: string;
}

/** Returns a formula for the buffer `idPrefix` of the axis with the highest peak. */
function selectStrongestAxis(idPrefix: string): string {
  // A constant axis has a NaN amplitude, which fails every comparison.
  const isXStrongest = 'amplitudeX > 0 && !(amplitudeY > amplitudeX || amplitudeZ > amplitudeX)';
  const isYStronger = 'amplitudeY > 0 && !(amplitudeZ > amplitudeY)';
  return `${isXStrongest} ? ${idPrefix}X : ${isYStronger} ? ${idPrefix}Y : ${idPrefix}Z`;
}

/** Analyses each axis of a sensor, so that the result does not depend on how the phone lies. */
export function defineVectorSpectrum(
  kind: InputKind,
  { idPrefix, quantity, rateHz, noPeakAdvice }: SpectrumOptions,
): Pick<BuiltInSource, 'inputs' | 'buffers' | 'steps' | 'views'> {
  const { input, buffers, axisIds } = defineVectorInput(kind, idPrefix, { rateHz, timeId: 'time' });
  const [{ unit }] = INPUT_KIND_DESCRIPTORS[kind].channels;
  return {
    inputs: [input],
    buffers: [
      TIME_BUFFER,
      ...buffers,
      { id: 'peakFrequencyHz', name: 'Peak frequency', unit: 'Hz' },
      STATUS_BUFFER,
      { id: 'spectrum', name: 'Spectrum', unit },
      ...SUFFIXES.flatMap((suffix, index) => [
        { id: `spectrum${suffix}`, name: `Spectrum ${AXES[index]}`, unit },
        { id: `peak${suffix}`, name: `Peak frequency ${AXES[index]}`, unit: 'Hz' },
        { id: `amplitude${suffix}`, name: `Peak amplitude ${AXES[index]}`, unit },
        { id: `prominence${suffix}`, name: `Peak prominence ${AXES[index]}`, unit: 'dB' },
      ]),
    ],
    steps: [
      ...SUFFIXES.map((suffix, index) => ({
        op: 'fft',
        inputs: [axisIds[index]],
        outputs: [
          `spectrum${suffix}`,
          '',
          `peak${suffix}`,
          `amplitude${suffix}`,
          `prominence${suffix}`,
        ],
        params: { sampleCount: SAMPLE_COUNT },
      })),
      defineFormula(
        'spectrum',
        'sqrt(spectrumX * spectrumX + spectrumY * spectrumY + spectrumZ * spectrumZ)',
      ),
      defineFormula(
        'status',
        `(${selectStrongestAxis('prominence')}) > ${MIN_PROMINENCE_DECIBELS} ? 2 : 1`,
      ),
      defineFormula('peakFrequencyHz', `status == 2 ? (${selectStrongestAxis('peak')}) : none`),
    ],
    views: [
      {
        title: 'Spectrum',
        elements: [
          { type: 'value', bindings: ['peakFrequencyHz'], prominent: true },
          {
            type: 'info',
            bindings: ['status'],
            options: ['Waiting', 'No clear peak', 'Clear peak'],
            optionTones: ['neutral', 'warning', 'good'],
            optionDetails: [
              'Press Play to start.',
              noPeakAdvice,
              'The strongest oscillation of the last few seconds.',
            ],
          },
          { type: 'graph', bindings: ['spectrum'], xUnit: 'Hz', colorIndex: 3 },
          { type: 'spectrogram', label: 'History', bindings: ['spectrum'] },
        ],
      },
      {
        title: 'Raw data',
        elements: [
          { type: 'graph', label: quantity, bindings: ['time', ...axisIds], windowSeconds: 1 },
          { type: 'graph', bindings: ['peakFrequencyHz'], colorIndex: 3 },
        ],
      },
    ],
  };
}
