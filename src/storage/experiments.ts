import type { z } from 'zod';
import { type Experiment, experimentSchema } from '@/core/experiment/schema';
import type { Database, SqlExecutor, SqlRow } from '@/services/storage';

/** Lists the user's experiments, last changed first. */
export async function listExperiments(database: SqlExecutor): Promise<Experiment[]> {
  const rows = await database.execute('SELECT id FROM experiments ORDER BY updated_at DESC, id');
  const experiments: Experiment[] = [];
  // Parsing a definition takes milliseconds, and the JS thread is free between two statements.
  for (const { id } of rows) {
    const experiment = await readExperiment(database, String(id));
    if (experiment) experiments.push(experiment);
  }
  return experiments;
}

export async function readExperiment(
  database: SqlExecutor,
  id: string,
): Promise<Experiment | null> {
  const rows = await database.execute('SELECT * FROM experiments WHERE id = ?', [id]);
  return parseDefinitionRows(rows, experimentSchema)[0] ?? null;
}

/** Stores the experiment as one of the user's own, and deletes its draft. */
export function saveExperiment(database: Database, source: Experiment, date: Date): Promise<void> {
  const updatedAt = date.toISOString();
  const createdAt = source.createdAt || updatedAt;
  const experiment: Experiment = { ...source, builtIn: false, createdAt, updatedAt };
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      'INSERT OR REPLACE INTO experiments (id, definition_json, updated_at) VALUES (?, ?, ?)',
      [experiment.id, JSON.stringify(experiment), updatedAt],
    );
    await transaction.execute('DELETE FROM editor_drafts WHERE id = ?', [experiment.id]);
  });
}

/** Deletes the experiment and its draft. */
export function deleteExperiment(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute('DELETE FROM experiments WHERE id = ?', [id]);
    await transaction.execute('DELETE FROM editor_drafts WHERE id = ?', [id]);
  });
}

export function createExperimentId(date: Date): string {
  return `custom-${date.getTime().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}

/** Skips a damaged row, so that it hides no other. */
export function parseDefinitionRows(rows: SqlRow[], schema: z.ZodType<Experiment>): Experiment[] {
  return rows.flatMap((row) => {
    try {
      return [{ ...schema.parse(JSON.parse(String(row.definition_json))), id: String(row.id) }];
    } catch {
      return [];
    }
  });
}
