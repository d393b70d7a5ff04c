import { PERIODICITY_STATUS } from '@/core/operations/modelling/periodicity';
import { STATUS_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';
import { defineOscillator } from './oscillator';
import { defineTrials } from './trials';

const LENGTH = { id: 'lengthMeters', name: 'Length L', unit: 'm' };
const PHONE_HEIGHT_METERS = 0.15;
/** Below this length, the phone's own size lowers g by more than 3 %. */
const MIN_ADVISED_LENGTH_METERS = 0.25;
/** A gyroscope's scale is uncertain by about 2 %, and the correction goes with its square. */
const CORRECTION_RELATIVE_UNCERTAINTY = 0.04;

/** Returns the expression for the relative error of treating the phone as a point mass. */
function getPhoneSizeError(lengthId: string): string {
  return `${PHONE_HEIGHT_METERS}^2 / (12 * ${lengthId}^2)`;
}

const oscillator = defineOscillator({
  kind: 'gyroscope',
  idPrefix: 'angularVelocity',
  quantity: 'Rotation rate',
  // Faster is the phone rocking, slower is the string twisting.
  minPeriodSeconds: 0.5,
  maxPeriodSeconds: 5,
});

const trials = defineTrials({
  variable: LENGTH,
  variableUncertaintyId: 'lengthUncertaintyMeters',
  modelError: getPhoneSizeError('trialMean'),
  columnId: 'trialLengthMeters',
  constant: { id: 'fittedGravity', name: 'g from all trials', symbol: 'g', unit: 'm/s²' },
  caption: 'Keep a point for three or more lengths. The slope of the line is 4π²/g.',
});

/** Amplitude in radians of the angle's fundamental. */
const FUNDAMENTAL = '(angularVelocityAmplitude * periodSeconds / (2 * pi))';
const ANGLE = '(amplitudeDegrees * pi / 180)';
/** A hand can repeat itself for a few cycles, but far less exactly than a free swing. */
const MAY_BE_HAND_MOTION = `periodStatus == ${PERIODICITY_STATUS.fewCycles} && periodUncertaintySeconds > 0.008 * periodSeconds`;

export const pendulum = defineExperiment({
  id: 'pendulum',
  title: 'Pendulum',
  category: 'Mechanics',
  description: 'Measure g with a string',
  icon: 'activity',
  guide: {
    drawing: 'pendulum',
    setup:
      'Hang the phone in a bag or its case, over something soft. Two strings in a V stop it from twisting. Half a metre or more works best.',
    steps: [
      'Measure L straight down from the pivot to the middle of the phone, and enter it.',
      'Press Play, pull the phone a little to one side and let go.',
      'After ten swings or more, catch it and press Pause. You can still correct L.',
      'For a series, tap “Keep this point”, change the length and start again. Trials draws the line through your points.',
    ],
    physics:
      'One swing there and back takes T = 2π√(L/g), whatever the mass, so g = 4π²L/T². This holds for small swings. A wide swing takes a little longer, so the app works out the small-swing period T₀ from the amplitude and uses that. The ± combines the uncertainty of L, of T, and of treating a 15 cm phone as a point.',
  },
  inputs: oscillator.inputs,
  buffers: [
    ...oscillator.buffers,
    { ...LENGTH, initialValue: 0.5 },
    { id: 'lengthUncertaintyMeters', name: 'Uncertainty of L', unit: 'm', initialValue: 0.002 },
    { id: 'amplitudeCorrection', name: 'Correct for amplitude', initialValue: 1 },
    { id: 'amplitudeDegrees', name: 'Amplitude', unit: '°' },
    { id: 'smallSwingPeriodSeconds', name: 'Small-swing period T₀', unit: 's' },
    { id: 'periodSquared', name: 'Period squared', unit: 's²' },
    { id: 'gravity', name: 'Gravitational acceleration g', unit: 'm/s²' },
    { id: 'gravityUncertainty', name: 'Uncertainty of g', unit: 'm/s²' },
    STATUS_BUFFER,
    ...trials.buffers,
  ],
  steps: [
    oscillator.periodicityStep,
    defineFormula('amplitudeDegrees', `(${FUNDAMENTAL} - ${FUNDAMENTAL}^3 / 192) * 180 / pi`),
    defineFormula(
      'smallSwingPeriodSeconds',
      `periodSeconds / (1 + ${ANGLE}^2 / 16 + 11 * ${ANGLE}^4 / 3072)` +
        ' / sqrt(1 + (dampingRate * periodSeconds / (2 * pi))^2)',
    ),
    defineFormula(
      'periodSquared',
      `${MAY_BE_HAND_MOTION} ? none : (amplitudeCorrection ? smallSwingPeriodSeconds : periodSeconds)^2`,
    ),
    defineFormula('gravity', '4 * pi^2 * lengthMeters / periodSquared'),
    defineFormula(
      'gravityUncertainty',
      'gravity * sqrt((lengthUncertaintyMeters / lengthMeters)^2' +
        ' + (2 * periodUncertaintySeconds / periodSeconds)^2' +
        ` + (${getPhoneSizeError('lengthMeters')})^2` +
        ` + (${CORRECTION_RELATIVE_UNCERTAINTY} * (periodSeconds^2 / periodSquared - 1))^2)`,
    ),
    // Extends the statuses of `periodicity` by 5 (implausible g) and 6 (short string).
    defineFormula(
      'status',
      `periodStatus != ${PERIODICITY_STATUS.steady} && periodStatus != ${PERIODICITY_STATUS.ended}` +
        ' ? periodStatus : gravity < 8 || gravity > 12 ? 5' +
        ` : lengthMeters < ${MIN_ADVISED_LENGTH_METERS} ? 6 : periodStatus`,
    ),
    ...trials.steps,
  ],
  views: [
    {
      title: 'Result',
      elements: [
        { type: 'value', prominent: true, bindings: ['gravity', 'gravityUncertainty'] },
        {
          type: 'info',
          bindings: ['status', 'cycleCount'],
          decimals: 0,
          options: [
            'Waiting',
            'Too few swings',
            'Steady swing',
            'Uneven swing',
            'Swing ended',
            'Check L',
            'String too short',
          ],
          optionTones: ['neutral', 'neutral', 'good', 'warning', 'good', 'warning', 'warning'],
          optionDetails: [
            'With Play on, let the phone swing freely.',
            'Only {1} swings so far. Aim for ten or more.',
            'From {1} swings. A longer string is more precise.',
            'The swings differ. Release it gently, without a twist.',
            'From {1} swings, before the phone was disturbed.',
            'Far from Earth’s g. Is L right, and does the phone swing without twisting?',
            'The phone’s own size lowers g. Use 0.5 m or more.',
          ],
        },
        { type: 'value', label: 'Period', bindings: ['periodSeconds'], decimals: 3 },
        { type: 'value', bindings: ['amplitudeDegrees'], decimals: 1 },
        {
          type: 'slider',
          bindings: ['lengthMeters'],
          min: 0.1,
          max: 5,
          step: 0.001,
          logScale: true,
          caption: 'From the pivot to the middle of the phone',
        },
        oscillator.signalGraph,
        trials.keepButton,
      ],
    },
    {
      title: 'Details',
      elements: [
        { type: 'value', bindings: ['periodSeconds', 'periodUncertaintySeconds'], decimals: 4 },
        { type: 'value', bindings: ['smallSwingPeriodSeconds'], decimals: 4 },
        {
          type: 'toggle',
          bindings: ['amplitudeCorrection'],
          caption: 'Wide swings take longer, so g uses T₀ instead of T.',
        },
        {
          type: 'slider',
          bindings: ['lengthUncertaintyMeters'],
          min: 0,
          max: 0.03,
          step: 0.001,
          caption: 'How far off your measurement of L could be',
        },
        ...oscillator.rawDataElements,
      ],
    },
    trials.view,
  ],
});
