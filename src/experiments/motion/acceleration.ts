import { defineExperiment } from '../defineExperiment';
import { defineThreeAxisSensor } from './threeAxisSensor';

export const acceleration = defineExperiment({
  id: 'acceleration',
  title: 'Acceleration (raw)',
  category: 'Raw sensors',
  description: 'x, y and z with gravity',
  icon: 'move-3d',
  guide: {
    setup: 'x points to the right of the screen, y to its top, and z out of the screen.',
    steps: [
      'Lay the phone face up on a table and press Play.',
      'Tilt it, and watch gravity move from one axis to another.',
      'Shake it along one edge to see which axis responds.',
    ],
    physics:
      'The sensor measures the push that holds a tiny mass in place, divided by that mass. At rest the table pushes up against gravity, so it reads 9.81 m/s² upwards. In free fall nothing pushes, and it reads zero.',
  },
  ...defineThreeAxisSensor('accelerometer', 'acceleration', 'Acceleration'),
});
