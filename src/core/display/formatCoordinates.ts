import { formatNumber, NO_VALUE, padTwoDigits } from './formatNumber';

export type CoordinateFormat = 'decimal' | 'dms';

const DECIMAL_DEGREE_DIGITS = 6;

export function formatCoordinates(
  latitude: number,
  longitude: number,
  format: CoordinateFormat,
): string {
  if (!Number.isFinite(latitude) || !Number.isFinite(longitude)) return NO_VALUE;
  if (format === 'dms') {
    return `${formatDms(latitude, 'N', 'S')} ${formatDms(longitude, 'E', 'W')}`;
  }
  return [latitude, longitude]
    .map((degrees) => `${formatNumber(degrees, DECIMAL_DEGREE_DIGITS)}°`)
    .join(' ');
}

function formatDms(degrees: number, positiveSuffix: string, negativeSuffix: string): string {
  // Rounding once, before the split, keeps the seconds below 60.00.
  const hundredths = Math.round(Math.abs(degrees) * 360_000);
  const wholeDegrees = Math.floor(hundredths / 360_000);
  const minutes = padTwoDigits(Math.floor(hundredths / 6000) % 60);
  const seconds = ((hundredths % 6000) / 100).toFixed(2).padStart(5, '0');
  const suffix = degrees < 0 && hundredths > 0 ? negativeSuffix : positiveSuffix;
  return `${wholeDegrees}°${minutes}'${seconds}"${suffix}`;
}
