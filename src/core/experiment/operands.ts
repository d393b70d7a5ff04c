const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Returns the value of a constant operand, or `null` if `operand` is not a number. */
export function parseConstant(operand: string): number | null {
  return NUMBER_PATTERN.test(operand.trim()) ? Number(operand) : null;
}
