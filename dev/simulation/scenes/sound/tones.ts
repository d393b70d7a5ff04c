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

export const sungVowel: Scene = {
  id: 'sung-vowel',
  title: 'A sung note, 220 Hz',
  experimentIds: ['microphone'],
  signals: {
    microphone: recordRoom({
      sources: [applySwell(createTone(220, [0.2, 0.12, 0.1, 0.05, 0.02]))],
      noise: 0.002,
    }),
  },
};

/** A4, B4, C♯5, D5 and E5. */
export const MELODY_FREQUENCIES_HZ = [440, 493.88, 554.37, 587.33, 659.26];
export const NOTE_SECONDS = 1.5;

export const melody: Scene = {
  id: 'melody',
  title: 'A flute playing a scale',
  experimentIds: ['audio-spectrum'],
  signals: {
    microphone: recordRoom({
      sources: [createMelody(MELODY_FREQUENCIES_HZ, [0.15, 0.07, 0.016, 0.004])],
      noise: 0.002,
    }),
  },
};

/** The same scale an octave lower, and out of tune by 0, −15, 9, −3 and 21 cents. */
export const SUNG_FREQUENCIES_HZ = [220, 244.81, 278.63, 293.16, 333.65];

export const weakFundamental: Scene = {
  id: 'weak-fundamental',
  title: 'A scale with a weak fundamental',
  experimentIds: ['pitch'],
  signals: {
    microphone: recordRoom({
      sources: [createMelody(SUNG_FREQUENCIES_HZ, [0.005, 0.15, 0.1, 0.06, 0.03])],
      noise: 0.005,
    }),
  },
};

export const swellingHum: Scene = {
  id: 'swelling-hum',
  title: 'A hum that swells and fades',
  experimentIds: ['sound-level'],
  signals: {
    microphone: recordRoom({ sources: [applySwell(createTone(300, [0.1]))], noise: 0.001 }),
  },
};

/** Multiplies by 0.55 − 0.45·cos(2π·t / 6 s). */
function applySwell(source: SoundSource): SoundSource {
  return (seconds) => (0.55 - 0.45 * Math.cos((2 * Math.PI * seconds) / 6)) * source(seconds);
}

function createMelody(frequenciesHz: number[], amplitudes: number[]): SoundSource {
  const fadeSeconds = 0.03;
  const notes = frequenciesHz.map((frequencyHz) => createTone(frequencyHz, amplitudes));
  return (seconds) => {
    const noteSeconds = seconds % NOTE_SECONDS;
    const gain = Math.min(1, noteSeconds / fadeSeconds, (NOTE_SECONDS - noteSeconds) / fadeSeconds);
    return gain * notes[Math.floor(seconds / NOTE_SECONDS) % notes.length](seconds);
  };
}
