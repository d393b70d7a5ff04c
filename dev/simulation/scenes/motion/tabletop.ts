import { sampleSensor } from '../../sampleSensor';
import type { Scene } from '../../Scene';
import { ACCELEROMETER, getSmoothStep, GRAVITY, toPhoneAxes, toRadians } from '../../physics';

/** Returns a damped oscillation that starts at time 0, with an amplitude of about 1. */
function getRinging(seconds: number, frequencyHz: number, decaySeconds: number): number {
  if (seconds < 0) return 0;
  return Math.exp(-seconds / decaySeconds) * Math.sin(2 * Math.PI * frequencyHz * seconds);
}

export const tilting: Scene = {
  id: 'tilting',
  title: 'Board raised to 6°',
  experimentIds: ['inclination'],
  signals: {
    accelerometer: sampleSensor(
      (t) => {
        const progress = getSmoothStep(t, 2, 5);
        // cos 4.8° × cos 3.6° = cos 6.0°
        const attitude = {
          headingDegrees: 0,
          pitchDegrees: 4.8 * progress,
          rollDegrees: 3.6 * progress,
        };
        return toPhoneAxes({ x: 0, y: 0, z: GRAVITY }, attitude);
      },
      { ...ACCELEROMETER, bias: 0.01 },
    ),
  },
};

export const crookedShelf: Scene = {
  id: 'crooked-shelf',
  title: 'Standing on a shelf that leans 8°',
  experimentIds: ['inclination'],
  signals: {
    accelerometer: sampleSensor(() => {
      const angle = toRadians(8);
      return { x: -GRAVITY * Math.sin(angle), y: GRAVITY * Math.cos(angle), z: 0 };
    }, ACCELEROMETER),
  },
};

export const vibratingMachine: Scene = {
  id: 'vibrating-machine',
  title: 'Washing machine at 1400 rpm',
  experimentIds: ['acceleration-spectrum'],
  signals: {
    accelerometer: sampleSensor(
      (t) => {
        const angle = (2 * Math.PI * 1400 * t) / 60;
        return {
          x: 0.8 * Math.cos(angle) + 0.12 * Math.sin(3 * angle),
          y: 0.3 * Math.sin(2 * angle),
          z: GRAVITY + 0.6 * Math.sin(angle),
        };
      },
      { ...ACCELEROMETER, noise: 0.08 },
    ),
  },
};

/** Repeats every 8 s. */
const KNOCK_TIMES = [1, 2.25, 4, 5.5, 7.5];

export const knocking: Scene = {
  id: 'knocking',
  title: 'Knocks on the table',
  experimentIds: ['motion-stopwatch'],
  signals: {
    accelerometer: sampleSensor((t) => {
      const jolt = KNOCK_TIMES.reduce((sum, time) => sum + getRinging((t % 8) - time, 35, 0.04), 0);
      return { x: 4 * jolt, y: 0, z: GRAVITY + 3 * jolt };
    }, ACCELEROMETER),
  },
};

const DROP_HEIGHT_METERS = 0.8;
const RELEASE_SECONDS = 2;
const CONTACT_SECONDS = 0.08;
const RESTITUTION = 0.3;

/** Returns the cushion's or the hand's force per mass: a drop, one bounce, then rest. */
function getSupportAcceleration(seconds: number): number {
  const impactSpeed = Math.sqrt(2 * GRAVITY * DROP_HEIGHT_METERS);
  const sinceImpact = seconds - RELEASE_SECONDS - impactSpeed / GRAVITY;
  if (sinceImpact < 0) {
    return GRAVITY * (1 - getSmoothStep(seconds, RELEASE_SECONDS - 0.01, RELEASE_SECONDS + 0.01));
  }
  if (sinceImpact < CONTACT_SECONDS) {
    const impulse = (1 + RESTITUTION) * impactSpeed + GRAVITY * CONTACT_SECONDS;
    const peak = (Math.PI * impulse) / (2 * CONTACT_SECONDS);
    return peak * Math.sin((Math.PI * sinceImpact) / CONTACT_SECONDS);
  }
  const sinceLanding = sinceImpact - CONTACT_SECONDS - (2 * RESTITUTION * impactSpeed) / GRAVITY;
  return sinceLanding < 0 ? 0 : GRAVITY + 25 * getRinging(sinceLanding, 6, 0.07);
}

export const dropping: Scene = {
  id: 'dropping',
  title: 'Dropped 0.8 m onto a cushion',
  experimentIds: ['free-fall'],
  signals: {
    accelerometer: sampleSensor(
      (t) => ({ x: 0, y: 0, z: getSupportAcceleration(t % 6) }),
      ACCELEROMETER,
    ),
  },
};
