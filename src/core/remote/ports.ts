import type { Clock } from '../common/Clock';
import type { AppStateService } from '../session/ports';

export interface TcpConnection {
  readonly remoteAddress: string;
  /** Resolves once the system has taken the bytes, or the connection has closed. Never rejects. */
  write(bytes: Uint8Array): Promise<void>;
  /** Discards writes that have not resolved. May be called more than once. */
  close(): void;
}

export interface ConnectionHandler {
  onData(bytes: Uint8Array): void;
  /** The peer will send nothing more, but may still be reading. */
  onEnd(): void;
  /** May be called more than once. */
  onClose(): void;
}

export interface Endpoint {
  address: string;
  port: number;
}

export interface ListenOptions extends Endpoint {
  onConnection(connection: TcpConnection): ConnectionHandler;
  /** The listener has failed after it started, and accepts no more connections. */
  onError(): void;
}

export interface TcpListener {
  /** The bound port, which the system chooses if port 0 was requested. */
  readonly port: number;
  /** Resolves once the port is free. Accepted connections may stay open. */
  close(): Promise<void>;
}

export interface NetworkService {
  /** The IPv4 address on Wi-Fi, Ethernet or the own hotspot; never that of cellular or a VPN. */
  getLocalAddress(): string | null;
  /** Prompts if the system requires it. Resolves to whether the app may accept connections. */
  requestPermission(): Promise<boolean>;
  /** Rejects if the port cannot be bound. */
  listen(options: ListenOptions): Promise<TcpListener>;
  /** From a cryptographically secure source. */
  getRandomBytes(count: number): Uint8Array;
}

/** The part of `Services` that remote access needs. */
export interface RemoteServices {
  clock: Clock;
  appState: AppStateService;
  network: NetworkService;
}
