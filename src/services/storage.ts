export type SqlValue = string | number | null | Uint8Array;

/** Values are unchecked, so validate each row. A BLOB is a `Uint8Array` or an `ArrayBuffer`. */
export type SqlRow = Record<string, unknown>;

export interface SqlExecutor {
  /** Runs one statement. Rejects with a `StorageFullError` if the disk is full. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}

/** Runs statements and transactions one at a time, in the order of the calls. */
export interface Database extends SqlExecutor {
  /**
   * Commits when `runStatements` resolves and rolls back when it rejects. `runStatements` must use
   * its `transaction` argument: a call on the database itself would wait for the commit.
   */
  runTransaction<Result>(
    runStatements: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

export class StorageFullError extends Error {}

export interface StorageServices {
  /** May have an old schema. Features get the migrated database from `useDatabase`. */
  database: Database;
}
