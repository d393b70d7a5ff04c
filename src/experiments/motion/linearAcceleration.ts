import { defineExperiment } from '../defineExperiment';
import { defineThreeAxisSensor } from './threeAxisSensor';

export const linearAcceleration = defineExperiment({
  id: 'linear-acceleration',
  title: 'Linear acceleration',
  category: 'Raw sensors',
  description: 'x, y and z without gravity',
  icon: 'move',
  guide: {
    setup: 'x points to the right of the screen, y to its top, and z out of the screen.',
    steps: [
      'Lay the phone on a table and press Play. All three values stay near zero.',
      'Slide it quickly to the right: x is positive as it speeds up, and negative as it stops.',
      'Tilt it slowly. Unlike the raw acceleration, the values hardly change.',
    ],
    physics:
      'No sensor can tell gravity from acceleration. The phone uses its gyroscope to keep track of which way is down, and subtracts 9.81 m/s² in that direction. This works well for short movements. In a long bend or a spin the phone loses track of down, so use the raw acceleration there.',
  },
  ...defineThreeAxisSensor('linearAcceleration', 'acceleration', 'Linear acceleration'),
});
