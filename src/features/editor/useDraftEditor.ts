import { useMemo, useState } from 'react';
import { getVisibleNames } from '@/core/editor/bufferEdits';
import { checkDraft } from '@/core/editor/checkDraft';
import { type Draft, draftSchema } from '@/core/editor/draft';
import { createHistory, recordEdit, undoEdit } from '@/core/editor/history';
import { linkUnknownVariables } from '@/core/editor/stepEdits';
import { describeSchemaIssue } from '@/core/experiment/describeSchemaIssue';
import type { DraftEditor } from './EditorContext';

/** Holds the draft and its undo history. The draft always matches `draftSchema`. */
export function useDraftEditor(initialDraft: Draft): DraftEditor & { undo: (() => void) | null } {
  const [history, setHistory] = useState(() => createHistory(initialDraft));
  const [refusal, setRefusal] = useState<string | null>(null);
  const { draft } = history;
  const derived = useMemo(() => ({ ...checkDraft(draft), names: getVisibleNames(draft) }), [draft]);

  function edit(editedDraft: Draft, mergeKey?: string): boolean {
    const linkedDraft = linkUnknownVariables(editedDraft);
    const { error } = draftSchema.safeParse(linkedDraft, { reportInput: true });
    setRefusal(error ? describeSchemaIssue(error.issues[0]).message : null);
    if (!error) setHistory((current) => recordEdit(current, linkedDraft, mergeKey ?? null));
    return !error;
  }

  function undo(): void {
    setRefusal(null);
    setHistory(undoEdit);
  }

  return { draft, ...derived, refusal, edit, undo: history.earlierDrafts.length > 0 ? undo : null };
}
