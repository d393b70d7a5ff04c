import { defineExperiment } from '../defineExperiment';
import { defineVectorSpectrum } from './vectorSpectrum';

export const magneticSpectrum = defineExperiment({
  id: 'magnetic-spectrum',
  title: 'Magnetic spectrum',
  category: 'Raw sensors',
  description: 'Find a changing field',
  icon: 'audio-waveform',
  guide: {
    setup: 'Tape a small magnet to something that turns or swings, such as a fidget spinner.',
    steps: [
      'Lay the phone a few centimetres from the magnet and press Play.',
      'Spin the magnet. The peak frequency is its number of turns per second.',
      'Watch the line in History sink as it slows down.',
    ],
    physics:
      'A Fourier transform splits a signal into sine waves and shows how strong each one is. It can only show frequencies up to half the sampling rate, about 50 Hz here. Anything faster, such as 60 Hz mains, appears at a wrong, lower frequency. This is called aliasing.',
  },
  ...defineVectorSpectrum('magnetometer', {
    idPrefix: 'field',
    quantity: 'Magnetic field',
    rateHz: 100,
    noPeakAdvice: 'Keep the phone still, close to a magnet that turns or swings.',
  }),
});
