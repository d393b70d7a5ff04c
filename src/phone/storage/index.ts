import { type DB, open } from '@op-engineering/op-sqlite';
import { type SqlExecutor, StorageFullError, type StorageServices } from '@/services/storage';
import { SerialDatabase } from '@/storage/SerialDatabase';
import { excludeFromBackup } from '../../../modules/physics-lab-device';

const DATABASE_NAME = 'physics-lab.sqlite';
/** A directory of its own, so that one backup exclusion also covers the -wal and -shm files. */
const DATABASE_DIRECTORY = 'database';
const SQLITE_FULL = 13;
const MAX_IDLE_WAL_BYTES = 4 * 1024 * 1024;

export function createStorageServices(): StorageServices {
  return { database: new SerialDatabase(openConnection) };
}

async function openConnection(): Promise<SqlExecutor> {
  const nativeDatabase = open({ name: DATABASE_NAME, location: DATABASE_DIRECTORY });
  try {
    const path = nativeDatabase.getDbPath();
    excludeFromBackup(path.slice(0, path.lastIndexOf('/')));
    const connection = createExecutor(nativeDatabase);
    await configureConnection(connection);
    return connection;
  } catch (error) {
    nativeDatabase.close();
    throw error;
  }
}

async function configureConnection(connection: SqlExecutor): Promise<void> {
  const [{ page_count: pageCount }] = await connection.execute('PRAGMA page_count');
  // Returns the space of deleted runs to the phone. It can be enabled only on an empty file.
  if (pageCount === 0) await connection.execute('PRAGMA auto_vacuum = FULL');
  await connection.execute('PRAGMA journal_mode = WAL');
  await connection.execute(`PRAGMA journal_size_limit = ${MAX_IDLE_WAL_BYTES}`);
  // With NORMAL, a power loss would undo every commit since the last checkpoint.
  await connection.execute('PRAGMA synchronous = FULL');
  await connection.execute('PRAGMA foreign_keys = ON');
}

/** op-sqlite's own `transaction` is not used: it commits synchronously on the JS thread. */
function createExecutor(nativeDatabase: DB): SqlExecutor {
  return {
    async execute(sql, parameters = []) {
      try {
        return (await nativeDatabase.execute(sql, [...parameters])).rows;
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === SQLITE_FULL) {
          throw new StorageFullError(error.message);
        }
        throw error;
      }
    },
  };
}
