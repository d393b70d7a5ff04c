import { defineExperiment, defineFormula, type ElementSource } from '../defineExperiment';
import { defineHistory, defineWaveform, MICROPHONE_INPUTS, SOUND_BUFFERS } from './parts';

const waveform = defineWaveform(0.01);
const FREQUENCY_AXIS: Partial<ElementSource> = {
  xUnit: 'Hz',
  xMaxBinding: 'maxFrequencyHz',
  logXBinding: 'isLogarithmic',
};

export const audioSpectrum = defineExperiment({
  id: 'audio-spectrum',
  title: 'Audio spectrum',
  category: 'Acoustics',
  description: 'See the tones in a sound',
  icon: 'audio-lines',
  guide: {
    setup: 'Point the bottom edge of the phone at the sound.',
    steps: [
      'Press Play and whistle: you see a single peak.',
      'Sing or play a note: you see a row of evenly spaced peaks.',
      'Slide your voice up and down, and watch the lines in the history follow.',
    ],
    physics:
      'Every sound is a mix of pure tones, and the spectrum shows how strong each one is. A voice or an instrument makes a fundamental plus harmonics at 2, 3, 4… times its frequency. Their mix is why a violin and a flute sound different on the same note. Every 20 dB down means a wave ten times smaller.',
  },
  inputs: MICROPHONE_INPUTS,
  buffers: [
    ...SOUND_BUFFERS,
    { id: 'maxFrequencyHz', name: 'Show up to', unit: 'Hz', initialValue: 3000 },
    { id: 'isLogarithmic', name: 'Logarithmic frequency', initialValue: 0 },
    { id: 'frequencyHz', name: 'Frequency', unit: 'Hz' },
    { id: 'amplitude', name: 'Amplitude' },
    { id: 'spectrumDecibels', name: 'Spectrum', unit: 'dB' },
    defineHistory('strongestFrequencyHz', 'Strongest frequency', 'Hz'),
    defineHistory('prominenceDecibels', 'Peak prominence', 'dB'),
    defineHistory('hasTone', 'Status'),
    defineHistory('peakFrequencyHz', 'Peak frequency', 'Hz'),
    ...waveform.buffers,
  ],
  steps: [
    {
      op: 'fft',
      inputs: ['sound'],
      outputs: ['amplitude', 'frequencyHz', 'strongestFrequencyHz', '', 'prominenceDecibels'],
      params: { sampleCount: 4096, minFrequencyHz: 20, maxFrequencyHz: 20_000 },
    },
    defineFormula('spectrumDecibels', '20 * log10(amplitude)'),
    // Room noise rises towards low frequencies, where it stands out from the bins above it.
    defineFormula(
      'hasTone',
      'prominenceDecibels > 16 + 20 * log10(max(1, 500 / strongestFrequencyHz))',
    ),
    defineFormula('peakFrequencyHz', 'hasTone ? strongestFrequencyHz : none'),
    ...waveform.steps,
  ],
  views: [
    {
      title: 'Spectrum',
      elements: [
        { type: 'value', bindings: ['peakFrequencyHz'], decimals: 1 },
        { type: 'value', label: 'Note', bindings: ['peakFrequencyHz'], valueFormat: 'note' },
        {
          type: 'graph',
          bindings: ['spectrumDecibels'],
          min: -120,
          max: 0,
          colorIndex: 3,
          ...FREQUENCY_AXIS,
        },
        {
          type: 'spectrogram',
          label: 'History',
          bindings: ['spectrumDecibels'],
          min: -100,
          max: -20,
          ...FREQUENCY_AXIS,
        },
        {
          type: 'dropdown',
          bindings: ['maxFrequencyHz'],
          options: ['1 kHz', '3 kHz', '8 kHz', '20 kHz'],
          optionValues: [1000, 3000, 8000, 20_000],
        },
        { type: 'toggle', bindings: ['isLogarithmic'] },
        {
          type: 'info',
          label: 'Signal',
          bindings: ['hasTone'],
          options: ['No clear tone', 'Clear tone'],
          optionTones: ['neutral', 'good'],
          optionDetails: [
            'A peak frequency appears when one tone stands out from the noise.',
            'The peak frequency is that of the strongest tone from 20 Hz to 20 kHz.',
          ],
        },
      ],
    },
    {
      title: 'Waveform',
      elements: [
        waveform.graph,
        { type: 'graph', bindings: ['peakFrequencyHz'], graphStyle: 'points', windowSeconds: 15 },
      ],
    },
  ],
});
