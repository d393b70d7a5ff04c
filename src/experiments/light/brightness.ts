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

export const brightness = defineExperiment({
  id: 'brightness',
  title: 'Brightness',
  category: 'Light',
  description: 'Luminance and luma',
  icon: 'sun-medium',
  guide: {
    setup: 'Point the back camera at a sheet of white paper, and keep the phone still.',
    steps: [
      'Light the paper as brightly as it will ever be, then press Play. The camera locks its exposure.',
      'Move the lamp further away, or put a filter in front of it.',
      'Compare the luminance before and after.',
    ],
    physics:
      'Luminance is proportional to the amount of light: half the light gives half the value. Move a small lamp twice as far from the paper, and it drops to a quarter. Luma is how bright the picture looks to your eye, which is more sensitive in the dark. Both run from 0 for black to 1 for the most that the camera can record, so compare values only within one measurement.',
  },
  inputs: defineCameraInputs(['luminance', 'luma']),
  buffers: [
    TIME_BUFFER,
    { id: 'luminance', name: 'Luminance' },
    { id: 'luma', name: 'Luma' },
    CLIPPING_BUFFER,
    STATUS_BUFFER,
    REGION_BUFFER,
  ],
  steps: [defineFormula('status', `${IS_OVEREXPOSED} ? 2 : luminance < 0.002 ? 3 : 1`)],
  views: [
    {
      title: 'Brightness',
      elements: [
        { type: 'value', bindings: ['luminance'], decimals: 3, prominent: true },
        {
          type: 'info',
          bindings: ['status', 'luma'],
          decimals: 3,
          options: ['Ready', 'Well exposed', 'Overexposed', 'Too dark'],
          optionTones: ['neutral', 'good', 'warning', 'warning'],
          optionDetails: [
            'Point the camera at a lit surface and press Play.',
            'Proportional to the light. Luma is {1}.',
            OVEREXPOSED_DETAIL,
            'The camera sees almost nothing. Add light, or press Pause and Play.',
          ],
        },
        {
          type: 'graph',
          label: 'Brightness',
          bindings: ['time', 'luminance', 'luma'],
          min: 0,
          max: 1,
        },
        ...CAMERA_ELEMENTS,
      ],
    },
    {
      title: 'Table',
      elements: [{ type: 'table', bindings: ['time', 'luminance', 'clipping'], decimals: 3 }],
    },
  ],
});
