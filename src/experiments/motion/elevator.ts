import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';
import { ACCELERATION_TIME_BUFFER } from './vectorInput';

/** The gas constant of dry air divided by g, in m/K. */
const SCALE_HEIGHT_PER_KELVIN = 29.27;
const REST_SECONDS = 1.5;

export const elevator = defineExperiment({
  id: 'elevator',
  title: 'Elevator',
  category: 'Mechanics',
  description: 'Height and speed of a ride',
  icon: 'arrow-up-down',
  guide: {
    setup: 'Lay the phone on the floor of the elevator. A ride of three floors or more works best.',
    steps: [
      'Press Play while the elevator is standing still, and wait two seconds.',
      'Ride up or down.',
      'Press Pause once it has stopped. Divide the height by the number of floors.',
    ],
    physics:
      'The higher you go, the less air presses down on you. The height is h = (R·T/g)·ln(p₀/p), where p₀ is the pressure at the start, T the air temperature and R the gas constant of air. You feel heavier or lighter only while the speed changes, never at a steady speed.',
  },
  inputs: [
    { id: 'pressure', kind: 'pressure', rateHz: 2, outputs: { t: 'time', value: 'pressure' } },
    {
      id: 'accelerometer',
      kind: 'accelerometer',
      rateHz: 10,
      outputs: { t: 'accelerationTime', magnitude: 'accelerationMagnitude' },
    },
  ],
  buffers: [
    TIME_BUFFER,
    { id: 'pressure', name: 'Pressure', unit: 'hPa' },
    { id: 'temperatureCelsius', name: 'Air temperature', unit: '°C', initialValue: 15 },
    { id: 'startPressure', name: 'Pressure at the start', unit: 'hPa' },
    { id: 'heightMeters', name: 'Height', unit: 'm' },
    { id: 'heightUncertainty', name: 'Uncertainty of the height', unit: 'm' },
    { id: 'heightRate', name: 'Vertical speed, unsmoothed', unit: 'm/s' },
    { id: 'verticalSpeed', name: 'Vertical speed', unit: 'm/s' },
    STATUS_BUFFER,
    ACCELERATION_TIME_BUFFER,
    { id: 'accelerationMagnitude', name: 'Acceleration with gravity', unit: 'm/s²' },
    { id: 'startTime', name: 'Time of the first acceleration', unit: 's' },
    { id: 'restSample', name: 'Acceleration at the start', unit: 'm/s²' },
    { id: 'restAcceleration', name: 'Mean acceleration at the start', unit: 'm/s²' },
    { id: 'verticalAcceleration', name: 'Acceleration', unit: 'm/s²' },
  ],
  steps: [
    { op: 'first', inputs: ['pressure'], outputs: ['startPressure'] },
    defineFormula(
      'heightMeters',
      `${SCALE_HEIGHT_PER_KELVIN} * (temperatureCelsius + 273.15) * ln(startPressure / pressure)`,
    ),
    // Two readings that are good to 0.025 hPa each, and a temperature that is good to 6 K.
    defineFormula('heightUncertainty', 'hypot(0.3, 0.02 * heightMeters)'),
    { op: 'differentiate', inputs: ['heightMeters'], outputs: ['heightRate'] },
    {
      op: 'filter',
      inputs: ['heightRate'],
      outputs: ['verticalSpeed'],
      params: { type: 'movingAverage', windowSeconds: 1.25 },
    },
    defineFormula('status', 'verticalSpeed > 0.3 ? 2 : verticalSpeed < -0.3 ? 3 : 1'),
    { op: 'first', inputs: ['accelerationTime'], outputs: ['startTime'] },
    // Subtracting the reading at rest, and not 9.81, also removes the sensor's offset.
    defineFormula(
      'restSample',
      `accelerationTime - startTime < ${REST_SECONDS} ? accelerationMagnitude : none`,
    ),
    { op: 'average', inputs: ['restSample'], outputs: ['restAcceleration'] },
    {
      op: 'subtract',
      inputs: ['accelerationMagnitude', 'restAcceleration'],
      outputs: ['verticalAcceleration'],
    },
  ],
  views: [
    {
      title: 'Result',
      elements: [
        { type: 'value', bindings: ['heightMeters', 'heightUncertainty'], prominent: true },
        {
          type: 'info',
          bindings: ['status'],
          options: ['Waiting', 'Standing still', 'Going up', 'Going down'],
          optionTones: ['neutral', 'neutral', 'good', 'good'],
          optionDetails: [
            'Press Play before the elevator moves.',
            ...Array<string>(3).fill('Above the start, from the air pressure.'),
          ],
        },
        { type: 'value', bindings: ['verticalSpeed'], decimals: 1, colorIndex: 1 },
        { type: 'value', bindings: ['verticalAcceleration'], colorIndex: 2 },
        { type: 'graph', bindings: ['time', 'heightMeters'] },
        { type: 'graph', bindings: ['time', 'verticalSpeed'], colorIndex: 1 },
        { type: 'graph', bindings: ['accelerationTime', 'verticalAcceleration'], colorIndex: 2 },
      ],
    },
    {
      title: 'Air',
      elements: [
        { type: 'graph', bindings: ['time', 'pressure'], colorIndex: 3 },
        {
          type: 'slider',
          bindings: ['temperatureCelsius'],
          min: -20,
          max: 45,
          step: 1,
          decimals: 0,
          caption: 'Warm air is thinner: 3 °C more adds 1 % to the height.',
        },
      ],
    },
  ],
});
