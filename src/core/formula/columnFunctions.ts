/**
 * The operators and functions of a formula, each applied to whole columns. The four arithmetic
 * operators have loops of their own, because a call per value is slow in an interpreter.
 */
export interface ColumnOperator {
  argumentCount: number;
  apply(columns: Float64Array[], result: Float64Array): void;
}

function defineUnary(compute: (a: number) => number): ColumnOperator {
  return {
    argumentCount: 1,
    apply([a], result) {
      for (let i = 0, count = result.length; i < count; i++) result[i] = compute(a[i]);
    },
  };
}

function defineBinary(compute: (a: number, b: number) => number): ColumnOperator {
  return {
    argumentCount: 2,
    apply([a, b], result) {
      for (let i = 0, count = result.length; i < count; i++) result[i] = compute(a[i], b[i]);
    },
  };
}

export const ADD: ColumnOperator = {
  argumentCount: 2,
  apply([a, b], result) {
    for (let i = 0, count = result.length; i < count; i++) result[i] = a[i] + b[i];
  },
};

export const SUBTRACT: ColumnOperator = {
  argumentCount: 2,
  apply([a, b], result) {
    for (let i = 0, count = result.length; i < count; i++) result[i] = a[i] - b[i];
  },
};

export const MULTIPLY: ColumnOperator = {
  argumentCount: 2,
  apply([a, b], result) {
    for (let i = 0, count = result.length; i < count; i++) result[i] = a[i] * b[i];
  },
};

export const DIVIDE: ColumnOperator = {
  argumentCount: 2,
  apply([a, b], result) {
    for (let i = 0, count = result.length; i < count; i++) {
      result[i] = b[i] === 0 ? NaN : a[i] / b[i];
    }
  },
};

// Math.pow(NaN, 0) is 1, which would turn a missing value into a result.
export const POWER = defineBinary((a, b) => (b === 0 && Number.isNaN(a) ? NaN : a ** b));
export const ABSOLUTE = defineUnary(Math.abs);
export const SQUARE_ROOT = defineUnary(Math.sqrt);

/** `condition ? a : b`. A NaN condition is false. */
export const CONDITIONAL: ColumnOperator = {
  argumentCount: 3,
  apply([condition, a, b], result) {
    for (let i = 0, count = result.length; i < count; i++) result[i] = condition[i] ? a[i] : b[i];
  },
};

export const UNARY_OPERATORS = new Map<string, ColumnOperator>([
  ['-', defineUnary((a) => -a)],
  ['+', defineUnary((a) => a)],
  ['!', defineUnary((a) => (a ? 0 : 1))],
]);

/** A comparison yields 1 or 0, and 0 if either side is NaN. */
export const BINARY_OPERATORS = new Map<string, ColumnOperator>([
  ['+', ADD],
  ['-', SUBTRACT],
  ['*', MULTIPLY],
  ['/', DIVIDE],
  ['^', POWER],
  ['%', defineBinary((a, b) => a - b * Math.floor(a / b))],
  ['<', defineBinary((a, b) => (a < b ? 1 : 0))],
  ['<=', defineBinary((a, b) => (a <= b ? 1 : 0))],
  ['>', defineBinary((a, b) => (a > b ? 1 : 0))],
  ['>=', defineBinary((a, b) => (a >= b ? 1 : 0))],
  ['==', defineBinary((a, b) => (a === b ? 1 : 0))],
  ['!=', defineBinary((a, b) => (a < b || a > b ? 1 : 0))],
  ['&&', defineBinary((a, b) => (a && b ? 1 : 0))],
  ['||', defineBinary((a, b) => (a || b ? 1 : 0))],
]);

export const FUNCTIONS = new Map<string, ColumnOperator>([
  ['abs', ABSOLUTE],
  ['sqrt', SQUARE_ROOT],
  ['sin', defineUnary(Math.sin)],
  ['cos', defineUnary(Math.cos)],
  ['tan', defineUnary(Math.tan)],
  ['asin', defineUnary(Math.asin)],
  ['acos', defineUnary(Math.acos)],
  ['atan', defineUnary(Math.atan)],
  ['atan2', defineBinary(Math.atan2)],
  ['hypot', defineBinary(Math.hypot)],
  ['exp', defineUnary(Math.exp)],
  ['ln', defineUnary(Math.log)],
  ['log', defineUnary(Math.log)],
  ['log2', defineUnary(Math.log2)],
  ['log10', defineUnary(Math.log10)],
  ['round', defineUnary(Math.round)],
  ['floor', defineUnary(Math.floor)],
  ['ceil', defineUnary(Math.ceil)],
  ['sign', defineUnary(Math.sign)],
  ['min', defineBinary(Math.min)],
  ['max', defineBinary(Math.max)],
  ['degrees', defineUnary((a) => (a * 180) / Math.PI)],
  ['radians', defineUnary((a) => (a * Math.PI) / 180)],
  ['exists', defineUnary((a) => (Number.isFinite(a) ? 1 : 0))],
]);

export const CONSTANTS = new Map<string, number>([
  ['pi', Math.PI],
  ['π', Math.PI],
  ['none', NaN],
]);
