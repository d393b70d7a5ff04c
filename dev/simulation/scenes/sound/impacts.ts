import { GRAVITY } from '../../physics';
import { Random } from '../../Random';
import type { Scene } from '../../Scene';
import { recordRoom, type SoundSource } from './microphone';

const ATTACK_SECONDS = 0.0001;
/** An impact is inaudible after this many decay times. */
const AUDIBLE_DECAY_COUNT = 8;

export interface Impact {
  seconds: number;
  amplitude: number;
}

/** Each impact rings with resonances of its own, which beat against each other as they decay. */
export function createImpacts(impacts: readonly Impact[], decaySeconds: number): SoundSource {
  const random = new Random(7);
  const sounds = impacts.map((impact) => ({
    ...impact,
    frequenciesHz: [1200, 2300, 3900].map((centerHz) => centerHz * random.getUniform(0.8, 1.2)),
  }));
  return (seconds) => {
    let sum = 0;
    for (const sound of sounds) {
      const age = seconds - sound.seconds;
      if (age < 0 || age > AUDIBLE_DECAY_COUNT * decaySeconds) continue;
      const gain = (1 - Math.exp(-age / ATTACK_SECONDS)) * Math.exp(-age / decaySeconds);
      for (const frequencyHz of sound.frequenciesHz) {
        sum += (sound.amplitude / 3) * gain * Math.sin(2 * Math.PI * frequencyHz * age);
      }
    }
    return sum;
  };
}

function repeatSource(source: SoundSource, periodSeconds: number): SoundSource {
  return (seconds) => source(seconds % periodSeconds);
}

export const CLAPS: readonly Impact[] = [
  { seconds: 0.8, amplitude: 0.8 },
  { seconds: 2.0437, amplitude: 0.55 },
  { seconds: 3.9012, amplitude: 0.9 },
  { seconds: 4.6668, amplitude: 0.45 },
  { seconds: 6.7141, amplitude: 0.7 },
];

export const claps: Scene = {
  id: 'claps',
  title: 'Claps in a room that rings',
  experimentIds: ['acoustic-stopwatch'],
  signals: {
    microphone: recordRoom({
      sources: [repeatSource(createImpacts(CLAPS, 0.06), 8)],
      noise: 0.003,
    }),
  },
};

export const DROP_HEIGHT_METERS = 1;
export const KEPT_ENERGY_FRACTION = 0.76;

/** The ball is released at time 0. The kept energy varies a little, as on a real floor. */
function getBounces(): Impact[] {
  const random = new Random(3);
  const bounces: Impact[] = [];
  let speed = Math.sqrt(2 * GRAVITY * DROP_HEIGHT_METERS);
  let seconds = speed / GRAVITY;
  while (speed > 0.1) {
    bounces.push({ seconds, amplitude: 0.15 * speed });
    speed *= Math.sqrt(KEPT_ENERGY_FRACTION + random.getGaussian(0.008));
    seconds += (2 * speed) / GRAVITY;
  }
  return bounces;
}

export const bouncingBall: Scene = {
  id: 'bouncing-ball',
  title: 'A ball dropped from 1 m',
  experimentIds: ['bounce'],
  signals: {
    microphone: recordRoom({
      sources: [repeatSource(createImpacts(getBounces(), 0.006), 12)],
      noise: 0.002,
    }),
  },
};
