import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';
import { ACCELERATION_TIME_BUFFER, defineVectorInput } from './vectorInput';

const rotation = defineVectorInput('gyroscope', 'rate', { rateHz: 50, timeId: 'time' });
const acceleration = defineVectorInput('accelerometer', 'acceleration', {
  rateHz: 50,
  timeId: 'accelerationTime',
});

/** Fast enough to stand out from the offsets, and within the range of common sensors. */
const IS_IN_RANGE = 'rateMagnitude > 2.5 && rateMagnitude < 30 && accelerationMagnitude < 75';
/** The tangential acceleration then adds less than 2 %. */
const IS_STEADY = 'abs(angularAcceleration) < 0.2 * rateSquared';
/** The axis then carries all of gravity, and the rest of the acceleration is centripetal. */
const IS_AXIS_VERTICAL = 'abs(axialAcceleration) > 9';

export const centripetal = defineExperiment({
  id: 'centripetal',
  title: 'Centripetal force',
  category: 'Mechanics',
  description: 'Spin it and plot a against ω²',
  icon: 'orbit',
  guide: {
    drawing: 'centripetal',
    setup:
      'Wedge the phone against the wall of a salad spinner with a towel, or tape it to a swivel chair. It may face any way, but the axis must be upright.',
    steps: [
      'Press Play and spin it up gently.',
      'Let it slow down by itself, so that it passes through many speeds.',
      'Compare the radius with the distance from the axis to the phone.',
    ],
    physics:
      'To move in a circle, an object must accelerate towards the centre: a = r·ω². So a plot of a against ω² is a straight line through zero, and its slope is the radius r. This is the distance to the sensor chip, which may be a few centimetres from the middle of the phone.',
  },
  inputs: [rotation.input, acceleration.input],
  buffers: [
    TIME_BUFFER,
    ...rotation.buffers,
    ACCELERATION_TIME_BUFFER,
    ...acceleration.buffers,
    { id: 'rateSquared', name: 'Rotation rate squared, ω²', unit: '1/s²' },
    { id: 'angularAcceleration', name: 'Angular acceleration', unit: 'rad/s²' },
    { id: 'axialAcceleration', name: 'Acceleration along the axis', unit: 'm/s²' },
    { id: 'centripetalAcceleration', name: 'Centripetal acceleration', unit: 'm/s²' },
    { id: 'pointCount', name: 'Points' },
    { id: 'slope', name: 'Slope', unit: 'm' },
    { id: 'slopeError', name: 'Error of the slope', unit: 'm' },
    STATUS_BUFFER,
    { id: 'radiusMeters', name: 'Radius', unit: 'm' },
    { id: 'radiusUncertainty', name: 'Uncertainty of the radius', unit: 'm' },
  ],
  steps: [
    defineFormula('rateSquared', 'rateMagnitude ^ 2'),
    { op: 'differentiate', inputs: ['rateMagnitude'], outputs: ['angularAcceleration'] },
    defineFormula(
      'axialAcceleration',
      '(rateX * accelerationX + rateY * accelerationY + rateZ * accelerationZ) / rateMagnitude',
    ),
    defineFormula(
      'centripetalAcceleration',
      `${IS_IN_RANGE} && ${IS_STEADY} && ${IS_AXIS_VERTICAL} ? sqrt(accelerationMagnitude ^ 2 - axialAcceleration ^ 2) : none`,
    ),
    { op: 'count', inputs: ['centripetalAcceleration'], outputs: ['pointCount'] },
    {
      op: 'fit',
      inputs: ['rateSquared', 'centripetalAcceleration'],
      outputs: ['slope', 'slopeError'],
      params: { model: 'proportional' },
    },
    // slopeError × √n is the scatter of a single point around the line.
    defineFormula(
      'status',
      'slopeError * sqrt(pointCount) > 0.25 * slope ? 2 : pointCount >= 50 ? 3 : 1',
    ),
    defineFormula('radiusMeters', 'status == 3 ? slope : none'),
    // A wobble makes about 25 consecutive errors alike, and the sensors' scales are good to 1.5 %.
    defineFormula('radiusUncertainty', 'hypot(5 * slopeError, 0.015 * radiusMeters)'),
  ],
  views: [
    {
      title: 'Result',
      elements: [
        {
          type: 'value',
          label: 'Radius r',
          bindings: ['radiusMeters', 'radiusUncertainty'],
          prominent: true,
        },
        {
          type: 'info',
          bindings: ['status', 'pointCount'],
          decimals: 0,
          options: ['Waiting', 'Spin faster', 'Not a circle', 'Good fit'],
          optionTones: ['neutral', 'neutral', 'warning', 'good'],
          optionDetails: [
            'Press Play and spin the phone.',
            'Spin steadily around an upright axis, at half a turn per second or more.',
            'The points are far from a line. Fix the phone in place, away from the axis, and press Clear.',
            'The slope of the line through {1} points.',
          ],
        },
        {
          type: 'graph',
          bindings: ['rateSquared', 'centripetalAcceleration'],
          graphStyle: 'points',
          lineBindings: ['radiusMeters'],
        },
        { type: 'value', label: 'Rotation rate ω', bindings: ['rateMagnitude'], decimals: 1 },
        {
          type: 'value',
          label: 'Acceleration a',
          caption: 'While it spins steadily',
          bindings: ['centripetalAcceleration'],
          decimals: 1,
        },
      ],
    },
    {
      title: 'a against ω',
      elements: [
        {
          type: 'graph',
          bindings: ['rateMagnitude', 'centripetalAcceleration'],
          graphStyle: 'points',
          caption: 'A parabola: twice the rotation rate needs four times the acceleration.',
        },
      ],
    },
    {
      title: 'Raw data',
      elements: [
        { type: 'graph', label: 'Rotation rate', bindings: ['time', ...rotation.axisIds] },
        { type: 'graph', label: 'Acceleration', bindings: ['time', ...acceleration.axisIds] },
      ],
    },
  ],
});
