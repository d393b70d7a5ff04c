import { encode } from 'uqr';

/** Scanners need a light margin around the symbol, also in the dark theme. */
const MARGIN_MODULE_COUNT = 3;

export interface QrPath {
  /** Width and height of the view box, in modules. */
  size: number;
  /** SVG path data of the dark modules. */
  data: string;
}

export function createQrPath(text: string): QrPath {
  const { size, data: rows } = encode(text, { ecc: 'M', border: MARGIN_MODULE_COUNT });
  const squares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, data: squares.join('') };
}
