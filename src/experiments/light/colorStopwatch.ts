import { TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, type ElementSource } from '../defineExperiment';
import { defineCameraInputs } from './cameraParts';
import { defineStopwatchSteps, defineStopwatchViews, STOPWATCH_BUFFERS } from './cameraStopwatch';

const HUE_RANGE = { min: 0, max: 360 };
const HUE_LIMIT_IDS = ['hueFromDegrees', 'hueToDegrees'];

export const colorStopwatch = defineExperiment({
  id: 'color-stopwatch',
  title: 'Colour stopwatch',
  category: 'Light',
  description: 'Time a passing colour',
  icon: 'pipette',
  guide: {
    setup:
      'Stick a brightly coloured mark on the moving object. Stand the phone so that the mark passes through the middle of the picture, in front of another colour or grey.',
    steps: [
      'Press Play, hold the mark in view and read its hue from the graph.',
      'Set the two sliders on either side of that hue. For red, go from 330° to 30°.',
      'Press Clear, then Play. The stopwatch starts when the mark appears, and stops when it appears again.',
    ],
    physics:
      'Hue is the position on the colour wheel: red is 0°, green 120° and blue 240°. It hardly changes in a shadow, so it finds a mark where brightness would fail. With one mark on a wheel, the time is the period T of one turn, and the frequency is 1 / T. The camera takes a picture every 33 ms, so expect an error of up to that much.',
  },
  inputs: defineCameraInputs(['hue']),
  buffers: [
    TIME_BUFFER,
    { id: 'hue', name: 'Hue', unit: '°' },
    { id: 'hueFromDegrees', name: 'Hue from', unit: '°', initialValue: 330 },
    { id: 'hueToDegrees', name: 'Hue to', unit: '°', initialValue: 30 },
    ...STOPWATCH_BUFFERS,
  ],
  steps: [
    {
      op: 'threshold',
      inputs: ['hue', ...HUE_LIMIT_IDS],
      outputs: ['crossingTime'],
      params: { direction: 'rising', hysteresis: 5, wrapPeriod: 360 },
    },
    ...defineStopwatchSteps('crossingTime'),
  ],
  views: defineStopwatchViews('the hue enters the range', [
    {
      type: 'graph',
      bindings: ['time', 'hue'],
      levelBindings: HUE_LIMIT_IDS,
      graphStyle: 'points',
      windowSeconds: 10,
      caption: 'Red 0°, yellow 60°, green 120°, blue 240°',
      ...HUE_RANGE,
    },
    ...HUE_LIMIT_IDS.map((id): ElementSource => ({
      type: 'slider',
      bindings: [id],
      step: 5,
      decimals: 0,
      ...HUE_RANGE,
    })),
  ]),
});
