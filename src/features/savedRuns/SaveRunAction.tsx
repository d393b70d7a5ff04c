import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import type { RunSession } from '@/core/session/RunSession';
import { isActive } from '@/core/session/runState';
import { ToolbarButton } from '@/ui/ToolbarButton';
import { SaveRunSheet } from './SaveRunSheet';
import { useDraftKeeper } from './useDraftKeeper';

/** The toolbar's Save button and its sheet. */
export function SaveRunAction({ session }: { session: RunSession }): ReactElement {
  const keeper = useDraftKeeper(session);
  const [isOpen, setIsOpen] = useState(false);
  const contentState = useSyncExternalStore(keeper.subscribe, () => keeper.contentState);

  function openSheet(): void {
    // Typing a name would shake the phone into the recording.
    if (isActive(session.state.status)) session.pause();
    setIsOpen(true);
  }

  function showSavedRuns(): void {
    setIsOpen(false);
    router.push('/runs');
  }

  return (
    <>
      <ToolbarButton
        label="Save"
        icon={contentState === 'saved' ? BookmarkCheck : Bookmark}
        isActive={contentState === 'saved'}
        disabled={contentState === 'empty'}
        onPress={openSheet}
      />
      {isOpen && (
        <SaveRunSheet
          experimentTitle={session.run.experiment.title}
          saveRun={(labels, options) => keeper.save(labels, options)}
          onSaved={showSavedRuns}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
