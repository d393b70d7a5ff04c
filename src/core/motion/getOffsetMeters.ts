/** WGS 84, in degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

const EQUATORIAL_RADIUS_METERS = 6_378_137;
const ECCENTRICITY_SQUARED = 6.69437999014e-3;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Projects with the ellipsoid's radii of curvature at the mean latitude, which suits short steps. */
export function getOffsetMeters(
  start: Coordinates,
  end: Coordinates,
): [eastMeters: number, northMeters: number] {
  const meanLatitude = ((start.latitude + end.latitude) / 2) * RADIANS_PER_DEGREE;
  const flatteningTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(meanLatitude) ** 2;
  const normalRadius = EQUATORIAL_RADIUS_METERS / Math.sqrt(flatteningTerm);
  const meridianRadius = (normalRadius * (1 - ECCENTRICITY_SQUARED)) / flatteningTerm;

  const longitudeDifference = end.longitude - start.longitude;
  // The shorter way round, also across the antimeridian.
  const eastDegrees = longitudeDifference - 360 * Math.round(longitudeDifference / 360);
  return [
    eastDegrees * RADIANS_PER_DEGREE * normalRadius * Math.cos(meanLatitude),
    (end.latitude - start.latitude) * RADIANS_PER_DEGREE * meridianRadius,
  ];
}
