import { type Draft, draftSchema } from '@/core/editor/draft';
import type { SqlExecutor } from '@/services/storage';
import { parseDefinitionRows } from './experiments';

/** Lists the edits that were neither saved nor discarded, last changed first. */
export async function listEditorDrafts(database: SqlExecutor): Promise<Draft[]> {
  const rows = await database.execute('SELECT * FROM editor_drafts ORDER BY updated_at DESC, id');
  return parseDefinitionRows(rows, draftSchema);
}

/** A draft has the id of the experiment that it edits or will become. */
export async function readEditorDraft(database: SqlExecutor, id: string): Promise<Draft | null> {
  const rows = await database.execute('SELECT * FROM editor_drafts WHERE id = ?', [id]);
  return parseDefinitionRows(rows, draftSchema)[0] ?? null;
}

export async function writeEditorDraft(
  database: SqlExecutor,
  draft: Draft,
  date: Date,
): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO editor_drafts (id, definition_json, updated_at) VALUES (?, ?, ?)',
    [draft.id, JSON.stringify(draft), date.toISOString()],
  );
}

export async function deleteEditorDraft(database: SqlExecutor, id: string): Promise<void> {
  await database.execute('DELETE FROM editor_drafts WHERE id = ?', [id]);
}
