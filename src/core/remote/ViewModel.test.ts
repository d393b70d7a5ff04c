import * as fc from 'fast-check';
import { findBuiltInExperiment } from '@/experiments';
import { runScene } from '@dev/simulation/runScene';
import { parseExperiment } from '@test/engineHelpers';
import { REMOTE_EXPERIMENT, startLoopbackServer } from '@test/remoteHelpers';
import { ROW_COUNT } from '../audio/spectrogram/computeColumn';
import { GraphModel } from '../display/graph/GraphModel';
import { packGraph, packSpectrogram, unpackGraph, unpackSpectrogram } from './packFigures';
import { ViewModel } from './ViewModel';

const MAX_POLL_BYTES = 50_000;
const createNoise = (length) => new Float64Array(length).map((_, index) => Math.sin(index * index));

afterEach(() => jest.restoreAllMocks());

describe('30 browsers polling a run of about 1,000,000 samples', () => {
  const POLL_COUNT = 6;

  async function recordLongRun(browserCount) {
    const server = await startLoopbackServer(findBuiltInExperiment('acceleration'));
    server.appendValues(createNoise(999_000), 0.00001);
    await server.session.play();
    const byteCounts = [];
    for (let poll = 0; poll < POLL_COUNT; poll++) {
      await server.clock.advance(0.5);
      const replies = Array.from({ length: browserCount }, async (_, browser) => {
        const headers = { 'X-Client-Id': String(browser) };
        const response = await fetch(`${server.watchUrl}/view`, { headers });
        expect(response.status).toBe(200);
        return (await response.arrayBuffer()).byteLength;
      });
      byteCounts.push(...(await Promise.all(replies)));
    }
    return { ...server, byteCounts };
  }

  it('receive under 50 kB per poll', async () => {
    const { byteCounts, access } = await recordLongRun(30);
    expect(access.state.clientCount).toBe(30);
    expect(Math.max(...byteCounts)).toBeLessThan(MAX_POLL_BYTES);
  });

  it('cost the phone no sample', async () => {
    const getStatistics = ({ session }) => [...session.run.inputStatistics.values()][0];
    const expected = getStatistics(await recordLongRun(0));
    expect(expected.sampleCount).toBeGreaterThan(999_250);
    expect(getStatistics(await recordLongRun(30))).toEqual({ ...expected, droppedCount: 0 });
  });

  it('share one preparation of each graph per tick', async () => {
    const getData = jest.spyOn(GraphModel.prototype, 'getData');
    const { session } = await recordLongRun(30);
    const graphs = session.run.experiment.views[0].elements.filter(({ type }) => type === 'graph');
    expect(getData).toHaveBeenCalledTimes(POLL_COUNT * graphs.length);
  });
});

it('stays under 50 kB for a view of ten scatter plots', async () => {
  const elements = Array.from({ length: 10 }, (_, i) => ({
    id: `g${i}`,
    type: 'graph',
    bindings: ['x', 'time', 'x'],
  }));
  const { controlUrl, appendValues } = await startLoopbackServer(
    parseExperiment({ ...REMOTE_EXPERIMENT, views: [{ id: 'view', elements }] }),
  );
  appendValues(createNoise(10_000), 0.01);
  expect((await (await fetch(`${controlUrl}/view`)).arrayBuffer()).byteLength).toBeLessThan(
    MAX_POLL_BYTES,
  );
});

it('stays under 50 kB for a spectrum with a full spectrogram', async () => {
  const experiment = findBuiltInExperiment('audio-spectrum');
  const { session } = await runScene(experiment, { durationSeconds: 16 });
  const json = new ViewModel(experiment.views[0], session.run).getElementsJson(new Map());
  expect(json).toContain('"spectrogram"');
  expect(json.length).toBeLessThan(MAX_POLL_BYTES);
});

it('packs points to a millionth of the axis span, however far the axis is from 0', () => {
  const fractionsArbitrary = fc.array(fc.double({ min: 0, max: 1, noNaN: true }));
  fc.assert(
    fc.property(fc.integer({ min: -1e6, max: 1e6 }), fractionsArbitrary, (min, fractions) => {
      const axis = { domain: [min, min + 0.01], isLog: false };
      const x = [...fractions.map((fraction) => min + 0.01 * fraction), NaN];
      const packed = packGraph({ xAxis: axis, yAxis: axis, levels: [], series: [{ x, y: x }] });
      const [actual] = unpackGraph(JSON.parse(JSON.stringify(packed))).series;
      expect(actual.x).toEqual(
        x.map((value) => (Number.isNaN(value) ? NaN : expect.closeTo(value, 8))),
      );
    }),
  );
});

it('keeps a line one row wide when it merges the rows of a spectrogram', () => {
  const columns = [new Uint8Array(ROW_COUNT), new Uint8Array(ROW_COUNT)];
  columns[1][5] = 200;
  const actual = unpackSpectrogram(packSpectrogram({ columns }, 2)).columns;
  expect([...actual[1].subarray(3, 7)]).toEqual([0, 200, 200, 0]);
});
