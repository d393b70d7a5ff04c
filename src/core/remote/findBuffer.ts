import type { DataBuffer } from '../buffers/DataBuffer';
import type { RunData } from '../buffers/RunData';
import type { InputKind } from '../experiment/inputKinds';

function createVectorAliases(prefix: string): Record<string, string> {
  return {
    t: `${prefix}_time`,
    x: `${prefix}X`,
    y: `${prefix}Y`,
    z: `${prefix}Z`,
    magnitude: prefix,
  };
}

/** The buffer names that scripts written for phyphox use, by input kind and channel. */
const ALIASES: Partial<Record<InputKind, Record<string, string>>> = {
  accelerometer: createVectorAliases('acc'),
  linearAcceleration: createVectorAliases('acc'),
  gyroscope: createVectorAliases('gyr'),
  magnetometer: createVectorAliases('mag'),
  pressure: { t: 'p_time', value: 'pressure' },
  location: { latitude: 'lat', longitude: 'lon' },
};

/** `name` is a buffer id, or else an alias of a channel of the first input that has it. */
export function findBuffer({ buffers, experiment }: RunData, name: string): DataBuffer | undefined {
  if (buffers.has(name)) return buffers.get(name);
  for (const { kind, outputs } of experiment.inputs) {
    for (const [channel, bufferId] of Object.entries(outputs)) {
      if (bufferId && ALIASES[kind]?.[channel] === name) return buffers.get(bufferId);
    }
  }
  return undefined;
}
