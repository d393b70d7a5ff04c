import { TaskQueue } from '@/core/common/TaskQueue';
import type { Database, SqlExecutor, SqlRow, SqlValue } from '@/services/storage';

/** Shares one SQLite connection, so that no statement runs inside another caller's transaction. */
export class SerialDatabase implements Database {
  private connection: SqlExecutor | null = null;
  private readonly queue = new TaskQueue();

  /** `openConnection` is called on first use, and again on the next use if it rejects. */
  constructor(private readonly openConnection: () => Promise<SqlExecutor>) {}

  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]> {
    return this.enqueueTask((connection) => connection.execute(sql, parameters));
  }

  runTransaction<Result>(
    runStatements: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueTask(async (connection) => {
      try {
        await connection.execute('BEGIN');
        const result = await runStatements(connection);
        await connection.execute('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already; ROLLBACK then fails.
        await connection.execute('ROLLBACK').catch(() => {});
        throw error;
      }
    });
  }

  private enqueueTask<Result>(
    runTask: (connection: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.enqueue(async () => {
      this.connection ??= await this.openConnection();
      return runTask(this.connection);
    });
  }
}
