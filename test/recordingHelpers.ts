import { strToU8, zipSync } from 'fflate';
import { detectMapping } from '@/core/recordings/detectMapping';
import { extractSeries } from '@/core/recordings/extractSeries';
import { readRecording } from '@/core/recordings/readRecording';
import { runToCompletion } from '@/core/common/slices';

export const createZip = (textByPath) =>
  zipSync(
    Object.fromEntries(Object.entries(textByPath).map(([path, text]) => [path, strToU8(text)])),
  );

/** Reads one file, given as text or bytes, with the mapping that is detected. */
export function importFile(contents, { name = 'data.csv', experiments = [] } = {}) {
  const bytes = typeof contents === 'string' ? strToU8(contents) : contents;
  const recording = runToCompletion(readRecording([{ name, bytes }]));
  const detection = detectMapping(recording, experiments);
  return {
    recording,
    ...detection,
    ...runToCompletion(extractSeries(recording, detection.mapping)),
  };
}

/** Returns the times (`t`) and channels of each sensor as plain arrays, by input kind. */
export function toArrays({ series }) {
  const toEntry = ({ kind, times, channels }) => [
    kind,
    Object.fromEntries(Object.entries({ t: times, ...channels }).map(([k, v]) => [k, [...v]])),
  ];
  return Object.fromEntries(series.map(toEntry));
}

export const readSensors = (contents, options) => toArrays(importFile(contents, options));

/** A gyroscope on a pendulum that swings about x with a period of `periodSeconds`, at 50 Hz. */
export function createSwingCsv(header, periodSeconds, durationSeconds = 20) {
  const rows = Array.from({ length: durationSeconds * 50 }, (_, index) => {
    const rate = 0.2 * Math.sin((2 * Math.PI * index) / 50 / periodSeconds);
    return `${index / 50},${rate.toFixed(6)},0,0`;
  });
  return [header, ...rows].join('\n');
}
