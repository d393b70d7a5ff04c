import { STANDARD_GRAVITY, TIME_CHANNEL } from '../experiment/inputKinds';
import type { Experiment } from '../experiment/schema';
import { getTypicalMagnitude, inferPressureUnit, inferTimeUnit } from './inferUnits';
import { matchExport } from './matchExport';
import { getSensorLabel } from './matchInputs';
import { isTimeHeader, parseHeader } from './parseHeader';
import { findQuantity, findUnit } from './quantities';
import { type HeaderMatch, recognizeHeader } from './recognizeHeader';
import type {
  ColumnMapping,
  ColumnRole,
  Recording,
  RecordingColumn,
  RecordingTable,
} from './types';

export interface Detection {
  mapping: ColumnMapping;
  /** The experiment that exported the recording, if it is one of ours. */
  sourceExperiment: Experiment | undefined;
  /** Choices that the files left open, in the user's words. */
  notes: string[];
}

type Roles = Map<RecordingColumn, ColumnRole>;

/** Physics Toolbox's names, which it often writes without their units. */
const TOOLBOX_HEADER_PATTERN = /^[awb][xyz]$/i;
/** Columns that only Physics Toolbox writes beside its "ax", "ay" and "az". */
const TOOLBOX_COMPANION_PATTERN = /^(at|atotal|gf[xyz])\b/i;
const SIGN_NOTE =
  "This app's iPhone version can write acceleration with the opposite sign. If the phone lay " +
  'face up and z is negative, reverse the sign.';

/** Says what each column holds. `experiments` lets it recognise their exports. */
export function detectMapping(recording: Recording, experiments: readonly Experiment[]): Detection {
  const mapping: Roles = new Map();
  const notes = new Set(recording.unreadableFiles);
  let sourceExperiment: Experiment | undefined;
  // Beside a table with times, one without holds results, such as a spectrum.
  const timedTables = recording.tables.filter((table) => detectTimeRoles(table).size > 0);
  const tables = timedTables.length > 0 ? timedTables : [...recording.tables];
  tables.sort((a, b) => Number(isUncalibrated(a)) - Number(isUncalibrated(b)));

  for (const table of tables) {
    const ownExport = matchExport(table, experiments);
    sourceExperiment ??= ownExport?.experiment;
    const roles = detectRoles(table, recording.hasAppleConvention ?? false);
    for (const [column, role] of ownExport?.roles ?? []) {
      roles.delete(column);
      if (role && !isSourceTaken(mapping, role, table)) mapping.set(column, role);
    }
    for (const [column, role] of roles) {
      const isTaken = isSourceTaken(mapping, role, table) || isRoleTaken(mapping, role);
      if (!isTaken) mapping.set(column, role);
      else if (!isUncalibrated(table) && !ownExport) notes.add(describeDuplicate(role, table));
    }
    for (const { kind } of ownExport?.untimedInputs ?? []) {
      notes.add(`${getSensorLabel(kind)} data was exported without its times, so it is not used.`);
    }
    if (hasUncertainSign(table, recording, roles)) notes.add(SIGN_NOTE);
  }
  return { mapping, sourceExperiment, notes: [...notes] };
}

function detectRoles(table: RecordingTable, hasAppleConvention: boolean): Roles {
  const roles = detectTimeRoles(table);
  const matches = new Map<RecordingColumn, HeaderMatch>();
  for (const column of table.columns) {
    const header = column.header === 'I' ? 'Illuminance' : column.header;
    const match = recognizeHeader(parseHeader(header), table.fileName);
    if (match && !roles.has(column) && !isTimeHeader(header)) matches.set(column, match);
  }
  const hasPosition = [...matches.values()].some(({ channel }) => channel === 'latitude');

  for (const [column, match] of matches) {
    if (match.source === 'location' && !hasPosition) continue;
    const { name } = parseHeader(column.header);
    const axes = [...matches.keys()].filter((other) => parseHeader(other.header).name === name);
    const unit = detectUnit(table, column, match, axes);
    const role = { source: match.source, channel: match.channel, unit, isInverted: false };
    if (match.source === 'accelerometer' && !match.isNamed && !hasGravity(table, axes, unit)) {
      role.source = 'linearAcceleration';
    }
    const isAcceleration = role.source === 'accelerometer' || role.source === 'linearAcceleration';
    if (isAcceleration && isSensorLogger(table)) {
      // Its Accelerometer.csv has gravity removed. iOS gives the uncalibrated values in g.
      if (!/total|uncalibrated/i.test(table.fileName)) role.source = 'linearAcceleration';
      if (hasAppleConvention && isUncalibrated(table)) role.unit = 'g';
      role.isInverted = hasAppleConvention;
    }
    roles.set(column, role);
  }
  return roles;
}

