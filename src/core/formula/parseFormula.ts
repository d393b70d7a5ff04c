import jsep from 'jsep';
import {
  BINARY_OPERATORS,
  type ColumnOperator,
  CONDITIONAL,
  CONSTANTS,
  FUNCTIONS,
  UNARY_OPERATORS,
} from './columnFunctions';

export const MAX_FORMULA_LENGTH = 1000;
const MAX_FORMULA_DEPTH = 32;

export type FormulaNode =
  | { type: 'constant'; value: number }
  | { type: 'variable'; name: string }
  | { type: 'call'; operator: ColumnOperator; arguments: FormulaNode[] };

export type FormulaParseResult =
  /** `variableNames` are unique and in order of appearance. */
  | { status: 'valid'; root: FormulaNode; variableNames: string[] }
  /** `message` is in the user's words. */
  | { status: 'invalid'; message: string };

class FormulaError extends Error {}

const POWER_PRECEDENCE = 11;
jsep.addBinaryOp('^', POWER_PRECEDENCE, true);

jsep.hooks.add('gobble-token', function parseBrackets(environment) {
  if (this.char === '(') {
    // jsep discards parentheses, but (-x)^2 must be told from -x^2.
    environment.node = { type: 'Group', expression: this.gobbleGroup() };
  } else if (this.char === '[') {
    // [Any name] refers to a variable whose name is not an identifier.
    const endIndex = this.expr.indexOf(']', this.index);
    if (endIndex < 0) this.throwError('Unclosed [');
    environment.node = { type: 'QuotedName', name: this.expr.slice(this.index + 1, endIndex) };
    this.index = endIndex + 1;
  }
});

type SyntaxNode =
  | jsep.CoreExpression
  | { type: 'Group'; expression: jsep.Expression }
  | { type: 'QuotedName'; name: string };

export function parseFormula(text: string): FormulaParseResult {
  if (text.trim() === '') return { status: 'invalid', message: 'The formula is empty.' };
  if (text.length > MAX_FORMULA_LENGTH) {
    const message = `The formula is longer than ${MAX_FORMULA_LENGTH} characters.`;
    return { status: 'invalid', message };
  }
  try {
    const root = convertNode(jsep(text), 0);
    return { status: 'valid', root, variableNames: [...new Set(listVariableNames(root))] };
  } catch (error) {
    if (error instanceof FormulaError) return { status: 'invalid', message: error.message };
    const reason = error instanceof Error ? error.message : String(error);
    return { status: 'invalid', message: `The formula can't be read: ${reason}.` };
  }
}

function convertNode(expression: jsep.Expression, depth: number): FormulaNode {
  if (depth > MAX_FORMULA_DEPTH) {
    throw new FormulaError(`The formula is nested more than ${MAX_FORMULA_DEPTH} levels deep.`);
  }
  const createCall = (operator: ColumnOperator, operands: jsep.Expression[]): FormulaNode => ({
    type: 'call',
    operator,
    arguments: operands.map((operand) => convertNode(operand, depth + 1)),
  });

  const node = expression as SyntaxNode;
  switch (node.type) {
    case 'Group':
      return convertNode(node.expression, depth + 1);
    case 'QuotedName':
      return { type: 'variable', name: node.name };
    case 'Identifier': {
      const value = CONSTANTS.get(node.name);
      return value === undefined
        ? { type: 'variable', name: node.name }
        : { type: 'constant', value };
    }
    case 'Literal':
      if (typeof node.value === 'number') return { type: 'constant', value: node.value };
      throw new FormulaError(`${node.raw} is not a number.`);
    case 'UnaryExpression':
      return createCall(getOperator(UNARY_OPERATORS, node.operator), [node.argument]);
    case 'BinaryExpression': {
      const left = node.left as SyntaxNode;
      if (node.operator === '^' && left.type === 'UnaryExpression') {
        // jsep binds a sign more tightly than a power; in mathematics -x^2 is -(x^2).
        const power = { ...node, left: left.argument };
        return createCall(getOperator(UNARY_OPERATORS, left.operator), [power]);
      }
      return createCall(getOperator(BINARY_OPERATORS, node.operator), [node.left, node.right]);
    }
    case 'ConditionalExpression':
      return createCall(CONDITIONAL, [node.test, node.consequent, node.alternate]);
    case 'CallExpression': {
      const name = String(node.callee.name);
      const operator = getOperator(FUNCTIONS, name);
      if (node.arguments.length !== operator.argumentCount) {
        const expected = operator.argumentCount === 1 ? 'one value' : 'two values';
        throw new FormulaError(`${name}() takes ${expected}.`);
      }
      return createCall(operator, node.arguments);
    }
    default:
      throw new FormulaError(
        'The formula needs an operator such as + or * between values, and a point in decimals.',
      );
  }
}

function getOperator(operators: Map<string, ColumnOperator>, name: string): ColumnOperator {
  const operator = operators.get(name);
  if (!operator) throw new FormulaError(`"${name}" can't be used in a formula.`);
  return operator;
}

function listVariableNames(node: FormulaNode): string[] {
  if (node.type === 'call') return node.arguments.flatMap(listVariableNames);
  return node.type === 'variable' ? [node.name] : [];
}
