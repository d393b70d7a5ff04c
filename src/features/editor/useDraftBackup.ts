import { useEffect, useState } from 'react';
import type { Draft } from '@/core/editor/draft';
import { useServices } from '@/services/ServicesContext';
import { describeWriteError } from '@/storage/describeWriteError';
import { deleteEditorDraft, writeEditorDraft } from '@/storage/editorDrafts';
import { useDatabase } from '../settings/SettingsProvider';

/** Stores each change, so that the draft survives a crash. Returns why the last write failed. */
export function useDraftBackup(draft: Draft, hasChanges: boolean): string | null {
  const { clock } = useServices();
  const database = useDatabase();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    const write = hasChanges
      ? writeEditorDraft(database, draft, clock.getDate())
      : deleteEditorDraft(database, draft.id);
    write.then(
      () => setErrorMessage(null),
      (error: unknown) => setErrorMessage(describeWriteError(error)),
    );
  }, [draft, hasChanges, database, clock]);

  return errorMessage;
}
