import { GRAVITY, rotateVector, toRadians, type Vector } from '../../physics';
import type { Random } from '../../Random';
import { sampleSensor, type SensorModel } from '../../sampleSensor';
import type { Scene } from '../../Scene';
import { createTrajectory } from './createTrajectory';
import { applyHandling, type Handling } from './handling';

export interface PendulumOptions extends Handling {
  lengthMeters: number;
  amplitudeDegrees: number;
  /** Decay rate of the amplitude from friction, per second. */
  dampingRate?: number;
  /** The phone turns back and forth about its string. */
  twist?: { amplitudeDegrees: number; periodSeconds: number };
  /** Peak rate in rad/s of the phone's fast rocking after the release. */
  wobbleRate?: number;
  sensor?: SensorModel;
}

/** Quadratic air drag of a phone: deceleration per squared speed, in 1/m. */
const DRAG_PER_METER = 0.02;
const WOBBLE_FREQUENCY_HZ = 5.3;
const WOBBLE_DECAY_SECONDS = 0.8;

/** A point mass on a string, with the full nonlinear equation of motion. */
export function simulatePendulum(options: PendulumOptions): Scene['signals'] {
  const { lengthMeters, amplitudeDegrees, dampingRate = 0.005, wobbleRate = 0 } = options;
  const { twist = { amplitudeDegrees: 0, periodSeconds: 1 } } = options;
  const getSwing = createTrajectory(
    (angle, rate) =>
      -(GRAVITY / lengthMeters) * Math.sin(angle) -
      (2 * dampingRate + DRAG_PER_METER * lengthMeters * Math.abs(rate)) * rate,
    toRadians(amplitudeDegrees),
  );
  const twistAmplitude = toRadians(twist.amplitudeDegrees);
  const twistFrequency = (2 * Math.PI) / twist.periodSeconds;

  /** z points along the string. */
  function getAngularVelocity(seconds: number): Vector {
    const wobble =
      wobbleRate *
      Math.exp(-seconds / WOBBLE_DECAY_SECONDS) *
      Math.sin(2 * Math.PI * WOBBLE_FREQUENCY_HZ * seconds);
    const twistAngle = twistAmplitude * Math.sin(twistFrequency * seconds);
    const twistRate = twistAmplitude * twistFrequency * Math.cos(twistFrequency * seconds);
    const rates = { x: getSwing(seconds).velocity + wobble, y: 0, z: twistRate };
    return rotateVector(rates, [-twistAngle, 0, 0]);
  }

  const held = { rest: { x: 0, y: 0, z: 0 }, handAmplitude: 0.3 };
  const { sensor = { noise: 0.01, bias: 0.005 } } = options;
  return { gyroscope: sampleSensor(applyHandling(getAngularVelocity, options, held), sensor) };
}

/** Returns a classroom pendulum: 0.25 to 1.5 m, 5° to 30°, with the phone in any orientation. */
export function createRandomPendulum(random: Random): PendulumOptions {
  const getRandomAngle = (): number => random.getUniform(0, 2 * Math.PI);
  return {
    lengthMeters: random.getUniform(0.25, 1.5),
    amplitudeDegrees: random.getUniform(5, 30),
    orientation: [getRandomAngle(), getRandomAngle(), getRandomAngle()],
  };
}
