import { Buffer } from 'buffer';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

// The library's own JavaScript runs; only its native module is replaced.
const nativeSockets = Object.fromEntries(
  [
    'listen',
    'close',
    'write',
    'end',
    'destroy',
    'setNoDelay',
    'addListener',
    'removeListeners',
  ].map((name) => [name, jest.fn()]),
);
NativeModules.TcpSockets = nativeSockets;

const mockGetIpv4Addresses = jest.fn();
jest.mock('../../../modules/physics-lab-device', () => ({
  getIpv4Addresses: mockGetIpv4Addresses,
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));

const { network } = jest.requireActual('.').createNetworkServices();
const ENDPOINT = { address: '192.168.1.23', port: 8080 };
let nextSocketId = -1;

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

function beginListening() {
  const handler = { onData: jest.fn(), onEnd: jest.fn(), onClose: jest.fn() };
  const options = { ...ENDPOINT, onConnection: jest.fn(() => handler), onError: jest.fn() };
  const listenerPromise = network.listen(options);
  const [serverId] = nativeSockets.listen.mock.lastCall;
  return { handler, options, listenerPromise, serverId };
}

async function startListening() {
  const server = beginListening();
  const connection = { localAddress: ENDPOINT.address, localPort: ENDPOINT.port };
  DeviceEventEmitter.emit('listening', { id: server.serverId, connection });
  return { ...server, listener: await server.listenerPromise };
}

async function acceptConnection() {
  const { serverId, options, handler } = await startListening();
  const id = nextSocketId--;
  const info = { id, connection: { remoteAddress: '192.168.1.50' } };
  DeviceEventEmitter.emit('connection', { id: serverId, info });
  return { id, handler, connection: options.onConnection.mock.lastCall[0] };
}

describe('getLocalAddress', () => {
  it.each([
    [{ pdp_ip0: '10.1.1.1', en0: '192.168.1.23' }, '192.168.1.23'],
    [{ tun0: '10.8.0.2', wlan0: '192.168.1.23' }, '192.168.1.23'],
    [{ pdp_ip0: '10.1.1.1', bridge100: '172.20.10.1' }, '172.20.10.1'],
    [{ rmnet_data0: '10.1.1.1', swlan0: '192.168.43.1' }, '192.168.43.1'],
    [{ ccmni0: '10.1.1.1', ap0: '192.168.43.1' }, '192.168.43.1'],
    [{ pdp_ip0: '10.1.1.1', utun3: '192.168.9.2', ipsec0: '192.168.9.3' }, null],
    [{ rmnet0: '192.168.0.2', tun0: '10.8.0.2', 'v4-rmnet0': '192.0.0.4' }, null],
    [{ en2: '169.254.3.4' }, null],
  ])('chooses from %j the address %s', (addresses, expected) => {
    mockGetIpv4Addresses.mockReturnValue(
      Object.entries(addresses).map(([interfaceName, address]) => ({ interfaceName, address })),
    );
    expect(network.getLocalAddress()).toBe(expected);
  });
});

describe('requestPermission', () => {
  it.each([
    [36, true],
    [37, Platform.OS === 'ios'],
  ])('on version %d resolves to %s if the user would deny it', async (version, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    expect(await network.requestPermission()).toBe(expected);
  });
});

it('takes random bytes from expo-crypto', () => {
  expect([...network.getRandomBytes(2)]).toEqual([7, 7]);
});

describe('listen', () => {
  it('binds the given address, not all interfaces', async () => {
    await startListening();
    expect(nativeSockets.listen.mock.lastCall[1]).toMatchObject({
      host: '192.168.1.23',
      port: 8080,
    });
  });

  it('rejects when the port is busy', async () => {
    const { listenerPromise, serverId } = beginListening();
    DeviceEventEmitter.emit('error', { id: serverId, error: 'EADDRINUSE' });
    await expect(listenerPromise).rejects.toThrow('EADDRINUSE');
  });

  it('reports a later failure, and closes the native server only once', async () => {
    const { listener, serverId, options } = await startListening();
    DeviceEventEmitter.emit('error', { id: serverId, error: 'accept failed' });
    await listener.close();
    expect(options.onError).toHaveBeenCalledTimes(1);
    expect(nativeSockets.close).toHaveBeenCalledTimes(1);
  });
});

describe('a connection', () => {
  it('passes received bytes on', async () => {
    const { id, handler } = await acceptConnection();
    DeviceEventEmitter.emit('data', { id, data: Buffer.from('GET').toString('base64') });
    expect([...handler.onData.mock.lastCall[0]]).toEqual([71, 69, 84]);
  });

  it('writes only the bytes of a view', async () => {
    const { id, connection } = await acceptConnection();
    void connection.write(Uint8Array.of(0, 65, 66, 0).subarray(1, 3));
    expect(nativeSockets.write).toHaveBeenCalledWith(id, 'QUI=', 0);
  });

  it.each(['written', 'close', 'error'])(
    'resolves a write on the native %s event',
    async (name) => {
      const { id, connection } = await acceptConnection();
      const write = connection.write(Uint8Array.of(1));
      expect(await Promise.race([write, Promise.resolve().then(() => 'pending')])).toBe('pending');
      DeviceEventEmitter.emit(name, { id, msgId: 0 });
      await expect(write).resolves.toBeUndefined();
    },
  );

  it.each(['close', 'error'])('never writes after the native %s event', async (name) => {
    const { id, connection } = await acceptConnection();
    DeviceEventEmitter.emit(name, { id });
    await connection.write(Uint8Array.of(1));
    expect(nativeSockets.write).not.toHaveBeenCalled();
  });

  it('stays open for the reply when the peer stops sending', async () => {
    const { id, handler } = await acceptConnection();
    DeviceEventEmitter.emit('end', { id });
    expect(handler.onEnd).toHaveBeenCalled();
    expect(nativeSockets.end).not.toHaveBeenCalled();
  });
});
