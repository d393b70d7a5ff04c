import Moon from 'lucide-react-native/icons/moon';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback, useSyncExternalStore } from 'react';
import type { RemoteState } from '@/core/remote/RemoteAccess';
import { type ListeningState, PORT_ATTEMPT_COUNT } from '@/core/remote/RemoteServer';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';

const NETWORK_CHECK_SECONDS = 1;

interface ServerNoticeProps {
  state: Exclude<RemoteState, ListeningState>;
  preferredPort: number;
}

/** Says what remote access does, or why there is no address to open. */
export function ServerNotice({ state, preferredPort }: ServerNoticeProps): ReactElement {
  const { system } = useServices();
  const hasNetwork = useHasNetwork();
  const reason = state.status === 'off' ? state.reason : null;

  if (!hasNetwork || state.status === 'noNetwork') {
    return (
      <Banner
        icon={WifiOff}
        title="Connect to a Wi-Fi network"
        message="The phone and the computer must be on the same Wi-Fi. You can also turn on this phone's hotspot and connect the computer to it."
      />
    );
  }
  if (state.status === 'portsBusy') {
    return (
      <Banner
        icon={TriangleAlert}
        title="No free port"
        message={`Ports ${preferredPort} to ${preferredPort + PORT_ATTEMPT_COUNT - 1} can't be opened. Close the app that uses them, or choose another port in Settings.`}
      />
    );
  }
  if (reason === 'permissionDenied') {
    return (
      <Banner
        icon={ShieldOff}
        title="Local network access is off"
        message="Allow “Nearby devices” for this app, so that a browser on your Wi-Fi can reach it. Nothing goes to the internet."
      >
        <TextButton label="Open settings" onPress={system.openSettings} />
      </Banner>
    );
  }
  if (reason === 'backgroundTimeout') {
    return (
      <Banner
        icon={Moon}
        tone="accent"
        title="Turned off while you were away"
        message="Remote access stops after five minutes in the background. Turn it on again to get a new address."
      />
    );
  }
  return (
    <Text tone="secondaryText">
      {state.status === 'starting'
        ? 'Starting…'
        : 'Show this experiment on a computer or projector, and start and pause it from there. It works in any browser on the same Wi-Fi, with nothing to install.'}
    </Text>
  );
}

function useHasNetwork(): boolean {
  const { clock, network } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => clock.setInterval(listener, NETWORK_CHECK_SECONDS),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => network.getLocalAddress() !== null);
}
