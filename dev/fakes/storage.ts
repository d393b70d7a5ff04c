import initSqlJs from 'sql.js';
import type { StorageServices } from '@/services/storage';
import { SerialDatabase } from '@/storage/SerialDatabase';
import { SqlJsConnection } from './SqlJsConnection';

export interface FakeStorageServices extends StorageServices {
  databaseConnection: SqlJsConnection;
}

/** Opens a copy of `fileBytes`, or else an empty database that still needs `migrateDatabase`. */
export async function createFakeStorageServices(
  fileBytes?: Uint8Array,
): Promise<FakeStorageServices> {
  const sqlJs = await initSqlJs();
  const databaseConnection = new SqlJsConnection(new sqlJs.Database(fileBytes?.slice()));
  return { database: new SerialDatabase(async () => databaseConnection), databaseConnection };
}
