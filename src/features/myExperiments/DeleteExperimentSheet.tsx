import { type ReactElement, useEffect, useState } from 'react';
import type { Experiment } from '@/core/experiment/schema';
import { describeWriteError } from '@/storage/describeWriteError';
import { deleteExperiment } from '@/storage/experiments';
import { type ConfirmAction, ConfirmSheet } from '@/ui/ConfirmSheet';
import { useRunStore } from '../savedRuns/useRunStore';
import { useDatabase } from '../settings/SettingsProvider';

interface DeleteExperimentSheetProps {
  experiment: Experiment;
  onDeleted(): void;
  onCancel(): void;
}

/** Asks before deleting an experiment, and whether its saved runs go too. */
export function DeleteExperimentSheet(props: DeleteExperimentSheetProps): ReactElement | null {
  const { experiment, onDeleted, onCancel } = props;
  const database = useDatabase();
  const runStore = useRunStore();
  const [runCount, setRunCount] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    runStore.countExperimentRuns(experiment.id).then(setRunCount, () => setRunCount(0));
  }, [runStore, experiment.id]);

  async function confirmDeletion({ includesRuns }: { includesRuns: boolean }): Promise<void> {
    try {
      if (includesRuns) await runStore.deleteExperimentRuns(experiment.id);
      await deleteExperiment(database, experiment.id);
      onDeleted();
    } catch (error) {
      setErrorMessage(describeWriteError(error));
    }
  }

  if (runCount === null) return null;
  const runs = runCount === 1 ? 'run' : 'runs';
  const deleteAlone = (): void => void confirmDeletion({ includesRuns: false });
  const actions: ConfirmAction[] =
    runCount === 0
      ? [{ label: 'Delete experiment', variant: 'destructive', onPress: deleteAlone }]
      : [
          { label: `Delete, but keep the ${runs}`, onPress: deleteAlone },
          {
            label: `Delete with the ${runs}`,
            variant: 'destructive',
            onPress: () => void confirmDeletion({ includesRuns: true }),
          },
        ];
  const message =
    runCount === 0
      ? 'This can’t be undone.'
      : `It has ${runCount} saved ${runs}. A run that you keep still opens without the experiment.`;
  return (
    <ConfirmSheet
      title={`Delete “${experiment.title}”?`}
      message={errorMessage ?? message}
      actions={actions}
      onCancel={onCancel}
    />
  );
}
