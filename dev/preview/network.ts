import type { NetworkServices } from '@/services/network';
import type { FaultSwitch } from './FaultSwitch';

export const NETWORK_FAULT_SWITCHES: FaultSwitch[] = [];

export function createPreviewNetworkServices(): NetworkServices {
  return {};
}
