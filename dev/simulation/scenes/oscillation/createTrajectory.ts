export interface MotionState {
  position: number;
  velocity: number;
}

type GetAcceleration = (position: number, velocity: number) => number;

const STEP_SECONDS = 0.005;

/** Integrates the motion from rest at `startPosition`. Fastest for ascending times. */
export function createTrajectory(
  getAcceleration: GetAcceleration,
  startPosition: number,
): (seconds: number) => MotionState {
  const startState = { position: startPosition, velocity: 0 };
  let state = startState;
  let stepCount = 0;
  return (seconds) => {
    if (seconds < stepCount * STEP_SECONDS) [state, stepCount] = [startState, 0];
    for (; (stepCount + 1) * STEP_SECONDS <= seconds; stepCount++) {
      state = stepRungeKutta(getAcceleration, state, STEP_SECONDS);
    }
    return stepRungeKutta(getAcceleration, state, seconds - stepCount * STEP_SECONDS);
  };
}

function stepRungeKutta(
  getAcceleration: GetAcceleration,
  { position, velocity: v1 }: MotionState,
  seconds: number,
): MotionState {
  const a1 = getAcceleration(position, v1);
  const v2 = v1 + (a1 * seconds) / 2;
  const a2 = getAcceleration(position + (v1 * seconds) / 2, v2);
  const v3 = v1 + (a2 * seconds) / 2;
  const a3 = getAcceleration(position + (v2 * seconds) / 2, v3);
  const v4 = v1 + a3 * seconds;
  const a4 = getAcceleration(position + v3 * seconds, v4);
  return {
    position: position + ((v1 + 2 * v2 + 2 * v3 + v4) * seconds) / 6,
    velocity: v1 + ((a1 + 2 * a2 + 2 * a3 + a4) * seconds) / 6,
  };
}
