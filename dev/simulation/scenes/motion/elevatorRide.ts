import { clamp } from '@/core/common/numbers';
import { sampleSensor } from '../../sampleSensor';
import type { Scene } from '../../Scene';
import { ACCELEROMETER, BAROMETER, getDerivative, GRAVITY } from '../../physics';

const RISE_METERS = 12;
const START_SECONDS = 2;
const TRAVEL_SECONDS = 8;
/** A building 400 m above sea level, so that the standard atmosphere would give a wrong height. */
const GROUND_PRESSURE_HECTOPASCALS = 966;
/** In kg/m³, of dry air at that pressure and 15 °C. */
const AIR_DENSITY = 1.168;

/** A cycloidal profile, which starts and ends without a jolt. */
function getHeight(seconds: number): number {
  const progress = clamp((seconds - START_SECONDS) / TRAVEL_SECONDS, 0, 1);
  return RISE_METERS * (progress - Math.sin(2 * Math.PI * progress) / (2 * Math.PI));
}

const getSpeed = (seconds: number): number => getDerivative(getHeight, seconds);

export const elevatorRide: Scene = {
  id: 'elevator-ride',
  title: 'Elevator going up 12 m',
  experimentIds: ['elevator', 'pressure'],
  isDefault: true,
  signals: {
    pressure: sampleSensor(
      (t) => ({
        value: GROUND_PRESSURE_HECTOPASCALS - (AIR_DENSITY * GRAVITY * getHeight(t)) / 100,
      }),
      BAROMETER,
    ),
    accelerometer: sampleSensor(
      (t) => ({ x: 0, y: 0, z: GRAVITY + getDerivative(getSpeed, t) }),
      ACCELEROMETER,
    ),
  },
};
