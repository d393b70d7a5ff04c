import { defineExperiment, defineFormula } from '../defineExperiment';
import { defineHistory, MICROPHONE_INPUTS, SOUND_BUFFERS } from './parts';

export const pitch = defineExperiment({
  id: 'pitch',
  title: 'Pitch',
  category: 'Acoustics',
  description: 'Name the note and tune it',
  icon: 'music',
  guide: {
    setup: 'Hold the phone near one voice or instrument. Chords have no single pitch.',
    steps: [
      'Press Play and hold a note.',
      'Tune until the needle points to 0 cents.',
      'Play the same note an octave higher, and compare the two frequencies.',
    ],
    physics:
      'The pitch is how many times a second the sound wave repeats. An octave doubles the frequency and has 12 equal semitones of 100 cents each, counted from A4 = 440 Hz. The app looks for the repeat and not for the loudest tone, so, like your ear, it finds the note even when the fundamental is missing.',
  },
  inputs: MICROPHONE_INPUTS,
  buffers: [
    ...SOUND_BUFFERS,
    defineHistory('pitchFrequencyHz', 'Frequency', 'Hz'),
    defineHistory('periodMilliseconds', 'Period', 'ms'),
    defineHistory('tuningCents', 'Tuning', 'cents'),
    defineHistory('status', 'Status'),
  ],
  steps: [
    {
      op: 'pitch',
      inputs: ['sound'],
      outputs: ['pitchFrequencyHz'],
      params: { minFrequencyHz: 50 },
    },
    defineFormula('periodMilliseconds', '1000 / pitchFrequencyHz'),
    defineFormula('tuningCents', '(1200 * log2(pitchFrequencyHz / 440) + 50) % 100 - 50'),
    defineFormula('status', 'tuningCents < -5 ? 1 : tuningCents > 5 ? 3 : 2 * exists(tuningCents)'),
  ],
  views: [
    {
      title: 'Note',
      elements: [
        {
          type: 'value',
          label: 'Note',
          bindings: ['pitchFrequencyHz'],
          valueFormat: 'note',
          prominent: true,
        },
        {
          type: 'info',
          bindings: ['status'],
          options: ['No clear note', 'Flat', 'In tune', 'Sharp'],
          optionTones: ['neutral', 'warning', 'good', 'warning'],
          optionDetails: [
            'Sing or play one steady note.',
            'A little too low. Go higher.',
            'Within 5 cents of the note.',
            'A little too high. Go lower.',
          ],
        },
        { type: 'value', bindings: ['pitchFrequencyHz'], decimals: 1 },
        { type: 'value', bindings: ['periodMilliseconds'], decimals: 3 },
        { type: 'dial', bindings: ['tuningCents'], min: -50, max: 50, decimals: 0 },
        {
          type: 'graph',
          label: 'History',
          bindings: ['pitchFrequencyHz'],
          graphStyle: 'points',
          windowSeconds: 15,
          colorIndex: 3,
        },
      ],
    },
  ],
});
