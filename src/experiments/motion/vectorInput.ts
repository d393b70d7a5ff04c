import { INPUT_KIND_DESCRIPTORS, type InputKind } from '@/core/experiment/inputKinds';
import type { BufferSource, BuiltInSource } from '../defineExperiment';

export const AXES = ['x', 'y', 'z'];

export type InputSource = NonNullable<BuiltInSource['inputs']>[number];

export interface VectorInput {
  input: InputSource;
  /** The buffers of x, y, z and the magnitude. */
  buffers: BufferSource[];
  axisIds: string[];
}

interface VectorInputOptions {
  rateHz: number;
  /** Id of the time buffer, which the caller defines. */
  timeId: string;
}

/** For an accelerometer that is the second sensor of an experiment. */
export const ACCELERATION_TIME_BUFFER: BufferSource = {
  id: 'accelerationTime',
  name: 'Accelerometer time',
  unit: 's',
};

/** Defines a three-axis input whose buffer ids are `idPrefix` followed by X, Y, Z and Magnitude. */
export function defineVectorInput(
  kind: InputKind,
  idPrefix: string,
  { rateHz, timeId }: VectorInputOptions,
): VectorInput {
  const buffers = INPUT_KIND_DESCRIPTORS[kind].channels.map(({ key, name, unit }) => ({
    id: idPrefix + key[0].toUpperCase() + key.slice(1),
    name,
    unit,
  }));
  const [x, y, z, magnitude] = buffers.map(({ id }) => id);
  return {
    input: {
      id: kind,
      kind,
      rateHz,
      outputs: { t: timeId, x, y, z, magnitude },
    },
    buffers,
    axisIds: [x, y, z],
  };
}
