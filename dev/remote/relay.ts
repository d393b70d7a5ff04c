import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';
import type { ConnectionHandler, TcpConnection } from '@/core/remote/ports';
import { LOOPBACK_NETWORK } from './loopbackNetwork';
import type { RelayCommand, RelayEvent } from './relayMessages';

/**
 * Lets the preview on `previewPort` listen on loopback ports, which a web page cannot do itself.
 * The relay forwards bytes and knows nothing of HTTP. Resolves to its own port.
 */
export async function startRelay(previewPort: number): Promise<number> {
  const origins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${previewPort}`);
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    verifyClient: ({ origin }: { origin: string }) => origins.includes(origin),
  });
  server.on('connection', (webSocket, request) => {
    webSocket.on('error', () => webSocket.terminate());
    // The path is the port to listen on. Closing the WebSocket reports that it is busy.
    relayListener(webSocket, Number(request.url?.slice(1))).catch(() => webSocket.close());
  });
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

async function relayListener(webSocket: WebSocket, port: number): Promise<void> {
  const connections = new Map<number, TcpConnection>();
  let nextId = 0;
  const sendEvent = (event: RelayEvent): void => webSocket.send(JSON.stringify(event));

  function acceptConnection(connection: TcpConnection): ConnectionHandler {
    const id = nextId++;
    connections.set(id, connection);
    sendEvent({ type: 'connection', id, remoteAddress: connection.remoteAddress });
    return {
      onData: (bytes) =>
        sendEvent({ type: 'data', id, base64: Buffer.from(bytes).toString('base64') }),
      onEnd: () => sendEvent({ type: 'end', id }),
      onClose() {
        if (connections.delete(id)) sendEvent({ type: 'close', id });
      },
    };
  }

  async function runCommand(command: RelayCommand): Promise<void> {
    const connection = connections.get(command.id);
    if (command.type === 'close') return connection?.close();
    await connection?.write(Buffer.from(command.base64, 'base64'));
    sendEvent({ type: 'written', id: command.id });
  }

  const closed = new Promise((resolve) => webSocket.once('close', resolve));
  const listener = await LOOPBACK_NETWORK.listen({
    address: '127.0.0.1',
    port,
    onConnection: acceptConnection,
    onError: () => webSocket.close(),
  });
  webSocket.on('message', (message) => void runCommand(JSON.parse(String(message))));
  sendEvent({ type: 'listening', port: listener.port });

  await closed;
  connections.forEach((connection) => connection.close());
  await listener.close();
}
