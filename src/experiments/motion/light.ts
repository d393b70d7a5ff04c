import { defineExperiment } from '../defineExperiment';
import { defineScalarSensor } from './scalarSensor';

export const light = defineExperiment({
  id: 'light',
  title: 'Ambient light',
  category: 'Raw sensors',
  description: 'How bright it is, in lux',
  icon: 'sun',
  guide: {
    setup: 'The sensor sits at the top of the screen. Cover spots with a finger to find it.',
    steps: [
      'Press Play and point the screen at a lamp.',
      'In a dark room, double the distance to the lamp. The value falls to about a quarter.',
      'Compare your desk with a spot by the window.',
    ],
    physics:
      'Illuminance is the light that lands on each square metre. Light from a small lamp spreads over a sphere, whose area grows with the square of the distance. So the illuminance falls as 1/r².',
  },
  ...defineScalarSensor('light', 'illuminance', {
    type: 'value',
    prominent: true,
    decimals: 0,
    caption: 'A classroom has about 300 lx.',
  }),
});
