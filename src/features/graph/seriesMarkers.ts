// Series differ by marker shape as well as by color. Dashes would not do: a gap can hide a spike.

/** SVG path data relative to the marker's center: circle, square, triangle, diamond. */
const MARKER_SHAPES = [
  'm-3.6 0a3.6 3.6 0 1 0 7.2 0a3.6 3.6 0 1 0 -7.2 0z',
  'm-3.2 -3.2h6.4v6.4h-6.4z',
  'm0 -4.6l4.4 7.8h-8.8z',
  'm0 -4.5l4.5 4.5l-4.5 4.5l-4.5 -4.5z',
];

export function createMarkerPath(seriesIndex: number, x: number, y: number): string {
  return `M${x} ${y}${MARKER_SHAPES[seriesIndex % MARKER_SHAPES.length]}`;
}

/** Staggers the markers, so that those of coinciding series stay visible. */
export function getMarkerFractions(seriesIndex: number): number[] {
  return [0.06, 0.72].map((fraction) => fraction + 0.05 * seriesIndex);
}
