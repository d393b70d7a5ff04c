import type { BufferKind } from '../../buffers/DataBuffer';
import { interpolatePeak } from '../../signal/peaks';
import type { OperationDescriptor, ParameterDescriptor } from '../types';
import {
  CountAccumulator,
  ExtremumAccumulator,
  FirstAccumulator,
  MeanAccumulator,
  reduceAll,
} from './accumulators';
import { MAX_WINDOW_SECONDS } from './checkWindowLength';
import { MAX_PER_SAMPLE_RATE_HZ, planReduction, planWindowedReduction } from './planReduction';

const REDUCIBLE_KINDS: readonly BufferKind[] = ['stream', 'array', 'table'];

const WINDOW_PARAMETER: ParameterDescriptor = {
  key: 'windowSeconds',
  name: 'Window',
  help: 'How many of the last seconds to look at. 0 looks at everything since the start.',
  type: 'number',
  defaultValue: 0,
  min: 0,
  max: MAX_WINDOW_SECONDS,
  unit: 's',
};

const REDUCTION_DETAILS =
  'NaN is skipped. A stream is reduced since the start, with one result per sample (10 per ' +
  `second above ${MAX_PER_SAMPLE_RATE_HZ} Hz). An array gives one result per frame, and a table ` +
  'a parameter.';
const WINDOW_DETAILS = 'With `windowSeconds`, a stream gives up to 10 results per second.';

export const average: OperationDescriptor = {
  id: 'average',
  name: 'Average',
  group: 'Over time',
  help: 'Finds the mean, and how widely the values scatter around it.',
  details: `${REDUCTION_DETAILS} ${WINDOW_DETAILS} The standard deviation divides by n − 1.`,
  inputs: [{ name: 'Values', kinds: REDUCIBLE_KINDS }],
  outputs: [
    { name: 'Mean', unit: '{0}' },
    { name: 'Standard deviation', unit: '{0}' },
  ],
  parameters: [WINDOW_PARAMETER],
  plan: ({ operands, params }) =>
    planWindowedReduction(
      operands,
      { outputCount: 2, createAccumulator: () => new MeanAccumulator() },
      params.getNumber('windowSeconds'),
    ),
};

export const max = defineExtremum('max', 'Maximum', 'largest', 1);
export const min = defineExtremum('min', 'Minimum', 'smallest', -1);

export const count: OperationDescriptor = {
  id: 'count',
  name: 'Count',
  group: 'Events',
  help: 'Counts values, for example how often a threshold was crossed.',
  details: REDUCTION_DETAILS,
  inputs: [{ name: 'Values', kinds: REDUCIBLE_KINDS }],
  outputs: [{ name: 'Count' }],
  parameters: [],
  plan: ({ operands }) =>
    planReduction(operands, { outputCount: 1, createAccumulator: () => new CountAccumulator() }),
};

export const first: OperationDescriptor = {
  id: 'first',
  name: 'First value',
  group: 'Over time',
  help: 'Remembers the first value, so that you can measure changes from it.',
  details: REDUCTION_DETAILS,
  inputs: [{ name: 'Values', kinds: REDUCIBLE_KINDS }],
  outputs: [{ name: 'First value', unit: '{0}' }],
  parameters: [],
  plan: ({ operands }) =>
    planReduction(operands, { outputCount: 1, createAccumulator: () => new FirstAccumulator() }),
};

function defineExtremum(
  id: string,
  name: string,
  adjective: string,
  sign: number,
): OperationDescriptor {
  const createAccumulator = (): ExtremumAccumulator => new ExtremumAccumulator(sign);
  function reduceArray(x: Float64Array, y: Float64Array): number[] {
    const [extremum] = reduceAll(createAccumulator(), x, y);
    return [extremum, interpolatePeakPosition(x, y, y.indexOf(extremum), sign)];
  }
  return {
    id,
    name,
    group: 'Over time',
    help: `Finds the ${adjective} value, and when or where it is.`,
    details:
      `${REDUCTION_DETAILS} ${WINDOW_DETAILS} The position is the time of a stream, the x value ` +
      'of an array or the row number of a table, unless the second input gives the positions. ' +
      'In an array it is interpolated by a parabola through three values. Of equal values, the ' +
      'first counts.',
    inputs: [
      { name: 'Values', kinds: REDUCIBLE_KINDS },
      { name: 'Positions', kinds: REDUCIBLE_KINDS, isOptional: true },
    ],
    outputs: [{ name, unit: '{0}' }, { name: `Position of the ${name.toLowerCase()}` }],
    parameters: [WINDOW_PARAMETER],
    plan: ({ operands, params }) =>
      planWindowedReduction(
        operands,
        { outputCount: 2, createAccumulator, reduceArray },
        params.getNumber('windowSeconds'),
      ),
  };
}

/** Returns the x of the vertex of the parabola through `y[index]` and its two neighbours. */
function interpolatePeakPosition(
  x: Float64Array,
  y: Float64Array,
  index: number,
  sign: number,
): number {
  const { offset } = interpolatePeak(sign * y[index - 1], sign * y[index], sign * y[index + 1]);
  const position = x[index] + Math.abs(offset) * (x[index + Math.sign(offset)] - x[index]);
  // A NaN position of the neighbour leaves nothing to interpolate.
  return Number.isFinite(position) ? position : (x[index] ?? NaN);
}
