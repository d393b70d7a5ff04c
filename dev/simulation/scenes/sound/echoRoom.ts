import { clamp } from '@/core/common/numbers';
import type { Scene, SignalFactory } from '../../Scene';
import { DIRECT_PATH, recordRoom } from './microphone';

const ECHO_GAIN = DIRECT_PATH.gain * 10 ** (-30 / 20);
const SECOND_REFLECTOR_METERS = 3.5;

/** A wall whose echo is 30 dB below the direct sound, and a weaker reflector behind it. */
export function recordEchoes(
  getWallMeters: (seconds: number) => number,
  latencySeconds?: number,
): SignalFactory {
  return recordRoom({
    latencySeconds,
    noise: 0.004,
    reflections: [
      { getLengthMeters: (seconds) => 2 * getWallMeters(seconds), gain: ECHO_GAIN },
      { getLengthMeters: () => 2 * SECOND_REFLECTOR_METERS, gain: 0.4 * ECHO_GAIN },
    ],
  });
}

/** Rests at 2 m and at 1.2 m in turn, for 3 s each, and takes 3 s to walk between them. */
function getWalkedDistanceMeters(seconds: number): number {
  const swing = Math.SQRT2 * Math.cos((2 * Math.PI * (seconds - 1.5)) / 12);
  return 1.6 + 0.4 * Math.sin((Math.PI / 2) * clamp(swing, -1, 1));
}

export const echoRoom: Scene = {
  id: 'echo-room',
  title: 'Walking towards a wall',
  experimentIds: ['sonar'],
  signals: { microphone: recordEchoes(getWalkedDistanceMeters) },
};
