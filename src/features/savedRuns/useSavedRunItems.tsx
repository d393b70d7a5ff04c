import type { RunSummary } from '@/storage/runs/runSummary';
import { createHeadingItem, createRowItems, type HomeItem, matchesQuery } from '../home/homeItems';
import { EmptyRunList } from './EmptyRunList';
import { RecoveredRunBanner } from './RecoveredRunBanner';
import { SavedRunRow } from './SavedRunRow';
import { useRunList } from './useRunStore';

/** Home's "Saved runs" section. With a query and no match it is empty. */
export function useSavedRunItems(query: string): HomeItem[] {
  const list = useRunList('saved');
  const runs = filterRuns(list.runs, query);
  if (runs.length === 0 && query !== '') return [];
  const heading = createHeadingItem('Saved runs');
  if (runs.length === 0) {
    return [heading, { key: 'noRuns', type: 'noRuns', render: () => <EmptyRunList list={list} /> }];
  }
  const entries = runs.map((summary) => ({ id: String(summary.id), summary }));
  return [
    heading,
    ...createRowItems('savedRun', entries, ({ summary }, position) => (
      <SavedRunRow summary={summary} {...position} />
    )),
  ];
}

/** Home's offers to recover runs that were interrupted. */
export function useRecoveredRunItems(query: string): HomeItem[] {
  return filterRuns(useRunList('recovered').runs, query).map((summary) => ({
    key: `recoveredRun:${summary.id}`,
    type: 'recoveredRun',
    render: () => <RecoveredRunBanner key={summary.id} summary={summary} />,
  }));
}

function filterRuns(runs: readonly RunSummary[], query: string): readonly RunSummary[] {
  if (query === '') return runs;
  return runs.filter((run) => matchesQuery(query, [run.name, run.note, run.experimentTitle]));
}
