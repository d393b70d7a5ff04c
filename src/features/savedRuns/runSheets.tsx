import { type ReactElement, useState } from 'react';
import { describeWriteError } from '@/storage/describeWriteError';
import type { RunSummary } from '@/storage/runs/runSummary';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { RunLabelsSheet } from './RunLabelsSheet';
import { useRunStore } from './useRunStore';

interface RunSheetProps {
  summary: RunSummary;
  onClose(): void;
}

export function RenameRunSheet({
  summary,
  onRenamed,
  onClose,
}: RunSheetProps & { onRenamed?(summary: RunSummary): void }): ReactElement {
  const store = useRunStore();
  return (
    <RunLabelsSheet
      title="Rename run"
      submitLabel="Save changes"
      defaultLabels={summary}
      failureHint="The run itself is safe."
      onSubmit={async (labels) => {
        await store.labelRun(summary.id, labels);
        onClose();
        onRenamed?.({ ...summary, ...labels });
      }}
      onClose={onClose}
    />
  );
}

export function DeleteRunSheet({
  summary,
  onDeleted,
  onClose,
}: RunSheetProps & { onDeleted?(): void }): ReactElement {
  const store = useRunStore();
  const [writeError, setWriteError] = useState<string | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteRun(): Promise<void> {
    if (isDeleting) return;
    setIsDeleting(true);
    try {
      await store.deleteRun(summary.id);
      onClose();
      onDeleted?.();
    } catch (error) {
      setWriteError(describeWriteError(error));
      setIsDeleting(false);
    }
  }

  return (
    <ConfirmSheet
      title={writeError ? 'The run was not deleted' : 'Delete this run?'}
      message={writeError ?? `“${summary.name}” and all its measurements will be deleted for good.`}
      actions={[{ label: 'Delete run', variant: 'destructive', onPress: () => void deleteRun() }]}
      onCancel={onClose}
    />
  );
}
