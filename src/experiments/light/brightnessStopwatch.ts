import { TIME_BUFFER } from '../commonBuffers';
import { defineExperiment } from '../defineExperiment';
import { defineCameraInputs } from './cameraParts';
import { defineStopwatchSteps, defineStopwatchViews, STOPWATCH_BUFFERS } from './cameraStopwatch';

export const brightnessStopwatch = defineExperiment({
  id: 'brightness-stopwatch',
  title: 'Brightness stopwatch',
  category: 'Light',
  description: 'Time a shadow or a flash',
  icon: 'timer',
  guide: {
    setup:
      'Stand the phone so that its back camera looks at a lamp or a bright wall, and let the moving object pass in between.',
    steps: [
      'Press Play while nothing is in the way.',
      'Block the light once, and watch the graph.',
      'Set the threshold between the bright and the dark level, then press Clear.',
      'Press Play. The stopwatch starts when the brightness crosses the threshold, and stops when it crosses back.',
    ],
    physics:
      'This is a light gate. An object of length d that blocks the light for a time t has the speed v = d / t. The camera takes a picture every 33 ms, but a picture that is taken just as the light changes comes out partly bright, and that tells when the change happened. This works best in dim light, where the shutter stays open all the time. In bright light, expect an error of up to one picture.',
  },
  inputs: defineCameraInputs(['luma', 'luminance']),
  buffers: [
    TIME_BUFFER,
    { id: 'luma', name: 'Brightness' },
    { id: 'luminance', name: 'Luminance' },
    { id: 'thresholdLevel', name: 'Threshold', initialValue: 0.35 },
    ...STOPWATCH_BUFFERS,
    { id: 'edgeTime', name: 'Exact crossing time', unit: 's' },
  ],
  steps: [
    {
      op: 'threshold',
      inputs: ['luma', 'thresholdLevel'],
      outputs: ['crossingTime'],
      params: { direction: 'both', hysteresis: 0.03 },
    },
    { op: 'edgeTime', inputs: ['luminance', 'crossingTime'], outputs: ['edgeTime'] },
    ...defineStopwatchSteps('edgeTime'),
  ],
  views: defineStopwatchViews('the brightness crosses the threshold', [
    { type: 'slider', bindings: ['thresholdLevel'], min: 0, max: 1, step: 0.01 },
    {
      type: 'graph',
      bindings: ['time', 'luma'],
      levelBindings: ['thresholdLevel'],
      min: 0,
      max: 1,
      windowSeconds: 10,
    },
  ]),
});
