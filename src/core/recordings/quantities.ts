import {
  CAMERA_MEASURES,
  INPUT_KIND_DESCRIPTORS,
  INPUT_KINDS,
  type InputKind,
  STANDARD_GRAVITY,
  TIME_CHANNEL,
} from '../experiment/inputKinds';

export interface Unit {
  symbol: string;
  /** Converts a value to the unit of the input's channel. */
  factor: number;
  /** Matches the spellings of the unit after `normalizeUnit`. */
  pattern: RegExp;
}

/** Something that a column can hold. */
export interface Quantity {
  source: InputKind | 'time';
  channel: string;
  name: string;
  units: readonly Unit[];
}

function defineUnit(symbol: string, factor: number, spellings: string): Unit {
  return { symbol, factor, pattern: new RegExp(`^(${spellings})$`) };
}

const METERS = defineUnit('m', 1, 'm|meters?|metres?');

/**
 * By the unit of the channel. "?" stands for a character that was lost in another encoding, as
 * when a spreadsheet saves "µT" in its legacy code page.
 */
const UNITS: Record<string, readonly Unit[]> = {
  s: [
    defineUnit('s', 1, 's|secs?|seconds?|seg|sek|с|秒'),
    defineUnit('ms', 1e-3, 'ms|msec|millis|milliseconds?'),
    defineUnit('µs', 1e-6, '[μu?]s|micros|microseconds?'),
    defineUnit('ns', 1e-9, 'ns|nanos|nanoseconds?'),
    defineUnit('min', 60, 'min|minutes?'),
  ],
  'm/s²': [
    defineUnit('m/s²', 1, 'm/s[2?]|m/s/s|ms-2|mps2|м/с2'),
    defineUnit('g', STANDARD_GRAVITY, 'g'),
  ],
  'rad/s': [
    defineUnit('rad/s', 1, 'rad/s(ec)?|rads-1|1/s|рад/с'),
    defineUnit('°/s', Math.PI / 180, '([°?]|deg|degrees?)/s(ec)?|dps'),
    defineUnit('rpm', Math.PI / 30, 'rpm'),
  ],
  µT: [
    defineUnit('µT', 1, '[μu?]t|microteslas?|мктл'),
    defineUnit('mT', 1000, 'mt'),
    defineUnit('nT', 1e-3, 'nt'),
    defineUnit('T', 1e6, 't|tesla'),
    defineUnit('gauss', 100, 'g|gauss'),
  ],
  hPa: [
    defineUnit('hPa', 1, 'hpa|mbar|mb|millibars?|гпа'),
    defineUnit('Pa', 0.01, 'pa'),
    defineUnit('kPa', 10, 'kpa'),
    defineUnit('bar', 1000, 'bar'),
    defineUnit('mmHg', 1.333224, 'mmhg|torr'),
    defineUnit('inHg', 33.86389, 'inhg'),
  ],
  lx: [defineUnit('lx', 1, 'lx|lux|лк')],
  cm: [defineUnit('cm', 1, 'cm'), defineUnit('mm', 0.1, 'mm'), { ...METERS, factor: 100 }],
  m: [METERS, defineUnit('ft', 0.3048, 'ft|feet')],
  'm/s': [
    defineUnit('m/s', 1, 'm/s|ms-1|mps'),
    defineUnit('km/h', 1 / 3.6, 'km/h|kph|kmh'),
    defineUnit('mph', 0.44704, 'mph'),
  ],
  '°': [defineUnit('°', 1, '[°?]|deg|degrees?')],
  '': [defineUnit('', 1, '|a\\.?u\\.?')],
};

function listQuantities(kind: InputKind): Quantity[] {
  return INPUT_KIND_DESCRIPTORS[kind].channels.flatMap(({ key, name, unit }): Quantity[] => {
    if (kind !== 'camera' || key !== 'value') {
      return [{ source: kind, channel: key, name, units: UNITS[unit] }];
    }
    return CAMERA_MEASURES.filter((measure) => measure !== 'rowLuminance').map((measure) => ({
      source: kind,
      channel: measure,
      name: `Camera ${measure}`,
      units: UNITS[measure === 'hue' ? '°' : ''],
    }));
  });
}

export const QUANTITIES: readonly Quantity[] = [
  { source: 'time', channel: TIME_CHANNEL, name: 'Time', units: UNITS.s },
  ...INPUT_KINDS.flatMap(listQuantities),
];

export function findQuantity(source: string | null, channel: string): Quantity | undefined {
  return QUANTITIES.find((quantity) => quantity.source === source && quantity.channel === channel);
}

/** Returns the unit of `units` that `text` spells, if any. */
export function findUnit(units: readonly Unit[], text: string): Unit | undefined {
  const spelling = normalizeUnit(text);
  return units.find((unit) => unit.pattern.test(spelling));
}

export function isKnownUnit(text: string): boolean {
  return text !== '' && findUnit(Object.values(UNITS).flat(), text) !== undefined;
}

function normalizeUnit(text: string): string {
  return (
    text
      // "Â" precedes "µ", "²" and "°" after a spreadsheet has read UTF-8 as Windows-1252.
      .replace(/[\sÂ^*·]/g, '')
      .normalize('NFKC')
      .replace(/−/g, '-')
      .replace(/\uFFFD/g, '?')
      .toLowerCase()
  );
}
