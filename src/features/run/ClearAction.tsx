import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import type { RunSession } from '@/core/session/RunSession';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ToolbarButton } from '@/ui/ToolbarButton';
import { useHasData } from './useRunSession';

export function ClearAction({ session }: { session: RunSession }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const hasData = useHasData(session);

  function clearRun(): void {
    setIsConfirming(false);
    session.clear();
  }

  return (
    <>
      <ToolbarButton
        label="Clear"
        icon={RotateCcw}
        onPress={() => (hasData ? setIsConfirming(true) : clearRun())}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Clear this run?"
          message="The measurements on this screen will be deleted. Your settings, kept points and saved runs stay."
          actions={[{ label: 'Clear run', variant: 'destructive', onPress: clearRun }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
