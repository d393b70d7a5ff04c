import { z } from 'zod';
import { idSchema, operandSchema, orNull, withDefault } from './schemaDefaults';

export const audioOutputSchema = z.object({
  kind: z.enum(['tone', 'chirp']),
  /** In Hz. The start frequency of a chirp. */
  frequency: withDefault(operandSchema, '440'),
  /** 0 to 1. */
  volume: withDefault(operandSchema, '0.2'),
  /** 0 sine, 1 square, 2 triangle, 3 sawtooth. */
  waveform: withDefault(operandSchema, '0'),
  /** Array buffer that receives one period of the played signal. */
  bufferId: orNull(idSchema),
});

export type AudioOutputDefinition = z.output<typeof audioOutputSchema>;

/** Returns the settings that may be bound to parameters. */
export function getAudioOutputOperands(audioOutput: AudioOutputDefinition): string[] {
  return [audioOutput.frequency, audioOutput.volume, audioOutput.waveform];
}
