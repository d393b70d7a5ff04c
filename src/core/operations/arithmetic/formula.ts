import { FUNCTIONS } from '../../formula/columnFunctions';
import { evaluateFormula } from '../../formula/evaluateFormula';
import { parseFormula } from '../../formula/parseFormula';
import { planElementwise } from '../planElementwise';
import { ANY_KIND, type OperationDescriptor } from '../types';

const MAX_VARIABLE_COUNT = 16;

export const formula: OperationDescriptor = {
  id: 'formula',
  name: 'Formula',
  group: 'Arithmetic',
  help: 'Calculates anything you can write down, such as 343 / Pitch.',
  details:
    'Variables are the ids of the inputs; write `[my id]` for an id that is not an identifier. ' +
    'Operators: `+ - * / ^ % < <= > >= == != && || !` and `a ? b : c`. A comparison yields 1 or ' +
    '0, and 0 if either side is NaN. Constants: `pi`, and `none` for NaN. Functions (angles in ' +
    `radians, \`log\` is natural): \`${[...FUNCTIONS.keys()].join(' ')}\`.`,
  inputs: Array.from({ length: MAX_VARIABLE_COUNT }, () => ({
    name: 'Variable',
    kinds: ANY_KIND,
    isOptional: true,
  })),
  outputs: [{ name: 'Result' }],
  parameters: [
    {
      key: 'expression',
      name: 'Formula',
      help: 'Use + - * / ^, brackets, and functions such as sqrt() or sin().',
      type: 'formula',
      defaultValue: '',
    },
  ],
  plan({ params, operands, operandIds }) {
    const parsed = parseFormula(params.getString('expression'));
    if (parsed.status === 'invalid') return { mode: 'error', message: parsed.message };
    const unknownName = parsed.variableNames.find((name) => !operandIds.includes(name));
    if (unknownName !== undefined) {
      return { mode: 'error', message: `There is no "${unknownName}".` };
    }
    return planElementwise(operands, (columns, result) => {
      const getColumn = (name: string): Float64Array => columns[operandIds.indexOf(name)];
      result.set(evaluateFormula(parsed.root, getColumn, result.length));
    });
  },
};
