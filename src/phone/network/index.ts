import type { NetworkServices } from '@/services/network';

export function createNetworkServices(): NetworkServices {
  return {};
}
