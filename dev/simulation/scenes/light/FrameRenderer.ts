import { BYTES_PER_PIXEL, type ByteOrder, type CameraFrame } from '@/core/camera/CameraFrame';
import type { Random } from '../../Random';

/** Linear light, in which 1 saturates the sensor. */
export type Color = readonly [red: number, green: number, blue: number];

/** A still picture whose strength varies in time. What the camera sees is the sum of the layers. */
export interface Layer {
  /** `x` and `y` run from 0 to 1, from the top left of the upright picture. */
  getColor(x: number, y: number): Color;
  getWeight(seconds: number): number;
}

export interface FrameFormat {
  /** Of the upright picture. */
  width: number;
  height: number;
  byteOrder: ByteOrder;
}

const ROW_PADDING_BYTES = 24;
/** Bright, so that a reader that ignores `bytesPerRow` gets visibly wrong results. */
const PADDING_VALUE = 255;
/** Width of the uniform noise on each pixel, in 8-bit levels. */
const NOISE_LEVELS = 3;
const ENCODING_STEP_COUNT = 4095;

const ENCODED_LEVELS = new Float32Array(ENCODING_STEP_COUNT + 1).map((_, step) => {
  const linear = step / ENCODING_STEP_COUNT;
  return 255 * (linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055);
});

/** Renders frames as a phone held upright delivers them: sideways, padded, sRGB and noisy. */
export class FrameRenderer {
  /** For each layer, three channels per pixel, in the order of the frame's rows. */
  private readonly layerPixels: Float32Array[];

  constructor(
    layers: readonly Layer[],
    private readonly format: FrameFormat,
    private readonly random: Random,
  ) {
    const { width, height, byteOrder } = format;
    this.layerPixels = layers.map((layer) => {
      const pixels = new Float32Array(3 * width * height);
      for (let row = 0; row < width; row++) {
        for (let column = 0; column < height; column++) {
          const [red, green, blue] = layer.getColor(
            1 - (row + 0.5) / width,
            (column + 0.5) / height,
          );
          const channels = byteOrder === 'rgba' ? [red, green, blue] : [blue, green, red];
          pixels.set(channels, 3 * (row * height + column));
        }
      }
      return pixels;
    });
  }

  render(weights: readonly number[]): CameraFrame {
    const { width: height, height: width, byteOrder } = this.format;
    const bytesPerRow = width * BYTES_PER_PIXEL + ROW_PADDING_BYTES;
    const levels = new Uint8ClampedArray(bytesPerRow * height).fill(PADDING_VALUE);
    const light = this.mixLayers(weights);
    for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
      const row = (pixelIndex / width) | 0;
      const offset = pixelIndex * BYTES_PER_PIXEL + row * ROW_PADDING_BYTES;
      const noise = NOISE_LEVELS * (this.random.getUniform() - 0.5);
      for (let channel = 0; channel < 3; channel++) {
        const linear = light[3 * pixelIndex + channel];
        if (linear >= 1) continue;
        levels[offset + channel] = ENCODED_LEVELS[(linear * ENCODING_STEP_COUNT + 0.5) | 0] + noise;
      }
    }
    const bytes = new Uint8Array(levels.buffer);
    return { bytes, byteOrder, width, height, bytesPerRow, orientation: 'left' };
  }

  private mixLayers(weights: readonly number[]): Float32Array {
    const light = new Float32Array(this.layerPixels[0].length);
    this.layerPixels.forEach((pixels, layerIndex) => {
      const weight = weights[layerIndex];
      if (weight === 0) return;
      for (let i = 0, count = light.length; i < count; i++) light[i] += weight * pixels[i];
    });
    return light;
  }
}
