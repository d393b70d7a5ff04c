import { planElementwise } from '../planElementwise';
import { ANY_KIND, type OperationDescriptor } from '../types';

export const rangefilter: OperationDescriptor = {
  id: 'rangefilter',
  name: 'Range filter',
  group: 'Over time',
  help: 'Keeps only the values between a minimum and a maximum.',
  details: 'Both limits belong to the range. A value outside it becomes NaN.',
  inputs: [
    { name: 'Values', kinds: ANY_KIND },
    { name: 'Minimum', kinds: ANY_KIND },
    { name: 'Maximum', kinds: ANY_KIND },
  ],
  outputs: [{ name: 'Values in range', unit: '{0}' }],
  parameters: [],
  plan: ({ operands }) => planElementwise(operands, keepValuesInRange),
};

function keepValuesInRange([values, minima, maxima]: Float64Array[], result: Float64Array): void {
  for (let i = 0, count = result.length; i < count; i++) {
    const value = values[i];
    result[i] = value >= minima[i] && value <= maxima[i] ? value : NaN;
  }
}
