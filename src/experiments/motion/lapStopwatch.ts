import { STATUS_BUFFER } from '../commonBuffers';
import {
  type BufferSource,
  type BuiltInSource,
  defineFormula,
  type ElementSource,
  type StepSource,
} from '../defineExperiment';

/** Follow a `threshold` step that writes `eventTime`. */
export const LAP_STEPS: StepSource[] = [
  {
    op: 'timer',
    inputs: ['eventTime'],
    outputs: ['intervalSeconds', 'elapsedSeconds'],
    params: { mode: 'lap' },
  },
  { op: 'average', inputs: ['intervalSeconds'], outputs: ['meanIntervalSeconds'] },
  { op: 'count', inputs: ['eventTime'], outputs: ['eventCount'] },
  defineFormula('status', 'min(eventCount, 2)'),
];

export const LAP_BUFFERS: BufferSource[] = [
  { id: 'eventTime', name: 'Time of event', unit: 's' },
  { id: 'eventCount', name: 'Events' },
  STATUS_BUFFER,
  { id: 'intervalSeconds', name: 'Interval', unit: 's' },
  { id: 'elapsedSeconds', name: 'Running', unit: 's', maxLength: 10 },
  { id: 'meanIntervalSeconds', name: 'Mean interval', unit: 's' },
];

interface LapViewOptions {
  /** Tells the user how to cause the first event. */
  instruction: string;
  /** What one event is called, in the singular. */
  eventName: string;
  decimals: number;
  /** The graph of the signal, and the slider that sets its `thresholdLevel`. */
  graph: Omit<ElementSource, 'type'>;
  slider: Omit<ElementSource, 'type'>;
}

export function defineLapViews(options: LapViewOptions): BuiltInSource['views'] {
  const { instruction, eventName, decimals, graph, slider } = options;
  return [
    {
      title: 'Stopwatch',
      elements: [
        {
          type: 'value',
          label: 'Last interval',
          bindings: ['intervalSeconds'],
          prominent: true,
          decimals,
        },
        {
          type: 'info',
          bindings: ['status'],
          options: ['Waiting', 'Started', 'Timing'],
          optionTones: ['neutral', 'good', 'good'],
          optionDetails: [
            instruction,
            `The next ${eventName} ends the first interval.`,
            `Each ${eventName} ends one interval and starts the next.`,
          ],
        },
        { type: 'value', bindings: ['elapsedSeconds'], decimals: 1 },
        { type: 'value', bindings: ['meanIntervalSeconds'], decimals },
        { type: 'graph', levelBindings: ['thresholdLevel'], ...graph },
        { type: 'slider', bindings: ['thresholdLevel'], ...slider },
      ],
    },
    {
      title: 'Intervals',
      elements: [
        { type: 'table', label: 'Intervals', bindings: ['intervalSeconds'], decimals },
        { type: 'graph', bindings: ['intervalSeconds'], graphStyle: 'points', colorIndex: 1 },
      ],
    },
  ];
}
