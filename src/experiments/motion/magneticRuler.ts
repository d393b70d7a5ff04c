import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';

export const magneticRuler = defineExperiment({
  id: 'magnetic-ruler',
  title: 'Magnetic ruler',
  category: 'Mechanics',
  description: 'Speed from magnets',
  icon: 'ruler',
  guide: {
    setup:
      'Tape identical small magnets along a track, equally spaced and the same way up. Fix the phone to a cart that passes a few centimetres above them.',
    steps: [
      'Enter the spacing of the magnets and press Play.',
      'Let the cart run. Each magnet makes a peak in the field.',
      'Set the threshold below every peak and above the dips. You can still change it afterwards.',
    ],
    physics:
      'A magnet’s field fades quickly with distance, so each peak marks one position along the track. The spacing divided by the time between two peaks is the mean speed on that stretch: v = Δs/Δt.',
  },
  inputs: [
    {
      id: 'magnetometer',
      kind: 'magnetometer',
      rateHz: 100,
      outputs: { t: 'time', magnitude: 'fieldMagnitude' },
    },
  ],
  buffers: [
    TIME_BUFFER,
    { id: 'fieldMagnitude', name: 'Magnetic field', unit: 'µT' },
    { id: 'spacingCentimeters', name: 'Spacing', unit: 'cm', initialValue: 20 },
    { id: 'thresholdLevel', name: 'Threshold', unit: 'µT', initialValue: 120 },
    { id: 'eventTime', name: 'Time at magnet', unit: 's' },
    { id: 'magnetCount', name: 'Magnets' },
    { id: 'distanceMeters', name: 'Distance', unit: 'm' },
    { id: 'speed', name: 'Speed', unit: 'm/s' },
    { id: 'intervalSeconds', name: 'Interval', unit: 's' },
    STATUS_BUFFER,
  ],
  steps: [
    {
      op: 'threshold',
      inputs: ['fieldMagnitude', 'thresholdLevel'],
      outputs: ['eventTime'],
      params: { hysteresis: 10 },
    },
    { op: 'count', inputs: ['eventTime'], outputs: ['magnetCount'] },
    defineFormula('distanceMeters', '(magnetCount - 1) * spacingCentimeters / 100'),
    { op: 'timer', inputs: ['eventTime'], outputs: ['intervalSeconds'], params: { mode: 'lap' } },
    defineFormula('speed', 'spacingCentimeters / 100 / intervalSeconds'),
    defineFormula('status', 'min(magnetCount, 2)'),
  ],
  views: [
    {
      title: 'Result',
      elements: [
        { type: 'value', bindings: ['speed'], prominent: true },
        {
          type: 'info',
          bindings: ['status'],
          options: ['Waiting', 'First magnet', 'Measuring'],
          optionTones: ['neutral', 'good', 'good'],
          optionDetails: [
            'Press Play and pass the magnets. If none counts, lower the threshold in Set-up.',
            'The next magnet gives the first speed.',
            'Between the last two magnets.',
          ],
        },
        { type: 'value', bindings: ['distanceMeters'] },
        { type: 'value', bindings: ['magnetCount'], decimals: 0 },
        { type: 'graph', bindings: ['distanceMeters'], graphStyle: 'points' },
        { type: 'graph', bindings: ['speed'], graphStyle: 'points', colorIndex: 1 },
      ],
    },
    {
      title: 'Set-up',
      elements: [
        {
          type: 'graph',
          bindings: ['time', 'fieldMagnitude'],
          levelBindings: ['thresholdLevel'],
          colorIndex: 3,
        },
        {
          type: 'slider',
          bindings: ['thresholdLevel'],
          min: 30,
          max: 2000,
          step: 1,
          decimals: 0,
          logScale: true,
          caption: 'Below every peak, above the dips',
        },
        {
          type: 'slider',
          bindings: ['spacingCentimeters'],
          min: 2,
          max: 300,
          step: 0.1,
          decimals: 1,
          logScale: true,
          caption: 'From the middle of one magnet to the next',
        },
      ],
    },
    {
      title: 'Table',
      elements: [
        { type: 'table', label: 'Magnets', decimals: 3, bindings: ['eventTime', 'distanceMeters'] },
      ],
    },
  ],
});
