import { getBufferName } from '../buffers/DataBuffer';
import { getBuffer, type RunData } from '../buffers/RunData';
import type { ViewElement } from '../experiment/elementSchema';
import { getMainBinding } from '../experiment/views';
import { type CoordinateFormat, formatCoordinates } from './formatCoordinates';
import {
  appendUnit,
  formatMeasurement,
  formatNounCount,
  formatNumber,
  NO_VALUE,
} from './formatNumber';

type Buffers = Pick<RunData, 'buffers'>;

export interface Readout {
  /** The large text. */
  value: string;
  /** The small text after it: uncertainty and unit. */
  suffix: string;
}

export interface Status {
  text: string;
  detail: string;
  tone: 'neutral' | 'good' | 'warning';
}

const NOTE_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];
const A4_FREQUENCY_HZ = 440;
const A4_MIDI_NUMBER = 69;

/** Returns the element's label, or else the name of its main binding. */
export function getElementLabel(element: ViewElement, run: Buffers): string {
  const bufferId = getMainBinding(element);
  return element.label || (bufferId ? getBufferName(getBuffer(run, bufferId)) : '');
}

export function getElementUnit(element: ViewElement, run: Buffers): string {
  const bufferId = getMainBinding(element);
  return element.unit || (bufferId ? getBuffer(run, bufferId).definition.unit : '');
}

export function getBoundValues(bindings: readonly string[], run: Buffers): number[] {
  return bindings.map((bufferId) => getBuffer(run, bufferId).getLastValue());
}

/** Returns the text of a `value` element. */
export function getReadout(
  element: ViewElement,
  run: Buffers,
  coordinateFormat: CoordinateFormat | null = element.coordFormat,
): Readout {
  const [value, secondValue] = getBoundValues(element.bindings, run);
  const unit = getElementUnit(element, run);
  if (coordinateFormat && isCoordinateElement(element)) {
    return { value: formatCoordinates(value, secondValue, coordinateFormat), suffix: '' };
  }
  if (element.valueFormat === 'note') return formatNote(value);
  if (element.options.length > 0) return { value: element.options[value] ?? NO_VALUE, suffix: '' };
  if (Number.isFinite(value) && secondValue > 0) {
    const text = formatMeasurement(value, secondValue);
    return { value: text.value, suffix: appendUnit(`± ${text.uncertainty}`, unit) };
  }
  const text = formatNumber(value, element.decimals);
  if (unit !== '°') return { value: text, suffix: unit };
  // A small degree sign on the baseline reads as a stray dot.
  return { value: text === NO_VALUE ? text : appendUnit(text, unit), suffix: '' };
}

export function isCoordinateElement({ coordFormat, bindings }: ViewElement): boolean {
  return coordFormat !== null && bindings.length === 2;
}

export function isStatusElement({ type, bindings, options }: ViewElement): boolean {
  return type === 'info' && bindings.length > 0 && options.length > 0;
}

/** Returns the status of a bound `info` element. Without a value it shows option 0. */
export function getStatus(element: ViewElement, run: Buffers): Status {
  const values = getBoundValues(element.bindings, run);
  const index = element.options[values[0]] === undefined ? 0 : values[0];
  const detail = (element.optionDetails[index] ?? '').replace(/\{(\d)\}/g, (_, digit: string) =>
    formatNumber(values[Number(digit)], element.decimals),
  );
  return { text: element.options[index], detail, tone: element.optionTones[index] ?? 'neutral' };
}

/** Returns the confirmation for a button that adds table rows; empty while there is no row. */
export function describeKeptPoints({ bindings }: ViewElement, run: Buffers): string {
  const column = bindings.map((id) => getBuffer(run, id)).find(({ kind }) => kind === 'table');
  if (!column?.length) return '';
  return `${formatNounCount(column.length, 'point')} kept`;
}

/** Returns the unit as it follows a figure's title, where a lone degree sign is hard to see. */
export function formatTitleUnit(unit: string): string {
  return unit === '°' ? 'degrees' : unit;
}

/** Returns the parameter value of each option of a dropdown. */
export function getOptionValues({ options, optionValues }: ViewElement): number[] {
  return options.map((_, index) => optionValues[index] ?? index);
}

function formatNote(frequencyHz: number): Readout {
  const pitch = A4_MIDI_NUMBER + 12 * Math.log2(frequencyHz / A4_FREQUENCY_HZ);
  if (!Number.isFinite(pitch) || pitch < 0) return { value: NO_VALUE, suffix: '' };
  const midiNumber = Math.round(pitch);
  const cents = Math.round((pitch - midiNumber) * 100);
  return {
    value: `${NOTE_NAMES[midiNumber % 12]}${Math.floor(midiNumber / 12) - 1}`,
    suffix: `${cents < 0 ? '' : '+'}${formatNumber(cents, 0)} cents`,
  };
}

/** "Acceleration x" under the title "Acceleration" is "x". */
export function shortenSeriesName(name: string, title: string): string {
  return name.startsWith(`${title} `) ? name.slice(title.length + 1) : name;
}
