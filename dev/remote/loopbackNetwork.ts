import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import type { ListenOptions, NetworkService, TcpListener } from '@/core/remote/ports';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Node's TCP stack. It binds the loopback interface, whichever address is requested. */
export const LOOPBACK_NETWORK: NetworkService = {
  getLocalAddress: () => LOOPBACK_ADDRESS,
  requestPermission: () => Promise.resolve(true),
  listen: listenOnLoopback,
  getRandomBytes: (count) => randomBytes(count),
};

async function listenOnLoopback(options: ListenOptions): Promise<TcpListener> {
  const server = createServer({ allowHalfOpen: true, noDelay: true }, (socket) =>
    acceptSocket(socket, options),
  );
  await once(server.listen(options.port, LOOPBACK_ADDRESS), 'listening');
  server.on('error', options.onError);
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => void server.close(),
  };
}

function acceptSocket(socket: Socket, { onConnection }: ListenOptions): void {
  const handler = onConnection({
    remoteAddress: socket.remoteAddress ?? LOOPBACK_ADDRESS,
    write: (bytes) => new Promise((resolve) => socket.write(bytes, () => resolve())),
    close: () => socket.destroy(),
  });
  socket.on('data', (bytes: Uint8Array) => handler.onData(bytes));
  socket.on('end', () => handler.onEnd());
  socket.on('error', () => handler.onClose());
  socket.on('close', () => handler.onClose());
}
