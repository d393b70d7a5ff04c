import type { Database as SqlJsDatabase } from 'sql.js';
import { type SqlExecutor, type SqlRow, type SqlValue, StorageFullError } from '@/services/storage';

/** A connection to an in-memory SQLite database, with a fault switch. */
export class SqlJsConnection implements SqlExecutor {
  /** Fails the statements that need space. Reading and deleting still work. */
  isStorageFull = false;

  constructor(readonly sqlite: SqlJsDatabase) {
    this.enableForeignKeys();
  }

  async execute(sql: string, parameters: readonly SqlValue[] = []): Promise<SqlRow[]> {
    if (this.isStorageFull && /^\s*(INSERT|UPDATE|CREATE)/i.test(sql)) {
      throw new StorageFullError('database or disk is full');
    }
    const statement = this.sqlite.prepare(sql);
    try {
      statement.bind([...parameters]);
      const rows: SqlRow[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  /** Returns the database file. Throws inside a transaction. sql.js reopens the connection. */
  exportFile(): Uint8Array {
    const bytes = this.sqlite.export();
    this.enableForeignKeys();
    return bytes;
  }

  private enableForeignKeys(): void {
    this.sqlite.run('PRAGMA foreign_keys = ON');
  }
}
