import * as fc from 'fast-check';
import { createTestEngine, feedValues, getLastValue, getValues } from '@test/engineHelpers';
import { parseFormula } from '../../formula/parseFormula';

function runOperation(op, constants, values) {
  const engine = createTestEngine([{ op, inputs: ['a', ...constants], outputs: ['result'] }]);
  feedValues(
    engine,
    'a',
    values.map((_, index) => index + 1),
    values,
  );
  return getValues(engine, 'result');
}

function evaluateExpression(expression, parameters = {}) {
  const step = {
    op: 'formula',
    inputs: Object.keys(parameters),
    outputs: ['result'],
    params: { expression },
  };
  return getLastValue(createTestEngine([step], { parameters }), 'result');
}

describe('arithmetic', () => {
  it.each([
    ['add', ['2'], [6, -7, NaN]],
    ['subtract', ['2'], [2, -11, NaN]],
    ['multiply', ['2'], [8, -18, NaN]],
    ['divide', ['2'], [2, -4.5, NaN]],
    ['power', ['2'], [16, 81, NaN]],
    ['abs', [], [4, 9, NaN]],
    ['sqrt', [], [2, NaN, NaN]],
  ])('%s works element-wise and passes NaN on', (op, constants, expected) => {
    expect(runOperation(op, constants, [4, -9, NaN])).toEqual(expected);
  });

  it('returns NaN when the divisor is 0', () => {
    expect(runOperation('divide', ['0'], [1])).toEqual([NaN]);
  });

  it('returns NaN on overflow', () => {
    expect(runOperation('power', ['999'], [10])).toEqual([NaN]);
  });

  it('returns nothing for empty input', () => {
    expect(runOperation('abs', [], [])).toEqual([]);
  });
});

describe('formula', () => {
  it.each([
    ['1 + 2 * 3', 7],
    ['-3^2', -9],
    ['(-3)^2', 9],
    ['2^3^2', 512],
    ['2^-1', 0.5],
    ['2 * 3^2', 18],
    ['-90 % 360', 270],
    ['1 < 2 ? 10 : 20', 10],
    ['none > 0 ? 10 : 20', 20],
    ['degrees(atan2(1, 1))', 45],
    ['ln(exp(2)) + log10(1e3)', 5],
    ['cos(pi)', -1],
  ])('evaluates %s to %d', (expression, expected) => {
    expect(evaluateExpression(expression)).toBeCloseTo(expected, 12);
  });

  it('reads a bracketed name', () => {
    expect(evaluateExpression('2 * [my length]', { 'my length': 4 })).toBe(8);
  });

  it('agrees with JavaScript on a polynomial', () => {
    const number = fc.double({ min: -1e3, max: 1e3, noNaN: true });
    fc.assert(
      fc.property(number, number, (p, q) => {
        expect(evaluateExpression('p^2 - 3 * p * q + -q', { p, q })).toBeCloseTo(
          p ** 2 - 3 * p * q - q,
          6,
        );
      }),
    );
  });

  it('names an unknown variable', () => {
    expect(() => evaluateExpression('343 / Pich')).toThrow('There is no "Pich".');
  });

  it.each([
    '',
    '1 +',
    '2 x',
    'a.b',
    '"text"',
    'eval(1)',
    'sin(1, 2)',
    '1 << 2',
    '[a',
    '()',
    '1,5',
    '(1, 2)',
  ])('rejects %j', (expression) => expect(parseFormula(expression).status).toBe('invalid'));

  it('rejects deep nesting', () => {
    expect(parseFormula(`${'('.repeat(40)}1${')'.repeat(40)}`).message).toMatch(/nested/);
  });

  it('never throws on arbitrary text', () => {
    const token = fc.constantFrom(...'()[]+-*/^?:,.!<=ab1 '.split(''), 'sin', 'pi');
    fc.assert(
      fc.property(fc.array(token), (tokens) => {
        expect(['valid', 'invalid']).toContain(parseFormula(tokens.join('')).status);
      }),
      { numRuns: 1000 },
    );
  });
});