function detectTimeRoles({ columns }: RecordingTable): Roles {
  const timeUnits = findQuantity('time', TIME_CHANNEL)?.units ?? [];
  const getWrittenUnit = ({ header }: RecordingColumn): string | undefined =>
    findUnit(timeUnits, parseHeader(header).unit)?.symbol;
  const timeColumns =
    [
      columns.filter(isElapsedColumn),
      columns.filter(({ header }) => isTimeHeader(header)),
      columns.filter((column) => column.isClockTime || getWrittenUnit(column)).slice(0, 1),
    ].find((candidates) => candidates.length > 0) ?? [];

  return new Map(
    timeColumns.map((column) => {
      const { name, unit: unitText } = parseHeader(column.header);
      const namedUnit = findUnit(timeUnits, unitText || name.split(' ')[0]);
      const inferredUnit = unitText ? null : inferTimeUnit(column);
      const unit = column.isClockTime ? 's' : (namedUnit?.symbol ?? inferredUnit);
      return [column, { source: 'time', channel: TIME_CHANNEL, unit, isInverted: false }];
    }),
  );
}

/** Returns `null` unless the header, the app that wrote it or the values prove the unit. */
function detectUnit(
  table: RecordingTable,
  column: RecordingColumn,
  { source, channel }: HeaderMatch,
  axes: readonly RecordingColumn[],
): string | null {
  const units = findQuantity(source, channel)?.units;
  if (!units) return null;
  const { name, unit: unitText } = parseHeader(column.header);
  if (unitText) return findUnit(units, unitText)?.symbol ?? null;
  if (name === 'gf' || name === 'g force') return 'g';
  if (source === 'pressure') return inferPressureUnit(column);

  const isAbout = (magnitude: number): boolean =>
    source === 'accelerometer' && Math.abs(getTypicalMagnitude(axes) / magnitude - 1) < 0.2;
  const mayBeInG = isAbout(1) && !isPhysicsToolbox(table);
  const hasDefaultUnit =
    units.length === 1 ||
    source === 'location' ||
    isSensorLogger(table) ||
    (TOOLBOX_HEADER_PATTERN.test(column.header) && !mayBeInG) ||
    isAbout(STANDARD_GRAVITY);
  return hasDefaultUnit ? units[0].symbol : null;
}

function hasGravity(
  table: RecordingTable,
  axes: readonly RecordingColumn[],
  unit: string | null,
): boolean {
  if (unit === null) return true;
  if (isPhysicsToolbox(table)) return false;
  return getTypicalMagnitude(axes) > (unit === 'g' ? 1 : STANDARD_GRAVITY) / 2;
}

/** A sensor's channels must come from one table, since they share its times. */
function isSourceTaken(mapping: Roles, { source }: ColumnRole, table: RecordingTable): boolean {
  if (source === 'time' || source === null) return false;
  return [...mapping].some(
    ([column, role]) => role.source === source && !table.columns.includes(column),
  );
}

function isRoleTaken(mapping: Roles, { source, channel }: ColumnRole): boolean {
  if (source === 'time' || source === null) return false;
  return [...mapping.values()].some((role) => role.source === source && role.channel === channel);
}

function describeDuplicate({ source, channel }: ColumnRole, table: RecordingTable): string {
  const name = findQuantity(source, channel)?.name.replace(/ [xyz]$/, '');
  return `${name} appears again in ${table.fileName}. The first one is used.`;
}

function hasUncertainSign(table: RecordingTable, recording: Recording, roles: Roles): boolean {
  const hasAcceleration = [...roles.values()].some(({ source }) => /accel/i.test(source ?? ''));
  const isAppleToolbox = table.columns.some(({ header }) => header === 'gFTotal');
  // Only Android writes TotalAcceleration.csv.
  const lacksMetadata = recording.hasAppleConvention === null && !/total/i.test(table.fileName);
  return hasAcceleration && (isAppleToolbox || (isSensorLogger(table) && lacksMetadata));
}

function isElapsedColumn({ header }: RecordingColumn): boolean {
  return parseHeader(header).name === 'seconds elapsed';
}

function isPhysicsToolbox({ columns }: RecordingTable): boolean {
  return columns.some(({ header }) => TOOLBOX_COMPANION_PATTERN.test(header));
}

function isSensorLogger({ columns }: RecordingTable): boolean {
  return columns.some(isElapsedColumn);
}

function isUncalibrated({ fileName }: RecordingTable): boolean {
  return /uncalibrated/i.test(fileName);
}
