import {
  LongestSegmentSearch,
  MAX_WINDOW_SAMPLE_COUNT,
  type SegmentSearch,
  WindowSearch,
} from '../../oscillation/segmentSearch';
import type { StableSegment } from '../../oscillation/StableSegment';
import { planWindow, type WindowAnalyzer } from '../planWindow';
import type { OperationDescriptor } from '../types';

export const PERIODICITY_STATUS = { none: 0, fewCycles: 1, steady: 2, irregular: 3, ended: 4 };

const MAX_SECONDS = 3600;
const MIN_STEADY_CYCLE_COUNT = 5;
const MAX_STEADY_RELATIVE_UNCERTAINTY = 0.005;
/** The `window` mode starts afresh each time, so it runs only this often per window length. */
const EVALUATIONS_PER_WINDOW = 40;

const OUTPUT_PORTS = [
  { name: 'Period', unit: 's' },
  { name: 'Uncertainty', unit: 's' },
  { name: 'Amplitude', unit: '{0}' },
  { name: 'Status' },
  { name: 'Cycles' },
  { name: 'Damping', unit: '1/s' },
];

export const periodicity: OperationDescriptor = {
  id: 'periodicity',
  name: 'Period',
  group: 'Waves',
  help: 'Finds how long one cycle of a repeating signal takes.',
  details:
    'Takes the first significant peak of the mean-free, normalised autocorrelation along the ' +
    'dominant axis, and refines it by regression on the phase of every undisturbed cycle. It ' +
    'answers from two clean periods on, and yields NaN for noise. The uncertainty is one standard ' +
    'deviation; the amplitude is that of the fundamental, and falls as exp(−damping · t). ' +
    'Status: 0 no oscillation, 1 fewer than ' +
    `${MIN_STEADY_CYCLE_COUNT} cycles, 2 steady, 3 irregular (uncertain by more than ` +
    `${100 * MAX_STEADY_RELATIVE_UNCERTAINTY} %), 4 steady but ended. The window holds at most ` +
    `${MAX_WINDOW_SAMPLE_COUNT} samples. \`longestStableSegment\` follows an oscillation beyond the ` +
    'window, and keeps the longest one since the last resume.',
  inputs: [
    { name: 'Signal', kinds: ['stream'] },
    { name: 'Second axis', kinds: ['stream'], isOptional: true },
    { name: 'Third axis', kinds: ['stream'], isOptional: true },
  ],
  outputs: OUTPUT_PORTS,
  parameters: [
    {
      key: 'mode',
      name: 'Measure',
      help: 'The longest steady stretch keeps its result when you catch the phone.',
      type: 'choice',
      defaultValue: 'window',
      choices: [
        { value: 'window', name: 'The latest seconds' },
        { value: 'longestStableSegment', name: 'The longest steady stretch' },
      ],
    },
    {
      key: 'windowSeconds',
      name: 'Window',
      help: 'How far to look back. It must hold at least two periods.',
      type: 'number',
      defaultValue: 10,
      min: 0.01,
      max: MAX_SECONDS,
      unit: 's',
    },
    {
      key: 'minPeriodSeconds',
      name: 'Shortest period',
      help: 'Faster vibrations are ignored.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: MAX_SECONDS,
      unit: 's',
    },
    {
      key: 'maxPeriodSeconds',
      name: 'Longest period',
      help: 'Slower motions are ignored.',
      type: 'number',
      defaultValue: MAX_SECONDS,
      min: 0,
      max: MAX_SECONDS,
      unit: 's',
    },
  ],
  plan({ params }) {
    const windowSeconds = params.getNumber('windowSeconds');
    const minPeriodSeconds = params.getNumber('minPeriodSeconds');
    const maxPeriodSeconds = params.getNumber('maxPeriodSeconds');
    if (minPeriodSeconds >= maxPeriodSeconds) {
      return { mode: 'error', message: 'The longest period must be above the shortest period.' };
    }
    const options = { windowSeconds, minPeriodSeconds, maxPeriodSeconds };
    const isWindowMode = params.getString('mode') === 'window';
    return planWindow({
      outputs: OUTPUT_PORTS.map(() => ({ kind: 'stream' })),
      windowSeconds,
      sampleCount: MAX_WINDOW_SAMPLE_COUNT,
      hopSeconds: isWindowMode ? Math.min(1, windowSeconds / EVALUATIONS_PER_WINDOW) : 0,
      createAnalyzer: () =>
        createAnalyzer(() =>
          isWindowMode ? new WindowSearch(options) : new LongestSegmentSearch(options),
        ),
    });
  },
};

function createAnalyzer(createSearch: () => SegmentSearch): WindowAnalyzer {
  let search = createSearch();
  return {
    analyze: (window) => toOutputs(search.update(window)),
    startSegment() {
      search = createSearch();
    },
  };
}

function toOutputs(segment: StableSegment | undefined): number[] {
  if (!segment?.estimate) return [NaN, NaN, NaN, PERIODICITY_STATUS.none, 0, NaN];
  const { periodSeconds, uncertaintySeconds, amplitude, cycleCount, dampingRate } =
    segment.estimate;
  const status = getStatus(cycleCount, uncertaintySeconds / periodSeconds, segment.hasEnded);
  return [periodSeconds, uncertaintySeconds, amplitude, status, cycleCount, dampingRate];
}

function getStatus(cycleCount: number, relativeUncertainty: number, hasEnded: boolean): number {
  if (cycleCount < MIN_STEADY_CYCLE_COUNT) return PERIODICITY_STATUS.fewCycles;
  if (relativeUncertainty > MAX_STEADY_RELATIVE_UNCERTAINTY) return PERIODICITY_STATUS.irregular;
  return hasEnded ? PERIODICITY_STATUS.ended : PERIODICITY_STATUS.steady;
}
