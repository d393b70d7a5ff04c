import { isKnownUnit } from './quantities';

export interface ParsedHeader {
  /** Lower-case words without the unit and the axis. */
  name: string;
  axis: string | null;
  /** As written, possibly unknown; empty if the header has none. */
  unit: string;
}

const BRACKETED_UNIT_PATTERN = /^(.*?)\s*[([]([^()[\]]*)[)\]]$/;
const SUFFIX_SEPARATOR_PATTERN = /\s+in\s+|\s*[/,]\s*|[\s_]+/g;
/** "With g" describes the sensor; it is no unit. */
const GRAVITY_SUFFIX_PATTERN = /\b(with|without|mit|ohne|con|sin|avec|sans) g$/i;
const ABBREVIATION_PATTERN = /^(gf|[abgmw]|acc|accel|gyr|gyro|mag|linacc)([xyz])$/;
const TIME_PATTERN =
  /^(t|(seconds )?elapsed|seconds|millis)$|^(elapsed |relative |experiment )?(time|timestamp|date ?time|zeit|tiempo|temps|tempo|tijd|tid|aika|czas|čas|zaman|время|时间|時間|시간)( |$)/;

export function parseHeader(header: string): ParsedHeader {
  const [label, unit] = splitUnit(header.normalize('NFKC').trim());
  const abbreviation = ABBREVIATION_PATTERN.exec(label.toLowerCase());
  if (abbreviation) return { name: abbreviation[1], axis: abbreviation[2], unit };

  const words = splitWords(label).filter((word) => word !== 'axis');
  const axisIndex = Math.max(...['x', 'y', 'z'].map((axis) => words.lastIndexOf(axis)));
  const name = words.filter((_, index) => index !== axisIndex).join(' ');
  return { name, axis: words[axisIndex] ?? null, unit };
}

export function isTimeHeader(header: string): boolean {
  return TIME_PATTERN.test(parseHeader(header).name);
}

/** Splits at punctuation, in camelCase, and between Latin letters and scripts without spaces. */
export function splitWords(text: string): string[] {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\u2E80-\uD7FF]+/g, ' $& ')
    .toLowerCase()
    .split(/[\s_\-.,:()[\]]+/)
    .filter(Boolean);
}

function splitUnit(header: string): [label: string, unit: string] {
  const bracketed = BRACKETED_UNIT_PATTERN.exec(header);
  if (bracketed && !/^[xyz]$/i.test(bracketed[2])) return [bracketed[1], bracketed[2].trim()];
  if (GRAVITY_SUFFIX_PATTERN.test(header)) return [header, ''];
  for (const { index, 0: separator } of header.matchAll(SUFFIX_SEPARATOR_PATTERN)) {
    const suffix = header.slice(index + separator.length);
    // In "acc_t", t is the time and not the tesla.
    if (isKnownUnit(suffix) && suffix !== 't') return [header.slice(0, index), suffix];
  }
  return [header, ''];
}
