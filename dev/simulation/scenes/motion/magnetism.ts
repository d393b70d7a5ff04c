import { sampleSensor } from '../../sampleSensor';
import type { Scene } from '../../Scene';
import {
  ACCELEROMETER,
  type Attitude,
  getSmoothStep,
  GRAVITY,
  MAGNETOMETER,
  toPhoneAxes,
} from '../../physics';

/** In µT, as in central Europe: 49.2 µT, dipping 66° below north. */
const EARTH_FIELD = { x: 0, y: 20, z: -45 };

/** The phone turns from 300° through north to 70° within 6 s, and wobbles in the hand. */
function getAttitude(seconds: number): Attitude {
  return {
    headingDegrees: 300 + 130 * getSmoothStep(seconds, 1, 6),
    pitchDegrees: 15 + 12 * Math.sin(0.9 * seconds),
    rollDegrees: 14 * Math.sin(0.6 * seconds),
  };
}

export const turning: Scene = {
  id: 'turning',
  title: 'Turning to 70° in the Earth’s field',
  experimentIds: ['magnetometer'],
  isDefault: true,
  signals: {
    magnetometer: sampleSensor((t) => toPhoneAxes(EARTH_FIELD, getAttitude(t)), MAGNETOMETER),
    accelerometer: sampleSensor(
      (t) => toPhoneAxes({ x: 0, y: 0, z: GRAVITY }, getAttitude(t)),
      ACCELEROMETER,
    ),
  },
};

export const spinningMagnet: Scene = {
  id: 'spinning-magnet',
  title: 'Magnet spinning at 12.5 Hz',
  experimentIds: ['magnetic-spectrum'],
  signals: {
    magnetometer: sampleSensor((t) => {
      const angle = 2 * Math.PI * 12.5 * t;
      // The magnet sits off the axle, which adds a second harmonic.
      const strength = 4 * (1 + 0.4 * Math.cos(angle));
      return {
        x: EARTH_FIELD.x + 2 * strength * Math.cos(angle),
        y: EARTH_FIELD.y - strength * Math.sin(angle),
        z: EARTH_FIELD.z,
      };
    }, MAGNETOMETER),
  },
};

const MAGNET_SPACING_METERS = 0.2;
const MAGNET_DEPTH_METERS = 0.04;
/** The field of one magnet directly above it, in µT. */
const MAGNET_PEAK_FIELD = 180;

/** A cart speeds up to 0.4 m/s over a row of upright dipoles, the first one 0.2 m ahead. */
export const magnetTrack: Scene = {
  id: 'magnet-track',
  title: 'Cart over magnets 20 cm apart',
  experimentIds: ['magnetic-ruler'],
  signals: {
    magnetometer: sampleSensor((t) => {
      const positionMeters = t < 5 ? 0.04 * t ** 2 : 1 + 0.4 * (t - 5);
      const nearestIndex = Math.max(1, Math.round(positionMeters / MAGNET_SPACING_METERS));
      const offset = (positionMeters - nearestIndex * MAGNET_SPACING_METERS) / MAGNET_DEPTH_METERS;
      const scale = MAGNET_PEAK_FIELD / 2 / (1 + offset ** 2) ** 2.5;
      return {
        x: EARTH_FIELD.x,
        y: EARTH_FIELD.y - scale * 3 * offset,
        z: EARTH_FIELD.z - scale * (2 - offset ** 2),
      };
    }, MAGNETOMETER),
  },
};
