import { strFromU8, strToU8 } from 'fflate';
import type { ListenOptions, NetworkService, TcpListener } from '@/core/remote/ports';
import { Random } from '../simulation/Random';

/** The client's end of an in-memory connection. */
export interface FakeClient {
  /** Everything that the server has written, one character per byte. */
  readonly receivedText: string;
  readonly isClosed: boolean;
  /** The write that exceeds this does not complete, as when the client has stopped reading. */
  maxReceivedLength: number;
  send(text: string): void;
}

/** An in-memory network, without sockets. */
export class FakeNetwork implements NetworkService {
  localAddress: string | null = '192.168.1.23';
  isPermissionGranted = true;
  readonly busyPorts = new Set<number>();
  readonly listeners = new Set<ListenOptions>();
  private readonly random = new Random(1);

  getLocalAddress(): string | null {
    return this.localAddress;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async listen(options: ListenOptions): Promise<TcpListener> {
    if (this.busyPorts.has(options.port)) throw new Error(`port ${options.port} is in use`);
    this.listeners.add(options);
    return { port: options.port, close: async () => void this.listeners.delete(options) };
  }

  getRandomBytes(count: number): Uint8Array {
    return Uint8Array.from({ length: count }, () => this.random.getUniform() * 256);
  }

  connect(remoteAddress = '192.168.1.50'): FakeClient {
    const [listener] = this.listeners;
    if (!listener) throw new Error('connect requires a listener, but none is open');
    let resolveWrite = (): void => {};
    const client = {
      receivedText: '',
      isClosed: false,
      maxReceivedLength: Infinity,
      send: (text: string) => handler.onData(strToU8(text, true)),
    };
    const handler = listener.onConnection({
      remoteAddress,
      write: (bytes) =>
        new Promise((resolve) => {
          resolveWrite = resolve;
          client.receivedText += strFromU8(bytes, true);
          if (client.receivedText.length <= client.maxReceivedLength) resolve();
        }),
      close() {
        client.isClosed = true;
        resolveWrite();
      },
    });
    return client;
  }
}
