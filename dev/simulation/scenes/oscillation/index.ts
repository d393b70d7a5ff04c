import type { Scene } from '../../Scene';
import { simulatePendulum } from './simulatePendulum';
import { simulateSpring } from './simulateSpring';

const SWING = { amplitudeDegrees: 14, orientation: [0.15, 0.1, 0] } as const;

/** The first scene of each experiment matches the default of its slider. */
export const OSCILLATION_SCENES: Scene[] = [
  ...[0.5, 0.8, 1.2].map((lengthMeters) => ({
    id: `pendulum-${100 * lengthMeters}cm`,
    title: `Pendulum, ${lengthMeters} m`,
    experimentIds: ['pendulum'],
    signals: simulatePendulum({ ...SWING, lengthMeters }),
  })),
  {
    id: 'pendulum-caught',
    title: 'Pendulum, 0.5 m, twisting and caught',
    experimentIds: ['pendulum'],
    signals: simulatePendulum({
      ...SWING,
      lengthMeters: 0.5,
      releaseSeconds: 2,
      catchSeconds: 15,
      wobbleRate: 1,
      twist: { amplitudeDegrees: 20, periodSeconds: 5.2 },
    }),
  },
  ...[200, 300, 400].map((massGrams) => ({
    id: `spring-${massGrams}g`,
    title: `Spring of 20 N/m, ${massGrams} g`,
    experimentIds: ['spring'],
    signals: simulateSpring({
      massKilograms: massGrams / 1000,
      springConstant: 20,
      amplitudeMeters: 0.025,
      orientation: [0.05, 0, 0.08],
    }),
  })),
];
