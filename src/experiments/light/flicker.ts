import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';
import {
  CAMERA_ELEMENTS,
  CLIPPING_BUFFER,
  defineCameraInputs,
  IS_OVEREXPOSED,
  OVEREXPOSED_DETAIL,
  REGION_BUFFER,
} from './cameraParts';

export const flicker = defineExperiment({
  id: 'flicker',
  title: 'Flicker',
  category: 'Light',
  description: 'How fast a light blinks',
  icon: 'zap',
  guide: {
    setup:
      'Point the back camera at a blinking light, such as a bicycle lamp, or through the blades of a slow fan at a window.',
    steps: [
      'Press Play and hold the phone still for a few seconds.',
      'Read the frequency of the highest peak.',
      'For a fan, divide it by the number of blades to get the turns per second.',
    ],
    physics:
      'A Fourier transform splits the brightness into sine waves and shows how strong each frequency is. The camera needs at least two pictures per blink, so at 60 pictures a second it measures from 1 to 30 Hz. Faster flicker appears at a false, lower frequency, like a wheel that seems to turn backwards in a film: a mains lamp that flickers at 100 Hz shows up at 20 Hz.',
  },
  inputs: defineCameraInputs(['luma'], 60),
  buffers: [
    TIME_BUFFER,
    { id: 'luma', name: 'Brightness' },
    CLIPPING_BUFFER,
    { id: 'frequency', name: 'Frequency', unit: 'Hz' },
    { id: 'amplitude', name: 'Amplitude' },
    { id: 'peakFrequencyHz', name: 'Peak frequency', unit: 'Hz' },
    { id: 'peakAmplitude', name: 'Peak amplitude' },
    { id: 'peakProminence', name: 'Peak above the noise', unit: 'dB' },
    { id: 'flickerFrequencyHz', name: 'Flicker frequency', unit: 'Hz' },
    STATUS_BUFFER,
    REGION_BUFFER,
  ],
  steps: [
    {
      op: 'fft',
      inputs: ['luma'],
      outputs: ['amplitude', 'frequency', 'peakFrequencyHz', 'peakAmplitude', 'peakProminence'],
      params: { sampleCount: 256, minFrequencyHz: 0.5 },
    },
    // A single change of light peaks at the spectrum's lower end, or at under three periods a run.
    defineFormula(
      'flickerFrequencyHz',
      'peakProminence > 18 && peakFrequencyHz > max(0.8, 3 / time) && peakAmplitude > 0.002 ? peakFrequencyHz : none',
    ),
    defineFormula('status', `exists(flickerFrequencyHz) ? 1 : ${IS_OVEREXPOSED} ? 2 : 3`),
  ],
  views: [
    {
      title: 'Spectrum',
      elements: [
        { type: 'value', bindings: ['flickerFrequencyHz'], prominent: true },
        {
          type: 'info',
          bindings: ['status'],
          options: ['Ready', 'Clear peak', 'Overexposed', 'No flicker'],
          optionTones: ['neutral', 'good', 'warning', 'neutral'],
          optionDetails: [
            'Point the camera at a blinking light and press Play.',
            'Flicker beyond the end of the spectrum, as of a mains lamp, shows up at a false, lower frequency.',
            OVEREXPOSED_DETAIL,
            'No regular blinking so far. Hold the phone still.',
          ],
        },
        { type: 'graph', label: 'Spectrum', bindings: ['frequency', 'amplitude'], colorIndex: 3 },
        { type: 'graph', bindings: ['time', 'luma'], windowSeconds: 2 },
      ],
    },
    { title: 'Camera', elements: CAMERA_ELEMENTS },
  ],
});
