import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import { parseNumber } from './parseCell';
import type { Recording } from './types';

export const MAX_METADATA_BYTES = 1024 * 1024;

/** Sensor Logger's Metadata.csv and phyphox's meta directory. */
export function isMetadataFile(path: string): boolean {
  return /(^|[/\\])(metadata|meta[/\\]\w+)\.csv$/i.test(path);
}

export function readMetadata(bytes: Uint8Array): Partial<Recording> {
  const { data: rows } = Papa.parse<Partial<Record<string, string>>>(strFromU8(bytes), {
    header: true,
    skipEmptyLines: true,
    delimitersToGuess: [',', ';', '\t'],
  });
  const { platform, standardisation, event } = rows[0] ?? {};
  if (platform) {
    const isStandardised = standardisation?.trim().toLowerCase() === 'true';
    return { hasAppleConvention: platform.trim().toLowerCase() === 'ios' && !isStandardised };
  }
  if (!event) return {};
  // A resume marks the end of a segment better than a pause: the final pause has no successor.
  const resumes = rows.filter((row) => row.event === 'START').slice(1);
  const times = resumes.map((row) => parseNumber(row['experiment time'] ?? '', '.'));
  return { pauseTimes: times.filter(Number.isFinite).sort((a, b) => a - b) };
}
