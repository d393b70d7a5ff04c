import { strFromU8, unzipSync } from 'fflate';
import { REMOTE_EXPERIMENT, startLoopbackServer } from '@test/remoteHelpers';
import { unpackGraph } from '../packFigures';

async function serveValues(values) {
  const server = await startLoopbackServer();
  server.appendValues(values);
  return server;
}

describe('GET /get?buffers=', () => {
  it('returns size, update mode, values and status', async () => {
    const { getJson } = await serveValues([0.1, 0.2, 0.3]);
    const actual = await getJson('/get?buffers=x');
    expect(actual.buffers).toEqual({
      x: { size: 3, updateMode: 'partial', buffer: [0.1, 0.2, 0.3] },
    });
    expect(actual.status.measuring).toBe(false);
  });

  it('writes NaN as null', async () => {
    const { getJson } = await serveValues([1, NaN]);
    expect((await getJson('/get?buffers=x')).buffers.x.buffer).toEqual([1, null]);
  });

  it('names an unknown buffer in the error', async () => {
    const { getJson } = await serveValues([]);
    expect((await getJson('/get?buffers=x,nope')).error).toContain('"nope"');
  });

  it('returns only the values after a cursor', async () => {
    const { getJson, appendValues } = await serveValues([1, 2]);
    const { cursor } = (await getJson('/get?buffers=time,x')).status;
    appendValues([3]);
    const actual = await getJson(`/get?buffers=time,x&cursor=${cursor}`);
    expect(actual.buffers.x).toEqual({ size: 3, updateMode: 'partial', buffer: [3] });
  });

  it('returns everything and a new generation for a cursor from before Clear', async () => {
    const { getJson, appendValues, session } = await serveValues([1]);
    const { cursor, generation } = (await getJson('/get?buffers=x')).status;
    session.clear();
    appendValues([7, 8]);
    const actual = await getJson(`/get?buffers=x&cursor=${cursor}`);
    expect(actual.buffers.x).toMatchObject({ updateMode: 'full', buffer: [7, 8] });
    expect(actual.status.generation).toBe(generation + 1);
  });

  it('returns everything for a stream that a parameter change has recomputed', async () => {
    const { getJson, session } = await serveValues([1, 2]);
    const { cursor } = (await getJson('/get?buffers=scaled')).status;
    session.setParameter('gain', 3);
    const actual = await getJson(`/get?buffers=scaled&cursor=${cursor}`);
    expect(actual.buffers.scaled).toMatchObject({ updateMode: 'full', buffer: [3, 6] });
  });

  it('returns everything when a rolling buffer has dropped values after the cursor', async () => {
    const { getJson, appendValues } = await serveValues([1]);
    const { cursor } = (await getJson('/get?buffers=scaled')).status;
    appendValues([2, 3, 4, 5, 6]);
    const actual = await getJson(`/get?buffers=scaled&cursor=${cursor}`);
    expect(actual.buffers.scaled).toMatchObject({ updateMode: 'full', buffer: [6, 8, 10, 12] });
  });

  it('sends a long buffer in chunks without changing a value', async () => {
    const expected = Array.from({ length: 10_000 }, (_, index) => Math.sin(index + 1));
    const { controlUrl } = await serveValues(expected);
    const response = await fetch(`${controlUrl}/get?buffers=x,gain`);
    expect(response.headers.get('transfer-encoding')).toBe('chunked');
    expect([...(await response.json()).buffers.x.buffer]).toEqual(expected);
  });
});

