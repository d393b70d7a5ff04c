import type { ElementType, ViewElement } from '@/core/experiment/elementSchema';
import type { NumberLimits } from '../fields/NumberField';

type KeyOf<Value> = {
  [Key in keyof ViewElement]: ViewElement[Key] extends Value ? Key : never;
}[keyof ViewElement];

/** Describes the form field of one or two fields of an element. */
export type ElementSetting = { label: string; caption?: string } & (
  | { type: 'text'; key: 'label' | 'caption' | 'unit' | 'xUnit'; isMultiline?: boolean }
  | ({ type: 'number'; key: KeyOf<number> } & NumberLimits)
  | { type: 'range'; keys: ['min', 'max'] | ['xMin', 'xMax']; maxLabel: string }
  | { type: 'switch'; key: KeyOf<boolean> }
  | {
      type: 'choice';
      key: 'graphStyle' | 'dialStyle' | 'valueFormat' | 'coordFormat' | 'colorIndex';
      choices: [value: string | number | null, label: string][];
    }
  | { type: 'numberBindings'; key: 'levelBindings' | 'lineBindings'; secondLabel: string }
  | { type: 'parameterBinding'; key: 'logXBinding' | 'xMaxBinding' }
  | { type: 'options' }
);

const LABEL: ElementSetting = {
  type: 'text',
  key: 'label',
  label: 'Label',
  caption: 'Leave it empty to use the name of the data.',
};
const CAPTION: ElementSetting = { type: 'text', key: 'caption', label: 'Note below it' };
const UNIT: ElementSetting = {
  type: 'text',
  key: 'unit',
  label: 'Shown unit',
  caption: 'Leave it empty to use the unit of the data.',
};
const DECIMALS: ElementSetting = {
  type: 'number',
  key: 'decimals',
  label: 'Decimal places',
  isInteger: true,
  min: 0,
  max: 12,
};
const COLOR: ElementSetting = {
  type: 'choice',
  key: 'colorIndex',
  label: 'Colour',
  choices: [
    [null, 'Standard'],
    [0, 'Blue'],
    [1, 'Orange'],
    [2, 'Green'],
    [3, 'Purple'],
  ],
};
const RANGE: ElementSetting = {
  type: 'range',
  keys: ['min', 'max'],
  label: 'Minimum',
  maxLabel: 'Maximum',
};
const X_MAX_BINDING: ElementSetting = {
  type: 'parameterBinding',
  key: 'xMaxBinding',
  label: 'Control for the end of the axis',
};
const AUTOMATIC_RANGE_CAPTION = 'With both at 0, the range follows the data.';

/** The settings of each element type besides its bindings. `more` is collapsed at first. */
export const ELEMENT_SETTINGS: Record<
  ElementType,
  { main: ElementSetting[]; more: ElementSetting[] }
> = {
  graph: {
    main: [
      LABEL,
      {
        type: 'choice',
        key: 'graphStyle',
        label: 'Draw as',
        choices: [
          ['line', 'Line'],
          ['points', 'Points'],
          ['steps', 'Steps'],
        ],
      },
      {
        type: 'range',
        keys: ['xMin', 'xMax'],
        label: 'x from',
        maxLabel: 'x to',
        caption: AUTOMATIC_RANGE_CAPTION,
      },
    ],
    more: [
      { ...RANGE, label: 'y from', maxLabel: 'y to', caption: AUTOMATIC_RANGE_CAPTION },
      {
        type: 'number',
        key: 'windowSeconds',
        label: 'Latest seconds to show',
        caption: '0 shows the whole run.',
        min: 0,
      },
      { type: 'switch', key: 'logScale', label: 'Logarithmic y axis' },
      { type: 'parameterBinding', key: 'logXBinding', label: 'Switch for a logarithmic x axis' },
      X_MAX_BINDING,
      { type: 'switch', key: 'equalAxes', label: 'Same scale on both axes' },
      {
        type: 'numberBindings',
        key: 'levelBindings',
        label: 'Level line',
        secondLabel: 'Second level',
      },
      {
        type: 'numberBindings',
        key: 'lineBindings',
        label: 'Slope of a line',
        secondLabel: 'Intercept',
      },
      COLOR,
      UNIT,
      { type: 'text', key: 'xUnit', label: 'Unit of the x axis' },
      CAPTION,
    ],
  },
  value: {
    main: [
      LABEL,
      DECIMALS,
      { type: 'switch', key: 'prominent', label: 'Large, as the main result' },
    ],
    more: [
      UNIT,
      COLOR,
      {
        type: 'choice',
        key: 'valueFormat',
        label: 'Show as',
        choices: [
          ['number', 'A number'],
          ['note', 'A musical note'],
        ],
      },
      {
        type: 'choice',
        key: 'coordFormat',
        label: 'Coordinates',
        choices: [
          [null, 'Not coordinates'],
          ['decimal', 'Decimal degrees'],
          ['dms', 'Degrees, minutes, seconds'],
        ],
      },
      { type: 'options', label: 'Words instead of 0, 1, 2 …' },
      CAPTION,
    ],
  },
  slider: {
    main: [
      RANGE,
      {
        type: 'number',
        key: 'step',
        label: 'Step',
        caption: '0 follows the decimal places.',
        min: 0,
      },
    ],
    more: [
      { type: 'switch', key: 'logScale', label: 'Logarithmic' },
      DECIMALS,
      LABEL,
      UNIT,
      CAPTION,
    ],
  },
  dropdown: { main: [{ type: 'options', label: 'Choices' }], more: [LABEL, CAPTION] },
  toggle: { main: [], more: [LABEL, CAPTION] },
  button: { main: [LABEL], more: [CAPTION] },
  info: {
    main: [
      { type: 'text', key: 'label', label: 'Text', isMultiline: true },
      { type: 'options', label: 'Status for 0, 1, 2 …' },
    ],
    more: [DECIMALS, CAPTION],
  },
  spectrogram: {
    main: [
      LABEL,
      {
        type: 'range',
        keys: ['xMin', 'xMax'],
        label: 'Lowest frequency',
        maxLabel: 'Highest frequency',
        caption: AUTOMATIC_RANGE_CAPTION,
      },
    ],
    more: [
      {
        ...RANGE,
        label: 'Darkest value',
        maxLabel: 'Brightest value',
        caption: AUTOMATIC_RANGE_CAPTION,
      },
      { type: 'parameterBinding', key: 'logXBinding', label: 'Switch for a logarithmic axis' },
      X_MAX_BINDING,
      UNIT,
      { type: 'text', key: 'xUnit', label: 'Unit of the frequency axis' },
      CAPTION,
    ],
  },
  vector: {
    main: [LABEL],
    more: [
      { type: 'number', key: 'max', label: 'Value of a full-length arrow', min: 0 },
      DECIMALS,
      UNIT,
      CAPTION,
    ],
  },
  dial: {
    main: [
      LABEL,
      {
        type: 'choice',
        key: 'dialStyle',
        label: 'Kind',
        choices: [
          ['gauge', 'Gauge'],
          ['compass', 'Compass'],
          ['level', 'Spirit level'],
        ],
      },
      RANGE,
    ],
    more: [DECIMALS, UNIT, CAPTION],
  },
  table: { main: [LABEL, DECIMALS], more: [CAPTION] },
  camera: { main: [LABEL], more: [CAPTION] },
};
