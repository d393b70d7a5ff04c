import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

/** Rows of 4 bytes per pixel, without padding. */
interface Bitmap {
  bytes: Uint8Array;
  byteOrder: 'rgba' | 'bgra';
  width: number;
  height: number;
}

/** Returns a copy of `bitmap` as a Skia image, which is released once it has been replaced. */
export function useSkiaImage(bitmap: Bitmap): SkImage | null {
  const image = useMemo(() => createSkiaImage(bitmap), [bitmap]);
  useEffect(() => () => disposeAfterNextFrame(image), [image]);
  return image;
}

function createSkiaImage({ bytes, byteOrder, width, height }: Bitmap): SkImage | null {
  const data = Skia.Data.fromBytes(bytes);
  const colorType = byteOrder === 'rgba' ? ColorType.RGBA_8888 : ColorType.BGRA_8888;
  const info = { width, height, colorType, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(info, data, 4 * width);
  data.dispose();
  return image;
}

/** The canvas may already have scheduled a frame that still draws `image`. */
function disposeAfterNextFrame(image: SkImage | null): void {
  requestAnimationFrame(() => requestAnimationFrame(() => image?.dispose()));
}
