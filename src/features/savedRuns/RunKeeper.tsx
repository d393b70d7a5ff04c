import { usePreventRemove } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import type { RunSession } from '@/core/session/RunSession';
import { StorageFullError } from '@/services/storage';
import { getRunRevision } from '@/storage/runs/runRevision';
import { Banner } from '@/ui/Banner';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { TextButton } from '@/ui/TextButton';
import { SaveRunSheet } from './SaveRunSheet';
import { useDraftKeeper } from './useDraftKeeper';

/** A navigation away from unsaved content, which waits for the user's decision. */
interface PendingExit {
  step: 'asking' | 'saving';
  leaveScreen(): void;
}

/** Writes the draft, shows storage errors as a banner, and asks before unsaved data is left. */
export function RunKeeper({ session }: { session: RunSession }): ReactElement {
  const keeper = useDraftKeeper(session);
  const failure = useSyncExternalStore(keeper.subscribe, () => keeper.failure);
  const isUnsaved = useSyncExternalStore(keeper.subscribe, () => keeper.contentState === 'unsaved');
  const [exit, setExit] = useState<PendingExit | null>(null);

  useEffect(() => keeper.start(), [keeper]);
  usePreventRemove(isUnsaved, ({ repeat }) => setExit({ step: 'asking', leaveScreen: repeat }));

  function finishExit(): void {
    setExit(null);
    exit?.leaveScreen();
  }

  function openSaveSheet(): void {
    session.pause();
    setExit(exit && { ...exit, step: 'saving' });
  }

  function discardRun(): void {
    keeper.discard();
    finishExit();
  }

  return (
    <>
      {failure && isUnsaved && (
        <Banner
          icon={HardDrive}
          tone="danger"
          title={
            failure.error instanceof StorageFullError ? 'Storage is full' : 'Can’t write to storage'
          }
          message="This run is still here, but would be lost if the app closed. Export it now, or free some space."
        >
          <TextButton label="Try again" onPress={() => void keeper.flush()} />
        </Banner>
      )}
      {exit?.step === 'asking' && (
        <ConfirmSheet
          title="Save this run before you leave?"
          message={
            keeper.hasSavedCopy
              ? 'It has changed since you saved it. If you discard it, only those changes are lost.'
              : `If you discard it, ${describeContent(session)} will be deleted.`
          }
          actions={[
            { label: 'Save and leave', onPress: openSaveSheet },
            { label: 'Discard run', variant: 'destructive', onPress: discardRun },
          ]}
          onCancel={() => setExit(null)}
        />
      )}
      {exit?.step === 'saving' && (
        <SaveRunSheet
          experimentTitle={session.run.experiment.title}
          saveRun={(labels, options) => keeper.save(labels, options)}
          onSaved={finishExit}
          onClose={() => setExit(null)}
        />
      )}
    </>
  );
}

function describeContent(session: RunSession): string {
  const { samples, tables } = getRunRevision(session);
  if (samples === null) return 'the points that you kept';
  return tables === null ? 'your measurements' : 'your measurements and the points that you kept';
}
