import { defineExperiment, defineFormula } from '../defineExperiment';

export const toneGenerator = defineExperiment({
  id: 'tone-generator',
  title: 'Tone generator',
  category: 'Acoustics',
  description: 'Play any frequency',
  icon: 'speaker',
  guide: {
    setup: 'Start quietly, and keep the phone away from ears. Loud tones can harm your hearing.',
    steps: [
      'Press Play and change the frequency.',
      'Compare the waveforms: the note stays, but the sound changes.',
      'Play 440 Hz here and 442 Hz on a second phone, and listen to the beats.',
    ],
    physics:
      'The speaker pushes the air back and forth f times a second. In one period the sound travels one wavelength, λ = c / f, with c = 343 m/s. A sine is a single pure tone; the other shapes add harmonics. Young people hear from about 20 Hz to 20 000 Hz, but a phone speaker is too small to play much below 200 Hz.',
  },
  audioOutput: {
    kind: 'tone',
    frequency: 'frequencyHz',
    volume: 'volume',
    waveform: 'waveform',
    bufferId: 'playedWave',
  },
  buffers: [
    { id: 'frequencyHz', name: 'Frequency', unit: 'Hz', initialValue: 440 },
    { id: 'volumePercent', name: 'Volume', unit: '%', initialValue: 15 },
    { id: 'waveform', name: 'Waveform', initialValue: 0 },
    { id: 'volume', name: 'Amplitude' },
    { id: 'wavelengthMeters', name: 'Wavelength', unit: 'm' },
    { id: 'playedWave', name: 'One period, as played' },
  ],
  steps: [
    defineFormula('volume', 'volumePercent / 100'),
    defineFormula('wavelengthMeters', '343 / frequencyHz'),
  ],
  views: [
    {
      title: 'Tone',
      elements: [
        { type: 'value', label: 'Note', bindings: ['frequencyHz'], valueFormat: 'note' },
        { type: 'value', bindings: ['wavelengthMeters'], decimals: 3 },
        {
          type: 'slider',
          bindings: ['frequencyHz'],
          min: 20,
          max: 20_000,
          step: 0.1,
          decimals: 1,
          logScale: true,
        },
        { type: 'slider', bindings: ['volumePercent'], min: 0, max: 100, step: 1, decimals: 0 },
        {
          type: 'dropdown',
          bindings: ['waveform'],
          options: ['Sine', 'Square', 'Triangle', 'Sawtooth'],
        },
        { type: 'graph', bindings: ['playedWave'], xUnit: 's', colorIndex: 3 },
      ],
    },
  ],
});
