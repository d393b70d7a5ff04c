import type { Frame } from '../../buffers/FrameBuffer';
import { getLocalBackground, interpolatePeak } from '../../signal/peaks';
import type { OperationDescriptor } from '../types';

const CANDIDATE_COUNT = 5;
const BACKGROUND_RADIUS = 120;

export const peak: OperationDescriptor = {
  id: 'peak',
  name: 'Clear peak',
  group: 'Waves',
  help: 'Finds the highest peak that stands out from its surroundings, such as an echo.',
  details:
    `Of the ${CANDIDATE_COUNT} highest local maxima of an array, the highest that is at least ` +
    `\`minRatio\` times the median of the ${2 * BACKGROUND_RADIUS + 1} values around it, ` +
    'interpolated by a parabola. NaN if there is none. The ends of the array are no peaks.',
  inputs: [{ name: 'Values', kinds: ['array'] }],
  outputs: [{ name: 'Position of the peak' }, { name: 'Height of the peak', unit: '{0}' }],
  parameters: [
    {
      key: 'minRatio',
      name: 'Contrast needed',
      help: 'How many times higher than its surroundings a peak must be.',
      type: 'number',
      defaultValue: 6,
      min: 1,
      max: 1e6,
    },
  ],
  plan: ({ params }) => ({
    mode: 'event',
    outputs: [{ kind: 'stream' }, { kind: 'stream' }],
    createProcessor: (emit) => ({
      process({ times, frames: [frame] }) {
        if (frame) emit(times[0], findClearPeak(frame, params.getNumber('minRatio')));
      },
    }),
  }),
};

function findClearPeak({ x, y }: Frame, minRatio: number): number[] {
  const maximumIndices: number[] = [];
  for (let i = 1, lastIndex = y.length - 1; i < lastIndex; i++) {
    if (y[i] > y[i - 1] && y[i] >= y[i + 1]) maximumIndices.push(i);
  }
  const index = maximumIndices
    .sort((a, b) => y[b] - y[a])
    .slice(0, CANDIDATE_COUNT)
    .find((i) => y[i] >= minRatio * getLocalBackground(y, i, BACKGROUND_RADIUS));
  if (index === undefined) return [NaN, NaN];
  const { offset, height } = interpolatePeak(y[index - 1], y[index], y[index + 1]);
  return [x[index] + (offset * (x[index + 1] - x[index - 1])) / 2, height];
}
