import { getBaseName } from '../common/text';
import type { InputKind } from '../experiment/inputKinds';
import { type ParsedHeader, splitWords } from './parseHeader';
import { findQuantity, findUnit } from './quantities';

export interface HeaderMatch {
  /** `null`: an axis of a sensor that nothing names. */
  source: InputKind | null;
  channel: string;
  /** `false` if only the unit says that this is an acceleration, with or without gravity. */
  isNamed: boolean;
}

const LINEAR_PATTERN =
  /lin[eé]a|^lin ?acc|^user|(without|ohne|sin|sans|senza|zonder) g|线性|линейн/;
/** Vectors that share a unit or a word with a sensor, but are something else. */
const OTHER_VECTOR_PATTERN = /^gravity|bias|drift|angular acc|offset/;

/** Each pattern applies to a column's name, or to its file's name if the column is a bare axis. */
const VECTOR_NAMES: [InputKind, RegExp][] = [
  ['accelerometer', /^gf$|g force|\bacc|aceler|beschleunigung|versnelling|加速度|ускорение/],
  ['gyroscope', /^w$|gyr|giro|rotation|angular (velocity|speed)|omega|ω/],
  ['magnetometer', /^b$|^mag$|magn[eé]t/],
];

const SCALAR_NAMES: [InputKind, channel: string, RegExp][] = [
  ['pressure', 'value', /^(p|(air |atmospheric |barometric )?pressure|barometer)$/],
  ['light', 'value', /^(illuminance|lux|light( level| intensity)?)$/],
  ['proximity', 'value', /^proximity/],
  [
    'microphone',
    'value',
    /^(sound|audio|microphone|mic|recording|amplitude)( (signal|amplitude))?$/,
  ],
  ['location', 'latitude', /^(lat|latitude?)$/],
  ['location', 'longitude', /^(lon|lng|long|longitude?)$/],
  ['location', 'altitude', /^(alt|altitude|height|elevation)$/],
  ['location', 'speed', /^(speed|velocity)$/],
  ['location', 'heading', /^(heading|direction|bearing|course)$/],
  ['location', 'accuracy', /^(horizontal )?accuracy$/],
  ['camera', 'luma', /^(camera )?luma$/],
  ['camera', 'luminance', /^(camera )?luminance$/],
  ['camera', 'hue', /^(camera )?hue$/],
  ['camera', 'saturation', /^(camera )?saturation$/],
];

/** Recognises a sensor column by its name and unit. The unit works in any language. */
export function recognizeHeader(header: ParsedHeader, fileName: string): HeaderMatch | null {
  const { name, axis, unit } = header;
  const [source, channel] = SCALAR_NAMES.find(([, , pattern]) => pattern.test(name)) ?? [];
  if (source && channel) return { source, channel, isNamed: true };

  const scalarKinds: InputKind[] = ['pressure', 'light'];
  // phyphox calls the only column of a plain sensor "X" on iOS.
  const isDistance = unit === 'cm' && (name === 'distance' || /proximity/i.test(fileName));
  const scalarKind = isDistance ? 'proximity' : scalarKinds.find((k) => hasUnit(k, 'value', unit));
  if (scalarKind) return { source: scalarKind, channel: 'value', isNamed: false };
  return axis ? recognizeAxis(header, axis, fileName) : null;
}

function recognizeAxis(header: ParsedHeader, axis: string, fileName: string): HeaderMatch | null {
  const { unit } = header;
  const name = header.name || splitWords(getBaseName(fileName)).join(' ');
  if (OTHER_VECTOR_PATTERN.test(name)) return null;

  const kinds = VECTOR_NAMES.map(([kind]) => kind);
  const [namedKind] = VECTOR_NAMES.find(([, pattern]) => pattern.test(name)) ?? [];
  const unitKinds = kinds.filter((kind) => hasUnit(kind, axis, unit));
  const isNamed = !!namedKind && (unitKinds.length === 0 || unitKinds.includes(namedKind));
  const kind = isNamed ? namedKind : (unitKinds[0] ?? (name === 'a' ? 'accelerometer' : null));
  if (kind === 'accelerometer' && LINEAR_PATTERN.test(name)) {
    return { source: 'linearAcceleration', channel: axis, isNamed: true };
  }
  const isBareAxis = header.name.length <= 1 && unit === '';
  return kind || isBareAxis ? { source: kind, channel: axis, isNamed } : null;
}

function hasUnit(kind: InputKind, channel: string, unit: string): boolean {
  return findUnit(findQuantity(kind, channel)?.units ?? [], unit) !== undefined;
}
