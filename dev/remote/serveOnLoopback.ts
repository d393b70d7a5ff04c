import { type Clock, createSystemClock } from '@/core/common/Clock';
import { formatRemoteUrl } from '@/core/remote/protocol';
import { RemoteAccess } from '@/core/remote/RemoteAccess';
import type { RunSession } from '@/core/session/RunSession';
import { FakeAppState } from '../fakes/FakeAppState';
import { LOOPBACK_NETWORK } from './loopbackNetwork';

export interface LoopbackServer {
  controlUrl: string;
  watchUrl: string;
  access: RemoteAccess;
}

/**
 * Serves `session` with the app's own server on 127.0.0.1, until `access.stop()`. A busy port
 * gives way to the next free one, as on the phone; port 0 lets the system choose.
 */
export async function serveOnLoopback(
  session: RunSession,
  port: number,
  clock: Clock = createSystemClock(),
): Promise<LoopbackServer> {
  const services = { clock, appState: new FakeAppState(), network: LOOPBACK_NETWORK };
  const access = new RemoteAccess(session, services);
  await access.start({ port, decimalSeparator: '.' });
  const { state } = access;
  if (state.status !== 'listening') {
    access.stop();
    throw new Error(`port ${port} or one of the ports directly above it must be free`);
  }
  const host = `${state.address}:${state.port}`;
  return {
    controlUrl: formatRemoteUrl(host, state.codes.control),
    watchUrl: formatRemoteUrl(host, state.codes.watch),
    access,
  };
}
