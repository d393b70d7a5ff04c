import type { Scene } from '../../Scene';
import { recordRoom, type SoundSource } from './microphone';

/** `amplitudes[n]` belongs to the harmonic n + 1. */
export function createTone(frequencyHz: number, amplitudes: readonly number[]): SoundSource {
  return (seconds) => {
    let sum = 0;
    for (let n = 0; n < amplitudes.length; n++) {
      sum += amplitudes[n] * Math.sin(2 * Math.PI * (n + 1) * frequencyHz * seconds + n * n);
    }
    return sum;
  };
}

export const referenceTone: Scene = {
  id: 'reference-tone',
  title: '1 kHz tone',
  experimentIds: [],
  isDefault: true,
  signals: { microphone: recordRoom({ sources: [createTone(1000, [0.2])], noise: 0.005 }) },
};
