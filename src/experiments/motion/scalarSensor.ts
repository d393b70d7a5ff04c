import { INPUT_KIND_DESCRIPTORS, type InputKind } from '@/core/experiment/inputKinds';
import { TIME_BUFFER } from '../commonBuffers';
import type { BuiltInSource, ElementSource } from '../defineExperiment';

/**
 * Returns the input, buffers and views of a raw sensor with one channel. `readout` shows the
 * latest value above the graph.
 */
export function defineScalarSensor(
  kind: InputKind,
  bufferId: string,
  readout: ElementSource,
): Pick<BuiltInSource, 'inputs' | 'buffers' | 'views'> {
  const { channels, isSparse } = INPUT_KIND_DESCRIPTORS[kind];
  const [{ name, unit }] = channels;
  const bindings = ['time', bufferId];
  return {
    inputs: [{ id: kind, kind, outputs: { t: 'time', value: bufferId } }],
    buffers: [TIME_BUFFER, { id: bufferId, name, unit }],
    views: [
      {
        title: 'Graph',
        elements: [
          { ...readout, bindings: [bufferId] },
          { type: 'graph', bindings, graphStyle: isSparse ? 'steps' : 'line' },
        ],
      },
      { title: 'Table', elements: [{ type: 'table', decimals: 3, bindings }] },
    ],
  };
}
