import { startFakeServer } from '@test/remoteHelpers';
import { CLIENT_TIMEOUT_SECONDS } from './AccessControl';
import { BACKGROUND_TIMEOUT_SECONDS, PORT_ATTEMPT_COUNT } from './RemoteServer';

const getEndpoints = (network) => [...network.listeners].map((l) => `${l.address}:${l.port}`);

it('listens on the local address only', async () => {
  const { network } = await startFakeServer();
  expect(getEndpoints(network)).toEqual(['192.168.1.23:8080']);
});

it('takes the next port when the preferred one is busy', async () => {
  const { access } = await startFakeServer((network) => network.busyPorts.add(8080));
  expect(access.state).toMatchObject({ status: 'listening', port: 8081 });
});

it('reports busy ports, and listens once one is free', async () => {
  const { access, network, clock } = await startFakeServer(({ busyPorts }) => {
    for (let i = 0; i < PORT_ATTEMPT_COUNT; i++) busyPorts.add(8080 + i);
  });
  expect(access.state.status).toBe('portsBusy');
  network.busyPorts.clear();
  await clock.advance(20);
  expect(access.state.status).toBe('listening');
});

it('waits for a network, and listens once there is one', async () => {
  const { access, network, clock } = await startFakeServer((n) => (n.localAddress = null));
  expect(access.state.status).toBe('noNetwork');
  network.localAddress = '10.0.0.7';
  await clock.advance(1);
  expect(getEndpoints(network)).toEqual(['10.0.0.7:8080']);
});

it('moves to a changed address with the same codes', async () => {
  const { access, network, clock } = await startFakeServer();
  const { codes } = access.state;
  network.localAddress = '10.0.0.7';
  await clock.advance(1);
  expect(getEndpoints(network)).toEqual(['10.0.0.7:8080']);
  expect(access.state).toMatchObject({ codes, hasEndpointChanged: true });
});

it('replaces a listener that has failed', async () => {
  const { network, clock } = await startFakeServer();
  const [failedListener] = network.listeners;
  failedListener.onError();
  await clock.advance(1);
  expect(network.listeners.size).toBe(1);
  expect(network.listeners.has(failedListener)).toBe(false);
});

it('stays off when the local network permission is denied', async () => {
  const { access, network } = await startFakeServer((n) => (n.isPermissionGranted = false));
  expect(access.state).toEqual({ status: 'off', reason: 'permissionDenied' });
  expect(network.listeners.size).toBe(0);
});

it('has new codes and requires them again after a restart', async () => {
  const { access, start, getStatusCode } = await startFakeServer();
  const oldCode = access.state.codes.control;
  access.setCodeRequired(false);
  access.stop();
  await start();
  expect(await getStatusCode(`/${oldCode}/view`)).toBe(401);
  expect(await getStatusCode('/view')).toBe(401);
});

it('counts each browser once, until it stops polling', async () => {
  const { access, clock, getStatusCode } = await startFakeServer();
  const path = `/${access.state.codes.watch}`;
  await getStatusCode(path, undefined, 'Accept: text/html\r\n');
  for (const id of 'aab') await getStatusCode(`${path}/view`, undefined, `X-Client-Id: ${id}\r\n`);
  await clock.advance(1);
  expect(access.state.clientCount).toBe(2);
  await clock.advance(CLIENT_TIMEOUT_SECONDS);
  expect(access.state.clientCount).toBe(0);
});

it('leaves no listener, connection, timer or subscription after 200 starts and stops', async () => {
  const { access, start, network, clock, simulator, session } = await startFakeServer();
  const clients = [];
  for (let i = 0; i < 200; i++) {
    await start();
    clients.push(network.connect());
    access.stop();
  }
  session.dispose();
  expect(clients.every((client) => client.isClosed)).toBe(true);
  expect(network.listeners.size).toBe(0);
  expect(clock.timerCount).toBe(0);
  expect(simulator.appState.changes.listenerCount).toBe(0);
});

it('closes a listener that opens after the switch was turned off', async () => {
  const { access, start, network } = await startFakeServer();
  access.stop();
  const listen = network.listen.bind(network);
  network.listen = (options) => listen(options).finally(() => access.stop());
  await start();
  expect(network.listeners.size).toBe(0);
  expect(access.state.status).toBe('off');
});

describe('in the background', () => {
  /** Moves the wall clock only, as when the system has suspended all timers. */
  function suspendApp({ clock, simulator }, seconds) {
    simulator.appState.setInBackground(true);
    const date = new Date(clock.getDate().getTime() + seconds * 1000);
    clock.getDate = () => date;
  }

  it('stops after five minutes', async () => {
    const { access, simulator, clock } = await startFakeServer();
    simulator.appState.setInBackground(true);
    await clock.advance(299);
    expect(access.state.status).toBe('listening');
    await clock.advance(2);
    expect(access.state).toEqual({ status: 'off', reason: 'backgroundTimeout' });
  });

  it('answers no request after five minutes without timers', async () => {
    const server = await startFakeServer();
    const client = server.network.connect();
    suspendApp(server, BACKGROUND_TIMEOUT_SECONDS + 1);
    client.send(server.formatRequest(`/${server.access.state.codes.control}/view`));
    await server.clock.advance(0);
    expect(client).toMatchObject({ receivedText: '', isClosed: true });
  });

  it('is off on return after five minutes without timers', async () => {
    const server = await startFakeServer();
    suspendApp(server, BACKGROUND_TIMEOUT_SECONDS + 1);
    server.simulator.appState.setInBackground(false);
    expect(server.access.state.status).toBe('off');
  });

  it('reopens the listener under the same address on an earlier return', async () => {
    const server = await startFakeServer();
    const expected = server.access.state;
    server.network.listeners.clear();
    suspendApp(server, 60);
    server.simulator.appState.setInBackground(false);
    await server.clock.advance(0);
    expect(server.network.listeners.size).toBe(1);
    expect(server.access.state).toEqual(expected);
  });
});
