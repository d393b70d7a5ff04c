import { TIME_BUFFER } from '../commonBuffers';
import { defineExperiment } from '../defineExperiment';
import { defineLapViews, LAP_BUFFERS, LAP_STEPS } from './lapStopwatch';

export const proximityStopwatch = defineExperiment({
  id: 'proximity-stopwatch',
  title: 'Proximity stopwatch',
  category: 'Mechanics',
  description: 'Time things that pass by',
  icon: 'hand',
  guide: {
    setup:
      'The object must pass within about 3 cm of the top of the screen. An iPhone turns its screen off while the sensor is covered, but keeps timing.',
    steps: [
      'Lay the phone face up and press Play.',
      'Pass your hand over the top of the screen twice.',
      'Try a slow pendulum. It passes twice in each period.',
    ],
    physics:
      'The sensor sends out infrared light and notices its reflection from anything close. It reacts only after a tenth of a second or so, and misses fast objects. The delay is about the same each time, so most of it cancels in an interval.',
  },
  inputs: [
    { id: 'proximity', kind: 'proximity', rateHz: 100, outputs: { t: 'time', value: 'distance' } },
  ],
  buffers: [
    TIME_BUFFER,
    { id: 'distance', name: 'Distance', unit: 'cm' },
    { id: 'thresholdLevel', name: 'Threshold', unit: 'cm', initialValue: 2.5 },
    ...LAP_BUFFERS,
  ],
  steps: [
    {
      op: 'threshold',
      inputs: ['distance', 'thresholdLevel'],
      outputs: ['eventTime'],
      params: { direction: 'falling', hysteresis: 0.2 },
    },
    ...LAP_STEPS,
  ],
  views: defineLapViews({
    instruction: 'Press Play, then pass your hand over the top of the screen.',
    eventName: 'pass',
    decimals: 2,
    graph: { bindings: ['time', 'distance'], graphStyle: 'steps' },
    slider: {
      min: 0.5,
      max: 10,
      step: 0.5,
      decimals: 1,
      caption: 'Between the values for near and far',
    },
  }),
});
