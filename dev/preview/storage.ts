import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqlExecutor, StorageServices } from '@/services/storage';
import { SerialDatabase } from '@/storage/SerialDatabase';
import { SqlJsConnection } from '../fakes/SqlJsConnection';
import type { FaultSwitch } from './FaultSwitch';

const INDEXED_DB_KEY = 'physics-lab.sqlite';

let activeConnection: SqlJsConnection | null = null;

export const STORAGE_FAULT_SWITCHES: FaultSwitch[] = [
  {
    label: 'Storage full',
    setEnabled(isEnabled) {
      if (activeConnection) activeConnection.isStorageFull = isEnabled;
    },
  },
];

export async function createPreviewStorageServices(): Promise<StorageServices> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const connection = new SqlJsConnection(new sqlJs.Database(await get<Uint8Array>(INDEXED_DB_KEY)));
  activeConnection = connection;
  return { database: new SerialDatabase(async () => createPersistentExecutor(connection)) };
}

/** Copies the database to IndexedDB before a commit resolves, so that it survives a reload. */
function createPersistentExecutor(connection: SqlJsConnection): SqlExecutor {
  let isInTransaction = false;
  let hasChanges = false;
  return {
    async execute(sql, parameters) {
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
      hasChanges ||= /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP)/i.test(sql);
      const rows = await connection.execute(sql, parameters);
      if (hasChanges && !isInTransaction) {
        hasChanges = false;
        await set(INDEXED_DB_KEY, connection.exportFile());
      }
      return rows;
    },
  };
}
