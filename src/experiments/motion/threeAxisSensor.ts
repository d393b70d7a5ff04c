import { INPUT_KIND_DESCRIPTORS, type InputKind } from '@/core/experiment/inputKinds';
import type { BuiltInSource, ElementSource } from '../defineExperiment';

const AXES = ['x', 'y', 'z'];

/**
 * Returns the input, buffers and views of a raw three-axis sensor. The buffer ids are `time` and
 * `idPrefix` followed by X, Y, Z and Magnitude.
 */
export function defineThreeAxisSensor(
  kind: InputKind,
  idPrefix: string,
  quantity: string,
): Pick<BuiltInSource, 'inputs' | 'buffers' | 'views'> {
  const [{ unit }] = INPUT_KIND_DESCRIPTORS[kind].channels;
  const axisIds = AXES.map((axis) => idPrefix + axis.toUpperCase());
  const [x, y, z] = axisIds;
  const magnitude = `${idPrefix}Magnitude`;
  const mapAxes = (createElement: (index: number) => ElementSource): ElementSource[] =>
    AXES.map((_, index) => ({ ...createElement(index), colorIndex: index }));

  return {
    inputs: [{ id: 'input1', kind, rateHz: 100, outputs: { t: 'time', x, y, z, magnitude } }],
    buffers: [
      { id: 'time', name: 'Time', unit: 's' },
      ...axisIds.map((id, index) => ({ id, name: `${quantity} ${AXES[index]}`, unit })),
      { id: magnitude, name: 'Magnitude', unit },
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
        elements: [{ type: 'table', decimals: 3, bindings: ['time', ...axisIds, magnitude] }],
      },
    ],
  };
}
