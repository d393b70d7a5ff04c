import { Buffer } from 'buffer';
import type { ConnectionHandler, ListenOptions, TcpListener } from '@/core/remote/ports';
import type { RelayCommand, RelayEvent } from '../remote/relayMessages';

interface RelayedConnection {
  handler: ConnectionHandler;
  /** Resolvers of the writes in progress, oldest first. */
  pendingWrites: (() => void)[];
}

/** Opens a loopback port through the relay that `npm run dev` starts. */
export function listenThroughRelay(options: ListenOptions): Promise<TcpListener> {
  const relayPort = process.env.EXPO_PUBLIC_RELAY_PORT;
  const webSocket = new WebSocket(`ws://127.0.0.1:${relayPort}/${options.port}`);
  const closed = new Promise((resolve) => webSocket.addEventListener('close', resolve));
  const connections = new Map<number, RelayedConnection>();
  let isListening = false;

  function sendCommand(command: RelayCommand): void {
    if (webSocket.readyState === WebSocket.OPEN) webSocket.send(JSON.stringify(command));
  }

  function acceptConnection(id: number, remoteAddress: string): void {
    const pendingWrites: (() => void)[] = [];
    const handler = options.onConnection({
      remoteAddress,
      write: (bytes) =>
        new Promise((resolve) => {
          pendingWrites.push(resolve);
          sendCommand({ type: 'write', id, base64: Buffer.from(bytes).toString('base64') });
        }),
      close: () => sendCommand({ type: 'close', id }),
    });
    connections.set(id, { handler, pendingWrites });
  }

  function removeConnection(id: number): void {
    const connection = connections.get(id);
    connections.delete(id);
    connection?.handler.onClose();
    connection?.pendingWrites.forEach((resolve) => resolve());
  }

  function handleConnectionEvent(event: Exclude<RelayEvent, { type: 'listening' }>): void {
    const connection = connections.get(event.id);
    switch (event.type) {
      case 'connection':
        return acceptConnection(event.id, event.remoteAddress);
      case 'data':
        return connection?.handler.onData(Buffer.from(event.base64, 'base64'));
      case 'written':
        return connection?.pendingWrites.shift()?.();
      case 'end':
        return connection?.handler.onEnd();
      case 'close':
        return removeConnection(event.id);
    }
  }

  async function close(): Promise<void> {
    isListening = false;
    webSocket.close();
    await closed;
  }

  return new Promise((resolve, reject) => {
    webSocket.addEventListener('message', ({ data }) => {
      const event: RelayEvent = JSON.parse(data);
      if (event.type !== 'listening') return handleConnectionEvent(event);
      isListening = true;
      resolve({ port: event.port, close });
    });
    webSocket.addEventListener('close', () => {
      [...connections.keys()].forEach(removeConnection);
      if (isListening) options.onError();
      reject(new Error(`relay on port ${relayPort} could not listen on port ${options.port}`));
    });
  });
}
