import { NUMBER_KINDS, type OperationDescriptor } from '../types';
import { CrossingDetector, type CrossingOptions } from './CrossingDetector';
import { MAX_PER_SAMPLE_RATE_HZ } from './planReduction';

const MAX_LEVEL = 1e9;
const MAX_WAIT_SECONDS = 3600;

export const threshold: OperationDescriptor = {
  id: 'threshold',
  name: 'Threshold',
  group: 'Events',
  help: 'Notes the time whenever a value crosses a level or enters a range.',
  details:
    'Yields one result per crossing; the direction is 1 for rising and −1 for falling. With an ' +
    'upper level, `rising` means entering the range and `falling` leaving it, and a level above ' +
    'the upper level gives a range that wraps (330 to 30 is red). NaN is outside a range, and is ' +
    'otherwise skipped. After a crossing, the value must return past the level by `hysteresis`; ' +
    'for `both`, it must pass the level by half of that each time. The time is always that of ' +
    'the level itself, interpolated linearly unless the sensor reports only changes (proximity, ' +
    'light, location). The first sample, also after a pause, is no crossing.',
  inputs: [
    { name: 'Values', kinds: ['stream'] },
    { name: 'Level', kinds: NUMBER_KINDS },
    { name: 'Upper level', kinds: NUMBER_KINDS, isOptional: true },
  ],
  outputs: [{ name: 'Crossing time', unit: 's' }, { name: 'Direction' }],
  parameters: [
    {
      key: 'direction',
      name: 'Direction',
      help: 'Which crossings count.',
      type: 'choice',
      defaultValue: 'rising',
      choices: [
        { value: 'rising', name: 'Rising or entering' },
        { value: 'falling', name: 'Falling or leaving' },
        { value: 'both', name: 'Both' },
      ],
    },
    {
      key: 'hysteresis',
      name: 'Hysteresis',
      help: 'How far the value must go back before it counts again. Set it above the noise.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: MAX_LEVEL,
    },
    {
      key: 'holdOffSeconds',
      name: 'Hold-off',
      help: 'After a crossing, further ones are ignored for this long.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: MAX_WAIT_SECONDS,
      unit: 's',
    },
    {
      key: 'quietSeconds',
      name: 'Quiet time',
      help: 'A crossing counts only after this long without any, so a ringing clap counts once.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: MAX_WAIT_SECONDS,
      unit: 's',
    },
    {
      key: 'useMagnitude',
      name: 'Ignore the sign',
      help: 'Treats −3 like 3. Use it for sound and vibration.',
      type: 'boolean',
      defaultValue: false,
    },
    {
      key: 'interpolate',
      name: 'Time between samples',
      help: 'Estimates the time between two samples. Turn it off for a value that jumps.',
      type: 'boolean',
      defaultValue: true,
    },
    {
      key: 'wrapPeriod',
      name: 'Full circle',
      help: 'For a range of angles or hues, enter 360. Otherwise leave it at 0.',
      type: 'number',
      defaultValue: 0,
      min: 0,
      max: MAX_LEVEL,
    },
  ],
  plan({ operands, params }) {
    const options: CrossingOptions = {
      direction: params.getString('direction'),
      hysteresis: params.getNumber('hysteresis'),
      holdOffSeconds: params.getNumber('holdOffSeconds'),
      quietSeconds: params.getNumber('quietSeconds'),
      wrapPeriod: params.getNumber('wrapPeriod'),
      useMagnitude: params.getBoolean('useMagnitude'),
      interpolate: params.getBoolean('interpolate') && !operands[0].isSparse,
    };
    const minIntervalSeconds = Math.max(options.holdOffSeconds, options.quietSeconds);
    return {
      mode: 'event',
      outputs: [{ kind: 'stream' }, { kind: 'stream' }],
      // The cap makes a later reduction yield a result for every crossing, also of audio.
      rateHz: Math.min(operands[0].rateHz, 1 / minIntervalSeconds, MAX_PER_SAMPLE_RATE_HZ),
      createProcessor: (emit) => new CrossingDetector(options, emit),
    };
  },
};
