import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { SpectrogramImage } from '@/core/audio/spectrogram/SpectrogramImage';
import type { SpectrogramData } from '@/core/audio/spectrogram/SpectrogramModel';

/** Returns the columns as a Skia image, which is released once it has been replaced. */
export function useSpectrogramImage({ columns, imageWidth }: SpectrogramData): SkImage | null {
  const pixels = useMemo(() => new SpectrogramImage(imageWidth), [imageWidth]);
  const image = useMemo(() => createSkiaImage(pixels, columns), [pixels, columns]);
  useEffect(() => () => disposeAfterNextFrame(image), [image]);
  return image;
}

function createSkiaImage(pixels: SpectrogramImage, columns: Uint8Array[]): SkImage | null {
  const { width, height } = pixels;
  const data = Skia.Data.fromBytes(pixels.paint(columns));
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(info, data, 4 * width);
  data.dispose();
  return image;
}

/** The canvas may already have scheduled a frame that still draws `image`. */
function disposeAfterNextFrame(image: SkImage | null): void {
  requestAnimationFrame(() => requestAnimationFrame(() => image?.dispose()));
}
