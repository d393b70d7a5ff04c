import { NUMBER_KINDS, type OperationDescriptor } from '../types';

const COLUMN_NUMBERS = [1, 2, 3, 4, 5, 6];

export const append: OperationDescriptor = {
  id: 'append',
  name: 'Keep values',
  group: 'Tables and fits',
  help: 'Keeps the latest values as a table row each time you press a button.',
  details:
    'If a button is bound to an output, the outputs are the columns of a table that survives ' +
    'Clear; a press is ignored while an input is NaN. Without a button, each output is a stream ' +
    'of every new sample.',
  inputs: COLUMN_NUMBERS.map((number) => ({
    name: `Value ${number}`,
    kinds: NUMBER_KINDS,
    isOptional: number > 1,
  })),
  outputs: COLUMN_NUMBERS.map((number) => ({ name: `Column ${number}`, unit: `{${number - 1}}` })),
  parameters: [],
  plan({ operands, hasButton }) {
    if (hasButton) return { mode: 'table' };
    if (!operands.some((operand) => operand.kind === 'stream')) {
      return { mode: 'error', message: 'Add a button to a view, and link it to this table.' };
    }
    return {
      mode: 'sample',
      outputCount: COLUMN_NUMBERS.length,
      createProcessor: () => ({
        process({ columns }, outputs) {
          outputs.forEach((output, index) => {
            if (index < columns.length) output.set(columns[index]);
            else output.fill(NaN);
          });
        },
      }),
    };
  },
};
