import { createContext, useContext } from 'react';
import type { DraftCheck } from '@/core/editor/checkDraft';
import type { Draft, DraftPart } from '@/core/editor/draft';
import type { RunSource } from '@/core/session/RunSource';

export interface DraftEditor extends DraftCheck {
  draft: Draft;
  /** Visible names by buffer id. */
  names: ReadonlyMap<string, string>;
  /** Why the last edit was refused, in the user's words. */
  refusal: string | null;
  /** Returns whether the edit was accepted. Edits in a row with one `mergeKey` undo together. */
  edit(draft: Draft, mergeKey?: string): boolean;
}

export interface Editor extends DraftEditor {
  /** The valid part of a recent draft, running while Live is on. */
  preview: RunSource | null;
  /** Shows the tab of `part` and opens its form; `null` closes the form. */
  openPart(part: DraftPart | null): void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor must be called below an EditorContext provider');
  return editor;
}
