import { GRAVITY, type Vector } from '../../physics';
import { sampleSensor, type SensorModel } from '../../sampleSensor';
import type { Scene } from '../../Scene';
import { createTrajectory } from './createTrajectory';
import { applyHandling, type Handling } from './handling';

export interface SpringOptions extends Handling {
  massKilograms: number;
  /** In N/m. */
  springConstant: number;
  amplitudeMeters: number;
  /** Decay rate of the amplitude, per second. */
  dampingRate?: number;
  /** Peak sideways acceleration from swaying, in m/s². */
  swayAcceleration?: number;
  sensor?: SensorModel;
}

const SWAY_PERIOD_SECONDS = 1.37;

/** A phone that hangs upright on a massless spring. */
export function simulateSpring(options: SpringOptions): Scene['signals'] {
  const { massKilograms, springConstant, amplitudeMeters } = options;
  const { dampingRate = 0.03, swayAcceleration = 0.1 } = options;
  const getAcceleration = (position: number, velocity: number): number =>
    -(springConstant / massKilograms) * position - 2 * dampingRate * velocity;
  const getBounce = createTrajectory(getAcceleration, -amplitudeMeters);

  function getReading(seconds: number): Vector {
    const { position, velocity } = getBounce(seconds);
    return {
      x: swayAcceleration * Math.sin((2 * Math.PI * seconds) / SWAY_PERIOD_SECONDS),
      y: GRAVITY + getAcceleration(position, velocity),
      z: 0,
    };
  }

  const held = { rest: { x: 0, y: GRAVITY, z: 0 }, handAmplitude: 0.5 };
  const { sensor = { noise: 0.03, bias: 0.05 } } = options;
  return { accelerometer: sampleSensor(applyHandling(getReading, options, held), sensor) };
}
