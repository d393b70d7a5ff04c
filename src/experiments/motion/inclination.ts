import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';
import { defineVectorInput } from './vectorInput';

// Averaging down to 10 Hz smooths the angles.
const acceleration = defineVectorInput('accelerometer', 'acceleration', {
  rateHz: 10,
  timeId: 'time',
});

export const inclination = defineExperiment({
  id: 'inclination',
  title: 'Inclination',
  category: 'Mechanics',
  description: 'A spirit level with angles',
  icon: 'triangle-right',
  guide: {
    setup:
      'A camera that sticks out tilts the phone by about a degree. Use a flat case, or let the camera hang over an edge.',
    steps: [
      'Lay the phone on the surface and press Play. The bubble moves to the higher side.',
      'Turn the phone half a turn on the spot. The mean of both readings cancels most of its own error.',
      'For a wall or a shelf, stand the phone up and open Upright.',
    ],
    physics:
      'At rest, the accelerometer measures only the push against gravity, which points straight up. On a slope of angle α, the part along the slope is g·sin α and the part at right angles to it is g·cos α. Their ratio gives the angle.',
  },
  inputs: [acceleration.input],
  buffers: [
    TIME_BUFFER,
    ...acceleration.buffers,
    STATUS_BUFFER,
    { id: 'slopeDegrees', name: 'Slope', unit: '°' },
    { id: 'rightDegrees', name: 'Right edge up', unit: '°' },
    { id: 'topDegrees', name: 'Top edge up', unit: '°' },
    { id: 'leanDegrees', name: 'Lean to the right', unit: '°' },
  ],
  steps: [
    defineFormula(
      'slopeDegrees',
      'abs(accelerationMagnitude - 9.81) < 1 ? degrees(acos(abs(accelerationZ) / accelerationMagnitude)) : none',
    ),
    defineFormula('status', '!exists(slopeDegrees) ? 1 : slopeDegrees < 0.5 ? 2 : 3'),
    defineFormula(
      'rightDegrees',
      'status > 1 ? degrees(asin(accelerationX / accelerationMagnitude)) : none',
    ),
    defineFormula(
      'topDegrees',
      'status > 1 ? degrees(asin(accelerationY / accelerationMagnitude)) : none',
    ),
    // Measured from the nearest quarter turn, so that the phone can stand on any edge.
    defineFormula(
      'leanDegrees',
      'slopeDegrees > 30 ? (degrees(atan2(-accelerationX, accelerationY)) + 45) % 90 - 45 : none',
    ),
  ],
  views: [
    {
      title: 'Flat',
      elements: [
        { type: 'value', bindings: ['slopeDegrees'], prominent: true, decimals: 1 },
        {
          type: 'info',
          bindings: ['status'],
          options: ['Waiting', 'Moving', 'Level', 'Tilted'],
          optionTones: ['neutral', 'warning', 'good', 'neutral'],
          optionDetails: [
            'Lay the phone down and press Play.',
            'Keep the phone still to get an angle.',
            ...Array<string>(2).fill('Most phones are accurate to about 0.5°.'),
          ],
        },
        {
          type: 'dial',
          dialStyle: 'level',
          label: 'Spirit level',
          bindings: ['rightDegrees', 'topDegrees'],
        },
        { type: 'value', bindings: ['rightDegrees'], decimals: 1, colorIndex: 0 },
        { type: 'value', bindings: ['topDegrees'], decimals: 1, colorIndex: 1 },
      ],
    },
    {
      title: 'Upright',
      elements: [
        {
          type: 'dial',
          bindings: ['leanDegrees'],
          min: -45,
          max: 45,
          decimals: 1,
          caption: 'Stand the phone on any edge, with the screen towards you.',
        },
      ],
    },
    {
      title: 'Graph',
      elements: [
        { type: 'graph', label: 'Tilt', bindings: ['time', 'rightDegrees', 'topDegrees'] },
        { type: 'graph', bindings: ['time', 'slopeDegrees'], colorIndex: 3 },
      ],
    },
  ],
});
