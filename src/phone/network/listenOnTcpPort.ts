import { Buffer } from 'buffer';
import TcpSocket from 'react-native-tcp-socket';
import type { ListenOptions, TcpListener } from '@/core/remote/ports';

/** The library reports `close` before the native thread has released the port. */
const PORT_RELEASE_MILLISECONDS = 200;

/** The native module takes base64. A reply that many clients share is encoded only once. */
const base64Texts = new WeakMap<Uint8Array, string>();

export function listenOnTcpPort(options: ListenOptions): Promise<TcpListener> {
  // Without `allowHalfOpen` the library closes a socket as soon as the peer stops sending.
  const server = TcpSocket.createServer({ allowHalfOpen: true, noDelay: true }, (socket) =>
    acceptSocket(socket, options),
  );

  function close(): Promise<void> {
    // The library closes a failed server itself, and Android throws natively on a second close.
    if (server.listening) server.close();
    return new Promise((resolve) => setTimeout(resolve, PORT_RELEASE_MILLISECONDS));
  }

  return new Promise((resolve, reject) => {
    server.once('error', reject);
    // The default host, 0.0.0.0, would include the cellular interface.
    server.listen({ host: options.address, port: options.port, reuseAddress: true }, () => {
      server.on('error', options.onError);
      resolve({ port: server.address()?.port ?? options.port, close });
    });
  });
}

function acceptSocket(socket: TcpSocket.Socket, { onConnection }: ListenOptions): void {
  // The library never calls back a write that is pending when the socket closes.
  const pendingWrites = new Set<() => void>();

  // The server closes only after its writes have resolved, so Android truncates no reply.
  function close(): void {
    socket.destroy();
    pendingWrites.forEach((resolve) => resolve());
  }

  async function write(bytes: Uint8Array): Promise<void> {
    // Android throws natively on a write to a closed socket.
    if (socket.destroyed) return;
    await new Promise<void>((resolve) => {
      pendingWrites.add(resolve);
      socket.write(encodeBase64(bytes), 'base64', () => {
        pendingWrites.delete(resolve);
        resolve();
      });
    });
  }

  const handler = onConnection({ remoteAddress: socket.remoteAddress ?? '', write, close });
  const handleClose = (): void => {
    close();
    handler.onClose();
  };
  socket.on('data', (data) => handler.onData(typeof data === 'string' ? Buffer.from(data) : data));
  socket.on('end', () => handler.onEnd());
  socket.on('error', handleClose);
  socket.on('close', handleClose);
}

function encodeBase64(bytes: Uint8Array): string {
  const text =
    base64Texts.get(bytes) ??
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString('base64');
  base64Texts.set(bytes, text);
  return text;
}
