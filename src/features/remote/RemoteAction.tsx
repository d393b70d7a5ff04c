import Cast from 'lucide-react-native/icons/cast';
import { type ReactElement, useState } from 'react';
import type { RunSession } from '@/core/session/RunSession';
import { ToolbarButton } from '@/ui/ToolbarButton';
import { RemoteSheet } from './RemoteSheet';
import { useRemoteAccess } from './useRemoteAccess';

/** The toolbar's Remote button and its sheet. The server runs while this is mounted. */
export function RemoteAction({ session }: { session: RunSession }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { access, state } = useRemoteAccess(session);
  const isOn = state.status !== 'off';
  return (
    <>
      <ToolbarButton
        label="Remote"
        icon={Cast}
        isActive={isOn}
        accessibilityHint={isOn ? 'Remote access is on' : 'Remote access is off'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RemoteSheet access={access} state={state} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
