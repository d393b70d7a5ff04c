import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { RemoteAccess, type RemoteState } from '@/core/remote/RemoteAccess';
import type { RunSession } from '@/core/session/RunSession';
import { useServices } from '@/services/ServicesContext';

/** Owns the session's remote access for the caller's lifetime. */
export function useRemoteAccess(session: RunSession): { access: RemoteAccess; state: RemoteState } {
  const services = useServices();
  const isFocused = useIsFocused();
  const [access] = useState(() => new RemoteAccess(session, services));
  const state = useSyncExternalStore(access.subscribe, () => access.state);
  const isOn = state.status !== 'off';

  useEffect(() => () => access.stop(), [access]);
  useEffect(() => access.setScreenFocused(isFocused), [access, isFocused]);
  // A locked screen would send the app to the background, where it cannot be started remotely.
  useEffect(() => (isOn ? services.system.keepAwake() : undefined), [isOn, services]);

  return { access, state };
}
