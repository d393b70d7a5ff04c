import { INPUT_KIND_DESCRIPTORS } from '@/core/experiment/inputKinds';
import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';

const { channels } = INPUT_KIND_DESCRIPTORS.location;

export const location = defineExperiment({
  id: 'location',
  title: 'Location',
  category: 'Location',
  description: 'Position, speed and track',
  icon: 'map-pin',
  guide: {
    setup: 'Go outside, where you can see plenty of sky. No map or internet connection is needed.',
    steps: [
      'Press Play and wait until the accuracy is better than 10 m.',
      'Walk or run once around a sports field, and keep the app open.',
      'Compare the distance with the length of the lap.',
    ],
    physics:
      'Navigation satellites broadcast the time. From the delays of four or more signals, the phone works out how far away each satellite is, and so where it is itself. The speed comes from the Doppler shift of the signals. The altitude is two or three times less accurate than the position.',
  },
  inputs: [
    {
      id: 'location',
      kind: 'location',
      outputs: { t: 'time', ...Object.fromEntries(channels.map(({ key }) => [key, key])) },
    },
  ],
  buffers: [
    TIME_BUFFER,
    ...channels.map(({ key, name, unit }) => ({ id: key, name, unit })),
    { id: 'distanceMeters', name: 'Distance', unit: 'm' },
    { id: 'eastMeters', name: 'East of the start', unit: 'm' },
    { id: 'northMeters', name: 'North of the start', unit: 'm' },
    STATUS_BUFFER,
  ],
  steps: [
    {
      op: 'track',
      inputs: ['latitude', 'longitude', 'accuracy', 'speed'],
      outputs: ['distanceMeters', 'eastMeters', 'northMeters'],
    },
    defineFormula('status', 'accuracy > 20 ? 2 : 1'),
  ],
  views: [
    {
      title: 'Position',
      elements: [
        {
          type: 'value',
          label: 'Coordinates',
          bindings: ['latitude', 'longitude'],
          coordFormat: 'decimal',
        },
        {
          type: 'info',
          bindings: ['status'],
          options: ['No fix yet', 'Good fix', 'Rough fix'],
          optionTones: ['neutral', 'good', 'warning'],
          optionDetails: [
            '',
            '',
            'Go outside, and allow precise location in your phone’s settings.',
          ],
        },
        { type: 'value', bindings: ['speed'], decimals: 1 },
        { type: 'value', bindings: ['distanceMeters'], decimals: 0 },
        { type: 'value', bindings: ['altitude'], decimals: 0 },
        { type: 'value', bindings: ['accuracy'], decimals: 0 },
        {
          type: 'graph',
          label: 'Track, north up',
          bindings: ['eastMeters', 'northMeters'],
          equalAxes: true,
        },
      ],
    },
    {
      title: 'Motion',
      elements: [
        { type: 'dial', bindings: ['speed'], min: 0, max: 10, decimals: 1 },
        {
          type: 'dial',
          dialStyle: 'compass',
          bindings: ['heading'],
          caption: 'Your direction of travel, while you move.',
        },
      ],
    },
    {
      title: 'Graphs',
      elements: ['speed', 'distanceMeters', 'altitude'].map((bufferId, colorIndex) => ({
        type: 'graph',
        bindings: ['time', bufferId],
        colorIndex,
      })),
    },
  ],
});
