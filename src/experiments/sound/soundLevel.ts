import { defineExperiment, defineFormula } from '../defineExperiment';
import { CLIPPING_LEVEL, defineHistory, MICROPHONE_INPUTS, SOUND_BUFFERS } from './parts';

export const soundLevel = defineExperiment({
  id: 'sound-level',
  title: 'Sound level',
  category: 'Acoustics',
  description: 'Loudness in decibels',
  icon: 'volume-2',
  guide: {
    setup: 'Point the bottom edge of the phone at the sound, and keep your fingers off it.',
    steps: [
      'Press Play and measure a steady sound from half a metre away.',
      'Double the distance. Outdoors, the level drops by about 6 dB.',
      'To calibrate, lay a sound level meter next to the phone and move the offset until both agree.',
    ],
    physics:
      'Decibels compare powers: 10 dB more is ten times the power, and 3 dB more is twice. Without calibration, 0 dB is the loudest tone that the microphone can record (dBFS), so all readings are negative, but differences between them are still right. The average is taken over the power, so loud moments count most. All frequencies count equally, unlike in dB(A).',
  },
  inputs: MICROPHONE_INPUTS,
  buffers: [
    ...SOUND_BUFFERS,
    { id: 'offsetDecibels', name: 'Calibration offset', unit: 'dB', initialValue: 0 },
    defineHistory('fullScaleDecibels', 'Uncalibrated level', 'dBFS'),
    defineHistory('peakAmplitude', 'Amplitude'),
    defineHistory('levelDecibels', 'Sound level', 'dB'),
    defineHistory('maxFullScaleDecibels', 'Uncalibrated maximum', 'dBFS'),
    defineHistory('maxDecibels', 'Maximum', 'dB'),
    defineHistory('power', 'Relative power'),
    defineHistory('meanPower', 'Average relative power'),
    defineHistory('averageDecibels', 'Average', 'dB'),
    defineHistory('status', 'Status'),
  ],
  steps: [
    { op: 'level', inputs: ['sound'], outputs: ['fullScaleDecibels', '', 'peakAmplitude'] },
    defineFormula('levelDecibels', 'fullScaleDecibels + offsetDecibels'),
    { op: 'max', inputs: ['fullScaleDecibels'], outputs: ['maxFullScaleDecibels'] },
    defineFormula('maxDecibels', 'maxFullScaleDecibels + offsetDecibels'),
    defineFormula('power', '10 ^ (fullScaleDecibels / 10)'),
    { op: 'average', inputs: ['power'], outputs: ['meanPower'] },
    defineFormula('averageDecibels', '10 * log10(meanPower) + offsetDecibels'),
    defineFormula('status', `peakAmplitude >= ${CLIPPING_LEVEL} ? 2 : offsetDecibels != 0`),
  ],
  views: [
    {
      title: 'Level',
      elements: [
        { type: 'value', bindings: ['levelDecibels'], decimals: 1, prominent: true },
        {
          type: 'info',
          bindings: ['status', 'fullScaleDecibels'],
          decimals: 1,
          options: ['Not calibrated', 'With offset', 'Too loud'],
          optionTones: ['neutral', 'good', 'warning'],
          optionDetails: [
            'In dBFS: 0 is the most the microphone can record.',
            '{1} dBFS plus your offset.',
            'The microphone is overloaded: the real level is higher.',
          ],
        },
        { type: 'value', bindings: ['averageDecibels'], decimals: 1 },
        { type: 'value', bindings: ['maxDecibels'], decimals: 1 },
        {
          type: 'graph',
          label: 'History',
          bindings: ['levelDecibels'],
          levelBindings: ['averageDecibels'],
          colorIndex: 3,
          caption: 'The dashed line is the average',
        },
        {
          type: 'slider',
          bindings: ['offsetDecibels'],
          min: 0,
          max: 150,
          step: 0.5,
          decimals: 1,
          caption: 'Move it until the level matches a sound level meter',
        },
      ],
    },
  ],
});
