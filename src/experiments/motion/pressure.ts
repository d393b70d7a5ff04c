import { defineExperiment } from '../defineExperiment';
import { defineScalarSensor } from './scalarSensor';

export const pressure = defineExperiment({
  id: 'pressure',
  title: 'Pressure',
  category: 'Raw sensors',
  description: 'The weight of the air',
  icon: 'gauge',
  guide: {
    setup: 'Close the doors and windows: a draught changes the pressure.',
    steps: [
      'Lay the phone on the floor and press Play.',
      'Lift it above your head. The pressure drops by about 0.25 hPa.',
      'Seal it in a clear plastic bag with some air, and press gently on the bag.',
    ],
    physics:
      'Air pressure is the weight of all the air above you, divided by the area it rests on. Near the ground it falls by about 0.12 hPa for each metre that you climb. Weather reports convert their readings to sea level, so they are usually higher than yours.',
  },
  ...defineScalarSensor('pressure', 'pressure', {
    type: 'dial',
    label: 'Air pressure',
    min: 940,
    max: 1040,
  }),
});
