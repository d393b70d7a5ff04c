import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';

/** In m/s². Half of g, so that a gradual release is timed at its middle. */
const LEVEL = '4.9';
/** In m/s². A higher mean during the fall shows that the phone was held or spinning. */
const MAX_RESIDUAL = 1.5;

export const freeFall = defineExperiment({
  id: 'free-fall',
  title: 'Free fall',
  category: 'Mechanics',
  description: 'Height from the fall time',
  icon: 'arrow-down-to-line',
  guide: {
    setup:
      'Only drop the phone onto something soft and wide, such as a bed. Half a metre is enough.',
    steps: [
      'Press Play and hold the phone still and flat above the bed.',
      'Let go with both hands at once, without spinning it.',
      'Check the height with a tape measure. Then try another height.',
    ],
    physics:
      'A falling phone is weightless, so its accelerometer reads zero until it lands. From rest it falls h = ½·g·t² in the time t: four times as far in twice the time. A phone that is tossed up and caught at the same level falls for only half of its flight, so h = g·t²/8.',
  },
  inputs: [
    {
      id: 'accelerometer',
      kind: 'accelerometer',
      rateHz: 400,
      outputs: { t: 'time', magnitude: 'accelerationMagnitude' },
    },
  ],
  buffers: [
    TIME_BUFFER,
    { id: 'accelerationMagnitude', name: 'Acceleration', unit: 'm/s²' },
    { id: 'fallingFraction', name: 'Part of the flight spent falling', initialValue: 1 },
    { id: 'fallSeconds', name: 'Weightless time', unit: 's' },
    { id: 'timingUncertainty', name: 'Uncertainty of the timing', unit: 's' },
    { id: 'residualAcceleration', name: 'Acceleration during the fall', unit: 'm/s²' },
    STATUS_BUFFER,
    { id: 'heightMeters', name: 'Height', unit: 'm' },
    { id: 'heightUncertainty', name: 'Uncertainty of the height', unit: 'm' },
    { id: 'impactSpeed', name: 'Landing speed', unit: 'm/s' },
  ],
  steps: [
    {
      op: 'pulseWidth',
      inputs: ['accelerationMagnitude', LEVEL],
      outputs: ['fallSeconds', 'timingUncertainty', 'residualAcceleration'],
      params: { side: 'below', minSeconds: 0.12, holdOffSeconds: 1 },
    },
    defineFormula('status', `residualAcceleration < ${MAX_RESIDUAL} ? 1 : 2`),
    defineFormula('impactSpeed', 'status == 1 ? 9.81 * fallingFraction * fallSeconds : none'),
    defineFormula('heightMeters', 'impactSpeed ^ 2 / (2 * 9.81)'),
    // Fingers take a few milliseconds to let go.
    defineFormula(
      'heightUncertainty',
      '2 * heightMeters * hypot(timingUncertainty, 0.004) / fallSeconds',
    ),
  ],
  views: [
    {
      title: 'Result',
      elements: [
        { type: 'value', bindings: ['heightMeters', 'heightUncertainty'], prominent: true },
        {
          type: 'info',
          bindings: ['status'],
          options: ['Waiting for a fall', 'Clean fall', 'Not weightless'],
          optionTones: ['neutral', 'good', 'warning'],
          optionDetails: [
            'Press Play, then drop the phone onto something soft.',
            'From the time that the phone was weightless.',
            'The phone was spinning or still being held. Let go of it cleanly.',
          ],
        },
        { type: 'value', bindings: ['fallSeconds'], decimals: 3 },
        { type: 'value', bindings: ['impactSpeed'] },
        {
          type: 'graph',
          bindings: ['time', 'accelerationMagnitude'],
          min: 0,
          max: 30,
          caption: 'The phone is falling where the line drops to zero.',
        },
        {
          type: 'dropdown',
          label: 'The phone is',
          bindings: ['fallingFraction'],
          options: ['Dropped from rest', 'Tossed up and caught'],
          optionValues: [1, 0.5],
        },
      ],
    },
    {
      title: 'All falls',
      elements: [
        {
          type: 'table',
          label: 'Falls',
          decimals: 3,
          bindings: ['fallSeconds', 'heightMeters', 'impactSpeed'],
        },
      ],
    },
  ],
});
