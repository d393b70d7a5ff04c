import { defineExperiment } from '../defineExperiment';
import { defineThreeAxisSensor } from './threeAxisSensor';

export const gyroscope = defineExperiment({
  id: 'gyroscope',
  title: 'Rotation rate',
  category: 'Raw sensors',
  description: 'How fast the phone turns',
  icon: 'rotate-3d',
  guide: {
    setup: 'x points to the right of the screen, y to its top, and z out of the screen.',
    steps: [
      'Lay the phone face up on a table and press Play.',
      'Spin it anticlockwise: z goes positive.',
      'Pick it up and tip it forwards and sideways to see x and y.',
    ],
    physics:
      'The gyroscope measures how fast the phone turns around each axis, in radians per second. One full turn is 2π radians, so one turn every second reads 6.28 rad/s.',
  },
  ...defineThreeAxisSensor('gyroscope', 'angularVelocity', 'Rotation rate'),
});
