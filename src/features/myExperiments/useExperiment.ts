import { useEffect, useState } from 'react';
import type { Experiment } from '@/core/experiment/schema';
import { validateExperiment } from '@/core/experiment/validateExperiment';
import { findBuiltInExperiment } from '@/experiments';
import type { Database } from '@/services/storage';
import { readExperiment } from '@/storage/experiments';
import { useDatabase } from '../settings/SettingsProvider';

/** Returns a built-in or stored experiment; `undefined` while loading and `null` if there is none. */
export function useExperiment(id: string): Experiment | null | undefined {
  const database = useDatabase();
  const builtIn = findBuiltInExperiment(id);
  const [loaded, setLoaded] = useState<{ id: string; experiment: Experiment | null } | null>(null);

  useEffect(() => {
    if (builtIn) return;
    void readValidExperiment(database, id).then((experiment) => setLoaded({ id, experiment }));
  }, [builtIn, database, id]);

  return builtIn ?? (loaded?.id === id ? loaded.experiment : undefined);
}

async function readValidExperiment(database: Database, id: string): Promise<Experiment | null> {
  const result = validateExperiment(await readExperiment(database, id).catch(() => null));
  return result.status === 'valid' ? result.experiment : null;
}
