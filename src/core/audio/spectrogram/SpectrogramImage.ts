import { MAX_LEVEL, ROW_COUNT } from './computeColumn';

/** Evenly spaced RGB stops. Lightness rises steadily, so the map also reads without color vision. */
export const COLOR_STOPS = [
  [10, 8, 28],
  [58, 16, 100],
  [134, 36, 122],
  [212, 70, 92],
  [250, 150, 66],
  [253, 246, 178],
];

/** One RGBA pixel per level, in the platform's byte order. Level 0 is transparent. */
const COLOR_MAP = createColorMap();

function createColorMap(): Uint32Array {
  const bytes = new Uint8ClampedArray(4 * (MAX_LEVEL + 1));
  for (let level = 1; level <= MAX_LEVEL; level++) {
    const position = ((level - 1) / (MAX_LEVEL - 1)) * (COLOR_STOPS.length - 1);
    const lower = COLOR_STOPS[Math.floor(position)];
    const upper = COLOR_STOPS[Math.ceil(position)];
    const color = lower.map((value, channel) => value + (upper[channel] - value) * (position % 1));
    bytes.set([...color, 255], 4 * level);
  }
  return new Uint32Array(bytes.buffer);
}

/** The RGBA pixels of a spectrogram, with the newest column at the right edge. */
export class SpectrogramImage {
  readonly height = ROW_COUNT;
  private pixels: Uint32Array = new Uint32Array(0);
  private newestColumn: Uint8Array | undefined;

  constructor(readonly width: number) {}

  /** Returns new bytes, top row first. Columns painted by the previous call are only shifted. */
  paint(columns: readonly Uint8Array[]): Uint8Array {
    const { width } = this;
    const paintedCount = this.newestColumn ? columns.lastIndexOf(this.newestColumn) + 1 : 0;
    const pixels = new Uint32Array(width * ROW_COUNT);
    // The shift moves the start of each row to the end of the row above, which is painted next.
    if (paintedCount > 0) pixels.set(this.pixels.subarray(columns.length - paintedCount));
    for (let index = paintedCount; index < columns.length; index++) {
      const levels = columns[index];
      const bottomIndex = pixels.length - (columns.length - index);
      for (let row = 0; row < ROW_COUNT; row++) {
        pixels[bottomIndex - row * width] = COLOR_MAP[levels[row]];
      }
    }
    this.pixels = pixels;
    this.newestColumn = columns[columns.length - 1];
    return new Uint8Array(pixels.buffer);
  }
}
