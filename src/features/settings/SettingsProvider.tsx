import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type { DecimalSeparator } from '@/core/common/text';
import { useServices } from '@/services/ServicesContext';
import type { Database } from '@/services/storage';
import { migrateDatabase } from '@/storage/migrations';
import { readSettings, type StoredSettings, writeSetting } from '@/storage/settings';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

export interface Settings extends StoredSettings {
  decimalSeparator: DecimalSeparator;
}

interface SettingsContextValue {
  database: Database;
  storedSettings: StoredSettings;
  /** Applies the value at once. Rejects if it could not be stored for the next launch. */
  changeSetting<Key extends keyof StoredSettings>(
    key: Key,
    value: StoredSettings[Key],
  ): Promise<void>;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

/** Migrates the database, and renders `children` once the settings have loaded. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { database } = useServices();
  const [storedSettings, setStoredSettings] = useState<StoredSettings | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (failure) return;
    migrateDatabase(database)
      .then(() => readSettings(database))
      .then(setStoredSettings, (error: unknown) => setFailure({ error }));
  }, [database, failure]);

  const contextValue = useMemo<SettingsContextValue | null>(
    () =>
      storedSettings && {
        database,
        storedSettings,
        changeSetting(key, value) {
          setStoredSettings((current) => current && { ...current, [key]: value });
          return writeSetting(database, key, value);
        },
      },
    [database, storedSettings],
  );

  if (failure) return <DatabaseErrorScreen {...failure} onRetry={() => setFailure(null)} />;
  return contextValue && <SettingsContext value={contextValue}>{children}</SettingsContext>;
}

export function useSettingsContext(): SettingsContextValue {
  const contextValue = useContext(SettingsContext);
  if (!contextValue) throw new Error('useSettingsContext must be called below a SettingsProvider');
  return contextValue;
}

/** Returns the database, which has the current schema. */
export function useDatabase(): Database {
  return useSettingsContext().database;
}

export function useSettings(): Settings {
  const { system } = useServices();
  const { storedSettings } = useSettingsContext();
  return useMemo(() => {
    const { decimalSeparator } = storedSettings;
    return {
      ...storedSettings,
      decimalSeparator:
        decimalSeparator === 'system' ? system.getDecimalSeparator() : decimalSeparator,
    };
  }, [storedSettings, system]);
}
