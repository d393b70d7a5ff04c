import { BYTES_PER_PIXEL, type CameraFrame, getUprightLayout } from './CameraFrame';

/** An upright picture without row padding. It owns its bytes, so it outlives the frame. */
export type Thumbnail = Pick<CameraFrame, 'bytes' | 'byteOrder' | 'width' | 'height'>;

const MAX_SIDE_LENGTH = 320;

export function createThumbnail(frame: CameraFrame): Thumbnail {
  'worklet';
  const layout = getUprightLayout(frame);
  const step = Math.ceil(Math.max(layout.width, layout.height) / MAX_SIDE_LENGTH);
  const width = Math.floor(layout.width / step);
  const height = Math.floor(layout.height / step);
  const { buffer, byteOffset, length } = frame.bytes;
  const source = new Uint32Array(buffer, byteOffset, Math.floor(length / BYTES_PER_PIXEL));
  const pixels = new Uint32Array(width * height);
  const columnStep = (step * layout.xStride) / BYTES_PER_PIXEL;

  for (let y = 0; y < height; y++) {
    let sourceIndex = (layout.originOffset + y * step * layout.yStride) / BYTES_PER_PIXEL;
    for (let i = y * width, endIndex = i + width; i < endIndex; i++) {
      pixels[i] = source[sourceIndex];
      sourceIndex += columnStep;
    }
  }
  return { bytes: new Uint8Array(pixels.buffer), byteOrder: frame.byteOrder, width, height };
}
