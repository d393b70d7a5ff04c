import {
  ABSOLUTE,
  ADD,
  type ColumnOperator,
  DIVIDE,
  MULTIPLY,
  POWER,
  SQUARE_ROOT,
  SUBTRACT,
} from '../../formula/columnFunctions';
import { planElementwise } from '../planElementwise';
import { ANY_KIND, type OperationDescriptor, type OutputPort } from '../types';

interface ArithmeticOptions extends Pick<OperationDescriptor, 'id' | 'name' | 'help'> {
  operator: ColumnOperator;
  inputNames: string[];
  output: OutputPort;
}

function defineArithmetic(options: ArithmeticOptions): OperationDescriptor {
  const { id, name, help, operator, inputNames, output } = options;
  return {
    id,
    name,
    group: 'Arithmetic',
    help,
    inputs: inputNames.map((inputName) => ({ name: inputName, kinds: ANY_KIND })),
    outputs: [output],
    parameters: [],
    plan: ({ operands }) => planElementwise(operands, operator.apply),
  };
}

export const BASIC_ARITHMETIC: OperationDescriptor[] = [
  defineArithmetic({
    id: 'add',
    name: 'Add',
    help: 'Adds two values.',
    operator: ADD,
    inputNames: ['First value', 'Second value'],
    output: { name: 'Sum', unit: '{0}' },
  }),
  defineArithmetic({
    id: 'subtract',
    name: 'Subtract',
    help: 'Takes the second value away from the first.',
    operator: SUBTRACT,
    inputNames: ['First value', 'Second value'],
    output: { name: 'Difference', unit: '{0}' },
  }),
  defineArithmetic({
    id: 'multiply',
    name: 'Multiply',
    help: 'Multiplies two values.',
    operator: MULTIPLY,
    inputNames: ['First value', 'Second value'],
    output: { name: 'Product' },
  }),
  defineArithmetic({
    id: 'divide',
    name: 'Divide',
    help: 'Divides the first value by the second. Dividing by zero gives no value.',
    operator: DIVIDE,
    inputNames: ['Dividend', 'Divisor'],
    output: { name: 'Quotient' },
  }),
  defineArithmetic({
    id: 'power',
    name: 'Power',
    help: 'Raises a value to a power, for example to square it.',
    operator: POWER,
    inputNames: ['Base', 'Exponent'],
    output: { name: 'Power' },
  }),
  defineArithmetic({
    id: 'abs',
    name: 'Absolute value',
    help: 'Removes the minus sign from negative values.',
    operator: ABSOLUTE,
    inputNames: ['Value'],
    output: { name: 'Absolute value', unit: '{0}' },
  }),
  defineArithmetic({
    id: 'sqrt',
    name: 'Square root',
    help: 'Takes the square root. A negative value gives no value.',
    operator: SQUARE_ROOT,
    inputNames: ['Value'],
    output: { name: 'Square root' },
  }),
];
