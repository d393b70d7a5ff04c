import { defineExperiment, defineFormula } from '../defineExperiment';
import {
  CLIPPING_LEVEL,
  defineHistory,
  defineSoundBuffers,
  defineWaveform,
  MICROPHONE_INPUTS,
} from './parts';

const ONE_SECOND_OF_SAMPLES = 48_000;
const waveform = defineWaveform(0.02);

export const microphone = defineExperiment({
  id: 'microphone',
  title: 'Microphone',
  category: 'Raw sensors',
  description: 'See the shape of a sound',
  icon: 'mic',
  guide: {
    setup: 'The main microphone is the small hole in the bottom edge of the phone.',
    steps: [
      'Press Play and sing a long "aah".',
      'Sing higher: the waves move closer together. Sing louder: they grow.',
      'Whistle, and compare its smooth wave with the wiggly one of your voice.',
    ],
    physics:
      'Sound is air pressure that rises and falls hundreds of times a second. The microphone measures it about 48 000 times a second, on a scale from −1 to 1. Like an oscilloscope, the app starts each picture at the same point of the wave, so a steady note stands still.',
  },
  inputs: MICROPHONE_INPUTS,
  buffers: [
    ...defineSoundBuffers(ONE_SECOND_OF_SAMPLES),
    ...waveform.buffers,
    { id: 'shownMilliseconds', name: 'Time shown', unit: 'ms', initialValue: 10 },
    defineHistory('peakAmplitude', 'Amplitude'),
    defineHistory('status', 'Status'),
  ],
  steps: [
    ...waveform.steps,
    { op: 'level', inputs: ['sound'], outputs: ['', '', 'peakAmplitude'] },
    defineFormula('status', `peakAmplitude >= ${CLIPPING_LEVEL}`),
  ],
  views: [
    {
      title: 'Waveform',
      elements: [
        { type: 'value', bindings: ['peakAmplitude'], decimals: 3, prominent: true },
        {
          type: 'info',
          bindings: ['status'],
          options: ['', 'Too loud'],
          optionTones: ['neutral', 'warning'],
          optionDetails: [
            '1 is the most the microphone can record.',
            'The tops of the waves are cut off. Move away.',
          ],
        },
        { ...waveform.graph, xMaxBinding: 'shownMilliseconds' },
        {
          type: 'slider',
          bindings: ['shownMilliseconds'],
          min: 1,
          max: 20,
          step: 1,
          decimals: 0,
          caption: 'Shorten it to see high notes',
        },
        {
          type: 'graph',
          label: 'Amplitude history',
          bindings: ['peakAmplitude'],
          windowSeconds: 15,
        },
      ],
    },
  ],
});
