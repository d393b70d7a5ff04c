import { defineExperiment } from '../defineExperiment';
import { defineVectorSpectrum } from './vectorSpectrum';

export const accelerationSpectrum = defineExperiment({
  id: 'acceleration-spectrum',
  title: 'Vibration spectrum',
  category: 'Mechanics',
  description: 'How fast something shakes',
  icon: 'vibrate',
  guide: {
    setup:
      'Lay the phone on something that vibrates, such as a washing machine, where it cannot slide off.',
    steps: [
      'Press Play and let go of the phone.',
      'Read the peak frequency after a few seconds.',
      'Multiply it by 60 to get the machine’s turns per minute.',
    ],
    physics:
      'A drum or motor that is slightly off balance shakes once per turn. A Fourier transform splits the shaking into sine waves and shows how strong each one is. It can only show frequencies up to half the sampling rate. Anything faster appears at a wrong, lower frequency.',
  },
  ...defineVectorSpectrum('accelerometer', {
    idPrefix: 'acceleration',
    quantity: 'Acceleration',
    rateHz: 200,
    noPeakAdvice: 'Lay the phone directly on the thing that vibrates.',
  }),
});
