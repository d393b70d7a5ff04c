import type { FormulaNode } from './parseFormula';

/** Evaluates `node` for `length` rows. The result may be a column that `getColumn` returned. */
export function evaluateFormula(
  node: FormulaNode,
  getColumn: (variableName: string) => Float64Array,
  length: number,
): Float64Array {
  if (node.type === 'variable') return getColumn(node.name);
  const result = new Float64Array(length);
  if (node.type === 'constant') return result.fill(node.value);
  const columns = node.arguments.map((argument) => evaluateFormula(argument, getColumn, length));
  node.operator.apply(columns, result);
  return result;
}
