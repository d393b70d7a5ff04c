import * as fc from 'fast-check';
import { createSafeFileName, createSheetNames } from './names';

const texts = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  fc.string({ unit: fc.constantFrom(..."aA '/\\:*?[].") }),
);

it.each([
  ['Pendulum 1.5 m', 'Pendulum 1.5 m.csv'],
  ['=1+1', '1+1.csv'],
  ['a/b', 'a-b.csv'],
  ['"x";y', 'x y.csv'],
  ['温度', '温度.csv'],
  ['../../secret', 'secret.csv'],
  ['Run 9:30', 'Run 9-30.csv'],
  ['CON', 'CON_.csv'],
  [' ... ', 'Physics Lab.csv'],
])('turns the name %j into the file name %j', (name, expected) => {
  expect(createSafeFileName(name, 'csv')).toBe(expected);
});

it('creates a well-formed file name of at most 255 bytes without reserved characters', () => {
  fc.assert(
    fc.property(texts, (name) => {
      const actual = createSafeFileName(name, 'xlsx');
      expect(actual).toMatch(/^(?!\.)[^/\\:*?"<>|\p{Cc}\p{Cs}]+\.xlsx$/u);
      expect(Buffer.byteLength(actual)).toBeLessThanOrEqual(255);
    }),
  );
});

it('numbers sheet names that are duplicate, empty or reserved', () => {
  const actual = createSheetNames(['Graph', 'graph', '', 'History']);

  expect(actual).toEqual(['Graph', 'graph (2)', 'View 3', 'History (2)']);
});

it("creates sheet names that satisfy Excel's rules", () => {
  fc.assert(
    fc.property(fc.array(texts), (titles) => {
      const names = createSheetNames([...titles, ...titles]);
      for (const name of names) expect(name).toMatch(/^(?!')[^/\\:*?[\]]{1,31}(?<!')$/);
      expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(names.length);
    }),
  );
});
