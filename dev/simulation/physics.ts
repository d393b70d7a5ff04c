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
  // Turning the axes by an angle turns the components by its negative.
  const [right, forward] = rotateInPlane(x, y, toRadians(attitude.headingDegrees));
  const [top, normal] = rotateInPlane(forward, z, -toRadians(attitude.pitchDegrees));
  const [rolledRight, rolledNormal] = rotateInPlane(
    right,
    normal,
    -toRadians(attitude.rollDegrees),
  );
  return { x: rolledRight, y: top, z: rolledNormal };
}

/** Rotates about z, y and x in turn. The angles are in radians. */
export function rotateVector(vector: Vector, [yaw, pitch, roll]: readonly number[]): Vector {
  const [x1, y1] = rotateInPlane(vector.x, vector.y, yaw);
  const [z1, x] = rotateInPlane(vector.z, x1, pitch);
  const [y, z] = rotateInPlane(y1, z1, roll);
  return { x, y, z };
}

/** Turns the point (`a`, `b`) counterclockwise by `angle` radians. */
function rotateInPlane(a: number, b: number, angle: number): [number, number] {
  return [a * Math.cos(angle) - b * Math.sin(angle), a * Math.sin(angle) + b * Math.cos(angle)];
}

export function toRadians(degrees: number): number {
  return degrees * RADIANS_PER_DEGREE;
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
