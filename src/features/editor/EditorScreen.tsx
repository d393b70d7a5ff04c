import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { createDraft, duplicateExperiment, makeElementIdsUnique } from '@/core/editor/draft';
import { findBuiltInExperiment } from '@/experiments';
import { useServices } from '@/services/ServicesContext';
import type { Database } from '@/services/storage';
import { readEditorDraft } from '@/storage/editorDrafts';
import { createExperimentId, readExperiment } from '@/storage/experiments';
import { LoadingScreen } from '@/ui/MessageScreen';
import { useDatabase } from '../settings/SettingsProvider';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { type EditorStart, ExperimentEditor } from './ExperimentEditor';

/** The id of the experiment or draft to `edit`, or to `duplicate`. Neither starts a new one. */
type EditorParams = { edit?: string; duplicate?: string };

export function EditorScreen(): ReactElement {
  const { edit, duplicate } = useLocalSearchParams<EditorParams>();
  const { clock } = useServices();
  const database = useDatabase();
  const [start, setStart] = useState<EditorStart | null | undefined>(undefined);

  useEffect(() => {
    const newId = createExperimentId(clock.getDate());
    loadStart(database, { edit, duplicate }, newId).then(setStart, () => setStart(null));
  }, [edit, duplicate, database, clock]);

  if (start === undefined) return <LoadingScreen />;
  if (start === null) return <NotFoundScreen />;
  return <ExperimentEditor key={start.draft.id} {...start} />;
}

async function loadStart(
  database: Database,
  { edit, duplicate }: EditorParams,
  newId: string,
): Promise<EditorStart | null> {
  if (edit) {
    const recoveredDraft = await readEditorDraft(database, edit);
    const draft = recoveredDraft ?? (await readExperiment(database, edit));
    return draft && { draft: makeElementIdsUnique(draft), isRecovered: recoveredDraft !== null };
  }
  if (!duplicate) return { draft: createDraft(newId), isRecovered: false };
  const original = findBuiltInExperiment(duplicate) ?? (await readExperiment(database, duplicate));
  if (!original) return null;
  return { draft: makeElementIdsUnique(duplicateExperiment(original, newId)), isRecovered: false };
}
