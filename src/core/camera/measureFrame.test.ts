import convert from 'color-convert';
import * as fc from 'fast-check';
import { createFrame } from '@test/createFrame';
import { getMeasuredArea } from './cameraInput';
import { createThumbnail } from './createThumbnail';
import { measureRegion, measureRow } from './measureFrame';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const ORIENTATIONS = ['up', 'right', 'down', 'left'];

const level = fc.integer({ min: 0, max: 255 });
const colors = fc.tuple(level, level, level);
const byteOrders = fc.constantFrom('rgba', 'bgra');

const measurePixels = (pixels, options) => measureRegion(createFrame([pixels], options), 100);
const getLuminance = (color) => convert.rgb.xyz.raw(...color)[1] / 100;
const createGrid = (width, height, getColor) =>
  Array.from({ length: height }, (_, y) => Array.from({ length: width }, (_, x) => getColor(x, y)));

describe('measureRegion', () => {
  it('weights the encoded channels by 0.299, 0.587 and 0.114 for luma', () => {
    const primaries = [
      [255, 0, 0],
      [0, 255, 0],
      [0, 0, 255],
    ];

    const actual = primaries.map((color) => measurePixels([color]).luma);

    expect(actual).toEqual([0.299, 0.587, 0.114].map((weight) => expect.closeTo(weight, 12)));
  });

  it('agrees with color-convert on luminance, saturation and value in both byte orders', () => {
    fc.assert(
      fc.property(colors, byteOrders, (color, byteOrder) => {
        const [, saturation, value] = convert.rgb.hsv.raw(...color);
        expect(measurePixels([color], { byteOrder })).toMatchObject({
          luminance: expect.closeTo(getLuminance(color), 3),
          saturation: expect.closeTo(saturation / 100, 9),
          value: expect.closeTo(value / 100, 9),
        });
      }),
    );
  });

  it('agrees with color-convert on hue to 0.12°', () => {
    fc.assert(
      fc.property(colors, byteOrders, (color, byteOrder) => {
        fc.pre(Math.max(...color) - Math.min(...color) > 5);
        const difference =
          measurePixels([color], { byteOrder }).hue - convert.rgb.hsv.raw(...color)[0];
        expect(Math.abs(((difference + 540) % 360) - 180)).toBeLessThan(0.12);
      }),
    );
  });

  it('linearises each pixel before averaging', () => {
    expect(measurePixels([BLACK, WHITE]).luminance).toBeCloseTo(0.5, 12);
  });

  it('averages the hues 350° and 20° to 5°', () => {
    const pixels = [
      [240, 0, 40],
      [240, 80, 0],
    ];

    expect(measurePixels(pixels).hue).toBeCloseTo(5, 0);
  });

  it('gives a nearly grey pixel almost no weight in the hue', () => {
    const pixels = [
      [0, 255, 0],
      [129, 128, 128],
    ];

    expect(measurePixels(pixels).hue).toBeCloseTo(120, 0);
  });

  it.each([[BLACK], [WHITE], [[130, 128, 127]]])('returns the hue NaN for %j', (color) => {
    expect(measurePixels([color]).hue).toBeNaN();
  });

  it('counts a pixel with one saturated channel as clipped', () => {
    expect(measurePixels([[0, 0, 255], [250, 250, 250], BLACK, BLACK]).clipping).toBe(0.25);
  });

  it.each([
    [10, 1],
    [20, 0.25],
    [100, 0.01],
  ])('over %d %% of the frame, gives a central white tenth the weight %d', (percent, expected) => {
    const isCentral = (x, y) => Math.abs(x - 19.5) < 2 && Math.abs(y - 9.5) < 1;
    const frame = createFrame(createGrid(40, 20, (x, y) => (isCentral(x, y) ? WHITE : BLACK)));

    expect(measureRegion(frame, percent).luma).toBeCloseTo(expected, 12);
  });

  it.each(ORIENTATIONS)('reads no row padding in the orientation %s', (orientation) => {
    const frame = createFrame(
      createGrid(70, 61, () => BLACK),
      { orientation },
    );

    expect(measureRegion(frame, 100).value).toBe(0);
  });

  it('reads a bounded number of bytes from a large frame', () => {
    let readCount = 0;
    const bytes = new Proxy([], { get: () => readCount++ % 256 });

    measureRegion({ ...createFrame([[BLACK]]), bytes, width: 4000, height: 3000 }, 100);

    expect(readCount).toBeLessThan(10_000);
  });
});

describe('measureRow', () => {
  const ROW = [BLACK, [255, 0, 0], [0, 0, 255], WHITE];
  const PICTURE = createGrid(4, 3, (x, y) => (y === 1 ? ROW[x] : [9, 9, 9]));

  it.each(ORIENTATIONS)(
    'reads the middle row from the left in the orientation %s',
    (orientation) => {
      const { rowLuminance } = measureRow(
        createFrame(PICTURE, { orientation, byteOrder: 'bgra' }),
        100,
      );

      expect([...rowLuminance.y]).toEqual([0, 0.2126, 0.0722, 1].map((y) => expect.closeTo(y, 12)));
    },
  );

  it("gives positions in percent of the frame's width, whatever the region", () => {
    expect([...measureRow(createFrame(PICTURE), 50).rowLuminance.x]).toEqual([37.5, 62.5]);
  });
});

describe('createThumbnail', () => {
  it.each(ORIENTATIONS)('turns a frame of the orientation %s upright', (orientation) => {
    const picture = createGrid(3, 2, (x, y) => [x, y, 7]);

    const actual = createThumbnail(createFrame(picture, { orientation }));

    expect(actual).toMatchObject({ width: 3, height: 2 });
    expect([...actual.bytes]).toEqual(picture.flat().flatMap((color) => [...color, 255]));
  });

  it('reduces a wide frame to at most 320 pixels a side', () => {
    const frame = createFrame(createGrid(640, 4, () => BLACK));

    expect(createThumbnail(frame)).toMatchObject({ width: 320, height: 2 });
  });
});

it.each([
  ['luma', '5', 10],
  ['luma', '500', 100],
  ['luma', 'NaN', 50],
  ['luma', null, 50],
  ['rowLuminance', null, 100],
])('measures %s with the cameraRegion %j over %d %%', (cameraMeasure, cameraRegion, expected) => {
  expect(getMeasuredArea({ cameraMeasure, cameraRegion }, Number).sizePercent).toBe(expected);
});
