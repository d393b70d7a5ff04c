import { defineExperiment, defineFormula } from '../defineExperiment';
import {
  defineHistory,
  ENVELOPE_LENGTH,
  MICROPHONE_INPUTS,
  SOUND_BUFFERS,
  THRESHOLD_ELEMENTS,
} from './parts';

/** The loudness must fall to this fraction of the threshold before the next sound counts. */
const REARM_FRACTION = 0.5;

export const acousticStopwatch = defineExperiment({
  id: 'acoustic-stopwatch',
  title: 'Acoustic stopwatch',
  category: 'Acoustics',
  description: 'Time between two sounds',
  icon: 'alarm-clock',
  guide: {
    setup: 'Lay the phone on a table in a quiet room. Sharp sounds, such as claps, work best.',
    steps: [
      'Press Play and clap once to start the stopwatch.',
      'Clap again. Each further sound ends one interval and starts the next.',
      'If a sound is missed or counted twice, move the threshold. That also works after you pause.',
    ],
    physics:
      'The stopwatch reacts the moment the sound passes the threshold, with no human reaction time. To measure the speed of sound, put two phones a distance d apart, and clap first next to one, then next to the other. Their intervals differ by the time Δt that sound needs to go there and back, so c = 2d / Δt.',
  },
  inputs: MICROPHONE_INPUTS,
  buffers: [
    ...SOUND_BUFFERS,
    { id: 'thresholdLevel', name: 'Threshold', initialValue: 0.1 },
    { id: 'loudness', name: 'Loudness', maxLength: ENVELOPE_LENGTH },
    { id: 'relativeLoudness', name: 'Loudness ÷ threshold', maxLength: ENVELOPE_LENGTH },
    { id: 'soundTime', name: 'Time of the sound', unit: 's' },
    { id: 'intervalSeconds', name: 'Interval', unit: 's' },
    { id: 'soundCount', name: 'Sounds' },
    defineHistory('elapsedSeconds', 'Since the last sound', 's'),
    defineHistory('background', 'Background ÷ threshold'),
    defineHistory('status', 'Status'),
  ],
  steps: [
    { op: 'envelope', inputs: ['sound'], outputs: ['loudness'] },
    defineFormula('relativeLoudness', 'loudness / thresholdLevel'),
    {
      op: 'threshold',
      inputs: ['relativeLoudness', '1'],
      outputs: ['soundTime'],
      params: { hysteresis: 1 - REARM_FRACTION, holdOffSeconds: 0.1 },
    },
    { op: 'timer', inputs: ['soundTime'], outputs: ['intervalSeconds', 'elapsedSeconds'] },
    { op: 'count', inputs: ['soundTime'], outputs: ['soundCount'] },
    {
      op: 'min',
      inputs: ['relativeLoudness'],
      outputs: ['background'],
      params: { windowSeconds: 1 },
    },
    defineFormula(
      'status',
      `background > ${REARM_FRACTION} ? 3 : exists(intervalSeconds) ? 2 : exists(soundTime)`,
    ),
  ],
  views: [
    {
      title: 'Stopwatch',
      elements: [
        {
          type: 'value',
          label: 'Last interval',
          bindings: ['intervalSeconds'],
          decimals: 4,
          prominent: true,
        },
        {
          type: 'info',
          bindings: ['status'],
          options: ['No sound yet', 'Started', 'Measured', 'Too noisy'],
          optionTones: ['neutral', 'good', 'good', 'warning'],
          optionDetails: [
            'The first sound starts the stopwatch.',
            'The next sound ends the interval.',
            'The time between the last two sounds.',
            'Raise the threshold to twice the background noise.',
          ],
        },
        { type: 'value', bindings: ['elapsedSeconds'], decimals: 1 },
        { type: 'value', bindings: ['soundCount'], decimals: 0 },
        ...THRESHOLD_ELEMENTS,
      ],
    },
    {
      title: 'All intervals',
      elements: [{ type: 'table', label: 'Intervals', bindings: ['intervalSeconds'], decimals: 4 }],
    },
  ],
});
