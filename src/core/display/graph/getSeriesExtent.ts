import { getExtent } from './axis';
import type { Points, Range, SettledPoints } from './decimateTrace';

type Coordinate = 'x' | 'y';

/** For each coordinate, with and without `isPositiveOnly`: the two ends, or no value. */
const settledExtents = new WeakMap<SettledPoints, Record<string, number[]>>();

/** Returns `getExtent` of one coordinate of all `series`, and reads settled points only once. */
export function getSeriesExtent(
  series: readonly Points[],
  coordinate: Coordinate,
  isPositiveOnly: boolean,
): Range | null {
  const lists = series.flatMap(({ [coordinate]: values, settled }) => {
    if (!settled) return [values];
    const { offset, points } = settled;
    const settledExtent = getSettledExtent(points, coordinate, isPositiveOnly);
    return [values.slice(0, offset), settledExtent, values.slice(offset + points.x.length)];
  });
  return getExtent(lists, isPositiveOnly);
}

function getSettledExtent(
  points: SettledPoints,
  coordinate: Coordinate,
  isPositiveOnly: boolean,
): number[] {
  const extents = settledExtents.get(points) ?? {};
  settledExtents.set(points, extents);
  const key = `${coordinate}:${isPositiveOnly}`;
  extents[key] ??= getExtent([points[coordinate]], isPositiveOnly) ?? [];
  return extents[key];
}
