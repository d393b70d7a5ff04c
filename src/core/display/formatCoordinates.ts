import { formatNumber, NO_VALUE, padTwoDigits } from './formatNumber';

export type CoordinateFormat = 'decimal' | 'dms';

const DECIMAL_DEGREE_DIGITS = 6;

export function formatCoordinates(
  latitude: number,
  longitude: number,
  format: CoordinateFormat,
): string {
  if (!Number.isFinite(latitude) || !Number.isFinite(longitude)) return NO_VALUE;
  const formatAngle = format === 'dms' ? formatDms : formatDecimal;
  return `${formatAngle(latitude, 'N', 'S')} ${formatAngle(longitude, 'E', 'W')}`;
}

function formatDecimal(degrees: number, positiveSuffix: string, negativeSuffix: string): string {
  const digits = formatNumber(Math.abs(degrees), DECIMAL_DEGREE_DIGITS);
  return `${digits}°${degrees < 0 && Number(digits) > 0 ? negativeSuffix : positiveSuffix}`;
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
