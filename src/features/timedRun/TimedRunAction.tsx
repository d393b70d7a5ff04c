import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import type { RunSession } from '@/core/session/RunSession';
import { ToolbarButton } from '@/ui/ToolbarButton';
import { TimedRunSheet } from './TimedRunSheet';

/** The toolbar's Timer button and its sheet. */
export function TimedRunAction({ session }: { session: RunSession }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const timedRun = useSyncExternalStore(session.subscribe, () => session.timedRun);
  const isTimerSet = timedRun.delaySeconds > 0 || timedRun.durationSeconds > 0;
  return (
    <>
      <ToolbarButton
        label="Timer"
        icon={Timer}
        isActive={isTimerSet}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimedRunSheet session={session} isTimerSet={isTimerSet} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
