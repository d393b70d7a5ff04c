import type { Scene } from '../../Scene';
import { recordRoom, SPEED_OF_SOUND } from './microphone';

const FREQUENCY_HZ = 1000;
const CLOSEST_DISTANCE_METERS = 1.5;
const FIRST_PASS_SECONDS = 4;
/** The source turns round halfway between two passes. */
const PASS_INTERVAL_SECONDS = 16;
export const SOURCE_SPEED = 4;

function getDistanceMeters(seconds: number): number {
  const passCount = (seconds - FIRST_PASS_SECONDS) / PASS_INTERVAL_SECONDS;
  const alongMeters = SOURCE_SPEED * PASS_INTERVAL_SECONDS * (passCount - Math.round(passCount));
  return Math.sqrt(alongMeters ** 2 + CLOSEST_DISTANCE_METERS ** 2);
}

/** The shift follows from the travel time alone: what arrives now left the source earlier. */
function getPressure(seconds: number): number {
  let distanceMeters = getDistanceMeters(seconds);
  for (let iteration = 0; iteration < 2; iteration++) {
    distanceMeters = getDistanceMeters(seconds - distanceMeters / SPEED_OF_SOUND);
  }
  const emissionSeconds = seconds - distanceMeters / SPEED_OF_SOUND;
  return (0.3 / distanceMeters) * Math.sin(2 * Math.PI * FREQUENCY_HZ * emissionSeconds);
}

export const passingSource: Scene = {
  id: 'passing-source',
  title: 'A 1 kHz tone passing at 4 m/s',
  experimentIds: ['doppler'],
  signals: { microphone: recordRoom({ sources: [getPressure], noise: 0.003 }) },
};
