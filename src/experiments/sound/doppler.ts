import { defineExperiment, defineFormula } from '../defineExperiment';
import {
  defineHistory,
  MICROPHONE_INPUTS,
  SOUND_BUFFERS,
  SPEED_OF_SOUND_BUFFER,
  SPEED_OF_SOUND_SLIDER,
} from './parts';

export const doppler = defineExperiment({
  id: 'doppler',
  title: 'Doppler effect',
  category: 'Acoustics',
  description: 'Speed from a shift in pitch',
  icon: 'siren',
  guide: {
    setup:
      'Play a steady tone on a second phone, for example with Tone generator. Higher tones give a larger shift. This phone stays still.',
    steps: [
      'Press Play while the source is at rest, and set "Frequency at rest" to the frequency heard.',
      'Move the source quickly towards this phone, past it and away.',
      'Pause, and read the speed from the graph.',
    ],
    physics:
      'A source that moves towards you chases its own waves, so they arrive closer together and sound higher. Moving away, it sounds lower. With f₀ the frequency at rest, f the frequency heard and c the speed of sound, its speed towards you is v = c · (1 − f₀ / f). Sideways motion gives no shift, so the speed passes through zero as the source goes by.',
  },
  inputs: MICROPHONE_INPUTS,
  buffers: [
    ...SOUND_BUFFERS,
    SPEED_OF_SOUND_BUFFER,
    { id: 'restFrequencyHz', name: 'Frequency at rest', unit: 'Hz', initialValue: 1000 },
    defineHistory('strongestFrequencyHz', 'Strongest frequency', 'Hz'),
    defineHistory('prominenceDecibels', 'Peak prominence', 'dB'),
    defineHistory('frequencyHz', 'Frequency heard', 'Hz'),
    defineHistory('shiftHz', 'Shift', 'Hz'),
    defineHistory('speed', 'Speed towards you', 'm/s'),
    defineHistory('status', 'Status'),
  ],
  steps: [
    {
      op: 'fft',
      inputs: ['sound'],
      outputs: ['', '', 'strongestFrequencyHz', '', 'prominenceDecibels'],
      params: { sampleCount: 4096, minFrequencyHz: 180, maxFrequencyHz: 20_000 },
    },
    defineFormula('frequencyHz', 'prominenceDecibels > 20 ? strongestFrequencyHz : none'),
    defineFormula(
      'shiftHz',
      'abs(frequencyHz / restFrequencyHz - 1) < 0.12 ? frequencyHz - restFrequencyHz : none',
    ),
    defineFormula('speed', 'speedOfSound * shiftHz / frequencyHz'),
    defineFormula(
      'status',
      '!exists(speed) ? exists(frequencyHz) : speed > 0.1 ? 3 : speed < -0.1 ? 4 : 2',
    ),
  ],
  views: [
    {
      title: 'Speed',
      elements: [
        { type: 'value', bindings: ['speed'], decimals: 2, prominent: true },
        {
          type: 'info',
          bindings: ['status', 'frequencyHz'],
          decimals: 1,
          options: ['No clear tone', 'Different tone', 'No shift', 'Approaching', 'Moving away'],
          optionTones: ['neutral', 'warning', 'good', 'good', 'good'],
          optionDetails: [
            'Play a steady tone on a second phone.',
            'The tone has {1} Hz. Check the frequency at rest.',
            'The source is at rest, or moving sideways.',
            'The tone is higher than at rest.',
            'The tone is lower than at rest.',
          ],
        },
        { type: 'value', bindings: ['frequencyHz'], decimals: 1 },
        { type: 'value', bindings: ['shiftHz'], decimals: 1 },
        { type: 'graph', bindings: ['speed'], colorIndex: 3 },
        {
          type: 'slider',
          bindings: ['restFrequencyHz'],
          min: 200,
          max: 18_000,
          step: 0.1,
          decimals: 1,
          logScale: true,
          caption: 'The frequency heard while the source stands still',
        },
        SPEED_OF_SOUND_SLIDER,
      ],
    },
    {
      title: 'Frequency',
      elements: [
        {
          type: 'graph',
          bindings: ['frequencyHz'],
          levelBindings: ['restFrequencyHz'],
          graphStyle: 'points',
          caption: 'The dashed line is the frequency at rest',
        },
        { type: 'graph', bindings: ['shiftHz'], colorIndex: 1 },
      ],
    },
  ],
});
