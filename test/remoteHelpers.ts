import { once } from 'node:events';
import { connect } from 'node:net';
import { RemoteAccess } from '@/core/remote/RemoteAccess';
import { RunSession } from '@/core/session/RunSession';
import { ManualClock } from '@dev/fakes/ManualClock';
import { FakeNetwork } from '@dev/fakes/network';
import { serveOnLoopback } from '@dev/remote/serveOnLoopback';
import { Simulator } from '@dev/simulation/Simulator';
import { parseExperiment } from './engineHelpers';

export const REMOTE_EXPERIMENT = parseExperiment({
  title: 'Lift',
  category: 'Mechanics',
  inputs: [{ id: 'motion', kind: 'accelerometer', outputs: { t: 'time', x: 'x' } }],
  buffers: [
    { id: 'x', name: 'Acceleration', unit: 'm/s²' },
    { id: 'time', name: 'Time', unit: 's' },
    { id: 'gain', name: 'Gain', initialValue: 2 },
    { id: 'mode', initialValue: 0 },
    { id: 'pressCount', initialValue: 0 },
    { id: 'scaled', maxLength: 4 },
  ],
  steps: [{ id: 'scale', op: 'multiply', inputs: ['x', 'gain'], outputs: ['scaled'] }],
  views: [
    {
      id: 'main',
      elements: [
        { id: 'value', type: 'value', bindings: ['x'] },
        { id: 'graph', type: 'graph', bindings: ['time', 'x'] },
        { id: 'slider', type: 'slider', bindings: ['gain'], min: 1, max: 5 },
        { id: 'toggle', type: 'toggle', bindings: ['mode'] },
        { id: 'button', type: 'button', bindings: ['pressCount'] },
      ],
    },
  ],
});

const cleanups = [];
afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

function createSession(experiment) {
  const clock = new ManualClock();
  const simulator = new Simulator(clock);
  const session = new RunSession(experiment, simulator);
  cleanups.push(() => session.dispose());

  /** Appends `values` to `x` as a finished segment, `intervalSeconds` apart. */
  function appendValues(values, intervalSeconds = 1) {
    const { run } = session;
    const x = Float64Array.from(values);
    const times = x.map((_, i) => run.durationSeconds + (i + 1) * intervalSeconds);
    run.appendSamples(experiment.inputs[0].id, { times, channels: { x } });
    run.endSegment();
    session.refresh();
  }
  return { clock, simulator, session, appendValues };
}

/** Serves a simulated phone on a free loopback port until the end of the test. */
export async function startLoopbackServer(experiment = REMOTE_EXPERIMENT) {
  const phone = createSession(experiment);
  const server = await serveOnLoopback(phone.session, 0, phone.clock);
  cleanups.push(() => server.access.stop());
  const { origin, host, port, pathname } = new URL(server.controlUrl);

  async function openSocket() {
    const socket = connect(Number(port), '127.0.0.1');
    const client = {
      socket,
      receivedText: '',
      closed: new Promise((resolve) => socket.on('close', resolve)),
    };
    socket.on('data', (data) => (client.receivedText += data.toString('latin1')));
    socket.on('error', () => socket.destroy());
    cleanups.push(() => socket.destroy());
    await once(socket, 'connect');
    return client;
  }

  return {
    ...phone,
    ...server,
    origin,
    host,
    code: pathname.slice(1),
    openSocket,
    getJson: async (path) => (await fetch(server.controlUrl + path)).json(),
    sendCommand: async (query) =>
      (await fetch(`${server.controlUrl}/control?${query}`, { method: 'POST' })).json(),
    /** Sends `text` on a new connection, ends it, and returns all that comes back. */
    async sendRaw(text) {
      const client = await openSocket();
      client.socket.end(text, 'latin1');
      await client.closed;
      return client.receivedText;
    },
  };
}

/** Starts remote access on an in-memory network, where clients can have any address. */
export async function startFakeServer(configureNetwork = (_network) => {}) {
  const phone = createSession(REMOTE_EXPERIMENT);
  const { clock, simulator, session } = phone;
  const network = new FakeNetwork();
  configureNetwork(network);
  const access = new RemoteAccess(session, { clock, appState: simulator.appState, network });
  cleanups.push(() => access.stop());
  const start = () => access.start({ port: 8080, decimalSeparator: '.' });
  await start();

  function formatRequest(path, headers = '') {
    const { address, port } = access.state;
    return `GET ${path} HTTP/1.1\r\nHost: ${address}:${port}\r\n${headers}\r\n`;
  }

  async function getStatusCode(path, remoteAddress = '192.168.1.50', headers = '') {
    const client = network.connect(remoteAddress);
    client.send(formatRequest(path, headers));
    await clock.advance(0);
    return parseStatusCode(client.receivedText);
  }
  return { ...phone, network, access, start, formatRequest, getStatusCode };
}

export const parseStatusCode = (responseText) => Number(responseText.split(' ')[1]);
