import type { Frame } from '@/core/buffers/FrameBuffer';
import { clamp } from '@/core/common/numbers';
import type { SignalFactory } from '../../Scene';

export const SPEED_OF_SOUND = 343;

/** Sound pressure at the microphone as a fraction of full scale. */
export type SoundSource = (seconds: number) => number;

/** One way from the phone's speaker to its microphone. */
export interface SoundPath {
  getLengthMeters(seconds: number): number;
  gain: number;
}

interface Room {
  sources?: readonly SoundSource[];
  /** Standard deviation of the white noise. */
  noise?: number;
  /** From the start of playback until the speaker sounds. The app cannot know it. */
  latencySeconds?: number;
  reflections?: readonly SoundPath[];
}

/** The speaker and the microphone are neighbours on the phone's bottom edge. */
export const DIRECT_PATH: SoundPath = { getLengthMeters: () => 0.01, gain: 0.8 };

/** Records the room's sources and whatever the app plays, with noise and clipping. */
export function recordRoom(room: Room): SignalFactory {
  const { sources = [], noise = 0.001, latencySeconds = 0.0637, reflections = [] } = room;
  const paths = [DIRECT_PATH, ...reflections];
  return ({ random, speaker }) => {
    const { sampleRateHz } = speaker;
    let sampleIndex = 0;
    let playbackStartSeconds = Infinity;

    function getPlayedSound(period: Frame, seconds: number): number {
      let sum = 0;
      for (const { getLengthMeters, gain } of paths) {
        const delaySeconds = latencySeconds + getLengthMeters(seconds) / SPEED_OF_SOUND;
        const playedSeconds = seconds - playbackStartSeconds - delaySeconds;
        if (playedSeconds > 0) sum += gain * interpolatePeriod(period, playedSeconds);
      }
      return sum;
    }

    return (endSeconds) => {
      const { playedPeriod } = speaker;
      if (playedPeriod) {
        playbackStartSeconds = Math.min(playbackStartSeconds, sampleIndex / sampleRateHz);
      }
      const count = Math.floor(endSeconds * sampleRateHz) - sampleIndex;
      const times = new Float64Array(count);
      const value = new Float32Array(count);
      for (let i = 0; i < count; i++) {
        const seconds = ++sampleIndex / sampleRateHz;
        let pressure = random.getGaussian(noise);
        for (const getPressure of sources) pressure += getPressure(seconds);
        if (playedPeriod) pressure += getPlayedSound(playedPeriod, seconds);
        times[i] = seconds;
        value[i] = clamp(pressure, -1, 1);
      }
      return { times, channels: { value } };
    };
  };
}

/** Evaluates the endlessly repeated period between its samples, with a Catmull-Rom spline. */
function interpolatePeriod({ x, y }: Frame, seconds: number): number {
  const position = seconds / x[1];
  const index = Math.floor(position);
  const t = position - index;
  const count = y.length;
  const a = y[(index + count - 1) % count];
  const b = y[index % count];
  const c = y[(index + 1) % count];
  const d = y[(index + 2) % count];
  return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
}
