import { Emitter } from '../common/Emitter';
import type { RunSession } from '../session/RunSession';
import type { RemoteServices } from './ports';
import { RemoteServer, type ServerOptions, type ServerState } from './RemoteServer';

export type RemoteState =
  { status: 'off'; reason: 'backgroundTimeout' | 'permissionDenied' | null } | ServerState;

/** The remote access switch of one run. Each start creates a server with new codes. */
export class RemoteAccess {
  state: RemoteState = { status: 'off', reason: null };

  private isScreenFocused = true;
  private readonly changes = new Emitter();
  private server: RemoteServer | null = null;

  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly session: RunSession,
    private readonly services: RemoteServices,
  ) {}

  /** Resolves when `state` shows the outcome of the first attempt to listen. */
  async start(options: ServerOptions): Promise<void> {
    if (this.server) return;
    const server = new RemoteServer(this.session, this.services, options, {
      isScreenFocused: () => this.isScreenFocused,
      onStateChange: (state) => this.setState(state),
      onBackgroundTimeout: () => this.stop('backgroundTimeout'),
    });
    this.server = server;
    this.setState({ status: 'starting' });
    const isGranted = await this.services.network.requestPermission().catch(() => false);
    if (this.server !== server) return;
    if (isGranted) await server.start();
    else this.stop('permissionDenied');
  }

  stop(reason: 'backgroundTimeout' | 'permissionDenied' | null = null): void {
    this.server?.dispose();
    this.server = null;
    this.setState({ status: 'off', reason });
  }

  /** While another screen covers the experiment, a remote Play is refused. */
  setScreenFocused(isScreenFocused: boolean): void {
    this.isScreenFocused = isScreenFocused;
  }

  /** Applies until the server next starts. */
  setCodeRequired(isCodeRequired: boolean): void {
    this.server?.setCodeRequired(isCodeRequired);
  }

  private setState(state: RemoteState): void {
    if (JSON.stringify(state) === JSON.stringify(this.state)) return;
    this.state = state;
    this.changes.emit();
  }
}
