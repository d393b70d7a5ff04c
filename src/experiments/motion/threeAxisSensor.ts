import type { InputKind } from '@/core/experiment/inputKinds';
import { TIME_BUFFER } from '../commonBuffers';
import type { BuiltInSource, ElementSource } from '../defineExperiment';
import { AXES, defineVectorInput, type InputSource } from './vectorInput';

/**
 * Returns the input, buffers and views of a raw three-axis sensor. The buffer ids are `time` and
 * `idPrefix` followed by X, Y, Z and Magnitude.
 */
export function defineThreeAxisSensor(
  kind: InputKind,
  idPrefix: string,
  quantity: string,
): Pick<BuiltInSource, 'buffers' | 'views'> & { inputs: InputSource[] } {
  const { input, buffers, axisIds } = defineVectorInput(kind, idPrefix, {
    rateHz: 100,
    timeId: 'time',
  });
  const magnitude = `${idPrefix}Magnitude`;
  const mapAxes = (createElement: (index: number) => ElementSource): ElementSource[] =>
    AXES.map((_, index) => ({ ...createElement(index), colorIndex: index }));

  return {
    inputs: [input],
    buffers: [
      TIME_BUFFER,
      ...buffers.map((buffer) =>
        buffer.id === magnitude ? { ...buffer, name: 'Magnitude' } : buffer,
      ),
    ],
    views: [
      {
        title: 'Graph',
        elements: [
          ...mapAxes((i) => ({ type: 'value', label: AXES[i], bindings: [axisIds[i]] })),
          { type: 'graph', label: quantity, bindings: ['time', ...axisIds] },
          { type: 'graph', label: 'Magnitude', bindings: ['time', magnitude], colorIndex: 3 },
        ],
      },
      {
        title: 'Separate',
        elements: mapAxes((i) => ({ type: 'graph', bindings: ['time', axisIds[i]] })),
      },
      {
        title: 'Table',
        elements: [
          {
            type: 'table',
            label: quantity,
            decimals: 3,
            bindings: ['time', ...axisIds, magnitude],
          },
        ],
      },
    ],
  };
}
