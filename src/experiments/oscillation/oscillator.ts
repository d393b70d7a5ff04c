import { INPUT_KIND_DESCRIPTORS, type InputKind } from '@/core/experiment/inputKinds';
import { TIME_BUFFER } from '../commonBuffers';
import type { BufferSource, BuiltInSource, ElementSource, StepSource } from '../defineExperiment';

const AXES = ['x', 'y', 'z'];
/** Long enough to find a period of several seconds, and to reach back to the release. */
const WINDOW_SECONDS = 20;

interface OscillatorOptions {
  kind: InputKind;
  idPrefix: string;
  quantity: string;
  minPeriodSeconds: number;
  maxPeriodSeconds: number;
}

interface Oscillator {
  inputs: BuiltInSource['inputs'];
  buffers: BufferSource[];
  periodicityStep: StepSource;
  signalGraph: ElementSource;
  rawDataElements: ElementSource[];
}

/** Returns the parts that measure the period of a three-axis sensor's signal. */
export function defineOscillator(options: OscillatorOptions): Oscillator {
  const { kind, idPrefix, quantity, minPeriodSeconds, maxPeriodSeconds } = options;
  const [{ unit }] = INPUT_KIND_DESCRIPTORS[kind].channels;
  const axisIds = AXES.map((axis) => idPrefix + axis.toUpperCase());
  const [x, y, z] = axisIds;
  const graph: ElementSource = { type: 'graph', label: quantity, bindings: ['time', ...axisIds] };
  const results = [
    { id: 'periodSeconds', name: 'Period T', unit: 's' },
    { id: 'periodUncertaintySeconds', name: 'Uncertainty of T', unit: 's' },
    { id: `${idPrefix}Amplitude`, name: `${quantity} amplitude`, unit },
    { id: 'periodStatus', name: 'Status of T' },
    { id: 'cycleCount', name: 'Cycles' },
    { id: 'dampingRate', name: 'Damping', unit: '1/s' },
  ];
  return {
    inputs: [{ id: 'input1', kind, rateHz: 100, outputs: { t: 'time', x, y, z } }],
    buffers: [
      TIME_BUFFER,
      ...axisIds.map((id, index) => ({ id, name: `${quantity} ${AXES[index]}`, unit })),
      ...results,
    ],
    periodicityStep: {
      op: 'periodicity',
      inputs: axisIds,
      outputs: results.map(({ id }) => id),
      params: {
        mode: 'longestStableSegment',
        windowSeconds: WINDOW_SECONDS,
        minPeriodSeconds,
        maxPeriodSeconds,
      },
    },
    signalGraph: { ...graph, windowSeconds: 15 },
    rawDataElements: [
      graph,
      { type: 'table', label: quantity, decimals: 3, bindings: ['time', ...axisIds] },
    ],
  };
}
