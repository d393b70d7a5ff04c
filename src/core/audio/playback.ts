import type { Frame } from '../buffers/FrameBuffer';
import {
  type AudioOutputDefinition,
  type Waveform,
  WAVEFORMS,
} from '../experiment/audioOutputSchema';
import type { InputContext } from '../session/ports';
import { createAxis } from '../signal/UniformSignal';

/** A power of two, so that the periods can be correlated circularly. 43 ms at 48 kHz. */
export const CHIRP_SAMPLE_COUNT = 2048;
const TONE_SAMPLE_COUNT = 256;
const MIN_FREQUENCY_HZ = 1;

/** The current values of an audio output's settings, within what the hardware can play. */
export interface Playback {
  kind: AudioOutputDefinition['kind'];
  frequencyHz: number;
  endFrequencyHz: number;
  volume: number;
  waveform: Waveform;
  sampleRateHz: number;
}

/** `phase` runs from 0 to 1. Each shape starts at 0 and rises, like a Web Audio oscillator. */
const WAVE_SHAPES: Record<Waveform, (phase: number) => number> = {
  sine: (phase) => Math.sin(2 * Math.PI * phase),
  square: (phase) => (phase < 0.5 ? 1 : -1),
  triangle: (phase) => 1 - 4 * Math.abs(((phase + 0.25) % 1) - 0.5),
  sawtooth: (phase) => 2 * ((phase + 0.5) % 1) - 1,
};

/** A setting without a value takes its minimum, so that a NaN volume is silent. */
export function resolvePlayback(
  definition: AudioOutputDefinition,
  { getOperandValue }: Pick<InputContext, 'getOperandValue'>,
  sampleRateHz: number,
): Playback {
  function getSetting(operand: string, min: number, max: number): number {
    const value = getOperandValue(operand);
    return value > min ? Math.min(value, max) : min;
  }
  return {
    kind: definition.kind,
    frequencyHz: getSetting(definition.frequency, MIN_FREQUENCY_HZ, sampleRateHz / 2),
    endFrequencyHz: getSetting(definition.endFrequency, MIN_FREQUENCY_HZ, sampleRateHz / 2),
    volume: getSetting(definition.volume, 0, 1),
    waveform: WAVEFORMS[Math.round(getSetting(definition.waveform, 0, WAVEFORMS.length - 1))],
    sampleRateHz,
  };
}

/** Returns one period of the played signal, over time in seconds. */
export function createPlayedPeriod(playback: Playback): Frame {
  const { kind, frequencyHz, volume, waveform, sampleRateHz } = playback;
  if (kind === 'chirp') {
    const x = createAxis(0, CHIRP_SAMPLE_COUNT, 1 / sampleRateHz);
    return { x, y: createChirp(playback).map((value) => volume * value) };
  }
  const x = createAxis(0, TONE_SAMPLE_COUNT, 1 / (TONE_SAMPLE_COUNT * frequencyHz));
  return { x, y: x.map((_, index) => volume * WAVE_SHAPES[waveform](index / TONE_SAMPLE_COUNT)) };
}

/**
 * Returns a linear sweep of amplitude 1 under a Hann window. The window makes the loop seamless,
 * and keeps the side lobes of the direct sound's correlation far below a weak echo.
 */
export function createChirp({ frequencyHz, endFrequencyHz, sampleRateHz }: Playback): Float64Array {
  return new Float64Array(CHIRP_SAMPLE_COUNT).map((_, index) => {
    const progress = index / CHIRP_SAMPLE_COUNT;
    const meanFrequencyHz = frequencyHz + ((endFrequencyHz - frequencyHz) * progress) / 2;
    const sweep = Math.sin((2 * Math.PI * meanFrequencyHz * index) / sampleRateHz);
    return Math.sin(Math.PI * progress) ** 2 * sweep;
  });
}
