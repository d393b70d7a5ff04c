import { type ReactElement, useRef, useState } from 'react';
import { describeWriteError } from '@/storage/describeWriteError';
import {
  MAX_RUN_NAME_LENGTH,
  MAX_RUN_NOTE_LENGTH,
  type RunLabels,
} from '@/storage/runs/runSummary';
import type { TaskOptions } from '@/storage/runs/TaskOptions';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ProgressFooter } from '@/ui/ProgressFooter';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface RunLabelsSheetProps {
  title: string;
  submitLabel: string;
  /** Shown until the user types. May change while the sheet is open. */
  defaultLabels: RunLabels;
  /** Follows the cause of a failed write. */
  failureHint: string;
  /** Must unmount the sheet on success. After a rejection the sheet shows the cause. */
  onSubmit(labels: RunLabels, options: TaskOptions): Promise<void>;
  onClose(): void;
}

/** Asks for a run's name and note, and stores them. */
export function RunLabelsSheet(props: RunLabelsSheetProps): ReactElement {
  const { title, submitLabel, defaultLabels, failureHint, onSubmit, onClose } = props;
  const [typedLabels, setTypedLabels] = useState<Partial<RunLabels>>({});
  const [isNameMissing, setIsNameMissing] = useState(false);
  const [writeError, setWriteError] = useState<string | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  const { name, note } = { ...defaultLabels, ...typedLabels };

  async function submitLabels(): Promise<void> {
    if (controllerRef.current) return;
    if (name.trim() === '') return setIsNameMissing(true);
    const controller = new AbortController();
    controllerRef.current = controller;
    setWriteError(null);
    setProgress(0);
    try {
      const labels = { name: name.trim(), note: note.trim() };
      await onSubmit(labels, { signal: controller.signal, onProgress: setProgress });
    } catch (error) {
      if (!controller.signal.aborted) setWriteError(`${describeWriteError(error)} ${failureHint}`);
      controllerRef.current = null;
      setProgress(null);
    }
  }

  function requestClose(): void {
    if (controllerRef.current) controllerRef.current.abort();
    else if (name !== defaultLabels.name || note !== defaultLabels.note) setIsConfirmingClose(true);
    else onClose();
  }

  const footer = (
    <ProgressFooter
      startLabel={submitLabel}
      progress={progress === null ? null : { label: 'Saving', fraction: progress }}
      errorMessage={writeError}
      onStart={() => void submitLabels()}
      onCancel={requestClose}
    />
  );
  return (
    <Sheet title={title} onClose={requestClose} footer={footer}>
      <TextField
        label="Name"
        value={name}
        onChangeText={(text) => {
          setTypedLabels({ ...typedLabels, name: text });
          setIsNameMissing(false);
        }}
        error={isNameMissing ? 'Give the run a name.' : null}
        maxLength={MAX_RUN_NAME_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <TextField
        label="Note (optional)"
        placeholder="Your set-up, or what you noticed"
        value={note}
        onChangeText={(text) => setTypedLabels({ ...typedLabels, note: text })}
        maxLength={MAX_RUN_NOTE_LENGTH}
        multiline
      />
      {isConfirmingClose && (
        <ConfirmSheet
          title="Discard what you typed?"
          message="The name and note have not been saved."
          actions={[{ label: 'Discard text', variant: 'destructive', onPress: onClose }]}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </Sheet>
  );
}
