import { z } from 'zod';
import type { Database } from '@/services/storage';

/** The statements of one schema version. */
type Migration = readonly string[];

/** `MIGRATIONS[n]` upgrades version n to n + 1. Append only: released entries never change. */
export const MIGRATIONS: readonly Migration[] = [
  [
    'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    `CREATE TABLE experiments (
      id TEXT PRIMARY KEY,
      definition_json TEXT NOT NULL,
      updated_at TEXT NOT NULL
    )`,
    `CREATE TABLE editor_drafts (
      id TEXT PRIMARY KEY,
      definition_json TEXT NOT NULL,
      updated_at TEXT NOT NULL
    )`,
    `CREATE TABLE runs (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      is_draft INTEGER NOT NULL,
      name TEXT NOT NULL,
      note TEXT NOT NULL,
      experiment_id TEXT NOT NULL,
      experiment_title TEXT NOT NULL,
      category TEXT NOT NULL,
      icon TEXT NOT NULL,
      started_at TEXT NOT NULL,
      duration_seconds REAL NOT NULL,
      headline TEXT NOT NULL,
      manifest_json TEXT NOT NULL
    )`,
    `CREATE TABLE run_definitions (
      run_id INTEGER PRIMARY KEY REFERENCES runs (id) ON DELETE CASCADE,
      definition_json TEXT NOT NULL,
      layout_json TEXT NOT NULL
    )`,
    `CREATE TABLE run_chunks (
      run_id INTEGER NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
      series_key TEXT NOT NULL,
      chunk_index INTEGER NOT NULL,
      data BLOB NOT NULL,
      PRIMARY KEY (run_id, series_key, chunk_index)
    )`,
  ],
];

const versionRowSchema = z.object({ user_version: z.int().min(0) });

export class NewerDatabaseError extends Error {}

/** Applies the missing migrations in one transaction. Writes nothing to a newer database. */
export function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.execute('PRAGMA user_version');
    const version = versionRowSchema.parse(row).user_version;
    if (version > migrations.length) {
      throw new NewerDatabaseError(
        `user_version must be <= ${migrations.length}, received ${version}`,
      );
    }
    if (version === migrations.length) return;
    for (const sql of migrations.slice(version).flat()) await transaction.execute(sql);
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
