import type { RunSession } from '@/core/session/RunSession';
import { useServices } from '@/services/ServicesContext';
import { DraftKeeper } from '@/storage/runs/DraftKeeper';
import { useRunStore } from './useRunStore';

const keepersBySession = new WeakMap<RunSession, DraftKeeper>();

/** Returns the one keeper of `session`. `RunKeeper` starts and stops it. */
export function useDraftKeeper(session: RunSession): DraftKeeper {
  const store = useRunStore();
  const services = useServices();
  const keeper = keepersBySession.get(session) ?? new DraftKeeper(session, store, services);
  keepersBySession.set(session, keeper);
  return keeper;
}
