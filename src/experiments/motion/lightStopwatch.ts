import { TIME_BUFFER } from '../commonBuffers';
import { defineExperiment } from '../defineExperiment';
import { defineLapViews, LAP_BUFFERS, LAP_STEPS } from './lapStopwatch';

export const lightStopwatch = defineExperiment({
  id: 'light-stopwatch',
  title: 'Light stopwatch',
  category: 'Light',
  description: 'Time passing shadows',
  icon: 'hourglass',
  guide: {
    setup:
      'Shine a lamp on the top of the screen, so that the object’s shadow crosses the light sensor.',
    steps: [
      'Press Play and pass your hand through the light.',
      'Set the threshold halfway between light and shadow. You can still change it afterwards.',
      'Let a pendulum or a toy train pass, and read the intervals.',
    ],
    physics:
      'This is a light gate: the stopwatch notes each moment when the light falls below the threshold. Many light sensors report only about five times a second, which limits the precision. Timing many passes and taking the mean helps.',
  },
  inputs: [
    { id: 'light', kind: 'light', rateHz: 100, outputs: { t: 'time', value: 'illuminance' } },
  ],
  buffers: [
    TIME_BUFFER,
    { id: 'illuminance', name: 'Illuminance', unit: 'lx' },
    { id: 'thresholdLevel', name: 'Threshold', unit: 'lx', initialValue: 150 },
    { id: 'relativeIlluminance', name: 'Illuminance over threshold' },
    ...LAP_BUFFERS,
  ],
  steps: [
    // The ratio makes the hysteresis 10 % of the threshold, in a dim room as in sunlight.
    { op: 'divide', inputs: ['illuminance', 'thresholdLevel'], outputs: ['relativeIlluminance'] },
    {
      op: 'threshold',
      inputs: ['relativeIlluminance', '1'],
      outputs: ['eventTime'],
      // The previous sample may be seconds old, because the sensor reports only changes.
      params: { direction: 'falling', hysteresis: 0.1, interpolate: false },
    },
    ...LAP_STEPS,
  ],
  views: defineLapViews({
    instruction: 'Press Play, then let a shadow cross the top of the screen.',
    eventName: 'shadow',
    decimals: 2,
    graph: { bindings: ['time', 'illuminance'], graphStyle: 'steps' },
    slider: {
      min: 2,
      max: 50_000,
      step: 1,
      decimals: 0,
      logScale: true,
      caption: 'Halfway between light and shadow',
    },
  }),
});
