export type ByteOrder = 'rgba' | 'bgra';

/** The pixels of one exposure, as the camera delivers them: sRGB, in the sensor's orientation. */
export interface CameraFrame {
  bytes: Uint8Array;
  byteOrder: ByteOrder;
  width: number;
  height: number;
  /** At least `4 * width`; the rest of a row is padding. */
  bytesPerRow: number;
  /** How the pixels are rotated from upright: `left` is 90° counterclockwise. */
  orientation: 'up' | 'right' | 'down' | 'left';
}

/** The upright pixel (x, y) starts at byte `originOffset + x * xStride + y * yStride`. */
export interface UprightLayout {
  width: number;
  height: number;
  originOffset: number;
  xStride: number;
  yStride: number;
}

export const BYTES_PER_PIXEL = 4;

export function getUprightLayout(frame: CameraFrame): UprightLayout {
  'worklet';
  const { width, height, bytesPerRow: row } = frame;
  const pixel = BYTES_PER_PIXEL;
  const lastColumnOffset = (width - 1) * pixel;
  const lastRowOffset = (height - 1) * row;
  const sideways = { width: height, height: width };
  switch (frame.orientation) {
    case 'up':
      return { width, height, originOffset: 0, xStride: pixel, yStride: row };
    case 'down': {
      const originOffset = lastRowOffset + lastColumnOffset;
      return { width, height, originOffset, xStride: -pixel, yStride: -row };
    }
    case 'left':
      return { ...sideways, originOffset: lastRowOffset, xStride: -row, yStride: pixel };
    case 'right':
      return { ...sideways, originOffset: lastColumnOffset, xStride: row, yStride: -pixel };
  }
}
