import { defineExperiment, defineFormula } from '../defineExperiment';
import { defineOscillator } from './oscillator';
import { defineTrials } from './trials';

const MASS = { id: 'massKilograms', name: 'Mass m', unit: 'kg' };

const oscillator = defineOscillator({
  kind: 'accelerometer',
  idPrefix: 'acceleration',
  quantity: 'Acceleration',
  // Faster is the hum of a motor or the ringing of the coils.
  minPeriodSeconds: 0.05,
  maxPeriodSeconds: 10,
});

const trials = defineTrials({
  variable: MASS,
  variableUncertaintyId: 'massUncertaintyKilograms',
  columnId: 'trialMassKilograms',
  constant: { id: 'fittedSpringConstant', name: 'k from all trials', symbol: 'k', unit: 'N/m' },
  caption: 'Keep a point for three or more masses. The slope of the line is 4π²/k.',
});

export const spring = defineExperiment({
  id: 'spring',
  title: 'Spring',
  category: 'Mechanics',
  description: 'How stiff is your spring?',
  icon: 'waves',
  guide: {
    drawing: 'spring',
    setup: 'Hang the phone from a spring or a rubber band, in a bag, over something soft.',
    steps: [
      'Weigh everything that hangs on the spring, add a third of the spring’s own mass, and enter the total.',
      'Press Play, pull the phone straight down a little and let go.',
      'After ten bounces or more, catch it and press Pause. You can still correct the mass.',
      'For a series, tap “Keep this point”, add some mass and start again. Trials draws the line through your points.',
    ],
    physics:
      'A spring pulls back with a force F = k·x: the stiffer it is, the larger k. A mass m on it bounces with the period T = 2π√(m/k), so k = 4π²m/T². Four times the mass takes twice as long. The ± combines the uncertainty of m and of T.',
  },
  inputs: oscillator.inputs,
  buffers: [
    ...oscillator.buffers,
    { ...MASS, initialValue: 0.2 },
    { id: 'massUncertaintyKilograms', name: 'Uncertainty of m', unit: 'kg', initialValue: 0.002 },
    { id: 'frequencyHz', name: 'Frequency', unit: 'Hz' },
    { id: 'periodSquared', name: 'Period squared', unit: 's²' },
    { id: 'springConstant', name: 'Spring constant k', unit: 'N/m' },
    { id: 'springConstantUncertainty', name: 'Uncertainty of k', unit: 'N/m' },
    ...trials.buffers,
  ],
  steps: [
    oscillator.periodicityStep,
    defineFormula('frequencyHz', '1 / periodSeconds'),
    // The period without damping: ω₀² = ω² + δ².
    defineFormula('periodSquared', '1 / (frequencyHz^2 + (dampingRate / (2 * pi))^2)'),
    defineFormula('springConstant', '4 * pi^2 * massKilograms / periodSquared'),
    defineFormula(
      'springConstantUncertainty',
      'springConstant * sqrt((massUncertaintyKilograms / massKilograms)^2' +
        ' + (2 * periodUncertaintySeconds / periodSeconds)^2)',
    ),
    ...trials.steps,
  ],
  views: [
    {
      title: 'Result',
      elements: [
        {
          type: 'value',
          prominent: true,
          bindings: ['springConstant', 'springConstantUncertainty'],
          decimals: 1,
        },
        {
          type: 'info',
          bindings: ['periodStatus', 'cycleCount'],
          decimals: 0,
          options: ['Waiting', 'Too few bounces', 'Steady bounce', 'Uneven bounce', 'Bounce ended'],
          optionTones: ['neutral', 'neutral', 'good', 'warning', 'good'],
          optionDetails: [
            'With Play on, let the phone bounce freely.',
            'Only {1} bounces so far. Aim for ten or more.',
            'From {1} bounces.',
            'The bounces differ. Pull straight down, and not too far.',
            'From {1} bounces, before the phone was disturbed.',
          ],
        },
        { type: 'value', label: 'Period', bindings: ['periodSeconds'], decimals: 3 },
        { type: 'value', bindings: ['frequencyHz'], decimals: 3 },
        {
          type: 'slider',
          bindings: ['massKilograms'],
          min: 0.05,
          max: 5,
          step: 0.001,
          logScale: true,
          caption: 'The phone and everything that bounces with it',
        },
        oscillator.signalGraph,
        trials.keepButton,
      ],
    },
    {
      title: 'Details',
      elements: [
        { type: 'value', bindings: ['periodSeconds', 'periodUncertaintySeconds'], decimals: 4 },
        { type: 'value', bindings: ['dampingRate'], decimals: 3 },
        {
          type: 'slider',
          bindings: ['massUncertaintyKilograms'],
          min: 0,
          max: 0.05,
          step: 0.001,
          caption: 'How far off your scales could be',
        },
        ...oscillator.rawDataElements,
      ],
    },
    trials.view,
  ],
});
