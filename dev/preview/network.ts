import type { NetworkServices } from '@/services/network';
import type { FaultSwitch } from './FaultSwitch';
import { listenThroughRelay } from './listenThroughRelay';

let isWifiOff = false;

export const NETWORK_FAULT_SWITCHES: FaultSwitch[] = [
  {
    label: 'No Wi-Fi',
    setEnabled(isEnabled) {
      isWifiOff = isEnabled;
    },
  },
];

export function createPreviewNetworkServices(): NetworkServices {
  return {
    network: {
      getLocalAddress: () => (isWifiOff ? null : '127.0.0.1'),
      requestPermission: () => Promise.resolve(true),
      listen: listenThroughRelay,
      getRandomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    },
  };
}
