import { clamp } from '@/core/common/numbers';

/** In m/s². */
export const GRAVITY = 9.81;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export type Vector = { x: number; y: number; z: number };

/** Typical errors of a phone's sensors, for `sampleSensor`. */
export const ACCELEROMETER = { noise: 0.02, bias: 0.02 };
export const GYROSCOPE = { noise: 0.01, bias: 0.003 };
export const MAGNETOMETER = { noise: 0.3, bias: 0.1, maxRateHz: 100 };
export const BAROMETER = { noise: 0.006, bias: 0.3, maxRateHz: 25 };

export interface Attitude {
  /** Of the top edge, clockwise from north. */
  headingDegrees: number;
  /** Positive when the top edge is raised. */
  pitchDegrees: number;
  /** Positive when the right edge is raised. */
  rollDegrees: number;
}

/** Expresses a vector with x east, y north and z up in the axes of a phone. */
export function toPhoneAxes({ x, y, z }: Vector, attitude: Attitude): Vector {
  const [right, forward] = rotateAxes(x, y, -attitude.headingDegrees);
  const [top, normal] = rotateAxes(forward, z, attitude.pitchDegrees);
  const [rolledRight, rolledNormal] = rotateAxes(right, normal, attitude.rollDegrees);
  return { x: rolledRight, y: top, z: rolledNormal };
}

/** Returns the components after the first axis has turned towards the second one. */
function rotateAxes(first: number, second: number, degrees: number): [number, number] {
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return [first * cosine + second * sine, second * cosine - first * sine];
}

/** Rises smoothly from 0 at `startSeconds` to 1 at `endSeconds`. */
export function getSmoothStep(seconds: number, startSeconds: number, endSeconds: number): number {
  const progress = clamp((seconds - startSeconds) / (endSeconds - startSeconds), 0, 1);
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

/** Returns the central difference of `getValue` at `seconds`. */
export function getDerivative(getValue: (seconds: number) => number, seconds: number): number {
  const stepSeconds = 1e-3;
  return (getValue(seconds + stepSeconds) - getValue(seconds - stepSeconds)) / (2 * stepSeconds);
}
