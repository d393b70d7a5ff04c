import { defineExperiment } from '../defineExperiment';
import { defineScalarSensor } from './scalarSensor';

export const proximity = defineExperiment({
  id: 'proximity',
  title: 'Proximity',
  category: 'Raw sensors',
  description: 'Is something close?',
  icon: 'scan-face',
  guide: {
    setup:
      'The sensor sits at the top of the screen. An iPhone turns its screen off while the sensor is covered, but keeps recording.',
    steps: [
      'Lay the phone face up and press Play.',
      'Lower your hand over the top of the screen, then lift it again.',
      'Try paper, black cloth and glass. Which ones does the sensor notice?',
    ],
    physics:
      'The sensor sends out infrared light and looks for its reflection. The phone uses it to turn the screen off at your ear, so most phones report only two values: near and far.',
  },
  ...defineScalarSensor('proximity', 'distance', {
    type: 'value',
    prominent: true,
    decimals: 1,
    caption: 'Most phones report only near and far.',
  }),
});
