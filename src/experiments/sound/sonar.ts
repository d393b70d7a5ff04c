import { CHIRP_SAMPLE_COUNT } from '@/core/audio/playback';
import { defineExperiment, defineFormula } from '../defineExperiment';
import {
  defineHistory,
  MICROPHONE_INPUTS,
  SOUND_BUFFERS,
  SPEED_OF_SOUND_BUFFER,
  SPEED_OF_SOUND_SLIDER,
} from './parts';

export const sonar = defineExperiment({
  id: 'sonar',
  title: 'Sonar',
  category: 'Acoustics',
  description: 'Distance from an echo',
  icon: 'radar',
  guide: {
    drawing: 'sonar',
    setup:
      'Point the bottom edge of the phone, with its speaker and microphone, at a wall 0.4 to 3 m away. Keep other hard surfaces further off, and disconnect any headphones.',
    steps: [
      'Turn the volume up, keep the phone away from ears, and press Play.',
      'Hold still and read the distance.',
      'Walk slowly towards the wall, and watch the echo arrive earlier.',
    ],
    physics:
      'The phone plays short chirps, like a bat. The microphone hears each one twice: straight from the speaker, and again after its trip to the wall and back. So the distance is d = c · t / 2, where t is the delay between the two and c is the speed of sound. Each metre adds 5.8 ms.',
  },
  inputs: MICROPHONE_INPUTS,
  audioOutput: {
    kind: 'chirp',
    frequency: '3000',
    endFrequency: '13000',
    volume: '0.5',
    bufferId: 'chirp',
  },
  buffers: [
    ...SOUND_BUFFERS,
    SPEED_OF_SOUND_BUFFER,
    { id: 'chirp', name: 'Chirp' },
    { id: 'lagSeconds', name: 'Lag', unit: 's' },
    { id: 'lagMilliseconds', name: 'Delay after the direct sound', unit: 'ms' },
    { id: 'echoProfile', name: 'Echo strength' },
    defineHistory('delaySeconds', 'Echo delay in seconds', 's'),
    defineHistory('delayMilliseconds', 'Echo delay', 'ms'),
    defineHistory('distanceMeters', 'Distance', 'm'),
    defineHistory('status', 'Status'),
  ],
  steps: [
    {
      op: 'crosscorrelation',
      inputs: ['chirp', 'sound'],
      outputs: ['echoProfile', 'lagSeconds'],
      params: {
        // One period only: the echoes of successive chirps can cancel while the phone moves.
        sampleCount: CHIRP_SAMPLE_COUNT,
        periodSampleCount: CHIRP_SAMPLE_COUNT,
        envelope: true,
        relativeToPeak: true,
        minLagSeconds: 0.0015,
        maxLagSeconds: 0.024,
      },
    },
    defineFormula('lagMilliseconds', '1000 * lagSeconds'),
    { op: 'peak', inputs: ['echoProfile'], outputs: ['delaySeconds'] },
    defineFormula('delayMilliseconds', '1000 * delaySeconds'),
    defineFormula('distanceMeters', 'speedOfSound * delaySeconds / 2'),
    defineFormula('status', '1 + exists(delaySeconds)'),
  ],
  views: [
    {
      title: 'Distance',
      elements: [
        { type: 'value', bindings: ['distanceMeters'], decimals: 2, prominent: true },
        {
          type: 'info',
          bindings: ['status', 'delayMilliseconds'],
          options: ['', 'No echo', 'Clear echo'],
          optionTones: ['neutral', 'warning', 'good'],
          optionDetails: [
            'Aim the bottom of the phone at a wall. Play makes a chirping sound.',
            'Turn the volume up and aim at a wall 0.4 to 3 m away.',
            'The echo came back after {1} ms.',
          ],
        },
        {
          type: 'graph',
          bindings: ['lagMilliseconds', 'echoProfile'],
          xMax: 24,
          colorIndex: 3,
        },
        {
          type: 'graph',
          label: 'History',
          bindings: ['distanceMeters'],
          graphStyle: 'points',
          windowSeconds: 15,
        },
        SPEED_OF_SOUND_SLIDER,
      ],
    },
  ],
});
