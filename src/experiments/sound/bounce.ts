import { STATUS_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';
import { ENVELOPE_LENGTH, MICROPHONE_INPUTS, SOUND_BUFFERS, THRESHOLD_ELEMENTS } from './parts';

/** A flight of 3 m. A longer interval is the wait between two drops. */
const MAX_FLIGHT_SECONDS = 1.6;
const HOLD_OFF_SECONDS = 0.08;
/** A shorter interval may be two flights, with the bounce between them lost in the hold-off. */
const MIN_FLIGHT_SECONDS = 2 * HOLD_OFF_SECONDS;

export const bounce = defineExperiment({
  id: 'bounce',
  title: 'Bouncing ball',
  category: 'Mechanics',
  description: 'Energy kept in each bounce',
  icon: 'volleyball',
  guide: {
    drawing: 'bounce',
    setup:
      'Lay the phone on a hard floor in a quiet room. A table tennis ball, a marble or a golf ball works well.',
    steps: [
      'Press Play and drop the ball near the phone.',
      'Let it bounce at least four times.',
      'If bounces are missed, lower the threshold. That also works after you pause.',
      'Press Clear before you try another ball or floor.',
    ],
    physics:
      'Between two bounces the ball flies freely for a time t: half of it up, half down. So it reaches the height h = g · t² / 8. Its energy at the top is m · g · h, so each height divided by the one before is the share of the energy that the bounce kept. The rest became heat and sound.',
  },
  inputs: MICROPHONE_INPUTS,
  buffers: [
    ...SOUND_BUFFERS,
    { id: 'thresholdLevel', name: 'Threshold', initialValue: 0.05 },
    { id: 'loudness', name: 'Loudness', maxLength: ENVELOPE_LENGTH },
    { id: 'bounceTime', name: 'Time of the bounce', unit: 's' },
    { id: 'flightSeconds', name: 'Flight', unit: 's' },
    { id: 'heightCentimeters', name: 'Height', unit: 'cm' },
    { id: 'previousHeight', name: 'Previous height', unit: 'cm' },
    { id: 'keptPercent', name: 'Energy kept', unit: '%' },
    { id: 'meanKeptPercent', name: 'Energy kept per bounce', unit: '%' },
    { id: 'keptDeviation', name: 'Scatter of the energy kept', unit: '%' },
    { id: 'ratioCount', name: 'Bounces compared' },
    { id: 'keptUncertainty', name: 'Uncertainty of the energy kept', unit: '%' },
    STATUS_BUFFER,
  ],
  steps: [
    { op: 'envelope', inputs: ['sound'], outputs: ['loudness'] },
    {
      op: 'threshold',
      inputs: ['loudness', 'thresholdLevel'],
      outputs: ['bounceTime'],
      params: { hysteresis: 0.005, holdOffSeconds: HOLD_OFF_SECONDS },
    },
    { op: 'timer', inputs: ['bounceTime'], outputs: ['flightSeconds'] },
    defineFormula(
      'heightCentimeters',
      `flightSeconds > ${MIN_FLIGHT_SECONDS} && flightSeconds < ${MAX_FLIGHT_SECONDS} ? 100 * 9.81 * flightSeconds ^ 2 / 8 : none`,
    ),
    { op: 'previous', inputs: ['heightCentimeters'], outputs: ['previousHeight'] },
    defineFormula(
      'keptPercent',
      'heightCentimeters < previousHeight ? 100 * heightCentimeters / previousHeight : none',
    ),
    { op: 'average', inputs: ['keptPercent'], outputs: ['meanKeptPercent', 'keptDeviation'] },
    { op: 'count', inputs: ['keptPercent'], outputs: ['ratioCount'] },
    defineFormula('keptUncertainty', 'keptDeviation / sqrt(ratioCount)'),
    defineFormula('status', 'ratioCount < 2 ? 1 : keptDeviation > 8 ? 3 : 2'),
  ],
  views: [
    {
      title: 'Result',
      elements: [
        {
          type: 'value',
          bindings: ['meanKeptPercent', 'keptUncertainty'],
          decimals: 0,
          prominent: true,
        },
        {
          type: 'info',
          bindings: ['status', 'ratioCount'],
          decimals: 0,
          options: ['No bounces yet', 'Too few bounces', 'Even bounces', 'Uneven bounces'],
          optionTones: ['neutral', 'neutral', 'good', 'warning'],
          optionDetails: [
            'Drop a ball on a hard floor near the phone.',
            'Let the ball bounce at least four times.',
            'The average of {1} bounces.',
            'A bounce was missed, or a noise was counted. Adjust the threshold.',
          ],
        },
        { type: 'graph', bindings: ['heightCentimeters'], graphStyle: 'points', colorIndex: 1 },
        ...THRESHOLD_ELEMENTS,
      ],
    },
    {
      title: 'Each bounce',
      elements: [
        {
          type: 'table',
          label: 'Bounces',
          bindings: ['flightSeconds', 'heightCentimeters', 'keptPercent'],
        },
      ],
    },
  ],
});
