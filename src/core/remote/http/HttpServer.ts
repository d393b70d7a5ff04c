import { type Clock, yieldToEventLoop } from '../../common/Clock';
import type { ConnectionHandler, TcpConnection } from '../ports';
import { type ConnectionContext, HttpConnection } from './HttpConnection';

export const MAX_CONNECTION_COUNT = 128;

/** Holds the open connections, and shares the JS thread between their long replies. */
export class HttpServer {
  /** Oldest first. */
  private readonly connections = new Set<HttpConnection>();
  private readonly context: ConnectionContext;
  private lastTurn = Promise.resolve();

  constructor(clock: Clock, handleRequest: ConnectionContext['handleRequest']) {
    this.context = {
      clock,
      handleRequest,
      // One slice per turn of the event loop, however many replies are in progress.
      waitForTurn: () => (this.lastTurn = this.lastTurn.then(() => yieldToEventLoop(clock))),
      onClose: (connection) => this.connections.delete(connection),
    };
  }

  acceptConnection(socket: TcpConnection): ConnectionHandler {
    if (this.connections.size >= MAX_CONNECTION_COUNT) this.evictConnection();
    const connection = new HttpConnection(socket, this.context);
    this.connections.add(connection);
    return connection;
  }

  closeConnections(): void {
    for (const connection of [...this.connections]) connection.close();
  }

  /** Closes the oldest connection of the address that holds the most, which spares the others. */
  private evictConnection(): void {
    const groups = new Map<string, HttpConnection[]>();
    for (const connection of this.connections) {
      const { remoteAddress } = connection.socket;
      groups.set(remoteAddress, [...(groups.get(remoteAddress) ?? []), connection]);
    }
    const [largestGroup] = [...groups.values()].sort((a, b) => b.length - a.length);
    largestGroup[0].close();
  }
}
