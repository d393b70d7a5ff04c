import { strToU8, zipSync } from 'fflate';

/** Microphone → FFT → graph, with only the required fields of the file format, all filled in. */
export function createSpectrumFile(changes = {}) {
  return {
    id: 'spectrum',
    title: 'Tuning fork',
    category: 'Acoustics',
    description: 'Finds the pitch',
    builtIn: false,
    inputs: [
      { id: 'in', kind: 'microphone', rateHz: 0, cameraMeasure: null, outputs: { value: 'sound' } },
    ],
    buffers: [
      { id: 'sound', name: 'Sound', maxLength: 0, unit: '' },
      { id: 'spectrum', name: 'Spectrum', maxLength: 0, unit: '' },
      { id: 'frequency', name: 'Frequency', maxLength: 0, unit: 'Hz' },
    ],
    steps: [
      { id: 's', op: 'fft', inputs: ['sound'], outputs: ['spectrum', 'frequency'], params: null },
    ],
    views: [
      {
        id: 'v',
        title: '',
        elements: [
          {
            id: 'e',
            type: 'graph',
            bindings: ['frequency', 'spectrum'],
            label: '',
            unit: '',
            decimals: 0,
            min: 0,
            max: 0,
            step: 0,
            options: [],
            coordFormat: null,
          },
        ],
      },
    ],
    createdAt: '',
    updatedAt: '',
    schemaVersion: 1,
    ...changes,
  };
}

export const encodeJson = (json) => strToU8(JSON.stringify(json, null, 2));

export const zipExperiment = (json) => zipSync({ 'experiment.json': encodeJson(json) });
