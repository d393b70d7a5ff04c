import { STATUS_BUFFER } from '../commonBuffers';
import {
  type BufferSource,
  type BuiltInSource,
  defineFormula,
  type ElementSource,
  type StepSource,
} from '../defineExperiment';
import {
  CAMERA_ELEMENTS,
  CLIPPING_BUFFER,
  IS_OVEREXPOSED,
  OVEREXPOSED_DETAIL,
  REGION_BUFFER,
} from './cameraParts';

export const STOPWATCH_BUFFERS: BufferSource[] = [
  CLIPPING_BUFFER,
  { id: 'exposureStatus', name: 'Exposure status' },
  { id: 'crossingTime', name: 'Crossing time', unit: 's' },
  { id: 'intervalSeconds', name: 'Interval', unit: 's' },
  { id: 'meanIntervalSeconds', name: 'Average interval', unit: 's' },
  { id: 'intervalDeviationSeconds', name: 'Standard deviation', unit: 's' },
  { id: 'elapsedSeconds', name: 'Stopwatch', unit: 's' },
  STATUS_BUFFER,
  REGION_BUFFER,
];

/** The steps that turn the event times in the buffer `eventTimeId` into intervals and statuses. */
export function defineStopwatchSteps(eventTimeId: string): StepSource[] {
  return [
    {
      op: 'timer',
      inputs: [eventTimeId],
      outputs: ['intervalSeconds', 'elapsedSeconds'],
      params: { mode: 'startStop' },
    },
    {
      op: 'average',
      inputs: ['intervalSeconds'],
      outputs: ['meanIntervalSeconds', 'intervalDeviationSeconds'],
    },
    defineFormula('status', 'elapsedSeconds == 0 ? 1 : elapsedSeconds == intervalSeconds ? 3 : 2'),
    defineFormula('exposureStatus', `${IS_OVEREXPOSED} ? 2 : 1`),
  ];
}

/** `trigger` names the event in the user's words. `triggerElements` show and set its limits. */
export function defineStopwatchViews(
  trigger: string,
  triggerElements: ElementSource[],
): BuiltInSource['views'] {
  const stopwatchElements: ElementSource[] = [
    { type: 'value', label: 'Time', bindings: ['elapsedSeconds'], decimals: 3, prominent: true },
    {
      type: 'info',
      bindings: ['status'],
      options: ['Ready', 'Waiting', 'Running', 'Stopped'],
      optionTones: ['neutral', 'neutral', 'good', 'good'],
      optionDetails: [
        `Starts and stops when ${trigger}.`,
        `Starts when ${trigger}.`,
        `Stops when ${trigger}.`,
        `Starts again when ${trigger}.`,
      ],
    },
  ];
  const clippingStatus: ElementSource = {
    type: 'info',
    label: 'Exposure',
    bindings: ['exposureStatus'],
    options: ['Ready', 'Not overexposed', 'Overexposed'],
    optionTones: ['neutral', 'good', 'warning'],
    optionDetails: ['', '', OVEREXPOSED_DETAIL],
  };
  const intervalElements: ElementSource[] = [
    { type: 'value', label: 'Average', bindings: ['meanIntervalSeconds'], decimals: 3 },
    { type: 'value', bindings: ['intervalDeviationSeconds'], decimals: 3 },
    { type: 'table', label: 'All intervals', bindings: ['intervalSeconds'], decimals: 3 },
  ];
  return [
    { title: 'Stopwatch', elements: [...stopwatchElements, ...triggerElements] },
    { title: 'Intervals', elements: intervalElements },
    { title: 'Camera', elements: [...CAMERA_ELEMENTS, clippingStatus] },
  ];
}
