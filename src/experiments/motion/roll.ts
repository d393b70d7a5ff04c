import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';
import { defineVectorInput } from './vectorInput';

const rotation = defineVectorInput('gyroscope', 'rate', { rateHz: 50, timeId: 'time' });

/** In rad/s. Below this, the gyroscope's offset would add distance at rest. */
const MIN_RATE = 0.1;
/** In rad/s. Common gyroscopes saturate at 2000°/s, which is 34.9 rad/s. */
const MAX_RATE = 34;

export const roll = defineExperiment({
  id: 'roll',
  title: 'Rolling',
  category: 'Mechanics',
  description: 'Speed of a rolling tube',
  icon: 'cylinder',
  guide: {
    drawing: 'roll',
    setup:
      'Pad the phone into the middle of a wide tube or can, so that it cannot shift. Put something soft at the end of the track.',
    steps: [
      'Measure the outside width of the tube, and enter half of it as the radius.',
      'Press Play and let the tube roll down a gentle ramp.',
      'Look at the speed: a straight, rising line means constant acceleration.',
    ],
    physics:
      'A tube that rolls without slipping moves forward by its circumference with each turn. So its speed is v = r·ω, where ω is the rotation rate. It speeds up more slowly than something that slides, because part of its energy goes into turning.',
  },
  inputs: [rotation.input],
  buffers: [
    TIME_BUFFER,
    ...rotation.buffers,
    { id: 'radiusCentimeters', name: 'Radius', unit: 'cm', initialValue: 5 },
    STATUS_BUFFER,
    { id: 'speed', name: 'Speed', unit: 'm/s' },
    { id: 'topSpeed', name: 'Top speed', unit: 'm/s' },
    { id: 'distanceMeters', name: 'Distance', unit: 'm' },
  ],
  steps: [
    defineFormula(
      'status',
      `rateMagnitude > ${MAX_RATE} ? 3 : rateMagnitude > ${MIN_RATE} ? 2 : 1`,
    ),
    defineFormula(
      'speed',
      'status == 3 ? none : status == 2 ? rateMagnitude * radiusCentimeters / 100 : 0',
    ),
    { op: 'max', inputs: ['speed'], outputs: ['topSpeed'] },
    { op: 'integrate', inputs: ['speed'], outputs: ['distanceMeters'] },
  ],
  views: [
    {
      title: 'Result',
      elements: [
        { type: 'value', bindings: ['speed'], prominent: true },
        {
          type: 'info',
          bindings: ['status'],
          options: ['Waiting', 'At rest', 'Rolling', 'Too fast'],
          optionTones: ['neutral', 'neutral', 'good', 'warning'],
          optionDetails: [
            'Press Play and let the tube roll.',
            'The tube is not turning.',
            'The radius times the rotation rate.',
            'The gyroscope can’t keep up. Use a wider tube or a gentler ramp.',
          ],
        },
        { type: 'value', bindings: ['topSpeed'] },
        { type: 'value', bindings: ['distanceMeters'] },
        { type: 'graph', bindings: ['time', 'speed'] },
        {
          type: 'slider',
          label: 'Radius r',
          bindings: ['radiusCentimeters'],
          min: 2,
          max: 40,
          step: 0.05,
          logScale: true,
          caption: 'Half the outside width of the tube',
        },
      ],
    },
    {
      title: 'Distance',
      elements: [
        { type: 'graph', bindings: ['time', 'distanceMeters'], colorIndex: 1 },
        { type: 'graph', label: 'Rotation rate', bindings: ['time', ...rotation.axisIds] },
      ],
    },
  ],
});
