import { sampleSensor } from '../../sampleSensor';
import type { Scene } from '../../Scene';

const BURST_INTERVAL_SECONDS = 8;

/** A shake that swells and fades once per interval, with peak amplitude 1. */
function getShake(seconds: number, phase: number): number {
  const offsetSeconds = (seconds % BURST_INTERVAL_SECONDS) - BURST_INTERVAL_SECONDS / 2;
  return Math.exp(-(offsetSeconds ** 2) / 3) * Math.sin(2 * Math.PI * 1.4 * seconds + phase);
}

export const shaking: Scene = {
  id: 'shaking',
  title: 'Shaken by hand',
  experimentIds: ['acceleration', 'linear-acceleration', 'gyroscope'],
  isDefault: true,
  signals: {
    accelerometer: sampleSensor(
      (t) => ({
        x: 3.5 * getShake(t, 0),
        y: 0.5 + 6 * getShake(t, 1),
        z: 9.8 + 5 * getShake(t, 2),
      }),
      { noise: 0.03, bias: 0.02 },
    ),
    linearAcceleration: sampleSensor(
      (t) => ({ x: 3.5 * getShake(t, 0), y: 6 * getShake(t, 1), z: 5 * getShake(t, 2) }),
      { noise: 0.02, maxRateHz: 100 },
    ),
    gyroscope: sampleSensor(
      (t) => ({ x: 2 * getShake(t, 0.5), y: 0.8 * getShake(t, 2), z: 1.3 * getShake(t, 4) }),
      { noise: 0.01, bias: 0.003 },
    ),
  },
};
