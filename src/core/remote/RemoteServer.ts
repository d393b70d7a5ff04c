import type { DecimalSeparator } from '../common/text';
import type { RunSession } from '../session/RunSession';
import { AccessControl, createCode } from './AccessControl';
import { HttpServer } from './http/HttpServer';
import { HttpError, type HttpRequest, type HttpResponse } from './http/messages';
import type { Endpoint, RemoteServices, TcpListener } from './ports';
import type { Role } from './protocol';
import { RemoteRouter } from './RemoteRouter';

export const BACKGROUND_TIMEOUT_SECONDS = 300;
/** The preferred port and the ports above it that are tried when it is busy. */
export const PORT_ATTEMPT_COUNT = 10;
const MAX_PORT = 65_535;
const CHECK_INTERVAL_SECONDS = 1;
const BIND_RETRY_SECONDS = 15;

export interface ServerOptions {
  port: number;
  /** The default for exports. */
  decimalSeparator: DecimalSeparator;
}

export interface ListeningState extends Endpoint {
  status: 'listening';
  codes: Record<Role, string>;
  isCodeRequired: boolean;
  clientCount: number;
  /** Whether the endpoint differs from the first one, so that open pages have lost the phone. */
  hasEndpointChanged: boolean;
}

export type ServerState = { status: 'starting' | 'noNetwork' | 'portsBusy' } | ListeningState;

interface ServerOwner {
  isScreenFocused(): boolean;
  onStateChange(state: ServerState): void;
  onBackgroundTimeout(): void;
}

/** Keeps a listener on the phone's current address from `start` to `dispose`. */
export class RemoteServer {
  private readonly access: AccessControl;
  private readonly router: RemoteRouter;
  private readonly httpServer: HttpServer;
  private readonly cleanups: (() => void)[] = [];
  private listener: TcpListener | null = null;
  private endpoint: Endpoint | null = null;
  private firstEndpoint: Endpoint | null = null;
  /** The address of the latest attempt to bind. */
  private address: string | null = null;
  /** When to bind again although the address is unchanged. */
  private rebindSeconds = Infinity;
  private isBinding = false;
  private isDisposed = false;
  /** Wall-clock time, because timers and the monotonic clock can stop in the background. */
  private backgroundDate: Date | null = null;

  constructor(
    session: RunSession,
    private readonly services: RemoteServices,
    private readonly options: ServerOptions,
    private readonly owner: ServerOwner,
  ) {
    const { clock, network, appState } = services;
    this.access = new AccessControl(clock, network);
    this.router = new RemoteRouter({
      session,
      clock,
      access: this.access,
      sessionId: createCode(network),
      decimalSeparator: options.decimalSeparator,
      isExperimentVisible: () => owner.isScreenFocused() && !appState.isInBackground(),
    });
    this.httpServer = new HttpServer(clock, (request) => this.handleRequest(request));
  }

  async start(): Promise<void> {
    const { clock, appState } = this.services;
    this.cleanups.push(
      clock.setInterval(() => void this.checkListener(), CHECK_INTERVAL_SECONDS),
      appState.subscribe((isInBackground) => this.handleAppStateChange(isInBackground)),
    );
    if (appState.isInBackground()) this.backgroundDate = clock.getDate();
    await this.checkListener();
  }

  setCodeRequired(isCodeRequired: boolean): void {
    this.access.isCodeRequired = isCodeRequired;
    this.publishState();
  }

  dispose(): void {
    this.isDisposed = true;
    this.cleanups.forEach((cleanup) => cleanup());
    this.router.dispose();
    this.httpServer.closeConnections();
    void this.closeListener();
  }

  private async handleRequest(request: HttpRequest): Promise<HttpResponse> {
    this.checkBackgroundTimeout();
    if (this.isDisposed || !this.endpoint) throw new HttpError(503, 'remote access is off');
    return this.router.handleRequest(request, this.endpoint);
  }

  private handleAppStateChange(isInBackground: boolean): void {
    if (isInBackground) {
      this.backgroundDate ??= this.services.clock.getDate();
    } else if (this.backgroundDate) {
      this.checkBackgroundTimeout();
      this.backgroundDate = null;
      // iOS may reclaim the listening socket of a suspended app without an error event.
      this.rebindSeconds = -Infinity;
      void this.checkListener();
    }
  }

  private checkBackgroundTimeout(): void {
    if (!this.backgroundDate || this.isDisposed) return;
    const milliseconds = this.services.clock.getDate().getTime() - this.backgroundDate.getTime();
    if (milliseconds > BACKGROUND_TIMEOUT_SECONDS * 1000) this.owner.onBackgroundTimeout();
  }

  private async checkListener(): Promise<void> {
    this.checkBackgroundTimeout();
    if (this.isBinding || this.isDisposed) return;
    const address = this.services.network.getLocalAddress();
    if (address !== this.address || this.services.clock.getSeconds() >= this.rebindSeconds) {
      this.address = address;
      this.rebindSeconds = Infinity;
      this.isBinding = true;
      await this.closeListener();
      this.endpoint = address === null ? null : await this.bindListener(address);
      this.firstEndpoint ??= this.endpoint;
      this.isBinding = false;
    }
    if (this.isDisposed) await this.closeListener();
    else this.publishState();
  }

  /** Prefers the previous port, which open pages are still polling. */
  private async bindListener(address: string): Promise<Endpoint | null> {
    const ports = Array.from({ length: PORT_ATTEMPT_COUNT }, (_, i) => this.options.port + i);
    const previousPorts = this.firstEndpoint ? [this.firstEndpoint.port] : [];
    for (const port of new Set([...previousPorts, ...ports.filter((p) => p <= MAX_PORT)])) {
      if (this.isDisposed) return null;
      this.listener = await this.listen({ address, port }).catch(() => null);
      if (this.listener) return { address, port: this.listener.port };
    }
    this.rebindSeconds = this.services.clock.getSeconds() + BIND_RETRY_SECONDS;
    return null;
  }

  private listen(endpoint: Endpoint): Promise<TcpListener> {
    return this.services.network.listen({
      ...endpoint,
      onConnection: (socket) => this.httpServer.acceptConnection(socket),
      onError: () => {
        this.rebindSeconds = -Infinity;
      },
    });
  }

  private async closeListener(): Promise<void> {
    const { listener } = this;
    this.listener = null;
    await listener?.close();
  }

  private publishState(): void {
    const { endpoint, firstEndpoint, access } = this;
    if (!endpoint) {
      return this.owner.onStateChange({ status: this.address ? 'portsBusy' : 'noNetwork' });
    }
    this.owner.onStateChange({
      status: 'listening',
      ...endpoint,
      codes: access.codes,
      isCodeRequired: access.isCodeRequired,
      clientCount: access.getClientCount(),
      hasEndpointChanged:
        endpoint.address !== firstEndpoint?.address || endpoint.port !== firstEndpoint.port,
    });
  }
}
