import { TIME_BUFFER } from '../commonBuffers';
import type { BufferSource, BuiltInSource, ElementSource, StepSource } from '../defineExperiment';
import { defineFormula } from '../defineExperiment';

/** An hour of results at 10 per second. */
const HISTORY_LENGTH = 36_000;
/** About 20 minutes of an `envelope` step's values. */
export const ENVELOPE_LENGTH = 200_000;
/** Magnitude from which a sample counts as clipped. */
export const CLIPPING_LEVEL = 0.99;

export const MICROPHONE_INPUTS: BuiltInSource['inputs'] = [
  { id: 'input1', kind: 'microphone', outputs: { t: 'time', value: 'sound' } },
];

/** Returns the buffers that `MICROPHONE_INPUTS` write. */
export function defineSoundBuffers(maxLength: number): BufferSource[] {
  return [
    { ...TIME_BUFFER, maxLength },
    { id: 'sound', name: 'Sound', maxLength },
  ];
}

/** Steps hold their own windows, so the buffers keep only a short excerpt for export. */
export const SOUND_BUFFERS = defineSoundBuffers(4096);

export const SPEED_OF_SOUND_BUFFER: BufferSource = {
  id: 'speedOfSound',
  name: 'Speed of sound',
  unit: 'm/s',
  initialValue: 343,
};

export const SPEED_OF_SOUND_SLIDER: ElementSource = {
  type: 'slider',
  bindings: ['speedOfSound'],
  min: 320,
  max: 360,
  step: 0.1,
  decimals: 1,
  caption: '343 m/s at 20 °C, plus 0.6 m/s per degree',
};

/** A buffer for a result that arrives 10 times a second. */
export function defineHistory(id: string, name: string, unit = ''): BufferSource {
  return { id, name, unit, maxLength: HISTORY_LENGTH };
}

/** An oscilloscope trace of `sound`, in milliseconds. */
export function defineWaveform(durationSeconds: number): {
  buffers: BufferSource[];
  steps: StepSource[];
  graph: ElementSource;
} {
  return {
    buffers: [
      { id: 'waveform', name: 'Waveform' },
      { id: 'waveformSeconds', name: 'Waveform time', unit: 's' },
      { id: 'waveformMilliseconds', name: 'Time', unit: 'ms' },
    ],
    steps: [
      {
        op: 'trigger',
        inputs: ['sound'],
        outputs: ['waveform', 'waveformSeconds'],
        params: { durationSeconds },
      },
      defineFormula('waveformMilliseconds', '1000 * waveformSeconds'),
    ],
    graph: {
      type: 'graph',
      bindings: ['waveformMilliseconds', 'waveform'],
      xMax: 1000 * durationSeconds,
      colorIndex: 3,
    },
  };
}

/** The loudness against the threshold that a sound must pass, and the slider that sets it. */
export const THRESHOLD_ELEMENTS: ElementSource[] = [
  {
    type: 'graph',
    bindings: ['loudness'],
    levelBindings: ['thresholdLevel'],
    windowSeconds: 10,
    colorIndex: 3,
  },
  {
    type: 'slider',
    bindings: ['thresholdLevel'],
    min: 0.01,
    max: 1,
    step: 0.01,
    logScale: true,
    caption: 'Set the dashed line above the background noise and well below the peaks',
  },
];
