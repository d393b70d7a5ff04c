import { z } from 'zod';
import { idSchema, operandSchema, orNull, withDefault } from './schemaDefaults';

/** The `waveform` setting is an index into this list. */
export const WAVEFORMS = ['sine', 'square', 'triangle', 'sawtooth'] as const;
export type Waveform = (typeof WAVEFORMS)[number];

export const audioOutputSchema = z.object({
  kind: z.enum(['tone', 'chirp']),
  /** In Hz. The start frequency of a chirp. */
  frequency: withDefault(operandSchema, '440'),
  /** chirp: the end frequency in Hz. */
  endFrequency: withDefault(operandSchema, '12000'),
  /** 0 to 1. */
  volume: withDefault(operandSchema, '0.2'),
  /** tone: an index into `WAVEFORMS`. */
  waveform: withDefault(operandSchema, '0'),
  /** Array buffer that receives one period of the played signal. */
  bufferId: orNull(idSchema),
});

export type AudioOutputDefinition = z.output<typeof audioOutputSchema>;

/** Returns the settings that may be bound to parameters. */
export function getAudioOutputOperands(audioOutput: AudioOutputDefinition): string[] {
  const { frequency, endFrequency, volume, waveform } = audioOutput;
  return [frequency, endFrequency, volume, waveform];
}
