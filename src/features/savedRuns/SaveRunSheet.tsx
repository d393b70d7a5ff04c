import { type ReactElement, useEffect, useState } from 'react';
import type { RunLabels } from '@/storage/runs/runSummary';
import type { TaskOptions } from '@/storage/runs/TaskOptions';
import { RunLabelsSheet } from './RunLabelsSheet';
import { useRunStore } from './useRunStore';

interface SaveRunSheetProps {
  /** The suggested name is this title and a number. */
  experimentTitle: string;
  /** Stores the run, with `DraftKeeper.save` or `RunStore.saveRun`, and resolves to its id. */
  saveRun(labels: RunLabels, options: TaskOptions): Promise<number>;
  /** Must unmount the sheet. */
  onSaved(runId: number): void;
  onClose(): void;
}

export function SaveRunSheet({
  experimentTitle,
  saveRun,
  onSaved,
  onClose,
}: SaveRunSheetProps): ReactElement {
  const store = useRunStore();
  const [name, setName] = useState(experimentTitle);

  useEffect(() => {
    store.suggestRunName(experimentTitle).then(setName, () => setName(experimentTitle));
  }, [store, experimentTitle]);

  return (
    <RunLabelsSheet
      title="Save run"
      submitLabel="Save run"
      defaultLabels={{ name, note: '' }}
      failureHint="The run is still open, and you can export it."
      onSubmit={async (labels, options) => onSaved(await saveRun(labels, options))}
      onClose={onClose}
    />
  );
}
