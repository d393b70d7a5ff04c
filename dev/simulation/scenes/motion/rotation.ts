import { sampleSensor } from '../../sampleSensor';
import type { Scene } from '../../Scene';
import {
  ACCELEROMETER,
  getDerivative,
  getSmoothStep,
  GRAVITY,
  GYROSCOPE,
  toPhoneAxes,
} from '../../physics';

const SPINNER_RADIUS_METERS = 0.12;
const SPINNER_PERIOD_SECONDS = 14;
/** The phone leans against the wall of the spinner. */
const SPINNER_ATTITUDE = { headingDegrees: 20, pitchDegrees: 35, rollDegrees: 10 };

/** In rad/s: cranked up to about 14 within 2 s, then slowed by friction. */
function getSpinnerRate(seconds: number): number {
  const t = seconds % SPINNER_PERIOD_SECONDS;
  const brakeFactor = 1 - getSmoothStep(t, 12, SPINNER_PERIOD_SECONDS);
  return 20 * getSmoothStep(t, 0.3, 2.3) * Math.exp(-t / 6) * brakeFactor;
}

export const saladSpinner: Scene = {
  id: 'salad-spinner',
  title: 'Salad spinner, radius 12 cm',
  experimentIds: ['centripetal'],
  signals: {
    gyroscope: sampleSensor(
      (t) => toPhoneAxes({ x: 0, y: 0, z: getSpinnerRate(t) }, SPINNER_ATTITUDE),
      GYROSCOPE,
    ),
    accelerometer: sampleSensor(
      (t) => {
        const x = -SPINNER_RADIUS_METERS * getSpinnerRate(t) ** 2;
        const y = SPINNER_RADIUS_METERS * getDerivative(getSpinnerRate, t);
        return toPhoneAxes({ x, y, z: GRAVITY }, SPINNER_ATTITUDE);
      },
      { ...ACCELEROMETER, noise: 0.15 },
    ),
  },
};

const TUBE_RADIUS_METERS = 0.05;

/** In m/s: 0.4 m/s² down a ramp for 3 s, then −0.1 m/s² along the floor, 9 m in all. */
function getTubeSpeed(seconds: number): number {
  const t = seconds % 18;
  return Math.max(0, Math.min(0.4 * (t - 1), 1.2 - 0.1 * (t - 4)));
}

export const rollingTube: Scene = {
  id: 'rolling-tube',
  title: 'Tube rolling down a ramp',
  experimentIds: ['roll'],
  signals: {
    gyroscope: sampleSensor((t) => {
      const rate = getTubeSpeed(t) / TUBE_RADIUS_METERS;
      // The phone's long axis is 0.1 rad off the axis of the tube.
      return { x: rate * Math.sin(0.1), y: -rate * Math.cos(0.1), z: 0 };
    }, GYROSCOPE),
  },
};
