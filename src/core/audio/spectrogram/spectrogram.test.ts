import * as fc from 'fast-check';
import { createTestEngine, createTimes, feedValues } from '@test/engineHelpers';
import { computeColumn, MAX_LEVEL, ROW_COUNT } from './computeColumn';
import { COLOR_STOPS, SpectrogramImage } from './SpectrogramImage';
import { SpectrogramModel } from './SpectrogramModel';

const RATE_HZ = 100;

function createSpectrogram(element = {}) {
  const engine = createTestEngine(
    [{ op: 'fft', inputs: ['a'], outputs: ['spectrum'], params: { sampleCount: 128 } }],
    {
      parameters: { isLog: 0 },
      elements: [{ type: 'spectrogram', bindings: ['spectrum'], logXBinding: 'isLog', ...element }],
    },
  );
  const model = new SpectrogramModel(engine.experiment.views[0].elements[0]);
  function recordSine(frequencyHz, durationSeconds) {
    const times = createTimes(durationSeconds * RATE_HZ, RATE_HZ, engine.durationSeconds);
    const values = times.map((time) => Math.sin(2 * Math.PI * frequencyHz * time));
    feedValues(engine, 'a', times, values);
    return model.getData(engine);
  }
  return { engine, model, recordSine };
}

const getBrightestRow = (column) => column.indexOf(Math.max(...column));

describe('SpectrogramModel', () => {
  it("puts a tone in its frequency's row", () => {
    const { columns } = createSpectrogram({ xMax: 40 }).recordSine(25.1, 3);
    expect(getBrightestRow(columns.at(-1))).toBeCloseTo((25 / 40) * ROW_COUNT, -0.5);
  });

  it('redraws the history when the axis becomes logarithmic', () => {
    const { engine, model, recordSine } = createSpectrogram({ xMin: 2.5, xMax: 40 });
    recordSine(10, 3);
    engine.setParameter('isLog', 1);
    expect(getBrightestRow(model.getData(engine).columns.at(-1))).toBeCloseTo(ROW_COUNT / 2, -0.5);
  });

  it('converts only the new frames', () => {
    const { recordSine } = createSpectrogram();
    const previous = new Set(recordSine(10, 20).columns);
    const newColumns = recordSine(10, 0.1).columns.filter((column) => !previous.has(column));
    expect(newColumns).toHaveLength(1);
  });

  it('shows the last 15 seconds', () => {
    const { domain } = createSpectrogram().recordSine(10, 20).xAxis;
    expect(domain).toEqual([expect.closeTo(4.9, 1), expect.closeTo(19.9, 1)]);
  });

  it('is empty after Clear', () => {
    const { engine, model, recordSine } = createSpectrogram();
    recordSine(10, 1);
    engine.clear();
    expect(model.getData(engine).columns).toEqual([]);
  });
});

describe('computeColumn', () => {
  const scale = { rowEdges: new Float64Array(ROW_COUNT + 1).map((_, i) => i), valueRange: [0, 1] };

  it('keeps a line that is narrower than a row', () => {
    const x = new Float64Array(10 * ROW_COUNT).map((_, bin) => bin / 10);
    const y = x.map((position) => (position === 42.5 ? 1 : 0));
    expect(computeColumn({ x, y }, scale).indexOf(MAX_LEVEL)).toBe(42);
  });

  it('leaves the rows outside the frame empty', () => {
    const levels = computeColumn({ x: Float64Array.of(2.5, 4.5), y: Float64Array.of(1, 1) }, scale);
    expect([...levels.subarray(0, 6)]).toEqual([0, 0, MAX_LEVEL, MAX_LEVEL, MAX_LEVEL, 0]);
  });
});

describe('SpectrogramImage', () => {
  it("paints the newest column's lowest row at the bottom right", () => {
    const column = new Uint8Array(ROW_COUNT).fill(MAX_LEVEL, 0, 1);
    const bytes = new SpectrogramImage(2).paint([column]);
    expect([...bytes.subarray(-8)]).toEqual([0, 0, 0, 0, ...COLOR_STOPS.at(-1), 255]);
  });

  it('gives the same pixels when painted in steps as when painted at once', () => {
    const width = 5;
    fc.assert(
      fc.property(fc.array(fc.nat(7), { minLength: 1 }), (newColumnCounts) => {
        const image = new SpectrogramImage(width);
        const columns = [];
        for (const count of newColumnCounts) {
          for (let i = 0; i < count; i++) {
            columns.push(new Uint8Array(ROW_COUNT).map((_, row) => row + 7 * columns.length));
          }
          const expected = new SpectrogramImage(width).paint(columns.slice(-width));
          expect(Buffer.compare(image.paint(columns.slice(-width)), expected)).toBe(0);
        }
      }),
    );
  });
});
