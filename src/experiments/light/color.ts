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

/** One name per 30° of hue, starting at 0°. */
const HUE_NAMES = [
  'Red',
  'Orange',
  'Yellow',
  'Yellow-green',
  'Green',
  'Blue-green',
  'Cyan',
  'Azure',
  'Blue',
  'Violet',
  'Magenta',
  'Pink',
];

export const color = defineExperiment({
  id: 'color',
  title: 'Colour',
  category: 'Light',
  description: 'Hue, saturation and value',
  icon: 'palette',
  guide: {
    setup: 'You need steady light and a sheet of white paper.',
    steps: [
      'Point the back camera at the paper and press Play. The camera locks its exposure and takes that light as white.',
      'Put a coloured object on the paper, so that it fills the outlined part of the picture.',
      'Try a colour that changes, such as red cabbage juice with lemon.',
    ],
    physics:
      'The camera has sensors for red, green and blue light, much like your eye. Hue is the position of their mix on the colour wheel: red is 0°, green 120° and blue 240°. Saturation runs from 0 for grey to 1 for a pure colour, and value from 0 for black to 1 for full brightness. Grey has no hue.',
  },
  inputs: defineCameraInputs(['hue', 'saturation', 'value']),
  buffers: [
    TIME_BUFFER,
    { id: 'hue', name: 'Hue', unit: '°' },
    { id: 'saturation', name: 'Saturation' },
    { id: 'value', name: 'Value' },
    CLIPPING_BUFFER,
    STATUS_BUFFER,
    REGION_BUFFER,
  ],
  steps: [
    defineFormula('status', `${IS_OVEREXPOSED} ? 1 : exists(hue) ? 3 + round(hue / 30) % 12 : 2`),
  ],
  views: [
    {
      title: 'Colour',
      elements: [
        { type: 'value', bindings: ['hue'], decimals: 0, prominent: true },
        {
          type: 'info',
          bindings: ['status'],
          options: ['Ready', 'Overexposed', 'No colour', ...HUE_NAMES],
          optionTones: ['neutral', 'warning', 'neutral', ...HUE_NAMES.map(() => 'good' as const)],
          optionDetails: [
            'Point the camera at white paper and press Play.',
            OVEREXPOSED_DETAIL,
            'White, grey and black have no hue. Hold something coloured in view.',
            ...HUE_NAMES.map(() => 'Red is 0°, green 120° and blue 240°.'),
          ],
        },
        { type: 'value', bindings: ['saturation'], colorIndex: 1 },
        { type: 'value', bindings: ['value'], colorIndex: 2 },
        ...CAMERA_ELEMENTS,
      ],
    },
    {
      title: 'Graphs',
      elements: [
        { type: 'graph', bindings: ['time', 'hue'], graphStyle: 'points', min: 0, max: 360 },
        {
          type: 'graph',
          label: 'Saturation and value',
          bindings: ['time', 'saturation', 'value'],
          colorIndex: 1,
          min: 0,
          max: 1,
        },
      ],
    },
  ],
});