describe('the phyphox dialect', () => {
  it.each([
    ['x', 'single', [20]],
    ['x=full', 'full', [30, 10, 20]],
    ['x=15', 'partial', [30, 20]],
    ['x=1.5e+01', 'partial', [30, 20]],
    ['x=1%7Ctime', 'partial', [10, 20]],
    ['x=2|acc_time', 'partial', [20]],
    ['x=30|scaled', 'partial', [30, 20]],
  ])('answers /get?%s in mode %s', async (query, updateMode, buffer) => {
    const { getJson } = await serveValues([30, 10, 20]);
    expect((await getJson(`/get?${query}`)).buffer).toEqual({ x: { size: 0, updateMode, buffer } });
  });

  it('aligns a rolling buffer with a longer reference', async () => {
    const { getJson } = await serveValues([9, 9, 1, 9, 1, 1]);
    expect((await getJson('/get?scaled=5|x')).buffer.scaled).toMatchObject({
      size: 4,
      buffer: [18],
    });
  });

  it('answers under an alias and leaves unknown names out', async () => {
    const { getJson } = await serveValues([5]);
    expect(Object.keys((await getJson('/get?accX&gyrX&nope')).buffer)).toEqual(['accX']);
  });

  it('reports the countdown in milliseconds', async () => {
    const { getJson, session, clock } = await serveValues([]);
    session.setTimedRun({ delaySeconds: 3, durationSeconds: 10 });
    await session.play();
    await clock.advance(1);
    const expected = {
      session: expect.any(String),
      measuring: false,
      timedRun: true,
      countDown: 2000,
    };
    expect((await getJson('/get?')).status).toEqual(expected);
  });

  it('accepts a command by GET', async () => {
    const { getJson, session } = await serveValues([]);
    expect(await getJson('/control?cmd=start')).toEqual({ result: true });
    expect(session.state.status).toBe('running');
  });

  it('lists one export set per clock in /config, with time first', async () => {
    const { getJson } = await serveValues([]);
    const actual = await getJson('/config');
    expect(actual.inputs).toEqual([
      { source: 'accelerometer', outputs: [{ t: 'time' }, { x: 'x' }] },
    ]);
    expect(actual.export.map(({ sources }) => sources.map(({ buffer }) => buffer))).toEqual([
      ['time', 'x', 'scaled'],
    ]);
  });
});

describe('GET /view', () => {
  it("sends readouts in the app's formatting", async () => {
    const { getJson } = await serveValues([-1.234]);
    expect((await getJson('/view')).elements[0].readout).toEqual({
      value: '−1.23',
      suffix: 'm/s²',
    });
  });

  it('leaves the definition out for a client that names the session', async () => {
    const { getJson } = await serveValues([]);
    const { definition } = await getJson('/view');
    expect(definition.title).toBe('Lift');
    expect(await getJson(`/view?session=${definition.session}`)).not.toHaveProperty('definition');
  });

  it('answers 304 until the run changes', async () => {
    const { controlUrl, appendValues } = await serveValues([1]);
    const url = `${controlUrl}/view`;
    const headers = { 'If-None-Match': (await fetch(url)).headers.get('etag') };
    expect((await fetch(url, { headers })).status).toBe(304);
    appendValues([2]);
    expect((await fetch(url, { headers })).status).toBe(200);
  });

  it('sends every sample of a zoomed range', async () => {
    const { getJson } = await serveValues(Array.from({ length: 20_000 }, (_, index) => index + 1));
    const { elements } = await getJson('/view?zoom=1:100.5:103.5');
    const actual = unpackGraph(elements[1].graph).series[0].y.map(Math.round);
    expect(actual).toEqual([100, 101, 102, 103, 104]);
  });

  it.each(['view=1', 'view=length', 'zoom=1:5:5', 'zoom=1:0:Infinity'])(
    'refuses %s',
    async (query) => {
      const { controlUrl } = await serveValues([]);
      expect((await fetch(`${controlUrl}/view?${query}`)).status).toBe(400);
    },
  );
});

describe('GET /export', () => {
  it('sends CSV with the requested decimal separator', async () => {
    const { controlUrl } = await serveValues([0.5, 1.5]);
    const text = await (await fetch(`${controlUrl}/export?format=csv&decimal=comma`)).text();
    expect(text).toMatch(/^Time \(s\);Acceleration \(m\/s²\).*\r\n1;0,5.*\r\n2;1,5/);
  });

  it('sends a workbook that holds the values', async () => {
    const { controlUrl } = await serveValues([0.625]);
    const response = await fetch(`${controlUrl}/export?format=xlsx`);
    const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
    expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toContain('<v>0.625</v>');
  });

  it('keeps a title with quotes and line breaks inside the file name', async () => {
    const { controlUrl } = await startLoopbackServer({
      ...REMOTE_EXPERIMENT,
      title: 'ü"\r\nX-A: 1',
    });
    const { headers } = await fetch(`${controlUrl}/export?format=tsv`);
    expect(headers.get('content-disposition')).toBe(
      `attachment; filename="_ X-A- 1.tsv"; filename*=UTF-8''%C3%BC%20X-A-%201.tsv`,
    );
  });

  it('refuses an unknown format', async () => {
    const { getJson } = await serveValues([]);
    expect((await getJson('/export?format=pdf')).error).toContain('"pdf"');
  });
});
