import type { ByteOrder } from '@/core/camera/CameraFrame';
import { createCameraBatch, getMeasuredArea } from '@/core/camera/cameraInput';
import { type AreaMeasures, measureArea } from '@/core/camera/measureFrame';
import { Emitter } from '@/core/common/Emitter';
import { getRequestedRateHz } from '@/core/experiment/inputKinds';
import type { SignalFactory } from '../../Scene';
import { FrameRenderer, type Layer } from './FrameRenderer';

const MAX_RATE_HZ = 60;
/** Each layer's weight is averaged over this many instants of an exposure. */
const EXPOSURE_STEP_COUNT = 200;
/** Standard deviation of the gain from frame to frame. */
const GAIN_NOISE = 0.003;
/** Small, to keep simulations fast. A row needs its resolution in one direction only. */
const REGION_FRAME_SIZE = { width: 18, height: 24 };
const ROW_FRAME_SIZE = { width: 360, height: 3 };

/** What was in front of the simulated camera during a frame. */
export interface Exposure {
  layers: readonly Layer[];
  weights: readonly number[];
}

/** The latest exposure of each batch, for the simulated preview. */
export const exposures = new Emitter<Exposure>();

/**
 * Films `layers` with the shutter open for the whole frame interval. The frames are pixel buffers,
 * measured by the same functions as on the phone.
 */
export function sampleCamera(layers: readonly Layer[], byteOrder: ByteOrder): SignalFactory {
  return ({ input, random, getOperandValue }) => {
    const rateHz = Math.min(MAX_RATE_HZ, getRequestedRateHz(input));
    const size = input.cameraMeasure === 'rowLuminance' ? ROW_FRAME_SIZE : REGION_FRAME_SIZE;
    const renderer = new FrameRenderer(layers, { ...size, byteOrder }, random);
    const phase = random.getUniform();
    let frameIndex = 0;

    return (endSeconds) => {
      const times: number[] = [];
      const measuresByFrame: AreaMeasures[] = [];
      const area = getMeasuredArea(input, getOperandValue);
      let weights: number[] = [];
      for (; (frameIndex + phase + 1) / rateHz <= endSeconds; frameIndex++) {
        const startSeconds = (frameIndex + phase) / rateHz;
        const gain = 1 + random.getGaussian(GAIN_NOISE);
        weights = layers.map((layer) => gain * getMeanWeight(layer, startSeconds, 1 / rateHz));
        times.push(startSeconds + 0.5 / rateHz);
        measuresByFrame.push(measureArea(renderer.render(weights), area));
      }
      if (times.length > 0) exposures.emit({ layers, weights });
      return createCameraBatch(input, times, measuresByFrame);
    };
  };
}

function getMeanWeight(layer: Layer, startSeconds: number, durationSeconds: number): number {
  let sum = 0;
  for (let step = 0; step < EXPOSURE_STEP_COUNT; step++) {
    sum += layer.getWeight(startSeconds + ((step + 0.5) * durationSeconds) / EXPOSURE_STEP_COUNT);
  }
  return sum / EXPOSURE_STEP_COUNT;
}
