import { useCallback, useEffect, useState } from 'react';
import type { Database } from '@/services/storage';
import { type RunKind, RunStore } from '@/storage/runs/RunStore';
import type { RunSummary } from '@/storage/runs/runSummary';
import { useDatabase } from '../settings/SettingsProvider';

const storesByDatabase = new WeakMap<Database, RunStore>();

/** Returns the one store of the app's database, so that every screen hears of every change. */
export function useRunStore(): RunStore {
  return getRunStore(useDatabase());
}

function getRunStore(database: Database): RunStore {
  const store = storesByDatabase.get(database) ?? new RunStore(database);
  storesByDatabase.set(database, store);
  return store;
}

export interface RunList {
  status: 'loading' | 'loaded' | 'failed';
  runs: readonly RunSummary[];
  reload(): void;
}

/** Lists the saved runs, or the drafts that can be recovered, and follows their changes. */
export function useRunList(kind: RunKind): RunList {
  const store = useRunStore();
  const [list, setList] = useState<Omit<RunList, 'reload'>>({ status: 'loading', runs: [] });
  const reload = useCallback(() => {
    store.listRuns(kind).then(
      (runs) => setList({ status: 'loaded', runs }),
      () => setList({ status: 'failed', runs: [] }),
    );
  }, [store, kind]);

  useEffect(() => {
    reload();
    return store.changes.subscribe(reload);
  }, [store, reload]);

  return { ...list, reload };
}
