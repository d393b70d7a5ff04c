import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Experiment } from '@/core/experiment/schema';
import { RunSession } from '@/core/session/RunSession';
import { isActive, type RunState } from '@/core/session/runState';
import { useServices } from '@/services/ServicesContext';
import { useSettings } from '../settings/SettingsProvider';

/** Owns one session for the caller's lifetime. Later changes of `experiment` are ignored. */
export function useRunSession(experiment: Experiment): RunSession {
  const services = useServices();
  const { keepScreenOn } = useSettings();
  const [session] = useState(() => new RunSession(experiment, services));
  const isRunActive = isActive(useRunState(session).status);

  useEffect(() => () => session.dispose(), [session]);
  useEffect(() => {
    if (isRunActive && keepScreenOn) return services.system.keepAwake();
  }, [isRunActive, keepScreenOn, services]);

  return session;
}

export function useRunState(session: RunSession): RunState {
  return useSyncExternalStore(session.subscribe, () => session.state);
}

export function useHasData(session: RunSession): boolean {
  return useSyncExternalStore(session.subscribe, () => session.run.durationSeconds > 0);
}
