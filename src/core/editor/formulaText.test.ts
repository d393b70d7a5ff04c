import * as fc from 'fast-check';
import { parseFormula } from '../formula/parseFormula';
import { getVisibleNames } from './bufferEdits';
import {
  convertToStoredFormula,
  convertToVisibleFormula,
  findSimilarName,
  listVariables,
} from './formulaText';

const NAMES = new Map([
  ['a', 'Pitch'],
  ['b', 'Acceleration x'],
  ['c', 'sin'],
  ['my id', 'e5'],
]);

it.each([
  ['343 / Pitch', '343 / a'],
  ['343 / pitch', '343 / a'],
  ['[Acceleration x]^2', 'b^2'],
  ['Acceleration x * Pitch', 'b * a'],
  ['sin(sin) * pi', 'sin(c) * pi'],
  ['1e5 + e5', '1e5 + [my id]'],
  ['2 × Pitch² − 1', '2 * a^2 - 1'],
  ['2 * Aceleration x', '2 * [Aceleration x]'],
  ['Pich + (', 'Pich + ('],
])('stores %s as %s', (text, expected) => {
  expect(convertToStoredFormula(text, NAMES)).toBe(expected);
});

it('shows a name of several words without brackets', () => {
  expect(convertToVisibleFormula('b + [my id]', NAMES)).toBe('Acceleration x + e5');
});

it('lists the variables that the parser finds', () => {
  const expression = 'atan2([my id], a) > 1e3 ? a : π * b';

  expect(parseFormula(expression)).toHaveProperty('variableNames', listVariables(expression));
});

it('converts to visible names and back without change, whatever the names are', () => {
  const name = fc.oneof(
    fc.string(),
    fc.constantFrom('pi', 'a', 'B', 'T²', 'x y', 'x', 'true', 'sqrt'),
  );
  fc.assert(
    fc.property(name, name, name, (...bufferNames) => {
      const buffers: any = ['a', 'b', 'c'].map((id, index) => ({ id, name: bufferNames[index] }));
      const names = getVisibleNames({ buffers });
      const expected = 'sqrt(a) + 2 * b / c';

      const actual = convertToStoredFormula(convertToVisibleFormula(expected, names), names);

      expect(actual).toBe(expected);
    }),
    { numRuns: 500 },
  );
});

it.each([
  ['Pich', 'Pitch'],
  ['accel', 'Acceleration x'],
  ['Mass', undefined],
])('suggests for %s the name %s', (name, expected) => {
  expect(findSimilarName(name, [...NAMES.values()])).toBe(expected);
});
