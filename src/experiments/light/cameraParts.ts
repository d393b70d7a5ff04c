import {
  DEFAULT_REGION_PERCENT,
  MAX_REGION_PERCENT,
  MIN_REGION_PERCENT,
} from '@/core/camera/cameraInput';
import type { CameraMeasure } from '@/core/experiment/inputKinds';
import type { BufferSource, BuiltInSource, ElementSource } from '../defineExperiment';

/** A formula that is true when too many pixels are saturated for a reliable value. */
export const IS_OVEREXPOSED = 'clipping > 0.02';
export const OVEREXPOSED_DETAIL =
  'Part of the picture is too bright for the camera. Press Pause, point at the brightest spot and press Play.';

/** One input per measure, writing the buffer of the same name. The first also writes the rest. */
export function defineCameraInputs(
  measures: readonly CameraMeasure[],
  rateHz = 30,
): BuiltInSource['inputs'] {
  return measures.map((measure, index) => ({
    id: `input${index + 1}`,
    kind: 'camera',
    rateHz,
    cameraMeasure: measure,
    cameraRegion: 'regionPercent',
    outputs: { value: measure, ...(index === 0 && { t: 'time', clipping: 'clipping' }) },
  }));
}

export const CLIPPING_BUFFER: BufferSource = { id: 'clipping', name: 'Overexposed fraction' };
export const REGION_BUFFER: BufferSource = {
  id: 'regionPercent',
  name: 'Measured area',
  unit: '%',
  initialValue: DEFAULT_REGION_PERCENT,
};

export const REGION_SLIDER: ElementSource = {
  type: 'slider',
  bindings: ['regionPercent'],
  min: MIN_REGION_PERCENT,
  max: MAX_REGION_PERCENT,
  step: 5,
  decimals: 0,
};

export const CAMERA_ELEMENTS: ElementSource[] = [{ type: 'camera' }, REGION_SLIDER];
