import type { Draft } from './draft';

const MAX_UNDO_COUNT = 100;

export interface History {
  draft: Draft;
  /** Oldest first. */
  earlierDrafts: Draft[];
  lastMergeKey: string | null;
}

export function createHistory(draft: Draft): History {
  return { draft, earlierDrafts: [], lastMergeKey: null };
}

/** Consecutive edits with the same `mergeKey`, such as keystrokes in a field, undo together. */
export function recordEdit(history: History, draft: Draft, mergeKey: string | null): History {
  if (mergeKey !== null && mergeKey === history.lastMergeKey) return { ...history, draft };
  const earlierDrafts = [...history.earlierDrafts, history.draft].slice(-MAX_UNDO_COUNT);
  return { draft, earlierDrafts, lastMergeKey: mergeKey };
}

export function undoEdit(history: History): History {
  const { earlierDrafts } = history;
  if (earlierDrafts.length === 0) return history;
  const draft = earlierDrafts[earlierDrafts.length - 1];
  return { draft, earlierDrafts: earlierDrafts.slice(0, -1), lastMergeKey: null };
}
