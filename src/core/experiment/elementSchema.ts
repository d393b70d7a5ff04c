import { z } from 'zod';
import { idSchema, longTextSchema, orNull, shortTextSchema, withDefault } from './schemaDefaults';

export const ELEMENT_TYPES = [
  'graph',
  'value',
  'slider',
  'dropdown',
  'toggle',
  'button',
  'info',
  'spectrogram',
  'vector',
  'dial',
  'table',
  'camera',
] as const;
export type ElementType = (typeof ELEMENT_TYPES)[number];

const bindingsSchema = withDefault(z.array(idSchema).max(12), []);
const flagSchema = withDefault(z.boolean(), false);

export const elementSchema = z.object({
  id: idSchema,
  type: z.enum(ELEMENT_TYPES),
  bindings: bindingsSchema,
  label: longTextSchema,
  unit: shortTextSchema,
  decimals: withDefault(z.int().min(0).max(12), 2),
  /** Slider and dial range, or a graph's y range. A range with `min` >= `max` is automatic. */
  min: withDefault(z.number(), 0),
  max: withDefault(z.number(), 0),
  step: withDefault(z.number().min(0), 0),
  /** Dropdown choices, or the text that a bound `info` or `value` shows for 0, 1, 2, … */
  options: withDefault(z.array(z.string().max(200)).max(50), []),
  /** Makes a `value` show its two bindings as latitude and longitude, initially in this format. */
  coordFormat: orNull(z.enum(['decimal', 'dms'])),

  /** Secondary text below the element. */
  caption: longTextSchema,
  /** Index of the first series color of a graph, or of the color dot of a value. */
  colorIndex: orNull(z.int().min(0).max(3)),

  /** value: large, on a card of its own. An optional second binding is the uncertainty. */
  prominent: flagSchema,
  /** value: `note` shows a frequency in Hz as a musical note and cents. */
  valueFormat: withDefault(z.enum(['number', 'note']), 'number'),

  /** info: the color of each option. */
  optionTones: withDefault(z.array(z.enum(['neutral', 'good', 'warning'])).max(50), []),
  /** info: a sentence for each option, in which `{1}` is the value of `bindings[1]`, and so on. */
  optionDetails: withDefault(z.array(z.string().max(400)).max(50), []),
  /** dropdown: the parameter value of each option. Defaults to the option's index. */
  optionValues: withDefault(z.array(z.number()).max(50), []),

  /** slider: logarithmic travel. graph: logarithmic y axis. */
  logScale: flagSchema,

  graphStyle: withDefault(z.enum(['line', 'points', 'steps']), 'line'),
  /** graph and spectrogram: range of the x or frequency axis; automatic if `xMin` >= `xMax`. */
  xMin: withDefault(z.number(), 0),
  xMax: withDefault(z.number(), 0),
  /** graph and spectrogram: a parameter that overrides `xMax`. */
  xMaxBinding: orNull(idSchema),
  /** graph: unit of the x axis of a single bound array. */
  xUnit: shortTextSchema,
  /** graph: a parameter that makes the x axis logarithmic while it is not 0. */
  logXBinding: orNull(idSchema),
  /** graph against time: show only the latest seconds; 0 shows everything. */
  windowSeconds: withDefault(z.number().min(0), 0),
  /** graph: one unit has the same length on both axes. */
  equalAxes: flagSchema,
  /** graph: one horizontal line, or two that enclose a band (which wraps if first > second). */
  levelBindings: bindingsSchema,
  /** graph: slope and optional intercept of a straight line drawn over the data. */
  lineBindings: bindingsSchema,

  dialStyle: withDefault(z.enum(['gauge', 'compass', 'level']), 'gauge'),
});

export type ViewElement = z.output<typeof elementSchema>;

export function isElementType(type: string): type is ElementType {
  return ELEMENT_TYPES.some((knownType) => knownType === type);
}

export function isControlType(type: string): boolean {
  return type === 'slider' || type === 'dropdown' || type === 'toggle';
}

/** Returns the id of every buffer that `element` reads or writes. */
export function getBoundBufferIds(element: Omit<ViewElement, 'type'>): string[] {
  const { bindings, levelBindings, lineBindings, logXBinding, xMaxBinding } = element;
  return [...bindings, ...levelBindings, ...lineBindings, logXBinding, xMaxBinding].filter(
    (bufferId) => bufferId !== null,
  );
}
