import { getBaseName } from '@/core/common/text';
import { formatCount, formatDuration, formatSignificant } from '@/core/display/formatNumber';
import type { SensorSeries } from '@/core/recordings/extractSeries';
import { findQuantity } from '@/core/recordings/quantities';
import { describeRowIssue } from '@/core/recordings/selectRows';
import type { ColumnRole, RecordingColumn } from '@/core/recordings/types';

const SAMPLE_VALUE_COUNT = 3;

export function describeSeries({ times }: SensorSeries): string {
  if (times.length === 1) return '1 sample';
  const durationSeconds = times[times.length - 1] - times[0];
  const rateHz = (times.length - 1) / durationSeconds;
  const rateText = rateHz >= 10 ? formatCount(Math.round(rateHz)) : formatSignificant(rateHz, 2);
  return `${formatCount(times.length)} samples · ${formatDuration(durationSeconds)} · ${rateText} Hz`;
}

/** Lists each problem once, although sensors that share a table report the same rows. */
export function describeSkippedRows(series: readonly SensorSeries[], showsFile: boolean): string[] {
  const lines = series.flatMap(({ fileName, issues }) =>
    issues.map(
      (issue) => (showsFile ? `${getBaseName(fileName)}. ` : '') + describeRowIssue(issue),
    ),
  );
  return [...new Set(lines)];
}

export function describeFirstValues({ values, isClockTime }: RecordingColumn): string {
  if (isClockTime) return 'Clock times';
  const startIndex = values.findIndex(Number.isFinite);
  const firstValues = [...values.subarray(startIndex, startIndex + SAMPLE_VALUE_COUNT)];
  const texts = firstValues.map((value) => formatSignificant(value, 4));
  return texts.map((text) => text.replace(/(\.\d*[1-9])0+$|\.0+$/, '$1')).join(' · ');
}

export function isQuestion(role: ColumnRole | undefined): boolean {
  return role?.unit === null;
}

export function describeRole(role: ColumnRole | undefined): string {
  if (!role) return 'Not used';
  const quantity = findQuantity(role.source, role.channel);
  if (!quantity) return 'Which sensor?';
  if (role.unit === null) return `${quantity.name}: which unit?`;
  const unitText = role.unit ? ` in ${role.unit}` : '';
  return `${quantity.name}${unitText}${role.isInverted ? ', sign reversed' : ''}`;
}
