import { rotateVector, type Vector } from '../../physics';
import { Random } from '../../Random';

/** When the hand lets go and catches, and how the phone is mounted. */
export interface Handling {
  releaseSeconds?: number;
  catchSeconds?: number;
  /** Rotations about z, y and x in turn, in radians. */
  orientation?: readonly [number, number, number];
  /** Varies the motion of the hand. */
  seed?: number;
}

const CATCH_DURATION_SECONDS = 0.08;
const HAND_COMPONENT_COUNT = 12;

/**
 * Returns the phone's reading from `getFreeMotion`, which takes the time since the release. While
 * the phone is held, it reads `rest` plus irregular hand motion of about `handAmplitude`.
 */
export function applyHandling(
  getFreeMotion: (seconds: number) => Vector,
  { releaseSeconds = 0, catchSeconds = Infinity, orientation = [0, 0, 0], seed = 1 }: Handling,
  { rest, handAmplitude }: { rest: Vector; handAmplitude: number },
): (seconds: number) => Vector {
  const random = new Random(seed);
  const handMotions = {
    x: createHandMotion(random),
    y: createHandMotion(random),
    z: createHandMotion(random),
  };
  return (seconds) => {
    const free = getFreeMotion(Math.max(0, seconds - releaseSeconds));
    const caughtSeconds = Math.max(0, seconds - catchSeconds);
    const freeMotionWeight =
      seconds < releaseSeconds ? 0 : Math.exp(-caughtSeconds / CATCH_DURATION_SECONDS);
    if (freeMotionWeight === 1) return rotateVector(free, orientation);
    const mixComponent = (key: keyof Vector): number =>
      freeMotionWeight * free[key] +
      (1 - freeMotionWeight) * (rest[key] + handAmplitude * handMotions[key](seconds));
    return rotateVector(
      { x: mixComponent('x'), y: mixComponent('y'), z: mixComponent('z') },
      orientation,
    );
  };
}

/** A sum of frequency-modulated waves from 0.2 to 4 Hz, with a standard deviation of 1. */
function createHandMotion(random: Random): (seconds: number) => number {
  const waves = Array.from({ length: HAND_COMPONENT_COUNT }, () => ({
    angularFrequency: 2 * Math.PI * 0.2 * 20 ** random.getUniform(),
    modulation: random.getUniform(0.3, 1),
    phase: random.getUniform(0, 2 * Math.PI),
  }));
  return (seconds) =>
    waves.reduce((sum, { angularFrequency, modulation, phase }) => {
      const drift = 3 * Math.sin(modulation * seconds + 5 * phase);
      return sum + Math.sin(angularFrequency * seconds + drift + phase);
    }, 0) / Math.sqrt(HAND_COMPONENT_COUNT / 2);
}
