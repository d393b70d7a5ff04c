import { Buffer } from 'buffer';
import type { Axis } from '../display/graph/axis';
import type { PackedValues } from './protocol';

/** A value takes 5.3 characters, half as many as in JSON, and needs no number formatting. */
export function packValues(values: readonly number[], axis: Axis): PackedValues {
  const origin = axis.isLog ? 0 : axis.domain[0];
  const count = values.length;
  const offsets = new Float32Array(count);
  for (let i = 0; i < count; i++) offsets[i] = values[i] - origin;
  return { origin, base64: Buffer.from(offsets.buffer).toString('base64') };
}

export function unpackValues({ origin, base64 }: PackedValues): number[] {
  const offsets = new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer);
  return Array.from(offsets, (offset) => origin + offset);
}
