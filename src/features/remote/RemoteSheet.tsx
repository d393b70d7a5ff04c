import type { ReactElement } from 'react';
import type { RemoteAccess, RemoteState } from '@/core/remote/RemoteAccess';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { useSettings } from '../settings/SettingsProvider';
import { ServerDetails } from './ServerDetails';
import { ServerNotice } from './ServerNotice';

interface RemoteSheetProps {
  access: RemoteAccess;
  state: RemoteState;
  onClose(): void;
}

export function RemoteSheet({ access, state, onClose }: RemoteSheetProps): ReactElement {
  const { remotePort, decimalSeparator } = useSettings();

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled) void access.start({ port: remotePort, decimalSeparator });
    else access.stop();
  }

  return (
    <Sheet title="Remote access" onClose={onClose}>
      <SwitchRow
        label="Control from a browser"
        value={state.status !== 'off'}
        onChange={setEnabled}
      />
      {state.status === 'listening' ? (
        <ServerDetails
          state={state}
          preferredPort={remotePort}
          onCodeRequiredChange={(isRequired) => access.setCodeRequired(isRequired)}
        />
      ) : (
        <ServerNotice state={state} preferredPort={remotePort} />
      )}
    </Sheet>
  );
}
