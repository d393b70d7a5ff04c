import type { Scene } from '../../Scene';
import { getSmoothStep } from '../../physics';
import { sampleChanges } from './sampleChanges';

/** A hand arrives at these times, stays for 0.5 s, and repeats the pattern every 8 s. */
const ARRIVAL_TIMES = [1, 2.5, 4.5, 6.25];

/** Returns the covered fraction of the sensor. */
function getCoverage(seconds: number): number {
  const t = seconds % 8;
  const getPassage = (time: number): number =>
    getSmoothStep(t, time - 0.06, time + 0.06) - getSmoothStep(t, time + 0.44, time + 0.56);
  return ARRIVAL_TIMES.reduce((sum, time) => sum + getPassage(time), 0);
}

export const passingHand: Scene = {
  id: 'passing-hand',
  title: 'Hand passing over the screen',
  experimentIds: ['proximity', 'proximity-stopwatch', 'light', 'light-stopwatch'],
  isDefault: true,
  signals: {
    proximity: sampleChanges((t) => 5 * (1 - getCoverage(t)), { resolution: 5 }),
    light: sampleChanges((t) => (320 + 4 * Math.sin(1.3 * t)) * (1 - 0.95 * getCoverage(t)), {
      resolution: 1,
    }),
  },
};
