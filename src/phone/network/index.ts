import { getRandomValues } from 'expo-crypto';
import { PermissionsAndroid, Platform } from 'react-native';
import type { NetworkServices } from '@/services/network';
import { getIpv4Addresses } from '../../../modules/physics-lab-device';
import { chooseLocalAddress } from './chooseLocalAddress';
import { listenOnTcpPort } from './listenOnTcpPort';

/** Android 17 is the first version with a runtime permission for the local network. */
const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

export function createNetworkServices(): NetworkServices {
  return {
    network: {
      getLocalAddress: () => chooseLocalAddress(getIpv4Addresses()),
      requestPermission,
      listen: listenOnTcpPort,
      // Unlike `getRandomBytes`, this never falls back to `Math.random` under a debugger.
      getRandomBytes: (count) => getRandomValues(new Uint8Array(count)),
    },
  };
}

/** iOS has no API to request local network access: the system asks by itself when it needs to. */
async function requestPermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < LOCAL_NETWORK_PERMISSION_API_LEVEL) {
    return true;
  }
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  return (await PermissionsAndroid.request(PERMISSIONS.ACCESS_LOCAL_NETWORK)) === RESULTS.GRANTED;
}
