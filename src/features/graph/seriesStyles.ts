/** Dash intervals in points, so that the series of a graph differ by more than color. */
const DASH_PATTERNS = [null, [9, 3.5], [2.5, 3.5], [9, 3.5, 1, 3.5]];

export function getDashPattern(seriesIndex: number): number[] | null {
  return DASH_PATTERNS[seriesIndex % DASH_PATTERNS.length];
}
